import { createContext, use } from "react";
import type { TextStyle } from "react-native";
import { textScale } from "@/src/platform/text-scale";
import { TYPE, type TypeVariant } from "@/theme/typography";
import { useWatch } from "./useWatch";

export const MostScaleContext = createContext(Number.POSITIVE_INFINITY);

export function useMostScale(variant: TypeVariant): number {
	return Math.min(use(MostScaleContext), TYPE[variant].maxScale);
}

export function useTypeStyle(variant: TypeVariant): TextStyle {
	const { maxScale: _, fontSize, lineHeight, ...face } = TYPE[variant];
	const scale = Math.min(useWatch(textScale), useMostScale(variant));
	return {
		...face,
		fontSize: fontSize * scale,
		lineHeight: lineHeight * scale,
	};
}
