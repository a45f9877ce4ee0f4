import { Image, type ImageProps } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import {
	Platform,
	type StyleProp,
	StyleSheet,
	View,
	type ViewStyle,
} from "react-native";
import type { DrawablePicture } from "@/src/api/media";
import { PICTURE_MIME } from "@/src/rules/picture";
import { useGrounds } from "@/theme";
import { PALETTES } from "@/theme/colors";

/** The tallest is a phone's screen. */
const SHAPES = { tallest: 0.45, widest: 2.5 };

/** Keeps a very long or tall photo from taking over the screen. */
export function frameShape(shape: number): number {
	return Math.min(SHAPES.widest, Math.max(SHAPES.tallest, shape || 1));
}

export interface PhotoFrameProps {
	/** Width over height. */
	shape: number;
	/** The 16 px picture, in base64. */
	blur?: string;
	style?: StyleProp<ViewStyle>;
}

/** A photo's place, filled with its blur. */
export function PhotoFrame({
	shape,
	blur,
	style,
	children,
}: PhotoFrameProps & { children: ReactNode }): ReactElement {
	return (
		<View style={[styles.frame, useGrounds().fill, style]}>
			{blur ? (
				<View aria-hidden style={[styles.layer, styles.paper, styles.clipped]}>
					<View style={[styles.layer, styles.blurred]}>
						<Image
							source={{ uri: `data:${PICTURE_MIME};base64,${blur}` }}
							// iOS has no blur filter, and counts this radius in the picture's own pixels.
							blurRadius={Platform.select({ ios: 2 })}
							cachePolicy="none"
							accessibilityLabel=""
							style={StyleSheet.absoluteFill}
						/>
					</View>
				</View>
			) : null}
			<View style={[styles.strut, { aspectRatio: frameShape(shape) }]} />
			{children}
		</View>
	);
}

interface SharpLayerProps
	extends Pick<ImageProps, "allowDownscaling" | "onError"> {
	picture: DrawablePicture;
	label: string;
	/** Width over height of the view that this fills. */
	within: number;
}

/** The whole picture, as large as it fits. */
export function SharpLayer({
	picture: { uri, width, height },
	label,
	within,
	...image
}: SharpLayerProps): ReactElement {
	const widthShare = width / height / within;
	return (
		<View style={[styles.layer, styles.mount]}>
			<Image
				{...image}
				accessible
				accessibilityLabel={label}
				source={{ uri }}
				contentFit="contain"
				cachePolicy="none"
				draggable={false}
				style={[
					styles.paper,
					{
						width: `${100 * Math.min(1, widthShare)}%`,
						height: `${100 / Math.max(1, widthShare)}%`,
					},
				]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { width: "100%", flexDirection: "row", overflow: "hidden" },
	// The photo's aspect ratio sets only the minimum height, as large text may need more.
	strut: { width: "100%", alignSelf: "flex-start", pointerEvents: "none" },
	// Ignoring touches removes the browser's "Save image" menu.
	layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	// Transparent parts show white in dark mode too.
	paper: { backgroundColor: PALETTES.light.background },
	clipped: { overflow: "hidden" },
	blurred: { filter: "blur(12px)", transform: [{ scale: 1.25 }] },
	mount: {
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: PALETTES.light.scrim,
	},
});
