import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { expect, type Phone, test } from "./support";
import { button, tap } from "./support/steps";

const A_LEVEL = /^(Near|Medium|Far)$/;

const shows = (phone: Phone, text: string | RegExp) =>
	expect(
		phone.getByText(text, { exact: true }).filter({ visible: true }),
	).toBeVisible();
const arrow = (phone: Phone, way: string) =>
	expect(
		phone.getByRole("img", { name: `Arrow pointing ${way}` }),
	).toBeVisible();

async function search(seeker: Phone, sought: Phone) {
	await sought.act("setFindAllowed", await seeker.id(), true);
	await seeker.open(`/find/${await sought.id()}`);
	await button(seeker, "Start search").click();
}

test("acceptance 10: a ring ends with Stop in the notification, and the seeker sees Stopped", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("family");
	await a.open(`/contact/${await b.id()}`);
	await tap(a, "Find");
	await shows(a, "They haven't allowed Find");
	await a.shoot("find-closed");

	await b.open(`/verify/${await a.id()}`);
	await tap(b, "They match");
	await b.shoot("find-offered");
	await b.getByRole("switch", { name: "Allow to find me" }).click();
	await b
		.getByRole("dialog")
		.getByRole("button", { name: "Allow location" })
		.click();
	await b.allow();
	await tap(b, "Test the ring");
	await expect(b.ringing).toBeVisible();
	await tap(b, "End the test ring");
	await expect(b.ringing).toBeHidden();
	await b.shoot("find-allowed");
	await b.setPocketed(true);

	const notice = b.notices.filter({ hasText: /Ana.? is looking for you/ });
	const press = (name: string) =>
		notice.getByRole("button", { name, exact: true }).click();
	await a.open("/contacts");
	await a.shoot("contacts");
	await tap(a, /^Find .?Ben/);
	await shows(a, A_LEVEL);
	await button(a, "Ring").dblclick({ delay: 60 });
	await shows(a, "Ringing");
	await press("I'm here");
	await shows(a, "They said “I'm here” just now.");
	await a.shoot("find-answered");
	await tap(a, "Ring");
	await press("Silence");
	await shows(a, /silenced on their phone/);
	await expect(b.ringing).toBeHidden();

	await tap(a, "Ring");
	await shows(a, "Ringing");
	await expect(b.ringing).toBeVisible();
	await a.shoot("find-ringing");
	await a.expectAccessible();
	await press("Stop the search");
	await expect(b.ringing).toBeHidden();
	await expect(notice).toBeHidden();
	await shows(a, "Stopped");

	await button(a, "Search again").dblclick({ delay: 60 });
	await shows(a, A_LEVEL);
	await expect(button(a, "Ring")).toBeVisible();
	await press("Stop the search");
	await expect(a.getByRole("timer")).toHaveText(/^(10:00|9:\d\d)$/);
	await expect(button(a, "Search again")).toBeDisabled();
	await a.shoot("find-wait");
	await demo.passTime(10 * MINUTE);
	await expect(button(a, "Search again")).toBeEnabled();
	await b.notices
		.getByRole("button", { name: "Turn Find off", exact: true })
		.click();
	await shows(a, "They haven't allowed Find");
});

