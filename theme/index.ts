export { type Ink, type Palette, TONES, type Tone } from "./colors";
export { RADIUS, SIZE, SPACE } from "./metrics";
export { useGrounds, useInk, usePalette, useScheme } from "./scheme";
export { sheetOf } from "./sheet";
