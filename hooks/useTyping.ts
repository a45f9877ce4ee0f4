import { useKeyboardState } from "react-native-keyboard-controller";

/** True while the phone's keyboard takes up part of the screen. */
export function useTyping(): boolean {
	return useKeyboardState(({ isVisible }) => isVisible);
}
