import { t } from "@lingui/core/macro";
import {
	type AudioPlayer,
	createAudioPlayer,
	setAudioModeAsync,
} from "expo-audio";
import { showToast } from "@/contexts/toast";
import { SECOND } from "@/src/lib/durations";
import { createWritable } from "@/src/lib/watchable";
import { playableUri } from "@/src/platform/lending";
import type { Files } from "@/src/platform/types";

interface Playback {
	fileId: string;
	playing: boolean;
	positionMs: number;
}

/**
 * The one clip that is playing or paused. A player for each clip would be too
 * heavy for a long chat.
 */
export const playback = createWritable<Playback | null>(null);
let player: AudioPlayer | null = null;

export function stopPlayback(): void {
	player?.removeAllListeners("playbackStatusUpdate");
	player?.pause();
	player?.remove();
	player?.release();
	player = null;
	playback.set(null);
}

function giveUp(): void {
	stopPlayback();
	showToast(t`This recording can't be played.`, "problem");
}

async function begin(files: Files, fileId: string): Promise<void> {
	stopPlayback();
	const loading = { fileId, playing: true, positionMs: 0 };
	playback.set(loading);
	const uri = await playableUri(files, fileId);
	await setAudioModeAsync({
		playsInSilentMode: true,
		interruptionMode: "duckOthers",
	});
	if (playback.get() !== loading) return;
	player = createAudioPlayer({ uri }, { updateInterval: 200 });
	player.addListener("playbackStatusUpdate", (status) => {
		if (status.error) giveUp();
		else if (status.didJustFinish) stopPlayback();
		else if (status.currentTime > 0)
			playback.set({
				fileId,
				playing: status.playing,
				positionMs: status.currentTime * SECOND,
			});
	});
	player.play();
}

export function togglePlayback(files: Files, fileId: string): void {
	const current = playback.get();
	if (current?.fileId !== fileId) begin(files, fileId).catch(giveUp);
	else if (!current.playing) player?.play();
	else if (current.positionMs === 0) stopPlayback();
	else player?.pause();
}

/** Moves within the current clip. Winding past its end finishes it. */
export function windPlayback(byMs: number, durationMs: number): void {
	const current = playback.get();
	if (!current || !player) return;
	const positionMs = Math.max(0, current.positionMs + byMs);
	if (positionMs >= durationMs) stopPlayback();
	else {
		playback.set({ ...current, positionMs });
		player.seekTo(positionMs / SECOND).catch(giveUp);
	}
}
