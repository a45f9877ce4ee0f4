import { addInPerson, befriend, chatOf, idOf, sighting } from "@/sim/people";
import { dutyBetween, mAhADay } from "@/sim/phones/energy";
import {
	ANDROID,
	IPHONE,
	type Make,
	setConditions,
	TROUBLESOME,
	usageOf,
} from "@/sim/phones/stack";
import { createPhoneWorld, type PhoneWorld } from "@/sim/phones/world";
import { setFindAllowed } from "@/src/actions/contacts";
import { startSearch } from "@/src/actions/find";
import { markRead, retryMessage, sendText } from "@/src/actions/messages";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { hashesOn, sendFile, untilPartly } from "../../attachments/files";

let world: PhoneWorld;
beforeEach(() => {
	world = createPhoneWorld();
});
afterEach(() => world.stop());

async function friends(makeOfAna: Partial<Make> = {}, makeOfBen = IPHONE) {
	const ana = await world.addPhone("Ana", {}, makeOfAna);
	const ben = await world.addPhone("Ben", {}, makeOfBen);
	await befriend(world, ana, ben);
	return [ana, ben];
}

const write = (from, to, text: string) => sendText(from.phone, idOf(to), text);
const bodies = async (viewer, other) =>
	(await chatOf(viewer, other)).map(({ body }) => body);
const states = async (viewer, other) =>
	(await chatOf(viewer, other)).map(({ state }) => state);
const bluetoothOf = ({ phone }) => phone.transport.state().get().bluetooth;

test.each([
	["two Android phones", {}, {}],
	["an Android phone and an iPhone", {}, IPHONE],
	["two stacks that misbehave", TROUBLESOME, TROUBLESOME],
])("%s wave, accept and chat from a pocket", async (_, first, second) => {
	const [ana, ben] = await friends(first, second);
	ben.device.foreground.set(false);
	await write(ana, ben, "Where are you?");
	await world.run(10 * SECOND);
	expect(await states(ana, ben)).toEqual(["delivered"]);
	expect(ben.device.noticeHistory.at(-1).kind).toBe("message");
	await markRead(ben.phone, idOf(ana));
	await write(ben, ana, "By the gate");
	await world.run(10 * SECOND);
	expect(await bodies(ana, ben)).toEqual(["Where are you?", "By the gate"]);
	expect((await states(ana, ben))[0]).toBe("read");
});

test("two locked iPhones, which cannot see each other, talk through a locked Android", async () => {
	const [ana, ben] = await friends(IPHONE, IPHONE);
	const relay = await world.addPhone("Relay");
	world.part(ana, ben);
	for (const { device } of [ana, ben, relay]) device.foreground.set(false);
	await world.run(5 * MINUTE);
	await write(ana, ben, "Hello");
	world.link(ana, ben);
	for (const iphone of [ana, ben]) world.link(iphone, relay);
	await world.until(async () => (await states(ana, ben))[0] === "delivered");
	expect(sighting(ana, ben)).toBeUndefined();
});

test("an iPhone that the system killed is started again by a text, on the connection that iOS kept", async () => {
	const [ana, ben] = await friends(IPHONE, { ...IPHONE, advertises: false });
	ben.killBySystem();
	await world.run(30 * SECOND);
	await write(ana, ben, "Awake?");
	await world.until(
		() => ben.device.noticeHistory.at(-1)?.body === "Awake?",
		30 * SECOND,
	);
});

test("a locked iPhone on a low battery finds an Android app again that was killed behind a live connection", async () => {
	const [ana, ben] = await friends();
	world.part(ana, ben);
	setConditions(ben.stack, { saving: true });
	ben.lock();
	await world.run(MINUTE);
	world.link(ana, ben);
	await world.run(5 * MINUTE);
	ana.killBySystem();
	await world.run(45 * SECOND);
	expect(sighting(ana, ben)).toBeDefined();
});

test("a link's name, which stored packets and requests keep, is not used again after a restart", async () => {
	const [ana, ben] = await friends();
	const { link } = sighting(ana, ben);
	const cem = await world.addPhone("Cem");
	world.part(ana, ben);
	await ana.restart();
	world.link(ana, cem);
	await world.until(() => sighting(ana, cem));
	expect(sighting(ana, cem).link).not.toBe(link);
});

