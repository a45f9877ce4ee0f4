import { DAY, HOUR, MINUTE } from "@/src/lib/durations";

export const RECOGNITION_WINDOW = DAY;
/** How long before the window's end the user is reminded. */
export const REMINDER_LEAD = 2 * HOUR;

export const VERIFY_INVITATION_LASTS = 5 * MINUTE;
export const VERIFY_NOTICE_QUOTA = { within: HOUR, perSource: 2 };

/**
 * Why a chat ended by itself. `quiet`: the user wrote nothing for 24 hours. `protected`: those ran out in
 * protected mode. `unanswered`: the user's Accept was never confirmed. `damaged`: its key was unreadable.
 */
export type EndReason = "quiet" | "protected" | "unanswered" | "damaged";

export interface RecognitionFacts {
	verified: boolean;
	blocked: boolean;
	revoked: boolean;
	/** Consent has ended and the pair's keys are gone. */
	lapsed: boolean;
	/** It ended because the six words differed. */
	mismatched: boolean;
	/** On the lifetime counter: when consent completed, or the user last composed to them. */
	lastOutgoingAt: number;
}

/** `window`: unverified, within the 24 hours. `paused`: unverified, in protected mode. */
export type Recognition =
	| "verified"
	| "window"
	| "lapsed"
	| "mismatched"
	| "paused"
	| "revoked"
	| "blocked";

/** What stops a new wave, from either side, from restarting the chat. Null if nothing does. */
export function obstacleToWaves(
	contact: RecognitionFacts | null,
): "revoked" | "mismatched" | null {
	if (contact?.revoked) return "revoked";
	return contact?.mismatched ? "mismatched" : null;
}

export function recognitionOf(
	contact: RecognitionFacts,
	mode: "protected" | "normal",
	now: number,
): Recognition {
	if (contact.blocked) return "blocked";
	const obstacle = obstacleToWaves(contact);
	if (obstacle) return obstacle;
	if (contact.lapsed) return "lapsed";
	if (contact.verified) return "verified";
	if (now >= contact.lastOutgoingAt + RECOGNITION_WINDOW) return "lapsed";
	return mode === "protected" ? "paused" : "window";
}

export function isRecognised(
	recognition: Recognition,
): recognition is "verified" | "window" {
	return recognition === "verified" || recognition === "window";
}
