import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { findBrowser } from "@/scripts/browser";
import { serveDemo } from "@/scripts/serve-demo";
import { createDemo, type Demo } from "./demo";
import type { Phone } from "./phone";
import { writeWebcamPicture } from "./webcam";

export type { Phone };
export { expect };

/** Only the phones that a test names among its fixtures are started. */
export const test = base.extend<
	{ demo: Demo; a: Phone; b: Phone; c: Phone },
	{ demoUrl: string; webcamFile: string }
>({
	demoUrl: [
		async ({ browserName: _ }, use) => {
			const server = await serveDemo(0);
			await use(server.url);
			server.close();
		},
		{ scope: "worker" },
	],
	webcamFile: [
		async ({ browserName }, use) => {
			const folder = mkdtempSync(join(tmpdir(), `${browserName}-webcam-`));
			const file = join(folder, "picture.y4m");
			writeWebcamPicture(file);
			await use(file);
			rmSync(folder, { recursive: true });
		},
		{ scope: "worker" },
	],
	launchOptions: [
		({ launchOptions, webcamFile }, use) =>
			use({
				...launchOptions,
				executablePath: findBrowser(),
				args: [
					"--disable-gpu",
					"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
					"--use-fake-ui-for-media-stream",
					"--use-fake-device-for-media-stream",
					`--use-file-for-fake-video-capture=${webcamFile}`,
					"--autoplay-policy=no-user-gesture-required",
				],
			}),
		{ scope: "worker" },
	],
	baseURL: ({ demoUrl }, use) => use(demoUrl),
	demo: [
		async ({ page, context, webcamFile }, use) => {
			const demo = createDemo(page, webcamFile);
			context.on("console", (message) => {
				if (message.type() === "error")
					demo.faults.push(`${message.text()} (${message.location().url})`);
			});
			context.on("weberror", (thrown) =>
				demo.faults.push(thrown.error().stack || String(thrown.error())),
			);
			context.on("request", (request) => {
				const { hostname } = new URL(request.url());
				if (hostname && hostname !== "127.0.0.1")
					demo.faults.push(`A request left localhost: ${request.url()}`);
			});
			page.on("websocket", (socket) =>
				demo.faults.push(`A socket was opened: ${socket.url()}`),
			);
			await use(demo);
			expect(demo.faults, "console errors and outside requests").toEqual([]);
		},
		{ auto: true },
	],
	a: ({ demo }, use) => use(demo.phone("A", "Ana")),
	b: ({ demo }, use) => use(demo.phone("B", "Ben")),
	c: ({ demo }, use) => use(demo.phone("C", "Cleo")),
});
