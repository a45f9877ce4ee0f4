import { useAudioRecorder } from "expo-audio";
import { useEffect, useState } from "react";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import {
	type Clip,
	openRecording,
	type RecordingState,
	SPEECH,
} from "./recording";

export interface Recorder extends RecordingState {
	limitMs: number;
	sending: boolean;
	/**
	 * Asks for the microphone if needed. After that prompt only a tap records, as a
	 * hold has been released.
	 */
	start(how: "holds" | "tapped"): Promise<void>;
	stop(): Promise<void>;
	send(): void;
	discard(): Promise<void>;
}

/** `onClip` must copy the file before it resolves. If it rejects, the user is told and can try again. */
export function useRecorder(
	limitMs: number,
	onClip: (clip: Clip) => Promise<unknown>,
): Recorder {
	const { clock } = usePhone().platform;
	const microphone = usePermission("microphone");
	const device = useAudioRecorder(SPEECH);
	const [recording] = useState(() => openRecording(device, clock, limitMs));
	const state = useWatch(recording.state);
	const starting = useTask(recording.start);
	const sending = useTask(() => recording.send(onClip));
	const visible = useScreenVisible();

	useEffect(() => {
		if (!visible) void recording.stop();
	}, [visible, recording]);
	useEffect(() => () => void recording.discard(), [recording]);

	async function start(how: "holds" | "tapped"): Promise<void> {
		const ready = microphone.status === "granted" || how === "tapped";
		if ((await microphone.ask()) && ready) await starting.run();
	}

	return {
		...state,
		limitMs,
		sending: sending.busy,
		start,
		stop: recording.stop,
		send: () => void sending.run(),
		discard: recording.discard,
	};
}
