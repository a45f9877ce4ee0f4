import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { createWritable } from "@/src/lib/watchable";
import type { PhonePlatform } from "@/src/platform/phone";
import type { RadioControls } from "@/src/platform/types";
import { createBluetoothTransport } from "../bluetooth/transport";
import type { RadioProbes, Transport } from "../types";
import { createWifiTransport } from "../wifi/transport";
import { keepRunningInBackground } from "./background-service";
import { createNetwork } from "./network";
import { watchRadioConditions } from "./radio-conditions";
import { recordRadio } from "./radio-record";

/** Bluetooth and Wi-Fi on the phone's own radios. */
export function createPhoneRadios(platform: PhonePlatform): {
	transport: Transport;
	controls: RadioControls;
	probes: RadioProbes;
} {
	const { clock, files, foreground, permissions, randomBytes, settings } =
		platform;
	const os = Platform.OS === "ios" ? "ios" : "android";
	const serviceRefused = createWritable(false);
	const { conditions, controls } = watchRadioConditions(
		permissions,
		settings,
		serviceRefused,
	);
	const { peripheral, createCentral, probes } = recordRadio();
	const transport = createBluetoothTransport({
		os,
		clock,
		foreground,
		randomBytes,
		conditions,
		peripheral,
		createCentral: (onRestored) =>
			createCentral({
				restoreStateIdentifier: "app.nearbychat.central",
				restoreStateFunction: (state) =>
					onRestored(state?.connectedPeripherals.map(({ id }) => id) ?? []),
			}),
	});
	probes.isInUse = transport.inUse.get;
	if (os === "android") {
		keepRunningInBackground(transport, platform, serviceRefused);
		probes.isServiceRunning = () => nearbyRadio.isServiceRunning();
	}

	return {
		transport: {
			...transport,
			...createWifiTransport(createNetwork(), { files, clock }),
		},
		controls,
		probes,
	};
}
