import { randomBytes } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { openChat } from "../chat/steps";
import { expect, test } from "../support";
import { button, tap } from "../support/steps";
import { attach } from "./steps";

const SIZE = 60 * 2 ** 20;

test("acceptance 8: a 60 MB document, with Wi-Fi cut at 50%, resumes at about 50% and arrives whole", async ({
	page,
	demo,
	a,
	b,
}) => {
	test.slow();
	const content = randomBytes(SIZE);
	const path = test.info().outputPath("Valley maps.zip");
	writeFileSync(path, content);
	await demo.start("family");
	await openChat(a, b);
	await openChat(b, a);
	const carried = await page.evaluateHandle((half) => {
		const { wifi, phones } = window.world;
		const carried = { bytes: 0, cut: false };
		wifi.meddle((bytes) => {
			carried.bytes += bytes.length;
			if (!carried.cut && carried.bytes >= half) {
				carried.cut = true;
				phones[1].switches.update({ wifi: false });
			}
			return bytes;
		});
		return carried;
	}, SIZE / 2);

	await attach(page, a, "Document", path);
	await tap(a, "Send");
	await expect(b.getByText("Too large for Bluetooth")).toBeVisible();
	rmSync(path);
	await a.shoot("wifi-asking-sender");
	await b.shoot("wifi-asking");
	await a.expectAccessible();
	await tap(a, "Use Wi-Fi");
	await expect(a.getByText("Waiting for them to approve")).toBeVisible();
	await tap(b, "Use Wi-Fi");
	await expect(b.getByText("Over their hotspot")).toBeVisible();

	await expect(b.getByText("Switch Wi-Fi on")).toBeVisible({ timeout: 60_000 });
	await expect(a.getByText("Their Wi-Fi is off")).toBeVisible();
	for (const phone of [a, b])
		await expect(phone.getByText(/^Paused, (48|49|50)% of 60/)).toBeVisible();
	await b.shoot("wifi-cut");
	await b.restart();
	await b.open(`/chat/${await a.id()}`);
	await b.setWifi(true);
	await expect(b.getByText(/^Receiving, /)).toBeVisible();
	await a.shoot("wifi-moving");
	await expect(button(a, /^You: Document.*Read$/)).toBeVisible({
		timeout: 60_000,
	});

	expect((await carried.jsonValue()).bytes / SIZE).toBeLessThan(1.03);
	expect(await page.evaluate(() => window.world.wifi.inUse())).toEqual({
		hotspots: 0,
		listeners: 0,
		sockets: 0,
	});
	const opening = page.waitForEvent("download");
	await tap(b, /^Valley maps.*, Open$/);
	expect(readFileSync(await (await opening).path()).equals(content)).toBe(true);
});

test("declined Wi-Fi, distance, two iPhones and a denied permission each show a way on", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	for (const phone of [a, b]) await phone.set({ canHost: false });
	await b.setPermission("localNetwork", "denied");
	await openChat(a, b);
	await openChat(b, a);
	await attach(page, a, "Document", {
		name: "Shelters.pdf",
		mimeType: "application/pdf",
		buffer: randomBytes(262_145),
	});
	await tap(a, "Send");
	await tap(b, "Not now");
	await expect(a.getByText("They declined Wi-Fi")).toBeVisible();
	await a.shoot("wifi-declined-early");
	await tap(a, "Use Wi-Fi");
	await expect(a.getByText(/^Paused, 0%/)).toBeVisible();

	await demo.place("Apart");
	await tap(b, "Use Wi-Fi");
	await expect(b.getByText("Move closer")).toBeVisible();
	await tap(b, "Pause");
	await demo.place("Together");
	await expect(a.getByText("They paused it")).toBeVisible();
	await tap(b, "Resume");
	for (const phone of [a, b])
		await expect(phone.getByText("Personal Hotspot")).toBeVisible();
	await a.shoot("wifi-two-iphones");

	for (const phone of [a, b]) await phone.set({ router: true });
	await expect(a.getByText("needs a permission")).toBeVisible();
	await demo.setWidth(320);
	await demo.setTextSize("200%");
	await b.shoot("wifi-permission-large-text");
	await b.expectAccessible();
	await tap(b, "Open settings");
	await b.setPermission("localNetwork", "granted");
	await b.backToApp();
	await expect(button(b, /^Shelters.*, Open$/)).toBeVisible();
});
