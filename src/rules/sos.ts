import { DAY } from "@/src/lib/durations";
import type { TextLimit } from "./text";

export const EMERGENCIES = ["help", "injured", "stuck", "helped"] as const;
export type Emergency = (typeof EMERGENCIES)[number];

/** `withdrawn` takes an SOS out of the public area, and says nothing of its author's safety. */
export const SOS_STATUSES = [...EMERGENCIES, "safe", "withdrawn"] as const;
export type SosStatus = (typeof SOS_STATUSES)[number];

export const SOS_AUDIENCES = ["verified", "everyone"] as const;
export type SosAudience = (typeof SOS_AUDIENCES)[number];

/** Small enough for an SOS to be sent ahead of files. */
export const SOS_NOTE_LIMIT: TextLimit = { characters: 280, bytes: 1700 };
/**
 * A verified contact's SOS stays at least this long after arriving, so
 * that a relay cannot hide it by shortening its lifetime.
 */
export const VERIFIED_SOS_STAYS = DAY;
export const STRANGERS_SOS_KEPT = 1000;
export const MAX_POINT_AGE = 365 * DAY;
/** A first fix that is less accurate than this many metres is followed by a better one, if GPS finds it. */
export const ROUGH_FIX_METRES = 25;

export function isEmergency(status: SosStatus): status is Emergency {
	return status !== "safe" && status !== "withdrawn";
}

/** An SOS that has ended says nothing of where its author is, or what happened. */
export const NO_DETAILS = { text: "", place: "", point: null, pointAge: null };
