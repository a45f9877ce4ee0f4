import { defineConfig } from "@playwright/test";

export default defineConfig({
	testDir: "e2e",
	tsconfig: "e2e/tsconfig.json",
	reporter: "list",
	fullyParallel: true,
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	// Room for the tour of every route on a slow, busy machine.
	timeout: 300_000,
	expect: { timeout: 15_000 },
	use: { screenshot: "only-on-failure" },
});
