import { randomId } from "@/src/protocol/ids";
import {
	deleteMoment,
	insertMoment,
	listMoments,
	listRecipients,
	type Moment,
	type MomentRow,
	markMomentDelivered,
} from "@/src/stores/moments";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { onProgress, refOf } from "./sending";

export const MOMENT_TOPIC = "moment";

/** Resolves with its id, which is this phone's alone. */
export async function keepMoment(
	core: Core,
	tx: Transaction,
	{ authorId, text }: Pick<Moment, "authorId" | "text">,
	remaining: number,
): Promise<string> {
	const { clock } = core.platform;
	const id = randomId(core.crypto);
	await insertMoment(tx, {
		id,
		authorId,
		text,
		unread: authorId !== core.me.get().id,
		boot: clock.boot(),
		storedOn: Math.floor(clock.wall()),
		expiresAt: core.lifetime.now() + remaining,
	});
	return id;
}

/** From the table, the outbox and the database's log. */
export async function eraseMoments(
	core: Core,
	tx: Transaction,
	which: (moment: MomentRow) => boolean,
): Promise<void> {
	const ended = (await listMoments(tx)).filter(which);
	for (const moment of ended) {
		for (const { id } of await listRecipients(tx, moment.id))
			await core.mesh.cancel(tx, { ref: refOf(MOMENT_TOPIC, id) });
		await deleteMoment(tx, moment.id);
	}
	if (ended.length > 0) tx.afterCommit(core.storage.scrub);
}

export function maintainMoments(core: Core): void {
	const { clock } = core.platform;
	core.storage.background("moments of unknown age", async (tx) => {
		// After a reboot with the clock set back, nothing tells how long the phone was off.
		await eraseMoments(
			core,
			tx,
			({ boot, storedOn }) => boot !== clock.boot() && storedOn > clock.wall(),
		);
		// A kill may have come between an erasing and its scrub.
		tx.afterCommit(core.storage.scrub);
	});
	keepDeadline(core, {
		table: "moments",
		due: (tx, now) =>
			eraseMoments(core, tx, ({ expiresAt }) => expiresAt <= now),
	});
	core.hooks.recognitionEnded.add((tx, contactId) =>
		eraseMoments(core, tx, ({ authorId }) => authorId === contactId),
	);
	onProgress(
		core,
		MOMENT_TOPIC,
		async (tx, id, progress) =>
			progress === "delivered" && markMomentDelivered(tx, id),
	);
}
