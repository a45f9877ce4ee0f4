import { idOf } from "@/sim/people";
import { markSafe, raiseSos } from "@/src/actions/sos";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { getOwnSosSummary } from "@/src/stores/own-sos";
import { getPoint } from "@/src/stores/points";
import { pointTitle } from "@/src/text/guidance";
import { read, verifiedPair } from "../support/scene";
import { alertsOn, FIX, feedOf, post } from "./square";

const SOS = { status: "help", audience: "verified", withPosition: true };
const ELSEWHERE = { ...FIX, lat: 51.6 };
const sosPoint = (reader, author) =>
	read(reader, getPoint, "sos", idOf(author));

test("a position follows with the first fix while the app is on screen, also after a restart, and only once", async () => {
	const { world, a, b } = await verifiedPair();
	const { counts, fix, foreground, setPermission } = a.device;
	await raiseSos(a.phone, SOS);
	await world.run(10 * MINUTE);
	expect(await read(a, getOwnSosSummary)).toMatchObject({
		locating: true,
		hasPoint: false,
		reached: 1,
	});
	await a.restart();
	foreground.set(false);
	fix.set(FIX);
	await world.run(MINUTE);
	setPermission("location", "denied");
	foreground.set(true);
	await world.settle();
	expect([await sosPoint(b, a), counts.sensorWatches]).toEqual([null, 0]);

	setPermission("location", "granted");
	await world.settle();
	fix.set(ELSEWHERE);
	await world.settle();
	expect(await sosPoint(b, a)).toMatchObject(FIX);
	expect(await read(a, getOwnSosSummary)).toMatchObject({
		locating: false,
		hasPoint: true,
		reached: 1,
	});
	expect([alertsOn(b).length, counts.sensorWatches]).toEqual([1, 0]);
});

test("a rough first fix is followed by a better one", async () => {
	const { world, a, b } = await verifiedPair();
	jest.spyOn(a.phone.platform.position, "once").mockResolvedValue(FIX);
	a.device.fix.set({ ...ELSEWHERE, accuracy: 1400 });
	await raiseSos(a.phone, SOS);
	await world.settle();
	expect(await sosPoint(b, a)).toMatchObject(FIX);
});

test.each([
	["I'm safe", markSafe],
	[
		"an update without it",
		(phone) => raiseSos(phone, { ...SOS, withPosition: false }),
	],
])("after %s, the position is gone and no other follows", async (_, end) => {
	const { world, a, b } = await verifiedPair();
	for (const fix of [FIX, null]) {
		a.device.fix.set(fix);
		await raiseSos(a.phone, SOS);
		await world.settle();
	}
	await end(a.phone);
	a.device.fix.set(ELSEWHERE);
	await world.settle();
	expect([await sosPoint(b, a), a.device.counts.sensorWatches]).toEqual([
		null,
		0,
	]);
});

test("updates with no GPS keep the last position and its age, until a new one comes", async () => {
	const { world, a, b } = await verifiedPair();
	a.device.fix.set(FIX);
	for (const status of ["help", "stuck", "injured"]) {
		await raiseSos(a.phone, { ...SOS, status });
		await world.run(HOUR);
		a.device.fix.set(null);
	}
	const kept = await sosPoint(b, a);
	expect(kept).toMatchObject(FIX);
	expect((b.phone.lifetime.now() - kept.takenAt) / HOUR).toBeCloseTo(3);

	a.device.fix.set(ELSEWHERE);
	await world.settle();
	const fresh = await sosPoint(b, a);
	expect(fresh).toMatchObject(ELSEWHERE);
	expect(b.phone.lifetime.now() - fresh.takenAt).toBeLessThan(MINUTE);
});

test("a point has the meeting point's name only if its author stood there", async () => {
	const { world, a, b } = await verifiedPair();
	const where = { place: "Red Cross tent", withPosition: true };
	a.device.fix.set(FIX);
	await post(a, "Come here", { ...where, type: "offer", atPlace: true });
	await post(a, "Meet me there", { ...where, type: "need" });
	await raiseSos(a.phone, { ...SOS, ...where });
	await world.settle();
	const titleOf = async (type) =>
		pointTitle(await read(b, getPoint, "post", (await feedOf(b, type))[0].id));
	expect(await titleOf("offer")).toBe("Red Cross tent");
	expect(await titleOf("need")).toBe("Where it was posted");
	expect(await sosPoint(b, a)).toMatchObject({ name: "A" });
});
