import { defineConfig } from "@playwright/test";

export default defineConfig({
	testDir: "e2e",
	reporter: "list",
	fullyParallel: true,
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	timeout: 120_000,
	expect: { timeout: 15_000 },
	use: {
		viewport: { width: 1800, height: 1080 },
		locale: "en-GB",
		timezoneId: "Europe/London",
		actionTimeout: 15_000,
		permissions: ["clipboard-read", "clipboard-write"],
		contextOptions: { reducedMotion: "reduce" },
		screenshot: "only-on-failure",
	},
});
