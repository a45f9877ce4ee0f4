import { dutyBetween, mAhADay } from "@/sim/phones/energy";
import { IPHONE, pipesOf, setConditions, usageOf } from "@/sim/phones/stack";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { redirectLogs } from "@/src/lib/logger";
import { linkedPair, patterned } from "../contract";
import { createRig, gather, numbered } from "./rig";

redirectLogs(() => {});

const iphoneAnd = (name: string) => (name === "a" ? IPHONE : {});

async function dutyOver(rig, name: string, ms: number) {
	const before = usageOf(rig.handset(name));
	await rig.run(ms);
	return dutyBetween([before], [usageOf(rig.handset(name))], ms);
}

test.each([
	["two Android phones", () => ({})],
	["an iPhone and an Android phone", iphoneAnd],
])(
	"%s in pockets link soon after ten minutes at the edge of range",
	async (_, makeOf) => {
		for (let seed = 1; seed <= 5; seed++) {
			const rig = createRig(makeOf, seed);
			rig.lock("a", "b");
			const { linksAre } = await linkedPair(rig);
			for (let round = 0; round < 50; round++) {
				rig.setInRange("a", "b", true, 20);
				await rig.run(rig.ether.random.between(SECOND, 7 * SECOND));
				rig.setInRange("a", "b", false);
				await rig.run(8 * SECOND);
			}
			await rig.run(MINUTE);
			expect(rig.handset("a").processor.running()).toBe(false);
			rig.setInRange("a", "b", true);
			await linksAre(1, 45 * SECOND);
		}
	},
);

test("an idle link wakes neither pocket, drops to low power, and comes back for a file", async () => {
	const rig = createRig((name) => ({ advertises: name === "b" }));
	const { a, b } = await linkedPair(rig);
	const [pipe] = pipesOf(rig.handset("a"));
	const frames = jest.fn();
	rig.lock("a", "b");
	await rig.run(MINUTE);
	rig.ether.pipes.onFrame(frames);
	await rig.run(20 * MINUTE);
	expect(frames).not.toHaveBeenCalled();
	expect(pipe.lowPower).toBe(true);

	for (let part = 0; part < 10; part++) void b.send(patterned(8000));
	await rig.until(() => a.packets.length === 10, 15 * SECOND);
	expect(pipe.lowPower).toBe(false);
	await rig.run(MINUTE);
	expect(pipe.lowPower).toBe(true);
});

describe("when an iPhone comes on screen, a lasting link that it dialled", () => {
	async function opened(prepare) {
		const rig = createRig((name) =>
			name === "a" ? IPHONE : { failedDials: 0 },
		);
		rig.lock("a", "b");
		const { a, b } = await linkedPair(rig);
		await rig.run(5 * MINUTE);
		prepare({ rig, a, b });
		rig.handset("a").foreground.set(true);
		const sent = numbered(60).map((_, index) => patterned(400 + index));
		for (const packet of sent) {
			for (const end of [a, b]) void end.send(packet);
			await rig.run(250);
		}
		rig.lock("a");
		await rig.run(HOUR);
		for (const { packets, everUp, links } of [a, b]) {
			expect(packets).toEqual(sent);
			expect(everUp).toEqual(links);
		}
		return pipesOf(rig.handset("a")).map(({ lowPower }) => lowPower);
	}

	test("moves to a call from Android, loses nothing, and drops to low power", async () => {
		expect(await opened(() => {})).toEqual([true]);
	});

	test("stays as it is if that call fails", async () => {
		const failing = ({ rig }) =>
			Object.assign(rig.handset("b"), { failedDials: 1 });
		expect(await opened(failing)).toEqual([false]);
	});

	test.each(["a", "b"])(
		"never moves if %s holds it for a contact's",
		async (name) => {
			const keeping = ({ [name]: { scan, links } }) =>
				scan.prefer({ keep: links, measure: [], searching: false });
			expect(await opened(keeping)).toEqual([false]);
		},
	);
});

test("phones with links enough rest, and two such parties still meet", async () => {
	const rig = createRig(() => ({}));
	const [ours, theirs] = [numbered(7, "ours"), numbered(7, "theirs")];
	rig.lock(...ours, ...theirs);
	for (const party of [ours, theirs]) gather(rig, party);
	await rig.run(15 * MINUTE);
	const duty = await dutyOver(rig, ours[0], HOUR);
	expect(duty.processor).toBeLessThan(0.005);
	expect(duty.radio).toBeLessThan(0.005);

	for (const a of ours) for (const b of theirs) rig.setInRange(a, b, true);
	const pipesIn = (party: string[]) => party.map(rig.handset).flatMap(pipesOf);
	await rig.until(
		() => pipesIn(ours).some((pipe) => pipesIn(theirs).includes(pipe)),
		HOUR,
	);
});

test("pocketed iPhones that are linked only to each other still find an Android phone", async () => {
	const rig = createRig((name) => (name === "android" ? {} : IPHONE));
	const family = numbered(6);
	gather(rig, family);
	await rig.run(2 * MINUTE);
	rig.lock(...family, "android");
	await rig.run(HOUR);
	const [android] = gather(rig, ["android"], family);
	await rig.until(() => android.links.length > 0, 20 * SECOND);
});

test("every pocketed iPhone gets a turn at the only Android phone in range", async () => {
	const rig = createRig((name) => (name === "android" ? {} : IPHONE));
	rig.lock(...numbered(11), "android");
	const [, ...iphones] = gather(rig, ["android", ...numbered(11)]);
	await rig.until(
		() => iphones.every(({ everUp }) => everUp.length > 0),
		3 * MINUTE,
	);
});

test("saving the battery, a phone does less, and still meets, receives and answers", async () => {
	const rig = createRig(() => ({}));
	const setSaving = (saving: boolean) => {
		for (const name of ["a", "b"]) setConditions(rig.handset(name), { saving });
	};
	rig.lock("a", "b");
	setSaving(true);
	const { a, b } = await linkedPair(rig);
	await rig.run(2 * MINUTE);
	const saving = mAhADay(await dutyOver(rig, "a", HOUR));
	setSaving(false);
	expect(saving).toBeLessThan(mAhADay(await dutyOver(rig, "a", HOUR)) / 3);

	setSaving(true);
	void b.send(patterned(40));
	await rig.until(() => a.packets.length === 1, SECOND);
	gather(rig, ["newcomer"], ["a"]);
	await rig.until(() => a.links.length === 2);
});

test("a scan that has run all night still finds a phone that cannot dial", async () => {
	const rig = createRig(() => ({}));
	rig.lock("a", "b");
	setConditions(rig.handset("b"), { limits: ["locationOff"] });
	const [a] = gather(rig, ["a"]);
	await rig.run(8 * HOUR);
	gather(rig, ["b"], ["a"]);
	await rig.until(() => a.links.length === 1, 45 * SECOND);
});
