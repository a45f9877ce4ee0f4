import { t } from "@lingui/core/macro";
import FileText from "lucide-react-native/icons/file-text";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";
import { PhotoGesture } from "@/components/photo/photo-gesture";
import {
	labelsForPhotoFrom,
	labelsForPhotoFromUnknown,
} from "@/components/photo/photo-labels";
import { frameShape } from "@/components/photo/photo-layers";
import { PressableScale } from "@/components/ui/pressable-scale";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useTask } from "@/hooks/useTask";
import { openInAnotherApp } from "@/src/platform/lending";
import type { Attachment } from "@/src/stores/attachments";
import { getContact } from "@/src/stores/contacts";
import { formatSize, formatTimer } from "@/src/text/format";
import { Refusal } from "@/src/text/refusal";
import type { Ink } from "@/theme";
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

const PHOTO = { narrowest: 196, widest: 300, height: 400 };

/** A tall photo is drawn narrower, so that it fills its frame without filling the screen. */
export function photoWidth({ width, height }: Attachment): ViewStyle {
	const fitted = PHOTO.height * frameShape(width / height);
	return {
		width: Math.round(
			Math.min(PHOTO.widest, Math.max(PHOTO.narrowest, fitted)),
		),
		maxWidth: "100%",
	};
}

interface PhotoProps {
	attachment: Attachment;
	inBubble?: boolean;
	onLongPress?(): void;
}

export function AttachedPhoto({
	attachment,
	inBubble,
	onLongPress,
}: PhotoProps): ReactElement {
	const { transferId, senderId, width, height, blur, failure } = attachment;
	const sender = useQuery(getContact, senderId);
	const photo = {
		shape: width / height,
		blur,
		onLongPress,
		style: photoWidth(attachment),
	};
	if (attachment.mine) return <OwnPhoto {...photo} file={transferId} />;
	return (
		<PhotoGesture
			key={transferId}
			{...photo}
			labels={
				sender ? labelsForPhotoFrom(sender.name) : labelsForPhotoFromUnknown()
			}
			file={isHere(attachment) ? transferId : null}
			status={{
				title: failure ? t`It has not arrived` : t`Still arriving`,
				ended: true,
			}}
			inBubble={inBubble}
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
	if (type === "photo") return <AttachedPhoto attachment={attachment} />;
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
