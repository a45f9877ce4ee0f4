import { HOUR } from "@/src/lib/durations";
import { expect, test } from "../support";
import {
	bubble,
	bubbles,
	button,
	cards,
	choose,
	expectState,
	openChat,
	send,
} from "./steps";

test("messages wait, or fail with a reason and a way on, under the right banner", async ({
	demo,
	a,
	b,
}) => {
	const banner = (text: string) =>
		a.getByText(text, { exact: true }).filter({ visible: true });
	await demo.start("verified");
	await openChat(a, b);
	await openChat(b, a);

	await a.setBluetooth(false);
	await expect(banner("Bluetooth off")).toBeVisible();
	await send(a, "Waiting");
	await bubble(a, "Waiting").click();
	await expect(a.getByText(/only on your phone.*not guaranteed/)).toBeVisible();
	await a.shoot("state-queued");
	await choose(a, "Close");
	await a.setBluetooth(true);
	await expectState(a, "Waiting", "Read");

	await a.setPermission("bluetooth", "denied");
	await expect(banner("Permission denied — open settings")).toBeVisible();
	await send(a, "Refused");
	await expect(a.getByText("Failed: Bluetooth was not allowed")).toBeVisible();
	await a.shoot("state-denied");
	await button(a, "Open settings").click();
	await a.system.getByRole("switch", { name: "Bluetooth" }).check();
	await a.backToApp();
	await button(a, "Try again").click();
	await expectState(a, "Refused", "Read");

	await demo.place("Apart");
	await expect(banner("No one in range; messages will wait")).toBeVisible();
	await send(a, "Too late");
	await expectState(a, "Too late", "Queued");
	await demo.passTime(73 * HOUR);
	await expect(a.getByText("Failed: not confirmed in 72 hours")).toBeVisible();
	await demo.place("Together");
	await bubble(a, "Too late").click();
	await a.shoot("state-expired");
	await choose(a, "Try again");
	await expect(bubbles(b)).toHaveText([/^Too late/, /^Refused/, /^Waiting/]);
});

test("a message passes through the middle phone, or is carried by it", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("strangers");
	await demo.addInPerson(a, c);
	await demo.place("In a line");
	await openChat(a, c);
	await expect(button(a, /^Cleo.*Away$/)).toBeVisible();
	await send(a, "Through Ben");
	await expectState(a, "Through Ben", "Delivered");

	await b.set({ spot: { x: 8, y: 20 } });
	await expect(c.getByText("No one in range")).toBeVisible();
	await send(a, "In Ben's pocket");
	await expectState(a, "In Ben's pocket", "Relayed");
	await expect(button(a, /Cleo.* is out of range/)).toBeVisible();
	await a.shoot("state-relayed");
	await bubble(a, "In Ben's pocket").click();
	await expect(
		a.getByText(/Another phone has taken it.*not guaranteed/),
	).toBeVisible();
	await choose(a, "Close");

	await b.set({ spot: { x: 52, y: 20 } });
	await expect(cards(c)).toContainText("In Ben's pocket");
	await expectState(a, "In Ben's pocket", "Relayed");
	await b.set({ spot: { x: 8, y: 20 } });
	await expectState(a, "In Ben's pocket", "Delivered");
	await expect(cards(b)).toHaveCount(0);
	await expect(b.notices).toHaveCount(0);
});
