import { type Href, router } from "expo-router";
import { install } from "@/src/app";
import type { Install } from "@/src/install";
import { redirectLogs } from "@/src/lib/logger";
import type { Phone } from "@/src/services";

/** How the page and browser tests reach the engine in a frame. */
export interface Remote {
	install: Install;
	/** Throws until the app is set up. */
	phone(): Phone;
	/** Every export of src/actions/. Only those that the page uses are typed. */
	actions: typeof import("@/src/actions/contacts") &
		typeof import("@/src/actions/find") &
		typeof import("@/src/actions/introduction") &
		typeof import("@/src/actions/messages") &
		typeof import("@/src/actions/waves");
	open(route: Href): void;
}

declare global {
	interface Window {
		remote?: Remote;
	}
}

const actionFiles = require.context("../../src/actions", true, /\.ts$/);

// A demo holds nothing private, so its console gets the whole error.
redirectLogs(({ module, event, facts, error }) =>
	// biome-ignore lint/suspicious/noConsole: where the demo's logs go
	console[error ? "error" : "warn"](
		`[${window.name} ${module}] ${event}`,
		error ?? facts,
	),
);

window.remote = {
	install,
	phone() {
		const stage = install.stage.get();
		if (stage.kind === "ready") return stage.phone;
		throw new Error(`Phone ${window.name} is at "${stage.kind}"`);
	},
	actions: Object.assign({}, ...actionFiles.keys().map(actionFiles)),
	open: (route) => router.navigate(route),
};
