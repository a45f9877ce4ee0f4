import {
	AudioQuality,
	type AudioRecorder,
	IOSOutputFormat,
	type RecordingOptions,
	setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";
import { createTurns } from "@/src/lib/timing";
import {
	createWritable,
	type Unsubscribe,
	type Watchable,
} from "@/src/lib/watchable";
import { discardCached } from "@/src/platform/photo/cached-file";
import type { Clock } from "@/src/platform/types";
import { Refusal } from "@/src/text/refusal";
import { stopPlayback } from "./playback";

/** About 120 KB a minute, so that a clip fits the mesh. */
export const SPEECH: RecordingOptions = {
	extension: ".m4a",
	sampleRate: 16_000,
	numberOfChannels: 1,
	bitRate: 16_000,
	android: { outputFormat: "mpeg4", audioEncoder: "aac" },
	ios: {
		outputFormat: IOSOutputFormat.MPEG4AAC,
		audioQuality: AudioQuality.MEDIUM,
	},
	web: { mimeType: "audio/webm" },
};

const MIME = Platform.OS === "web" ? "audio/webm" : "audio/mp4";
const SHORTEST_MS = 500;
const TICK_MS = 250;

export interface Clip {
	uri: string;
	mime: string;
	durationMs: number;
}

export interface RecordingState {
	/** `stopped`: recorded, and neither sent nor discarded yet. */
	phase: "idle" | "recording" | "stopped";
	elapsedMs: number;
}

interface Recording {
	state: Watchable<RecordingState>;
	start(): Promise<void>;
	stop(): Promise<void>;
	/** If `deliver` rejects, the clip is kept for another try. */
	send(deliver: (clip: Clip) => Promise<unknown>): Promise<void>;
	discard(): Promise<void>;
}

const IDLE: RecordingState = { phase: "idle", elapsedMs: 0 };

/**
 * Disables playback while recording, as on an iPhone playing a clip would silently
 * end the recording.
 */
export const microphoneInUse = createWritable(false);

export function openRecording(
	recorder: AudioRecorder,
	clock: Clock,
	limitMs: number,
): Recording {
	const state = createWritable(IDLE);
	let uri: string | null = null;
	let startedAt = 0;
	let cancelTick: Unsubscribe | undefined;

	// Steps run one at a time, as the user can release the button before the
	// microphone has started.
	const inTurn = createTurns();

	const elapsed = (): number =>
		Math.min(Math.round(clock.monotonic() - startedAt), limitMs);

	function tick(): void {
		const elapsedMs = elapsed();
		state.set({ phase: "recording", elapsedMs });
		if (elapsedMs === limitMs) void inTurn(stop);
		else cancelTick = clock.after(Math.min(TICK_MS, limitMs - elapsedMs), tick);
	}

	async function start(): Promise<void> {
		if (state.get().phase !== "idle") return;
		stopPlayback();
		try {
			// The Find ring and playback each set a mode that forbids recording.
			await setAudioModeAsync({
				allowsRecording: true,
				playsInSilentMode: true,
				interruptionMode: "doNotMix",
			});
			// Passing the options again makes iOS record to a new file.
			await recorder.prepareToRecordAsync(SPEECH);
			recorder.record();
		} catch {
			throw new Refusal("microphoneFailed");
		}
		uri = recorder.uri;
		startedAt = clock.monotonic();
		microphoneInUse.set(true);
		tick();
	}

	async function stop(): Promise<void> {
		if (state.get().phase !== "recording") return;
		cancelTick?.();
		state.set({ phase: "stopped", elapsedMs: elapsed() });
		microphoneInUse.set(false);
		try {
			await recorder.stop();
			uri = recorder.uri;
		} catch {
			// On a phone, a recorder is stopped and released along with its screen.
		}
	}

	async function discard(): Promise<void> {
		await stop();
		state.set(IDLE);
		if (uri) discardCached(uri);
		uri = null;
	}

	async function send(
		deliver: (clip: Clip) => Promise<unknown>,
	): Promise<void> {
		await stop();
		const { phase, elapsedMs: durationMs } = state.get();
		if (phase === "idle") return;
		const clip = uri &&
			durationMs >= SHORTEST_MS && { uri, mime: MIME, durationMs };
		if (clip) await deliver(clip);
		await discard();
		if (!clip) throw new Refusal("recordingTooShort");
	}

	return {
		state,
		start: () => inTurn(start),
		stop: () => inTurn(stop),
		send: (deliver) => inTurn(() => send(deliver)),
		discard: () => inTurn(discard),
	};
}
