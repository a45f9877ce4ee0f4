// Usage: node scripts/bundle.mjs ENTRY OUTFILE
import { build } from "esbuild";
import { macros } from "./macros-plugin.mjs";

const [entry, outfile] = process.argv.slice(2);

await build({
	entryPoints: [entry],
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
