import { IPHONE, pipesOf, setConditions } from "@/sim/phones/stack";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { advertHint } from "@/src/protocol/ids";
import { createRig, gather, numbered } from "./rig";

/** A pocketed iPhone in a crowd has heard of a newcomer, and is not linked to it. That iPhone then changes its ID, but not its address. */
async function heardUnderAnEarlierHint() {
	const rig = createRig((name) => (name.startsWith("s") ? IPHONE : {}));
	const crowd = ["sought", ...numbered(14)];
	const [sought] = gather(rig, crowd);
	await rig.run(MINUTE);
	rig.lock(...crowd);
	// It only answers, so any link is the pocketed phone's doing.
	setConditions(rig.handset("seeker"), { limits: ["locationOff"] });
	const [seeker] = gather(rig, ["seeker"], crowd);
	const want = (...wanted) =>
		sought.scan.prefer({ keep: [], measure: [], searching: false, wanted });
	want(rig.ether.random.bytes(6));
	await rig.run(5 * SECOND);
	want();
	await rig.run(MINUTE);
	const { address } = rig.handset("seeker");
	const id = rig.ether.random.bytes(8);
	seeker.transport.advertise(id);
	await rig.run(SECOND);
	const connected = () =>
		pipesOf(rig.handset("sought")).some(({ answerer, dialler }) =>
			[answerer, dialler].includes(rig.handset("seeker")),
		);
	expect([connected(), rig.ether.addressOf(rig.handset("seeker"))]).toEqual([
		false,
		address,
	]);
	return { rig, want, hint: advertHint(id), connected };
}

test("a pocketed iPhone reaches a wanted phone that it will not hear of again, and keeps the link", async () => {
	const { rig, want, hint, connected } = await heardUnderAnEarlierHint();
	const { counts, processor } = rig.handset("sought");
	const dials = counts.dials;
	for (let request = 0; request < 10; request++) {
		processor.wake();
		want(hint);
		await rig.run(4 * SECOND);
	}
	expect(connected()).toBe(true);
	expect(counts.dials - dials).toBeGreaterThan(1);
	await rig.run(MINUTE);
	expect(connected()).toBe(true);
});

test("a dial to a phone that is no longer wanted is withdrawn", async () => {
	const { rig, want, hint, connected } = await heardUnderAnEarlierHint();
	rig.setInRange("sought", "seeker", false);
	for (let request = 0; request < 6; request++) {
		rig.handset("sought").processor.wake();
		want(hint);
		await rig.run(4 * SECOND);
	}
	want();
	rig.setInRange("sought", "seeker", true);
	for (let second = 0; second < 20; second++) {
		await rig.run(SECOND);
		expect(connected()).toBe(false);
	}
});

test("an iPhone finds a pocketed iPhone in a crowd, though it knew it under an earlier ID", async () => {
	const rig = createRig((name) => (name.startsWith("s") ? IPHONE : {}));
	rig.lock("sought");
	const [seeker, sought] = gather(rig, ["seeker", "sought"]);
	await rig.until(() => seeker.links.length === 1, MINUTE);
	rig.setInRange("seeker", "sought", false);
	// Only the seeker is in their range, and none of them has been tried yet.
	const crowd = numbered(30);
	rig.lock(...crowd);
	for (const name of crowd) gather(rig, [name]);
	await rig.run(MINUTE);
	const id = rig.ether.random.bytes(8);
	sought.transport.advertise(id);
	setConditions(rig.handset("sought"), { limits: ["locationOff"] });
	await rig.run(SECOND);

	const wanted = [advertHint(id)];
	seeker.scan.prefer({ keep: [], measure: [], searching: true, wanted });
	for (const name of [...crowd, "sought"]) rig.setInRange("seeker", name, true);
	await rig.run(10 * SECOND);
	expect(sought.links).toHaveLength(1);
});
