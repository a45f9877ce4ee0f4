import { receiptDelay, STATUS } from "@/src/rules/groups";
import type { Core } from "@/src/services/core";
import { isTaskDueBy, scheduleTask } from "@/src/stores/group-tasks";
import { getGroupRow } from "@/src/stores/groups";
import { takeQuota } from "@/src/stores/quotas";
import { countJoined } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";

/**
 * Has this phone tell a group what it has and lacks. `promptly` has a quota,
 * so that no member can make the others flood the crowd.
 */
export async function scheduleStatus(
	core: Core,
	tx: Transaction,
	groupId: string,
	when: "promptly" | "batched",
): Promise<void> {
	const now = core.lifetime.now();
	const task = { groupId, kind: "send status" } as const;
	if (await isTaskDueBy(tx, task, now + STATUS.promptly)) return;
	const use = { kind: "group status", source: groupId };
	const delay =
		when === "promptly" && (await takeQuota(tx, use, STATUS.promptQuota, now))
			? STATUS.promptly
			: receiptDelay(await countJoined(tx, groupId));
	await scheduleTask(tx, task, now + delay);
}

/** Call when the user deletes or cancels their own messages, so that a group does not show them as missing. */
export async function reportDropped(
	core: Core,
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	if (await getGroupRow(tx, conversationId))
		await scheduleStatus(core, tx, conversationId, "promptly");
}