test("field case 4: over Bluetooth, a chat runs across two rotations with no delay", async () => {
	const [ana, ben] = await friends();
	const { link } = sighting(ana, ben);
	const adverts = new Set();
	for (let count = 1; count <= 100; count++) {
		await write(ana, ben, `Text ${count}`);
		await world.run(SECOND / 2);
		expect(await bodies(ben, ana)).toHaveLength(count);
		await world.run(19 * SECOND);
		adverts.add(String(ben.stack.advert));
		expect(ana.phone.nearby.get()).toMatchObject([
			{ link, contactId: idOf(ben) },
		]);
	}
	expect(adverts.size).toBe(3);
});

test("field case 4: over Bluetooth, a photo is neither lost nor delayed by the rotation", async () => {
	const [ana, ben] = await friends();
	const adverts = () => [ana, ben].map(({ stack }) => stack.advert);
	async function timeToSend() {
		const { hash } = await sendFile(ana, ben, 200_000);
		return world.until(
			async () =>
				(await states(ana, ben)).at(-1) === "delivered" &&
				hashesOn(ben).includes(hash),
		);
	}
	const usual = await timeToSend();
	await world.run(15 * MINUTE - world.timeline.monotonic() - usual / 2);
	const before = adverts();
	expect(await timeToSend()).toBeLessThan(usual + SECOND / 2);
	for (const advert of adverts()) expect(before).not.toContainEqual(advert);
	expect(ana.phone.nearby.get()).toHaveLength(1);
});

test("field case 5: over Bluetooth, a phone that vanishes leaves Nearby within a minute", async () => {
	const [ana, ben] = await friends();
	ben.stack.vanished = true;
	await world.until(() => ana.phone.nearby.get().length === 0, MINUTE);
	await write(ana, ben, "Still there?");
	await world.run(5 * MINUTE);
	expect(await states(ana, ben)).toEqual(["queued"]);

	ben.stack.vanished = false;
	await world.until(async () => (await states(ana, ben))[0] === "delivered");
	// Written into a link that is dead but not yet known to be.
	ben.stack.vanished = true;
	await write(ana, ben, "And now?");
	await world.run(MINUTE);
	expect(await states(ana, ben)).toEqual(["delivered", "queued"]);
});

test.each([
	["dialled", { advertises: false }, {}],
	["was dialled", {}, { advertises: false }],
])(
	"field case 5: a seeker that %s reads a level, then Not detected",
	async (_, first, second) => {
		const parent = await world.addPhone("Parent", {}, first);
		const child = await world.addPhone("Child", {}, second);
		const level = () =>
			parent.phone.find.seeking.tracking.get().get(idOf(child))?.level ??
			"none";
		await addInPerson(world, parent, child);
		await setFindAllowed(child.phone, idOf(parent), true);
		await world.run(5 * SECOND);
		await startSearch(parent.phone, idOf(child));
		await world.until(() => level() !== "none", 5 * SECOND);
		child.stack.vanished = true;
		await world.until(() => level() === "none", 10 * SECOND);
	},
);

test("field case 6: over Bluetooth, texts written while it is off arrive once, ten times over", async () => {
	const [ana, ben] = await friends({}, { silent: true });
	const sent: string[] = [];
	for (let round = 0; round < 10; round++) {
		ana.stack.powered.set(false);
		expect(bluetoothOf(ana)).toBe("off");
		for (const text of [`First ${round}`, `Second ${round}`]) {
			sent.push(text);
			await write(ana, ben, text);
		}
		await world.run(round * 200);
		expect((await states(ana, ben)).slice(-2)).toEqual(["queued", "queued"]);
		ana.stack.powered.set(true);
		await world.until(
			async () => (await states(ana, ben)).at(-1) === "delivered",
		);
	}
	expect(await bodies(ben, ana)).toEqual(sent);
});

test("field case 8: a suspended iPhone keeps a text for half an hour, and hands it on from its pocket", async () => {
	const [ana, ben] = await friends(ANDROID, ANDROID);
	const relay = await pocketed("Relay", IPHONE);
	world.part(ana, ben);
	await write(ana, ben, "Carried");
	for (const person of [ana, ben]) person.lock();
	world.link(ana, relay);
	await world.run(MINUTE);
	world.part(ana, relay);
	await world.run(30 * MINUTE);
	expect(relay.stack.processor.running()).toBe(false);
	world.link(relay, ben);
	await world.run(45 * SECOND);
	expect(await bodies(ben, ana)).toEqual(["Carried"]);
});

