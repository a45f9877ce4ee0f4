import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { redirectLogs } from "@/src/lib/logger";
import { createEmitter } from "@/src/lib/watchable";
import { createPhoneClock } from "@/src/platform/node/clock";
import { MAX_LINKS } from "@/src/transport/types";
import { linkedPair, patterned, switchOn } from "../contract";
import { createCentralDouble } from "./central-double";
import { createRig, fitBluetooth, IPHONE } from "./rig";

redirectLogs(() => {});

function change({ conditions }, changed) {
	conditions.set({ ...conditions.get(), ...changed });
}

/** Phones that are all in range of each other. */
function gather(rig, names: string[], present: string[] = []) {
	const everyone = [...present, ...names];
	return names.map((name) => {
		for (const other of everyone)
			if (other !== name) rig.setInRange(name, other, true);
		return switchOn(rig.add(name));
	});
}

const numbered = (count: number) =>
	Array.from({ length: count }, (_, at) => `phone ${at}`);

test.each([
	[23, 20],
	[185, 182],
	[517, 512],
])("at MTU %i both ends fill frames of %i bytes", async (mtu, frame) => {
	const rig = createRig((name) => (name === "a" ? { mtu } : {}));
	const { a, b } = await linkedPair(rig);
	for (const phone of [a, b]) void phone.send(patterned(3000));
	await rig.until(() => a.packets.length + b.packets.length === 2);
	expect(rig.handset("a").largestFrame).toBe(frame);
	expect(rig.handset("b").largestFrame).toBe(frame);
});

test("crossed dials leave one connection, and neither end sees two links", async () => {
	for (let seed = 1; seed <= 20; seed++) {
		const rig = createRig(() => ({ ...IPHONE, dropped: 0.1 }), seed);
		const phones = gather(rig, ["a", "b"]);
		// Phones that are searching both dial at once.
		for (const { scan } of phones)
			scan.prefer({ keep: [], measure: [], searching: true });
		await rig.run(MINUTE);
		for (const name of ["a", "b"])
			expect(rig.handset(name).counts.dials).toBe(1);
		expect(phones.map(({ everUp }) => everUp.length)).toEqual([1, 1]);
		expect(rig.ether.pipes.size).toBe(1);
	}
});

test("a linked phone is not dialled again as its address and ID change", async () => {
	const rig = createRig(() => ({ addressLasts: 5 * SECOND }));
	const { a, b } = await linkedPair(rig);
	const dials = () =>
		rig.handset("a").counts.dials + rig.handset("b").counts.dials;
	const before = dials();
	for (const phone of [a, b, a, b]) {
		const id = rig.ether.random.bytes(8);
		phone.transport.advertise(id);
		await rig.run(2 * MINUTE);
		expect(rig.handset(phone === a ? "a" : "b").advert).toEqual(id.slice(0, 6));
	}
	expect(dials()).toBe(before);
});

test("an iPhone in use dials a locked one, which shows no ID and sees nobody", async () => {
	const rig = createRig(() => ({ ...IPHONE, addressLasts: 2 * MINUTE }));
	rig.handset("a").advertises = false;
	rig.handset("b").foreground.set(false);
	const { a, b } = await linkedPair(rig);
	await rig.run(9 * MINUTE);
	expect([a.everUp.length, b.everUp.length]).toEqual([1, 1]);
	// Once for each address, to learn that it is the same phone.
	expect(rig.handset("a").counts.dials).toBe(5);
	expect(rig.handset("b").counts.dials).toBe(0);
});

test("a phone that cannot advertise says so, links by dialling, and keeps trying", async () => {
	const rig = createRig((name) => ({ advertises: name !== "a" }));
	const { a } = await linkedPair(rig);
	await rig.run(10 * SECOND);
	expect(a.transport.state().get().limits).toEqual(["cannotAdvertise"]);
	rig.handset("a").advertises = true;
	await rig.run(MINUTE);
	expect(a.transport.state().get().limits).toEqual([]);
});

test("dials that keep failing with status 133 back off, and each is closed", async () => {
	const rig = createRig(() => ({ status133: 1, addressLasts: 5 * SECOND }));
	const [a] = gather(rig, ["a", "b"]);
	const { counts, clients } = rig.handset("a");
	await rig.run(MINUTE);
	expect(counts.dials).toBeGreaterThanOrEqual(3);
	await rig.run(HOUR);
	expect(counts.dials).toBeLessThan(22);
	expect(clients.size).toBeLessThanOrEqual(1);
	rig.handset("a").status133 = 0;
	await rig.until(() => a.links.length === 1, 30 * MINUTE);
});

