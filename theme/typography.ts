import type { TextStyle } from "react-native";

export const WORDMARK_FONT = "Inter_700Bold";

interface TypeStyle extends TextStyle {
	fontSize: number;
	lineHeight: number;
	/** Type that is large already grows less, so that a word still fits a line. */
	maxScale: number;
}

export const TYPE = {
	display: { fontSize: 44, lineHeight: 52, fontWeight: "700", maxScale: 1.2 },
	wordmark: {
		fontSize: 22,
		lineHeight: 28,
		fontFamily: WORDMARK_FONT,
		letterSpacing: -0.6,
		maxScale: 1.2,
	},
	heading: { fontSize: 28, lineHeight: 34, fontWeight: "700", maxScale: 1.4 },
	title: { fontSize: 24, lineHeight: 30, fontWeight: "700", maxScale: 1.5 },
	strong: { fontSize: 17, lineHeight: 23, fontWeight: "600", maxScale: 2 },
	body: { fontSize: 17, lineHeight: 23, maxScale: 2 },
	detail: { fontSize: 15, lineHeight: 20, maxScale: 2 },
	caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
	label: {
		fontSize: 13,
		lineHeight: 18,
		fontWeight: "600",
		letterSpacing: 0.4,
		textTransform: "uppercase",
		maxScale: 2,
	},
	tiny: { fontSize: 11, lineHeight: 14, fontWeight: "600", maxScale: 1.2 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE;
