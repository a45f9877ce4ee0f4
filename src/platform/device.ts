import "react-native-get-random-values";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import * as sodium from "react-native-libsodium";
import { nearbyRadio } from "@/modules/nearby-radio";
import { createBluetoothTransport } from "@/src/transport/bluetooth/transport";
import { createWifiTransport } from "@/src/transport/wifi/transport";
import { createWritable } from "@/src/watchable";
import type { Device } from "./device-types";
import { keepRunningInBackground } from "./phone/background-service";
import { createClock } from "./phone/clock";
import { files } from "./phone/files";
import { watchForeground } from "./phone/foreground";
import { createNetwork } from "./phone/network";
import { createNotifications } from "./phone/notifications";
import { createPermissions } from "./phone/permissions";
import { createPosition } from "./phone/position";
import { watchRadioConditions } from "./phone/radio-conditions";
import { createRinger } from "./phone/ringer";
import {
	clearCache,
	clearUnsent,
	deleteDatabase,
	openDatabase,
	secrets,
	settings,
} from "./phone/storage";

const randomBytes = (length: number): Uint8Array =>
	getRandomValues(new Uint8Array(length));

async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
	return new Uint8Array(
		await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)),
	);
}

/** An iPhone writes dates by its Region setting, which can differ from its language's. */
function dateLocale(): string {
	const [{ languageTag, languageCode, regionCode }] = getLocales();
	return languageCode && regionCode
		? `${languageCode}-${regionCode}`
		: languageTag;
}

/** A real phone. Call it once; nothing here prompts for a permission. */
export function createDevice(): Device {
	clearUnsent();
	const os = Platform.OS === "ios" ? "ios" : "android";
	const foreground = watchForeground();
	const clock = createClock(nearbyRadio, foreground);
	const permissions = createPermissions(settings);
	const serviceRefused = createWritable(false);
	const { conditions, controls } = watchRadioConditions(
		permissions,
		settings,
		serviceRefused,
	);
	const transport = createBluetoothTransport({
		os,
		clock,
		foreground,
		randomBytes,
		conditions,
		peripheral: nearbyRadio,
		createCentral: (onRestored) =>
			new BleManager({
				restoreStateIdentifier: "app.nearbychat.central",
				restoreStateFunction: (state) =>
					onRestored(state?.connectedPeripherals.map(({ id }) => id) ?? []),
			}),
	});
	if (os === "android")
		keepRunningInBackground(transport, clock, serviceRefused);

	return {
		transport: {
			...transport,
			...createWifiTransport(createNetwork(), { files, clock }),
		},
		platform: {
			// The engine opens its database first, so it never sees unread permissions.
			openDatabase: () => permissions.loaded.then(openDatabase),
			deleteDatabase,
			clearCache,
			settings,
			secrets,
			files,
			clock,
			randomBytes,
			sodium,
			sha256,
			permissions,
			radioControls: controls,
			notifications: createNotifications(clock),
			ringer: createRinger(),
			position: createPosition(clock),
			foreground,
			locale: dateLocale(),
		},
	};
}