test("dragging a phone moves the level and the arrow, and GPS runs only while guidance shows", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await a.set({ spot: { x: 10, y: 20 } });
	await b.set({ spot: { x: 42, y: 20 } });
	await search(a, b);
	await shows(a, "Far");
	await a.shoot("find-far");

	await b.shoot("sought-card");
	await tap(a, "Ring");
	await expect(b.ringing).toBeVisible();
	await b.shoot("ring-screen");
	await tap(b, "Send my position");
	await expect(b.ringing).toBeHidden();
	await b.allow();
	await shows(b, "They have your position.");
	await tap(a, "Stay there, I'm coming");
	await expect(button(b, /^Stay there, I'm coming They wrote/)).toBeVisible();
	await tap(b, "I'll wait here");
	await shows(b, "They have your answer.");
	await shows(a, "I'll wait here");
	await b.shoot("sought-sent");
	await tap(b, "Close");
	await tap(a, /Location needed/);
	await tap(a, "Allow location");
	await a.allow();
	await shows(a, "32 m");
	await shows(a, "Go east · 90°");
	await arrow(a, "to your right");
	await a.set({ heading: 70 });
	await arrow(a, "ahead");
	await a.shoot("guidance");
	await expect(b.gpsInUse).toBeHidden();
	await tap(a, "Back");

	const marker = (letter: string) =>
		page.getByRole("button", { name: `Move phone ${letter}` });
	await marker("A").dragTo(marker("B"));
	await shows(a, "Getting stronger");
	await shows(a, "Near");
	await shows(a, "You have arrived");
	await a.shoot("find-near");
	await a.set({ spot: { x: 55, y: 20 } });
	await shows(a, "Medium");
	await arrow(a, "behind you");
	await a.shoot("find-medium");
	await tap(a, "Ring");
	await shows(a, "Ringing");
	await b.restart();
	await shows(a, "The ring broke off by itself. Ring again.");

	await expect(a.gpsInUse).toBeVisible();
	await a.setPocketed(true);
	await expect(a.gpsInUse).toBeHidden();
	await a.setPocketed(false);
	await expect(a.gpsInUse).toBeVisible();
	await tap(a, "Message");
	await shows(a, "Their position");
	await expect(a.gpsInUse).toBeHidden();
	await a.shoot("find-strip");

	await tap(a, /Looking for .?Ben/);
	await tap(a, "Ring");
	await shows(a, "Ringing");
	await demo.place("Apart");
	await shows(a, /^Their phone stopped answering/);
	await shows(a, "Not detected");
	await shows(a, /^Last detected/);
	await a.shoot("find-lost");
});

test("a search waits, is carried, crosses a relay, and needs an open app where notifications are off", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("strangers");
	await demo.addInPerson(a, c);
	await a.act("setFindAllowed", await c.id(), true);
	await c.act("setFindAllowed", await a.id(), true);
	await a.open(`/find/${await c.id()}`);
	await shows(a, "Ready to search");

	await test.step("those who allowed Find in 0.1.0 are told what it now shows", async () => {
		await c.run((app) =>
			app
				.phone()
				.storage.transact((tx) =>
					tx.run("INSERT INTO early_find_grants (id) SELECT id FROM contacts"),
				),
		);
		await tap(c, /^Find has changed/);
		await shows(c, /last in their range/);
		await c.shoot("find-changed");
		await tap(c, "Keep Find on");
		await expect(button(c, /^Find has changed/)).toBeHidden();
	});

	await test.step("a stranger carries the news there, and its arrival back", async () => {
		await demo.place("Apart");
		await shows(a, /^Last in range (yesterday )?around \d+:(00|15|30|45)/);
		await a.open(`/chat/${await c.id()}`);
		await a.shoot("chat-header");
		await tap(a, /^Find .?Cleo/);
		await shows(a, /^News of your search leaves/);
		await b.set({ spot: { x: 8, y: 30 } });
		await shows(a, /^Other phones are carrying/);
		await b.set({ spot: { x: 52, y: 30 } });
		await expect(c.notices).toContainText([
			/They started .*, and will be told/,
		]);
		await expect
			.poll(() => c.sql("SELECT relayed FROM outbox WHERE ref LIKE 'find%'"))
			.toEqual([{ relayed: 1 }]);
		await demo.passTime(15 * MINUTE);
		await c.notices.getByRole("button", { name: /is looking for you/ }).click();
		for (const name of ["Find them", "Write", "Send my position"])
			await expect(button(c, name)).toBeVisible();
		await c.shoot("sought-news");
		await c.expectAccessible();
		await tap(c, "Write");
		await expect(
			c.getByText("They started a search for you").last().locator(".."),
		).toHaveText(/\d:\d\d/);
		await c.shoot("sought-chat");
		await b.set({ spot: { x: 8, y: 30 } });
		await shows(a, /^Their phone told them of your search 1\d.min ago/);
		await a.shoot("find-waiting");
	});

	await test.step("within reach, the pocketed seeker is alerted", async () => {
		await a.setPocketed(true);
		await demo.place("In a line");
		await a.notices.getByRole("button", { name: /is within reach/ }).click();
		await shows(a, "Reachable");
		await shows(a, "About 2 phones away");
		await a.shoot("find-relayed");
		await c.setPermission("notifications", "denied");
		await tap(a, "Ring");
		await expect(c.ringing).toBeVisible();
		await expect(b.notices).toHaveCount(0);
		await tap(c, "Silence");
		await expect(c.ringing).toBeHidden();
	});

	await demo.place("Together");
	await c.setPocketed(true);
	await shows(a, "Not told yet");
	await expect(button(a, "Ring")).toBeDisabled();
	await a.shoot("find-untold");
	await c.setPocketed(false);
	await shows(a, A_LEVEL);
	await demo.passTime(10 * MINUTE);
	await shows(a, /^Nearness shows for ten minutes/);
	await a.shoot("find-paused");
	await tap(a, "See how near");
	await shows(a, A_LEVEL);
	await demo.passTime(12 * HOUR);
	await shows(a, "Time is up");

	await tap(a, "Search again");
	await tap(c, "Stop the search");
	await shows(a, "Stopped");
	await c.shoot("sought-stopped");
	await tap(c, "Turn Find off");
	await shows(a, "They haven't allowed Find");
});

test("the demo's scene finds a lost child", async ({ page, demo, a, b, c }) => {
	await demo.start();
	await page.getByRole("button", { name: "Find a lost child" }).click();
	await expect(page.getByText("Ana has found Ben")).toBeVisible({
		timeout: 200_000,
	});
	await shows(a, "Near");
	await shows(b, "They have your answer.");
	await expect(c.notices).toHaveCount(0);
});

test("a position from the chat guides without permission, fix or compass, up to arrival", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	await b.setPermission("location", "granted");
	await b.open(`/chat/${await a.id()}`);
	await tap(b, "Chat menu");
	await tap(b, "Send my position");
	await shows(b, /You have not verified who this is/);
	await tap(b, "Send position");
	await shows(b, "My position");
	await b.shoot("point-sent");

	await a.setPermission("location", "denied");
	await a.set({ gps: false, compass: false, spot: { x: 10, y: 34 } });
	await a.open(`/chat/${await b.id()}`);
	await tap(a, /Guide me there/);
	await expect(button(a, "Open settings")).toBeVisible();
	await a.shoot("guidance-denied");
	await a.setPermission("location", "granted");
	await shows(a, "Waiting for GPS");
	await a.shoot("guidance-no-fix");
	await a.set({ gps: true });
	await shows(a, /^No compass/);
	await arrow(a, "north-east");
	await demo.passTime(12 * MINUTE);
	await shows(a, /^Sent 12 min ago, accurate to 3\sm\sThey may have moved/);
	await a.shoot("guidance-no-compass");
	await a.set({ gps: false });
	await demo.passTime(2 * MINUTE);
	await shows(a, "GPS lost");
	await expect(a.getByText(/^Go (north|east)|^Your position/)).toBeHidden();
	await a.shoot("guidance-lost");
	await a.set({ gps: true });
	await demo.passTime(3 * DAY);
	await a.set({ spot: { x: 29, y: 15 } });
	await shows(a, /^They were here 3.days ago/);
	await a.shoot("guidance-arrived");
});
