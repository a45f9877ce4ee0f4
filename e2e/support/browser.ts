import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type BrowserContext, test } from "@playwright/test";
import { findBrowser } from "@/scripts/browser";
import { serveDemo } from "@/scripts/serve-demo";
import { TOUR_LANGUAGE } from "./language";
import { writeWebcamPicture } from "./webcam";

/** A worker's tests share one profile, as its compiled code and real files save a third of their time. */
export const browserTest = test.extend<
	object,
	{
		demoUrl: string;
		folder: string;
		webcamFile: string;
		profile: BrowserContext;
	}
>({
	demoUrl: [
		async ({ browserName: _ }, use) => {
			const server = await serveDemo(0);
			await use(server.url);
			server.close();
		},
		{ scope: "worker" },
	],
	folder: [
		async ({ browserName }, use) => {
			const folder = mkdtempSync(join(tmpdir(), `nearby-${browserName}-`));
			await use(folder);
			rmSync(folder, { recursive: true, maxRetries: 5 });
		},
		{ scope: "worker" },
	],
	webcamFile: [
		({ folder }, use) => {
			const file = join(folder, "webcam.y4m");
			writeWebcamPicture(file);
			return use(file);
		},
		{ scope: "worker" },
	],
	profile: [
		async ({ playwright, demoUrl, folder, webcamFile }, use) => {
			const context = await playwright.chromium.launchPersistentContext(
				join(folder, "profile"),
				{
					executablePath: findBrowser(),
					args: [
						"--disable-gpu",
						"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
						"--use-fake-ui-for-media-stream",
						"--use-fake-device-for-media-stream",
						`--use-file-for-fake-video-capture=${webcamFile}`,
						"--autoplay-policy=no-user-gesture-required",
					],
					baseURL: demoUrl,
					viewport: { width: 1800, height: 1080 },
					locale: TOUR_LANGUAGE ?? "en-GB",
					timezoneId: "Europe/London",
					permissions: ["clipboard-read", "clipboard-write"],
					reducedMotion: "reduce",
				},
			);
			context.setDefaultTimeout(15_000);
			context.setDefaultNavigationTimeout(0);
			await use(context);
			await context.close();
		},
		{ scope: "worker" },
	],
	async context({ profile, demoUrl }, use) {
		const devTools = await profile.newCDPSession(profile.pages()[0]);
		await devTools.send("Storage.clearDataForOrigin", {
			origin: new URL(demoUrl).origin,
			storageTypes: "local_storage,file_systems",
		});
		await use(profile);
		await profile.unrouteAll({ behavior: "ignoreErrors" });
		for (const event of ["console", "weberror", "request"])
			profile.removeAllListeners(event);
		for (const page of profile.pages().slice(1)) await page.close();
	},
});
