import { DAY } from "./durations";
import type { TextLimit } from "./text";

export const MOMENT_LASTS = DAY;
export const MOMENT_LIMIT: TextLimit = { characters: 280, bytes: 8000 };
export const MOMENTS_PER_AUTHOR = 30;
