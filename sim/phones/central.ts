import { base64 } from "@scure/base";
import { SECOND } from "@/src/lib/durations";
import { INBOX, OUTBOX, SERVICE } from "@/src/transport/bluetooth/gatt";
import type { Central } from "@/src/transport/bluetooth/types";
import type { Dialling } from "./dialling";
import { callBack, listenTo, nativeCall, type Process } from "./native-call";
import { ATT_HEADER_BYTES, carries, hopMs } from "./pipes";
import type { Scanning } from "./scanning";
import { emit, type Pipe, wake } from "./stack";

const DISCOVERY_TAKES = { android: [1500, 8000], ios: [300, 1000] } as const;
const PRIORITY_CHANGE_TAKES = SECOND;
/** ble-plx's ConnectionPriority.LowPower. */
const LOW_POWER = 2;
/** The share of signal readings that come as 127, for "unknown". */
const UNKNOWN_READINGS = 0.03;

export function announceSubscriber({ answerer, central, mtu }: Pipe): void {
	emit(answerer, "module", "onSubscriber", {
		central,
		maxPayload: mtu - ATT_HEADER_BYTES,
	});
}

/** Stands in for ble-plx's BleManager. */
export function createCentral(
	process: Process,
	scanning: Scanning,
	dialling: Dialling,
): Central {
	const { ether, self } = process;
	const { timeline, random, pipes, misuses } = ether;
	const stuckWrites = new Map<string | undefined, () => void>();
	let scan: object | null = null;

	/** A request that the other phone answers. Out of range it waits, until the connection ends. */
	function ask<Result>(
		address: string,
		takes: number,
		answer: (pipe: Pipe) => Result,
	): Promise<Result> {
		const pipe = self.dialled.get(address);
		return nativeCall(process, (resolve, fail) => {
			timeline.after(takes, function check() {
				if (pipe?.open && !carries(pipe)) {
					timeline.after(SECOND / 2, check);
					return;
				}
				wake(self);
				if (pipe?.open) resolve(answer(pipe));
				else fail();
			});
		});
	}

	function write(pipe: Pipe, target: string, value: string): number {
		if (target !== INBOX) misuses.push("a write to the wrong place");
		const { answerer, central } = pipe;
		const bytes = base64.decode(value);
		return pipes.transmit(pipe, self, bytes, () => {
			if (answerer.serving)
				emit(answerer, "module", "onWrite", { central, bytes });
		});
	}

	return {
		onStateChange(listener, emitCurrent) {
			function tell(): void {
				if (!process.alive) return;
				wake(self);
				listener(self.powered.get() ? "PoweredOn" : "PoweredOff");
			}
			if (emitCurrent) timeline.after(5, tell);
			return { remove: self.powered.watch(tell) };
		},
		startDeviceScan: (services, options, listener) =>
			nativeCall<void>(process, (resolve) => {
				if (scan) misuses.push("a second scan, which leaks the first");
				if (services[0] !== SERVICE) misuses.push("an unfiltered scan");
				const started = {};
				const wanted = (): boolean => process.alive && scan === started;
				scan = started;
				dialling.inTurn(() => {
					if (wanted())
						scanning.start(options, (error, advert) => {
							if (wanted()) listener(error, advert);
						});
				});
				resolve();
			}),
		stopDeviceScan: () =>
			nativeCall<void>(process, (resolve) => {
				scan = null;
				scanning.stop();
				resolve();
			}),
		connectToDevice: (address) =>
			nativeCall<void>(process, (resolve, fail) => {
				const twice =
					self.dialled.has(address) || dialling.pending().includes(address);
				if (twice && self.clients.has(address))
					misuses.push("a second dial to the same address");
				self.clients.add(address);
				dialling.cancel(address);
				if (self.dialled.has(address)) return resolve();
				dialling.connect(address, (connected) =>
					connected ? resolve() : fail(),
				);
			}),
		cancelDeviceConnection: (address) =>
			nativeCall<void>(process, (resolve, fail) => {
				const pipe = self.dialled.get(address);
				self.clients.delete(address);
				if (pipe) pipes.close(pipe);
				if (pipe || dialling.cancel(address)) resolve();
				else fail();
			}),
		async requestMTUForDevice(address, mtu) {
			if (self.os === "ios") return;
			await ask(address, 100, (pipe) => {
				pipe.mtu = Math.min(mtu, self.mtu, pipe.answerer.mtu);
			});
			if (self.mtu === 23) throw new Error("MTU change failed");
		},
		discoverAllServicesAndCharacteristicsForDevice(address) {
			const [least, most] = DISCOVERY_TAKES[self.os];
			return ask(address, random.between(least, most), (pipe) => {
				if (self.os === "ios") pipe.mtu = Math.min(self.mtu, pipe.answerer.mtu);
				return { mtu: pipe.mtu };
			});
		},
		requestConnectionPriorityForDevice: (address, priority) =>
			nativeCall<void>(process, (resolve, fail) => {
				const pipe = self.dialled.get(address);
				if (!pipe) return fail();
				// iOS gives a central no say, and ble-plx does nothing there.
				if (self.os === "android")
					timeline.after(PRIORITY_CHANGE_TAKES, () =>
						pipes.setLowPower(pipe, priority === LOW_POWER),
					);
				resolve();
			}),
		onDeviceDisconnected: (address, listener) =>
			listenTo(process, "disconnections", address, listener),
		monitorCharacteristicForDevice(address, _service, target, listener) {
			if (target !== OUTBOX) misuses.push("the wrong subscription");
			// Slower than the first write, which is then lost.
			ask(address, 60, (pipe) => {
				pipe.subscribed = pipe.answerer.serving;
				if (pipe.subscribed) announceSubscriber(pipe);
				return pipe.subscribed;
			}).then(
				(found) => found || listener(new Error("Service not found"), null),
				(error) => listener(error, null),
			);
			return listenTo(process, "values", address, (value: { value: string }) =>
				listener(null, value),
			);
		},
		writeCharacteristicWithoutResponseForDevice: (
			address,
			_service,
			target,
			value,
			transaction,
		) =>
			nativeCall<void>(process, (resolve, fail) => {
				const pipe = self.dialled.get(address);
				if (!pipe) fail();
				else if (self.writesStick) stuckWrites.set(transaction, fail);
				else callBack(process, write(pipe, target, value), resolve);
			}),
		writeCharacteristicWithResponseForDevice: (address, _, target, value) =>
			nativeCall<void>(process, (resolve, fail) => {
				const pipe = self.dialled.get(address);
				if (!pipe) return fail();
				const takes = write(pipe, target, value) + 2 * hopMs(pipe);
				ask(address, takes, () => {}).then(resolve, fail);
			}),
		async cancelTransaction(transaction) {
			stuckWrites.get(transaction)?.();
			stuckWrites.delete(transaction);
		},
		readRSSIForDevice: (address) =>
			ask(address, 30, ({ answerer }) => ({
				rssi:
					random.fraction() < UNKNOWN_READINGS
						? 127
						: ether.signal(self, answerer),
			})),
	};
}
