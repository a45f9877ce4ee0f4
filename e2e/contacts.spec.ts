import { HOUR, SECOND } from "@/src/lib/durations";
import { decodeFrame } from "@/src/transport/framing/frames";
import { expect, test } from "./support";
import { button, heading, tab, tap } from "./support/steps";

const QUIET = 2 * SECOND;
const TEXTS = "SELECT body FROM messages WHERE type = 'text' ORDER BY position";

test("a contact is labelled, searched for, revoked, restored and removed", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await tab(a, "Contacts").click();
	await tab(b, "Contacts").click();
	await tap(a, /^Ben Verified In range/);

	await tap(a, /^Private label/);
	const label = a.getByRole("textbox", { name: "Private label" });
	await label.fill("x".repeat(25));
	await tap(a, "Save");
	await expect(
		a.getByText("A name can have up to 24 characters"),
	).toBeVisible();
	await a.shoot("contact-label");
	await label.fill("Papá");
	await label.press("Enter");
	await expect(heading(a, "Papá")).toBeVisible();
	await a.shoot("contact-verified");
	await tap(a, "Back");
	for (const [typed, found] of [
		["zed", 0],
		[" PAPA", 1],
		["%", 0],
		["ben", 1],
	] as const) {
		await a.getByRole("searchbox").fill(typed);
		await expect(button(a, /^Papá/)).toHaveCount(found);
	}
	await tap(a, /^Papá/);

	await tap(a, "Revoke recognition");
	await a.shoot("contact-revoke");
	await tap(a, "Revoke");
	await expect(a.getByText("They can't recognise you")).toBeVisible();
	await a.shoot("contact-revoked");
	await expect(button(b, "Ana Verified")).toBeVisible();
	await b.act("sendText", await a.id(), "Where are you?");
	await demo.linked(a, b);
	await expect
		.poll(() => b.sql("SELECT state FROM messages WHERE type = 'text'"))
		.toEqual([{ state: "relayed" }]);
	await expect(button(b, "Ana Verified")).toBeVisible();
	expect(await a.sql(TEXTS)).toEqual([]);
	await expect(a.notices).toHaveCount(0);

	await tap(a, "Restore recognition");
	await expect(button(b, "Ana Verified In range")).toBeVisible();
	await b.act("sendText", await a.id(), "There you are");
	await expect
		.poll(() => a.sql(TEXTS))
		.toContainEqual({ body: "There you are" });

	await tap(a, "Remove contact");
	await tap(a, "Remove");
	await expect(a.getByText("No contacts yet")).toBeVisible();
	expect(await a.sql(TEXTS)).toEqual([]);
});

test("acceptance 12: a report sends nothing, and its evidence outlives the chat", async ({
	context,
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	for (const text of ["Hi", "Give me your address or else", "أين تسكن؟"])
		await b.act("sendText", await a.id(), text);
	await expect
		.poll(() => b.sql("SELECT id FROM messages WHERE state = 'delivered'"))
		.toHaveLength(3);
	await tab(a, "Contacts").click();
	await tap(a, /^Ben/);

	const air = await demo.recordAir();
	const packetFrames = async () =>
		(await air()).filter(({ bytes }) => decodeFrame(bytes)?.kind === "data")
			.length;
	let before = 0;
	do {
		before = await packetFrames();
		await page.waitForTimeout(QUIET);
	} while ((await packetFrames()) > before);
	const requests: string[] = [];
	context.on("request", (request) => requests.push(request.url()));
	await tap(a, "Report");
	await expect(a.getByText("Nobody receives this report")).toBeVisible();
	await a.shoot("report-form");
	await tap(a, "Save report");
	await expect(a.getByText("Choose what happened first")).toBeVisible();
	await a.getByRole("radio", { name: "Bullying or threats" }).click();
	await a.getByRole("checkbox", { name: /Give me your address/ }).click();
	await a.shoot("report-evidence");
	await tap(a, "Back");
	await tap(a, "Keep writing");
	await a.getByRole("textbox").fill("After school\nby the gate");
	await tap(a, "Save report");
	await expect(heading(a, "Saved report")).toBeVisible();
	await a.shoot("report-saved");
	await page.waitForTimeout(QUIET);
	expect(await packetFrames()).toBe(before);
	expect(requests).toEqual([]);
	await a.act("sendText", await b.id(), "Leave me alone");
	await expect
		.poll(packetFrames, "the same listener hears a message")
		.toBeGreaterThan(before);

	await tap(a, "Block them");
	await expect(
		a.getByText(/see you in Nearby, under a made-up name/),
	).toBeVisible();
	await a.shoot("block-sheet");
	await tap(a, /^Block and unlist me/);
	await expect(a.getByText("You have blocked them")).toBeVisible();
	await expect
		.poll(() => a.run((app) => app.phone().settings.get().listed))
		.toBe(false);

	await a.act("removeContact", await b.id());
	await a.restart();
	expect(await a.sql(TEXTS)).toEqual([]);
	await tab(a, "Me").click();
	await tap(a, "Reports");
	await a.shoot("reports");
	await tap(a, /^Ben Bullying or threats/);
	await expect(a.getByText("Give me your address or else")).toBeVisible();
	await expect(a.getByText("by the gate")).toBeVisible();
	await expect(a.getByText("Hi", { exact: true })).toHaveCount(0);
	await tap(a, "Delete report");
	await tap(a, "Delete");
	await expect(a.getByText("No reports")).toBeVisible();
	expect(await a.sql("SELECT id FROM evidence")).toEqual([]);

	await tap(a, "Back");
	await tap(a, "Blocked people");
	await a.shoot("blocked");
	await tap(a, "Report Ben");
	await expect(heading(a, /^Report .?Ben/)).toBeVisible();
	await tap(a, "Back");
	await tap(a, "Unblock Ben");
	await tap(a, "Unblock");
	await expect(a.getByText("Nobody is blocked")).toBeVisible();
});

test("protected mode says what it changes, and pauses a chat until it is verified", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("contacts");
	await demo.befriend(a, c);
	await tab(a, "Me").click();
	await tap(a, "Mode Normal");
	await a.getByRole("radio", { name: /^Protected/ }).click();
	await expect(a.getByText("2 chats will end")).toBeVisible();
	await a.shoot("mode-to-protected");
	await a.expectAccessible();
	await tap(a, "Switch to protected mode");
	await tab(a, "Contacts").click();
	await expect(tab(a, "Nearby")).toHaveCount(0);
	await expect(a.act("sendText", await b.id(), "Hello")).rejects.toThrow(
		"Protected mode",
	);
	await a.open(`/chat/${await b.id()}`);
	await expect(button(a, "Chat menu")).toBeVisible();
	await expect(a.getByRole("textbox", { name: "Message" })).toHaveCount(0);
	await tap(a, "Back");

	await tap(a, /^Ben Paused Ends in/);
	await a.shoot("contact-paused");
	await tap(a, "Verify");
	await tap(a, "They match");
	await tap(a, "Done");
	await a.act("sendText", await b.id(), "Hello");
	await expect.poll(() => b.sql(TEXTS)).toEqual([{ body: "Hello" }]);

	await tap(a, "Back");
	await demo.passTime(25 * HOUR);
	await tap(a, "Cleo Chat ended");
	await a.shoot("contact-lapsed");
	await a.open(`/verify/${await c.id()}`);
	await expect(
		a.getByText("Add them in person: that brings it back"),
	).toBeVisible();
	await expect(button(a, "They match")).toHaveCount(0);
	await a.shoot("verify-lapsed");
});
