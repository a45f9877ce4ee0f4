import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS_PER_CHARACTER = 55;

let held: { showLatest?(): void } | null = null;

/** Keeps toasts back until the returned function is called, which shows the latest. */
export function holdToasts(): () => void {
	held = {};
	return () => {
		const showLatest = held?.showLatest;
		held = null;
		showLatest?.();
	};
}

/** Shows a toast for about as long as it takes to read. */
export function showToast(
	text: string,
	kind: "done" | "problem" = "done",
): void {
	if (held) {
		held.showLatest = () => showToast(text, kind);
		return;
	}
	AccessibilityInfo.announceForAccessibility(text);
	Toast.show({
		type: kind === "done" ? "success" : "error",
		text1: text,
		visibilityTime: 2000 + text.length * READING_MS_PER_CHARACTER,
	});
}
