import { choose } from "../chat/steps";
import { expect, type Phone, test } from "../support";
import { layoutFaults } from "../support/access";
import { button, heading, tab, tap } from "../support/steps";

const LABEL = "Signed, not encrypted";
const posts = (phone: Phone) =>
	phone.getByTestId("post").filter({ visible: true });

async function onPost(phone: Phone, text: string, choice: string | RegExp) {
	await posts(phone)
		.filter({ hasText: text })
		.getByRole("button", { name: /^Hide or report/ })
		.click();
	await choose(phone, choice);
}

test("acceptance 9: a need with a meeting point is marked as signed, not encrypted, and can be answered, reported, muted and hidden", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("strangers");
	for (const phone of [a, b]) {
		await phone.setPermission("location", "granted");
		await tab(phone, "Help").click();
	}
	await a.shoot("help-empty");
	await tap(a, "Write a post");
	await expect(a.getByText(LABEL)).toBeVisible();
	const words = a.getByRole("textbox", { name: "Your post" });
	await words.fill("x".repeat(503));
	await tap(a, "Post to everyone nearby");
	await expect(a.getByText("Too long by 3")).toBeVisible();
	await words.fill("Drinking water for four");
	await a.getByRole("radio", { name: "Need" }).click();
	for (const name of ["Add my position", "Add a meeting point"])
		await a.getByRole("switch", { name }).click();
	await a.getByRole("textbox", { name: "Meeting point" }).fill("Gate 3");
	await a.getByRole("switch", { name: "I'm at the meeting point now" }).click();
	await a.shoot("post-form");
	await tap(a, "Post to everyone nearby");

	for (const part of ["Need", "Drinking water", "Gate 3", LABEL])
		await expect(posts(b)).toContainText(part);
	await expect(posts(a)).toContainText("Another phone has taken it");
	await tap(a, "Write a post");
	await expect(a.getByRole("switch", { checked: false })).toHaveCount(2);
	await tap(a, "Back");
	await b.getByRole("radio", { name: "Offer" }).click();
	await expect(posts(b)).toHaveCount(0);
	await b.getByRole("radio", { name: "Need" }).click();
	await expect(b.gpsInUse).toBeHidden();
	await tap(b, "Answer Ana");
	await choose(b, "Send a wave");
	await expect(button(b, "Waved at Ana")).toBeDisabled();
	await tab(a, "Nearby, 1 waving").click();
	await expect(a.getByText(/Answers your post.*Drinking water/)).toBeVisible();
	await a.shoot("post-answered");
	await demo.place("Apart");
	await tap(b, "Guide me there");
	await expect(b.gpsInUse).toBeVisible();
	await expect(b.getByText(/^Go [a-z-]+ · /)).toBeVisible();
	await expect(heading(b, "Gate 3")).toBeVisible();
	await b.shoot("post-guidance");
	await tap(b, "Back");
	await expect(b.gpsInUse).toBeHidden();
	await b.shoot("post-received");

	await onPost(b, "Gate 3", "Report");
	await expect(
		b.getByRole("checkbox", { name: /Drinking water/ }),
	).toBeChecked();
	await b.getByRole("radio", { name: "Spam or a scam" }).click();
	await tap(b, "Save report");
	await heading(b, "What they sent").waitFor();
	await expect(
		b.getByText("Public need Drinking water").filter({ visible: true }),
	).toBeVisible();
	expect(await b.sql("SELECT heading, body FROM evidence")).toEqual([
		{ heading: "need", body: "Drinking water for four\nGate 3" },
	]);
	await tap(b, "Back");

	await onPost(b, "Gate 3", /^Mute their posts/);
	await expect(posts(b)).toHaveCount(0);
	await tab(b, "Me").click();
	for (const name of ["Muted in Help", "Unmute Ana", "Back"])
		await tap(b, name);
	await tab(b, "Help").click();
	await onPost(b, "Gate 3", "Hide this post");
	await expect(posts(b)).toHaveCount(0);
	await b.restart();
	await tab(b, "Help").click();
	await expect(b.getByText("No posts nearby")).toBeVisible();
});

