import { t } from "@lingui/core/macro";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeepAwake } from "@/components/keep-awake";
import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useHaptic } from "@/hooks/useHaptic";
import { formatTimer } from "@/src/text/format";
import { isolated } from "@/src/text/people";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import type { Recorder } from "./useRecorder";

export function timerOf({ elapsedMs, limitMs }: Recorder): string {
	return isolated(`${formatTimer(elapsedMs)} / ${formatTimer(limitMs)}`);
}

/** The controls of a hands-free recording, shown until it is sent or discarded. */
export function RecordingBar({
	recorder,
}: {
	recorder: Recorder;
}): ReactElement {
	const palette = usePalette();
	const live = recorder.phase === "recording";
	useDiscardGuard(!recorder.sending, {
		title: t`Discard the recording?`,
		cancel: t`Keep it`,
	});
	useHaptic(live ? "heavy" : "warning");
	// Nothing is spoken while the microphone would pick it up.
	useAnnouncement(
		live || recorder.sending ? null : t`Recording stopped. Send or discard it.`,
	);
	return (
		<Row>
			<IconButton
				icon={Trash}
				label={t`Discard recording`}
				variant="dangerSoft"
				size={SIZE.control}
				onPress={recorder.discard}
			/>
			<Row
				wrap
				role="timer"
				style={[styles.pill, { backgroundColor: palette.card }]}
			>
				<Icon
					icon={live ? Mic : MicOff}
					label={
						live
							? t({ message: "Recording", context: "in progress" })
							: t({ message: "Stopped", context: "recording" })
					}
					ink={live ? "danger" : "muted"}
					size={20}
				/>
				<Text style={styles.timer}>{timerOf(recorder)}</Text>
			</Row>
			<IconButton
				icon={ArrowUp}
				label={t`Send recording`}
				variant="primary"
				size={SIZE.control}
				disabled={recorder.sending}
				onPress={recorder.send}
			/>
			{live && <KeepAwake />}
		</Row>
	);
}

const styles = StyleSheet.create({
	pill: {
		flex: 1,
		minHeight: SIZE.control,
		justifyContent: "center",
		alignContent: "center",
		padding: SPACE.sm,
		borderRadius: RADIUS.card,
	},
	timer: { fontVariant: ["tabular-nums"], textAlign: "center" },
});
