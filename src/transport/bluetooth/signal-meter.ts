import { SECOND } from "@/src/lib/durations";
import { createAlarm, type Timers } from "@/src/lib/timing";
import type { LinkControl } from "./link-control";
import type { Connection } from "./types";

const READING_EVERY = 500;
/** However often the other end asks. */
const SHORTEST_GAP = 250;
const ASKED_FOR = 3 * SECOND;

export interface SignalMeter {
	setMeasuring(measuring: boolean): void;
	/** True while either end measures. */
	inUse(): boolean;
	asked(): void;
	told(dBm: number): void;
}

/** Only the dialler can read the signal. The other end asks for each reading, which also wakes an iPhone. */
export function createSignalMeter(
	connection: () => Connection,
	timers: Timers,
	say: (linkControl: LinkControl) => void,
	report: (dBm: number) => void,
): SignalMeter {
	const alarm = createAlarm(timers);
	let measuring = false;
	let reading = false;
	let answerOwed = false;
	let askedAt = Number.NEGATIVE_INFINITY;

	async function read(): Promise<void> {
		const { readSignal } = connection();
		if (!readSignal || reading) return;
		reading = true;
		const dBm = await readSignal().catch(() => null);
		reading = false;
		// Stacks give 0 or 127 for "unknown".
		if (dBm === null || dBm >= 0) return;
		if (answerOwed) say({ kind: "signal", dBm });
		answerOwed = false;
		if (measuring) report(dBm);
	}

	function tick(): void {
		alarm.set(READING_EVERY, tick);
		say({ kind: "measuring" });
		void read();
	}

	return {
		setMeasuring(next) {
			if (next === measuring) return;
			measuring = next;
			if (next) tick();
			else alarm.cancel();
		},
		inUse: () => measuring || timers.monotonic() - askedAt < ASKED_FOR,
		asked() {
			const now = timers.monotonic();
			if (now - askedAt < SHORTEST_GAP) return;
			askedAt = now;
			answerOwed = true;
			if (!measuring) void read();
		},
		told(dBm) {
			if (measuring && !connection().readSignal) report(dBm);
		},
	};
}
