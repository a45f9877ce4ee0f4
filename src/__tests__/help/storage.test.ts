import { chatOf, idOf, meet } from "@/sim/people";
import { setFindAllowed } from "@/src/actions/contacts";
import { setRinging, startSearch } from "@/src/actions/find";
import { raiseSos } from "@/src/actions/sos";
import { freeStorage } from "@/src/actions/storage";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { getStorageUse } from "@/src/stores/storage-use";
import { sendFile } from "../attachments/files";
import { read, recordAir, say, verifiedPair } from "../support/scene";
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

	await b.install.erase();
	await world.settle();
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
