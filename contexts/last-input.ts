import { createWritable } from "@/src/lib/watchable";

/** A little longer than the gap in a double tap, and shorter than reading a label takes. */
export const SETTLE_MS = 400;

export interface Spot {
	x: number;
	y: number;
}

/** Where `TapShield` lies, if anywhere. */
export const shieldedSpot = createWritable<Spot | null>(null);

/** Set for SETTLE_MS after each tap or keystroke. */
let recent: { spot: Spot | null } | null = null;
let recentTimer: ReturnType<typeof setTimeout> | undefined;
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

/** Call when the user presses a control or types. Only a tap has a spot. */
export function noteInput(spot: Spot | null = null): void {
	recent = { spot };
	shieldedSpot.set(null);
	clearTimeout(recentTimer);
	recentTimer = setTimeout(() => {
		recent = null;
	}, SETTLE_MS);
}

/** Whether a change on the screen now would be the result of what the user just did. */
export function isRightAfterInput(): boolean {
	return recent !== null;
}

/** Call when a control comes, goes or changes. If a tap caused that, a second tap there would hit something else. */
export function shieldLastTap(): void {
	if (!recent?.spot) return;
	shieldedSpot.set(recent.spot);
	clearTimeout(shieldTimer);
	shieldTimer = setTimeout(() => shieldedSpot.set(null), SETTLE_MS);
}
