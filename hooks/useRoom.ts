import { useWindowDimensions } from "react-native";
import { textScale } from "@/src/platform/text-scale";
import { TYPE } from "@/theme/typography";
import { useWatch } from "./useWatch";

const FEWEST_LINES = 17;
const LEAST_WIDTH = 310;

export function useTextScale(): number {
	return useWindowDimensions().fontScale * useWatch(textScale);
}

/** True when large text on a small screen leaves no room for decoration and detail. */
export function useCramped(linesNeeded = FEWEST_LINES): boolean {
	const line = TYPE.body.lineHeight * useTextScale();
	return useWindowDimensions().height < linesNeeded * line;
}

/** True when large text leaves no room for a labelled button beside a name or a title. */
export function useNarrow(): boolean {
	return useWindowDimensions().width < LEAST_WIDTH * useTextScale();
}
