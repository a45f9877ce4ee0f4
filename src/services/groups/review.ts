import { hexToBytes } from "@noble/ciphers/utils.js";
import { groupPausePayload } from "@/src/protocol/payloads/groups";
import { hasEnded } from "@/src/rules/groups";
import { scheduleTask } from "@/src/stores/group-tasks";
import {
	getGroup,
	getGroupRow,
	nextGroupRevision,
	updateGroup,
} from "@/src/stores/groups";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload, toContact } from "../sending";
import { isNormalMode, recognisedContact } from "../standing";
import { closeFillChannels } from "./fill-channels";
import { refreshGroupKeys } from "./keys";

export const PAUSE_TOPIC = "group pause";

/** Tells a verified owner whom the user must verify before the group works on this phone, if that has changed. */
export async function reportPause(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const row = await getGroupRow(tx, groupId);
	if (!row || hasEnded(row.state)) return;
	const unverified = isNormalMode(core)
		? []
		: ((await getGroup(tx, groupId))?.unverified ?? []);
	const pauseTold =
		unverified.length > 0 ? [row.ownerId, ...unverified].join() : "";
	if (pauseTold === row.pauseTold) return;
	if (!(await recognisedContact(core, tx, row.ownerId))?.verified) return;
	await updateGroup(tx, groupId, { pauseTold });
	const report = groupPausePayload.make({
		revision: await nextGroupRevision(tx, groupId),
		groupId: hexToBytes(groupId),
		unverified: unverified.map((mark) => hexToBytes(mark)),
	});
	await sendPayload(core, tx, toContact(row.ownerId), report, {
		...PATIENTLY,
		ref: refOf(PAUSE_TOPIC, groupId),
	});
}

/** Call after a change to a group's members, or to how the user stands with one of them. */
export async function reviewGroup(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	await refreshGroupKeys(core, tx, groupId);
	await closeFillChannels(core, tx, groupId);
	await reportPause(core, tx, groupId);
	await scheduleTask(
		tx,
		{ groupId, kind: "settle receipts" },
		core.lifetime.now(),
	);
}
