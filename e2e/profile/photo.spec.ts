import { filesOn } from "../media/steps";
import { expect, test } from "../support";
import { button, tab, tap } from "../support/steps";
import {
	cameraJpeg,
	chooseFile,
	cornerOf,
	cutOutPng,
	EXIF_SECRET,
	photoOn,
	pickOption,
	picturesIn,
	save,
} from "./steps";

test("photo gesture: a contact holds only the blur until the tap, and the photo hides again", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	const air = await demo.recordAir();
	const bytesToB = async () =>
		Buffer.concat(
			(await air()).filter(({ to }) => to === "B").map(({ bytes }) => bytes),
		).length;

	await a.open("/me/profile/photo");
	await a.shoot("photo-none");
	for (const mimeType of ["image/jpeg", "text/plain"]) {
		await chooseFile(page, a, {
			name: "notes.jpg",
			mimeType,
			buffer: Buffer.from("not a picture"),
		});
		await expect(a.getByText("That file is not a picture")).toBeVisible();
	}
	await a.shoot("photo-refused");
	await chooseFile(page, a, await cameraJpeg(page));
	await a.getByRole("img", { name: "The photo you chose" }).waitFor();
	await a.shoot("photo-draft");
	await save(a);

	await b.open(`/contact/${await a.id()}`);
	await expect.poll(() => picturesIn(b)).toEqual([16]);
	await b.shoot("gesture-blur");
	expect(await filesOn(b)).toEqual([]);
	expect(await bytesToB()).toBeLessThan(1500);

	await demo.tuneRadio({ bytesPerSecond: 8000 });
	await button(b, "Show photo of Ana").press("Enter");
	await expect(
		b.getByRole("progressbar", { name: "Photo received" }),
	).toHaveAttribute("aria-valuenow", /^[1-9]/);
	await b.shoot("gesture-progress");
	await expect(photoOn(b)).toBeVisible();
	await expect(button(b, "Open photo of Ana")).toBeFocused();
	await b.expectAccessible();
	await b.shoot("gesture-shown");

	const [, green, blue] = await cornerOf(b);
	expect(blue, "the sky is at the top").toBeGreaterThan(green + 40);
	await expect(photoOn(b)).toHaveCSS("pointer-events", "none");
	const file = Buffer.from(
		await b.run(async (app) => {
			const { files } = app.phone().platform;
			return [...(await files.read((await files.list())[0], 0, 1e6))];
		}),
	);
	expect(file.length).toBeLessThanOrEqual(49_152);
	expect(await bytesToB()).toBeGreaterThan(file.length);
	for (const trace of [EXIF_SECRET, "EXIF", "Exif", "ICCP"])
		expect(file.includes(trace)).toBe(false);

	await b.setPocketed(true);
	await expect.poll(() => picturesIn(b)).toEqual([16]);
	await b.setPocketed(false);
	await tap(b, "Show photo of Ana");
	await expect(photoOn(b)).toBeVisible();
	await b.open("/me/preview");
	await expect.poll(() => picturesIn(b)).toEqual([16]);
	await tap(b, "Back");
	await tap(b, "Show photo of Ana");
	await tap(b, "Open photo of Ana");
	await expect(button(b, "Zoom in")).toBeVisible();

	await a.open("/me/profile/photo");
	await a.shoot("photo-saved");
	await tap(a, "Remove photo");
	await tap(a, "Remove");
	await expect(b.getByText("The photo is no longer shared.")).toBeVisible();
	await b.shoot("gesture-withdrawn");
	await expect.poll(() => picturesIn(b)).toEqual([]);
	for (const phone of [a, b])
		await expect.poll(() => filesOn(phone)).toEqual([]);
});

test("photo gesture: a public photo needs the warning, stays out of lists, and waits for range", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("strangers");
	await a.act("setSociable", true);
	await a.open("/me/profile/photo");
	await chooseFile(page, a, await cutOutPng(page));
	await pickOption(a, "Public");
	await tap(a, "Save");
	await expect(a.getByText(/a modified app can bypass/)).toBeVisible();
	await a.shoot("photo-warning");
	await tap(a, "Cancel");
	expect(await filesOn(a)).toEqual([]);
	await tap(a, "Save");
	await tap(a, "Make public");

	await tab(b, "Nearby").click();
	await expect(b.getByText("Shares a photo")).toBeVisible();
	expect(await picturesIn(b)).toEqual([]);
	await tap(b, /Shares a photo/);
	await expect.poll(() => picturesIn(b)).toEqual([16]);
	expect(await filesOn(b)).toEqual([]);

	await a.setBluetooth(false);
	await expect(b.getByText("No longer in range")).toBeVisible();
	await tap(b, /^Show photo/);
	await expect(b.getByText("Out of range", { exact: true })).toBeVisible();
	await b.shoot("gesture-out-of-range");
	await demo.setTextSize("200%");
	await button(b, /^Cancel photo/).scrollIntoViewIfNeeded();
	await b.shoot("gesture-large-text");
	await demo.setTextSize("100%");
	await a.setBluetooth(true);
	await expect(photoOn(b)).toBeVisible();
	expect((await cornerOf(b))[3], "transparent, not black").toBe(0);
	await b.shoot("gesture-stranger");

	await a.act("switchMode", "protected");
	await expect(b.getByText("No longer in Nearby")).toBeVisible();
	await expect.poll(() => filesOn(b)).toEqual([]);
});
