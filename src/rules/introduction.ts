import { MINUTE, SECOND } from "@/src/lib/durations";

/** The host included. */
export const MAX_PEOPLE = 8;
export const INTRODUCTION_LIFETIME = 10 * MINUTE;
/** How long a phone waits for a step that needs no tap from anyone. */
export const STEP_TIMEOUT = 30 * SECOND;
/** Scans that one code admits, counting those who scan again. */
export const MAX_SCANS = 32;
export const MAX_UNFINISHED_PAIRS = 28;
