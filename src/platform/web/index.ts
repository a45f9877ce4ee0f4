import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { wrap } from "comlink";
import sodium from "libsodium-wrappers";
import { createWritable } from "@/src/lib/watchable";
import type { Platform } from "@/src/platform/types";
import { serveCodeDecoder } from "./code-decoder";
import type { Disk } from "./disk/worker";
import { prefixedTextStore } from "./text-store";

export function createWebPlatform(): Platform {
	const { storageName, diskWorker, parts } = window.handset;
	// The worker is bundled apart from the app. Comlink's types lose a method's generics.
	const disk = wrap(
		new Worker(diskWorker, { name: storageName, type: "module" }),
	) as unknown as Disk;
	serveCodeDecoder();
	return {
		...parts,
		async openDatabase() {
			// Waits for libsodium here, since the engine opens its database before it does any cryptography.
			const [database] = await Promise.all([disk.openDatabase(), sodium.ready]);
			return database;
		},
		deleteDatabase: () => disk.deleteDatabase(),
		settings: prefixedTextStore(`${storageName}/settings`),
		// A browser has no keychain.
		secrets: prefixedTextStore(`${storageName}/secrets`),
		files: disk.files,
		randomBytes,
		sodium,
		sha256: async (bytes) => sha256(bytes),
		locales: createWritable(navigator.languages),
	};
}
