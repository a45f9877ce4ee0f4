export { LOSSY_16_BY_12 } from "@/sim/picked-files";

const webp = (text) => new Uint8Array(Buffer.from(text, "base64"));

// Flat colours, encoded by libwebp 1.2.4.
export const LOSSY_17_BY_12 = webp(
	"UklGRkIAAABXRUJQVlA4IDYAAADwAgCdASoRAAwAPpE4l0eloyIhMAgAsBIJQA7AACBsAAD+7CZf+tC0IHP//lK/nz8g+GQAAAA=",
);
export const TRANSPARENT_9_BY_16 = webp(
	"UklGRl4AAABXRUJQVlA4WAoAAAAQAAAACAAADwAAQUxQSAoAAAABB9C/iAhERP8DVlA4IC4AAACwAQCdASoJABAAAgA0JaACdLoABDAAAP70vu/7jsDdeLf/vGf/3Gf/3Gf/IgAA",
);
export const LOSSLESS_3000_BY_5000 = webp(
	"UklGRpYCAABXRUJQVlA4TIoCAAAvt8vhBAdQwChg/wMAivT/P0X0P/W///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///ve///3vf//73//+97///e9///vf//73v//973//+9///vf/fw==",
);
