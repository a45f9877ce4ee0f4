import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useHaptic } from "@/hooks/useHaptic";
import { WALKIE_LIMIT } from "@/src/rules/attachments";
import {
	type Ink,
	type Palette,
	RADIUS,
	SIZE,
	SPACE,
	usePalette,
} from "@/theme";
import type { Clip } from "./recording";
import { RecordingBar, timerOf } from "./recording-bar";
import { useRecorder } from "./useRecorder";

const HOLD_AFTER_MS = 200;
const CANCEL_DISTANCE = 70;

type Finger = "up" | "holding" | "away";

interface Look {
	icon: LucideIcon;
	hint: string;
	ink: Ink;
	ground: keyof Palette;
}

/** `full`: still held, but the recording has reached its limit. */
const LOOKS: Record<Finger | "full", () => Look> = {
	up: () => ({
		icon: Mic,
		hint: t`Or tap to start`,
		ink: "onPrimary",
		ground: "primary",
	}),
	holding: () => ({
		icon: Mic,
		hint: t`Release to send, slide to cancel`,
		ink: "onPrimary",
		ground: "danger",
	}),
	full: () => ({
		icon: MicOff,
		hint: t`Time is up. Release to send.`,
		ink: "caution",
		ground: "cautionTint",
	}),
	away: () => ({
		icon: Trash,
		hint: t`Release to cancel`,
		ink: "danger",
		ground: "dangerTint",
	}),
};

function hasSlid(drag: {
	translationX: number;
	translationY: number;
}): boolean {
	return Math.hypot(drag.translationX, drag.translationY) > CANCEL_DISTANCE;
}

interface WalkieButtonProps {
	onClip(clip: Clip): Promise<unknown>;
	/** Shown beside the button, except while a recording waits to be sent or discarded. */
	leading?: ReactNode;
}

/**
 * Hold to record, release to send. A tap starts a hands-free recording, which
 * suits screen readers and keyboards.
 */
export function WalkieButton({
	onClip,
	leading,
}: WalkieButtonProps): ReactElement {
	const palette = usePalette();
	const recorder = useRecorder(WALKIE_LIMIT, onClip);
	const [finger, setFinger] = useState<Finger>("up");
	const idle = recorder.phase === "idle" || recorder.sending;
	const held = finger !== "up" && !idle;
	const speaking = finger === "holding" && recorder.phase === "recording";
	useHaptic(held ? (speaking ? "heavy" : "warning") : null);

	const hold = Gesture.Pan()
		.runOnJS(true)
		.activateAfterLongPress(HOLD_AFTER_MS)
		.onStart(() => {
			setFinger("holding");
			void recorder.start("holds");
		})
		.onUpdate((drag) => setFinger(hasSlid(drag) ? "away" : "holding"))
		.onEnd((drag, released) => {
			setFinger("up");
			// If the system cancels the touch, as for a call, keep the clip for the user
			// to send or discard.
			if (!released) void recorder.stop();
			else if (hasSlid(drag)) void recorder.discard();
			else recorder.send();
		});

	if (finger === "up" && !idle) return <RecordingBar recorder={recorder} />;
	const whileHeld = finger === "holding" && !speaking ? "full" : finger;
	const { icon, hint, ink, ground } = LOOKS[held ? whileHeld : "up"]();
	return (
		<Row>
			{leading}
			<GestureDetector gesture={hold}>
				<View collapsable={false} style={styles.fill}>
					<PressableScale
						aria-label={t`Hold to talk, or tap to start`}
						delayLongPress={HOLD_AFTER_MS}
						// Keeps the end of a hold from counting as a tap.
						onLongPress={() => {}}
						onPress={() => recorder.start("tapped")}
						style={[styles.button, { backgroundColor: palette[ground] }]}
					>
						<Icon icon={icon} ink={ink} />
						<View style={styles.words}>
							<Text variant="strong" ink={ink}>
								{held ? timerOf(recorder) : t`Hold to talk`}
							</Text>
							<Text variant="caption" ink={ink}>
								{hint}
							</Text>
						</View>
					</PressableScale>
				</View>
			</GestureDetector>
		</Row>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	button: {
		minHeight: SIZE.control,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		paddingHorizontal: SPACE.card,
		paddingVertical: SPACE.md,
		borderRadius: RADIUS.card,
	},
	words: { flexShrink: 1 },
});
