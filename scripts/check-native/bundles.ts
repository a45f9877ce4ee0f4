import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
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
	"src/device/index.ts",
	"src/transport/bluetooth/transport.ts",
	"node_modules/react-native-libsodium/src/lib.native.ts",
];

/** Hermes ships no compiler for Linux on Arm. */
const COMPILERS: Partial<Record<string, string>> = {
	darwin: "osx-bin",
	win32: "win64-bin",
	linux: process.arch === "x64" ? "linux64-bin" : undefined,
};

function exported(platform: string, ending: string): string[] {
	const folder = `${OUTPUT}/_expo/static/js/${platform}`;
	return readdirSync(folder)
		.filter((file) => file.endsWith(ending))
		.map((file) => `${folder}/${file}`);
}

function sourcesOf(platform: string): string[] {
	return exported(platform, ".map")
		.flatMap((map): string[] => JSON.parse(readFileSync(map, "utf8")).sources)
		.map((source) => source.replace(/^\//, ""));
}

/** Hermes refuses syntax and regular expressions that it lacks. Expo would also have it optimise, which is slow. */
function compile(bundle: string): void {
	const compiler = COMPILERS[process.platform];
	if (!compiler) return;
	run(join("node_modules/hermes-compiler/hermesc", compiler, "hermesc"), [
		...["-O0", "-w", "-emit-binary"],
		...["-out", `${bundle}.hbc`, bundle],
	]);
}

/** Exports both phone bundles, and reads their source maps for what went in. */
export function checkBundles(): void {
	run("expo", [
		"export",
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
		...["--output-dir", OUTPUT, "--source-maps"],
		...["--no-bytecode", "--no-minify"],
	]);
	for (const platform of PLATFORMS) {
		exported(platform, ".js").forEach(compile);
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
