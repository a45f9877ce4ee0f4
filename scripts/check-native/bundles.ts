import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { run } from "../run";

const OUTPUT = "dist/phones";
const PLATFORMS = ["android", "ios"];

const NOT_FOR_PHONES = [
	/^(demo|sim|bench|e2e|scripts)\//,
	/^src\/(__tests__|platform\/(node|web)|transport\/memory)\//,
	/^(?!node_modules).*\.web\.tsx?$/,
	/node_modules\/(better-sqlite3|sodium-native|libsodium[^/]*|pure-rand)\//,
];
const NEEDED = [
	"modules/nearby-radio/index.ts",
	"src/platform/device.ts",
	"src/transport/bluetooth/transport.ts",
	"node_modules/react-native-libsodium/src/lib.native.ts",
];

function sourcesOf(platform: string): string[] {
	const folder = `${OUTPUT}/_expo/static/js/${platform}`;
	return readdirSync(folder)
		.filter((file) => file.endsWith(".map"))
		.flatMap(
			(file): string[] =>
				JSON.parse(readFileSync(`${folder}/${file}`, "utf8")).sources,
		)
		.map((source) => source.replace(/^\//, ""));
}

/** Exports both phone bundles, and reads their source maps for what went in. */
export function checkBundles(): void {
	// Hermes ships no compiler for Linux on Arm.
	const compiles = process.platform !== "linux" || process.arch === "x64";
	run("expo", [
		"export",
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
		...["--output-dir", OUTPUT, "--source-maps"],
		...(compiles ? [] : ["--no-bytecode"]),
	]);
	for (const platform of PLATFORMS) {
		const sources = sourcesOf(platform);
		const strays = sources.filter((source) =>
			NOT_FOR_PHONES.some((pattern) => pattern.test(source)),
		);
		const missing = NEEDED.filter((source) => !sources.includes(source));
		assert.deepEqual(
			{ platform, strays, missing },
			{ platform, strays: [], missing: [] },
		);
	}
}
