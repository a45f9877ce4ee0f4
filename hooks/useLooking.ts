import { useIsFocused } from "expo-router";
import { usePhone } from "./usePhone";
import { useWatch } from "./useWatch";

/** Whether this screen is in front, in an app that is on screen. */
export function useLooking(): boolean {
	const inFront = useWatch(usePhone().platform.foreground);
	return useIsFocused() && inFront;
}
