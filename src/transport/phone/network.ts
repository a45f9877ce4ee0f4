import { Platform } from "react-native";
import TcpSocket from "react-native-tcp-socket";
import WifiManager from "react-native-wifi-reborn";
import { nearbyRadio } from "@/modules/nearby-radio";
import { SECOND } from "@/src/lib/durations";
import { ANDROID_13, isAndroidBefore } from "@/src/platform/android-version";
import { socketsOver } from "@/src/transport/wifi/tcp";
import type { Closable, Network } from "@/src/transport/wifi/types";

const CONNECT_TIMEOUT = 8 * SECOND;
/** Includes the time that the user takes over Android's prompt. */
const JOIN_SECONDS = 60;

// Never `interface: "wifi"`: when that fails, the library closes a socket that it never made, and Android crashes.
const sockets = socketsOver({
	createServer: (onCaller) => TcpSocket.createServer(onCaller),
	connect: (options) =>
		TcpSocket.createConnection(
			{ ...options, connectTimeout: CONNECT_TIMEOUT },
			() => {},
		),
});

/** A join that reports failure may still have left the network set up. */
async function joined(
	joining: Promise<void>,
	leave: () => Promise<unknown>,
): Promise<Closable> {
	try {
		await joining;
		return { close: leave };
	} catch (error) {
		await leave();
		throw error;
	}
}

function androidNetwork(): Network {
	const preferWifi = (prefer: boolean): Promise<void> =>
		WifiManager.forceWifiUsageWithOptions(prefer, { noInternet: true });
	return {
		needs: {
			share: [],
			host: isAndroidBefore(ANDROID_13)
				? ["localNetwork", "location"]
				: ["localNetwork"],
			join: ["location"],
		},
		survey: async () => ({
			switchedOn: await WifiManager.isEnabled(),
			canHost: true,
			addresses: await nearbyRadio.localAddresses(),
		}),
		host: async () => ({
			hotspot: await nearbyRadio.startHotspot(),
			close: () => nearbyRadio.stopHotspot(),
		}),
		join: ({ ssid, passphrase: password }) =>
			joined(
				WifiManager.connectToProtectedWifiSSID({
					ssid,
					password,
					timeout: JOIN_SECONDS,
				}),
				() => WifiManager.isRemoveWifiNetwork(ssid),
			),
		listen: sockets.listen,
		async dial(from, to) {
			// Android sends by mobile data when Wi-Fi has no internet. Off Wi-Fi, this call would never return.
			if ((await WifiManager.getIP()) === from) await preferWifi(true);
			// A socket keeps the network that it was made on.
			return sockets.dial(from, to).finally(() => preferWifi(false));
		},
	};
}

function iosNetwork(): Network {
	return {
		...sockets,
		needs: { share: ["localNetwork"], host: [], join: ["localNetwork"] },
		survey: async () => ({
			// iOS does not say.
			switchedOn: true,
			canHost: false,
			addresses: await nearbyRadio.localAddresses(),
		}),
		host: () => Promise.reject(new Error("An iPhone cannot host")),
		join: ({ ssid, passphrase }) =>
			joined(
				WifiManager.connectToProtectedSSIDOnce(
					ssid,
					passphrase,
					false,
					true,
				).catch((error: { code?: string }) => {
					// It only failed to read the network's name. The address will tell.
					if (error.code !== "unableToConnect") throw error;
				}),
				() => WifiManager.disconnectFromSSID(ssid),
			),
	};
}

export function createNetwork(): Network {
	return Platform.OS === "ios" ? iosNetwork() : androidNetwork();
}
