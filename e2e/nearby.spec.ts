import { MINUTE } from "@/src/lib/durations";
import { expect, test } from "./support";

const tab = (phone, name) => phone.getByRole("tab", { name });
const card = (phone, name) => phone.getByRole("group", { name, exact: true });

async function openNearby(phone) {
	await tab(phone, "Nearby").click();
	const line = await phone.getByText("You appear as").textContent();
	return line.replace("You appear as ", "");
}

async function wave(phone, alias) {
	await card(phone, alias).getByRole("button", { name: "Wave" }).click();
}

test("acceptance 3: an ignored wave makes no conversation and never prompts again", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("strangers");
	await openNearby(a);
	const alias = await openNearby(b);
	await tab(b, "Chats").click();
	await expect(card(a, alias)).toBeVisible();
	await expect(a.getByText("Ben", { exact: true })).toHaveCount(0);
	const person = await card(a, alias).boundingBox();
	const setting = await a.getByRole("switch").boundingBox();
	expect(person.y).toBeLessThan(setting.y);
	expect(person.height).toBeLessThan(70);
	await a.shoot("nearby");

	await wave(a, alias);
	await expect(tab(b, "Nearby, 1 waving")).toBeVisible();
	await b.open("/me/credits");
	await b.notices.getByText("Someone new waved").click();
	await expect(card(b, "Ana").getByRole("button")).toHaveText([
		"Accept",
		"Ignore",
		"Block",
	]);
	await expect(b.getByRole("tablist", { includeHidden: true })).toHaveCount(1);
	await b.shoot("inbox");
	await b.getByRole("button", { name: "Ignore Ana" }).click();
	await expect(card(b, "Ana")).toHaveCount(0);
	await expect(card(a, alias)).toContainText("Waiting for an answer");
	await a.shoot("waiting");

	await demo.reload();
	await demo.linked(a, b);
	for (const phone of [a, b])
		await expect(phone.getByText("No conversations yet")).toBeVisible();
	await openNearby(a);
	const newAlias = await openNearby(b);
	await wave(a, newAlias);
	await expect
		.poll(() => a.sql("SELECT 1 FROM sent_waves WHERE handedOver"))
		.toHaveLength(2);
	expect(await b.sql("SELECT 1 FROM waves")).toEqual([]);
	await expect(b.getByText("Waving at you")).toHaveCount(0);
	await expect(b.notices).toHaveCount(0);
});

test("field case 9: an accepted wave opens a chat, and a waver who copies that name is someone else", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start();
	await a.setUp();
	await b.setUp();
	await c.setUp({ nickname: "Аnа" });
	const alias = await openNearby(b);
	await openNearby(a);
	const hitOnArrival = b.getByRole("tablist").evaluate(
		() =>
			new Promise((report) =>
				new MutationObserver(() => {
					const accept = document.querySelector('[aria-label="Accept Ana"]');
					if (!accept) return;
					const { x, y } = accept.getBoundingClientRect();
					report(accept.contains(document.elementFromPoint(x + 30, y + 20)));
				}).observe(document.body, { childList: true, subtree: true }),
			),
	);
	await wave(a, alias);
	expect(await hitOnArrival).toBe(false);
	await b.getByRole("button", { name: "Accept Ana" }).click();
	await b.getByRole("button", { name: "Back" }).click();
	await expect(
		a.getByRole("button", { name: "Ben Not verified" }),
	).toBeVisible();
	await expect(card(a, alias)).toHaveCount(0);

	await openNearby(c);
	await c.shoot("nearby-two");
	await a.shoot("nearby-contact");
	await wave(c, alias);
	await expect(card(b, "Аnа")).toContainText(
		/Someone new.*This is not your contact/,
	);
	await b.shoot("namesake");
	await demo.setWidth(320);
	await demo.setTextSize("200%");
	await a.shoot("nearby-large");
	await card(b, "Аnа").scrollIntoViewIfNeeded();
	await b.shoot("inbox-large");
	await card(c, alias).scrollIntoViewIfNeeded();
	await c.shoot("cards-large");
	await card(b, "Аnа").getByRole("button", { name: "Block" }).click();
	const unlist = b
		.getByRole("dialog", { name: "Block" })
		.getByRole("button", { name: "unlist me" });
	await expect(unlist).toBeVisible();
	await b.expectAccessible();
	await b.shoot("block-large");
	await unlist.click();
	await expect(card(b, "Аnа")).toHaveCount(0);
	await expect(card(c, alias)).toHaveCount(0);
	expect(await b.sql("SELECT id FROM blocks")).toEqual([{ id: await c.id() }]);

	await b.getByRole("switch", { name: "List me in Nearby" }).click();
	const relisted = await openNearby(b);
	await expect(card(c, relisted)).toBeVisible();
	await demo.passTime(15 * MINUTE);
	await expect(card(c, relisted)).toHaveCount(0);
	await demo.place("Apart");
	await expect(c.getByText("Nobody to wave at yet")).toBeVisible();
});
