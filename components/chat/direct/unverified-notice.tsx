import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWindowLeft } from "@/components/people/standing";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Text } from "@/components/ui/text";
import { useInRange } from "@/hooks/useInRange";
import { useTimeLeft } from "@/hooks/useLifetime";
import { useQuery } from "@/hooks/useQuery";
import { useCramped } from "@/hooks/useRoom";
import { HOUR } from "@/src/lib/durations";
import { theirSideEndsAt } from "@/src/rules/reach";
import type { Contact } from "@/src/stores/contacts";
import { isInvitedToVerify } from "@/src/stores/verify-invitations";
import { formatTimeLeft } from "@/src/text/consent";
import { joinSentences } from "@/src/text/lists";
import { isolated } from "@/src/text/people";
import { RADIUS, SPACE, TONES, usePalette } from "@/theme";

/** Names the earlier end, and who can put it off. A side with no time running is 0. */
function whenItEnds(yours: number, theirs: number): string | null {
	if (!yours && !theirs) return null;
	const time = formatTimeLeft(Math.min(yours || theirs, theirs || yours));
	if (yours && theirs && Math.abs(yours - theirs) < HOUR)
		return t`The chat ends in ${time}, unless you both write or verify.`;
	return yours && (!theirs || yours < theirs)
		? t`The chat ends in ${time}, unless you write or verify.`
		: t`The chat ends in ${time}, unless they write or verify.`;
}

/** Shows until each has verified the other. */
export function UnverifiedNotice({
	contact,
}: {
	contact: Contact;
}): ReactElement | null {
	const { id, verified, verifiedByThem } = contact;
	const yours = useWindowLeft(contact);
	const theirs = useTimeLeft(theirSideEndsAt(contact));
	const invited = useQuery(isInvitedToVerify, id);
	const inRange = useInRange(id);
	const cramped = useCramped();
	const { ink, ground } = TONES[verified ? "neutral" : "caution"];
	const backgroundColor = usePalette()[ground];
	const openVerify = (): void => router.push(`/verify/${id}`);

	if (verified && verifiedByThem) return null;
	if (invited && inRange && !verified)
		return (
			<NoticeStrip
				tone="caution"
				icon={ShieldCheck}
				text={t`${{ name: isolated(contact.name) }} opened Verify.`}
				action={t`Open it too`}
				onPress={openVerify}
			/>
		);
	return (
		<Row style={[styles.strip, { backgroundColor }]}>
			<Text variant="caption" ink={ink} style={styles.words}>
				{joinSentences(
					verified
						? t`They haven't verified you yet.`
						: t`Encryption doesn't prove who this is.`,
					!cramped &&
						(verifiedByThem || theirs > 0) &&
						whenItEnds(yours, theirs),
				)}
			</Text>
			<Button compact label={t`Verify`} onPress={openVerify} />
		</Row>
	);
}

const styles = StyleSheet.create({
	strip: {
		paddingStart: 14,
		paddingEnd: SPACE.sm,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.strip,
	},
	words: { flex: 1 },
});
