import { SECOND } from "@/src/lib/durations";
import { type Alarm, createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { BluetoothHost, Connection } from "./types";

/** A caller hangs up on a goodbye. One that has not by then is cut off. */
const GRACE = 2 * SECOND;

interface Caller {
	connection: Connection;
	maxPayload: number;
	hungUp: boolean;
	cutOff: Alarm;
}

/** Makes a connection of each central that subscribes. */
export function answerCalls(
	{ peripheral, clock }: BluetoothHost,
	take: (connection: Connection) => void,
): Unsubscribe {
	const callers = new Map<string, Caller>();

	function answer(central: string, maxPayload: number): void {
		const caller: Caller = {
			maxPayload,
			hungUp: false,
			cutOff: createAlarm(clock),
			connection: {
				frameBytes: () => caller.maxPayload,
				write: (frame) => peripheral.notify(central, frame),
				hangUp() {
					if (callers.get(central) !== caller) return;
					caller.hungUp = true;
					caller.cutOff.set(GRACE, () => {
						forget(central);
						peripheral.disconnect(central).catch(() => {});
					});
				},
			},
		};
		forget(central);
		callers.set(central, caller);
		take(caller.connection);
	}

	function forget(central: string): void {
		const caller = callers.get(central);
		callers.delete(central);
		caller?.cutOff.cancel();
		caller?.connection.listener?.lost();
	}

	const subscriptions = [
		peripheral.addListener("onSubscriber", ({ central, maxPayload }) => {
			const caller = callers.get(central);
			if (caller && !caller.hungUp) caller.maxPayload = maxPayload;
			else answer(central, maxPayload);
		}),
		peripheral.addListener("onWrite", ({ central, bytes }) =>
			callers.get(central)?.connection.listener?.frame(bytes),
		),
		peripheral.addListener("onGone", ({ central }) => forget(central)),
	];

	return () => {
		for (const subscription of subscriptions) subscription.remove();
		for (const { cutOff } of callers.values()) cutOff.cancel();
		callers.clear();
	};
}
