import { expect } from "@playwright/test";
import { browserTest } from "./browser";
import { createDemo, type Demo } from "./demo";
import type { Phone } from "./phone";

export type { Phone };
export { expect };

/** Only the phones that a test names among its fixtures are started. */
export const test = browserTest.extend<{
	demo: Demo;
	a: Phone;
	b: Phone;
	c: Phone;
}>({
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
