import { type Check, expectStep } from "./steps";

export const checkAdvertising: Check = async ({ transport, probes }) => {
	const { bluetooth, limits } = transport.state().get();
	if (bluetooth !== "on") return "noRadio";
	if (probes && !(await probes.isAdvertising())) return "noRadio";
	await expectStep(
		"advert is up",
		true,
		() => !limits.includes("cannotAdvertise"),
	);
	return "passed";
};

export const checkScanning: Check = async ({ transport, probes }) => {
	const { bluetooth, limits } = transport.state().get();
	if (bluetooth !== "on") return "noRadio";
	if (limits.includes("locationOff")) return "locationOff";
	// A scan that the system has muted reports no error, so only a phone that is heard proves it.
	return probes && !(await probes.hasHeardAnyone()) ? "nobodyHeard" : "passed";
};
