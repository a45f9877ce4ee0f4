import type { Watchable } from "@/src/lib/watchable";

export const textScale: Watchable<number> = window.handset.textScale;
