import { DAY, HOUR } from "@/src/lib/durations";

export const WAVE_LIFETIME = DAY;
/** How long after a wave's end its Accept may still be on its way. */
export const LATE_ACCEPT_TIME = 2 * DAY;
/** The waver listens a little longer than that, as the two phones do not count from the same instant. */
export const LATE_LISTENING_TIME = LATE_ACCEPT_TIME + HOUR;
export const WAIT_AFTER_IGNORE = HOUR;

export const MAX_WAITING_WAVES = 48;
export const MAX_WAITING_WAVES_PER_LINK = 6;
/** Past this many unanswered waves, new ones arrive without a notification. */
export const MAX_WAVE_NOTICES = 5;
export const MAX_REMEMBERED_WAVES = 2000;
export const MAX_SENT_WAVES = 100;
