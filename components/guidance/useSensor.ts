import { useEffect, useState } from "react";
import { usePhone } from "@/hooks/usePhone";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";

interface Sensed<Reading> {
	/** Null before the first reading, and once the last is no longer fresh. */
	reading: Reading | null;
	/** There was a reading, and it has gone stale. */
	lost: boolean;
}

const NOTHING = { reading: null, lost: false };

/** Runs a sensor while `on`. A sensor that fails just falls silent, so each reading counts only for `freshFor`. */
export function useSensor<Reading>(
	on: boolean,
	watch: (listener: (reading: Reading) => void) => Unsubscribe,
	freshFor: number,
): Sensed<Reading> {
	const { clock } = usePhone().platform;
	const [sensed, setSensed] = useState<Sensed<Reading>>(NOTHING);
	useEffect(() => {
		if (!on) return;
		const lapse = createAlarm(clock);
		const stop = watch((reading) => {
			setSensed({ reading, lost: false });
			lapse.set(freshFor, () => setSensed({ reading: null, lost: true }));
		});
		return () => {
			stop();
			lapse.cancel();
			setSensed(NOTHING);
		};
	}, [on, watch, freshFor, clock]);
	return sensed;
}
