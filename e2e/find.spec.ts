import { MINUTE } from "@/src/lib/durations";
import { expect, type Phone, test } from "./support";
import { button, tap } from "./support/steps";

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
	await tap(b, "Test the ring");
	await expect(b.ringing).toBeVisible();
	await tap(b, "End the test ring");
	await expect(b.ringing).toBeHidden();
	await b.shoot("find-allowed");
	await b.setPocketed(true);

	const notice = b.notices.filter({ hasText: /Ana.? is looking for you/ });
	const press = (name: string) =>
		notice.getByRole("button", { name, exact: true }).click();
	await tap(a, "Start search");
	await tap(a, "Ring");
	await press("Silence");
	await shows(a, /silenced on their phone/);
	await expect(b.ringing).toBeHidden();

	await tap(a, "Ring");
	await shows(a, "Ringing");
	await expect(b.ringing).toBeVisible();
	await a.shoot("find-ringing");
	await a.expectAccessible();
	await press("Stop");
	await expect(b.ringing).toBeHidden();
	await expect(notice).toBeHidden();
	await shows(a, "Stopped");

	await tap(a, "Search again");
	await press("Stop");
	await expect(a.getByRole("timer")).toHaveText(/^(10:00|9:\d\d)$/);
	await expect(button(a, "Search again")).toBeDisabled();
	await a.shoot("find-wait");
	await demo.passTime(10 * MINUTE);
	await expect(button(a, "Search again")).toBeEnabled();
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

	await tap(b, "Send my position");
	await b.allow();
	await shows(b, "They have your position.");
	await b.shoot("sought-sent");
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
	await demo.place("Apart");
	await shows(a, "Not detected");
	await shows(a, /^Last detected/);
	await a.shoot("find-lost");
});

test("without notifications, a phone can be found only while its app is open, also through a relay", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("strangers");
	await demo.addInPerson(a, c);
	await demo.place("In a line");
	await c.setPermission("notifications", "denied");
	await search(a, c);
	await shows(a, /^Reachable only through other phones/);
	await shows(c, /^Notifications are off/);
	await tap(a, "Ring");
	await expect(c.ringing).toBeVisible();
	await c.shoot("sought");
	await expect(b.notices).toHaveCount(0);
	await tap(c, "Silence");
	await expect(c.ringing).toBeHidden();
	await a.shoot("find-relayed");

	await c.getByRole("tab", { name: "Me", exact: true }).click();
	await tap(c, "Stop");
	await shows(a, "Stopped");
	await c.setPocketed(true);
	await tap(a, "Search again");
	await shows(a, "Declined");
	await a.shoot("find-declined");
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
	await a.set({ spot: { x: 29, y: 15 } });
	await shows(a, "You have arrived");
	await a.shoot("guidance-arrived");
});
