import { base64 } from "@scure/base";
import type { Subscription } from "react-native-ble-plx";
import { SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import { OUTBOX, SERVICE } from "./gatt";
import { createLinkPriority } from "./link-priority";
import type { BluetoothHost, Central, Connection } from "./types";
import { createWriter } from "./writer";

/** Android can take 8 s to discover the service. */
const DISCOVERY_PATIENCE = 15 * SECOND;
const LAST_FRAMES_MS = 300;
const LARGEST_MTU = 517;
const ATT_HEADER_BYTES = 3;

interface DialListener {
	/** The radio is free for another dial. */
	connected(): void;
	ready(connection: Connection): void;
	/** Called once, however far it got. The address may now be dialled again. */
	closed(): void;
}

/**
 * Waits for that phone until abandoned through the result. ble-plx's own timeout
 * is not used: it stops while the phone sleeps, and runs while a dial is queued.
 */
export function dial(
	central: Central,
	host: BluetoothHost,
	address: string,
	listener: DialListener,
): Unsubscribe {
	const { clock } = host;
	const subscriptions: Subscription[] = [];
	const patience = createAlarm(clock.lazy);
	const lastFrames = createAlarm(clock);
	let closed = false;

	function disconnect(): void {
		// Rejects if it is already closed.
		central.cancelDeviceConnection(address).catch(() => {});
	}

	function close(): void {
		if (closed) return;
		closed = true;
		patience.cancel();
		lastFrames.cancel();
		for (const subscription of subscriptions) subscription.remove();
		// Also after a failure, or Android runs out of clients.
		disconnect();
		listener.closed();
	}

	async function connect(): Promise<number | null> {
		// Missing options are reported to crash ble-plx in iOS release builds.
		await central.connectToDevice(address, {});
		if (closed) {
			// On Android ble-plx starts a dial a moment late, so an early cancel misses it.
			disconnect();
			return null;
		}
		patience.set(DISCOVERY_PATIENCE, close);
		listener.connected();
		// A phone that refuses stays at 23. iOS negotiates by itself, by the end of discovery.
		await central.requestMTUForDevice(address, LARGEST_MTU).catch(() => {});
		if (closed) return null;
		const device =
			await central.discoverAllServicesAndCharacteristicsForDevice(address);
		return device.mtu;
	}

	function handOver(mtu: number | null): void {
		if (closed || mtu === null) return;
		patience.cancel();
		const priority = createLinkPriority(central, clock.lazy, address);
		const write = createWriter(central, host, address);
		const connection: Connection = {
			frameBytes: () => mtu - ATT_HEADER_BYTES,
			async write(frame) {
				// By now the address may stand for a newer connection.
				if (closed) return;
				priority.used();
				await write(frame);
			},
			readSignal: async () => (await central.readRSSIForDevice(address)).rssi,
			hangUp() {
				if (!closed) lastFrames.set(LAST_FRAMES_MS, close);
			},
		};

		function lose(): void {
			close();
			connection.listener?.lost();
		}

		subscriptions.push(
			{ remove: priority.stop },
			central.onDeviceDisconnected(address, lose),
			central.monitorCharacteristicForDevice(
				address,
				SERVICE,
				OUTBOX,
				(error, characteristic) => {
					if (error) lose();
					if (!characteristic?.value) return;
					priority.used();
					connection.listener?.frame(base64.decode(characteristic.value));
				},
			),
		);
		listener.ready(connection);
	}

	connect().then(handOver, close);
	return close;
}
