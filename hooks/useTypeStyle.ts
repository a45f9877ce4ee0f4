import { createContext, use } from "react";
import type { TextStyle } from "react-native";
import { textScale } from "@/src/platform/text-scale";
import { sheetOf } from "@/theme";
import { TYPE, type TypeVariant } from "@/theme/typography";
import { useWatch } from "./useWatch";

const TYPE_STYLES = sheetOf(TYPE, ({ maxScale: _, ...style }) => style);

export const MaxScaleContext = createContext(Number.POSITIVE_INFINITY);

export function useMaxScale(variant: TypeVariant): number {
	return Math.min(use(MaxScaleContext), TYPE[variant].maxScale);
}

export function useTypeStyle(variant: TypeVariant): TextStyle {
	const style = TYPE_STYLES[variant];
	const scale = Math.min(useWatch(textScale), useMaxScale(variant));
	if (scale === 1) return style;
	return {
		...style,
		fontSize: style.fontSize * scale,
		lineHeight: style.lineHeight * scale,
	};
}
