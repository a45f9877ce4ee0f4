import { chatOf } from "@/sim/people";
import { setFindAllowed } from "@/src/actions/contacts";
import { discardMessage } from "@/src/actions/messages";
import { sendPosition } from "@/src/actions/points";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { encodePoint } from "@/src/protocol/point";
import { composeMessage } from "@/src/services/messages/composing";
import { getLastPointId, getPoint } from "@/src/stores/points";
import { createFamily } from "./family";

const FIX = { lat: -33.856784, lon: 151.215297, accuracy: 12 };

test("a position takes one fix, and keeps its age however late it comes and whatever the clocks say", async () => {
	const { world, parent, child, find } = await createFamily();
	const lastPoint = () =>
		parent.phone.storage.transact(async (tx) =>
			getPoint(tx, "message", (await getLastPointId(tx, find.soughtId)) ?? ""),
		);
	child.device.fix.set(FIX);
	child.device.shiftWallClock(5 * HOUR);
	world.part(parent, child);
	await sendPosition(child.phone, find.seekerId);
	await world.run(20 * MINUTE);
	world.link(parent, child);
	await world.until(lastPoint);

	const point = await lastPoint();
	expect(point).toMatchObject({ ...FIX, name: "Child" });
	expect(
		(parent.phone.lifetime.now() - (point?.takenAt ?? 0)) / MINUTE,
	).toBeCloseTo(20, 0);
	expect(child.device.counts).toMatchObject({
		positionUses: 1,
		sensorWatches: 0,
	});

	for (const { id } of await chatOf(parent, child))
		await discardMessage(parent.phone, id);
	expect(await lastPoint()).toBeNull();
});

test("with no fix, no permission or no chat, nothing is sent and the cause is named", async () => {
	const { parent, child, find } = await createFamily();
	await expect(sendPosition(child.phone, find.seekerId)).rejects.toThrow(
		"No position was found",
	);
	child.device.fix.set(FIX);
	await expect(sendPosition(child.phone, "nobody")).rejects.toThrow("consent");
	child.device.setPermission("location", "denied");
	await expect(sendPosition(child.phone, find.seekerId)).rejects.toThrow(
		"Allow precise location",
	);
	expect(await chatOf(child, parent)).toEqual([]);
	expect(child.device.counts.positionUses).toBe(1);
});

test("a point that is not on Earth is refused", async () => {
	const { world, parent, child, find } = await createFamily();
	for (const detail of [encodePoint({ ...FIX, lat: 91 }), Uint8Array.of(1, 2)])
		await child.phone.storage.transact((tx) =>
			composeMessage(child.phone, tx, find.seekerId, {
				type: "point",
				body: "",
				detail,
			}),
		);
	await world.run(5 * SECOND);
	expect(await chatOf(parent, child)).toEqual([]);
});

test.each(["Stop", "turning Find off"])(
	"%s calls off a position that is still waiting for its fix",
	async (ending) => {
		const { world, parent, child, find } = await createFamily();
		await find.start();
		jest
			.spyOn(child.phone.platform.position, "once")
			.mockImplementation(async () => {
				if (ending === "Stop") find.tap("stop");
				else await setFindAllowed(child.phone, find.seekerId, false);
				await world.run(20 * SECOND);
				return FIX;
			});
		await expect(sendPosition(child.phone, find.seekerId)).rejects.toThrow(
			"You stopped the search",
		);
		expect(await chatOf(child, parent)).toEqual([]);
	},
);
