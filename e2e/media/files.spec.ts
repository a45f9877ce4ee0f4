import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import {
	exifSegment,
	jpeg,
	mediaFile,
	TRACES,
	tiff,
} from "@/src/__tests__/attachments/tagged-pictures";
import { bubbles, choose, chooseInMenu, field, openChat } from "../chat/steps";
import { expect, type Phone, test } from "../support";
import { button, tap } from "../support/steps";
import { attach, filesOn } from "./steps";

const HILLS = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 8 6">
	<path d="M0 0h8v6H0z" fill="skyblue"/><circle cx="6" cy="1.5" r="0.8" fill="gold"/>
	<path d="M0 6l3-4 2 2.5 1-1 2 2.5z" fill="seagreen"/></svg>`;

const drawnFiles = (phone: Phone) => phone.locator('img[src^="blob:"]');

test("photo gesture: a chat photo is drawn only after a tap, also in a report that outlives the chat", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("family");
	await openChat(a, b);
	await openChat(b, a);
	const picture = { name: "hills.png", mimeType: "image/png" };
	await attach(page, a, "Photo", { ...picture, buffer: Buffer.from("words") });
	await expect(a.getByText("not a picture")).toBeVisible();
	await attach(page, a, "Photo", {
		...picture,
		buffer: new Resvg(HILLS).render().asPng(),
	});
	await expect(button(a, "Photo 1 to send")).toBeVisible();
	await field(a).fill("We are here");
	await a.shoot("photo-preview");
	await expect(bubbles(a)).toHaveCount(0);
	await tap(a, "Send");
	await expect(button(a, /^You: Photo.*Read$/)).toBeVisible();
	await expect(b.getByText("We are here").last()).toBeVisible();
	await a.shoot("photo-sent");

	expect(await filesOn(b)).toHaveLength(1);
	await expect(drawnFiles(b)).toHaveCount(0);
	await b.shoot("photo-covered");
	await tap(b, "Show photo from Ana");
	await expect(drawnFiles(b)).toHaveJSProperty("naturalWidth", 1706);
	await b.shoot("photo-shown");
	await demo.setWidth(320);
	await demo.setTextSize("200%");
	await b.shoot("photo-large-text");
	await b.expectAccessible();
	await demo.setTextSize("100%");
	await b.setPocketed(true);
	await b.setPocketed(false);
	await expect(drawnFiles(b)).toHaveCount(0);

	await chooseInMenu(b, "Report");
	await b.getByRole("radio").first().click();
	await b.getByRole("checkbox", { name: /^Photo/ }).click();
	await tap(b, "Save report");
	await expect(b.getByText("What they sent")).toBeVisible();
	await b.act("removeContact", await a.id());
	await expect(drawnFiles(b)).toHaveCount(0);
	await tap(b, /^Show photo/);
	await expect(drawnFiles(b)).toHaveJSProperty("naturalWidth", 1706);
	await b.shoot("photo-report");
	await tap(b, /^Open photo/);
	await button(b, "Close photo").press("Escape");
	await tap(b, "Delete report");
	await choose(b, "Delete");
	await expect.poll(() => filesOn(b)).toEqual([]);
});

test("field case 18: the composer says what happens to a position, and asks where it cannot be removed", async ({
	page,
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await openChat(a, b);
	await openChat(b, a);
	const original = jpeg(exifSegment(tiff()));
	const pick = (name, buffer) =>
		attach(page, a, "Document", {
			name,
			mimeType: "application/octet-stream",
			buffer,
		});
	async function sendAndOpen(name) {
		await tap(a, "Send");
		const opening = page.waitForEvent("download");
		await tap(b, new RegExp(`^${name}.*, Open$`));
		expect((await opening).suggestedFilename()).toBe(name);
		return readFileSync(await (await opening).path());
	}

	await pick("empty.txt", Buffer.alloc(0));
	await expect(a.getByText("This file is empty.")).toBeVisible();
	await expect(button(a, "Send")).toHaveCount(0);
	await pick("50% off #1.jpg", original);
	await expect(a.getByText("its position is removed")).toBeVisible();
	await expect(a.getByText("This file is empty.")).toHaveCount(0);
	await a.shoot("position-removed");
	expect((await sendAndOpen("50% off #1.jpg")).includes(TRACES[0])).toBe(false);

	await pick("IMG_2.jpg", original);
	await a.getByRole("switch", { name: "Send unchanged" }).click();
	expect(await sendAndOpen("IMG_2.jpg")).toEqual(original);

	await pick("IMG_3.HEIC", mediaFile("heic"));
	await tap(a, "Send");
	await a.shoot("position-question");
	await choose(a, "Cancel");
	await a.shoot("position-unremovable");
	await expect(bubbles(a)).toHaveCount(2);
	await tap(a, "Send");
	await choose(a, "Send anyway");
	await expect(button(b, /^IMG_3.*, Open$/)).toBeVisible();
});

test("a document is cancelled and tried again on each side, then opens under a safe name", async ({
	page,
	demo,
	a,
	b,
}) => {
	const buffer = randomBytes(250_000);
	await demo.start("verified");
	await demo.tuneRadio({ bytesPerSecond: 6000 });
	await openChat(a, b);
	await openChat(b, a);
	await attach(page, a, "Document", {
		name: "Shelter: north side\u202e?.pdf",
		mimeType: "application/pdf",
		buffer,
	});
	await a.shoot("document-preview");
	await a.expectAccessible();
	await tap(a, "Send");
	await expect(b.getByText(/Receiving, \d+% of 244 KB/)).toBeVisible();
	await expect(button(b, /^Shelter.*, Open$/)).toHaveCount(0);
	await a.shoot("document-sending");

	await tap(a, "Cancel transfer");
	await expect(b.getByText("The sender cancelled it")).toBeVisible();
	await a.shoot("document-cancelled");
	await tap(a, "Try again");
	await tap(b, "Cancel transfer");
	await expect(a.getByText("They cancelled it")).toBeVisible();
	await b.shoot("document-declined");
	await demo.tuneRadio({ bytesPerSecond: 200_000, frameBytes: 512 });
	await tap(b, "Ask for it again");
	await expect(button(a, /^You: Document.*Read$/)).toBeVisible();

	await b.restart();
	await b.open(`/chat/${await a.id()}`);
	const opening = page.waitForEvent("download");
	await tap(b, /^Shelter.*, Open$/);
	const opened = await opening;
	expect(opened.suggestedFilename()).toBe("Shelter_ north side_.pdf");
	expect(readFileSync(await opened.path()).equals(buffer)).toBe(true);
	await demo.setWidth(320);
	await demo.setTextSize("200%");
	await b.shoot("document-large-text");
	await b.expectAccessible();
});
