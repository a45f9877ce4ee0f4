/** Consecutive sequence numbers, both ends included. A list of runs is ascending, and no two touch. */
export type Run = [first: number, last: number];

export function runsInclude(runs: readonly Run[], number: number): boolean {
	return runs.some(([first, last]) => first <= number && number <= last);
}

/** The highest number, or 0 if there is none. */
export function endOfRuns(runs: readonly Run[]): number {
	return runs.at(-1)?.[1] ?? 0;
}

/** Makes a proper list from runs in any order, which may overlap or be empty. */
export function mergeRuns(runs: readonly Run[]): Run[] {
	const merged: Run[] = [];
	for (const [first, last] of [...runs].sort(([a], [b]) => a - b)) {
		if (last < first) continue;
		const previous = merged.at(-1);
		if (previous && first <= previous[1] + 1)
			previous[1] = Math.max(previous[1], last);
		else merged.push([first, last]);
	}
	return merged;
}

export function runsOf(numbers: readonly number[]): Run[] {
	return mergeRuns(numbers.map((number) => [number, number]));
}

export function subtractRuns(
	runs: readonly Run[],
	unwanted: readonly Run[],
): Run[] {
	return mergeRuns(unwanted).reduce(
		(left, [from, to]) =>
			mergeRuns(
				left.flatMap(([first, last]): Run[] => [
					[first, Math.min(last, from - 1)],
					[Math.max(first, to + 1), last],
				]),
			),
		mergeRuns(runs),
	);
}

export function clipRuns(runs: readonly Run[], [from, to]: Run): Run[] {
	return mergeRuns(
		runs.map(([first, last]) => [Math.max(first, from), Math.min(last, to)]),
	);
}
