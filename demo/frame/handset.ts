// Makes this frame look like a phone of its own, before the app loads.
import { createMemoryTransport } from "@/src/transport/memory/transport";
import { antennaOn, type PhoneSystem, radioTimers } from "./bridge";
import { keepOwnHistory } from "./own-history";

function fitCamera(film: PhoneSystem["film"]): void {
	const { mediaDevices } = navigator;
	const openReal = mediaDevices.getUserMedia.bind(mediaDevices);
	mediaDevices.getUserMedia = async (wanted) => {
		if (!wanted?.video) return openReal(wanted);
		const canvas = document.createElement("canvas");
		const stopFilming = film(canvas);
		const stream = canvas.captureStream();
		for (const track of stream.getTracks()) {
			const stop = track.stop.bind(track);
			track.getSettings = () => ({ facingMode: "environment" });
			track.stop = () => {
				stop();
				stopFilming();
			};
		}
		return stream;
	};
}

function followForeground({ foreground }: PhoneSystem["parts"]): void {
	Object.defineProperty(document, "visibilityState", {
		get: () => (foreground.get() ? "visible" : "hidden"),
	});
	foreground.watch(() => document.dispatchEvent(new Event("visibilitychange")));
}

const antenna = new MessageChannel();
const system = window.parent.connectApp?.(window, antenna.port2);
if (!system) {
	document.body.textContent =
		"The web build runs only inside the demo page: npm run demo, or npm run dev";
	// Expo gives Metro's root as the app's address.
	if (__DEV__ && location.pathname === "/") location.replace("demo/");
	throw new Error("No demo page around this frame");
}

keepOwnHistory();
fitCamera(system.film);
followForeground(system.parts);
window.handset = {
	...system,
	diskWorker: new URL("disk.js", window.parent.location.href).href,
	transport: createMemoryTransport(antennaOn(antenna.port1), radioTimers),
};
