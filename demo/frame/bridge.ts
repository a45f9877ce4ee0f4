import type { Handset } from "@/src/device/handset";
import type { Timers } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Antenna } from "@/src/transport/memory/antenna";

/** What the page lends to one launch of the app. */
export interface PhoneSystem extends Omit<Handset, "transport" | "diskWorker"> {
	/** Keeps the canvas painted with whatever the phone's camera points at. */
	film(canvas: HTMLCanvasElement): Unsubscribe;
}

declare global {
	interface Window {
		/** On the page. A frame calls it once, with the air's end of its antenna. */
		connectApp?(frame: Window, antenna: MessagePort): PhoneSystem;
	}
}

/** The radio keeps real time, so that letting a day pass breaks no link. */
export const radioTimers: Timers = {
	monotonic: () => performance.now(),
	after(ms, callback) {
		const timer = setTimeout(callback, ms);
		return () => clearTimeout(timer);
	},
};

export function antennaOn<Posted, Heard>(
	port: MessagePort,
): Antenna<Posted, Heard> {
	return {
		post: (message) => port.postMessage(message),
		onMessage(listener) {
			port.onmessage = ({ data }) => listener(data);
			return () => port.close();
		},
	};
}
