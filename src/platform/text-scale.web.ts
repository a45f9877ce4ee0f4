import type { Watchable } from "@/src/watchable";

export const textScale: Watchable<number> = window.handset.textScale;
