import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS_PER_CHARACTER = 55;

/** Shows a toast for about as long as it takes to read. */
export function showToast(
	text: string,
	kind: "done" | "problem" = "done",
): void {
	AccessibilityInfo.announceForAccessibility(text);
	Toast.show({
		type: kind === "done" ? "success" : "error",
		text1: text,
		visibilityTime: 2000 + text.length * READING_MS_PER_CHARACTER,
	});
}
