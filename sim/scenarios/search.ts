import {
	createModelledApp,
	type ModelledNetwork,
} from "@/sim/networks/modelled";
import { idOf } from "@/sim/people";
import { dutyBetween, mAhADay } from "@/sim/phones/energy";
import { glanceNowAndThen } from "@/sim/phones/habits";
import { RANGE_METRES } from "@/sim/phones/space";
import { ANDROID, IPHONE, usageOf } from "@/sim/phones/stack";
import type { ModelledPhone, PhoneWorld } from "@/sim/phones/world";
import { showProgress } from "@/sim/progress";
import { medianAndWorst } from "@/sim/statistics";
import { setFindAllowed } from "@/src/actions/contacts";
import { endSearch, startSearch } from "@/src/actions/find";
import { DAY, MINUTE, SECOND } from "@/src/lib/durations";
import { mapInTurn } from "@/src/lib/timing";
import { createRandom } from "@/src/platform/node/random";
import { LIVE_LASTS } from "@/src/rules/find";
import type { Scenario } from "./types";

const RUNS = 5;
/** The seeker's system, then the sought person's. */
const PAIRINGS = [
	[ANDROID, ANDROID],
	[ANDROID, IPHONE],
	[IPHONE, ANDROID],
	[IPHONE, IPHONE],
];
/** A search that takes longer is counted as taking this long. */
const PATIENCE = 5 * MINUTE;
const COST_MEASURED_FOR = 15 * MINUTE;
const CENTRE = { x: 0, y: 0 };
const PASSING_METRES = 10;
/** From here, nobody in the crowd is in range. */
const OUTSIDE_METRES = 2 * RANGE_METRES + 5;

export interface Couple {
	world: PhoneWorld;
	seeker: ModelledPhone;
	sought: ModelledPhone;
	/** Takes the seeker out of everyone's range. */
	goHome(): void;
}

/** A couple of each pairing. The sought stand pocketed at the centre, with `others` spread over their range. */
export async function gatherCrowd(
	seed: number,
	others: number,
): Promise<{ app: ModelledNetwork; couples: Couple[] }> {
	const makes = PAIRINGS.flat();
	const app = await createModelledApp({
		seed,
		phones: makes.length + others,
		friends: PAIRINGS.map((_, index) => [2 * index, 2 * index + 1]),
		makeOf: (phone) => makes[phone] ?? (phone % 2 ? IPHONE : ANDROID),
	});
	const { world, phones } = app;
	const couples = PAIRINGS.flatMap((_, index): Couple[] => {
		const [seeker, sought] = phones.slice(2 * index);
		if (!seeker || !sought) return [];
		const goHome = (): void =>
			world.place(seeker, { x: 1000 * (index + 1), y: 0 });
		return [{ world, seeker, sought, goHome }];
	});
	for (const { seeker, sought } of couples) {
		world.link(seeker, sought);
		await setFindAllowed(sought.phone, idOf(seeker), true);
	}
	await world.run(MINUTE);

	const random = createRandom(seed, "search");
	for (const { seeker, sought, goHome } of couples) {
		world.part(seeker, sought);
		world.place(sought, CENTRE);
		goHome();
		for (const phone of [seeker, sought]) phone.lock();
	}
	for (const other of phones.slice(makes.length)) {
		const metres = RANGE_METRES * Math.sqrt(random.fraction());
		const angle = 2 * Math.PI * random.fraction();
		world.place(other, {
			x: metres * Math.cos(angle),
			y: metres * Math.sin(angle),
		});
		glanceNowAndThen(world.timeline, other.device.foreground, random);
	}
	return { app, couples };
}

async function begin({ seeker, sought }: Couple): Promise<void> {
	seeker.open();
	await startSearch(seeker.phone, idOf(sought));
}

async function finish({
	world,
	seeker,
	sought,
	goHome,
}: Couple): Promise<void> {
	seeker.open();
	await endSearch(seeker.phone, idOf(sought));
	await world.run(5 * SECOND);
	goHome();
	seeker.lock();
}

/** Starts the searches, and leaves them in pockets until they have only to wait. */
export async function leaveWaiting(
	world: PhoneWorld,
	couples: Couple[],
): Promise<void> {
	await mapInTurn(couples, begin);
	await world.run(SECOND);
	for (const { seeker } of couples) seeker.lock();
	await world.run(LIVE_LASTS + MINUTE);
}

/** Whether the pocketed seeker's phone sounds while they walk past. */
export async function walkPast(couple: Couple): Promise<boolean> {
	const { world, seeker, sought } = couple;
	world.place(seeker, { x: -OUTSIDE_METRES, y: PASSING_METRES });
	await world.run(world.walk(seeker, { x: OUTSIDE_METRES, y: PASSING_METRES }));
	const alerted = seeker.device.noticeHistory.some(
		({ route, quiet }) => route === `/find/${idOf(sought)}` && !quiet,
	);
	await finish(couple);
	return alerted;
}

