// Runs a TypeScript entry that uses the engine. tsx would load it as CommonJS, which
// cborg refuses, and would slow it by wrapping every closure and import.
import { rmSync } from "node:fs";
import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { build } from "esbuild";
import { macros } from "./macros-plugin.mjs";

const outfile = resolve(`.cache/bundled-${process.pid}.mjs`);

await build({
	entryPoints: process.argv.splice(2, 1),
	outfile,
	bundle: true,
	platform: "node",
	format: "esm",
	packages: "external",
	// Bundled, as Node misreads the default exports of its CommonJS files.
	alias: { geolib: "./node_modules/geolib" },
	plugins: [macros],
	sourcemap: "inline",
});
process.setSourceMapsEnabled(true);
await import(pathToFileURL(outfile)).finally(() => rmSync(outfile));
