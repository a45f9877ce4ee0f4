import type { Page } from "@playwright/test";
import { bubbles, choose, openChat } from "../chat/steps";
import { expect, test } from "../support";
import { button, tap } from "../support/steps";
import { attach } from "./steps";

/** A PNG full of lines of small print. */
async function timetable(page: Page, width: number, height: number) {
	const png = await page.evaluate(
		(size) => {
			const canvas = Object.assign(document.createElement("canvas"), size);
			const pen = canvas.getContext("2d");
			const stops = ["North gate", "Harbour", "Town hall", "Old bridge"];
			pen.font = "32px sans-serif";
			for (let row = 0; row * 50 < size.height; row++) {
				pen.fillStyle = row % 2 ? "white" : "#e8eef8";
				pen.fillRect(0, row * 50, size.width, 50);
				pen.fillStyle = "black";
				const time = new Date(row * 7 * 60_000).toISOString().slice(11, 16);
				const line = `${time}  Bus ${(row * 37) % 900}  ${stops[row % 4]} to ${stops[(row + 1) % 4]}, bay ${row % 19}, ${row % 53} min`;
				for (let x = 24; x < size.width; x += 1080)
					pen.fillText(line, x, row * 50 + 36);
			}
			return canvas.toDataURL().split(",")[1];
		},
		{ width, height },
	);
	return {
		name: `${width}.png`,
		mimeType: "image/png",
		buffer: Buffer.from(png, "base64"),
	};
}

/** In the worst line, the share of the print whose pixels changed between dark and light. */
async function worstLineError(received: HTMLImageElement, png: string) {
	const original = Object.assign(new Image(), {
		src: `data:image/png;base64,${png}`,
	});
	await Promise.all([original.decode(), received.decode()]);
	const { width, height } = original;
	const [before, after] = [original, received].map((image) => {
		const pen = new OffscreenCanvas(width, height).getContext("2d");
		pen.drawImage(image, 0, 0, width, height);
		return pen.getImageData(0, 0, width, height).data;
	});
	const lineBytes = 4 * 50 * width;
	let worst = 0;
	for (let start = 0; start < before.length; start += lineBytes) {
		let [print, changed] = [0, 0];
		for (let at = start; at < start + lineBytes; at += 4) {
			print += Number(before[at] < 128);
			changed += Number(Math.abs(before[at] - after[at]) > 128);
		}
		worst = Math.max(worst, changed / print);
	}
	return worst;
}

test("field case 17: several photos go at once, and every line of a long timetable can be read in the viewer", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await demo.tuneRadio({ bytesPerSecond: 200_000, frameBytes: 512 });
	await openChat(a, b);
	await openChat(b, a);
	const long = await timetable(page, 1080, 6700);
	await attach(page, a, "Photo", [await timetable(page, 300, 300), long]);
	await attach(page, a, "Photo", await timetable(page, 2000, 400));
	await expect(a.getByText(/^3 photos/)).toBeVisible();
	await a.shoot("photos-chosen");
	await a.expectAccessible();
	await tap(a, "Back");
	await choose(a, "Keep it");
	await tap(a, "Remove photo 1");
	await tap(a, "Photo 2 to send");
	await tap(a, "Close photo");
	await tap(a, "Send");
	await expect(button(a, /^You: Photo.*Read$/)).toHaveCount(2);
	await a.shoot("photos-sent");

	const viewer = b.getByRole("dialog");
	const picture = viewer.getByRole("img", { name: "Photo from Ana" });
	const box = () => picture.boundingBox();
	const width = async () => Math.round((await box()).width);
	await button(b, "Show photo from Ana").last().click();
	await b.shoot("timetable-shown");
	await tap(b, "Open photo from Ana");
	await expect(viewer.locator("img")).toHaveCount(1);
	expect(
		await picture.evaluate(worstLineError, long.buffer.toString("base64")),
	).toBeLessThan(0.05);
	await b.shoot("viewer");
	await b.expectAccessible();

	const stage = await b.getByTestId("photo-stage").boundingBox();
	const [x, y] = [stage.x + stage.width / 2, stage.y + stage.height / 2];
	async function drag(down: number) {
		await page.mouse.move(x, y);
		await page.mouse.down();
		await page.mouse.move(x, y + down, { steps: 8 });
		await page.mouse.up();
	}
	const fitted = await width();
	await b.getByTestId("photo-stage").dblclick();
	await expect.poll(width).toBe(Math.round(stage.width));
	await b.shoot("viewer-zoomed");
	const top = (await box()).y;
	await drag(150);
	await expect.poll(async () => (await box()).y).toBeGreaterThan(top + 80);
	await tap(b, "Zoom in");
	await expect.poll(width).toBe(Math.round(2 * stage.width));
	for (const arrow of ["left", "up", "up", "up", "up", "up", "up"])
		await tap(b, `Scroll ${arrow}`);
	await expect.poll(async () => (await box()).x).toBeCloseTo(stage.x, 0);
	await expect.poll(async () => (await box()).y).toBeCloseTo(stage.y, 0);
	await b.shoot("viewer-deep");
	await b.getByTestId("photo-stage").dblclick();
	await expect(button(b, "Zoom out")).toBeDisabled();
	await expect.poll(async () => (await box()).y).toBeCloseTo(stage.y, 0);
	await drag(200);
	await expect(viewer).toHaveCount(0);
	await expect(button(b, "Show photo from Ana")).toHaveCount(1);

	await tap(b, "Open photo from Ana");
	await b.getByTestId("photo-stage").hover();
	const browser = await page.context().newCDPSession(page);
	for (const [step, spread] of [20, 30, 40, 50, 60, 70, 80].entries())
		await browser.send("Input.dispatchTouchEvent", {
			type: step === 0 ? "touchStart" : "touchMove",
			touchPoints: [-spread, spread].map((by, id) => ({ x: x + by, y, id })),
		});
	await browser.send("Input.dispatchTouchEvent", {
		type: "touchEnd",
		touchPoints: [],
	});
	await expect.poll(width).toBeGreaterThan(1.3 * fitted);

	await b.setPocketed(true);
	await b.setPocketed(false);
	await expect(b.locator('img[src^="blob:"]')).toHaveCount(0);
	await expect(viewer).toHaveCount(0);

	await button(b, "Show photo from Ana").first().click();
	await button(b, "Open photo from Ana").click({ delay: 900 });
	await choose(b, "Delete");
	await choose(b, "Delete");
	await expect(bubbles(b)).toHaveCount(1);
});
