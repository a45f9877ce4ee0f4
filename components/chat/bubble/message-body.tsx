import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import type { ComponentType, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PointBody } from "@/components/guidance/point-body";
import { AttachmentBody, PhotoBody } from "@/components/media/attachment-body";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";
import type { Message } from "@/src/stores/messages";
import { summaryOfMessage } from "@/src/text/messages";
import type { Ink } from "@/theme";

interface BodyProps {
	message: Message;
	/** The text colour that is readable on this bubble. */
	ink: Ink;
	/** Opens the message's menu. */
	onMenu(): void;
}

/** The message types that show more than text. Each may hold buttons of its own. */
const BODIES: Partial<Record<Message["type"], ComponentType<BodyProps>>> = {
	photo: PhotoBody,
	document: AttachmentBody,
	voice: AttachmentBody,
	walkie: AttachmentBody,
	point: PointBody,
	unknown: UpdateNote,
};

function Words({ message, ink }: BodyProps): ReactElement {
	return (
		<UserText ink={ink} style={styles.words}>
			{summaryOfMessage(message.type, message.body)}
		</UserText>
	);
}

export function isTextOnly({ type }: Message): boolean {
	return !BODIES[type];
}

/** The icon sets it apart from words that the sender wrote. */
function UpdateNote({ message, ink }: BodyProps): ReactElement {
	return (
		<Row>
			<Icon icon={CircleArrowUp} ink={ink} />
			<Text variant="detail" ink={ink} style={styles.note}>
				{summaryOfMessage(message.type, message.body)}
			</Text>
		</Row>
	);
}

export function MessageBody(props: BodyProps): ReactElement {
	const Body = BODIES[props.message.type] ?? Words;
	return <Body {...props} />;
}

const styles = StyleSheet.create({
	note: { flexShrink: 1 },
	words: { flexGrow: 1, alignSelf: "stretch", maxWidth: "100%" },
});
