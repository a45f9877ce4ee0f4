import { base64 } from "@scure/base";
import type { Subscription } from "react-native-ble-plx";
import { SECOND } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import { INBOX, OUTBOX, SERVICE } from "./gatt";
import type { Central, Connection } from "./types";

const CONNECT_PATIENCE = 10 * SECOND;
/** Android can take 8 s more to discover the service. */
const DIAL_PATIENCE = 25 * SECOND;
const LAST_FRAMES_MS = 300;
const LARGEST_MTU = 517;
const ATT_HEADER_BYTES = 3;

/** Calls back once, with null on failure, unless abandoned through the result. */
export function dial(
	central: Central,
	timers: Timers,
	address: string,
	done: (connection: Connection | null) => void,
): Unsubscribe {
	const subscriptions: Subscription[] = [];
	const cancelTimeout = timers.after(DIAL_PATIENCE, fail);
	let over = false;

	function hangUp(): void {
		if (over) return;
		over = true;
		cancelTimeout();
		timers.after(LAST_FRAMES_MS, () => {
			for (const subscription of subscriptions) subscription.remove();
			// Also after a failure, or Android runs out of clients. Rejects if it is already closed.
			central.cancelDeviceConnection(address).catch(() => {});
		});
	}

	function fail(): void {
		if (over) return;
		hangUp();
		done(null);
	}

	async function connect(): Promise<number | null> {
		await central.connectToDevice(address, { timeout: CONNECT_PATIENCE });
		if (over) return null;
		// A phone that refuses stays at 23. iOS negotiates by itself, by the end of discovery.
		await central.requestMTUForDevice(address, LARGEST_MTU).catch(() => {});
		if (over) return null;
		const device =
			await central.discoverAllServicesAndCharacteristicsForDevice(address);
		return over ? null : device.mtu;
	}

	function handOver(mtu: number | null): void {
		if (mtu === null) return;
		cancelTimeout();
		const connection: Connection = {
			hangUp,
			frameBytes: () => mtu - ATT_HEADER_BYTES,
			write: (frame) =>
				central.writeCharacteristicWithoutResponseForDevice(
					address,
					SERVICE,
					INBOX,
					base64.encode(frame),
				),
			readSignal: async () => (await central.readRSSIForDevice(address)).rssi,
		};
		subscriptions.push(
			central.onDeviceDisconnected(address, () => connection.listener?.lost()),
			central.monitorCharacteristicForDevice(
				address,
				SERVICE,
				OUTBOX,
				(error, characteristic) => {
					if (error) connection.listener?.lost();
					else if (characteristic?.value)
						connection.listener?.frame(base64.decode(characteristic.value));
				},
			),
		);
		done(connection);
	}

	connect().then(handOver, fail);
	return hangUp;
}
