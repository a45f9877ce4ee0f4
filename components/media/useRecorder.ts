import { useAudioRecorder } from "expo-audio";
import { useEffect, useState } from "react";
import { useLooking } from "@/hooks/useLooking";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import { type Clip, openRecording, SPEECH, type Take } from "./recording";

export interface Recorder extends Take {
	limitMs: number;
	sending: boolean;
	/** Asks for the microphone if need be. A finger that `holds` has gone by the time that is answered. */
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
	const take = useWatch(recording.take);
	const starting = useTask(recording.start);
	const sending = useTask(() => recording.send(onClip));
	const looking = useLooking();

	useEffect(() => {
		if (!looking) void recording.stop();
	}, [looking, recording]);
	useEffect(() => () => void recording.discard(), [recording]);

	async function start(how: "holds" | "tapped"): Promise<void> {
		const ready = microphone.status === "granted" || how === "tapped";
		if ((await microphone.ask()) && ready) await starting.run();
	}

	return {
		...take,
		limitMs,
		sending: sending.busy,
		start,
		stop: recording.stop,
		send: () => void sending.run(),
		discard: recording.discard,
	};
}
