import { t } from "@lingui/core/macro";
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
import { PressableScale } from "@/components/ui/pressable-scale";
import { ProgressBar } from "@/components/ui/progress-bar";
import { PinnedText, Text } from "@/components/ui/text";
import { useTimeLeft } from "@/hooks/useLifetime";
import { useCramped } from "@/hooks/useRoom";
import { HOUR } from "@/src/lib/durations";
import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { formatDuration } from "@/src/text/format";
import { joinSentences } from "@/src/text/lists";
import { RADIUS, SIZE, SPACE, TONES, usePalette } from "@/theme";

/** Milliseconds left on each side; null on a side that has verified the other. */
interface Windows {
	yours: number | null;
	theirs: number | null;
}

/** An estimate from their last message that arrived. A later one may still be on its way. */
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
function formatRoughly(left: number): string {
	return formatDuration(left < HOUR ? left : left - (left % HOUR));
}

function whenItEnds({ yours, theirs }: Windows): string | null {
	if (yours === null)
		return theirs
			? t`Their side ends in about ${{ duration: formatRoughly(theirs) }}.`
			: null;
	return theirs
		? t`Your side ends in ${{ yours: formatRoughly(yours) }}, theirs in about ${{ theirs: formatRoughly(theirs) }}.`
		: t`Your side ends in ${{ duration: formatRoughly(yours) }}.`;
}

function describeYourSide(left: number | null): string {
	if (left === null) return t`Your side: no limit`;
	return left === 0
		? t`Your side: may have ended`
		: t`Your side: ${{ duration: formatDuration(left) }} left`;
}

function describeTheirSide(left: number | null): string {
	if (left === null) return t`Their side: no limit`;
	return left === 0
		? t`Their side: may have ended`
		: t`Their side: ${{ duration: formatDuration(left) }} left`;
}

function Side({
	name,
	heading,
	left,
	rule,
}: {
	name: string;
	heading: string;
	left: number | null;
	rule: string;
}): ReactElement {
	return (
		<Column gap="xs" style={styles.side}>
			<Text variant="detail" style={styles.bold}>
				{heading}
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
		title: yours === null ? t`They haven't verified you` : t`Not verified`,
		message: t`Encryption doesn't prove who is at the other end. Until you verify each other, each side of the chat ends 24 hours after its own last message.`,
		content: (
			<>
				<Side
					name={t`Your side`}
					heading={describeYourSide(yours)}
					left={yours}
					rule={t`Each message you write renews it. Theirs don't.`}
				/>
				<Side
					name={t`Their side`}
					heading={describeTheirSide(theirs)}
					left={theirs}
					rule={t`Counted from the last message of theirs that reached you.`}
				/>
			</>
		),
		items: [
			{
				label: t`Verify in person`,
				detail: t`Compare six words or scan a code.`,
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
	const warning =
		yours === null
			? t`They haven't verified you yet.`
			: t`Encryption doesn't prove who this is.`;
	return (
		<PressableScale
			onPress={() => explain(contactId, { yours, theirs })}
			style={[styles.strip, { backgroundColor }]}
		>
			<Text variant="caption" ink={ink} style={styles.words}>
				{joinSentences(warning, !cramped && whenItEnds({ yours, theirs }))}{" "}
				<Text variant="caption" ink={ink} style={styles.bold}>
					{t`Verify`}
				</Text>
			</Text>
			<Icon icon={ChevronRight} size={18} ink={ink} />
		</PressableScale>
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
				{t`Their side may have ended, so your messages may not reach them.`}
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
		paddingStart: 14,
		paddingEnd: SPACE.sm,
		paddingVertical: 6,
		borderRadius: RADIUS.strip,
	},
	words: { flex: 1 },
	side: { paddingTop: SPACE.sm },
	bold: { fontWeight: "700" },
});
