import { idOf, meet } from "@/sim/people";
import { acceptWave, requestConsent } from "@/src/actions/waves";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { listWaves } from "@/src/stores/waves";
import {
	expectTalking,
	read,
	say,
	textsOf,
	verifiedPair,
} from "../support/scene";

const keysOf = (who, other) =>
	who.phone.keyring.liveKeysOf(`contact:${idOf(other)}`);
const sendingKey = (who, other) =>
	keysOf(who, other).find(({ sends }) => sends);

async function dayOldPair(options) {
	const scene = await verifiedPair(options);
	scene.world.part(scene.a, scene.b);
	await scene.world.run(DAY + MINUTE);
	return scene;
}

test("keys are renewed at the first meeting after a day, and the old ones erased 72 hours on", async () => {
	const { world, a, b } = await dayOldPair();
	const old = sendingKey(a, b);
	await meet(world, a, b);
	await world.settle();
	expect(sendingKey(a, b).outbound).not.toEqual(old.outbound);
	expect(sendingKey(a, b).outbound).toEqual(sendingKey(b, a).inbound);
	world.part(a, b);
	await world.run(71 * HOUR);
	expect([keysOf(a, b).length, keysOf(b, a).length]).toEqual([2, 2]);
	await world.run(2 * HOUR);
	for (const { device } of [a, b])
		expect(
			device.disk.database
				.prepare("SELECT count(*) FROM channel_keys")
				.pluck()
				.get(),
		).toBe(1);
});

test("keys are not renewed through a relay", async () => {
	const { world, a, b } = await dayOldPair();
	const relay = await world.addPhone("R");
	await meet(world, a, relay);
	await meet(world, b, relay);
	await say(a, b, "carried");
	await world.settle();
	expect([await textsOf(b, a), keysOf(a, b).length]).toEqual([["carried"], 1]);
});

describe.each(["a", "b"])("killing %s", (victim) => {
	test("after any write of a renewal leaves the pair able to talk, days later too", async () => {
		for (let write = 1, killed = true; killed; write++) {
			const scene = await dayOldPair();
			const { world, a, b } = scene;
			scene[victim].device.killAtWrite(write);
			world.link(a, b);
			await world.settle();
			killed = !scene[victim].device.running();
			world.part(a, b);
			await scene[victim].restart();
			await world.run(4 * DAY);
			await meet(world, a, b);
			await expectTalking(world, a, b);
		}
	});
});

test("contacts who wave again and lose the Accept go on with the keys they had", async () => {
	const { world, a, b } = await verifiedPair();
	await requestConsent(a.phone, idOf(b));
	await world.settle();
	world.part(a, b);
	await world.settle();
	await acceptWave(b.phone, (await read(b, listWaves))[0].id);
	await world.run(5 * DAY);
	await meet(world, a, b);
	await expectTalking(world, a, b);
});

test("two secrets made at the same moment settle on one", async () => {
	const { world, a, b } = await verifiedPair();
	await Promise.all([
		requestConsent(a.phone, idOf(b)),
		requestConsent(b.phone, idOf(a)),
	]);
	await world.settle();
	expect(keysOf(a, b)).toHaveLength(3);
	expect(sendingKey(a, b).outbound).toEqual(sendingKey(b, a).inbound);
	world.part(a, b);
	await world.run(5 * DAY);
	await meet(world, a, b);
	await expectTalking(world, a, b);
});
