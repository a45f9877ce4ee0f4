import { createHash } from "node:crypto";
import { chatOf, idOf } from "@/sim/people";
import { sendAttachment } from "@/src/actions/attachments";
import { selectAttachments } from "@/src/stores/attachments";
import { read } from "../support/scene";

let made = 0;

export const hashOf = (bytes) =>
	createHash("sha256").update(bytes).digest("hex");

/** Puts a file where a picker or recorder would leave it. Its bytes follow from its address. */
export function placeFile({ device }, uri, size) {
	const bytes = createHash("shake128", { outputLength: size })
		.update(uri)
		.digest();
	device.disk.outside.set(uri, bytes);
	return bytes;
}

/** Sends bytes that no other file shares, to a person or a group's id. */
export async function sendFile(from, to, size, fields = {}) {
	const uri = `picked:${made++}`;
	const bytes = placeFile(from, uri, size);
	const id = await sendAttachment(
		from.phone,
		typeof to === "string" ? to : idOf(to),
		{
			type: "photo",
			uri,
			...fields,
		},
	);
	return { id, hash: hashOf(bytes) };
}

export const hashesOn = (who) =>
	[...who.device.disk.files.values()].map(hashOf);
export const attachmentsOn = (who) =>
	read(who, selectAttachments, "1 ORDER BY sequence");
export const attachmentOn = async (who) => (await attachmentsOn(who)).at(-1);
export const lastMessage = async (who, other) =>
	(await chatOf(who, other)).at(-1);

export const untilPartly = (world, who) =>
	world.until(async () => (await attachmentOn(who))?.bytesTransferred > 30_000);
