import "react-native-get-random-values";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { Platform as Native } from "react-native";
import * as sodium from "react-native-libsodium";
import { nearbyRadio } from "@/modules/nearby-radio";
import type { Platform } from "@/src/platform/types";
import { keptAwake } from "./awake";
import { createClock, type PhoneClock } from "./clock";
import { files } from "./files";
import { watchForeground } from "./foreground";
import { watchLocales } from "./locales";
import { createNotifications } from "./notifications";
import { createPermissions, type PhonePermissions } from "./permissions";
import { createPosition } from "./position";
import { createRinger } from "./ringer";
import { screenLock } from "./screen-lock";
import {
	clearCache,
	clearUnsent,
	deleteDatabase,
	openDatabase,
	secrets,
	settings,
} from "./storage";

export interface PhonePlatform extends Platform {
	clock: PhoneClock;
	permissions: PhonePermissions;
}

const randomBytes = (length: number): Uint8Array =>
	getRandomValues(new Uint8Array(length));

async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
	return new Uint8Array(
		await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)),
	);
}

export function createPhonePlatform(): PhonePlatform {
	clearUnsent();
	const foreground = watchForeground();
	const clock = createClock(nearbyRadio, foreground, Native.OS);
	const permissions = createPermissions(settings);
	return {
		// The engine opens its database first, so it never sees unread permissions.
		async openDatabase() {
			await permissions.loaded;
			return keptAwake(await openDatabase(), { clock, foreground });
		},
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
		notifications: createNotifications({ clock, foreground }),
		ringer: createRinger(),
		screenLock,
		position: createPosition(clock),
		foreground,
		locales: watchLocales(),
	};
}
