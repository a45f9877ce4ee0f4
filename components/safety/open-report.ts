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

/** Passed in memory and not in the route, so that a link cannot forge evidence. */
const reportSubject = createWritable<ReportSubject | null>(null);

/** What `openReport` handed over about this person, if anything. */
export function useReportSubject(personId: string): ReportSubject | null {
	const handed = useWatch(reportSubject);
	// Cleared on leaving, or a later report on the same person would start with this
	// one's evidence.
	useEffect(() => () => reportSubject.set(null), []);
	return handed?.person.id === personId ? handed : null;
}

/**
 * Opens the report form, which offers the person's messages as evidence.
 * `attached`, such as a post, is listed first and starts out ticked.
 */
export function openReport(
	person: Person,
	attached: readonly Evidence[] = [],
): void {
	reportSubject.set({ person, attached });
	router.push(`/report/${person.id}`);
}
