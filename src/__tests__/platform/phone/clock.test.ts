import { createDeadlines } from "@/sim/phones/deadlines";
import { createEther } from "@/sim/phones/ether";
import { ANDROID, IPHONE } from "@/sim/phones/stack";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { pause } from "@/src/lib/timing";
import { createRandom } from "@/src/platform/node/random";
import { createTimeline } from "@/src/platform/node/timeline";
import { keptAwake } from "@/src/platform/phone/awake";
import { createClock } from "@/src/platform/phone/clock";

async function inPocket(make) {
	const timeline = createTimeline();
	const ether = createEther(timeline, createRandom(1, "ether"));
	const self = ether.add(make);
	const system = createDeadlines(
		{ ether, self, alive: true },
		{ ...timeline, boot: () => "1" },
	);
	const clock = createClock(system, self.foreground, self.os);
	self.foreground.set(false);
	await timeline.run(MINUTE);
	const before = self.processor.times().awakeInPocketMs;
	const awakeMs = () => self.processor.times().awakeInPocketMs - before;
	return { ...self, clock, awakeMs, run: timeline.run };
}

test("on screen, deadlines fire in order and on time, unless cancelled, with no lock", async () => {
	const { clock, foreground, processor, run } = await inPocket(ANDROID);
	const fired: number[] = [];
	foreground.set(true);
	const cancels = [900, 2, 420].map((due) =>
		clock.after(due * SECOND, () => fired.push(due)),
	);
	cancels[2]();
	await run(15 * MINUTE - 1);
	expect(fired).toEqual([2]);
	await run(1);
	expect(fired).toEqual([2, 900]);
	expect(processor.times().longestLockMs).toBe(0);
});

test("an Android phone stays awake for a near deadline, and lets go when it is cancelled", async () => {
	const { clock, awakeMs, run } = await inPocket(ANDROID);
	const due = jest.fn();
	clock.after(5 * SECOND, due);
	await run(5 * SECOND);
	expect(due).toHaveBeenCalledTimes(1);
	const cancel = clock.after(10 * SECOND, due);
	await run(SECOND);
	cancel();
	await run(HOUR);
	expect(awakeMs()).toBeLessThan(6.5 * SECOND);
});

test("a near deadline is on time behind one whose timer stood still in sleep", async () => {
	const { clock, processor, run } = await inPocket(ANDROID);
	const due = jest.fn();
	clock.lazy.after(5 * MINUTE, () => {});
	await run(5 * MINUTE - SECOND);
	processor.wake();
	clock.after(2 * SECOND, due);
	await run(2 * SECOND);
	expect(due).toHaveBeenCalled();
});

test("a slow write that begins in a short waking is finished before the phone sleeps", async () => {
	const phone = await inPocket(ANDROID);
	const slowDisk = { run: () => pause(phone.processor, SECOND) };
	const database = keptAwake(slowDisk, phone);
	const stored = jest.fn();
	phone.processor.wake();
	void database
		.run([])
		.then(() => database.run([]))
		.then(stored);
	await phone.run(HOUR);
	expect(stored).toHaveBeenCalled();
	expect(phone.awakeMs()).toBeLessThan(2.5 * SECOND);
});

test("it sleeps towards far deadlines, and an alarm wakes it for each", async () => {
	const { clock, awakeMs, run } = await inPocket(ANDROID);
	const due = jest.fn();
	for (const minutes of [15, 60]) clock.after(minutes * MINUTE, due);
	await run(2 * HOUR);
	expect(due).toHaveBeenCalledTimes(2);
	expect(awakeMs()).toBeLessThan(SECOND);
});

describe.each([
	["a suspended iPhone's", IPHONE, (clock) => clock],
	["an Android phone's lazy", ANDROID, (clock) => clock.lazy],
])("%s deadlines wake nothing", (_, make, timersOf) => {
	test.each([
		["reading the time", ({ clock }) => clock.monotonic()],
		["opening the app", ({ foreground }) => foreground.set(true)],
	])("and are released in order by %s", async (_, wake) => {
		const phone = await inPocket(make);
		const fired: number[] = [];
		for (const due of [90, 30, 15])
			timersOf(phone.clock).after(due * MINUTE, () => fired.push(due));
		await phone.run(HOUR);
		expect([fired, phone.awakeMs()]).toEqual([[], 0]);
		wake(phone);
		await phone.run(0);
		expect(fired).toEqual([15, 30]);
	});
});

test("a deadline that throws holds up no other", async () => {
	const { clock, run } = await inPocket(ANDROID);
	const due = jest.fn();
	clock.after(SECOND, () => {
		throw new Error("Faulty");
	});
	clock.after(SECOND, due);
	await expect(run(SECOND)).rejects.toThrow("Faulty");
	await run(SECOND);
	expect(due).toHaveBeenCalled();
});

test("work does not wait on a timer once the app has left the screen", async () => {
	const { clock, foreground } = await inPocket(IPHONE);
	foreground.set(true);
	const begun = clock.breathe();
	foreground.set(false);
	await expect(begun.then(clock.breathe)).resolves.toBeUndefined();
});

test("a sleeping Android phone is never late for `within`, whatever else uses its alarms", async () => {
	const { clock, foreground, run } = await inPocket(ANDROID);
	const random = createRandom(1, "waits");
	const took: number[] = [];
	function repeat() {
		const began = clock.monotonic();
		clock.within(15 * MINUTE, () => {
			took.push((clock.monotonic() - began) / MINUTE);
			repeat();
		});
	}
	const interfere = () =>
		clock.after(random.between(MINUTE, 20 * MINUTE), interfere);
	repeat();
	interfere();
	await run(100 * HOUR);
	expect(Math.min(...took)).toBeGreaterThan(6);
	expect(Math.max(...took)).toBeLessThanOrEqual(15);

	foreground.set(true);
	await run(HOUR);
	expect(took.at(-1)).toBeCloseTo(15);
});
