import { t } from "@lingui/core/macro";
import FastForward from "lucide-react-native/icons/fast-forward";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Rewind from "lucide-react-native/icons/rewind";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { DirectedView } from "@/components/ui/directed-view";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { useWatch } from "@/hooks/useWatch";
import { formatTimer } from "@/src/text/format";
import type { Ink } from "@/theme";
import { InkButton } from "./ink-button";
import {
	playback,
	stopPlayback,
	togglePlayback,
	windPlayback,
} from "./playback";
import { microphoneInUse } from "./recording";

const WIND_MS = 5000;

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
	const timeLeft = formatTimer(durationMs - positionMs);
	const visible = useScreenVisible();
	useEffect(() => {
		if (!visible) return;
		return () => {
			if (playback.get()?.fileId === fileId) stopPlayback();
		};
	}, [visible, fileId]);

	return (
		// A recording plays from left to right in every language.
		<DirectedView direction="ltr">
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
						{own ? timeLeft : `${label} · ${timeLeft}`}
					</Text>
					<ProgressBar
						label={t({ message: "Played", comment: "Progress of a recording" })}
						ink={ink}
						value={positionMs / durationMs}
					/>
				</Column>
				{own && (
					<Row gap="xs">
						<InkButton
							icon={Rewind}
							ink={ink}
							label={t`Back 5 seconds`}
							onPress={() => windPlayback(-WIND_MS, durationMs)}
						/>
						<InkButton
							icon={FastForward}
							ink={ink}
							label={t`Forward 5 seconds`}
							onPress={() => windPlayback(WIND_MS, durationMs)}
						/>
					</Row>
				)}
			</Row>
		</DirectedView>
	);
}

const styles = StyleSheet.create({ track: { flex: 1 } });
