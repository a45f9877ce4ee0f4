import { EventEmitter } from "node:events";

const refusal = (code) => Object.assign(new Error(code), { code });

/** The native half of react-native-tcp-socket, after TcpSocketModule.java and TcpSockets.m. */
function tcpSockets(os, wifi, events, system) {
	const known = new Map();
	const emit = (name, id, rest = {}) =>
		queueMicrotask(() => events.emit(name, { id, ...rest }));
	let accepted = 5000;

	function find(id) {
		if (known.has(id)) return known.get(id);
		if (os === "android") system.crashes.push(`No socket with id ${id}`);
		else emit("error", id, { error: "no client found" });
	}
	function adopt(id, socket) {
		let closed = false;
		function close() {
			if (closed) return;
			closed = true;
			socket.close();
			if (os === "ios") known.delete(id);
			emit("close", id);
		}
		known.set(id, { write: socket.write, close });
		socket.read(
			(bytes) => {
				for (let at = 0; at < bytes.length; at += 16_384)
					emit("data", id, {
						data: Buffer.from(bytes.subarray(at, at + 16_384)).toString(
							"base64",
						),
					});
			},
			() => closed || (os === "android" ? emit("end", id) : close()),
		);
	}

	return {
		async connect(id, address, port, { localAddress }) {
			const byMobileData = os === "android" && !system.boundToWifi;
			known.set(id, { close() {} });
			try {
				if (byMobileData) throw new Error("Timed out");
				adopt(id, await wifi.dial(localAddress, { address, port }));
				emit("connect", id, { connection: {} });
			} catch ({ message }) {
				emit("error", id, { error: message });
			}
		},
		async listen(id, { host }) {
			const listener = await wifi.listen(host, (socket) => {
				emit("connection", id, { info: { id: ++accepted, connection: {} } });
				adopt(accepted, socket);
			});
			known.set(id, listener);
			emit("listening", id, {
				connection: { localAddress: host, localPort: listener.port },
			});
		},
		write(id, base64, msgId) {
			find(id)?.write(Buffer.from(base64, "base64"));
			emit("written", id, { msgId });
		},
		setNoDelay: find,
		end: (id) => find(id)?.close(),
		destroy: (id) => find(id)?.close(),
		close(id) {
			find(id)?.close();
			known.delete(id);
		},
	};
}

/** react-native-wifi-reborn, after RNWifiModule.java and RNWifi.m. */
function wifiManager(os, wifi, system) {
	const joined = new Map();
	async function join(ssid, passphrase, code) {
		joined.set(
			ssid,
			await wifi
				.join({ ssid, passphrase })
				.catch(() => Promise.reject(refusal(code))),
		);
	}
	async function leave(ssid) {
		system.boundToWifi = false;
		joined.get(ssid)?.close();
	}
	if (os === "ios")
		return {
			async connectToProtectedSSIDOnce(ssid, passphrase) {
				await join(ssid, passphrase, "userDenied");
				// As when it has joined, but may not read the network's name.
				throw refusal("unableToConnect");
			},
			disconnectFromSSID: leave,
		};
	return {
		isEnabled: async () => (await wifi.survey()).switchedOn,
		getIP: async () => (await wifi.survey()).addresses[0]?.address ?? "0.0.0.0",
		async forceWifiUsageWithOptions(useWifi) {
			system.boundToWifi = useWifi;
		},
		async connectToProtectedWifiSSID({ ssid, password }) {
			await join(ssid, password, "didNotFindNetwork");
			system.boundToWifi = true;
		},
		isRemoveWifiNetwork: leave,
	};
}

/** The shipped adapter and the socket library's own JavaScript, over doubles of the native code. */
export function phoneNetwork(os, wifi, system) {
	const events = new EventEmitter().setMaxListeners(0).on("error", () => {});
	let hosted;
	jest.resetModules();
	jest.doMock("react-native", () => ({
		Platform: { OS: os, Version: 34 },
		NativeModules: { TcpSockets: tcpSockets(os, wifi, events, system) },
		NativeEventEmitter: class {
			addListener(name, listener) {
				events.on(name, listener);
				return { remove: () => events.off(name, listener) };
			}
		},
	}));
	jest.doMock("react-native-wifi-reborn", () => wifiManager(os, wifi, system));
	jest.doMock("@/modules/nearby-radio", () => ({
		nearbyRadio: {
			localAddresses: async () =>
				(await wifi.survey()).addresses.map((each) => ({
					...each,
					interfaceName: "wlan0",
				})),
			async startHotspot() {
				if (hosted) throw new Error("A hotspot is already open");
				hosted = await wifi.host();
				return hosted.hotspot;
			},
			async stopHotspot() {
				hosted?.close();
				hosted = null;
			},
		},
	}));
	return require("@/src/transport/phone/network").createNetwork();
}
