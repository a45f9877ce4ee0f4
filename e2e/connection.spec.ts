import { expect, test } from "./support";

test("the Connection page shows links and what waits, fixes what stops them, and checks the phone", async ({
	page,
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

	await button(/^Check this phone/).click();
	await a.shoot("check-fresh");
	await a.setPermission("notifications", "denied");
	await button("Start the check").click();
	await button("I hear nothing").click();
	await expect(a.getByText("1 part doesn't work").first()).toBeVisible();
	await expect(a.getByText("Works", { exact: true })).toHaveCount(8);
	await expect(a.getByTestId("check-ring")).toContainText("media volume");
	await a.shoot("check-failed");
	await a.expectAccessible();
	await button("Check while locked").click();
	await a.shoot("check-locking");
	await a.setPocketed(true);
	await demo.passTime(5000);
	await a.setPocketed(false);
	await button("Copy the result").click();
	await expect(a.getByText("Copied")).toBeVisible();
	const report = await page.evaluate(() => navigator.clipboard.readText());
	expect(report).toMatch(/photos: passed.*ring: FAILED.*locked: /s);
	expect(report).not.toContain(await a.id());
	await button("Back").click();

	// From now on B's hellos name wire version 1.
	await b.run((app) => {
		const { transport } = app.phone();
		const { send } = transport;
		transport.send = (link, bytes, priority) =>
			send(link, bytes[0] === 1 ? bytes.with(1, 1) : bytes, priority);
	});
	await a.setBluetooth(false);
	await a.setBluetooth(true);
	await expect(a.getByText("Their app is too old")).toBeVisible();
	await a.shoot("connection-update-needed");

	await b.run((app) =>
		app
			.phone()
			.storage.transact((tx) =>
				tx.run("UPDATE messages SET type = 'unknown', body = ''"),
			),
	);
	const note = b
		.getByText("Update the app to see this message")
		.filter({ visible: true });
	await note.click();
	await expect(b.getByRole("textbox").filter({ visible: true })).toBeVisible();
	await expect(note).toBeVisible();
	await b.shoot("chat-unknown-message");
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
		batteryRestricted: "may stop the app",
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
