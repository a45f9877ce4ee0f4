import { SECOND } from "@/src/lib/durations";

/**
 * Orders a conversation the same way on every phone without anyone's wall clock.
 * It counts seconds of lifetime and jumps past every message seen, so an answer
 * follows its question and messages written apart interleave as they were written.
 */
export interface ConversationClock {
	/** The highest position so far. */
	position: number;
	/** Add this to the phone's lifetime in seconds to get the conversation's time. */
	clockOffset: number;
}

// Over a century: enough for any wrong clock, yet one message cannot push positions past the safe integers.
const LONGEST_LEAP = 2 ** 32;

function seconds(lifetime: number): number {
	return Math.floor(lifetime / SECOND);
}

export function startClock(now: number): ConversationClock {
	return { position: 0, clockOffset: 0 - seconds(now) };
}

export function tickClock(
	{ position, clockOffset }: ConversationClock,
	now: number,
): ConversationClock {
	return {
		position: Math.max(position + 1, seconds(now) + clockOffset),
		clockOffset,
	};
}

/** Caps a claimed position instead of refusing it: an honest member's clock may include a leap that this phone never saw. */
export function reachablePosition(
	clock: ConversationClock,
	claimed: number,
): number {
	return Math.min(claimed, clock.position + LONGEST_LEAP);
}

export function witnessPosition(
	clock: ConversationClock,
	position: number,
	writtenAt: number,
): ConversationClock {
	return {
		position: Math.max(clock.position, position),
		clockOffset: Math.max(clock.clockOffset, position - seconds(writtenAt)),
	};
}
