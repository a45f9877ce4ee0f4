import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

interface CodePictureProps {
	value: string;
	size?: number;
}

/** Black on white with a margin in both themes, which is what scanners read best. */
export function CodePicture({
	value,
	size = 240,
}: CodePictureProps): ReactElement {
	return (
		<View accessible role="img" aria-label={t`QR code`}>
			<QRCode value={value} size={size} quietZone={size / 10} />
		</View>
	);
}
