import { logFor } from "@/src/lib/logger";
import { mayFindMe } from "@/src/rules/find";
import type { Core } from "../core";
import { requireContact } from "../standing";
import { type Alerts, createAlerts, seekerOfNotice } from "./alerts";
import { createSeeking, type Seeking } from "./seeking";
import { createSought, type Sought } from "./sought";

const log = logFor("find");

export interface Find {
	seeking: Seeking;
	sought: Sought;
	alerts: Alerts;
}

export function startFind(core: Core): Find {
	const { platform, hooks, storage, onStop } = core;
	const alerts = createAlerts(core);
	const sought = createSought(core, alerts);
	const seeking = createSeeking(core);

	hooks.met.add(seeking.ask);
	hooks.trustChanged.add(
		async (tx, id) =>
			mayFindMe(await requireContact(tx, id)) ||
			sought.close(tx, id, "withdrawn"),
	);
	hooks.recognitionEnded.add(async (tx, id) => {
		await sought.close(tx, id, "withdrawn");
		await seeking.close(tx, id, "ended");
	});

	const notifyAgain = (): void =>
		storage.background("find notice", sought.notifyAgain);
	onStop(platform.foreground.watch(notifyAgain));
	onStop(platform.permissions.status.watch(notifyAgain));
	onStop(
		platform.notifications.onResponse(({ id, action }) => {
			if (action === "open") return alerts.noteOpened(id);
			const seekerId = seekerOfNotice(id);
			if (seekerId)
				sought[action](seekerId).catch((error) => log.failure(action, error));
			else alerts.setTesting(false);
		}),
	);
	// Runs last: if a notification's Stop button launched the app, that search must end before the others resume.
	storage.background("find restart", sought.resume);

	return { seeking, sought, alerts };
}
