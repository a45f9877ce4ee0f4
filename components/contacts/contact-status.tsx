import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
	StandingBadge,
	useRecognition,
	useWindowLeft,
} from "@/components/people/standing";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useInRange } from "@/hooks/useInRange";
import type { Contact } from "@/src/stores/contacts";
import { formatDuration } from "@/src/text/format";

/** The badge, when recognition runs out, and whether they are near. */
export function ContactStatus({
	contact,
	centered,
}: {
	contact: Contact;
	centered?: boolean;
}): ReactElement {
	const recognition = useRecognition(contact);
	const left = useWindowLeft(contact);
	const inRange = useInRange(contact.id);
	const notes = [
		(recognition === "window" || recognition === "paused") &&
			t`Ends in ${{ duration: formatDuration(left) }}`,
		inRange && t`In range`,
	].filter(Boolean);
	return (
		<Row wrap style={[styles.status, centered && styles.centered]}>
			<StandingBadge contact={contact} />
			{notes.length > 0 && (
				<Text variant="caption" ink="muted" style={styles.notes}>
					{notes.join(" · ")}
				</Text>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	status: { maxWidth: "100%", rowGap: 2 },
	centered: { justifyContent: "center" },
	notes: { flexShrink: 1 },
});
