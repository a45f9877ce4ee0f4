import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes the screen reader say `text` whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
	useEffect(() => {
		if (text) AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
}
