import { t } from "@lingui/core/macro";
import FileText from "lucide-react-native/icons/file-text";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PhotoGesture } from "@/components/photo/photo-gesture";
import {
	labelsForPhotoFrom,
	labelsForPhotoFromUnknown,
} from "@/components/photo/photo-labels";
import { PressableScale } from "@/components/ui/pressable-scale";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useTask } from "@/hooks/useTask";
import { openInAnotherApp } from "@/src/platform/lending";
import type { Attachment } from "@/src/stores/attachments";
import { getContact } from "@/src/stores/contacts";
import { formatSize, formatTimer } from "@/src/text/format";
import { Refusal } from "@/src/text/refusal";
import { type Ink, RADIUS } from "@/theme";
import { AudioPlayer } from "./audio-player";
import { FileLabel } from "./file-label";
import { OwnPhoto } from "./own-photo";

export interface AttachmentProps {
	attachment: Attachment;
	ink: Ink;
}

function isHere({ mine, status }: Attachment): boolean {
	return mine || status === "done";
}

function Photo({ attachment }: AttachmentProps): ReactElement {
	const { transferId, senderId, width, height, blur, failure } = attachment;
	const sender = useQuery(getContact, senderId);
	if (attachment.mine)
		return <OwnPhoto fileId={transferId} shape={width / height} />;
	return (
		<PhotoGesture
			key={transferId}
			labels={
				sender ? labelsForPhotoFrom(sender.name) : labelsForPhotoFromUnknown()
			}
			file={isHere(attachment) ? transferId : null}
			shape={width / height}
			blur={blur}
			status={{
				title: failure ? t`It has not arrived` : t`Still arriving`,
				ended: true,
			}}
			style={styles.photo}
		/>
	);
}

function Document({ attachment, ink }: AttachmentProps): ReactElement {
	const { files } = usePhone().platform;
	const { transferId, name } = attachment;
	const size = formatSize(attachment.sizeBytes);
	const opening = useTask(() =>
		openInAnotherApp(files, transferId, name).catch(() => {
			throw new Refusal("fileNotOpened");
		}),
	);
	if (!isHere(attachment))
		return <FileLabel icon={FileText} name={name} detail={size} ink={ink} />;
	return (
		<PressableScale
			aria-label={t`${name}, ${size}, Open`}
			disabled={opening.busy}
			onPress={opening.run}
		>
			<FileLabel
				icon={FileText}
				name={name}
				detail={t`${size} · Open`}
				ink={ink}
			/>
		</PressableScale>
	);
}

/** A message's file, in a bubble or a report. */
export function AttachmentContent({
	type,
	...props
}: AttachmentProps & { type: string }): ReactElement {
	const { attachment, ink } = props;
	const { transferId, durationMs } = attachment;
	if (type === "photo") return <Photo {...props} />;
	if (type === "document") return <Document {...props} />;
	const label = type === "walkie" ? t`Walkie-talkie` : t`Voice note`;
	return isHere(attachment) ? (
		<AudioPlayer
			fileId={transferId}
			durationMs={durationMs}
			label={label}
			ink={ink}
		/>
	) : (
		<FileLabel
			icon={Mic}
			name={label}
			detail={formatTimer(durationMs)}
			ink={ink}
		/>
	);
}

const styles = StyleSheet.create({ photo: { borderRadius: RADIUS.strip } });
