const light = {
	background: "#FFFFFF",
	card: "#F2F2F6",
	/** Sheets and dialogs. */
	raised: "#FFFFFF",
	/** Translucent, so that a control shows on the background and on a card alike. */
	fill: "rgba(118, 118, 134, 0.13)",
	line: "#DEDEE4",
	scrim: "rgba(0, 0, 0, 0.45)",
	text: "#111114",
	muted: "#585863",
	primary: "#17171B",
	onPrimary: "#FFFFFF",
	verified: "#11693A",
	verifiedTint: "#DDF4E5",
	caution: "#8F4700",
	cautionTint: "#FFEFD9",
	danger: "#B81F1A",
	dangerTint: "#FDE7E5",
	switchOff: "#8C8C97",
	glowCore: "#8FE8F2",
	glowRim: "#B9BEFF",
};

export type Palette = typeof light;

const dark: Palette = {
	background: "#000000",
	card: "#1B1B1F",
	raised: "#202025",
	fill: "rgba(140, 140, 156, 0.2)",
	line: "#323239",
	scrim: "rgba(0, 0, 0, 0.65)",
	text: "#F7F7FA",
	muted: "#B2B2BC",
	primary: "#ECECF0",
	onPrimary: "#111114",
	verified: "#5BDB8A",
	verifiedTint: "#11301D",
	caution: "#FFB454",
	cautionTint: "#36230A",
	danger: "#FF8A80",
	dangerTint: "#3D1513",
	switchOff: "#6C6C77",
	glowCore: "#07495E",
	glowRim: "#272370",
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** The colours that text and icons may take. */
export type Ink =
	"text" | "muted" | "onPrimary" | "verified" | "caution" | "danger";

export type Tone = "neutral" | "verified" | "caution" | "danger";

export const TONES: Record<Tone, { ink: Ink; ground: keyof Palette }> = {
	neutral: { ink: "text", ground: "fill" },
	verified: { ink: "verified", ground: "verifiedTint" },
	caution: { ink: "caution", ground: "cautionTint" },
	danger: { ink: "danger", ground: "dangerTint" },
};