async function secondsToLevel(couple: Couple): Promise<number> {
	const { world, seeker, sought } = couple;
	const { tracking } = seeker.phone.find.seeking;
	const start = world.timeline.monotonic();
	const taken = (): number => world.timeline.monotonic() - start;
	while (
		(tracking.get().get(idOf(sought))?.level ?? "none") === "none" &&
		taken() < PATIENCE
	)
		await world.run(SECOND / 10);
	const seconds = taken() / SECOND;
	await finish(couple);
	return seconds;
}

/** The seeker walks up with Find open. Timed from when the two come into range. */
export async function walkUp(couple: Couple): Promise<number> {
	const { world, seeker } = couple;
	world.place(seeker, { x: -OUTSIDE_METRES, y: 0 });
	await begin(couple);
	await world.run(world.walk(seeker, { x: -RANGE_METRES, y: 0 }));
	world.walk(seeker, { x: -PASSING_METRES, y: 0 });
	return secondsToLevel(couple);
}

/** The seeker has stood in range for a while. Timed from the start of the search. */
export async function startInRange(couple: Couple): Promise<number> {
	couple.world.place(couple.seeker, { x: PASSING_METRES, y: 0 });
	await couple.world.run(2 * MINUTE);
	await begin(couple);
	return secondsToLevel(couple);
}

type Cost = Record<string, number>;

/** The first seeker, pocketed in the crowd, searches for someone who has left. Then the same with no search. */
async function costOfWaiting(
	app: ModelledNetwork,
	couple: Couple,
): Promise<Cost> {
	const { world, seeker, sought } = couple;

	async function measure(
		spell = () => world.run(COST_MEASURED_FOR),
	): Promise<Record<"rate" | "mAh" | "days", number>> {
		const [start, bytes, before] = [
			world.timeline.monotonic(),
			app.bytes(),
			usageOf(seeker.stack),
		];
		await spell();
		const ms = world.timeline.monotonic() - start;
		return {
			rate: (app.bytes() - bytes) / app.phones.length / (ms / SECOND),
			mAh: mAhADay(dutyBetween([before], [usageOf(seeker.stack)], ms)),
			days: ms / DAY,
		};
	}

	world.place(seeker, CENTRE);
	world.place(sought, { x: -1000, y: 0 });
	await world.run(MINUTE);
	const live = await measure(() => leaveWaiting(world, [couple]));
	const waiting = await measure();
	await finish({ ...couple, goHome() {} });
	await world.run(MINUTE);
	const idle = await measure();
	return {
		liveRate: live.rate,
		waitingRate: waiting.rate,
		idleRate: idle.rate,
		mAhOfLiveSpell: live.mAh * live.days,
		mAhWaiting: waiting.mAh,
		mAhIdle: idle.mAh,
	};
}

export const search: Scenario = {
	usage: "search [--phones N]",
	summary:
		"Finding a pocketed contact among N other modelled phones, 100 unless told",
	files: { least: 0, most: 0 },
	options: ["phones"],
	async run({ seed, phones = 100 }) {
		const alerts: boolean[] = [];
		const walks: number[] = [];
		const starts: number[] = [];
		const cost: Cost = {};
		for (let run = 0; run < RUNS; run++) {
			const { app, couples } = await gatherCrowd(seed * RUNS + run, phones);
			await leaveWaiting(app.world, couples);
			alerts.push(...(await mapInTurn(couples, walkPast)));
			walks.push(...(await mapInTurn(couples, walkUp)));
			starts.push(...(await mapInTurn(couples, startInRange)));
			for (const couple of couples.slice(0, 1))
				for (const [name, value] of Object.entries(
					await costOfWaiting(app, couple),
				))
					cost[name] = (cost[name] ?? 0) + value / RUNS;
			await app.world.stop();
			showProgress("searching", (run + 1) / RUNS);
		}
		const levelSeconds = medianAndWorst(walks);
		const startSeconds = medianAndWorst(starts);
		const passBy = alerts.filter(Boolean).length / alerts.length;
		return {
			json: {
				phones,
				app: { levelSeconds, passBy, startSeconds, ...cost },
				runs: { alerts, levelSeconds: walks, startSeconds: starts },
			},
			table: {
				app: {
					"level, median s": levelSeconds.median,
					"level, worst s": levelSeconds.worst,
					passBy,
					"start, median s": startSeconds.median,
					"start, worst s": startSeconds.worst,
					...cost,
				},
			},
		};
	},
};
