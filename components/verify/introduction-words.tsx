import { plural, t } from "@lingui/core/macro";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { confirmIntroduction } from "@/src/actions/introduction";
import type { Comparison } from "@/src/api/introduction";
import { getContact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { Headcount } from "./headcount";
import { Instruction } from "./instruction";
import { IntroductionScreen } from "./introduction-screen";
import { MatchButtons, SixWords } from "./six-words";

function instructionFor({ people, confirmed }: Comparison): {
	title: string;
	words: string;
} {
	if (confirmed)
		return {
			title: people === 2 ? t`Waiting for them` : t`Waiting for the others`,
			words: t`They need to tap “They match” too. Keep the phones close and this screen open.`,
		};
	return {
		title: t`Same six words?`,
		words:
			people === 2
				? t`Look at their phone. If it shows other words, or none, tap “They don't match”.`
				: plural(people, {
						other:
							"Go on only if you see these words on all # phones. You will add everyone.",
					}),
	};
}

/** Nicknames are hidden until the end: anyone can claim one, and only the words and the count prove who is there. */
export function IntroductionWords({
	comparison,
	onMismatch,
}: {
	comparison: Comparison;
	onMismatch(): void;
}): ReactElement {
	const { people, words, confirmed, partnerId } = comparison;
	const confirming = useAction(confirmIntroduction);
	return (
		<IntroductionScreen>
			<Column style={styles.middle}>
				<Instruction {...instructionFor(comparison)} />
				<Headcount people={people} />
				{partnerId !== null && <RestoreWarning personId={partnerId} />}
				<SixWords words={words} />
			</Column>
			<MatchButtons
				waiting={confirmed}
				onMatch={() => confirming.run()}
				onMismatch={onMismatch}
			/>
		</IntroductionScreen>
	);
}

function RestoreWarning({
	personId,
}: {
	personId: string;
}): ReactElement | null {
	const contact = useQuery(getContact, personId);
	if (!contact?.revoked) return null;
	return (
		<NoticeStrip
			tone="caution"
			icon={Eye}
			text={t`This is ${{ name: isolated(contact.name) }}, whose recognition you revoked. Going on restores it.`}
		/>
	);
}

const styles = StyleSheet.create({
	middle: { flexGrow: 1, justifyContent: "center" },
});
