import fc from "fast-check";
import { addInPerson, chatOf, idOf } from "@/sim/people";
import { createWorld, type Handset } from "@/sim/world";
import { markRead, retryMessage, sendText } from "@/src/actions/messages";
import { DAY, HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { DiskFull, Killed } from "@/src/platform/node/machine";
import { STANDARD_RADIO } from "@/src/transport/memory/types";

// Phones 0 to 2 are each other's contacts. The rest are strangers, who only relay.
const PHONES = [0, 1, 2, 3, 4];
const ALL_PAIRS = PHONES.flatMap((a) => PHONES.slice(a + 1).map((b) => [a, b]));
const FRIENDS = ALL_PAIRS.filter(([, b]) => b <= 2);
const CHATS = FRIENDS.flatMap(([a, b]) => [
	[a, b],
	[b, a],
]);

const oneOf = fc.constantFrom;
const phone = oneOf(...PHONES);
const step = (weight: number, kind: string, fields) => ({
	weight,
	arbitrary: fc.record(
		{
			kind: fc.constant(kind),
			...fields,
			pause: oneOf(0, 20, 45, 100, 2100, 5 * SECOND, MINUTE, 40 * MINUTE),
		},
		{ noNullPrototype: true },
	),
});

// After a day apart, keys are renewed in the middle of the faults.
const absences = oneOf(0, 25 * HOUR);

const histories = fc.array(
	fc.oneof(
		step(10, "text", { pair: oneOf(...CHATS) }),
		step(3, "read", { pair: oneOf(...CHATS) }),
		step(5, "move", { inRange: fc.subarray(ALL_PAIRS, { maxLength: 6 }) }),
		step(3, "kill", { phone, atWrite: fc.integer({ min: 1, max: 30 }) }),
		step(2, "restart", { phone, reboot: fc.boolean() }),
		step(2, "disk", { phone, full: fc.boolean() }),
		step(1, "suspend", { phone, suspended: fc.boolean() }),
		step(1, "cut", { pair: oneOf(...ALL_PAIRS), atByte: fc.nat(600) }),
		step(2, "clock", {
			phone,
			by: oneOf(-10 * MINUTE, 3 * HOUR, -400 * DAY, 400 * DAY),
		}),
		step(2, "weather", {
			loss: oneOf(0, 0.05, 0.4),
			duplication: oneOf(0, 0.2),
			jitterMs: oneOf(0, 80),
			frameBytes: oneOf(182, 20, 512),
		}),
	),
	{ maxLength: 60, size: "max" },
);

async function unlessItFails(action: Promise<unknown>) {
	try {
		await action;
		return true;
	} catch (error) {
		if (error instanceof Killed || error instanceof DiskFull) return false;
		throw error;
	}
}

async function live(seed: number, apartFor: number, history) {
	const world = createWorld({ seed });
	const phones: Handset[] = [];
	for (const at of PHONES) phones.push(await world.addPhone(`Phone ${at}`));
	for (const [a, b] of FRIENDS) await addInPerson(world, phones[a], phones[b]);
	const ids = phones.map(idOf);
	const texts = [];
	const clockRanAhead = new Set();

	world.air.tap((event) => {
		if (event.kind !== "frame" || event.lost) return;
		for (const text of texts)
			if (phones[text.from].name === event.from)
				text.bytesOut += event.frame.length;
	});

	// Straight from the disk, as the app may be dead.
	const copiesOn = (
		at: number,
		{ body },
	): { id: string; state: string; unread: number }[] =>
		phones[at].device.disk.database
			.prepare("SELECT * FROM messages WHERE body = ?")
			.all(body);

	async function open(at: number) {
		const { device, install } = phones[at];
		if (!device.running() || install.stage.get().kind !== "ready")
			await phones[at].restart();
		return phones[at].install.stage.get().kind === "ready";
	}

	const steps = {
		async text({ pair: [from, to] }) {
			if (!(await open(from))) return;
			const follows = texts.filter((text) => copiesOn(from, text).length > 0);
			const text = {
				from,
				to,
				body: `Text ${texts.length}`,
				follows,
				bytesOut: 0,
			};
			texts.push(text);
			if (await unlessItFails(sendText(phones[from].phone, ids[to], text.body)))
				expect(copiesOn(from, text)).toHaveLength(1);
			else if (copiesOn(from, text).length === 0) texts.pop();
		},
		async read({ pair: [reader, author] }) {
			if (await open(reader))
				await unlessItFails(markRead(phones[reader].phone, ids[author]));
		},
		move({ inRange }) {
			for (const pair of ALL_PAIRS) {
				const together = inRange.some((other) => `${other}` === `${pair}`);
				world.air.setInRange(
					phones[pair[0]].name,
					phones[pair[1]].name,
					together,
				);
			}
		},
		kill: ({ phone, atWrite }) => phones[phone].device.killAtWrite(atWrite),
		restart({ phone, reboot }) {
			if (reboot) phones[phone].device.reboot();
			return phones[phone].restart();
		},
		disk: ({ phone, full }) => phones[phone].device.setDiskFull(full),
		suspend: ({ phone, suspended }) =>
			phones[phone].device.setSuspended(suspended),
		cut: ({ pair: [a, b], atByte }) =>
			world.air.cutAfter(phones[a].name, phones[b].name, atByte),
		clock({ phone, by }) {
			if (by > 0) clockRanAhead.add(phone);
			phones[phone].device.shiftWallClock(by);
		},
		weather: world.air.tune,
	};

	function expectHonestStates() {
		for (const text of texts) {
			const [{ state }] = copiesOn(text.from, text);
			const received = copiesOn(text.to, text);
			const allowed = ["queued"];
			if (text.bytesOut > 100) allowed.push("relayed");
			if (received.length > 0) allowed.push("delivered");
			if (received[0]?.unread === 0) allowed.push("read");
			if (clockRanAhead.has(text.from)) allowed.push("failed");
			expect(allowed).toContain(state);
			expect(received.length).toBeLessThan(2);
		}
	}

	steps.move({ inRange: [] });
	await world.run(apartFor);
	for (const { kind, pause, ...fields } of history) {
		await steps[kind](fields);
		await world.run(pause);
		expectHonestStates();
	}

	for (const at of PHONES) {
		phones[at].device.killAtWrite(Number.POSITIVE_INFINITY);
		phones[at].device.setDiskFull(false);
		phones[at].device.setSuspended(false);
		await open(at);
	}
	world.air.tune(STANDARD_RADIO);
	steps.move({ inRange: ALL_PAIRS });
	await world.run(MINUTE);
	// A reboot on a clock that ran far ahead ends a lifetime early, and the bubble offers Retry.
	for (const text of texts) {
		const [{ id, state }] = copiesOn(text.from, text);
		if (state === "failed" && clockRanAhead.has(text.from))
			await retryMessage(phones[text.from].phone, id);
	}
	await world.run(2 * MINUTE);
	expectHonestStates();

	for (const pair of CHATS) await steps.read({ pair });
	await world.run(MINUTE);
	for (const [a, b] of CHATS) {
		const chat = await chatOf(phones[a], phones[b]);
		const bodies = chat.map(({ body }) => body);
		const between = texts.filter(
			({ from, to }) => [from, to].includes(a) && [from, to].includes(b),
		);
		expect([...bodies].sort()).toEqual(between.map(({ body }) => body).sort());
		expect(
			(await chatOf(phones[b], phones[a])).map(({ body }) => body),
		).toEqual(bodies);
		for (const { body, follows } of between)
			for (const earlier of follows)
				expect(bodies.indexOf(earlier.body)).toBeLessThan(bodies.indexOf(body));
		// The same reboot can end a read receipt's lifetime.
		const final = clockRanAhead.has(b) ? ["read", "delivered"] : ["read"];
		for (const { mine, state } of chat)
			if (mine) expect(final).toContain(state);
	}
	await world.stop();
}

test(
	"after any history of faults, every text shows once and in order, and no state claims too much",
	() =>
		fc.assert(
			fc.asyncProperty(fc.noShrink(fc.nat()), absences, histories, live),
			{
				seed: Number(process.env.SEED ?? 1),
				numRuns: Number(process.env.RUNS ?? 15),
			},
		),
	HOUR,
);
