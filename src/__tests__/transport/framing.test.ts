import fc from "fast-check";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { createTimeline } from "@/src/platform/node/timeline";
import { encodeFrame } from "@/src/transport/framing/frames";
import { openLink } from "@/src/transport/framing/link";
import { MAX_PACKET_BYTES, Priority } from "@/src/transport/types";
import { patterned } from "./contract";

function openEnd(timeline, wire = {}) {
	const end = { closed: 0, packets: [] as Uint8Array[] };
	const link = openLink(
		{
			frameBytes: () => 182,
			write: async () => {},
			closed: () => void end.closed++,
			...wire,
		},
		timeline,
		(packet) => end.packets.push(packet),
	);
	return Object.assign(end, link);
}

const sendings = fc.array(
	fc.record({
		from: fc.constantFrom(0, 1),
		priority: fc.constantFrom(...Object.values(Priority)),
		size: fc.oneof(
			fc.integer({ min: 1, max: 200 }),
			fc.integer({ min: 1, max: MAX_PACKET_BYTES }),
		),
		pause: fc.constantFrom(0, 0, 15, 700, MINUTE),
	}),
	{ maxLength: 12 },
);

const weather = fc.record({
	seed: fc.nat(),
	frameBytes: fc.oneof(fc.constant(20), fc.integer({ min: 20, max: 512 })),
	loss: fc.constantFrom(0, 0.05, 0.2),
	duplication: fc.constantFrom(0, 0.1),
	jitterMs: fc.constantFrom(0, 40),
});

async function expectAllToArrive(
	plan,
	{ seed, frameBytes, loss, duplication, jitterMs },
) {
	const timeline = createTimeline();
	const { fraction } = createRandom(seed, "weather");
	const ends = [1, 0].map((other) =>
		openEnd(timeline, {
			frameBytes: () => frameBytes,
			write(frame: Uint8Array) {
				for (const chance of [1 - loss, duplication])
					if (frame.length <= frameBytes && fraction() < chance)
						timeline.after(30 + jitterMs * fraction(), () =>
							ends[other].receive(frame),
						);
				return new Promise<void>((resolve) => timeline.after(1, resolve));
			},
		}),
	);
	const sent: Uint8Array[][] = [[], []];
	for (const { from, priority, size, pause } of plan) {
		// A packet's first byte is its priority.
		sent[from].push(patterned(size, priority));
		void ends[from].send(patterned(size, priority), priority);
		await timeline.run(pause);
	}
	await timeline.run(5 * MINUTE);

	const byPriority = (packets: Uint8Array[]) =>
		packets.sort((a, b) => a[0] - b[0]).map((packet) => packet.join());
	expect(ends.map(({ closed }) => closed)).toEqual([0, 0]);
	expect(byPriority(ends[1].packets)).toEqual(byPriority(sent[0]));
	expect(byPriority(ends[0].packets)).toEqual(byPriority(sent[1]));
}

test("whatever frames are lost, doubled or late, each priority's packets arrive once and in order", () =>
	fc.assert(fc.asyncProperty(sendings, weather, expectAllToArrive), {
		seed: 1,
		numRuns: Number(process.env.RUNS ?? 60),
	}));

test("sequence numbers wrap under loss", () =>
	expectAllToArrive(
		Array(20).fill({ from: 0, priority: Priority.media, size: 9000, pause: 0 }),
		{ seed: 1, frameBytes: 20, loss: 0.05, duplication: 0.05, jitterMs: 0 },
	));

test("arbitrary frames never throw or yield a packet past the limit", () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(fc.uint8Array({ maxLength: 600, size: "medium" }), {
				size: "medium",
			}),
			async (frames) => {
				const timeline = createTimeline();
				const end = openEnd(timeline);
				void end.send(patterned(2000), Priority.text);
				for (const frame of frames) end.receive(frame);
				await timeline.run(MINUTE);
				expect(end.closed).toBe(1);
				for (const { length } of end.packets)
					expect(length).toBeLessThanOrEqual(MAX_PACKET_BYTES);
			},
		),
		{ seed: 1 },
	));

test("a packet that never ends closes the link", () => {
	const end = openEnd(createTimeline());
	const piece = { lane: 0, last: false, bytes: patterned(500) };
	for (let sequence = 0; sequence < 19; sequence++) {
		expect(end.closed).toBe(0);
		end.receive(encodeFrame({ kind: "data", sequence, piece }));
	}
	expect([end.closed, end.packets]).toEqual([1, []]);
});

test("a peer that answers but never takes a frame loses its link", async () => {
	const timeline = createTimeline();
	const stubborn = encodeFrame({
		kind: "ack",
		answers: true,
		sequence: 0,
		held: [],
	});
	const end = openEnd(timeline, {
		write: async () => timeline.after(30, () => end.receive(stubborn)),
	});
	void end.send(patterned(100), Priority.text);
	await timeline.run(9 * SECOND);
	expect(end.closed).toBe(1);
});

test("a write that never finishes closes the link and fails the send", async () => {
	const timeline = createTimeline();
	const end = openEnd(timeline, { write: () => new Promise(() => {}) });
	const written = end.send(patterned(100), Priority.text);
	await timeline.run(9 * SECOND);
	expect([end.closed, await written]).toEqual([1, false]);
});
