import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button, ButtonPair } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { OverlayWindow } from "@/components/ui/overlay-window";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { answerSeeker, silenceSeeker } from "@/src/actions/find";
import type { Seeker } from "@/src/stores/find";
import { answerProgress } from "@/src/text/find";
import { RADIUS } from "@/theme";
import { Halo } from "../halo";
import { useSeekerWords } from "./useSeekerWords";

interface RingScreenProps {
	seeker: Seeker;
	onStop(): void;
	onClose(): void;
	/** Other ways to answer. Without them the screen offers only I'm here, Silence and Stop. */
	children?: ReactNode;
}

/** The sound ends even on a full disk. The screen then closes, as it would go on showing the ring. */
function useRingEnder(
	action: typeof silenceSeeker,
	{ seeker, onClose }: RingScreenProps,
): () => Promise<void> {
	const { run, problem } = useAction(action);
	useEffect(() => {
		if (problem) onClose();
	}, [problem, onClose]);
	return async () => void (await run(seeker.id));
}

function RingControls(props: RingScreenProps): ReactElement {
	const { seeker, onStop, onClose } = props;
	const here = useRingEnder(answerSeeker, props);
	const silence = useRingEnder(silenceSeeker, props);
	const answer = seeker.answer && answerProgress(seeker.answer);
	useAnnouncement(answer);
	return (
		<>
			{answer ? (
				<NoticeStrip
					icon={Check}
					tone={seeker.answer === "sent" ? "neutral" : "verified"}
					text={answer}
				/>
			) : (
				<Button
					label={t`I'm here`}
					icon={Hand}
					style={styles.main}
					onPress={here}
				/>
			)}
			<ButtonPair>
				{seeker.ringUntil === null ? (
					<Button
						compact
						grow
						variant="secondary"
						label={t`Close`}
						onPress={onClose}
						style={styles.side}
					/>
				) : (
					<Button
						compact
						grow
						variant="secondary"
						icon={BellOff}
						label={t({ message: "Silence", comment: "Verb: stop the ringing" })}
						style={styles.side}
						onPress={silence}
					/>
				)}
				{/* Plain, as a red button would be taken for the way to end the noise. */}
				<Button
					compact
					grow
					variant="plain"
					label={t`Stop the search`}
					onPress={() => {
						onStop();
						onClose();
					}}
				/>
			</ButtonPair>
			<Text variant="caption" centered>
				{t`If you stop the search, they can't ring you or see how near you are.`}
			</Text>
		</>
	);
}

/** Covers the app, like a call, while a contact rings this phone or the user answers their search. */
export function RingScreen(props: RingScreenProps): ReactElement {
	const { seeker, onClose, children } = props;
	const { title, body } = useSeekerWords(seeker);
	const silence = useRingEnder(silenceSeeker, props);
	const ringing = seeker.ringUntil !== null;
	const back = ringing ? silence : onClose;
	useEffect(() => Keyboard.dismiss(), []);
	useAnnouncement(ringing ? `${title}. ${body}` : null);

	const screen = (
		<View
			accessibilityViewIsModal
			onAccessibilityEscape={back}
			// In a browser the dialog's focus lands here, and not on a button that a typed space would press.
			tabIndex={-1}
			style={[StyleSheet.absoluteFill, styles.unmarked]}
		>
			<Screen
				title={null}
				onBack={null}
				glow={ringing ? 1 : 0.5}
				footer={<RingControls {...props} />}
			>
				<Column grow centered>
					<Halo avatar={seeker.avatar} rings={ringing ? 3 : 0} />
					<Column gap="xs" style={styles.words}>
						<Text role="heading" variant="heading" centered>
							{title}
						</Text>
						<Text centered>{body}</Text>
					</Column>
				</Column>
				{children}
			</Screen>
		</View>
	);
	return (
		<OverlayWindow label={title} onBack={back}>
			{screen}
		</OverlayWindow>
	);
}

const styles = StyleSheet.create({
	unmarked: { outlineStyle: "solid", outlineWidth: 0 },
	main: { minHeight: 68, borderRadius: RADIUS.pill },
	// As wide with either label, so that Stop does not move under a finger.
	side: { minWidth: 140 },
	words: { alignSelf: "stretch" },
});
