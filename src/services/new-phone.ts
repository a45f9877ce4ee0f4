import { listUnfinished } from "@/src/stores/attachments";
import {
	type Contact,
	deleteContact,
	updateContact,
} from "@/src/stores/contacts";
import {
	advanceConversation,
	getConversation,
	getDraft,
	setDraft,
	unlistConversation,
	updateConversation,
} from "@/src/stores/conversations";
import { listGroupRowsWith } from "@/src/stores/groups";
import {
	insertChatMove,
	moveMessages,
	placeMessage,
	positionBeforeAll,
} from "@/src/stores/moved-chats";
import type { Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";
import { addEvent } from "./conversations/history";
import type { Core } from "./core";
import { expel } from "./groups/owning";
import { seatKeyOf } from "./groups/roster";
import { ROWS_PER_STEP } from "./messages/clearing";
import { withdrawChatNotice } from "./notices";
import { endConsent } from "./recognition";
import { endTransfer } from "./transfers/outcome";
import { discardWaveFrom } from "./waves/inbox";
import { withdrawWaves } from "./waves/sending";

/** Puts the old chat's messages above the new chat's, with a line between them. */
async function joinChats(
	core: Core,
	tx: Transaction,
	older: Contact,
	newer: Contact,
): Promise<void> {
	const from = await getConversation(tx, older.id);
	const into = await getConversation(tx, newer.id);
	if (!from || !into) throw new Refusal("conversationGone");
	const line = await positionBeforeAll(tx, into.id);
	const eventId = await addEvent(
		core,
		tx,
		into.id,
		older.verified ? "newPhone" : "newPhoneAfterUnverified",
		{ name: older.name },
	);
	if (eventId) await placeMessage(tx, eventId, line);
	await insertChatMove(tx, {
		id: from.id,
		intoId: into.id,
		positionShift: line - 1 - from.position,
		sequenceShift: into.sequence,
	});
	await advanceConversation(tx, {
		...into,
		sequence: into.sequence + from.sequence,
	});
	await updateConversation(tx, into.id, { muted: into.muted || from.muted });
	const drafts = [await getDraft(tx, from.id), await getDraft(tx, into.id)];
	await setDraft(tx, into.id, drafts.filter(Boolean).join("\n"));
	await setDraft(tx, from.id, "");
	await unlistConversation(tx, from.id);
	await core.backlog.start(tx, "move messages", [from.id]);
}

/**
 * Takes all trust from the old key, and gives its chat and label to the new one.
 * Resolves with the ids of the groups that the old key was in. It is removed from those that the user owns.
 */
export async function moveToNewPhone(
	core: Core,
	tx: Transaction,
	older: Contact,
	newer: Contact,
): Promise<string[]> {
	// Read first, as ending consent also ends the invitations that never arrived.
	const groups = await listGroupRowsWith(tx, older.id);
	await endConsent(core, tx, older.id);
	await withdrawWaves(core, tx, older.id);
	await discardWaveFrom(core, tx, older.id);
	withdrawChatNotice(core, tx, older.id);
	// The new phone does not have the old one's files, so it must never be asked for them.
	for (const { mine, transferId } of await listUnfinished(tx, older.id))
		if (!mine) await endTransfer(core, tx, transferId, "withdrawn");
	await joinChats(core, tx, older, newer);
	await updateContact(tx, newer.id, { label: newer.label ?? older.label });
	await core.backlog.start(
		tx,
		"remove old phone",
		groups
			.filter(({ ownerId }) => ownerId === core.me.get().id)
			.map(({ id }) => `${id}/${older.id}`),
	);
	await deleteContact(tx, older.id);
	return groups.map(({ id }) => id);
}

export function finishPhoneChanges(core: Core): void {
	const { backlog } = core;
	backlog.define("move messages", {
		perStep: 1,
		async handle(tx, chatId) {
			if (!(await moveMessages(tx, chatId, ROWS_PER_STEP)))
				await backlog.defer(tx, "move messages", [chatId]);
		},
	});
	backlog.define("remove old phone", {
		perStep: 2,
		async handle(tx, subject) {
			const [groupId = "", oldId = ""] = subject.split("/");
			await expel(core, tx, seatKeyOf(core, groupId, oldId));
		},
	});
}
