import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ConsentButton } from "@/components/people/consent-button";
import { useWindowLeft } from "@/components/people/standing";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { openMenu } from "@/components/ui/menu";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Springy } from "@/components/ui/springy";
import { PinnedText, Text } from "@/components/ui/text";
import { useTimeLeft } from "@/hooks/useLifetime";
import { useCramped } from "@/hooks/useRoom";
import { HOUR } from "@/src/lib/durations";
import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { formatDuration } from "@/src/text/format";
import { RADIUS, SIZE, SPACE, TONES, usePalette } from "@/theme";

/** Milliseconds left on each side; null on a side that has verified the other. */
interface Windows {
	yours: number | null;
	theirs: number | null;
}

/** Only as last heard: a later message of theirs may not have arrived. */
function useTheirWindow({
	verifiedByThem,
	lastIncomingAt,
}: Contact): number | null {
	const left = useTimeLeft(
		verifiedByThem ? null : lastIncomingAt + RECOGNITION_WINDOW,
	);
	return verifiedByThem ? null : left;
}

/** Rounded down, so that it never promises time that is not there. */
function briefly(left: number): string {
	return formatDuration(left < HOUR ? left : left - (left % HOUR));
}

function whenItEnds({ yours, theirs }: Windows): string {
	if (yours === null)
		return theirs ? `Their side ends in about ${briefly(theirs)}. ` : "";
	return theirs
		? `Your side ends in ${briefly(yours)}, theirs in about ${briefly(theirs)}. `
		: `Your side ends in ${briefly(yours)}. `;
}

function inFull(left: number | null): string {
	if (left === null) return "no limit";
	return left === 0 ? "may have ended" : `${formatDuration(left)} left`;
}

function Side({
	name,
	left,
	rule,
}: {
	name: string;
	left: number | null;
	rule: string;
}): ReactElement {
	return (
		<Column gap="xs" style={styles.side}>
			<Text variant="detail" style={styles.bold}>
				{name}: {inFull(left)}
			</Text>
			{left !== null && (
				<>
					<ProgressBar label={name} value={left / RECOGNITION_WINDOW} />
					<Text variant="caption" ink="muted">
						{rule}
					</Text>
				</>
			)}
		</Column>
	);
}

function explain(contactId: string, { yours, theirs }: Windows): void {
	openMenu({
		title: yours === null ? "They haven't verified you" : "Not verified",
		message:
			"Encryption doesn't prove who is at the other end. Until you verify each other, each side of the chat ends 24 hours after its own last message.",
		content: (
			<>
				<Side
					name="Your side"
					left={yours}
					rule="Each message you write renews it. Theirs don't."
				/>
				<Side
					name="Their side"
					left={theirs}
					rule="Counted from the last message of theirs that reached you."
				/>
			</>
		),
		items: [
			{
				label: "Verify in person",
				detail: "Compare six words or scan a code.",
				icon: ShieldCheck,
				onPress: () => router.push(`/verify/${contactId}`),
			},
		],
	});
}

function WindowStrip({
	contactId,
	yours,
	theirs,
}: Windows & { contactId: string }): ReactElement {
	const { ink, ground } = TONES[yours === null ? "neutral" : "caution"];
	const backgroundColor = usePalette()[ground];
	const cramped = useCramped();
	return (
		<Springy
			onPress={() => explain(contactId, { yours, theirs })}
			style={[styles.strip, { backgroundColor }]}
		>
			<Text variant="caption" ink={ink} style={styles.words}>
				{yours === null
					? "They haven't verified you yet."
					: "Encryption doesn't prove who this is."}{" "}
				{!cramped && whenItEnds({ yours, theirs })}
				<Text variant="caption" ink={ink} style={styles.bold}>
					Verify
				</Text>
			</Text>
			<Icon icon={ChevronRight} size={18} ink={ink} />
		</Springy>
	);
}

/** Shows until each has verified the other. */
export function UnverifiedNotice({
	contact,
}: {
	contact: Contact;
}): ReactElement | null {
	const left = useWindowLeft(contact);
	const theirs = useTheirWindow(contact);
	if (contact.verified && theirs === null) return null;
	return (
		<WindowStrip
			contactId={contact.id}
			yours={contact.verified ? null : left}
			theirs={theirs}
		/>
	);
}

export function TheirSideEnded({
	contact,
}: {
	contact: Contact;
}): ReactElement | null {
	if (useTheirWindow(contact) !== 0) return null;
	return (
		<PinnedText>
			<Text role="status" variant="caption" ink="caution" centered>
				Their side may have ended, so your messages may not reach them.
			</Text>
			<ConsentButton personId={contact.id} variant="secondary" />
		</PinnedText>
	);
}

const styles = StyleSheet.create({
	strip: {
		minHeight: SIZE.target,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: 14,
		paddingRight: SPACE.sm,
		paddingVertical: 6,
		borderRadius: RADIUS.strip,
	},
	words: { flex: 1 },
	side: { paddingTop: SPACE.sm },
	bold: { fontWeight: "700" },
});
