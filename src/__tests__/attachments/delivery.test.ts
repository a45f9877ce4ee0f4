import { addInPerson, idOf, meet } from "@/sim/people";
import { markRead } from "@/src/actions/messages";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { carriedUsage } from "@/src/stores/mesh/usage";
import {
	AGED_13,
	openWorld,
	read,
	recordAir,
	say,
	statesOf,
	textsOf,
	verifiedPair,
} from "../support/scene";
import {
	attachmentOn,
	attachmentsOn,
	hashesOn,
	lastMessage,
	sendFile,
	untilPartly,
} from "./files";

const sizeOf = (frames) => Buffer.concat(frames).length;

/** Whenever the sender's message says delivered, the recipient's disk must hold the file. */
function watchHonesty(a, b, hash) {
	const claims = [];
	a.phone.storage.onCommit(() => {
		const claimed = a.device.disk.database
			.prepare(
				"SELECT 1 FROM messages WHERE type = 'photo' AND state IN ('delivered', 'read')",
			)
			.get();
		if (claimed) claims.push(hashesOn(b).includes(hash));
	});
	return () => expect(new Set(claims)).toEqual(new Set([true]));
}

test("every kind and edge size reaches a protected phone whole", async () => {
	const world = openWorld();
	const [a, b] = [
		await world.addPhone("A"),
		await world.addPhone("B", AGED_13),
	];
	await addInPerson(world, a, b);
	const sent = [
		await sendFile(a, b, MESH_FILE_LIMIT, { width: 800, height: 600 }),
		await sendFile(a, b, 1, {
			type: "document",
			name: "План.pdf",
			mime: "application/pdf",
		}),
		await sendFile(a, b, 8192, { type: "voice", durationMs: 4000.4 }),
		await sendFile(a, b, 8193, { type: "walkie", durationMs: 60_080 }),
	];
	await world.run(MINUTE);
	expect(hashesOn(b).sort()).toEqual(sent.map(({ hash }) => hash).sort());
	expect(await attachmentsOn(b)).toMatchObject([
		{ status: "done", width: 800, height: 600 },
		{ status: "done", name: "План.pdf", mime: "application/pdf" },
		{ status: "done", durationMs: 4000 },
		{ status: "done", durationMs: 60_000 },
	]);
	expect(await statesOf(a, b)).toEqual(Array(4).fill("delivered"));
});

test("a bubble seen while its file is arriving is not read, and a text overtakes it", async () => {
	const { world, a, b } = await verifiedPair();
	await sendFile(a, b, 250_000);
	await untilPartly(world, b);
	await say(a, b, "meanwhile");
	await world.run(SECOND / 4);
	expect(await textsOf(b, a)).toContain("meanwhile");
	await markRead(b.phone, idOf(a));
	await world.run(SECOND);
	expect(await statesOf(a, b)).toEqual(["queued", "read"]);
	await world.settle();
	expect(await statesOf(a, b)).toEqual(["delivered", "read"]);
	await markRead(b.phone, idOf(a));
	await world.settle();
	expect(await statesOf(a, b)).toEqual(["read", "read"]);
});

test.each([1, 2, 3])(
	"field case 13: a 90 kB photo resumes through loss and a disconnection (seed %i)",
	async (seed) => {
		const { world, a, b } = await verifiedPair({ seed });
		const cuts = [];
		world.air.tap(({ kind }) => kind === "down" && cuts.push(kind));
		world.air.tune({ loss: 0.05 });
		world.air.cutAfter("A", "B", 60_000, 10 * SECOND);
		const frames = recordAir(world, a);
		const { hash } = await sendFile(a, b, 90_000);
		const expectHonest = watchHonesty(a, b, hash);
		await world.run(2 * MINUTE);
		expect(cuts).not.toEqual([]);
		expect(hashesOn(b)).toEqual([hash]);
		expectHonest();
		// Starting again would have taken 150,000 at the least.
		expect(sizeOf(frames)).toBeLessThan(125_000);
	},
);

