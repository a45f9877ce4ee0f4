import { idOf } from "@/sim/people";
import { dutyBetween, mAhADay } from "@/sim/phones/energy";
import { usageOf } from "@/sim/phones/stack";
import {
	gatherCrowd,
	leaveWaiting,
	startInRange,
	walkPast,
	walkUp,
} from "@/sim/scenarios/search";
import { setRevoked } from "@/src/actions/contacts";
import { setRinging, startSearch } from "@/src/actions/find";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";

let world;
afterEach(() => world.stop());

async function everyPairing(others: number) {
	const { app, couples } = await gatherCrowd(1, others);
	({ world } = app);
	return couples;
}

test("in a crowd of modelled phones, every pairing is alerted in a pocket and gets a level on screen", async () => {
	const couples = await everyPairing(14);
	await leaveWaiting(world, couples);
	for (const couple of couples) expect(await walkPast(couple)).toBe(true);
	for (const couple of couples) expect(await walkUp(couple)).toBeLessThan(20);
	expect(await startInRange(couples[1])).toBeLessThan(30);
}, 60_000);

test("on modelled phones a waiting search costs about as much as idling, survives kills, rings, and is answered and cut off", async () => {
	const couples = await everyPairing(0);
	const usage = () => couples.map(({ seeker }) => usageOf(seeker.stack));
	async function mAh() {
		const before = usage();
		await world.run(3 * HOUR);
		return mAhADay(dutyBetween(before, usage(), 3 * HOUR));
	}
	const idle = await mAh();
	await leaveWaiting(world, couples);
	expect(await mAh()).toBeLessThan(1.1 * idle);

	for (const { seeker, sought, goHome } of couples) {
		const sounded = (words) => () =>
			seeker.device.noticeHistory.some(
				({ title, quiet }) => title.includes(words) && !quiet,
			);
		async function ring() {
			await setRinging(seeker.phone, idOf(sought), true);
			await world.until(sought.device.ringing.get, 10 * SECOND);
		}
		for (const phone of [seeker, sought])
			if (phone.stack.os === "android") phone.killBySystem();
		await world.run(MINUTE);
		world.place(seeker, { x: 4, y: 0 });
		await world.until(sounded("is within reach"), 45 * SECOND);

		seeker.open();
		await ring();
		seeker.lock();
		sought.stack.processor.wake();
		sought.device.tapNotice(`find-${idOf(seeker)}`, "here");
		await world.until(sounded("answered"), 10 * SECOND);

		seeker.open();
		await startSearch(seeker.phone, idOf(sought));
		await world.run(20 * SECOND);
		await ring();
		await setRevoked(seeker.phone, idOf(sought), true);
		await world.until(() => !sought.device.ringing.get(), 3 * SECOND);
		goHome();
	}
}, 60_000);

test("a pocketed Android phone ends its ring after a minute, though the seeker has gone", async () => {
	const [{ seeker, sought, goHome }, ...others] = await everyPairing(0);
	for (const other of others) other.sought.stack.powered.set(false);
	world.place(seeker, { x: 4, y: 0 });
	seeker.open();
	await startSearch(seeker.phone, idOf(sought));
	await world.run(30 * SECOND);
	await setRinging(seeker.phone, idOf(sought), true);
	await world.until(sought.device.ringing.get, 10 * SECOND);
	goHome();
	await world.until(() => !sought.device.ringing.get(), 61 * SECOND);
});
