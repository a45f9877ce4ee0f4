import assert from "node:assert/strict";
import { valuesOn } from "@/sim/inspection";
import { addInPerson, idOf, wave } from "@/sim/people";
import { pickFile, pickPhoto } from "@/sim/picked-files";
import type { Handset, World } from "@/sim/world";
import { cancelAttachment, sendAttachment } from "@/src/actions/attachments";
import { setFindAllowed } from "@/src/actions/contacts";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { markRead, sendText } from "@/src/actions/messages";
import { shareMoment } from "@/src/actions/moments";
import { sendPosition } from "@/src/actions/points";
import { publishClip, publishPost } from "@/src/actions/posts";
import { saveWritten } from "@/src/actions/profile";
import { raiseSos } from "@/src/actions/sos";
import { acceptWave, requestConsent } from "@/src/actions/waves";
import { chooseWifi } from "@/src/actions/wifi";
import { HOUR, SECOND } from "@/src/lib/durations";
import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { selectAttachments } from "@/src/stores/attachments";

/** B and C are A's verified contacts. D is a stranger who has waved at A. */
export type Family = Record<"a" | "b" | "c" | "d", Handset>;

const SETTLING = 20 * SECOND;
const SMALL_FILE = 20_000;
const LARGE_FILE = 6_000_000;

function fileOf(owner: Handset, size: number): string {
	return pickFile(
		owner,
		new Uint8Array(size).map((_, index) => index % 251),
	);
}

function sendDocument(
	from: Handset,
	chat: string,
	name: string,
	size: number,
): Promise<string> {
	const uri = fileOf(from, size);
	return sendAttachment(from.phone, chat, { type: "document", name, uri });
}

/** Resolves with the group's id. */
async function gather(world: World, { a, b, c }: Family): Promise<string> {
	for (const other of [b, c]) await addInPerson(world, a, other);
	await setFindAllowed(b.phone, idOf(a), true);
	const group = await createGroup(a.phone, "Family", [b, c].map(idOf));
	await world.run(SETTLING);
	for (const other of [b, c]) await joinGroup(other.phone, group);
	await world.run(SETTLING);
	await sendText(a.phone, idOf(b), "Delivered text");
	await sendText(c.phone, group, "Delivered group text");
	await shareMoment(a.phone, "Delivered moment", [idOf(b)]);
	await world.run(SETTLING);
	return group;
}

async function partHalfwayThroughFile(
	world: World,
	{ a, b }: Family,
): Promise<void> {
	await sendDocument(a, idOf(b), "Large.zip", LARGE_FILE);
	await world.run(SETTLING);
	for (const { phone } of [a, b])
		for (const { id } of await phone.storage.transact((db) =>
			selectAttachments(db, "status <> 'done'"),
		))
			await chooseWifi(phone, id, true);
	const received = (): number =>
		Number(valuesOn(b, "SELECT max(bytesTransferred) FROM transfers"));
	await world.until(() => received() >= LARGE_FILE / 2);
	world.part(a, b);
	await world.run(SETTLING);
	assert(received() < LARGE_FILE, "The large file got through");
}

async function writeApart({ a, b, c }: Family, group: string): Promise<void> {
	await sendText(a.phone, idOf(b), "Waiting text");
	await sendDocument(a, idOf(b), "Small.pdf", SMALL_FILE);
	await shareMoment(a.phone, "Waiting moment", [b, c].map(idOf));
	await createGroup(a.phone, "Waiting invitation", [idOf(c)]);
	await raiseSos(a.phone, {
		status: "stuck",
		audience: "verified",
		text: "Private SOS",
	});

	b.device.fix.set({ lat: 48.858_37, lon: -2.294_481, accuracy: 8 });
	await markRead(b.phone, idOf(a));
	await sendPosition(b.phone, idOf(a));
	await sendText(b.phone, group, "Waiting group text");
	await sendAttachment(b.phone, group, { type: "photo", ...pickPhoto(b) });
	await saveWritten(b.phone, "about", "Waiting profile", "contacts");
	await requestConsent(b.phone, idOf(c));

	await setFindAllowed(c.phone, idOf(a), true);
	await publishPost(c.phone, { type: "need", text: "Waiting post" });
	await publishClip(c.phone, { uri: fileOf(c, SMALL_FILE), durationMs: 1000 });
	await raiseSos(c.phone, {
		status: "help",
		audience: "everyone",
		text: "Public SOS",
	});
}

/** Leaves the phones out of each other's range, with one of everything waiting to be sent. */
export async function partFamily(world: World): Promise<Family> {
	const a = await world.addPhone("A");
	const b = await world.addPhone("B");
	const c = await world.addPhone("C");
	const d = await world.addPhone("D");
	const family = { a, b, c, d };
	const group = await gather(world, family);
	const waved = await wave(world, d, a);
	world.part(a, d);
	const growing = await createGroup(a.phone, "Growing", [b, c].map(idOf));
	const unjoined = await createGroup(a.phone, "Waiting join", [idOf(b)]);
	await world.run(SETTLING);
	await joinGroup(b.phone, growing);
	await partHalfwayThroughFile(world, family);

	// B misses the key that C's joining brings.
	await joinGroup(c.phone, growing);
	const cancelled = await sendDocument(
		a,
		idOf(c),
		"Cancelled.zip",
		MESH_FILE_LIMIT + 1,
	);
	await sendText(a.phone, idOf(b), "Carried text");
	await world.run(SETTLING);
	world.part(a, c);
	await world.run(SETTLING);

	await sendText(a.phone, growing, "Under a key that B lacks");
	await joinGroup(b.phone, unjoined);
	await cancelAttachment(a.phone, cancelled);
	await acceptWave(a.phone, waved.id);
	await writeApart(family, group);
	await world.run(HOUR);
	return family;
}
