import { countField } from "@/src/protocol/fields";
import { randomId } from "@/src/protocol/ids";
import type { PayloadFields } from "@/src/protocol/payload";
import { momentPayload } from "@/src/protocol/payloads/help";
import { defineRecord } from "@/src/protocol/record";
import { MOMENT_LASTS, MOMENT_TRAVEL_TIME } from "@/src/rules/moments";
import { getContact, listContactIds } from "@/src/stores/contacts";
import {
	countMomentsBy,
	deleteMoment,
	insertMoment,
	listMoments,
	listRecipients,
	type Moment,
	type MomentRow,
	markMomentDelivered,
	markMomentGivenUp,
} from "@/src/stores/moments";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { onResend } from "./resending";
import {
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
	toContact,
} from "./sending";
import { recognisedContact } from "./standing";

export const MOMENT_TOPIC = "moment";
const unsentMoment = defineRecord({ sequence: countField });

/** Stores a moment, and resolves with its id, which is never sent. */
export async function storeMoment(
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

/** `deliveryId` is the moment's id, a slash and the contact's. */
export function sendMoment(
	core: Core,
	tx: Transaction,
	deliveryId: string,
	moment: PayloadFields<typeof momentPayload>,
	lifetime: number = MOMENT_LASTS - MOMENT_TRAVEL_TIME,
): Promise<void> {
	const [, contactId = ""] = deliveryId.split("/");
	return sendPayload(
		core,
		tx,
		toContact(contactId),
		momentPayload.make(moment),
		{
			...PATIENTLY,
			lifetime,
			ref: refOf(MOMENT_TOPIC, deliveryId),
		},
	);
}

/** Erases the matching moments from the table, the outbox and SQLite's write-ahead log. */
export async function eraseMoments(
	core: Core,
	tx: Transaction,
	which: (moment: MomentRow) => boolean,
): Promise<void> {
	const ended = (await listMoments(tx)).filter(which);
	for (const moment of ended) {
		const mine = moment.authorId === core.me.get().id;
		for (const { id } of mine ? await listRecipients(tx, moment.id) : [])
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
		// The app may have been killed after erasing a moment but before scrubbing the log.
		tx.afterCommit(core.storage.scrub);
	});
	keepDeadline(core, {
		table: "moments",
		due: (tx, now) =>
			eraseMoments(core, tx, ({ expiresAt }) => expiresAt <= now),
	});
	core.hooks.recognitionEnded.add(async (tx, contactId) => {
		if ((await countMomentsBy(tx, contactId)) === 0) return;
		const author = await getContact(tx, contactId);
		// A chat that ends by itself leaves their moments the time that was shown.
		if (author?.endReason && !author.blocked && !author.revoked) return;
		await eraseMoments(core, tx, ({ authorId }) => authorId === contactId);
	});
	core.hooks.modeChanged.add(async (tx, mode) => {
		if (mode === "normal") return;
		const allowed = new Set([
			core.me.get().id,
			...(await listContactIds(tx, "verified")),
		]);
		await eraseMoments(core, tx, ({ authorId }) => !allowed.has(authorId));
	});
	onResend(core, MOMENT_TOPIC, async (tx, deliveryId, { record, lifetime }) => {
		const [momentId, contactId = ""] = deliveryId.split("/");
		const moment = (await listMoments(tx)).find(({ id }) => id === momentId);
		const unsent = unsentMoment.decode(record);
		if (moment && unsent && (await recognisedContact(core, tx, contactId)))
			await sendMoment(
				core,
				tx,
				deliveryId,
				{ ...moment, ...unsent },
				lifetime,
			);
	});
	onProgress(core, MOMENT_TOPIC, async (tx, id, progress) => {
		if (progress === "delivered") await markMomentDelivered(tx, id);
		if (progress === "expired") await markMomentGivenUp(tx, id);
	});
}
