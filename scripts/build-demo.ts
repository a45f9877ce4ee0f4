import { createHash } from "node:crypto";
import {
	existsSync,
	readdirSync,
	readFileSync,
	rmSync,
	statSync,
	writeFileSync,
} from "node:fs";
import { buildSync } from "esbuild";
import { run } from "./run";

const DEMO = "dist/demo";
const APP = `${DEMO}/app`;
const APP_STAMP = `${APP}/sources.sha256`;
/** Whatever is not named here counts, so a new folder cannot leave a stale build. */
const NOT_IN_APP =
	/^(\..*|node_modules|dist|docs|e2e|sim|bench|scripts|ios|android|coverage|test-results|playwright.*|demo\/(page|world)|.*\/__tests__|.*\.md)$/;

function appSources(folder = ""): string[] {
	return readdirSync(folder || ".")
		.map((name) => folder + name)
		.filter((path) => !NOT_IN_APP.test(path))
		.flatMap((path) =>
			statSync(path).isDirectory() ? appSources(`${path}/`) : path,
		);
}

function exportApp(): void {
	const hash = createHash("sha256");
	for (const path of appSources()) hash.update(path).update(readFileSync(path));
	const stamp = hash.digest("hex");
	if (existsSync(APP_STAMP) && readFileSync(APP_STAMP, "utf8") === stamp)
		return;
	// Starting workers costs more than transforming a few changed files.
	const workers = existsSync(APP_STAMP) ? ["--max-workers", "1"] : [];
	rmSync(DEMO, { recursive: true, force: true });
	// One bundle and relative addresses let the demo run under any path.
	run(
		"expo",
		["export", "--platform", "web", "--output-dir", APP, ...workers],
		{
			WEB_BASE_URL: ".",
			EXPO_NO_BUNDLE_SPLITTING: "1",
		},
	);
	writeFileSync(APP_STAMP, stamp);
}

exportApp();
buildSync({
	entryPoints: [
		{ in: "demo/page/index.html", out: "index" },
		{ in: "demo/page/main.tsx", out: "page" },
		{ in: "src/platform/web/disk/worker.ts", out: "disk" },
		{ in: "@sqlite.org/sqlite-wasm/sqlite3.wasm", out: "sqlite3" },
	],
	outdir: DEMO,
	bundle: true,
	format: "esm",
	minify: true,
	jsx: "automatic",
	loader: { ".html": "copy", ".ttf": "file", ".wasm": "copy" },
	logLevel: "warning",
});
