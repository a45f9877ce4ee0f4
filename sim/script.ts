import { MINUTE } from "@/src/lib/durations";
import type { Network, Pair } from "./networks/types";
import { showProgress } from "./progress";

/** Something that happens, in milliseconds from the script's start. */
export interface Cue {
	at: number;
	act(): unknown;
}

export interface PlannedText {
	at: number;
	pair: Pair;
}

export interface Script {
	/** Names it in the progress line. */
	title: string;
	duration: number;
	texts?: readonly PlannedText[];
	cues?: readonly Cue[];
}

export interface Outcome {
	bytes: number;
	/** For each text, milliseconds until it showed, or null. */
	delays: (number | null)[];
}

export async function play(
	network: Network,
	{ title, duration, texts = [], cues = [] }: Script,
): Promise<Outcome> {
	const { monotonic, run } = network.timeline;
	const start = monotonic();
	const bytesBefore = network.bytes();
	const delays: Outcome["delays"] = texts.map(() => null);
	const sendings = texts.map(
		({ at, pair }, index): Cue => ({
			at,
			act: () =>
				network.text(...pair, () => {
					delays[index] = monotonic() - start - at;
				}),
		}),
	);

	async function runTo(at: number): Promise<void> {
		do {
			await run(Math.min(start + at - monotonic(), MINUTE));
			showProgress(title, (monotonic() - start) / duration);
		} while (monotonic() < start + at);
	}

	for (const { at, act } of [...cues, ...sendings].sort(
		(a, b) => a.at - b.at,
	)) {
		await runTo(at);
		await act();
	}
	await runTo(duration);
	return { bytes: network.bytes() - bytesBefore, delays: [...delays] };
}
