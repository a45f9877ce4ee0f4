import { AppState, Platform } from "react-native";
import { createWritable, type Watchable } from "@/src/lib/watchable";

export function watchForeground(): Watchable<boolean> {
	const foreground = createWritable(AppState.currentState === "active");
	AppState.addEventListener("change", (state) =>
		foreground.set(state === "active"),
	);
	return foreground;
}

/** Calls back when the user may have come from changing a system setting. */
export function onReturn(listener: () => void): void {
	AppState.addEventListener("change", (state) => {
		if (state === "active") listener();
	});
	// Android's quick settings cover the app without sending it to the background.
	if (Platform.OS === "android") AppState.addEventListener("focus", listener);
}