test("a phone that was too far to connect is dialled as soon as it comes near", async () => {
	const rig = createRig(() => ({ status133: 1, dBm: -95 }));
	const [a] = gather(rig, ["a", "b"]);
	await rig.run(20 * MINUTE);
	for (const name of ["a", "b"])
		Object.assign(rig.handset(name), { status133: 0, dBm: -70 });
	await rig.until(() => a.links.length === 1, 15 * SECOND);
});

test("at the edge of range, a link that keeps breaking keeps coming back", async () => {
	const { rig, linksAre } = await linkedPair(createRig(() => IPHONE));
	for (let round = 0; round < 12; round++) {
		rig.setInRange("a", "b", false);
		await linksAre(0);
		rig.setInRange("a", "b", true);
		await linksAre(1, 15 * SECOND);
	}
});

test("an iPhone in a pocket retries before iOS can suspend it, but not without end", async () => {
	const rig = createRig((name) =>
		name === "a" ? { ...IPHONE, status133: 1 } : {},
	);
	const { counts, foreground } = rig.handset("a");
	foreground.set(false);
	gather(rig, ["a", "b"]);
	for (let dials = 1; dials <= 10; dials++)
		await rig.until(() => counts.dials === dials, 8 * SECOND);
	await rig.run(HOUR);
	expect(counts.dials).toBeLessThan(80);
});

test("Android's scan limits are kept, however often the app comes and goes", async () => {
	const rig = createRig((name) => ({ advertises: name !== "a" }));
	const [a] = gather(rig, ["a"]);
	const { foreground, powered, counts } = rig.handset("a");
	for (let flip = 0; flip < 40; flip++) {
		const flipped = flip % 4 < 2 ? foreground : powered;
		flipped.set(!flipped.get());
		await rig.run(700);
	}
	await rig.run(HOUR);
	gather(rig, ["b"], ["a"]);
	await rig.until(() => a.links.length === 1, 20 * SECOND);
	expect(counts.throttled).toBe(0);
});

test("nothing touches Bluetooth before it is allowed, or while it is denied or paused", async () => {
	const rig = createRig(() => IPHONE);
	const handset = rig.handset("a");
	change(handset, { permission: "unasked" });
	const [a, b] = gather(rig, ["a", "b"]);
	for (const [bluetooth, changed] of [
		["unasked", {}],
		["denied", { permission: "denied" }],
		["paused", { paused: true }],
	]) {
		change(handset, changed);
		await rig.run(SECOND);
		const before = { ...handset.counts };
		expect([a.links, b.links, handset.advert]).toEqual([[], [], null]);
		await rig.run(MINUTE);
		expect(a.transport.state().get().bluetooth).toBe(bluetooth);
		expect(handset.counts).toEqual(before);
		change(handset, { permission: "granted", paused: false });
		await rig.until(() => a.links.length + b.links.length === 2, 15 * SECOND);
	}
});

test("with Location off a phone says so, and can still be dialled", async () => {
	const rig = createRig(() => ({}));
	change(rig.handset("a"), { limits: ["locationOff"] });
	const { a } = await linkedPair(rig);
	expect(a.transport.state().get().limits).toEqual(["locationOff"]);
	expect(rig.handset("a").counts.scans).toBe(0);
	change(rig.handset("a"), { limits: [] });
	expect(rig.handset("a").counts.scans).toBe(1);
});

test("a stranger who copies a linked phone's ID does not displace it", async () => {
	const rig = createRig(() => ({}));
	const { a, b } = await linkedPair(rig);
	// Lets a crossed dial end first.
	await rig.run(10 * SECOND);
	const [copier] = gather(rig, ["copier"], ["a"]);
	for (const phone of [b, copier]) phone.transport.advertise(patterned(8, 99));
	await rig.run(5 * MINUTE);
	expect(rig.handset("copier").counts.dials).toBeGreaterThan(0);
	expect([a.links[0], b.links]).toEqual([a.everUp[0], b.everUp]);
});

test.each([
	["lower", 1],
	["higher", 200],
])(
	"a stranger who claims a phone's %s ID first does not keep it from linking",
	async (_, salt) => {
		const rig = createRig(() => ({}));
		const { a, b: copier } = await linkedPair(rig);
		a.transport.advertise(patterned(8, 100));
		copier.transport.advertise(patterned(8, salt));
		await rig.run(MINUTE);
		const [owner] = gather(rig, ["owner"], ["a"]);
		owner.transport.advertise(patterned(8, salt));
		await rig.until(() => owner.links.length === 1, 25 * SECOND);
		await rig.run(5 * MINUTE);
		void owner.send(patterned(40));
		await rig.until(() => a.packets.length === 1, SECOND);
		expect(owner.everUp).toHaveLength(1);
	},
);

