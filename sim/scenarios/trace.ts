import { writeFileSync } from "node:fs";
import { createBaseline } from "@/sim/baseline";
import { createModelledBaseline } from "@/sim/baseline/modelled";
import { drawDeliveryChart } from "@/sim/chart";
import { createApp } from "@/sim/networks/app";
import { createPerfectFlooding } from "@/sim/networks/flooding";
import { createModelledApp } from "@/sim/networks/modelled";
import type { Network } from "@/sim/networks/types";
import { glanceNowAndThen } from "@/sim/phones/habits";
import { type Cue, play } from "@/sim/script";
import { type Delays, deliveredShare } from "@/sim/statistics";
import { HOUR, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { type Recording, readRecording } from "./recording";
import type { Scenario } from "./types";

const CENSUSES = 100;

interface Figures {
	/** In seconds. */
	arrivals: Delays;
	bytes: number;
	/** The most packets that all phones together held for others at any census. */
	peakCopies: number;
}

async function measure(
	network: Network,
	{ duration, contacts, texts }: Recording,
	title: string,
): Promise<Figures> {
	const censuses: number[] = [];
	const cues = contacts.flatMap(({ pair, from, until }): Cue[] => [
		{ at: from, act: () => network.setInRange(pair, true) },
		{ at: until, act: () => network.setInRange(pair, false) },
	]);
	for (let census = 1; census <= CENSUSES; census++)
		cues.push({
			at: Math.floor((duration * census) / CENSUSES),
			act: async () => censuses.push(await network.carried()),
		});
	const { bytes, delays } = await play(network, {
		title,
		duration,
		texts,
		cues,
	});
	return {
		arrivals: delays.map((delay) => delay && delay / SECOND),
		bytes,
		peakCopies: Math.max(...censuses),
	};
}

function shares(arrivals: Delays): object {
	return {
		delivered: deliveredShare(arrivals),
		"within 2 h": deliveredShare(arrivals, (2 * HOUR) / SECOND),
	};
}

function summarise({ arrivals, ...cost }: Figures): object {
	return { ...shares(arrivals), ...cost };
}

type Sides = Record<"app" | "baseline", Figures>;

async function onIdealRadio(
	seed: number,
	recording: Recording,
): Promise<Sides> {
	const app = await createApp({ seed, ...recording });
	return {
		app: await measure(app, recording, "app").finally(app.world.stop),
		baseline: await measure(createBaseline(seed), recording, "baseline"),
	};
}

async function onModelledPhones(
	seed: number,
	recording: Recording,
): Promise<Sides> {
	const network = await createModelledApp({ seed, ...recording });
	const { timeline, phones, world } = network;
	const random = createRandom(seed, "screens");
	for (const { device } of phones)
		glanceNowAndThen(timeline, device.foreground, random);
	const app = await measure(network, recording, "app").finally(world.stop);
	const model = await createModelledBaseline(seed, network);
	return { app, baseline: await measure(model, recording, "baseline") };
}

export const trace: Scenario = {
	usage:
		"trace CONTACTS [MESSAGES] [--modelled] [--adoption PERCENT] [--chart FILE.svg]",
	summary: 'Texts ("t from to") ride on recorded meetings ("t a b")',
	files: { least: 1, most: 2 },
	options: ["chart", "modelled", "adoption"],
	async run({
		seed,
		files: [contacts = "", messages],
		chart,
		modelled,
		adoption = 100,
	}) {
		const recording = readRecording(
			contacts,
			messages,
			createRandom(seed, "messages"),
			adoption / 100,
		);
		const compare = modelled ? onModelledPhones : onIdealRadio;
		const { app, baseline } = await compare(seed, recording);
		const { arrivals } = await measure(
			createPerfectFlooding(),
			recording,
			"flooding",
		);
		if (chart)
			writeFileSync(
				chart,
				drawDeliveryChart({
					flooding: arrivals,
					app: app.arrivals,
					baseline: baseline.arrivals,
				}),
			);
		return {
			json: { app, baseline, flooding: { arrivals } },
			table: {
				app: summarise(app),
				baseline: summarise(baseline),
				flooding: shares(arrivals),
			},
		};
	},
};
