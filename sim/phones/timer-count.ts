import type { Timers } from "@/src/lib/timing";
import type { PhoneClock } from "@/src/platform/phone/clock";

/** The same clock, and a count of its timers that have neither fired nor been cancelled. */
export function countTimers(clock: PhoneClock): [PhoneClock, () => number] {
	let pending = 0;

	const counted =
		(start: Timers["after"]): Timers["after"] =>
		(ms, callback) => {
			let waiting = true;
			function end(): void {
				if (waiting) pending--;
				waiting = false;
			}
			pending++;
			const cancel = start(ms, () => {
				end();
				callback();
			});
			return () => {
				end();
				cancel();
			};
		};

	const { after, within, lazy } = clock;
	return [
		{
			...clock,
			after: counted(after),
			within: within && counted(within),
			lazy: { ...lazy, after: counted(lazy.after) },
		},
		() => pending,
	];
}
