import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { frameShape } from "@/components/photo/photo-gesture";
import { usePhone } from "@/hooks/usePhone";
import { RADIUS } from "@/theme";
import { PALETTES } from "@/theme/colors";

/** A photo that the user sent. They chose it, so it shows without a tap. */
export function OwnPhoto({
	fileId,
	shape,
}: {
	fileId: string;
	shape: number;
}): ReactElement {
	const { files } = usePhone().platform;
	const [uri, setUri] = useState<string | null>(null);
	useEffect(() => {
		files.uri(fileId).then(setUri, () => setUri(null));
	}, [files, fileId]);
	return (
		<Image
			accessible
			accessibilityLabel={t`Your photo`}
			source={uri}
			cachePolicy="none"
			style={[styles.photo, { aspectRatio: frameShape(shape) }]}
		/>
	);
}

const styles = StyleSheet.create({
	photo: {
		width: "100%",
		borderRadius: RADIUS.strip,
		backgroundColor: PALETTES.light.background,
	},
});
