import { MINUTE } from "@/src/lib/durations";
import { expect, type Phone, test } from "../support";
import {
	bubble,
	bubbles,
	button,
	cards,
	choose,
	expectState,
	field,
	openChat,
	seedHistory,
	send,
} from "./steps";

/** A screen at a time, so that a jump on loading a page would miss the bubble. */
async function scrollUntil(
	phone: Phone,
	text: string,
	towards: "older" | "newer",
) {
	await expect(async () => {
		await phone.getByTestId("history").evaluate(
			(list, sign) => {
				list.scrollTop += sign * list.clientHeight * 0.9;
			},
			towards === "older" ? 1 : -1,
		);
		await expect(bubble(phone, text)).toBeInViewport({ timeout: 800 });
	}).toPass({ intervals: [0], timeout: 40_000 });
}

test("a long history pages both ways, and a search hit or a quote leads 50,000 messages back", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await seedHistory(a, b, 60_000);
	await openChat(a, b);
	await expect(bubble(a, "Note 60000")).toBeInViewport();
	await scrollUntil(a, "Note 59850", "older");
	expect(await bubbles(a).count()).toBeLessThanOrEqual(100);
	await scrollUntil(a, "Note 59960", "newer");
	await send(a, "Meet at the Café");
	await expect(bubble(a, "Meet at the Café")).toBeInViewport();
	await expect(bubbles(a)).toHaveCount(25);

	await button(a, "Back").click();
	const search = a.getByRole("searchbox");
	await search.fill("%");
	await expect(a.getByText("Nothing found")).toBeVisible();
	await search.fill("CAFE");
	await expect(cards(a)).toHaveText([/Meet at the Café/]);
	await search.fill("e");
	await a.shoot("search");
	await search.fill("note 10000");
	await cards(a).filter({ hasText: "Note 10000" }).click();
	await expect(bubble(a, "Note 10000")).toBeInViewport();
	await a.shoot("search-hit");
	await bubble(a, "Note 10000").click();
	await choose(a, "Reply");
	await expect(field(a)).toBeFocused();
	await scrollUntil(a, "Note 10030", "newer");
	await button(a, "Go to the latest message").click();
	await expect(bubble(a, "Meet at the Café")).toBeInViewport();

	await expect(a.getByTestId("reply-bar")).toContainText("Note 10000");
	await send(a, "About that");
	await expect(a.getByTestId("reply-bar")).toBeHidden();
	await button(a, "Reply to Ben: Note 10000").click();
	await expect(bubble(a, "Note 10001")).toBeInViewport();

	// The seeded notes are only on A's phone.
	await openChat(b, a);
	await expect(
		button(b, "Reply to your message: Note 10000, Not on this phone"),
	).toBeVisible();
	await bubble(b, "Meet at the Café").click();
	await choose(b, "Reply");
	await send(b, "Which one? There are two by the north gate");
	await bubble(b, "About that").getByText("About that").click();
	await choose(b, "Reply");
	await expect(b.getByTestId("reply-bar")).toBeVisible();
	await b.expectAccessible();
	await b.shoot("replies");
	await button(b, "Cancel the reply").click();
	await expect(b.getByTestId("reply-bar")).toBeHidden();
});

test("unread messages are not missed, whether many or late", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await b.setBluetooth(false);
	await b.act("sendText", await a.id(), "Written first");
	await demo.passTime(10 * MINUTE);
	await a.run(
		async (app, id) => {
			for (let line = 1; line <= 40; line++)
				await app.actions.sendText(app.phone(), id, `Line ${line}`);
		},
		await b.id(),
	);
	await openChat(a, b);
	await b.setBluetooth(true);

	await expect(cards(b).getByRole("img", { name: "40 unread" })).toBeVisible();
	await openChat(b, a);
	await expect(b.getByText("New messages")).toBeInViewport();
	await expect(bubble(b, "Line 1")).toBeInViewport();
	await expect(button(b, /^\d+ unread, further down$/)).toBeVisible();
	await b.shoot("unread-many");
	await expectState(a, "Line 40", "Delivered");
	await expectState(b, "Written first", "Delivered");

	await a.shoot("unread-late");
	await button(a, "1 unread, further up").click();
	await expect(bubble(a, "Written first")).toBeInViewport();
	await expectState(b, "Written first", "Read");
	await expect(button(a, /unread/)).toBeHidden();
});
