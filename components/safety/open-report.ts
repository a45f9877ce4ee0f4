import { router } from "expo-router";
import { useEffect } from "react";
import { useWatch } from "@/hooks/useWatch";
import { createWritable } from "@/src/lib/watchable";
import type { Person } from "@/src/stores/contacts";
import type { Evidence } from "@/src/stores/reports";

interface ReportSubject {
	person: Person;
	attached: readonly Evidence[];
}

/** Handed over in memory, so that no link can put words in someone's mouth. */
const reportSubject = createWritable<ReportSubject | null>(null);

/** What `openReport` handed over about this person, if anything. */
export function useReportSubject(personId: string): ReportSubject | null {
	const handed = useWatch(reportSubject);
	// Or a later report on the same person would start with this one's post.
	useEffect(() => () => reportSubject.set(null), []);
	return handed?.person.id === personId ? handed : null;
}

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
