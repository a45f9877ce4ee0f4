import type { FileChooser, Page } from "@playwright/test";
import { choose } from "../chat/steps";
import type { Phone } from "../support";
import { tap } from "../support/steps";

export async function chooseToSend(phone: Phone, what: string) {
	await tap(phone, "Photo, document, position or walkie-talkie");
	await choose(phone, what);
}

/** Leaves the file in the composer, unsent. */
export async function attach(
	page: Page,
	phone: Phone,
	what: "Photo" | "Document",
	file: Parameters<FileChooser["setFiles"]>[0],
) {
	const chooser = page.waitForEvent("filechooser");
	await chooseToSend(phone, what);
	await (await chooser).setFiles(file);
}

export const filesOn = (phone: Phone) =>
	phone.run((app) => app.phone().platform.files.list());
