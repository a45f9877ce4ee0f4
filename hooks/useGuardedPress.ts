import type { GestureResponderEvent, StyleProp, ViewStyle } from "react-native";
import { noteInput } from "@/contexts/last-input";
import { useTapGuard } from "./useTapGuard";

/** The style and the press handler that put a Pressable under the tap guard. */
export function useGuardedPress(
	meaning: string | undefined,
	onPress: () => void,
): [
	guard: StyleProp<ViewStyle>,
	press: (event?: GestureResponderEvent) => void,
] {
	// A count or a timer in a label does not change what the control does.
	const guard = useTapGuard(meaning?.replace(/\p{Nd}/gu, ""));
	return [
		guard,
		(event) => {
			const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
			// A press by keyboard or screen reader has no position.
			const spot = x && y ? { x, y } : null;
			// The control changed while the finger was down.
			if (spot && guard) return;
			noteInput(spot);
			onPress();
		},
	];
}
