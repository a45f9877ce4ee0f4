import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { logFor } from "@/src/lib/logger";
import { openExpoDatabase } from "@/src/platform/expo-database";
import type { Database, TextStore } from "@/src/platform/types";
import { PHONE_PRAGMAS } from "./pragmas";

/** Readable while the phone is locked in a pocket, and never restored to another phone. */
const KEYCHAIN: SecureStore.SecureStoreOptions = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Where Expo's modules write in the cache. The recorder has one name on Android and another on iOS. */
const UNSENT_FOLDERS = [
	// untranslated: a folder's name
	"Audio",
	"ExpoAudio",
	"DocumentPicker",
	"ImageManipulator",
	"ImagePicker",
];

/** Creates it if need be, inside the one folder that iCloud is told to leave out. */
export function privateFolder(
	name: "database" | "files" | "secrets",
): Directory {
	const root = new Directory(Paths.document, "private");
	const folder = new Directory(root, name);
	if (!folder.exists) {
		root.create({ idempotent: true });
		if (Platform.OS === "ios") nearbyRadio.excludeFromBackup(root.uri);
		folder.create();
	}
	return folder;
}

export async function openDatabase(): Promise<Database> {
	return openExpoDatabase("nearby.db", {
		directory: privateFolder("database").uri,
		pragmas: PHONE_PRAGMAS,
	});
}

/** The whole folder, so that no write-ahead log is left behind. */
export async function deleteDatabase(): Promise<void> {
	privateFolder("database").delete();
}

function eraseCached(entries: (Directory | File)[]): void {
	for (const entry of entries) {
		try {
			if (entry.exists) entry.delete();
		} catch (error) {
			// The system can keep a folder of its own there, which must not spare the rest.
			logFor("cache").failure("clear", error);
		}
	}
}

/** Pickers, the recorder, the image loader and other apps are all given copies there. */
export async function clearCache(): Promise<void> {
	eraseCached(Paths.cache.list());
}

/** A kill leaves behind what was being recorded or chosen, a photo with its EXIF. */
export function clearUnsent(): void {
	eraseCached(UNSENT_FOLDERS.map((name) => new Directory(Paths.cache, name)));
}

export const settings: TextStore = {
	get: (key) => AsyncStorage.getItem(key),
	set: (key, value) => AsyncStorage.setItem(key, value),
	remove: (key) => AsyncStorage.removeItem(key),
};

// iOS keeps keychain items after an uninstall. An empty file, which it does not
// keep, marks each secret as this install's, so a new install inherits nothing.
const markOf = (key: string): File => new File(privateFolder("secrets"), key);

export const secrets: TextStore = {
	async get(key) {
		return markOf(key).exists ? SecureStore.getItemAsync(key, KEYCHAIN) : null;
	},
	async set(key, value) {
		await SecureStore.setItemAsync(key, value, KEYCHAIN);
		if (!markOf(key).exists) markOf(key).create();
	},
	async remove(key) {
		await SecureStore.deleteItemAsync(key, KEYCHAIN);
		if (markOf(key).exists) markOf(key).delete();
	},
};
