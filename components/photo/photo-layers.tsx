import { Image } from "expo-image";
import { usePreventScreenCapture } from "expo-screen-capture";
import {
	type ReactElement,
	useEffect,
	useEffectEvent,
	useId,
	useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { usePhone } from "@/hooks/usePhone";
import { drawableUri } from "@/src/api/media";
import { PICTURE_MIME } from "@/src/rules/picture";
import { PALETTES } from "@/theme/colors";

export function BlurLayer({ blur }: { blur: string }): ReactElement {
	return (
		<View aria-hidden style={[styles.layer, styles.blurred]}>
			<Image
				source={{ uri: `data:${PICTURE_MIME};base64,${blur}` }}
				// iOS has no blur filter, and counts this radius in the picture's own pixels.
				blurRadius={Platform.select({ ios: 2 })}
				cachePolicy="none"
				accessibilityLabel=""
				style={styles.picture}
			/>
		</View>
	);
}

/**
 * Blocks screenshots, and keeps the photo out of Android's recent apps, whose
 * snapshot can be taken before the photo is hidden.
 */
function CaptureGuard(): null {
	usePreventScreenCapture(useId());
	return null;
}

interface SharpLayerProps {
	file: string;
	label: string;
	onRefused(): void;
}

export function SharpLayer({
	file,
	label,
	onRefused,
}: SharpLayerProps): ReactElement | null {
	const phone = usePhone();
	const [uri, setUri] = useState<string>();
	const refuse = useEffectEvent(onRefused);
	useEffect(() => {
		phone.call(drawableUri, file).then(
			(safe) => (safe ? setUri(safe) : refuse()),
			() => refuse(),
		);
	}, [phone, file]);
	if (!uri) return null;
	return (
		<View style={styles.layer}>
			{Platform.OS !== "web" && <CaptureGuard />}
			<Image
				accessible
				accessibilityLabel={label}
				source={{ uri }}
				contentFit="contain"
				cachePolicy="none"
				draggable={false}
				onError={onRefused}
				style={styles.picture}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	// Ignoring touches removes the browser's "Save image" menu. Transparent parts
	// show white in dark mode too.
	layer: {
		...StyleSheet.absoluteFill,
		pointerEvents: "none",
		backgroundColor: PALETTES.light.background,
	},
	blurred: { filter: "blur(12px)", transform: [{ scale: 1.25 }] },
	picture: { flex: 1 },
});