test("field case 4: a photo is neither lost nor delayed by the rotation", async () => {
	const { world, a, b } = await verifiedPair();
	const timeToSend = async () => {
		const start = world.timeline.monotonic();
		const { hash } = await sendFile(a, b, 200_000);
		await world.until(() => hashesOn(b).includes(hash));
		return world.timeline.monotonic() - start;
	};
	const usual = await timeToSend();
	await world.run(15 * MINUTE - world.timeline.monotonic() - usual / 2);
	const before = [a, b].map(({ phone }) => phone.mesh.discoveryId.get());
	expect(await timeToSend()).toBeLessThan(usual + SECOND / 2);
	for (const { phone } of [a, b]) {
		expect(before).not.toContainEqual(phone.mesh.discoveryId.get());
		expect(phone.nearby.get()).toHaveLength(1);
	}
});

test("it goes on from where it was after both phones restart", async () => {
	const { world, a, b } = await verifiedPair();
	const { hash } = await sendFile(a, b, 200_000);
	await world.until(
		async () => (await attachmentOn(b))?.bytesTransferred > 100_000,
	);
	await a.restart();
	await b.restart();
	const frames = recordAir(world, a);
	await world.run(MINUTE);
	expect(hashesOn(b)).toEqual([hash]);
	expect(await statesOf(a, b)).toEqual(["delivered"]);
	expect(sizeOf(frames)).toBeLessThan(125_000);
});

test("it crosses a relay, or rides in a pocket between two who never meet", async () => {
	const { world, a, b } = await verifiedPair();
	const carrier = await world.addPhone("C");
	world.part(a, b);
	for (const end of [a, b]) await meet(world, carrier, end);
	const first = await sendFile(a, b, 120_000, { type: "voice" });
	await world.settle();
	expect(await statesOf(a, b)).toEqual(["delivered"]);

	const visit = async (here, away) => {
		world.part(carrier, away);
		await world.run(3 * HOUR);
		await meet(world, carrier, here);
		await world.run(MINUTE);
	};
	world.part(carrier, b);
	const second = await sendFile(a, b, 250_000);
	const expectHonest = watchHonesty(a, b, second.hash);
	await world.run(MINUTE);
	await visit(b, a);
	expect(hashesOn(b)).toEqual([first.hash, second.hash]);
	expect((await lastMessage(a, b)).state).toBe("relayed");
	await visit(a, b);
	expectHonest();
	expect(hashesOn(carrier)).toEqual([]);
});

test("a photo for someone who has gone home costs a bystander one copy, and still arrives", async () => {
	const { world, a, b } = await verifiedPair();
	const bystander = await world.addPhone("C");
	world.part(a, b);
	await meet(world, a, bystander);
	const { hash } = await sendFile(a, b, 128_000);
	for (let visit = 0; visit < 5; visit++) {
		await world.run(MINUTE);
		world.part(a, bystander);
		await world.run(14 * HOUR);
		await meet(world, a, bystander);
	}
	await world.run(MINUTE);
	expect((await read(bystander, carriedUsage)).bytes).toBeLessThan(210_000);
	world.part(a, bystander);
	await meet(world, bystander, b);
	await world.settle();
	expect(hashesOn(b)).toEqual([hash]);
});

test("only the description of a file above the limit crosses the mesh", async () => {
	const { world, a, b } = await verifiedPair();
	const frames = recordAir(world, a);
	await sendFile(a, b, MESH_FILE_LIMIT + 1, {
		type: "document",
		name: "Map.pdf",
	});
	await world.run(MINUTE);
	expect(await attachmentOn(b)).toMatchObject({
		name: "Map.pdf",
		bytesTransferred: 0,
	});
	expect(await statesOf(a, b)).toEqual(["queued"]);
	expect(sizeOf(frames)).toBeLessThan(2000);
});
