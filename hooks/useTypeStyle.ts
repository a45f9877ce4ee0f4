import type { TextStyle } from "react-native";
import { textScale } from "@/src/platform/text-scale";
import { TYPE, type TypeVariant } from "@/theme/typography";
import { useWatch } from "./useWatch";

export function useTypeStyle(
	variant: TypeVariant,
	mostScale?: number | null,
): TextStyle {
	const { maxScale, fontSize, lineHeight, ...face } = TYPE[variant];
	const scale = Math.min(useWatch(textScale), mostScale ?? maxScale);
	return {
		...face,
		fontSize: fontSize * scale,
		lineHeight: lineHeight * scale,
	};
}
