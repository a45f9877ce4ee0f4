import { t } from "@lingui/core/macro";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactElement, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import {
	GestureViewer,
	useGestureViewerController,
	useGestureViewerEvent,
} from "react-native-gesture-image-viewer";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { TapShield } from "@/components/ui/tap-guard";
import { PinnedText, Text } from "@/components/ui/text";
import type { PictureSize } from "@/src/rules/picture";
import { SPACE } from "@/theme";
import { PALETTES } from "@/theme/colors";
import { SchemeContext } from "@/theme/scheme-context";
import { CaptureGuard } from "./capture-guard";
import { PanButtons } from "./pan-buttons";
import { SharpLayer } from "./photo-layers";
import { usePanByButton } from "./usePanByButton";
import { closeViewer, type ViewedPhoto } from "./viewed-photo";

const LEAST_DOUBLE_TAP_SCALE = 2;
/** How much further than a double tap a pinch or the button can zoom. */
const FURTHER = 3;
/** A button doubles or halves the scale. */
const BUTTON_STEP = 1;

/** A double tap fills the stage, so that a long screenshot reads like a page. */
function doubleTapScale(picture: PictureSize, stage: PictureSize): number {
	const ratio = (picture.width * stage.height) / (picture.height * stage.width);
	return Math.max(LEAST_DOUBLE_TAP_SCALE, ratio, 1 / ratio);
}

/** One photo on the full screen. It does not page to others, as each needs its own gesture. */
export function PhotoViewer({ picture, label }: ViewedPhoto): ReactElement {
	const insets = useSafeAreaInsets();
	const controller = useGestureViewerController();
	const [stage, setStage] = useState<PictureSize>();
	const [zoom, setZoom] = useState<"none" | "some" | "full">("none");
	const tapScale = doubleTapScale(picture, stage ?? picture);
	const fullScale = FURTHER * tapScale;
	useGestureViewerEvent("zoomChange", ({ scale }) =>
		setZoom(scale <= 1 ? "none" : scale < fullScale ? "some" : "full"),
	);
	const { stageView, pageView, style, pan } = usePanByButton(
		picture,
		stage ?? picture,
	);
	// The arrows are for people who zoom by button, and would only distract the rest.
	const [byButton, setByButton] = useState(false);

	function zoomByButton(way: "zoomIn" | "zoomOut"): void {
		setByButton(true);
		controller[way](BUTTON_STEP);
	}

	return (
		// Not animated, as iOS would keep drawing a snapshot while the app leaves the screen. On
		// Android it inherits the ban on screenshots from the window in which the photo was showing.
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			onRequestClose={closeViewer}
		>
			<CaptureGuard />
			<StatusBar style="light" />
			<View
				onAccessibilityEscape={closeViewer}
				style={[
					styles.screen,
					{ paddingTop: insets.top, paddingBottom: insets.bottom },
				]}
			>
				<SchemeContext value="dark">
					<Row style={styles.bar}>
						<IconButton
							icon={X}
							label={t`Close photo`}
							variant="secondary"
							onPress={closeViewer}
						/>
						<PinnedText>
							<Text variant="strong" numberOfLines={1} style={styles.title}>
								{label}
							</Text>
						</PinnedText>
					</Row>
				</SchemeContext>
				<View
					ref={stageView}
					testID="photo-stage"
					onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
					style={styles.stage}
				>
					{stage && (
						<GestureViewer
							data={[picture]}
							width={stage.width}
							height={stage.height}
							getItemDimensions={(item) => item}
							// The library's double tap goes to this limit, so the limit rises only once zoomed in.
							maxZoomScale={zoom === "none" ? tapScale : fullScale}
							panInertia
							horizontalSwipe={{ enabled: false }}
							dismiss={{ direction: "both", resistance: 1 }}
							onDismiss={closeViewer}
							renderItem={(item) => (
								<View
									ref={pageView}
									collapsable={false}
									style={StyleSheet.absoluteFill}
								>
									<Animated.View style={[StyleSheet.absoluteFill, style]}>
										<SharpLayer
											picture={item}
											label={label}
											within={stage.width / stage.height}
											allowDownscaling={false}
										/>
									</Animated.View>
								</View>
							)}
						/>
					)}
				</View>
				<SchemeContext value="dark">
					<Row gap="xs" style={styles.bar}>
						<Row grow>
							{byButton && zoom !== "none" && <PanButtons pan={pan} />}
						</Row>
						<IconButton
							icon={ZoomOut}
							label={t`Zoom out`}
							variant="secondary"
							disabled={zoom === "none"}
							onPress={() => zoomByButton("zoomOut")}
						/>
						<IconButton
							icon={ZoomIn}
							label={t`Zoom in`}
							variant="secondary"
							disabled={zoom === "full"}
							onPress={() => zoomByButton("zoomIn")}
						/>
					</Row>
				</SchemeContext>
			</View>
			<TapShield />
		</Modal>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: PALETTES.dark.background },
	bar: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
	title: { flex: 1, marginStart: SPACE.xs },
	stage: { flex: 1, overflow: "hidden" },
});
