import type { Device } from "@/src/device/types";
import { type Check, expectStep } from "./steps";

export function isRadioRunning({ transport, probes }: Device): boolean {
	const { bluetooth } = transport.state().get();
	return bluetooth === "on" && probes?.isInUse?.() !== false;
}

export const checkAdvertising: Check = async (device) => {
	const { transport, probes } = device;
	if (!isRadioRunning(device)) return "noRadio";
	if (probes && !(await probes.isAdvertising())) return "noRadio";
	await expectStep(
		"advert is up",
		true,
		() => !transport.state().get().limits.includes("cannotAdvertise"),
	);
	return "passed";
};

export const checkScanning: Check = async (device) => {
	const { transport, probes } = device;
	if (!isRadioRunning(device)) return "noRadio";
	if (transport.state().get().limits.includes("locationOff"))
		return "locationOff";
	// A scan that the system has muted reports no error, so only a phone that is heard proves it.
	return probes && !(await probes.hasHeardAnyone()) ? "nobodyHeard" : "passed";
};
