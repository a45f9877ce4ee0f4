import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { ConcealedContext } from "@/contexts/concealed";

/** Makes the screen reader say `text` whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
	const spoken = use(ConcealedContext) ? null : text;
	useEffect(() => {
		if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
	}, [spoken]);
}
