import { base64 } from "@scure/base";
import type { Peripheral } from "@/modules/nearby-radio/types";
import type { Ether, Handset } from "./ether";

/** Stands in for the peripheral role of our native module. */
export function createPeripheralDouble(
	ether: Ether,
	self: Handset,
): Peripheral {
	const notifying = new Set<string>();
	const callers = () =>
		ether.pipesOf(self).filter(({ answerer }) => answerer === self);
	const pipeFrom = (central: string) =>
		callers().find((pipe) => pipe.central === central && pipe.subscribed);

	return {
		addListener: (name, listener) => ({
			remove: self.events.on(
				(emitted, event) => emitted === name && self.serving && listener(event),
			),
		}),
		async serve() {
			await ether.wait(50);
			if (!self.powered.get()) throw new Error("Bluetooth is not available");
			self.serving = true;
		},
		async advertise(_service, hint) {
			if (hint.length > 6) ether.misuses.push("a hint too long for an iPhone");
			self.advert = null;
			await ether.wait(50);
			if (!self.advertises || !self.powered.get())
				throw new Error("This phone cannot advertise");
			if (self.os === "android") self.addressUntil = 0;
			self.advert = hint;
		},
		async notify(central, bytes) {
			if (notifying.has(central)) throw new Error("Busy");
			const pipe = pipeFrom(central);
			notifying.add(central);
			await ether
				.transmit(pipe, self, bytes, () =>
					pipe.dialler.events.emit("value", {
						address: pipe.address,
						value: base64.encode(bytes),
					}),
				)
				.finally(() => notifying.delete(central));
		},
		async disconnect(central) {
			const pipe = pipeFrom(central);
			if (pipe && self.os === "android") ether.sever(pipe, 50);
		},
		// Its centrals stay connected, to a service that is no longer there.
		async stop() {
			self.serving = false;
			self.advert = null;
			for (const pipe of callers()) pipe.subscribed = false;
		},
	};
}
