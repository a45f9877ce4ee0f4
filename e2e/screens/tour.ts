import type { Page } from "@playwright/test";
import { attach } from "../media/steps";
import { chooseFile, cutOutPng, save } from "../profile/steps";
import { expect, type Phone } from "../support";
import type { Demo } from "../support/demo";
import { translated } from "../support/language";
import { tap } from "../support/steps";

const LAYLA = "ليلى عبد الرحمن";
const TABS = ["/", "/nearby", "/help", "/contacts", "/me"];

/** Ana, her 14-year-old Ben and a stranger with a right-to-left name use every screen. */
export async function tour(
	page: Page,
	demo: Demo,
	[a, b, c]: Phone[],
	inspect: (phone: Phone, route: string) => Promise<void>,
) {
	/** `sign` is words that the screen has only once it has loaded. They must not run into a placeholder. */
	async function look(phone: Phone, route: string, sign: string | RegExp) {
		await phone.getByRole("main").getByText(translated(sign)).first().waitFor();
		await inspect(phone, route);
	}
	async function visit(phone: Phone, route: string, sign: string | RegExp) {
		await phone.open(route);
		await look(phone, route, sign);
		if (!TABS.includes(route)) await tap(phone, "Back");
	}

	await demo.start("family");
	const [ana, ben, layla] = await Promise.all([a.id(), b.id(), c.id()]);
	const photo = await cutOutPng(page);

	await c.act("saveNickname", LAYLA);
	await c.act("setSociable", true);
	await c.act("saveWritten", "about", "ممرضة، هنا حتى يوم الأحد", "public");
	await c.act("saveWritten", "interests", "First aid, hiking", "public");
	await c.open("/me/profile/photo");
	await chooseFile(page, c, photo);
	await look(c, "/me/profile/photo", "Who can see it");
	await save(c);
	await visit(c, "/me/profile", "First aid");
	await visit(c, "/me/profile/avatar", "Save");
	await visit(c, "/me/profile/about", "Save");
	await visit(c, "/me/preview", "First aid");

	const { discoveryId } = await demo.linked(a, c);
	await visit(a, `/stranger/${discoveryId}`, "First aid");
	await c.act("waveAt", (await demo.linked(c, a)).discoveryId);
	await visit(a, "/nearby", "Ignore");
	await tap(a, /^Accept/);
	await tap(a, "Back");
	await visit(c, "/contacts", "Ana");
	await c.act("sendText", ana, "مرحبا! هل تعرفين أين نقطة المياه؟");
	await a.act("sendText", layla, "Behind the main stage, by gate 4");
	await visit(a, `/chat/${layla}`, "نقطة المياه");
	await visit(a, `/contact/${layla}`, "Show photo");
	await visit(a, `/verify/${layla}`, "They match");
	await visit(a, `/new-phone/${ben}`, "no earlier contact");
	await visit(a, `/report/${layla}`, "نقطة المياه");
	await visit(b, "/add-in-person", "Scan their code");

	await b.open(`/chat/${ana}`);
	await attach(page, b, "Photo", photo);
	await tap(b, "Send");
	await b.getByTestId("bubble").waitFor();
	await tap(b, "Back");
	for (const phone of [a, b]) await phone.setPermission("location", "granted");
	await b.act("sendPosition", ana);
	await b.act("setFindAllowed", ana, true);
	await b.act("sendText", ana, "I’m by the sound desk");
	await visit(a, `/chat/${ben}`, "sound desk");
	const [point] = await a.sql("SELECT id FROM messages WHERE type = 'point'");
	await visit(a, `/guidance/message/${point.id}`, /^Go |arrived/);
	await a.open(`/find/${ben}`);
	await look(a, `/find/${ben}`, "Start search");
	await tap(a, "Start search");
	await look(a, `/find/${ben}`, /^(Near|Medium|Far)$/);
	await inspect(b, "/");
	await tap(b, "Answer");
	await inspect(b, "/");
	await tap(b, "Stop the search");
	await tap(b, "Keep Find on");
	await tap(a, "Back");

	await visit(a, "/group/new", LAYLA);
	const group = await a.act("createGroup", "Blue tents, north field", [layla]);
	await visit(c, `/group/${group}`, "Decline");
	await c.act("joinGroup", group);
	await visit(a, `/group/invite/${group}`, "Ben");
	await visit(a, `/member/${group}/${layla}`, LAYLA);
	await visit(a, `/group/${group}`, LAYLA);
	await expect(() => c.act("sendText", group, "Dinner at 7?")).toPass();
	await visit(a, `/chat/${group}`, "Dinner at 7?");

	await visit(b, "/moments/new", "Ana");
	await b.act("shareMoment", "Front row for the last band!", [ana]);
	await visit(a, "/moments", "Front row");
	await visit(a, "/", "Blue tents");
	await visit(c, "/new-post", "Signed, not encrypted");
	await c.act("publishPost", {
		type: "need",
		text: "نحتاج إلى شاحن هاتف",
		place: "Gate 4",
	});
	await visit(b, "/sos", "Send");
	await b.act("raiseSos", { status: "help", audience: "verified" });
	await visit(a, "/help", "Gate 4");
	await visit(c, "/public-walkie", "Signed, not encrypted");

	const person = { id: layla, name: LAYLA, avatar: 0 };
	const report = await a.act("fileReport", person, { kind: "spam" }, []);
	await a.act("setAuthorMuted", person, true);
	await visit(a, "/me/muted", LAYLA);
	await a.act("blockPerson", person);
	await visit(a, "/me/blocked", LAYLA);
	await visit(a, "/me/reports", LAYLA);
	await visit(a, `/me/reports/${report}`, "Spam");
	await visit(b, "/me", "Credits");
	await visit(b, "/me/mode", "from age");
	await visit(b, "/me/language", "Español");
	await visit(b, "/me/connection", "Bluetooth");
	await visit(b, "/me/check", "Start the check");
	await visit(b, "/me/pass-on", "Android");
	await visit(b, "/me/storage", "Photos");
	await visit(b, "/me/limits", "emergency");
	await visit(b, "/me/credits", "Inter");
}
