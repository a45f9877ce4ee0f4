import { HOUR } from "@/src/lib/durations";
import { bubbles, cards, choose } from "./chat/steps";
import { expect, test } from "./support";
import { button, tap } from "./support/steps";

test("field case 19: after a late yes and Verify on a small screen, a new phone takes the old one's place", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("verified");
	const [old, fresh] = [await b.id(), await c.id()];
	await a.act("setFindAllowed", old, true);
	await a.act("createGroup", "Camp", [old]);
	await b.setBluetooth(false);
	await c.act("saveNickname", "Ben");

	await c.act("waveAt", (await demo.linked(c, a)).discoveryId);
	await a.open("/nearby");
	await button(a, /^Accept/).waitFor();
	await c.setBluetooth(false);
	for (const text of ["Gate 4", "Where are you?"])
		await a.act("sendText", old, text);
	await demo.passTime(12 * HOUR);
	await tap(a, /^Accept/);
	await button(a, "Chat menu").waitFor();
	await demo.passTime(13 * HOUR);
	await button(a, /may not know yet that you accepted/).waitFor();
	await a.shoot("accept-on-its-way");
	await tap(a, /may not know yet/);
	await button(a, "Wave again").waitFor();
	await a.shoot("waiting-sheet");
	await choose(a, "Close");
	await c.setBluetooth(true);
	await expect(cards(c)).toContainText("Ana");

	await demo.setWidth(320);
	await tap(a, "Verify");
	await expect(c.notices.getByText("Verify each other?")).toBeVisible();
	for (const answer of ["They match", "They don't match"])
		expect(
			await button(a, answer).evaluate(
				(element) => innerHeight - element.getBoundingClientRect().bottom,
			),
		).toBeGreaterThanOrEqual(0);
	await a.shoot("verify-320");
	await tap(a, "They match");
	await demo.setWidth(360);
	await c.act("confirmWords", await a.id());
	await a.getByText("They have verified you too").waitFor();
	await a.shoot("new-phone-offer");

	await tap(a, /two verified contacts called/);
	await button(a, /^Ben Verified/).waitFor();
	await a.shoot("new-phone-choice");
	await tap(a, /^Ben Verified/);
	await a.shoot("new-phone-question");
	await tap(a, "Yes, use the new phone");
	await expect(button(a, "Resend")).toBeVisible();
	await expect(a.getByRole("switch")).not.toBeChecked();
	await a.shoot("new-phone-done");
	await a.expectAccessible();
	await tap(a, /^Invite to/);
	await expect(a.getByText("The new phone is invited")).toBeVisible();

	await tap(a, "Open chat");
	await expect(a.getByText("were with the old one").last()).toBeVisible();
	await a.shoot("new-phone-chat");
	await tap(a, /2 messages weren't delivered.*Try again/);
	await c.open(`/chat/${await a.id()}`);
	await expect(bubbles(c)).toHaveText([/^Where are you/, /^Gate 4/]);
	expect(await a.sql("SELECT id FROM contacts")).toEqual([{ id: fresh }]);
});