test("a phone whose last link died unnoticed is back in one dial, however often, and never linked twice", async () => {
	const rig = createRig((name) => ({ silent: name === "b" }));
	const { a, b } = await linkedPair(rig);
	const { powered, counts } = rig.handset("a");
	for (let round = 0; round < 10; round++) {
		await rig.run(5 * SECOND);
		const before = counts.dials;
		powered.set(false);
		await rig.run(SECOND);
		powered.set(true);
		await rig.until(() => {
			expect(b.links.length).toBeLessThan(2);
			return a.links.length === 1;
		}, 25 * SECOND);
		expect(counts.dials - before).toBeLessThan(2);
	}
});

test("centrals that only babble get no link, and disturb none", async () => {
	const rig = createRig(() => ({}));
	const { a, b } = await linkedPair(rig);
	const { events } = rig.handset("a");
	const { random } = rig.ether;
	for (const central of numbered(40)) {
		events.emit("onSubscriber", { central, maxPayload: 20 });
		for (let count = 0; count < 200; count++) {
			const bytes = random.bytes(random.between(0, count % 9 ? 14 : 600));
			// Half of them look like the transport's own notes.
			if (count % 2 && bytes.length > 1) bytes.set([0x50, count % 7]);
			events.emit("onWrite", { central, bytes });
		}
	}
	void b.send(patterned(40));
	await rig.run(20 * SECOND);
	expect([a.everUp.length, a.packets]).toEqual([1, [patterned(40)]]);
	gather(rig, ["honest"], ["a"]);
	await rig.until(() => a.links.length === 2);
});

test("an iPhone relaunched in a pocket takes up the connection that iOS kept", async () => {
	const rig = createRig(() => IPHONE);
	const { ether } = rig;
	const handset = Object.assign(rig.handset("a"), { advertises: false });
	const central = createCentralDouble(ether, handset);
	let alive = true;
	const clock = createPhoneClock(ether.timeline, () => {}).open(() => alive);
	switchOn(
		fitBluetooth(ether, handset, { clock, createCentral: () => central }),
	);
	const [b] = gather(rig, ["b"], ["a"]);
	await rig.run(20 * SECOND);
	for (const name of ["a", "b"]) rig.handset(name).foreground.set(false);

	alive = false;
	handset.events = createEmitter();
	await central.stopDeviceScan();
	const kept = ether.pipesOf(handset).map(({ address }) => address);
	const a = switchOn(
		fitBluetooth(ether, handset, {
			createCentral(onRestored) {
				void ether.wait(1).then(() => onRestored(kept));
				return central;
			},
		}),
	);
	await rig.until(() => a.links.length === 1, 10 * SECOND);
	void a.send(patterned(40));
	await rig.until(() => b.packets.length === 1, SECOND);
});

test("a phone that holds only six connections still meets newcomers", async () => {
	const rig = createRig((name) => (name === "a" ? { mostConnections: 6 } : {}));
	gather(rig, ["a"]);
	const others = numbered(9).flatMap((name) => gather(rig, [name], ["a"]));
	await rig.until(
		() => others.every(({ everUp }) => everUp.length > 0),
		30 * MINUTE,
	);
});

describe("in a crowd of twenty", () => {
	async function settledCrowd() {
		const rig = createRig((name) => (name.endsWith("1") ? IPHONE : {}));
		const crowd = gather(rig, numbered(20));
		await rig.run(5 * MINUTE);
		return { rig, crowd };
	}

	test("everyone is well linked, and a latecomer gets in quickly", async () => {
		const { rig, crowd } = await settledCrowd();
		for (const { links } of crowd)
			expect(links.length).toBeGreaterThanOrEqual(MAX_LINKS / 2);
		const [latecomer] = gather(rig, ["latecomer"], numbered(20));
		await rig.until(() => latecomer.links.length > 0, 30 * SECOND);
	});

	test("a search reaches every phone, and keeps the links it prefers", async () => {
		const { rig, crowd } = await settledCrowd();
		const [seeker, ...others] = crowd;
		const keep = seeker.links.slice(0, 4);
		const greeted = new Set();
		seeker.scan.prefer({ keep, measure: [], searching: true });
		await rig.until(() => {
			for (const link of seeker.links.filter((link) => !greeted.has(link))) {
				greeted.add(link);
				void seeker.transport.send(link, patterned(1), 0);
			}
			return others.every(({ packets }) => packets.length > 0);
		}, 2 * MINUTE);
		expect(keep.filter((link) => seeker.links.includes(link))).not.toEqual([]);
	});
});
