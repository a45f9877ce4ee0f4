import { useFocusEffect } from "expo-router";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePhone } from "@/hooks/usePhone";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import { openDraft } from "@/src/actions/draft";
import { countCharacters, MESSAGE_LIMIT } from "@/src/rules/text";
import { SIZE, SPACE } from "@/theme";
import { MessageField } from "./message-field";

const COUNT_FROM = MESSAGE_LIMIT.characters * 0.9;

function LengthCounter({ text }: { text: string }): ReactElement | null {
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

/** Holds the typed text itself, so that a keystroke redraws nothing else. */
export function Composer({
	conversationId,
}: {
	conversationId: string;
}): ReactElement {
	const phone = usePhone();
	const [draft] = useState(() => openDraft(phone, conversationId));
	const text = useWatch(draft.text);
	// Numbered, so that a quick second message is not taken for a double tap.
	const sends = useRef(0);
	const { run, problem, clearProblem } = useTask<[serial: number], void>(
		draft.send,
		{ inline: true },
	);
	useFocusEffect(draft.resume);
	useAnnouncement(problem);

	function send(): void {
		sends.current += 1;
		void run(sends.current);
	}

	function edit(typed: string): void {
		clearProblem();
		draft.edit(typed);
	}

	return (
		<Column gap="xs">
			{problem && (
				<NoticeStrip tone="danger" icon={CircleAlert} text={problem} />
			)}
			<LengthCounter text={text} />
			<Row style={styles.bar}>
				<MessageField text={text} onEdit={edit} onSend={send} />
				<IconButton
					icon={ArrowUp}
					label="Send"
					variant="primary"
					size={SIZE.control}
					disabled={text.trim() === ""}
					onPress={send}
				/>
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({
	bar: { alignItems: "flex-end" },
	counter: { paddingHorizontal: SPACE.card },
});
