import { createPhonePlatform } from "@/src/platform/phone";
import { createPhoneRadios } from "@/src/transport/phone";
import type { Device } from "./types";

/** A real phone. Call it once; nothing here prompts for a permission. */
export function createDevice(): Device {
	const platform = createPhonePlatform();
	const { transport, controls, probes } = createPhoneRadios(platform);
	return {
		transport,
		platform: { ...platform, radioControls: controls },
		probes,
	};
}
