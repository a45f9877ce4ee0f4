import { t } from "@lingui/core/macro";
import { useFocusEffect } from "expo-router";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Keyboard from "lucide-react-native/icons/keyboard";
import Mic from "lucide-react-native/icons/mic";
import {
	type ReactElement,
	useRef,
	useState,
	useSyncExternalStore,
} from "react";
import { StyleSheet } from "react-native";
import { RecordingBar } from "@/components/media/recording-bar";
import { useRecorder } from "@/components/media/useRecorder";
import { WalkieButton } from "@/components/media/walkie-button";
import { IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import { sendAttachment } from "@/src/actions/attachments";
import { type Draft, openDraft } from "@/src/actions/draft";
import { VOICE_LIMIT } from "@/src/rules/attachments";
import { countCharacters, MESSAGE_LIMIT } from "@/src/rules/text";
import { getReplyTarget } from "@/src/stores/quotes";
import { SIZE, SPACE } from "@/theme";
import { ReplyBar } from "../quote/reply-bar";
import { AttachButton } from "./attach-button";
import { FilePreviews } from "./file-previews";
import { MessageField } from "./message-field";
import { useChosenFiles } from "./useChosenFiles";
import { useConfirmedPosition } from "./useConfirmedPosition";

const COUNT_FROM = MESSAGE_LIMIT.characters * 0.9;

function LengthCounter({ draft }: { draft: Draft }): ReactElement | null {
	const text = useWatch(draft.text).trim();
	const count = text.length < COUNT_FROM ? 0 : countCharacters(text);
	if (count < COUNT_FROM) return null;
	return (
		<Text
			variant="caption"
			ink={count > MESSAGE_LIMIT.characters ? "danger" : "muted"}
			style={styles.counter}
		>
			{count} / {MESSAGE_LIMIT.characters}
		</Text>
	);
}

export function Composer({
	conversationId,
}: {
	conversationId: string;
}): ReactElement {
	const target = useQuery(getReplyTarget, conversationId);
	return (
		<>
			{target && <ReplyBar target={target} />}
			<Controls
				conversationId={conversationId}
				replyingTo={target === null ? null : target?.id}
			/>
		</>
	);
}

/** Only the field and the counter follow the typed text, so that a keystroke redraws nothing else. */
function Controls({
	conversationId,
	replyingTo,
}: {
	conversationId: string;
	replyingTo: string | null | undefined;
}): ReactElement {
	const phone = usePhone();
	const [draft] = useState(() => phone.call(openDraft, conversationId));
	const isBlank = (): boolean => draft.text.get().trim() === "";
	const blank = useSyncExternalStore(draft.text.watch, isBlank);
	// Each send gets its own number, or `useTask` would drop a quick second message
	// as a double tap.
	const sends = useRef(0);
	const {
		run: sendText,
		problem: textProblem,
		clearProblem,
	} = useTask<[serial: number], void>(draft.send, { inline: true });
	const choice = useChosenFiles(conversationId);
	const hasFiles = choice.files.length > 0;
	const position = useConfirmedPosition(conversationId);
	const voice = useRecorder(VOICE_LIMIT, (clip) =>
		phone.call(sendAttachment, conversationId, { ...clip, type: "voice" }),
	);
	const [walkie, setWalkie] = useState(false);
	const unsaved = useWatch(draft.saveFailed)
		? t`This draft isn't saved, and may be lost if you leave. Check that the phone has free space.`
		: null;
	const problem = choice.problem ?? textProblem ?? unsaved;
	useFocusEffect(draft.resume);
	useAnnouncement(problem);

	async function send(): Promise<void> {
		choice.clearProblem();
		const fileOnly = isBlank();
		if (hasFiles && (!(await choice.send()) || fileOnly)) return;
		sends.current += 1;
		await sendText(sends.current);
	}

	function edit(typed: string): void {
		clearProblem();
		choice.clearProblem();
		draft.edit(typed);
	}

	if (voice.phase !== "idle") return <RecordingBar recorder={voice} />;
	if (walkie)
		return (
			<WalkieButton
				onClip={(clip) =>
					phone.call(sendAttachment, conversationId, {
						...clip,
						type: "walkie",
					})
				}
				leading={
					<IconButton
						icon={Keyboard}
						label={t`Write instead`}
						variant="secondary"
						size={SIZE.control}
						onPress={() => setWalkie(false)}
					/>
				}
			/>
		);
	return (
		<Column gap="xs">
			{problem && (
				<NoticeStrip tone="danger" icon={CircleAlert} text={problem} />
			)}
			{position.locating && (
				<NoticeStrip text={t`Waiting for GPS to send your position…`} />
			)}
			{choice.busy && <NoticeStrip text={t`Getting ready to send…`} />}
			{hasFiles && <FilePreviews choice={choice} />}
			<LengthCounter draft={draft} />
			<Row style={styles.bar}>
				<AttachButton
					disabled={choice.busy}
					onChoose={choice.choose}
					onPosition={position.send}
					onWalkie={hasFiles ? undefined : () => setWalkie(true)}
				/>
				<MessageField
					replyingTo={replyingTo}
					text={draft.text}
					onEdit={edit}
					onSend={send}
				/>
				{hasFiles || !blank ? (
					<IconButton
						icon={ArrowUp}
						label={t`Send`}
						variant="primary"
						size={SIZE.control}
						disabled={hasFiles && choice.busy}
						onPress={send}
					/>
				) : (
					<IconButton
						icon={Mic}
						label={t`Record a voice note`}
						variant="secondary"
						size={SIZE.control}
						disabled={choice.busy}
						onPress={() => voice.start("tapped")}
					/>
				)}
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({
	bar: { alignItems: "flex-end" },
	counter: { paddingHorizontal: SPACE.card },
});
