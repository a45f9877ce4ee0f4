import { router } from "expo-router";
import { useAction } from "@/hooks/useAction";
import { startSearch } from "@/src/actions/find";

/** Starts the search in one tap. If it is refused, the Find screen says why. */
export function useOpenFind(contactId: string): () => Promise<void> {
	const start = useAction(startSearch, { inline: true });
	return async () => {
		await start.run(contactId);
		router.navigate(`/find/${contactId}`);
	};
}
