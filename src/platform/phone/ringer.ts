import {
	type AudioPlayer,
	createAudioPlayer,
	setAudioModeAsync,
} from "expo-audio";
import { Vibration } from "react-native";
import type { Ringer } from "@/src/platform/types";

/** Android reads these as wait and buzz; iOS as the waits between its fixed buzzes. */
const VIBRATION = [500, 700];

/** Plays at media volume, past an iPhone's silent switch. The ring's notification covers alarm volume. */
export function createRinger(): Ringer {
	let player: AudioPlayer | null = null;

	return {
		async start() {
			if (player) return;
			// First, so that a phone whose audio fails still buzzes.
			Vibration.vibrate(VIBRATION, true);
			const started = createAudioPlayer(require("@/assets/sounds/ring.wav"));
			player = started;
			started.loop = true;
			await setAudioModeAsync({
				playsInSilentMode: true,
				shouldPlayInBackground: true,
				// From the background, iOS starts only audio that mixes.
				interruptionMode: "mixWithOthers",
			});
			if (player === started) started.play();
		},
		async stop() {
			Vibration.cancel();
			player?.pause();
			player?.remove();
			player?.release();
			player = null;
		},
	};
}
