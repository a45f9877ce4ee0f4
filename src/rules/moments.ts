import { DAY, SECOND } from "@/src/lib/durations";
import type { TextLimit } from "./text";

export const MOMENT_LASTS = DAY;
/** Time on a link is taken off no lifetime, so a moment sets out with this much less. */
export const MOMENT_TRAVEL_TIME = 45 * SECOND;
export const MOMENT_LIMIT: TextLimit = { characters: 280, bytes: 8000 };
export const MOMENTS_PER_AUTHOR = 30;
