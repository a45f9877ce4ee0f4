import { Platform } from "react-native";

/** API levels. */
export const ANDROID_11 = 30;
export const ANDROID_12 = 31;
export const ANDROID_13 = 33;

export function isAndroidBefore(level: number): boolean {
	return Platform.OS === "android" && Platform.Version < level;
}
