import { readFileSync } from "node:fs";
import expandMacros from "./expand-macros.js";

/**
 * Lets esbuild bundle the engine, whose sentences use Lingui's macros.
 * @type {import("esbuild").Plugin}
 */
export const macros = {
	name: "macros",
	setup: (bundler) =>
		bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({
			contents: expandMacros(readFileSync(path, "utf8"), path),
			loader: "ts",
		})),
};
