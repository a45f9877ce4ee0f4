import { expect, test } from "../support";
import { setUpByHand } from "../support/steps";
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

test("two fresh installs reach a conversation that survives a reload", async ({
	demo,
	a,
	b,
}) => {
	await demo.start();
	await setUpByHand(a);
	await setUpByHand(b);
	await expect(
		a.getByText("No conversations yet — wave or add a contact."),
	).toBeVisible();
	await a.shoot("chats-empty");
	await expect(button(a, "Moments")).toHaveText("Moments");
	await button(a, "New chat").click();
	await button(a, "New group").hover();
	await a.shoot("new-chat");
	await choose(a, "Wave at someone nearby");
	await button(a, /^Wave/).click();
	await b.getByRole("tab", { name: /^Nearby/ }).click();
	await button(b, /^Accept/).click();
	await b.shoot("chat-new");

	await send(b, "Where are you?");
	await expectState(b, "Where are you?", "Delivered");
	await a.getByRole("tab", { name: "Chats, 1 unread" }).click();
	await expect(cards(a).getByRole("img", { name: "1 unread" })).toBeVisible();
	await a.shoot("chats-unread");
	await openChat(a, b);
	await expectState(b, "Where are you?", "Read");
	const answer = "North gate <b>now</b>, see https://example.com";
	await send(a, answer);
	await expectState(a, answer, "Read");
	await expect(bubble(b, answer).locator("a, b")).toHaveCount(0);
	await expect(button(a, /^Ben.*Not verified.*In range$/)).toBeVisible();
	await a.shoot("chat-first");

	await demo.reload();
	for (const [phone, other] of [
		[a, b],
		[b, a],
	]) {
		await openChat(phone, other);
		await expect(bubbles(phone)).toContainText([answer, "Where are you?"]);
		await expect(phone.getByText("Today", { exact: true })).toBeVisible();
	}
});

test("a notification closes a dialog and opens its chat, and only a chat in view is read", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await openChat(a, b);
	await cards(b).hover();
	await page.mouse.down();
	await button(b, "Delete chat").waitFor();
	await page.mouse.up();
	await choose(b, "Delete chat");
	const question = b.getByRole("dialog", {
		name: /^Delete your chat with .Ana/,
	});
	await expect(question).toBeVisible();
	await send(a, "One");
	await b.notices.getByRole("button", { name: /Ana.*One/ }).click();
	await expect(bubble(b, "One")).toBeVisible();
	await expect(question).toBeHidden();
	// The microphone takes Send's place, and a recording would hide the field.
	await field(a).fill("Two");
	await button(a, "Send").dblclick();
	await expectState(a, "Two", "Read");
	await expect(field(a)).toBeVisible();
	await expect(b.notices).toHaveCount(0);

	await b.setPocketed(true);
	await send(a, "Three");
	await expect(b.notices).toContainText("Three");
	await expectState(a, "Three", "Delivered");
	await bubble(a, "Three").click();
	await expect(a.getByText("They may not have seen it yet.")).toBeVisible();
	await choose(a, "Close");
	await b.setPocketed(false);
	await expectState(a, "Three", "Read");
	await expect(b.notices).toHaveCount(0);

	await chooseInMenu(b, "Mute");
	await chooseInMenu(b, "Contact details");
	await expect(field(b)).toBeHidden();
	await send(a, "Four");
	await expectState(a, "Four", "Delivered");
	await expect(b.notices).toHaveCount(0);
	// The chat's own Back lies under this one.
	await button(b, "Back").dblclick();
	await expectState(a, "Four", "Read");
	await expect(field(b)).toBeVisible();
});

test("drafts, quick sends, a refusal, copy and delete lose nothing by accident", async ({
	demo,
	page,
	a,
	b,
}) => {
	await demo.start("verified");
	await openChat(a, b);
	await field(a).fill("Half a thou");
	await button(a, "Back").click();
	await expect(cards(a)).toContainText("Draft:Half a thou");
	await a.shoot("chats-draft");
	await openChat(a, b);
	await expect(field(a)).toHaveValue("Half a thou");
	await field(a).fill("Half a thought");
	await expect
		.poll(() => a.sql("SELECT text FROM drafts"))
		.toEqual([{ text: "Half a thought" }]);
	await a.restart();
	await openChat(a, b);
	await expect(field(a)).toHaveValue("Half a thought");

	await field(a).pressSequentially("\nok\nok\ngo\nnext");
	await openChat(b, a);
	await expect(bubbles(b)).toHaveText([/^go/, /^ok/, /^ok/, /^Half a thought/]);
	await expect(field(a)).toHaveValue("next");

	const tooLong = "word ".repeat(401);
	await send(a, tooLong);
	await expect(a.getByText("Too long by 4")).toBeVisible();
	await expect(field(a)).toHaveValue(tooLong);
	await a.shoot("chat-too-long");

	await bubble(b, "go").click();
	await choose(b, "Copy");
	await expect(b.getByText("Copied")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("go");
	await bubble(b, "go").click();
	await choose(b, "Delete");
	await b.getByRole("heading", { name: /^Delete “.go.”/ }).waitFor();
	await choose(b, "Delete");
	await expect(bubbles(b)).toHaveCount(3);
	await expect(bubbles(a)).toHaveCount(4);

	await chooseInMenu(b, "Delete chat");
	await choose(b, "Delete");
	await expect(b.getByText("No conversations yet")).toBeVisible();
	await send(a, "Still there?");
	await expect(cards(b)).toContainText("Still there?");
});
