import { useEffect, useEffectEvent, useState } from "react";
import { createEmitter } from "@/src/lib/watchable";

/** Gives a function that has `work` run within `ms`, once for any number of calls meanwhile. */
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
