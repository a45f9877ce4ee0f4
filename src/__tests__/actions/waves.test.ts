import { befriend, idOf, meet, sighting, wave } from "@/sim/people";
import { blockPerson } from "@/src/actions/contacts";
import { setListed } from "@/src/actions/settings";
import {
	acceptWave,
	ignoreWave,
	requestConsent,
	waveAt,
} from "@/src/actions/waves";
import { DAY, HOUR } from "@/src/lib/durations";
import { listChats } from "@/src/stores/chat-list";
import { listWaves } from "@/src/stores/waves";
import { expectTalking, read, say, strangers, textsOf } from "../support/scene";

const waveAtCard = (from, to) =>
	waveAt(from.phone, sighting(from, to).discoveryId);
const chatNames = async (who) =>
	(await read(who, listChats, 50)).map(({ name }) => name);

test("no text passes until the wave is accepted", async () => {
	const { world, a, b } = await strangers();
	const { id, nickname } = await wave(world, a, b);
	expect(nickname).toBe("A");
	await expect(say(a, b, "early")).rejects.toThrow("consent");
	await expect(say(b, a, "early")).rejects.toThrow("consent");
	await acceptWave(b.phone, id);
	await world.settle();
	await expectTalking(world, a, b);
	expect([await chatNames(a), await chatNames(b)]).toEqual([["B"], ["A"]]);
});

test("acceptance 3: an ignored wave makes no chat, and that key waits an hour", async () => {
	const { world, a, b } = await strangers();
	await ignoreWave(b.phone, (await wave(world, a, b)).id);
	await b.restart();
	await meet(world, a, b);
	await waveAtCard(a, b);
	await world.run(HOUR);
	expect([await chatNames(a), await read(b, listWaves)]).toEqual([[], []]);
	expect([b.device.noticeHistory.length, b.device.notices.size]).toEqual([
		1, 0,
	]);
	await wave(world, a, b);
	expect(b.device.noticeHistory).toHaveLength(2);
});

test("a blocked waver never prompts again", async () => {
	const { world, a, b } = await strangers();
	await wave(world, a, b);
	await blockPerson(b.phone, { id: idOf(a), name: "A", avatar: 0 });
	await world.run(2 * HOUR + 5000);
	await waveAtCard(a, b);
	await requestConsent(a.phone, idOf(b));
	await world.settle();
	expect(await read(b, listWaves)).toEqual([]);
	expect(b.device.noticeHistory).toHaveLength(1);
});

const CROSSINGS = {
	"at the same moment": async (world, a, b) => {
		await meet(world, a, b);
		await Promise.all([waveAtCard(a, b), waveAtCard(b, a)]);
	},
	"one after the other": async (world, a, b) => {
		await wave(world, a, b);
		await waveAtCard(b, a);
	},
	"by key while apart": async (world, a, b) => {
		await requestConsent(a.phone, idOf(b));
		await requestConsent(b.phone, idOf(a));
		await meet(world, a, b);
	},
};

describe.each([1, 2, 3])("seed %i", (seed) => {
	test.each(Object.keys(CROSSINGS))(
		"two people who wave %s get one chat",
		async (how) => {
			const { world, a, b } = await strangers({ seed });
			await CROSSINGS[how](world, a, b);
			await world.settle();
			expect([await chatNames(a), await chatNames(b)]).toEqual([["B"], ["A"]]);
			expect([await read(a, listWaves), await read(b, listWaves)]).toEqual([
				[],
				[],
			]);
			await expectTalking(world, a, b);
		},
	);
});

test("a wave accepted out of range completes at the next meeting, with the texts behind it", async () => {
	const { world, a, b } = await strangers();
	const { id } = await wave(world, a, b);
	world.part(a, b);
	await world.run(HOUR);
	await acceptWave(b.phone, id);
	await say(b, a, "hello");
	await Promise.all([a.restart(), b.restart()]);
	await meet(world, a, b);
	await world.settle();
	expect(await textsOf(a, b)).toEqual(["hello"]);
});

test("an unanswered wave is gone after a day", async () => {
	const { world, a, b } = await strangers();
	const { id } = await wave(world, a, b);
	world.part(a, b);
	await world.run(DAY);
	expect(b.device.notices.size).toBe(0);
	await expect(acceptWave(b.phone, id)).rejects.toThrow("no longer");
});

test("an unlisted phone can wave but cannot be waved at", async () => {
	const { world, a, b } = await strangers();
	await setListed(a.phone, false);
	await wave(world, a, b);
	expect(sighting(b, a).listing).toBeNull();
	await expect(waveAtCard(b, a)).rejects.toThrow();
});

test("no notification names an unverified person without saying so first", async () => {
	const { world, a, b } = await strangers();
	await befriend(world, a, b);
	await say(b, a, "hello");
	await requestConsent(b.phone, idOf(a));
	await world.settle();
	expect(
		a.device.noticeHistory.map(({ title, body }) => `${title} ${body}`),
	).toEqual(Array(3).fill(expect.stringContaining("(unverified) \u2068B")));
});
