import { base64 } from "@scure/base";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { INBOX, OUTBOX, SERVICE } from "@/src/transport/bluetooth/gatt";
import type { Ether, Handset } from "./ether";

function scanning(ether: Ether, self: Handset) {
	const { timeline } = ether;
	const starts: number[] = [];
	let end: (() => void) | null = null;

	function advertOf(other: Handset) {
		if (!other.advert) return null;
		const seen = { id: ether.addressOf(other), rssi: other.dBm, mtu: 23 };
		const hint = base64.encode(other.advert);
		if (other.os === "android")
			return { ...seen, serviceData: { [SERVICE]: hint } };
		if (other.foreground.get()) return { ...seen, localName: hint };
		// The overflow area: no name, and only an iPhone in use can read it.
		return self.os === "ios" && self.foreground.get() ? seen : null;
	}

	return {
		async startDeviceScan(services, _options, listener) {
			if (end) ether.misuses.push("a second scan, which leaks the first");
			if (services?.[0] !== SERVICE) ether.misuses.push("an unfiltered scan");
			const began = timeline.monotonic();
			const recent = starts.filter((at) => began - at < 30 * SECOND);
			const throttled = self.os === "android" && recent.length >= 5;
			const reported = new Set();
			let cancel = timeline.after(ether.random.between(100, 900), report);
			starts.push(began);
			self.counts.scans++;
			self.counts.throttled += Number(throttled);

			function report() {
				const stale =
					self.os === "android" && timeline.monotonic() - began > 30 * MINUTE;
				if (throttled || stale) return;
				if (self.conditions.get().limits.includes("locationOff"))
					return listener(new Error("Location services are disabled"), null);
				cancel = timeline.after(self.reportsEvery, report);
				for (const device of ether.heardBy(self).map(advertOf)) {
					if (!device || reported.has(device.id)) continue;
					if (self.os === "ios") reported.add(device.id);
					listener(null, device);
				}
			}
			end = () => {
				cancel();
				self.counts.scanMs += timeline.monotonic() - began;
			};
		},
		async stopDeviceScan() {
			end?.();
			end = null;
		},
	};
}

/** Stands in for ble-plx's BleManager. */
export function createCentralDouble(ether: Ether, self: Handset) {
	const pipeTo = (address: string) =>
		[...ether.pipes].find(
			(pipe) => pipe.dialler === self && pipe.address === address,
		);

	async function connected(address: string, takes: number) {
		await ether.wait(takes);
		const pipe = pipeTo(address);
		if (!pipe) throw new Error("Not connected");
		// A connection that has died silently answers nothing.
		if (pipe.answerer.vanished) await new Promise(() => {});
		return pipe;
	}

	function on(name: string, address: string, listener) {
		const remove = self.events.on((emitted, event) => {
			if (emitted === name && event.address === address) listener(null, event);
		});
		return { remove };
	}

	return {
		...scanning(ether, self),
		onStateChange(listener, emitCurrent) {
			const tell = () =>
				listener(self.powered.get() ? "PoweredOn" : "PoweredOff");
			if (emitCurrent) void ether.wait(5).then(tell);
			return { remove: self.powered.watch(tell) };
		},
		async connectToDevice(address, { timeout }) {
			if (pipeTo(address) && self.os === "ios") return { mtu: 23 };
			if (pipeTo(address)) ether.misuses.push("a dial to a connected phone");
			const answerer = ether
				.heardBy(self)
				.find((other) => other.advert && ether.addressOf(other) === address);
			self.counts.dials++;
			self.clients.add(address);
			await ether.wait(answerer ? ether.random.between(600, 2000) : timeout);
			if (!self.clients.has(address) || !ether.heardBy(self).includes(answerer))
				throw new Error("Operation was cancelled");
			const full = [self, answerer].some(
				(end) => ether.pipesOf(end).length >= end.mostConnections,
			);
			if (full || ether.chance(self.status133)) throw new Error("status 133");
			ether.pipes.add({
				dialler: self,
				answerer,
				address,
				central: `${ether.addressOf(self)} calling ${address}`,
				mtu: 23,
				subscribed: false,
			});
			return { mtu: 23 };
		},
		async requestMTUForDevice(address, mtu) {
			const pipe = await connected(address, 100);
			if (self.os === "ios") return pipe;
			if (self.mtu === 23) throw new Error("MTU change failed");
			pipe.mtu = Math.min(mtu, self.mtu, pipe.answerer.mtu);
			return pipe;
		},
		async discoverAllServicesAndCharacteristicsForDevice(address) {
			const ios = self.os === "ios";
			const takes = ios ? 300 : ether.random.between(1500, 8000);
			const pipe = await connected(address, takes);
			if (ios) pipe.mtu = Math.min(self.mtu, pipe.answerer.mtu);
			return { mtu: pipe.mtu };
		},
		onDeviceDisconnected: (address, listener) =>
			on("disconnected", address, listener),
		monitorCharacteristicForDevice(address, _service, target, listener) {
			if (target !== OUTBOX) ether.misuses.push("the wrong subscription");
			// Slower than the first write, which is then lost.
			connected(address, 60).then(
				(pipe) => {
					if (!pipe.answerer.serving)
						return listener(new Error("Service not found"), null);
					pipe.subscribed = true;
					pipe.answerer.events.emit("onSubscriber", {
						central: pipe.central,
						maxPayload: pipe.mtu - 3,
					});
				},
				(error) => listener(error, null),
			);
			return on("value", address, listener);
		},
		writeCharacteristicWithoutResponseForDevice(address, _, target, value) {
			if (target !== INBOX) ether.misuses.push("a write to the wrong place");
			const pipe = pipeTo(address);
			const bytes = base64.decode(value);
			return ether.transmit(pipe, self, bytes, () =>
				pipe.answerer.events.emit("onWrite", { central: pipe.central, bytes }),
			);
		},
		async readRSSIForDevice(address) {
			await connected(address, 30);
			return { rssi: ether.chance(0.03) ? 127 : -ether.random.between(55, 70) };
		},
		async cancelDeviceConnection(address) {
			const pipe = pipeTo(address);
			self.clients.delete(address);
			if (!pipe) throw new Error("Not connected");
			ether.sever(pipe, 50);
		},
	};
}
