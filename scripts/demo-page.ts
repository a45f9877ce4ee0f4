import type { BuildOptions } from "esbuild";

/** The page around the phones, and the worker that is each phone's disk. */
export const DEMO_PAGE: BuildOptions = {
	entryPoints: [
		{ in: "demo/page/index.html", out: "index" },
		{ in: "demo/page/main.tsx", out: "page" },
		{ in: "src/platform/web/disk/worker.ts", out: "disk" },
		{ in: "@sqlite.org/sqlite-wasm/sqlite3.wasm", out: "sqlite3" },
	],
	bundle: true,
	format: "esm",
	jsx: "automatic",
	loader: { ".html": "copy", ".ttf": "file", ".wasm": "copy" },
	logLevel: "warning",
};

/** A browser keeps the phones' data by address, so the port stays the same between runs. */
export const DEMO_PORT = process.env.PORT || "4173";
