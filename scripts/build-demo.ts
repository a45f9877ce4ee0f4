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
import { DEMO_PAGE } from "./demo-page";
import { run } from "./run";

const DEMO = "dist/demo";
const APP = `${DEMO}/app`;
const BUNDLES = `${APP}/_expo/static/js/web`;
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
		[
			"export",
			"--platform=web",
			"--no-minify",
			`--output-dir=${APP}`,
			...workers,
		],
		{
			WEB_BASE_URL: ".",
			EXPO_NO_BUNDLE_SPLITTING: "1",
		},
	);
	// Minified here, in a second, as Metro's minifier takes over a minute.
	buildSync({
		entryPoints: [`${BUNDLES}/*.js`],
		outdir: BUNDLES,
		allowOverwrite: true,
		minify: true,
		// The project's tsconfig would put every library in strict mode.
		tsconfigRaw: {},
		logLevel: "error",
	});
	writeFileSync(APP_STAMP, stamp);
}

exportApp();
buildSync({ ...DEMO_PAGE, outdir: DEMO, minify: true });
