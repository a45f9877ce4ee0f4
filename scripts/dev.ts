// Metro serves the app with fast refresh, and the demo's page from its public folder.
import { context } from "esbuild";
import { DEMO_PAGE, DEMO_PORT } from "./demo-page";
import { start } from "./run";

const PUBLIC = "dist/dev";

async function main(): Promise<void> {
	const page = await context({
		...DEMO_PAGE,
		outdir: `${PUBLIC}/demo`,
		sourcemap: true,
	});
	await page.watch();
	console.log(`The demo is at http://127.0.0.1:${DEMO_PORT}/demo/\n`);
	start("expo", ["start", "--localhost", "--port", DEMO_PORT], {
		EXPO_PUBLIC_FOLDER: PUBLIC,
		// Otherwise Expo announces the server to the local network and downloads a debugger.
		EXPO_UNSTABLE_HEADLESS: "1",
	}).on("exit", (status) => process.exit(status));
}

void main();
