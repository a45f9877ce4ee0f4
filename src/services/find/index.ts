import { logFor } from "@/src/lib/logger";
import type { NoticeResponse } from "@/src/platform/types";
import { mayFindMe } from "@/src/rules/find";
import { getContact, updateContact } from "@/src/stores/contacts";
import { markEarlyGrantsNotified } from "@/src/stores/find";
import { findChangedNotice } from "@/src/text/find";
import type { Core } from "../core";
import { notify, withdrawNotice } from "../notices";
import { requireContact } from "../standing";
import { type Alerts, createAlerts } from "./alerts";
import { keepLastInRange } from "./last-in-range";
import { onJoining } from "./links";
import { createSeeking, type Seeking } from "./seeking";
import { createSought, type Sought } from "./sought";
import { pastNoticeId, seekerOfNotice, stoppedNotice } from "./sought-notices";

const log = logFor("find");

export interface Find {
	seeking: Seeking;
	sought: Sought;
	alerts: Alerts;
}

/** Carries out a button of a notification, with or without a screen. */
async function obey(
	core: Core,
	{ sought, alerts }: Find,
	{ id, action }: NoticeResponse,
): Promise<void> {
	// iOS removes a notification on any tap, also of a button.
	alerts.noteTapped(id);
	if (action === "open") return;
	const seekerId = seekerOfNotice(id);
	if (!seekerId) return alerts.setTesting(false);
	if (action === "turnOff")
		return core.storage.transact(async (tx) => {
			withdrawNotice(core, tx, id);
			if (!(await getContact(tx, seekerId))) return;
			await updateContact(tx, seekerId, { findAllowed: false });
			await core.hooks.trustChanged.run(tx, seekerId);
		});
	await sought[action](seekerId);
	if (action === "stop")
		await core.storage.transact(async (tx) => {
			const contact = await getContact(tx, seekerId);
			if (contact && mayFindMe(contact))
				notify(core, tx, stoppedNotice(contact));
		});
}

export function startFind(core: Core): Find {
	const { platform, hooks, storage, onStop } = core;
	const alerts = createAlerts(core);
	const sought = createSought(core, alerts);
	const find = { seeking: createSeeking(core), sought, alerts };
	keepLastInRange(core);

	hooks.trustChanged.add(async (tx, id) => {
		if (mayFindMe(await requireContact(tx, id))) return;
		withdrawNotice(core, tx, pastNoticeId(id));
		await sought.close(tx, id, "withdrawn");
	});
	hooks.recognitionEnded.add(async (tx, id) => {
		await sought.close(tx, id, "withdrawn");
		await find.seeking.forget(tx, id, "ended");
	});

	const announceAll = (cause: "joined" | "changed") => (): void =>
		storage.background("find notice", (tx) => sought.announceAll(tx, cause));
	onStop(platform.foreground.watch(announceAll("changed")));
	onStop(platform.permissions.status.watch(announceAll("changed")));
	onStop(onJoining(core, announceAll("joined")));
	onStop(
		platform.notifications.onResponse((response) =>
			obey(core, find, response).catch((error) =>
				log.failure(response.action, error),
			),
		),
	);
	// Runs last: if a notification's Stop button launched the app, that search must end before the others resume.
	storage.background("find restart", async (tx) => {
		await sought.resume(tx);
		if (await markEarlyGrantsNotified(tx))
			notify(core, tx, {
				...findChangedNotice(),
				id: "changed-find",
				kind: "message",
				route: "/",
			});
	});

	return find;
}
