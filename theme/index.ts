export { type Ink, type Palette, TONES, type Tone } from "./colors";
export { RADIUS, SIZE, SPACE } from "./metrics";
export { usePalette, useScheme } from "./scheme";
