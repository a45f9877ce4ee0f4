import { HOUR } from "@/src/lib/durations";
import { expect, test } from "../support";
import {
	bubble,
	bubbles,
	button,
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
	await button(
		a,
		/doesn't prove who this is.*ends in 4 h, theirs in about 2[34] h/,
	).click();
	await expect(a.getByText(/Your side: 4 h \d+ min left/)).toBeVisible();
	await a.shoot("window-sheet");
	await choose(a, "Close");
	await button(a, "Back").click();

	await demo.passTime(5.5 * HOUR);
	await expect(b.getByText("Their side may have ended")).toBeVisible();
	await send(b, "Anyone?");
	// Ana's phone takes it as it would a stranger's packet.
	await expectState(b, "Anyone?", "Relayed");
	await expect(b.getByText("Today", { exact: true })).toHaveCount(1);
	await b.shoot("window-their-side");
	await expect(a.notices).toHaveCount(0);
	await openChat(a, b);
	await expect(bubbles(a)).toHaveText([/^Still here/, /^Hello/]);
	await expect(a.getByText("This chat has ended")).toBeVisible();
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
		button(a, /haven't verified you yet. Their side ends in about/),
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
