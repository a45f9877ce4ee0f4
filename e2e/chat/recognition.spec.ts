import { HOUR } from "@/src/lib/durations";
import { expect, test } from "../support";
import {
	bubble,
	bubbles,
	button,
	cards,
	choose,
	chooseInMenu,
	expectState,
	field,
	openChat,
	send,
} from "./steps";

test("acceptance 5: 25 hours after the last outgoing message, an unverified contact's message is dropped with no notification", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	await openChat(a, b);
	await openChat(b, a);
	await send(a, "Hello");
	await expectState(a, "Hello", "Read");

	await demo.passTime(19.5 * HOUR);
	await send(b, "Still here");
	await expectState(b, "Still here", "Read");
	await expect(a.getByText("ends in 4 h, unless you write")).toBeVisible();
	await expect(b.getByText("ends in 4 h, unless they write")).toBeVisible();
	await a.shoot("window-running");
	await button(a, "Verify").click();
	await expect(button(b, /opened Verify.*Open it too/)).toBeVisible();
	await b.shoot("window-invited");
	await button(a, "Back").click();
	await expect(button(b, "Verify")).toBeVisible();
	await button(a, "Back").click();

	await demo.passTime(5.5 * HOUR);
	await expect(b.getByText("may have ended on their phone")).toBeVisible();
	await send(b, "Anyone?");
	// Ana's phone takes it as it would a stranger's packet.
	await expectState(b, "Anyone?", "Relayed");
	await expect(b.getByText("Today", { exact: true })).toHaveCount(1);
	await b.shoot("window-their-side");
	await bubble(b, "Anyone?").click();
	await expect(b.getByText("until this chat ends, in 23 h")).toBeVisible();
	await choose(b, "Close");
	await expect(a.notices).toHaveCount(0);
	await expect(cards(a)).toContainText("Chat ended");
	await a.shoot("chats-ended");
	await openChat(a, b);
	await expect(bubbles(a)).toHaveText([/^Still here/, /^Hello/]);
	await expect(a.getByText("This chat has ended")).toBeVisible();
	await expect(a.getByText("You wrote nothing for 24 hours")).toBeVisible();
	await expect(field(a)).toBeHidden();
	await a.shoot("closed-lapsed");
	await a.expectAccessible();

	await button(a, "Wave again").click();
	await expect(a.getByText("You waved.")).toBeVisible();
	await a.shoot("closed-waved");
	await button(b, "Accept their wave").click();
	await send(a, "Back again");
	await expect(bubble(b, "Back again")).toBeVisible();
	await expect(bubble(a, "Hello")).toBeVisible();
});

test("a paused, revoked or blocked chat says why, keeps its draft and offers the way back", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	await openChat(a, b);
	await field(a).fill("Kept");

	await a.act("switchMode", "protected");
	await expect(a.getByText("Paused in protected mode")).toBeVisible();
	await a.shoot("closed-paused");
	await button(a, "Verify in person").click();
	await expect(button(a, "Chat menu")).toBeHidden();
	await a.act("confirmWords", await b.id());
	await button(a, "Back").click();
	await expect(
		a.getByText(/haven't verified you yet. The chat ends in .* unless they/),
	).toBeVisible();
	await a.shoot("window-one-sided");

	await a.act("setRevoked", await b.id(), true);
	await expect(field(a)).toBeHidden();
	await a.shoot("closed-revoked");
	await button(a, "Restore recognition").click();

	await chooseInMenu(a, "Block");
	await a.getByRole("heading", { name: /^Block .?Ben/ }).waitFor();
	await choose(a, "Block");
	await expect(a.getByText("You blocked this person")).toBeVisible();
	await a.shoot("closed-blocked");
	await button(a, "Unblock").click();
	await choose(a, "Unblock");
	await button(a, "Send").click();
	await expectState(a, "Kept", "Delivered");

	await a.act("removeContact", await b.id());
	await expect(a.getByText("There is no chat here")).toBeVisible();
});