test("three posts fit the first screen at 360 px, and their author can resolve or withdraw them", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("strangers");
	await a.setPermission("location", "granted");
	for (const draft of [
		{ type: "offer", text: "Power bank to lend" },
		{ type: "alert", text: "The north bridge is closed" },
		{
			type: "need",
			text: "Insulin for my father",
			place: "Red Cross tent",
			withPosition: true,
		},
	])
		await a.act("publishPost", draft);
	for (const phone of [a, b]) await tab(phone, "Help").click();
	await expect(posts(b)).toHaveCount(3);
	await b.shoot("help-feed");
	await a.shoot("help-own");
	const top = async (locator) => (await locator.boundingBox()).y;
	const last = await posts(b).last().getByText(LABEL).boundingBox();
	expect(last.y + last.height).toBeLessThan(await top(b.getByRole("tablist")));
	expect(await top(b.getByRole("radio").last())).toBe(
		await top(b.getByRole("radio").first()),
	);

	await tap(b, "Guide me there");
	await heading(b, "Where it was posted").waitFor();
	const own = (text, name) =>
		posts(a).filter({ hasText: text }).getByRole("button", { name }).click();
	await own("Insulin", "Resolve");
	await choose(a, "Mark as resolved");
	await expect(b.getByText("This post is resolved")).toBeVisible();
	await tap(b, "Back");
	await own("bridge", "Options for your post");
	await choose(a, /^Withdraw this post/);
	await expect(posts(b)).toHaveText([/Power bank/, /Insulin.*Resolved/]);

	await c.act("raiseSos", { status: "injured", audience: "everyone" });
	await b.getByTestId("sos").waitFor();
	expect(await top(b.getByTestId("sos"))).toBeLessThan(
		await top(b.getByTestId("own-sos")),
	);
	await b.shoot("help-sos-first");
	await b.expectAccessible();
	await demo.setWidth(320);
	await b.shoot("help-narrow");
	await expect.poll(() => layoutFaults(b.locator("body"))).toEqual([]);
});

test("field case 9: a verified contact's post has their badge, and a copied name has a warning", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start();
	await a.setUp();
	await b.setUp();
	await c.setUp({ nickname: "Веn" });
	await demo.linked(a, b);
	await demo.addInPerson(a, b);
	await b.act("publishPost", { type: "offer", text: "I have a charger" });
	await c.act("publishPost", {
		type: "alert",
		text: "تعالوا إلى موقف السيارات",
		place: "W".repeat(60),
	});
	await tab(a, "Help").click();
	const real = posts(a).filter({ hasText: "charger" });
	const copied = posts(a).filter({ hasText: "Alert" });
	await expect(real.getByText("Verified", { exact: true })).toBeVisible();
	await expect(copied).toContainText(
		/Not verified.*This is not the .Ben. you verified/,
	);
	await expect(copied.getByText("Verified", { exact: true })).toHaveCount(0);
	await real.scrollIntoViewIfNeeded();
	await a.shoot("post-namesake");
	await demo.setTextSize("200%");
	await copied.scrollIntoViewIfNeeded();
	await a.shoot("post-large");
	await onPost(a, "Alert", "Block");
	await heading(a, /^Block .*\?$/).waitFor();
	await choose(a, "Block");
	await expect(copied).toHaveCount(0);
	await expect(real).toHaveCount(1);
	await tap(a, "Answer Ben");
	await expect(a.getByRole("textbox", { name: "Message" })).toHaveValue(
		"About your post “I have a charger”: ",
	);
});

test("a public clip is labelled, and plays only when asked", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("strangers");
	await a.setPermission("microphone", "granted");
	for (const phone of [a, b]) await tab(phone, "Help").click();
	await tap(a, "Public walkie-talkie");
	await expect(a.getByText(LABEL)).toBeVisible();
	await button(a, /^Hold to talk/).press("Enter");
	await a.getByText(/\b0:(?!00|01)\d\d \//).waitFor();
	await tap(a, "Send recording");
	await expect(posts(b)).toContainText(LABEL);
	const played = b.getByRole("progressbar", { name: "Played" });
	await expect(played).toHaveAttribute("aria-valuenow", "0");
	await a.shoot("public-walkie");
	await tap(b, "Play: Walkie-talkie");
	await expect(played).not.toHaveAttribute("aria-valuenow", "0");
});
