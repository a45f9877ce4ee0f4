import { createModelledBaseline } from "@/sim/baseline/modelled";
import {
	createModelledApp,
	type ModelledNetwork,
} from "@/sim/networks/modelled";
import type { PostingNetwork } from "@/sim/networks/types";
import {
	type Duty,
	dutyBetween,
	mAhADay,
	type Usage,
	worstCase,
} from "@/sim/phones/energy";
import { glanceNowAndThen, randomPoint, wander } from "@/sim/phones/habits";
import { metresBetween, type Point, RANGE_METRES } from "@/sim/phones/space";
import { type Cue, play } from "@/sim/script";
import { deliveredShare, percentile, sum } from "@/sim/statistics";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Writable } from "@/src/lib/watchable";
import { createRandom } from "@/src/platform/node/random";
import { talk } from "./crowd";
import { planTalk, type TalkPlan } from "./crowd-plan";
import type { Scenario } from "./types";

const SETTLING = 20 * MINUTE;
const IDLE = 20 * MINUTE;
/** The square's side is this times the root of the number of phones. */
const SPACING_METRES = 6;
const WALKING = 0.3;

interface FestivalPlan extends TalkPlan {
	seed: number;
	side: number;
	places: Point[];
	walkers: number[];
}

interface Side extends PostingNetwork {
	screens: Writable<boolean>[];
	usage(): Usage[];
}

interface Measured {
	/** The mean phone's, while idle. */
	duty: Duty;
	figures: object;
}

function planFestival(seed: number, phones: number): FestivalPlan {
	const random = createRandom(seed, "festival");
	const side = SPACING_METRES * Math.sqrt(phones);
	const places = Array.from({ length: phones }, () =>
		randomPoint(side, random),
	);
	const inRange = places.map((here) =>
		places.flatMap((there, phone) =>
			there !== here && metresBetween(here, there) <= RANGE_METRES ? phone : [],
		),
	);
	const walking = Math.round(phones * WALKING);
	return {
		...planTalk(phones, (phone) => inRange[phone] ?? [], random),
		seed,
		side,
		places,
		walkers: random.shuffled(places.keys()).slice(0, walking),
	};
}

/** Both sides live the same fifty minutes, with the same screens lit. */
async function attend(
	side: Side,
	plan: FestivalPlan,
	title: string,
	whileIdle: Cue[] = [],
): Promise<Measured> {
	const random = createRandom(plan.seed, "screens");
	const stopGlancing = side.screens.map((screen) =>
		glanceNowAndThen(side.timeline, screen, random),
	);
	await play(side, { title: `${title}, settling`, duration: SETTLING });

	const before = side.usage();
	const idle = await play(side, {
		title: `${title}, idle`,
		duration: IDLE,
		cues: whileIdle,
	});
	const duty = dutyBetween(before, side.usage(), IDLE);

	for (const talker of plan.friends.flat()) {
		stopGlancing[talker]?.();
		side.screens[talker]?.set(true);
	}
	const { bytes, delays } = await talk(side, plan, `${title}, talking`);
	return {
		duty,
		figures: {
			delivered: deliveredShare(delays),
			p95Ms: percentile(delays, 0.95),
			bytes,
			idleRate: idle.bytes / plan.phones / (IDLE / SECOND),
			mAh: mAhADay(duty),
		},
	};
}

/** Cues that look into pockets during the idle time, and what they found. */
function watchPockets(
	{ phones, liveLinks }: ModelledNetwork,
	{ walkers }: FestivalPlan,
): { cues: Cue[]; figures(): object } {
	const androids = phones.filter(({ stack }) => stack.os === "android");
	const android = { screenMs: 0, pocketMs: 0, awakeInPocketMs: 0 };
	const samples = { all: 0, linkless: 0, links: 0 };

	function addTimes(sign: number): void {
		for (const { stack } of androids) {
			const { screenMs, pocketMs, awakeInPocketMs } = stack.processor.times();
			android.screenMs += sign * screenMs;
			android.pocketMs += sign * pocketMs;
			android.awakeInPocketMs += sign * awakeInPocketMs;
		}
	}

	function sample(): void {
		samples.links += sum(phones.map((_, phone) => liveLinks(phone)));
		for (const walker of walkers) {
			if (phones[walker]?.device.foreground.get()) continue;
			samples.all++;
			if (liveLinks(walker) === 0) samples.linkless++;
		}
	}

	const seconds = IDLE / SECOND;
	return {
		cues: [
			{ at: 0, act: () => addTimes(-1) },
			...Array.from({ length: seconds }, (_, second) => ({
				at: second * SECOND,
				act: sample,
			})),
			{ at: IDLE, act: () => addTimes(1) },
		],
		figures: () => ({
			linkless: samples.linkless / samples.all,
			awake:
				(android.screenMs + android.awakeInPocketMs) /
				(android.screenMs + android.pocketMs),
			awakeInPocket: android.awakeInPocketMs / android.pocketMs,
			links: samples.links / seconds / phones.length,
		}),
	};
}

async function measureApp(
	app: ModelledNetwork,
	plan: FestivalPlan,
): Promise<Measured> {
	const { world, phones, handset } = app;
	const random = createRandom(plan.seed, "walks");
	const pockets = watchPockets(app, plan);
	const screens = phones.map(({ device }) => device.foreground);
	for (const [phone, at] of plan.places.entries())
		world.place(handset(phone), at);
	for (const walker of plan.walkers)
		wander(world, handset(walker), plan.side, random);
	const { duty, figures } = await attend(
		{ ...app, screens },
		plan,
		"app",
		pockets.cues,
	).finally(world.stop);
	return { duty, figures: { ...figures, ...pockets.figures() } };
}

export const festival: Scenario = {
	usage: "festival [--phones N]",
	summary:
		"Pairs talk across a moving crowd of modelled phones, 100 unless told",
	files: { least: 0, most: 0 },
	options: ["phones"],
	async run({ seed, phones = 100 }) {
		const plan = planFestival(seed, phones);
		const network = await createModelledApp(plan);
		const app = await measureApp(network, plan);
		const model = await createModelledBaseline(seed, network);
		const baseline = await attend(model, plan, "baseline");

		const mAhRatioAtWorst = worstCase(
			(mAh) => mAh(app.duty) / mAh(baseline.duty),
		);
		const figures = {
			app: { ...app.figures, mAhRatioAtWorst },
			baseline: baseline.figures,
		};
		const duty = { app: app.duty, baseline: baseline.duty };
		return { json: { phones, ...figures, duty }, table: figures };
	},
};
