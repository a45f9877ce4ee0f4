import { valuesOn } from "@/sim/inspection";
import { idOf, meet } from "@/sim/people";
import { removeFromGroup } from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { raiseSos } from "@/src/actions/sos";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { getOwnSos } from "@/src/stores/own-sos";
import { LONGEST_REPRIEVE } from "@/src/stores/reprieve";
import { hashesOn, sendFile } from "./attachments/files";
import { sosOn } from "./help/square";
import {
	groupOfThree,
	read,
	say,
	statesOf,
	textsOf,
	verifiedPair,
} from "./support/scene";

const YEARS = 25 * 365 * DAY;

/** A has an SOS, a text and a photo waiting for B, who is away. */
async function waitingToSend() {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	await world.run(MINUTE);
	await raiseSos(a.phone, { status: "injured", audience: "verified" });
	await say(a, b, "waiting");
	const { hash } = await sendFile(a, b, 20_000);
	return {
		world,
		a,
		b,
		async switchOff(ms, clockShift = 0) {
			a.device.kill();
			await world.run(ms);
			a.device.reboot();
			a.device.shiftWallClock(clockShift);
			await a.restart();
			await world.run(MINUTE);
		},
		async expectAllToArrive() {
			expect(await read(a, getOwnSos)).toMatchObject({ status: "injured" });
			expect(await statesOf(a, b)).toEqual(["queued", "queued"]);
			await meet(world, a, b);
			await world.settle();
			expect(await sosOn(b)).toMatchObject([{ status: "injured" }]);
			expect(await textsOf(b, a)).toEqual(["waiting", ""]);
			expect(hashesOn(b)).toEqual([hash]);
		},
	};
}

test.each([
	["once", 1, 0],
	["twice", 2, 0],
	["once and is put nearly right", 1, -3 * HOUR],
])(
	"a clock that a flat battery resets %s, and that is corrected just before the phone dies again, adds no time",
	async (_, resets, error) => {
		const { world, a, switchOff, expectAllToArrive } = await waitingToSend();
		for (let reset = 0; reset < resets; reset++)
			await switchOff(HOUR, reset === 0 ? -YEARS : -HOUR);
		a.device.shiftWallClock(YEARS + (resets - 1) * HOUR + error);
		await world.run(5 * MINUTE);
		await switchOff(HOUR);
		const uncounted = world.timeline.monotonic() - a.phone.lifetime.now();
		expect(uncounted).toBeGreaterThan(-MINUTE);
		expect(uncounted).toBeLessThan(MINUTE - error);
		await expectAllToArrive();
	},
);

test("a jump of years across a reboot, which could be true, spares the SOS and what waits", async () => {
	const { switchOff, expectAllToArrive } = await waitingToSend();
	await switchOff(MINUTE, YEARS);
	await expectAllToArrive();
});

test("after a true week switched off, an SOS arrives as days old", async () => {
	const { b, switchOff, expectAllToArrive } = await waitingToSend();
	await switchOff(7 * DAY);
	await expectAllToArrive();
	const [{ writtenAt }] = await sosOn(b);
	expect(b.phone.lifetime.now() - writtenAt).toBeGreaterThan(2 * DAY);
});

test("what was spared still ends a day later", async () => {
	const { world, a, b, switchOff } = await waitingToSend();
	await switchOff(MINUTE, YEARS);
	await world.run(LONGEST_REPRIEVE);
	expect(await read(a, getOwnSos)).toBeNull();
	expect(await statesOf(a, b)).toEqual(["failed", "failed"]);
});

test("a spared group text and photo stay under the key that they were written under", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const member of [a, c]) world.part(owner, member);
	await world.run(MINUTE);
	await sendText(owner.phone, id, "waiting");
	await sendFile(owner, id, 100);
	await removeFromGroup(owner.phone, id, idOf(c));
	const keys = () =>
		valuesOn(owner, "SELECT pinned_key FROM outbox WHERE ref LIKE 'message:%'");
	const before = keys();
	owner.device.reboot();
	owner.device.shiftWallClock(YEARS);
	await owner.restart();
	await world.run(MINUTE);
	expect(before.length).toBeGreaterThan(1);
	expect(keys()).toEqual(before);
});
