import { base64 } from "@scure/base";
import type { Peripheral } from "@/modules/nearby-radio/types";
import { announceSubscriber } from "./central";
import { callBack, listenTo, nativeCall, type Process } from "./native-call";
import { emit, type Stack, setAdvert } from "./stack";

const STARTING_TAKES = 50;
const LONGEST_HINT = 6;

/** Its centrals stay connected, to a service that is no longer there. */
export function stopServing(stack: Stack): void {
	stack.serving = false;
	setAdvert(stack, null);
	for (const pipe of stack.answered.values()) pipe.subscribed = false;
}

/** Stands in for the peripheral role of our native module. */
export function createPeripheral(process: Process): Peripheral {
	const { ether, self } = process;
	const notifying = new Set<string>();

	/** Fails unless Bluetooth is on and `start` gives true. */
	function starting(start: () => boolean): Promise<void> {
		return nativeCall(process, (resolve, fail) =>
			callBack(process, STARTING_TAKES, () =>
				process.alive && self.powered.get() && start() ? resolve() : fail(),
			),
		);
	}

	return {
		addListener: (name, listener) =>
			listenTo(process, "module", name, listener),
		serve: () =>
			starting(() => {
				// Those that iOS kept while the app was not running.
				for (const pipe of self.serving ? self.answered.values() : [])
					if (pipe.subscribed) announceSubscriber(pipe);
				self.serving = true;
				return true;
			}),
		advertise(_service, hint) {
			if (hint.length > LONGEST_HINT)
				ether.misuses.push("a hint too long for an iPhone");
			if (process.alive) setAdvert(self, null);
			return starting(() => {
				if (self.os === "android") self.addressUntil = 0;
				if (self.advertises) setAdvert(self, base64.encode(hint));
				return self.advertises;
			});
		},
		notify: (central, bytes) =>
			nativeCall(process, (resolve, fail) => {
				const pipe = self.answered.get(central);
				if (!pipe?.subscribed || notifying.has(central)) return fail();
				const takes = ether.pipes.transmit(pipe, self, bytes, () =>
					emit(pipe.dialler, "values", pipe.address, {
						value: base64.encode(bytes),
					}),
				);
				notifying.add(central);
				callBack(process, takes, () => {
					notifying.delete(central);
					resolve();
				});
			}),
		disconnect: (central) =>
			nativeCall(process, (resolve) => {
				const pipe = self.answered.get(central);
				if (pipe && self.os === "android") ether.pipes.close(pipe);
				resolve();
			}),
		stop: () =>
			nativeCall(process, (resolve) => {
				stopServing(self);
				resolve();
			}),
	};
}
