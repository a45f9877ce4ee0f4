import type { Unsubscribe, Writable } from "@/src/lib/watchable";
import type { Mesh } from "@/src/mesh/types";
import type { KeyPair } from "@/src/platform/sodium";
import type { Platform } from "@/src/platform/types";
import type { Crypto } from "@/src/protocol/crypto";
import type { Lifetime } from "@/src/stores/lifetime";
import type { SettingsStore } from "@/src/stores/settings";
import type { Storage } from "@/src/stores/transaction";
import type { LiveView } from "@/src/stores/view";
import type { Transport } from "@/src/transport/types";
import type { AppLock } from "./app-lock";
import type { Backlog } from "./backlog";
import type { Hooks } from "./hooks";
import type { Me } from "./identity";
import type { Keyring } from "./keys/keyring";

/** What every service is built on. */
export interface Core {
	platform: Platform;
	transport: Transport;
	storage: Storage;
	backlog: Backlog;
	view: LiveView;
	settings: SettingsStore;
	appLock: AppLock;
	lifetime: Lifetime;
	crypto: Crypto;
	mesh: Mesh;
	keyring: Keyring;
	signing: KeyPair;
	/** Opens what was sealed to the identity. */
	sealing: KeyPair;
	me: Writable<Me>;
	/** The profile card that strangers see while this phone is listed. */
	publicCard: Writable<Uint8Array>;
	/** The conversation whose screen is open. */
	onScreen: Writable<string | null>;
	hooks: Hooks;
	/** Registers a clean-up to run when the phone stops. */
	onStop(cleanUp: Unsubscribe): void;
}
