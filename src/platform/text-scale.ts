import { createWritable, type Watchable } from "@/src/lib/watchable";

/** What the app multiplies its type sizes by. On phones the system scales text itself. */
export const textScale: Watchable<number> = createWritable(1);
