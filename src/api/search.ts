import type { Phone } from "@/src/services";
import {
	type FoundMessage,
	getRowBefore,
	searchMessages,
} from "@/src/stores/chat-list";

export const ROWS_PER_STEP = 2500;

/** Searches the whole history, latest first, in short transactions. It stops early once `isWanted` is false. */
export async function searchHistory(
	{ storage }: Phone,
	typed: string,
	limit: number,
	isWanted = (): boolean => true,
): Promise<FoundMessage[]> {
	const found: FoundMessage[] = [];
	let searchedTo = Number.MAX_SAFE_INTEGER;
	while (searchedTo > 0 && found.length < limit && isWanted())
		await storage.transact(async (db) => {
			const last = (await getRowBefore(db, searchedTo)) ?? 0;
			searchedTo = last - ROWS_PER_STEP + 1;
			found.push(
				...(await searchMessages(
					db,
					typed,
					limit - found.length,
					searchedTo,
					last,
				)),
			);
		});
	return found;
}
