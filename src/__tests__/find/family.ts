import { addInPerson, idOf } from "@/sim/people";
import { createWorld, type Handset, type World } from "@/sim/world";
import { setFindAllowed } from "@/src/actions/contacts";
import { setRinging, startSearch } from "@/src/actions/find";
import { SECOND } from "@/src/lib/durations";
import { getSearch } from "@/src/stores/find";

let world: World;
afterEach(() => world.stop());

/** One seeker's dealings with one sought phone. */
export async function allowSeeker(seeker: Handset, sought: Handset) {
	await addInPerson(world, seeker, sought);
	const seekerId = idOf(seeker);
	const soughtId = idOf(sought);
	await setFindAllowed(sought.phone, seekerId, true);
	world.air.setSignal(seeker.name, sought.name, -60);
	await world.run(SECOND);
	const find = {
		seekerId,
		soughtId,
		live: () => seeker.phone.find.seeking.tracking.get().get(soughtId),
		row: () => seeker.phone.storage.transact((tx) => getSearch(tx, soughtId)),
		outcome: async () => (await find.row())?.outcome,
		notice: () => sought.device.notices.get(`find-${seekerId}`),
		/** The titles of the notifications that sounded on each phone since the last call. */
		sounded: () =>
			[seeker, sought].map(({ device }) =>
				device.noticeHistory
					.splice(0)
					.filter(({ quiet }) => !quiet)
					.map(({ title }) => title.replace(/\p{Cf}/gu, "")),
			),
		tap: (action: "here" | "stop" | "silence" | "open") =>
			sought.device.tapNotice(`find-${seekerId}`, action),
		async start() {
			await startSearch(seeker.phone, soughtId);
			await world.run(2 * SECOND);
		},
		async ring(on = true) {
			await setRinging(seeker.phone, soughtId, on);
			await world.run(SECOND);
		},
	};
	return find;
}

/** A parent, and a child in protected mode whose app is in the background. */
export async function createFamily() {
	world = createWorld();
	const parent = await world.addPhone("Parent");
	const child = await world.addPhone("Child", {
		birthDate: "2011-03-02",
		mode: "protected",
		listed: false,
	});
	const find = await allowSeeker(parent, child);
	child.device.foreground.set(false);
	find.sounded();
	return { world, parent, child, find };
}
