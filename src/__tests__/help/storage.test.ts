import { chatOf, idOf, meet } from "@/sim/people";
import { setFindAllowed } from "@/src/actions/contacts";
import { setRinging, startSearch } from "@/src/actions/find";
import { discardMessage } from "@/src/actions/messages";
import { fileReport } from "@/src/actions/reports";
import { raiseSos } from "@/src/actions/sos";
import { freeStorage } from "@/src/actions/storage";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { listWrittenBy } from "@/src/stores/reports";
import { getStorageUse } from "@/src/stores/storage-use";
import { lastMessage, sendFile } from "../attachments/files";
import {
	contactOf,
	read,
	recordAir,
	say,
	verifiedPair,
} from "../support/scene";
import { isOnDisk, post, postsOn, sosOn, talk } from "./square";

async function wellUsed() {
	const scene = await verifiedPair();
	const { world, a, b } = scene;
	await say(a, b, "a private line");
	await sendFile(a, b, 30_000);
	await sendFile(b, a, 20_000, { type: "document", name: "map.pdf" });
	await sendFile(a, b, 10_000, { type: "voice" });
	await talk(a, 9000);
	await post(b, "my own");
	await raiseSos(a.phone, { status: "help", audience: "everyone" });
	await world.run(2 * MINUTE);
	return scene;
}

test("storage is counted by kind, and freeing one kind leaves the others", async () => {
	const { world, a, b } = await wellUsed();
	const sizes = {
		photos: 30_000,
		documents: 20_000,
		audio: 10_000,
		posts: 9000,
	};
	world.part(a, b);
	for (const [kind, bytes] of Object.entries(sizes)) {
		expect((await read(b, getStorageUse)).kinds[kind]).toEqual({
			count: 1,
			bytes,
		});
		const { freeBytes } = b.device.disk;
		await freeStorage(b.phone, kind);
		await world.settle();
		expect(b.device.disk.freeBytes - freeBytes).toBe(bytes);
	}
	await say(b, a, "still waiting");
	expect((await read(b, getStorageUse)).kinds.carried.bytes).toBeGreaterThan(
		9000,
	);
	await freeStorage(b.phone, "carried");
	expect((await read(b, getStorageUse)).kinds.carried).toEqual({
		count: 0,
		bytes: 0,
	});
	await world.run(2 * MINUTE);
	await meet(world, a, b);
	await world.run(MINUTE);
	expect((await chatOf(b, a)).map(({ body, state }) => [body, state])).toEqual([
		["a private line", expect.any(String)],
		["still waiting", "delivered"],
	]);
	expect([await postsOn(b), b.device.disk.files.size]).toEqual([["my own"], 0]);
	expect(await sosOn(b)).toHaveLength(1);
});

const DOCUMENT = { type: "document", name: "diary.pdf" };
const kindsOn = async (who) => (await read(who, getStorageUse)).kinds;

test("a large file counts as waiting, and evidence has a row of its own", async () => {
	const { world, a, b } = await verifiedPair();
	await sendFile(a, b, 200_000, DOCUMENT);
	await sendFile(b, a, 900_000, DOCUMENT);
	await world.run(2 * MINUTE);
	expect((await kindsOn(b)).waiting).toEqual({ count: 1, bytes: 900_000 });

	const evidence = await read(b, listWrittenBy, idOf(a), 1);
	await fileReport(
		b.phone,
		await contactOf(b, a),
		{ kind: "other", note: "Rude" },
		evidence,
	);
	await freeStorage(b.phone, "documents");
	await world.settle();
	expect(await kindsOn(b)).toMatchObject({
		documents: { bytes: 0 },
		waiting: { bytes: 0 },
		evidence: { count: 1, bytes: 200_000 },
	});
});

test("a notification goes with its document or text", async () => {
	const { world, a, b } = await verifiedPair();
	for (const [send, remove] of [
		[
			() => sendFile(a, b, 100, DOCUMENT),
			() => freeStorage(b.phone, "documents"),
		],
		[
			() => say(a, b, "a secret"),
			async () => discardMessage(b.phone, (await lastMessage(b, a)).id),
		],
	]) {
		await send();
		await world.settle();
		expect(b.device.notices.size).toBe(1);
		await remove();
		expect(b.device.notices.size).toBe(0);
	}
});

test("deleting many files stops the unsent one first, and goes on after a kill", async () => {
	const { world, a, b } = await verifiedPair();
	for (let count = 0; count < 60; count++) await sendFile(a, b, 10, DOCUMENT);
	await world.run(2 * MINUTE);
	world.part(a, b);
	await world.run(2 * MINUTE);
	const { id } = await sendFile(a, b, 10, DOCUMENT);
	const freeing = freeStorage(a.phone, "documents");
	const left = await chatOf(a, b);
	await freeing;
	a.device.kill();
	expect(left.length).toBeGreaterThan(0);
	expect(left.map((message) => message.id)).not.toContain(id);
	await a.restart();
	await world.settle();
	expect([await chatOf(a, b), a.device.disk.files.size]).toEqual([[], 0]);
});

test("erasing leaves no key, history, file, notification, ring or advert", async () => {
	const { world, a, b } = await wellUsed();
	await b.restart();
	await meet(world, a, b);
	await setFindAllowed(b.phone, idOf(a), true);
	await world.settle();
	await startSearch(a.phone, idOf(b));
	await world.settle();
	await setRinging(a.phone, idOf(b), true);
	await world.until(() => b.device.ringing.get());
	const { disk, notices, ringing } = b.device;
	expect(notices.size).toBeGreaterThan(1);

	const erasing = b.install.erase();
	await world.run(MINUTE);
	await erasing;
	const frames = recordAir(world, b);
	await world.run(HOUR);
	expect(b.install.stage.get()).toEqual({ kind: "setup" });
	expect(
		[disk.files, disk.secrets, disk.settings, notices].map(({ size }) => size),
	).toEqual([0, 0, 0, 0]);
	expect([
		ringing.get(),
		isOnDisk(b, "a private line"),
		isOnDisk(b, idOf(a)),
	]).toEqual([false, false, false]);
	expect([frames, a.phone.nearby.get()]).toEqual([[], []]);
});
