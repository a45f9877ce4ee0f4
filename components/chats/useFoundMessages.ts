import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { searchHistory } from "@/src/api/search";
import { type FoundMessage, getChatActivity } from "@/src/stores/chat-list";

/** Searches again when a chat changes or the screen comes back, and keeps the last results meanwhile. */
export function useFoundMessages(
	typed: string,
	limit: number,
): FoundMessage[] | undefined {
	const phone = usePhone();
	const focused = useIsFocused();
	const activity = useQuery(getChatActivity);
	const [found, setFound] = useState<FoundMessage[] | "failed">();
	useEffect(() => {
		if (!focused || activity === undefined) return;
		let wanted = true;
		void phone
			.call(searchHistory, typed, limit, () => wanted)
			.catch(() => "failed" as const)
			.then((outcome) => wanted && setFound(outcome));
		return () => {
			wanted = false;
		};
	}, [phone, typed, limit, focused, activity]);
	// The error boundary reports this and offers another try.
	if (found === "failed") throw new Error("A search failed");
	return found;
}
