/** For each target: the inputs that it was given, and how many of them it took. */
export type Tally = Record<string, { tried: number; accepted: number }>;

export function countInput(
	tally: Tally,
	target: string,
	accepted: boolean,
): void {
	tally[target] ??= { tried: 0, accepted: 0 };
	tally[target].tried++;
	if (accepted) tally[target].accepted++;
}
