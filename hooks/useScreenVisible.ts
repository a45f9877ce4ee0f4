import { useIsFocused } from "expo-router";
import { usePhone } from "./usePhone";
import { useWatch } from "./useWatch";

/** Whether this screen is focused and the app is in the foreground. */
export function useScreenVisible(): boolean {
	const inFront = useWatch(usePhone().platform.foreground);
	return useIsFocused() && inFront;
}
