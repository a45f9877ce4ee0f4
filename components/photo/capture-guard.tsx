import { usePreventScreenCapture } from "expo-screen-capture";
import { useId } from "react";

/**
 * Blocks screenshots, and keeps the photo out of Android's recent apps, whose
 * snapshot can be taken before the photo is hidden.
 */
export function CaptureGuard(): null {
	usePreventScreenCapture(useId());
	return null;
}
