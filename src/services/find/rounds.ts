import { MINUTE } from "@/src/lib/durations";
import type { Lifetime } from "@/src/stores/lifetime";

/** After this long apart, being reached again is news to both people. */
export const APART_AFTER = MINUTE;

/** The seeker is alerted only in a round that the sought person has been told of. */
export interface Rounds {
	/** The round for a request. One that is due takes the request's revision as its number. */
	numberFor(revision: number): number;
	isDue(): boolean;
	isCurrent(round: number): boolean;
	/** Makes a new round due. */
	end(): void;
	/** True for the round's first answer, and for its first over a direct link. */
	noteAnswer(direct: boolean): boolean;
	/** A new round falls due unless an answer comes soon. */
	noteLoss(): void;
}

export function createRounds(lifetime: Lifetime): Rounds {
	let number = 0;
	let dueAt = Number.NEGATIVE_INFINITY;
	let answered: "no" | "relayed" | "direct" = "no";
	const isDue = (): boolean => lifetime.now() >= dueAt;

	return {
		isDue,
		isCurrent: (round) => round === number && !isDue(),
		numberFor(revision) {
			if (!isDue()) return number;
			number = revision;
			dueAt = Number.POSITIVE_INFINITY;
			answered = "no";
			return number;
		},
		end() {
			dueAt = Number.NEGATIVE_INFINITY;
		},
		noteAnswer(direct) {
			dueAt = Number.POSITIVE_INFINITY;
			if (answered === "direct" || (answered === "relayed" && !direct))
				return false;
			answered = direct ? "direct" : "relayed";
			return true;
		},
		noteLoss() {
			dueAt = Math.min(dueAt, lifetime.now() + APART_AFTER);
		},
	};
}
