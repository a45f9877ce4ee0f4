import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "@/components/ui/layout";
import { useQuery } from "@/hooks/useQuery";
import { awaitsWifi } from "@/src/rules/wifi";
import { getAttachment } from "@/src/stores/attachments";
import type { Message } from "@/src/stores/messages";
import { type Ink, SIZE, SPACE } from "@/theme";
import {
	AttachedPhoto,
	AttachmentContent,
	photoWidth,
} from "./attachment-content";
import { TransferState } from "./transfer-state";
import { WifiState } from "./wifi-state";

export function AttachmentBody({
	message,
	ink,
}: {
	message: Message;
	ink: Ink;
}): ReactElement {
	const attachment = useQuery(getAttachment, message.id);
	return (
		<Column gap="sm" style={styles.body}>
			{attachment && (
				<AttachmentContent
					type={message.type}
					attachment={attachment}
					ink={ink}
				/>
			)}
			{attachment && message.state !== "read" && (
				<TransferState attachment={attachment} ink={ink} />
			)}
			{attachment && awaitsWifi(attachment) && (
				<WifiState attachment={attachment} ink={ink} />
			)}
		</Column>
	);
}

/** A photo's parts are the bubble's own children, so that Hide shares the timestamp's line. */
export function PhotoBody({
	message,
	ink,
	onMenu,
}: {
	message: Message;
	ink: Ink;
	onMenu(): void;
}): ReactElement {
	const attachment = useQuery(getAttachment, message.id);
	if (!attachment) return <View style={styles.loading} />;
	return (
		<>
			<AttachedPhoto inBubble attachment={attachment} onLongPress={onMenu} />
			{message.state !== "read" && (
				<TransferState
					attachment={attachment}
					ink={ink}
					style={[styles.underPhoto, photoWidth(attachment)]}
				/>
			)}
		</>
	);
}

/** The file that a report keeps with this piece of evidence, if it has one. */
export function EvidenceFile({
	id,
	type,
}: {
	id: string;
	type: string;
}): ReactElement | null {
	const attachment = useQuery(getAttachment, id);
	return attachment ? (
		<AttachmentContent type={type} attachment={attachment} ink="text" />
	) : null;
}

const styles = StyleSheet.create({
	// The least height keeps the bubble from jumping when its attachment loads.
	body: {
		width: 280,
		flexGrow: 1,
		minHeight: SIZE.target + 2 * SPACE.xs,
		maxWidth: "100%",
		paddingVertical: SPACE.xs,
	},
	loading: { width: 300, maxWidth: "100%", aspectRatio: 4 / 3 },
	underPhoto: { paddingTop: SPACE.sm, paddingHorizontal: 14 },
});
