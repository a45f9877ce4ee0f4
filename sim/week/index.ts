import { createActivity } from "@/sim/activity";
import { intercept, nameOf } from "@/sim/forging";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import { showProgress } from "@/sim/progress";
import { type Handset, isUsable, type World } from "@/sim/world";
import { HANDLERS } from "@/src/inbound/handlers";
import { DAY, HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { FAREWELL_LIFETIME, INVITATION_LIFETIME } from "@/src/rules/groups";
import { FATAL, mend, SURVIVABLE } from "./faults";
import type { CarriedPhone, Fleet } from "./fleet";
import { formHousehold, gather, type Household } from "./households";
import { audit, keepLedger } from "./ledger";
import { collectionsMadeBy, WAITING_FILES, watchLeftovers } from "./leftovers";

const HOUSEHOLD_SIZE = 4;
const HOURS_OUT = 12;
const EVENING = 3 * HOUR;
const TURNS_AN_HOUR = 4;
const FAULTS_A_TURN = 0.08;
const PAUSES = [0, 30, 200, 3 * SECOND, MINUTE];
const CHILD = { birthDate: "2011-01-01", mode: "protected" } as const;

interface Plan extends Record<"seed" | "phones" | "days", number> {
	createFleet(seed: number): Fleet;
}

interface Week {
	/** How often each deed was done. */
	deeds: Record<string, number>;
	/** How many of each payload were accepted, by its code and source. */
	payloads: Record<string, number>;
	faults: number;
	received: number;
	problems: Record<"lost" | "doubled" | "stuck" | "leftovers", string[]>;
}

/** For longer than anything waits. The phones sleep through most of it, which spares thousands of rotations. */
async function rest(
	world: World,
	everyone: readonly CarriedPhone[],
): Promise<void> {
	// On screen, as when they were first measured.
	for (const handset of everyone) handset.takeOut();
	const longestWait = INVITATION_LIFETIME + FAREWELL_LIFETIME;
	for (let left = longestWait + 6 * DAY; left > 0; left -= DAY)
		for (const asleep of [true, false]) {
			for (const { device } of everyone) device.setSuspended(asleep);
			await world.run(asleep ? DAY : HOUR);
		}
}

async function live({
	seed,
	phones,
	days,
	createFleet,
}: Plan): Promise<Omit<Week, "payloads">> {
	const fleet = createFleet(seed);
	const { world } = fleet;
	const random = createRandom(seed, "week");
	const everyone: CarriedPhone[] = [];
	const searches: ((people: number) => string[])[] = [];
	const neverKilled = (handset: CarriedPhone): boolean =>
		everyone.indexOf(handset) % 2 === 0;
	for (let at = 1; at <= phones; at++) {
		const [handset, collections] = await collectionsMadeBy(() =>
			fleet.addPhone(`Phone ${at}`, at % 7 === 0 ? CHILD : {}),
		);
		everyone.push(handset);
		keepLedger(handset);
		await world.run(HOUR);
		searches.push(
			watchLeftovers(handset, neverKilled(handset) ? collections : []),
		);
	}
	const households: Household[] = [];
	for (const [at, owner] of everyone.entries())
		if (at % HOUSEHOLD_SIZE === 0)
			households.push(
				await formHousehold(
					world,
					owner,
					everyone.slice(at + 1, at + HOUSEHOLD_SIZE),
				),
			);

	const homeOf = (person: Handset): Household | undefined =>
		households.find(({ members }) => members.includes(person));
	const kin = new Map(
		households.map((home) => [home, [home.groupId, ...home.members.map(idOf)]]),
	);
	const activity = createActivity({ world, random, everyone });
	let faults = 0;

	async function spendHourOut(): Promise<void> {
		const end = world.timeline.monotonic() + HOUR;
		gather(world, everyone, () => random.between(0, households.length));
		for (const handset of everyone) handset.resumeHabits();
		for (let turn = 0; turn < TURNS_AN_HOUR * phones; turn++) {
			const actor = random.pick(everyone);
			if (random.fraction() < FAULTS_A_TURN) {
				faults++;
				random.pick(
					neverKilled(actor) ? SURVIVABLE : [...SURVIVABLE, ...FATAL, ...FATAL],
				)(actor, random, fleet);
			}
			const home = homeOf(actor);
			if (isUsable(actor)) actor.takeOut();
			await world.run(random.pick(PAUSES));
			if (isUsable(actor))
				await activity.takeTurn(actor, home && kin.get(home));
			actor.putAway();
		}
		await mend(fleet, everyone);
		await world.run(end - world.timeline.monotonic());
	}

	for (let hour = 1; hour <= days * HOURS_OUT; hour++) {
		showProgress("week", hour / (days * HOURS_OUT + 1));
		await spendHourOut();
		if (hour % HOURS_OUT > 0) continue;
		gather(world, everyone, homeOf);
		await world.run(EVENING);
		for (const handset of everyone) handset.leaveAlone();
		await world.run(DAY - HOURS_OUT * HOUR - EVENING);
	}
	gather(world, everyone, (person) => person);
	await rest(world, everyone);

	everyone.forEach(inspectDisk);
	const { received, lost, doubled } = audit(households);
	const stuck = everyone.flatMap((handset) =>
		valuesOn(
			handset,
			`SELECT '${handset.name}: ' || type FROM messages WHERE state = 'queued' AND id NOT IN (SELECT attachments.id FROM ${WAITING_FILES})`,
		),
	);
	const leftovers = searches.flatMap((search) => search(phones));
	await world.stop();
	return {
		deeds: activity.done,
		faults,
		received,
		problems: { lost, doubled, stuck, leftovers },
	};
}

/** People mingle by day among faults and go home at night. Then each phone rests alone, and is searched. */
export async function liveWeek(plan: Plan): Promise<Week> {
	const payloads = Object.fromEntries(
		HANDLERS.map((each) => [nameOf(each), 0]),
	);
	const stopCounting = intercept((handle, handler) => async (...arrival) => {
		const accepted = await handle(...arrival);
		const name = nameOf(handler);
		if (accepted) payloads[name] = (payloads[name] ?? 0) + 1;
		return accepted;
	});
	return { ...(await live(plan).finally(stopCounting)), payloads };
}
