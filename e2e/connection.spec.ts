import { expect, test } from "./support";

test("the Connection page shows links and what waits, and fixes what stops them", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	const button = (name: string | RegExp) =>
		a.getByRole("button", { name, exact: true });
	await a.getByRole("tab", { name: "Me" }).click();
	await button("Connection").click();
	const link = a.getByText("Contact, not verified");
	await expect(link).toBeVisible();
	await a.shoot("connection");

	await a.getByRole("switch", { name: "Pause" }).click();
	await expect(a.getByText("No phones linked")).toBeVisible();
	await a.act("sendText", await b.id(), "Sent while paused");
	await expect(a.getByText(/^\d+ packets?, /).first()).toBeVisible();
	await a.shoot("connection-paused");
	await button("Resume").click();
	await expect(b.getByText("Sent while paused")).toBeVisible();

	await a.setBluetooth(false);
	await expect(link).toBeHidden();
	await button("Turn on").click();
	await expect(link).toBeVisible();

	await a.setPermission("camera", "unasked");
	await button(/^Camera.*Tap to allow/).click();
	await a.deny();
	await button("Not now").click();
	await expect(button(/^Camera.*Denied/)).toBeVisible();
	await a.shoot("connection-permissions");
	await a.setPermission("bluetooth", "denied");
	await button("Open settings").click();
	await a.setPermission("bluetooth", "granted");
	await a.backToApp();
	await expect(link).toBeVisible();
});

test("no one is said to be out of range when the cause is on this phone", async ({
	page,
	demo,
	a,
}) => {
	await demo.start("strangers");
	const shown = (text: string) => a.getByText(text).filter({ visible: true });
	const setLimits = (limits) =>
		page.evaluate(
			(limits) => window.world.air.setState("A", { limits }),
			limits,
		);
	const notices = {
		locationOff: "Location is off",
		cannotAdvertise: "can't see this one",
		batteryRestricted: "Battery saving",
		foregroundOnly: "only while the app is open",
	};
	await expect(shown("No one in range")).toBeVisible();
	for (const [limit, text] of Object.entries(notices)) {
		await setLimits([limit]);
		await expect(shown(text)).toBeVisible();
		await expect(shown("No one in range")).toBeHidden();
	}
	await a.shoot("limit-banner");
	await shown(notices.foregroundOnly).click();
	await setLimits(Object.keys(notices));
	for (const text of Object.values(notices))
		await expect(shown(text)).toBeVisible();
	await a.shoot("connection-limits");
	await demo.setTextSize("200%");
	await shown("New messages").scrollIntoViewIfNeeded();
	await a.shoot("connection-large");
});
