export interface BackOff {
	/** The wait after one failure, in milliseconds. */
	first: number;
	longest: number;
	/** How much each further failure multiplies the wait. 2 unless given. */
	factor?: number;
}

/** The wait after so many failures in a row. */
export function backOff(
	failures: number,
	{ first, longest, factor = 2 }: BackOff,
): number {
	return Math.min(first * factor ** Math.max(0, failures - 1), longest);
}
