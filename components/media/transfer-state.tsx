import { t } from "@lingui/core/macro";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { cancelAttachment, requestAttachment } from "@/src/actions/attachments";
import type { Attachment } from "@/src/stores/attachments";
import type { TransferFailure } from "@/src/stores/transfers";
import { formatSize } from "@/src/text/format";
import type { AttachmentProps } from "./attachment-content";
import { InkButton } from "./ink-button";

const WHY_NOT_RECEIVED: Record<TransferFailure, () => string> = {
	withdrawn: () => t`The sender cancelled it`,
	declined: () => t`You cancelled it`,
	diskFull: () => t`This phone is full. Free some space first.`,
	damaged: () => t`It arrived damaged`,
	expired: () => t`The rest of it never came`,
};

function progressOf({
	mine,
	status,
	bytesTransferred,
	sizeBytes,
}: Attachment): string {
	const percent = Math.floor((100 * bytesTransferred) / sizeBytes);
	const size = formatSize(sizeBytes);
	if (status === "paused") return t`Paused, ${percent}% of ${size}`;
	if (status !== "transferring") return t`Waiting, ${percent}% of ${size}`;
	return mine
		? t`Sending, ${percent}% of ${size}`
		: t`Receiving, ${percent}% of ${size}`;
}

function NotReceived({
	id,
	failure,
	style,
}: Pick<ViewProps, "style"> & {
	id: string;
	failure: TransferFailure;
}): ReactElement {
	const request = useAction(requestAttachment).run;
	const chosen = failure === "withdrawn" || failure === "declined";
	return (
		<Row style={style}>
			<Text
				variant="caption"
				ink={chosen ? "muted" : "danger"}
				style={styles.fill}
			>
				{WHY_NOT_RECEIVED[failure]()}
			</Text>
			{failure !== "withdrawn" && (
				<InkButton
					icon={RotateCw}
					ink="text"
					label={t`Ask for it again`}
					onPress={() => request(id)}
				/>
			)}
		</Row>
	);
}

/**
 * A transfer's progress with Cancel, or why it stopped. The sender sees a failure
 * under the bubble instead.
 */
export function TransferState({
	attachment,
	ink,
	style,
}: AttachmentProps & Pick<ViewProps, "style">): ReactElement | null {
	const cancel = useAction(cancelAttachment).run;
	const { id, mine, failure, bytesTransferred, sizeBytes } = attachment;
	if (failure) return mine ? null : <NotReceived id={id} failure={failure} />;
	if (bytesTransferred === sizeBytes) return null;
	return (
		<Row style={style}>
			<Column gap="xs" style={styles.fill}>
				<Text variant="caption" ink={ink}>
					{progressOf(attachment)}
				</Text>
				<ProgressBar
					label={
						mine
							? t({ message: "Sent", comment: "Progress of a file" })
							: t`Received`
					}
					ink={ink}
					value={bytesTransferred / sizeBytes}
				/>
			</Column>
			<InkButton
				icon={X}
				ink={ink}
				label={t`Cancel transfer`}
				onPress={() => cancel(id)}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
