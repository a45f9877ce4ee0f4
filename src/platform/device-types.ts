import type { Transport } from "@/src/transport/types";
import type { Platform } from "./types";

/** What the app's entry runs the engine on. */
export interface Device {
	platform: Platform;
	transport: Transport;
}
