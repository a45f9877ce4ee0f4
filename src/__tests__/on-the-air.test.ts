import { addInPerson, befriend, idOf, meet } from "@/sim/people";
import { requestConsent } from "@/src/actions/waves";
import { MINUTE } from "@/src/lib/durations";
import {
	AGED_13,
	expectTalking,
	openWorld,
	recordAir,
	say,
} from "./support/scene";

// Whole packets in single frames, so that no value hides across a frame's edge.
const WIDE_FRAMES = { radio: { frameBytes: 512 } };

function expectNothingPersonal(frames, who, ...texts) {
	const air = Buffer.concat(frames);
	const { signing, crypto } = who.phone;
	expect(air.length).toBeGreaterThan(500);
	for (const value of [
		signing.publicKey,
		crypto.sealingKeyOf(signing.publicKey),
		idOf(who),
		...texts,
	]) {
		expect(air.includes(Buffer.from(value).subarray(0, 8))).toBe(false);
	}
}

/** Runs of six bytes varied enough to be a value, and not a header or padding. */
function valuesIn(frames) {
	const runs = frames.flatMap((frame) =>
		Array.from({ length: Math.max(0, frame.length - 5) }, (_, at) =>
			frame.subarray(at, at + 6),
		),
	);
	return new Set(
		runs
			.filter((run) => new Set(run).size === 6)
			.map((run) => run.toString("hex")),
	);
}

test("waving, accepting and chatting put no key, name, birth date or text on the air", async () => {
	const world = openWorld(WIDE_FRAMES);
	const [a, b] = [
		await world.addPhone("First name"),
		await world.addPhone("Other name"),
	];
	const recordings = [a, b].map((who) => recordAir(world, who));
	await befriend(world, a, b);
	await say(a, b, "a private line");
	await say(b, a, "a private line");
	await world.run(50 * MINUTE);
	for (const who of [a, b])
		expectNothingPersonal(
			recordings.flat(),
			who,
			who.name,
			"1990-05-12",
			"a private line",
		);
});

test("field case 14: nothing that a protected phone sends repeats across three rotations", async () => {
	const world = openWorld(WIDE_FRAMES);
	const child = await world.addPhone("A young one", AGED_13);
	const [parent, stranger] = [
		await world.addPhone("P"),
		await world.addPhone("S"),
	];
	const frames = recordAir(world, child);
	await addInPerson(world, child, parent);
	world.part(child, parent);
	world.link(stranger, parent);
	await world.run(MINUTE);

	const periods = [];
	for (let period = 0; period < 4; period++) {
		await meet(world, child, stranger);
		await expectTalking(world, child, parent);
		world.part(child, stranger);
		await meet(world, child, parent);
		await expectTalking(world, child, parent);
		world.part(child, parent);
		periods.push(frames.splice(0));
		await world.run(15 * MINUTE);
	}

	expectNothingPersonal(
		periods.flat(),
		child,
		child.name,
		AGED_13.birthDate,
		"protected",
	);
	const values = periods.flatMap((period) => [...valuesIn(period)]);
	expect(values.filter((value, at) => values.indexOf(value) !== at)).toEqual(
		[],
	);
});

test("a protected phone sends the very same bytes as an unlisted normal one", async () => {
	async function recordingOf(answers) {
		const world = openWorld();
		const subject = await world.addPhone("X", answers);
		const [left, right] = [
			await world.addPhone("L"),
			await world.addPhone("R"),
		];
		await addInPerson(world, left, right);
		world.part(left, right);
		const frames = recordAir(world, subject);
		for (const other of [left, right]) await meet(world, subject, other);
		await expectTalking(world, left, right);
		await world.run(35 * MINUTE);
		await requestConsent(left.phone, idOf(subject));
		await world.run(MINUTE);
		return frames.map((frame) => frame.toString("hex"));
	}

	const unlisted = await recordingOf({ listed: false });
	expect(unlisted.length).toBeGreaterThan(20);
	expect(await recordingOf(AGED_13)).toEqual(unlisted);
});
