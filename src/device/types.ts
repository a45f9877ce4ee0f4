import type { Platform } from "@/src/platform/types";
import type { Transport } from "@/src/transport/types";

/** What the app's entry runs the engine on. */
export interface Device {
	platform: Platform;
	transport: Transport;
}
