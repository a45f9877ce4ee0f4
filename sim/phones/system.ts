import { createClock, type PhoneClock } from "@/src/platform/phone/clock";
import type { Clock, Platform } from "@/src/platform/types";
import {
	type BluetoothTransport,
	createBluetoothTransport,
} from "@/src/transport/bluetooth/transport";
import { createCentral } from "./central";
import { createDeadlines } from "./deadlines";
import { createDialling } from "./dialling";
import type { Ether } from "./ether";
import type { Process } from "./native-call";
import { createPeripheral, stopServing } from "./peripheral";
import { createScanning } from "./scanning";
import type { Stack } from "./stack";
import { countTimers } from "./timer-count";

interface Host extends Pick<Platform, "foreground" | "randomBytes"> {
	clock: Pick<Clock, "monotonic" | "boot">;
}

/** A modelled phone's operating system, as the app's radio meets it. */
export interface System {
	/** Runs the shipped clock and Bluetooth transport on it. */
	launch(host: Host): { clock: PhoneClock; radio: BluetoothTransport };
	/** Android drops a dead app's Bluetooth work. iOS carries on with it, and hands it back at the next launch. */
	kill(): void;
	/** Those of the latest run, the transport's included. */
	pendingTimers(): number;
}

export function createSystem(ether: Ether, self: Stack): System {
	const scanning = createScanning(ether, self);
	const dialling = createDialling(ether, self);
	let running: Process | null = null;
	let pendingTimers = (): number => 0;

	return {
		pendingTimers: () => pendingTimers(),
		launch({ foreground, randomBytes, clock: uptime }) {
			const process = { ether, self, alive: true };
			const { os, conditions } = self;
			running = process;
			self.processor.wake();
			scanning.forget();
			const [clock, count] = countTimers(
				createClock(createDeadlines(process, uptime), foreground, os),
			);
			pendingTimers = count;
			const radio = createBluetoothTransport({
				os,
				clock,
				foreground,
				randomBytes,
				conditions,
				peripheral: createPeripheral(process),
				createCentral(onRestored) {
					if (conditions.get().permission !== "granted")
						ether.misuses.push("a prompt that nobody has explained");
					const kept = [...self.dialled.keys(), ...dialling.pending()];
					ether.timeline.after(1, () => onRestored(kept));
					return createCentral(process, scanning, dialling);
				},
			});
			return { clock, radio };
		},
		kill() {
			if (running) running.alive = false;
			for (const listeners of Object.values(self.listeners))
				listeners.removeAllListeners();
			self.clients.clear();
			self.processor.lock(0);
			if (self.os === "ios") return;
			for (const address of dialling.pending()) dialling.cancel(address);
			for (const pipe of self.dialled.values()) ether.pipes.close(pipe);
			scanning.stop();
			stopServing(self);
		},
	};
}
