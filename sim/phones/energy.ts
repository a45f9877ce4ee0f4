import { DAY, HOUR } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";

/** Assumed currents, in mA. The benchmarks page gives the evidence. */
const CURRENTS = {
	processor: 30,
	/** Scanning, dialling or moving frames. */
	radio: 20,
	advert: 0.5,
	link: 1,
	lowPowerLink: 0.3,
};
type Part = keyof typeof CURRENTS;
const PARTS = Object.keys(CURRENTS) as Part[];

export const SHORTEST_WAKE = 200;

/** The milliseconds for which each part has drawn current. */
export type Usage = Record<Part, number>;
/** Each part's share of the time. Six links count as 6. */
export type Duty = Record<Part, number>;

/** Adds up a level over time. */
export class Gauge {
	private level = 0;
	private sum = 0;
	private summedAt = 0;

	constructor(private readonly timers: Timers) {}

	total(): number {
		const now = this.timers.monotonic();
		this.sum += this.level * (now - this.summedAt);
		this.summedAt = now;
		return this.sum;
	}

	set(level: number): void {
		this.total();
		this.level = level;
	}

	add(change: number): void {
		this.set(this.level + change);
	}
}

/** The mean phone's duty between two readings of the same phones, `ms` apart. */
export function dutyBetween(before: Usage[], after: Usage[], ms: number): Duty {
	const total = (readings: Usage[], part: Part): number =>
		readings.reduce((sum, usage) => sum + usage[part], 0);
	const duty = { ...CURRENTS };
	for (const part of PARTS)
		duty[part] = (total(after, part) - total(before, part)) / after.length / ms;
	return duty;
}

export function mAhADay(duty: Duty, currents = CURRENTS): number {
	const mA = PARTS.reduce((sum, part) => sum + duty[part] * currents[part], 0);
	return (mA * DAY) / HOUR;
}

/** The highest that a figure gets with each current in turn halved and doubled. */
export function worstCase(
	figure: (mAh: (duty: Duty) => number) => number,
): number {
	const variants = PARTS.flatMap((part) =>
		[0.5, 2].map((factor) => ({
			...CURRENTS,
			[part]: CURRENTS[part] * factor,
		})),
	);
	return Math.max(
		...variants.map((currents) => figure((duty) => mAhADay(duty, currents))),
	);
}
