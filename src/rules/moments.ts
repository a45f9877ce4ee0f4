import { DAY, SECOND } from "@/src/lib/durations";
import type { TextLimit } from "./text";

export const MOMENT_LASTS = DAY;
/**
 * A packet's lifetime does not count down while it crosses a link, so a
 * moment is sent with this much less, to expire on time.
 */
export const MOMENT_TRAVEL_TIME = 45 * SECOND;
export const MOMENT_LIMIT: TextLimit = { characters: 280, bytes: 8000 };
export const MOMENTS_PER_AUTHOR = 30;
