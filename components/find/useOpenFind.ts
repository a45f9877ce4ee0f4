import { router } from "expo-router";
import { useAction } from "@/hooks/useAction";
import { startSearch } from "@/src/actions/find";

/** Reuses a Find screen that is already in the stack, as two would each vibrate. */
export function showFind(contactId: string): void {
	router.navigate(`/find/${contactId}`, { dangerouslySingular: true });
}

/** Starts the search in one tap. If it is refused, the Find screen says why. */
export function useOpenFind(contactId: string): () => Promise<void> {
	const start = useAction(startSearch, { inline: true });
	return async () => {
		await start.run(contactId);
		showFind(contactId);
	};
}
