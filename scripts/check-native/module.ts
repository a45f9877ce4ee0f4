import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { Lang, parse, registerDynamicLanguage } from "@ast-grep/napi";

const MODULE = "modules/nearby-radio";

const SIDES = [
	{ language: "kotlin", extension: ".kt", otherSide: "IosOnly" },
	{ language: "swift", extension: ".swift", otherSide: "AndroidOnly" },
];
/** What Expo converts each native parameter from. */
const SCRIPT_TYPES: Record<string, string> = {
	String: "string",
	URL: "string",
	Double: "number",
	Boolean: "boolean",
	ByteArray: "Uint8Array",
	Data: "Uint8Array",
	SharedRef: "ImageRef",
};

const read = (path: string): string =>
	readFileSync(`${MODULE}/${path}`, "utf8");
const quoted = (text: string): string[] =>
	[...text.matchAll(/"(\w+)"/g)].map(([, word = ""]) => word);
const named = (text: string): string[] => text.match(/\w+(?=:)/g) ?? [];

/** Functions and events, each as a line that is the same in all three languages. */
function declared(otherSide: string): string[] {
	const interfaces = parse(Lang.TypeScript, read("types.ts"))
		.root()
		.findAll({ rule: { kind: "interface_declaration" } });
	return interfaces.flatMap((node) => {
		const [, owner = ""] = /interface (\w+)/.exec(node.text()) ?? [];
		if (owner === "Emits" || owner.startsWith(otherSide)) return [];
		const events = [...node.text().matchAll(/^\t(on\w+): (.*);/gm)];
		const methods = node.findAll({ rule: { kind: "method_signature" } });
		return [
			...events.flatMap(([, name, body = ""]) => [
				`event ${name}`,
				`emits ${[name, ...named(body)]}`,
			]),
			...methods.map((method) => {
				const [head = "", result = ""] = method.text().split("): ");
				const kind = result.startsWith("Promise")
					? "AsyncFunction"
					: "Function";
				return `${kind} ${head.split("(")[0]}(${head.match(/\w+: \w+/g) ?? ""})`;
			}),
		];
	});
}

function defined(source: string): string[] {
	const functions = source.matchAll(/(\w*Function)\("(\w+)"\).*\{([^-\n]*)/g);
	return [
		...quoted(/Events\(.*\)/.exec(source)?.[0] ?? "").map(
			(name) => `event ${name}`,
		),
		...(source.match(/emit\(".*/g) ?? []).map(
			(call) => `emits ${quoted(call)}`,
		),
		...[...functions].map(([, kind, name, head = ""]) => {
			const parameters = [...head.matchAll(/(\w+): (\w+)/g)]
				.filter(([, , type]) => type !== "Promise")
				.map(([, label, type = ""]) => `${label}: ${SCRIPT_TYPES[type]}`);
			return `${kind} ${name}(${parameters})`;
		}),
	];
}

/** Android starts only the services and receivers that the manifest names. */
function checkManifest(kotlinSource: string): void {
	const manifest = read("android/src/main/AndroidManifest.xml");
	assert.deepEqual(
		manifest.match(/(?<=android:name="\.)\w+/g)?.sort(),
		kotlinSource
			.match(/(?<=^class )\w+(?= : (Service|BroadcastReceiver)\()/gm)
			?.sort(),
	);
}

/** The Kotlin and Swift parse, and offer exactly what TypeScript declares. */
export function checkModule(): void {
	registerDynamicLanguage({ kotlin, swift });
	const paths = readdirSync(MODULE, { recursive: true, encoding: "utf8" });
	for (const { language, extension, otherSide } of SIDES) {
		const files = paths.filter((path) => path.endsWith(extension));
		for (const file of files) {
			// The parser marks what it could not read, and inserts what is missing as empty nodes.
			const faults = parse(language, read(file))
				.root()
				.findAll({ rule: { any: [{ kind: "ERROR" }, { regex: "^$" }] } })
				.map((node) => `${file}:${node.range().start.line + 1}`);
			assert.deepEqual(faults, []);
		}
		const source = files.map(read).join("\n");
		assert.deepEqual(defined(source).sort(), declared(otherSide).sort());
		if (language === "kotlin") checkManifest(source);
		assert.deepEqual(
			quoted(/Name\(".*/.exec(source)?.[0] ?? ""),
			quoted(read("index.ts")).slice(-1),
		);
	}
}
