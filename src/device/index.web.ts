import { createWebPlatform } from "@/src/platform/web";
import { createWifiTransport } from "@/src/transport/wifi/transport";
import type { Device } from "./types";

export function createDevice(): Device {
	const { transport, network } = window.handset;
	const platform = createWebPlatform();
	return {
		platform,
		transport: { ...transport, ...createWifiTransport(network, platform) },
	};
}
