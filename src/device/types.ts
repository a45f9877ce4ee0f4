import type { Platform } from "@/src/platform/types";
import type { RadioProbes, Transport } from "@/src/transport/types";

/** What the app's entry runs the engine on. */
export interface Device {
	platform: Platform;
	transport: Transport;
	/** What the self-check asks the system itself. Only real phones have them. */
	probes?: RadioProbes;
}
