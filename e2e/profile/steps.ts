import type { Page } from "@playwright/test";
import { expect, type Phone } from "../support";
import { button, tap } from "../support/steps";

export const EXIF_SECRET = "Taken at 52.5200 N 13.4050 E";

/** A grainy figure under a blue sky, on green ground. A JPEG lies on its side, as a camera stores it; a PNG has no sky. */
function paint(page: Page, type: "image/jpeg" | "image/png") {
	return page.evaluate((type) => {
		const sideways = type === "image/jpeg";
		const [width, height] = sideways ? [2400, 1800] : [900, 900];
		const canvas = Object.assign(document.createElement("canvas"), {
			width,
			height,
		});
		const pen = canvas.getContext("2d");
		const disc = (colour, x, y, radius) => {
			pen.fillStyle = colour;
			pen.beginPath();
			pen.arc(x, y, radius, 0, 7);
			pen.fill();
		};
		if (sideways) {
			pen.setTransform(0, -6, 6, 0, 0, height);
			disc("#50a0f0", 150, 200, 300);
		} else pen.setTransform(3, 0, 0, 3, 0, -150);
		disc("#30a040", 150, 800, 500);
		for (let n = 0; n < 9000; n++)
			disc(
				n % 2 ? "#186028" : "#60d060",
				(n * n * 0.618) % 300,
				322 + ((n * n * 0.4142) % 78),
				0.6,
			);
		disc("#d84f35", 150, 330, 80);
		disc("#40281c", 150, 170, 62);
		disc("#e8b48c", 150, 195, 52);
		for (const x of [130, 170]) disc("#20140e", x, 192, 5);
		return canvas.toDataURL(type).split(",")[1];
	}, type);
}

export async function cameraJpeg(page: Page) {
	const jpeg = Buffer.from(await paint(page, "image/jpeg"), "base64");
	// An EXIF segment with two tags: a description, and "turn it clockwise".
	const exif = Buffer.concat([
		Buffer.from(
			"ffe100004578696600004d4d002a000000080002010e00020000001d0000002601120003000000010006000000000000",
			"hex",
		),
		Buffer.from(`${EXIF_SECRET}\0`),
	]);
	exif.writeUInt16BE(exif.length - 2, 2);
	return {
		name: "IMG_1.jpg",
		mimeType: "image/jpeg",
		buffer: Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]),
	};
}

export async function cutOutPng(page: Page) {
	return {
		name: "me.png",
		mimeType: "image/png",
		buffer: Buffer.from(await paint(page, "image/png"), "base64"),
	};
}

export async function chooseFile(page: Page, phone: Phone, file) {
	const chooser = page.waitForEvent("filechooser");
	await tap(phone, "Choose a photo");
	await (await chooser).setFiles(file);
}

export const pickOption = (phone: Phone, name: string) =>
	phone.getByRole("radio", { name: new RegExp(`^${name}`) }).click();

export async function save(phone: Phone) {
	await tap(phone, "Save");
	await expect(button(phone, "Save")).toBeHidden();
}

export const photoOn = (phone: Phone) =>
	phone.getByRole("img", { name: /^Photo of/ });

/** Every picture in the app's page that is not one of its own assets, seen or not: its longer side in pixels. */
export const picturesIn = (phone: Phone) =>
	phone
		.locator('img[src^="blob:"], img[src^="data:image/webp"]')
		.evaluateAll((all: HTMLImageElement[]) =>
			all.map((image) => Math.max(image.naturalWidth, image.naturalHeight)),
		);

/** Red, green, blue and opacity in the shown photo's top right corner. */
export const cornerOf = (phone: Phone) =>
	photoOn(phone).evaluate(async (image: HTMLImageElement) => {
		await image.decode();
		const pen = new OffscreenCanvas(1, 1).getContext("2d");
		pen.drawImage(image, 5 - image.naturalWidth, -5);
		return [...pen.getImageData(0, 0, 1, 1).data];
	});
