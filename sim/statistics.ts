/** Times until delivery; null for a text that never showed. */
export type Delays = readonly (number | null)[];

export function sum(values: readonly number[]): number {
	return values.reduce((total, value) => total + value, 0);
}

export function arrived(delays: Delays): number[] {
	return delays.filter((delay) => delay !== null).sort((a, b) => a - b);
}

export function deliveredShare(
	delays: Delays,
	within = Number.POSITIVE_INFINITY,
): number {
	return (
		arrived(delays).filter((delay) => delay <= within).length / delays.length
	);
}

/** By nearest rank, among those that arrived. */
export function percentile(delays: Delays, share: number): number | null {
	const sorted = arrived(delays);
	return sorted[Math.ceil(sorted.length * share) - 1] ?? null;
}

export function medianAndWorst(values: readonly number[]): {
	median: number | null;
	worst: number;
} {
	return { median: percentile(values, 0.5), worst: Math.max(...values) };
}
