import { useEffect, useRef } from "react";
import { type Haptic, playHaptic } from "@/hooks/useHaptic";

/** What reaching each warmth feels like: ever firmer taps, then more of them. */
const PULSES: { from: number; haptic: Haptic; beats: number }[] = [
	{ from: 10, haptic: "heavy", beats: 3 },
	{ from: 8, haptic: "heavy", beats: 2 },
	{ from: 6, haptic: "heavy", beats: 1 },
	{ from: 3, haptic: "medium", beats: 1 },
	{ from: 0, haptic: "light", beats: 1 },
];

/** Gives a pulse for each step nearer, also inside a level. `warmth` is null with no signal. */
export function useWarmthHaptics(warmth: number | null): void {
	const before = useRef(warmth);
	useEffect(() => {
		const rose =
			warmth !== null && before.current !== null && warmth > before.current;
		before.current = warmth;
		const pulse = rose && PULSES.find(({ from }) => warmth >= from);
		if (pulse) playHaptic(pulse.haptic, pulse.beats);
	}, [warmth]);
}
