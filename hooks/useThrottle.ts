import { useEffect, useEffectEvent, useState } from "react";
import { createEmitter } from "@/src/lib/watchable";

/**
 * Returns a function that schedules `work` to run after `ms`. Calls made meanwhile
 * share that run.
 */
export function useThrottle(ms: number, work: () => void): () => void {
	const [requests] = useState(() => createEmitter());
	const run = useEffectEvent(work);
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		const stop = requests.on(() => {
			timer =
				timer ??
				setTimeout(() => {
					timer = undefined;
					run();
				}, ms);
		});
		return () => {
			stop();
			clearTimeout(timer);
		};
	}, [requests, ms]);
	return requests.emit;
}
