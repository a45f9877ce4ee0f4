import { router } from "expo-router";
import type { Person } from "@/src/stores/contacts";
import type { Evidence } from "@/src/stores/reports";
import { createWritable } from "@/src/watchable";

/** Handed over in memory, so that no link can put words in someone's mouth. */
export const reportSubject = createWritable<{
	person: Person;
	attached: readonly Evidence[];
} | null>(null);

/**
 * Opens the report form for anyone. It offers what they wrote in chats and groups
 * by itself; `attached`, such as a post, comes first and starts out chosen.
 */
export function openReport(
	person: Person,
	attached: readonly Evidence[] = [],
): void {
	reportSubject.set({ person, attached });
	router.push(`/report/${person.id}`);
}
