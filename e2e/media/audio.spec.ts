import type { Page } from "@playwright/test";
import { VOICE_LIMIT, WALKIE_LIMIT } from "@/src/rules/attachments";
import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { bubbles, choose, openChat } from "../chat/steps";
import { expect, type Phone, test } from "../support";
import { button, tap } from "../support/steps";
import { chooseToSend } from "./steps";

const aSecondRecorded = (phone: Phone) =>
	expect(phone.getByText(/\b0:(?!00|01)\d\d \//)).toBeVisible();

async function hold(page: Page, phone: Phone) {
	await button(phone, /^Hold to talk/).hover();
	await page.mouse.down();
	await aSecondRecorded(phone);
}

test("voice notes and walkie clips go only when meant, and play only when asked", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await openChat(a, b);
	await openChat(b, a);
	await a.setPermission("microphone", "denied");
	await tap(a, "Record a voice note");
	await expect(a.getByText("Allow the microphone in settings")).toBeVisible();
	await choose(a, "Not now");
	await a.setPermission("microphone", "granted");

	await tap(a, "Record a voice note");
	await aSecondRecorded(a);
	await a.shoot("voice-recording");
	await a.setPocketed(true);
	await a.setPocketed(false);
	await expect(a.getByRole("img", { name: "Stopped" })).toBeVisible();
	await tap(a, "Back");
	await choose(a, "Keep it");
	await tap(a, "Send recording");
	const played = b.getByRole("progressbar", { name: "Played" });
	await expect(button(a, /^You: Voice note.*Read$/)).toBeVisible();
	await expect(played).toHaveAttribute("aria-valuenow", "0");
	await tap(b, "Play: Voice note");
	await expect(played).not.toHaveAttribute("aria-valuenow", "0");
	await expect(button(b, "Play: Voice note")).toBeVisible();

	await chooseToSend(a, "Walkie-talkie");
	await a.shoot("walkie-ready");
	await hold(page, a);
	await page.mouse.move(0, 500, { steps: 5 });
	await expect(a.getByText("Release to cancel")).toBeVisible();
	await a.shoot("walkie-cancelling");
	await page.mouse.up();
	await hold(page, a);
	await expect(bubbles(a)).toHaveCount(1);
	await a.shoot("walkie-holding");
	await page.mouse.up();
	await expect(button(b, "Play: Walkie-talkie")).toHaveCount(1);

	await button(a, /^Hold to talk/).press("Enter");
	await aSecondRecorded(a);
	await a.expectAccessible();
	await tap(a, "Send recording");
	await expect(button(b, "Play: Walkie-talkie")).toHaveCount(2);
	await b.shoot("audio-received");
	await b.expectAccessible();
});

test("a walkie clip stops at 60 s and fits the mesh, even when it is all noise", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await a.setPermission("microphone", "granted");
	await a.run(() => {
		navigator.mediaDevices.getUserMedia = async () => {
			const audio = new AudioContext();
			const buffer = audio.createBuffer(1, 48_000, 48_000);
			buffer.copyToChannel(
				new Float32Array(48_000).map(() => Math.random() - 0.5),
				0,
			);
			const noise = new AudioBufferSourceNode(audio, { buffer, loop: true });
			const microphone = audio.createMediaStreamDestination();
			noise.connect(microphone);
			noise.start();
			return microphone.stream;
		};
	});
	await openChat(a, b);
	await chooseToSend(a, "Walkie-talkie");
	await hold(page, a);
	await expect(a.getByText("1:00 / 1:00")).toBeVisible({ timeout: 70_000 });
	await expect(a.getByText("Time is up")).toBeVisible();
	await a.shoot("walkie-full");
	await page.waitForTimeout(1500);
	await page.mouse.up();
	await expect(a.getByText("Walkie-talkie · 1:00")).toBeVisible();
	await tap(a, "Play: Walkie-talkie");
	const played = a.getByRole("progressbar", { name: "Played" });
	const percent = async () =>
		Number(await played.getAttribute("aria-valuenow"));
	await expect.poll(percent).toBeGreaterThan(0);
	await tap(a, "Pause: Walkie-talkie");
	await expect(button(a, "Play: Walkie-talkie")).toBeVisible();
	const paused = await percent();
	await tap(a, "Forward 5 seconds");
	await expect.poll(percent).toBeGreaterThan(paused + 6);
	await a.shoot("audio-winding");
	await tap(a, "Back 5 seconds");
	await expect.poll(percent).toBeLessThan(paused + 2);
	const [{ sizeBytes }] = await a.sql("SELECT sizeBytes FROM transfers");
	test.info().annotations.push({ type: "bytes", description: `${sizeBytes}` });
	// The longest voice note is recorded at the same rate.
	expect((sizeBytes * VOICE_LIMIT) / WALKIE_LIMIT).toBeLessThan(
		MESH_FILE_LIMIT,
	);
});
