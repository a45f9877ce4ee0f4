import { mergeRuns, type Run, subtractRuns } from "@/src/rules/runs";
import { finishGroupMessage } from "@/src/services/messages/states";
import {
	deleteAwaited,
	listAwaitedAmong,
	listOverdueMessages,
	updateAwaited,
} from "@/src/stores/group-receipts";
import { scheduleTask } from "@/src/stores/group-tasks";
import { advanceMessage, requeueMessage } from "@/src/stores/messages";
import { listOthers, type Seat } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import { messageRef } from "../conversations/channel";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";

const MESSAGES_PER_STEP = 20;

/** The user's messages that at least one of these members has, and that none of them still lacks. */
function confirmedBy(members: readonly Seat[]): Run[] {
	const lacked = members.flatMap(({ firstForThem, confirmed }) =>
		subtractRuns([[firstForThem, Number.MAX_SAFE_INTEGER]], confirmed),
	);
	return subtractRuns(
		mergeRuns(members.flatMap(({ confirmed }) => confirmed)),
		lacked,
	);
}

/** A message stops travelling once all who have joined have it, and is delivered once those invited have it too. */
export async function settleReceipts(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const everyone = await listOthers(tx, groupId);
	const joined = everyone.filter(({ state }) => state === "joined");
	const finished = await listAwaitedAmong(
		tx,
		{ groupId, finished: false },
		confirmedBy(joined),
		MESSAGES_PER_STEP,
	);
	for (const { id } of finished) {
		await finishGroupMessage(core, tx, id);
		// It may have failed before the last receipt came.
		await requeueMessage(tx, id);
		await advanceMessage(tx, id, "relayed");
		await updateAwaited(tx, id, { finished: true, expiresAt: null });
	}
	const delivered = await listAwaitedAmong(
		tx,
		{ groupId, finished: true },
		confirmedBy(everyone),
		MESSAGES_PER_STEP,
	);
	for (const { id } of delivered) {
		await advanceMessage(tx, id, "delivered");
		await deleteAwaited(tx, id);
	}
	if (Math.max(finished.length, delivered.length) === MESSAGES_PER_STEP)
		await scheduleTask(
			tx,
			{ groupId, kind: "settle receipts" },
			core.lifetime.now(),
		);
}

export function failUnconfirmedMessages(core: Core): void {
	keepDeadline(core, {
		table: "awaited_messages",
		async due(tx, now) {
			for (const { id } of await listOverdueMessages(
				tx,
				now,
				MESSAGES_PER_STEP,
			)) {
				await updateAwaited(tx, id, { expiresAt: null });
				await core.hooks.progress.run(tx, messageRef(id), "expired");
			}
		},
	});
}
