import { t } from "@lingui/core/macro";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/button";
import { openMenu } from "@/components/ui/menu";
import { SIZE } from "@/theme";
import type { FileSource } from "./file-tray";

interface AttachButtonProps {
	disabled: boolean;
	onChoose(source: FileSource): void;
	onPosition(): void;
	/** Absent while files wait in the composer, which the walkie-talkie would hide. */
	onWalkie?(): void;
}

export function AttachButton({
	disabled,
	onChoose,
	onPosition,
	onWalkie,
}: AttachButtonProps): ReactElement {
	function open(): void {
		openMenu({
			title: t({ message: "Send", context: "heading of a menu" }),
			items: [
				{
					label: t`Photo`,
					icon: ImageIcon,
					onPress: () => onChoose("library"),
				},
				{ label: t`Camera`, icon: Camera, onPress: () => onChoose("camera") },
				{
					label: t`Document`,
					icon: FileText,
					onPress: () => onChoose("document"),
				},
				{ label: t`My position`, icon: MapPin, onPress: onPosition },
				onWalkie
					? { label: t`Walkie-talkie`, icon: Radio, onPress: onWalkie }
					: null,
			],
		});
	}

	return (
		<IconButton
			icon={Plus}
			label={t`Photo, document, position or walkie-talkie`}
			variant="secondary"
			size={SIZE.control}
			disabled={disabled}
			onPress={open}
		/>
	);
}
