import { t } from "@lingui/core/macro";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ShieldX from "lucide-react-native/icons/shield-x";
import TimerOff from "lucide-react-native/icons/timer-off";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { confirmIntroduction } from "@/src/actions/introduction";
import { type Comparison, INTRODUCTION_LIFETIME } from "@/src/api/introduction";
import { getContact } from "@/src/stores/contacts";
import { formatDuration } from "@/src/text/format";
import { BluetoothNeeded } from "./bluetooth-needed";
import { Instruction, Verdict } from "./instruction";
import { MatchButtons, SixWords } from "./six-words";
import { VerifiedPage } from "./verified-page";

interface IntroductionWordsProps {
	comparison: Comparison;
	onMismatch(): void;
	onCancel(): void;
}

/**
 * The nickname is hidden until the end: anyone can claim one, and only the six
 * words prove who it is.
 */
export function IntroductionWords({
	comparison: { words, reached, confirmed },
	onMismatch,
	onCancel,
}: IntroductionWordsProps): ReactElement {
	const confirming = useAction(confirmIntroduction);
	return (
		<Screen
			title={t`Add in person`}
			pinned={<BluetoothNeeded />}
			footer={
				!reached && (
					<Button label={t`Cancel`} variant="secondary" onPress={onCancel} />
				)
			}
		>
			{reached ? (
				<>
					<Column gap="xl" style={styles.middle}>
						{confirmed ? (
							<Instruction
								title={t`Waiting for them`}
								words={t`They need to tap “They match” too. Keep the phones close and this screen open.`}
							/>
						) : (
							<Instruction
								title={t`Same six words?`}
								words={t`Look at their phone. If it shows other words, or none, tap “They don't match”.`}
							/>
						)}
						<SixWords words={words} />
					</Column>
					<MatchButtons
						waiting={confirmed}
						onMatch={() => confirming.run()}
						onMismatch={onMismatch}
					/>
				</>
			) : (
				<Verdict
					icon={BluetoothSearching}
					title={t`Reaching their phone…`}
					words={t`Got the code. Keep the phones close, with this screen open on both.`}
				/>
			)}
		</Screen>
	);
}

const FAILURES = {
	unreachable: () =>
		({
			icon: BluetoothOff,
			tone: "caution",
			title: t`Their phone didn't answer`,
			words: t`Check that Bluetooth is on for both of you, and that their code stays on screen. A picture of an old code won't work.`,
		}) as const,
	declined: () =>
		({
			icon: UserRoundX,
			tone: "caution",
			title: t`They stopped`,
			words: t`They left the screen, or said that the words don't match. Nobody was added.`,
		}) as const,
	timedOut: () =>
		({
			icon: TimerOff,
			tone: "neutral",
			title: t`Time ran out`,
			words: t`To keep you safe, a code lasts only ${{ duration: formatDuration(INTRODUCTION_LIFETIME) }}. Nobody was added.`,
		}) as const,
	mismatch: () =>
		({
			icon: ShieldX,
			tone: "danger",
			title: t`Nobody was added`,
			words: t`Different words mean that another phone got in between. Try again where nobody else can see your screens.`,
		}) as const,
	notSaved: () =>
		({
			icon: CircleAlert,
			tone: "danger",
			title: t`No code could be made`,
			words: t`Check that the phone has free space.`,
		}) as const,
} as const;

export function IntroductionFailed({
	cause,
	onRestart,
}: {
	cause: keyof typeof FAILURES;
	onRestart(): void;
}): ReactElement {
	return (
		<Screen
			title={t`Add in person`}
			pinned={<BluetoothNeeded />}
			footer={<Button label={t`Start again`} onPress={onRestart} />}
		>
			<Verdict {...FAILURES[cause]()} />
		</Screen>
	);
}

export function IntroductionDone({
	contactId,
}: {
	contactId: string;
}): ReactElement {
	const contact = useQuery(getContact, contactId);
	return contact ? (
		<VerifiedPage title={t`Add in person`} contact={contact} />
	) : (
		<Screen title={t`Add in person`} />
	);
}

const styles = StyleSheet.create({
	middle: { flexGrow: 1, justifyContent: "center" },
});