test("field case 13: between pockets, a photo survives lost frames and a disconnection", async () => {
	const dropped = 0.05;
	const [ana, ben] = await friends({ dropped }, { ...IPHONE, dropped });
	const { hash } = await sendFile(ana, ben, 90_000);
	for (const person of [ana, ben]) person.lock();
	await untilPartly(world, ben);
	world.part(ana, ben);
	await world.run(2 * MINUTE);
	expect(await states(ana, ben)).not.toContain("delivered");
	world.link(ana, ben);
	await world.run(MINUTE);
	expect(hashesOn(ben)).toContain(hash);
	expect(await states(ana, ben)).toEqual(["delivered"]);
});

async function pocketed(name: string, make = ANDROID) {
	const person = await world.addPhone(name, {}, make);
	person.lock();
	await world.run(40 * SECOND);
	return person;
}

/** Counts are for an hour. */
async function overEightHours({ stack, device }) {
	const before = { ...stack.counts, usage: usageOf(stack) };
	await world.run(8 * HOUR);
	const duty = dutyBetween([before.usage], [usageOf(stack)], 8 * HOUR);
	const hourly = (name: string) => (stack.counts[name] - before[name]) / 8;
	expect(hourly("scans")).toBeLessThan(20);
	expect([stack.counts.throttled, device.counts.positionUses]).toEqual([0, 0]);
	return { hourly, awake: duty.processor, mAh: mAhADay(duty) };
}

test("field cases 10 and 15: an Android phone alone overnight sleeps, and holds no lock for more than seconds", async () => {
	const ana = await pocketed("Ana");
	const { hourly, awake, mAh } = await overEightHours(ana);
	expect([hourly("dials"), hourly("bytes")]).toEqual([0, 0]);
	expect(awake).toBeLessThan(0.002);
	expect(mAh).toBeLessThan(70);
	expect(ana.stack.processor.times().longestLockMs).toBeLessThan(2 * SECOND);
});

test("a sleeping Android phone advertises no ID for more than 15 minutes", async () => {
	const { stack } = await pocketed("Ana");
	for (let period = 0; period < 20; period++) {
		const { advert } = stack;
		await world.timeline.until(
			() => stack.advert && stack.advert !== advert,
			15 * MINUTE,
		);
	}
	expect(stack.processor.times().longestLockMs).toBeLessThan(2 * SECOND);
});

test("field case 15: a text that waits overnight does not keep the phone awake", async () => {
	const [ana, ben] = await friends();
	world.part(ana, ben);
	await write(ana, ben, "Good night");
	ana.lock();
	expect((await overEightHours(ana)).awake).toBeLessThan(0.005);
	expect(ana.stack.processor.times().longestLockMs).toBeLessThan(30 * SECOND);
});

test("field case 10: among twenty others, a phone in a pocket keeps to its hourly budget", async () => {
	const crowd = [];
	while (crowd.length <= 20) {
		const make = crowd.length % 2 ? IPHONE : ANDROID;
		const newcomer = await pocketed(`Stranger ${crowd.length}`, make);
		for (const other of crowd) world.link(newcomer, other);
		crowd.push(newcomer);
	}
	await world.run(10 * MINUTE);
	const { hourly, awake, mAh } = await overEightHours(crowd[0]);
	for (const { phone } of crowd)
		expect(phone.nearby.get().length).toBeGreaterThanOrEqual(2);
	expect(hourly("dials")).toBeLessThan(20);
	expect(hourly("bytes")).toBeLessThan(25_000);
	expect(awake).toBeLessThan(0.05);
	expect(mAh).toBeLessThan(250);
});

test("field case 11: over Bluetooth, only the denial of Bluetooth stops messages, until it is granted", async () => {
	const [ana, ben] = await friends();
	for (const name of Object.keys(ana.device.permissions.get())) {
		const stops = name === "bluetooth";
		ana.device.setPermission(name, "denied");
		await write(ana, ben, name);
		await world.run(30 * SECOND);
		expect(bluetoothOf(ana)).toBe(stops ? "denied" : "on");
		expect((await states(ana, ben)).at(-1)).toBe(
			stops ? "failed" : "delivered",
		);
		ana.device.setPermission(name, "granted");
		await retryMessage(ana.phone, (await chatOf(ana, ben)).at(-1).id);
		await world.run(20 * SECOND);
		expect((await bodies(ben, ana)).at(-1)).toBe(name);
	}
});
