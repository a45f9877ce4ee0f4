// Runs a TypeScript entry that uses the engine. tsx would load it as CommonJS, which
// cborg refuses, and would slow it by wrapping every closure and import.
import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import { resolve } from "node:path";
import { pathToFileURL } from "node:url";

const outfile = resolve(`.cache/bundled-${process.pid}.mjs`);

const [entry] = process.argv.splice(2, 1);
// In a process of its own, or Babel would stay in the heap that the benchmarks measure.
execFileSync(process.execPath, ["scripts/bundle.mjs", entry, outfile], {
	stdio: ["ignore", "inherit", "inherit"],
});
process.setSourceMapsEnabled(true);
await import(pathToFileURL(outfile)).finally(() => rmSync(outfile));
