import { createBaseline } from "@/sim/baseline";
import { createApp } from "@/sim/networks/app";
import type { Network, Pair } from "@/sim/networks/types";
import { type Outcome, play } from "@/sim/script";
import { SECOND } from "@/src/lib/durations";
import { measureFiles, timeAppFile, timeBaselineFile } from "./pair-files";
import type { Scenario } from "./types";

export const THE_TWO: Pair = [0, 1];
const OTHER_CONTACTS = 10;
/** Long enough for either side to fall quiet, and over before the baseline's next announce. */
const STEP = 6 * SECOND;

export function playMeeting(network: Network): Promise<Outcome> {
	const cues = [{ at: 0, act: () => network.setInRange(THE_TWO, true) }];
	return play(network, { title: "meeting", duration: STEP, cues });
}

export async function playText(
	network: Network,
): Promise<{ bytes: number; delay: number }> {
	const texts = [{ at: 0, pair: THE_TWO }];
	const {
		bytes,
		delays: [delay],
	} = await play(network, { title: "text", duration: STEP, texts });
	if (!delay) throw new Error("A text between two neighbours did not arrive");
	return { bytes, delay };
}

async function measureTexting(network: Network): Promise<object> {
	return {
		meetBytes: (await playMeeting(network)).bytes,
		textBytes: (await playText(network)).bytes,
	};
}

export const pair: Scenario = {
	usage: "pair",
	summary: "Two verified contacts meet, talk and send a file",
	files: { least: 0, most: 0 },
	options: [],
	async run({ seed }) {
		const others = Array.from(
			{ length: 2 * OTHER_CONTACTS },
			(_, other): Pair => [other % 2, other + 2],
		);
		const app = await createApp({
			seed,
			phones: others.length + 2,
			friends: [THE_TWO, ...others],
		});
		const figures = {
			app: {
				...(await measureTexting(app)),
				...(await measureFiles((rate) => timeAppFile(app, THE_TWO, rate))),
			},
			baseline: {
				...(await measureTexting(createBaseline(seed))),
				...(await measureFiles(timeBaselineFile)),
			},
		};
		await app.world.stop();
		return { json: figures, table: figures };
	},
};
