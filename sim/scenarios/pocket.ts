import { createModelledBaseline } from "@/sim/baseline/modelled";
import {
	createModelledApp,
	type ModelledNetwork,
} from "@/sim/networks/modelled";
import {
	type Duty,
	dutyBetween,
	mAhADay,
	worstCase,
} from "@/sim/phones/energy";
import { glanceNowAndThen } from "@/sim/phones/habits";
import { RANGE_METRES } from "@/sim/phones/space";
import { ANDROID, IPHONE, type Make } from "@/sim/phones/stack";
import { medianAndWorst } from "@/sim/statistics";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { MAX_LINKS } from "@/src/transport/types";
import type { Scenario } from "./types";

const RUNS = 10;
/** A text that takes longer is counted as taking this long. */
const PATIENCE = HOUR;
const AT_THE_EDGE = 3 * MINUTE;
const JUST_INSIDE = { x: RANGE_METRES - 0.01, y: 0 };
const JUST_OUTSIDE = { x: RANGE_METRES + 0.01, y: 0 };
const ALONGSIDE = { x: 1, y: 0 };
const NIGHT = 8 * HOUR;

/** A text is written, without lighting a screen, and phone 1 walks into range. */
async function secondsToDeliver(
	app: ModelledNetwork,
	author: number,
): Promise<number> {
	const { world } = app;
	const now = world.timeline.monotonic;
	let shownAt = Number.POSITIVE_INFINITY;
	await app.text(author, 1 - author, () => {
		shownAt = now();
	});
	// Until the phone has stopped trying the text, and sleeps.
	await world.run(30 * SECOND);
	const start = now();
	await world.run(world.walk(app.handset(1), ALONGSIDE));
	while (now() < Math.min(shownAt, start + PATIENCE)) await world.run(MINUTE);
	return Math.min(shownAt - start, PATIENCE) / SECOND;
}

/** Spells in range are often too short to link, and those beyond it long enough to end a link. */
async function hoverAtTheEdge(
	{ world, handset }: ModelledNetwork,
	seed: number,
): Promise<void> {
	const random = createRandom(seed, "edge");
	await world.run(MINUTE);
	await world.run(world.walk(handset(1), JUST_OUTSIDE));
	const end = world.timeline.monotonic() + AT_THE_EDGE;
	while (world.timeline.monotonic() < end) {
		await world.run(random.between(6 * SECOND, 10 * SECOND));
		world.place(handset(1), JUST_INSIDE);
		await world.run(random.between(SECOND, 8 * SECOND));
		world.place(handset(1), JUST_OUTSIDE);
	}
}

async function meetAndReturn(
	seed: number,
	other: Make,
): Promise<{ meet: number; back: number }> {
	const app = await createModelledApp({
		seed,
		phones: 2,
		friends: [[0, 1]],
		makeOf: (phone) => (phone === 0 ? ANDROID : other),
	});
	const { world } = app;
	const author = seed % 2;
	world.place(app.handset(0), { x: 0, y: 0 });
	world.place(app.handset(1), JUST_OUTSIDE);
	for (const phone of app.phones) phone.lock();
	await world.run(HOUR + createRandom(seed, "idle").between(0, MINUTE));
	const meet = await secondsToDeliver(app, author);
	await hoverAtTheEdge(app, seed);
	const back = await secondsToDeliver(app, author);
	await world.stop();
	return { meet, back };
}

async function overNight(
	network: Pick<ModelledNetwork, "timeline" | "usage">,
): Promise<Duty> {
	const before = network.usage().slice(0, 1);
	await network.timeline.run(NIGHT);
	return dutyBetween(before, network.usage().slice(0, 1), NIGHT);
}

async function alone(seed: number): Promise<{ app: object; baseline: object }> {
	const app = await createModelledApp({ seed, phones: 1, friends: [] });
	for (const phone of app.phones) phone.lock();
	const duty = await overNight(app).finally(app.world.stop);
	const model = await createModelledBaseline(seed, app);
	return {
		app: {
			awakeAlone: duty.processor,
			mAhAlone: mAhADay(duty),
			mAhAloneAtWorst: worstCase((mAh) => mAh(duty)),
		},
		baseline: { mAhAlone: mAhADay(await overNight(model)) },
	};
}

/** One locked iPhone among Android phones that were started at different times. */
async function iphoneAmongOthers(seed: number): Promise<object> {
	const app = await createModelledApp({
		seed,
		phones: 1 + MAX_LINKS,
		friends: [],
		makeOf: (phone) => (phone === 0 ? IPHONE : ANDROID),
	});
	const { world } = app;
	const others = app.phones.slice(1);

	async function running(): Promise<number> {
		const { processor } = await overNight(app);
		if (app.liveLinks(0) === MAX_LINKS) return processor;
		throw new Error("The iPhone did not keep its links");
	}

	for (const other of others) world.link(app.handset(0), other);
	await world.run(10 * MINUTE);
	for (const phone of app.phones) phone.lock();
	const iphoneRunning = await running();
	const random = createRandom(seed, "screens");
	for (const { device } of others)
		glanceNowAndThen(world.timeline, device.foreground, random);
	const iphoneAmongUsers = await running().finally(world.stop);
	return { iphoneRunning, iphoneAmongUsers };
}

export const pocket: Scenario = {
	usage: "pocket",
	summary:
		"Two locked modelled phones meet, part and return; what idling costs",
	files: { least: 0, most: 0 },
	options: [],
	async run({ seed }) {
		const runs = [];
		for (const other of [ANDROID, IPHONE])
			for (let run = 0; run < RUNS; run++)
				runs.push(await meetAndReturn(seed * RUNS + run, other));
		const meetSeconds = medianAndWorst(runs.map(({ meet }) => meet));
		const returnSeconds = medianAndWorst(runs.map(({ back }) => back));
		const { app, baseline } = await alone(seed);
		const idling = { ...app, ...(await iphoneAmongOthers(seed)) };
		return {
			json: { app: { meetSeconds, returnSeconds, ...idling }, baseline },
			table: {
				app: {
					"meet, median s": meetSeconds.median,
					"meet, worst s": meetSeconds.worst,
					"return, median s": returnSeconds.median,
					"return, worst s": returnSeconds.worst,
					...idling,
				},
				baseline,
			},
		};
	},
};
