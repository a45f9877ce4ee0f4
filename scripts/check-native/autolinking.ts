import assert from "node:assert/strict";
import { execSync } from "node:child_process";

/** Outside Expo's own set, and each fatal at launch if it is left out. */
const LIBRARIES = [
	"react-native-ble-plx",
	"react-native-libsodium",
	"react-native-tcp-socket",
	"react-native-wifi-reborn",
];

const ask = (command: string): string =>
	execSync(`expo-modules-autolinking ${command} --json`, { encoding: "utf8" });

export function checkAutolinking(): void {
	assert.deepEqual(JSON.parse(ask("verify")).duplicates, []);
	for (const platform of ["android", "ios"]) {
		const modules = ask(
			`resolve -p ${platform === "ios" ? "apple" : platform}`,
		);
		assert(modules.includes("NearbyRadioModule"), `Our module on ${platform}`);
		const linked = JSON.parse(ask(`react-native-config -p ${platform}`));
		for (const library of LIBRARIES)
			assert(library in linked.dependencies, `${library} on ${platform}`);
	}
}
