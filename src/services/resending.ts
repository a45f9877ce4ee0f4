import { outboxRows } from "@/src/stores/mesh/outbox";
import { deleteResend, firstResend, type Resend } from "@/src/stores/resends";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { refOf } from "./sending";
import { runInSteps } from "./steps";

/** What a sending keeps when it is written again. */
export interface Terms {
	/** The time that it has left. */
	lifetime: number;
	/** The group key that it was written under, which later members never get. */
	pinnedKey?: number;
}

interface Unsent extends Terms {
	channel: string;
	/** Its fields as 0.1.0 wrote them, where that release kept one of them nowhere else. */
	record: Uint8Array;
}

/**
 * After an upgrade or a jump of the clock, `write` sends `refOf(topic, id)` again from the
 * feature's own tables. A sending that is not written again ends as `expired`.
 */
export function onResend(
	core: Core,
	topic: string,
	write: (tx: Transaction, id: string, unsent: Unsent) => Promise<unknown>,
): void {
	const prefix = refOf(topic, "");
	core.hooks.resend.add(
		async (tx, { id, channel, pinnedKey, expiresAt, record }) =>
			id.startsWith(prefix) &&
			write(tx, id.slice(prefix.length), {
				lifetime: expiresAt - core.lifetime.now(),
				pinnedKey: pinnedKey ?? undefined,
				channel: channel ?? "",
				record: record ?? new Uint8Array(),
			}),
	);
}

async function resend(core: Core, tx: Transaction, row: Resend): Promise<void> {
	await deleteResend(tx, row.id);
	if (row.expiresAt > core.lifetime.now()) await core.hooks.resend.run(tx, row);
	const written = (await outboxRows(tx, "ref", row.id)).length > 0;
	if (row.awaited && !written)
		await core.hooks.progress.run(tx, row.id, "expired");
}

export function startResending(core: Core): void {
	runInSteps(core, "resending", async (tx) => {
		const row = await firstResend(tx);
		if (row) await resend(core, tx, row);
		return row !== undefined;
	});
}
