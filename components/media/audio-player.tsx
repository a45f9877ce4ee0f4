import { t } from "@lingui/core/macro";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { useWatch } from "@/hooks/useWatch";
import { formatTimer } from "@/src/text/format";
import type { Ink } from "@/theme";
import { InkButton } from "./ink-button";
import { playback, stopPlayback, togglePlayback } from "./playback";
import { microphoneInUse } from "./recording";

interface AudioPlayerProps {
	/** A whole file in `platform.files`. */
	fileId: string;
	durationMs: number;
	/** What it is: "Voice note". */
	label: string;
	ink?: Ink;
}

/** Plays only after a tap, and stops when the user leaves the screen or the app. */
export function AudioPlayer({
	fileId,
	durationMs,
	label,
	ink = "text",
}: AudioPlayerProps): ReactElement {
	const { files } = usePhone().platform;
	const current = useWatch(playback);
	const recording = useWatch(microphoneInUse);
	const own = current?.fileId === fileId ? current : null;
	const positionMs = own?.positionMs ?? 0;
	const visible = useScreenVisible();
	useEffect(() => {
		if (!visible) return;
		return () => {
			if (playback.get()?.fileId === fileId) stopPlayback();
		};
	}, [visible, fileId]);

	return (
		<Row gap="md">
			<InkButton
				icon={own?.playing ? Pause : Play}
				ink={ink}
				label={
					own?.playing
						? t`Pause: ${{ recording: label }}`
						: t`Play: ${{ recording: label }}`
				}
				disabled={recording}
				onPress={() => togglePlayback(files, fileId)}
			/>
			<Column gap="xs" style={styles.track}>
				<Text variant="detail" ink={ink}>
					{label} · {formatTimer(durationMs - positionMs)}
				</Text>
				<ProgressBar
					label={t({ message: "Played", comment: "Progress of a recording" })}
					ink={ink}
					value={positionMs / durationMs}
				/>
			</Column>
		</Row>
	);
}

const styles = StyleSheet.create({ track: { flex: 1 } });
