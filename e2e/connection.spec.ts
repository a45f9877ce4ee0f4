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
