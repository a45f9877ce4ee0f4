import {
	type EndReason,
	RECOGNITION_WINDOW,
	REMINDER_LEAD,
} from "@/src/rules/recognition";
import {
	type Contact,
	getContact,
	nextWindowStep,
	updateContact,
} from "@/src/stores/contacts";
import { getConversation } from "@/src/stores/conversations";
import { hasMessageSince } from "@/src/stores/messages";
import { isAcceptOnItsWay } from "@/src/stores/sent-accepts";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { chatEndingNotice } from "@/src/text/consent";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { notifyOfChat, withdrawChatNotice } from "./notices";
import { endConsent } from "./recognition";
import { isNormalMode } from "./standing";

/** Only for a chat that someone has written in since the 24 hours last began. */
async function remind(
	core: Core,
	tx: Transaction,
	contact: Contact,
): Promise<void> {
	const { id, avatar, blocked, revoked, lastOutgoingAt } = contact;
	await updateContact(tx, id, { remindedFor: lastOutgoingAt });
	if (blocked || revoked || (await getConversation(tx, id))?.muted) return;
	if (!(await hasMessageSince(tx, id, lastOutgoingAt))) return;
	const words = chatEndingNotice(contact, { canWrite: isNormalMode(core) });
	notifyOfChat(core, tx, id, { ...words, avatar }, "ending");
}

async function whyItEnds(
	core: Core,
	db: Reader,
	contactId: string,
): Promise<EndReason> {
	if (!isNormalMode(core)) return "protected";
	return (await isAcceptOnItsWay(db, contactId)) ? "unanswered" : "quiet";
}

/** Ends each unverified chat 24 hours after the user last wrote in it, and reminds them beforehand. */
export function keepChatWindows(core: Core): void {
	const nextStep = (db: Reader): ReturnType<typeof nextWindowStep> =>
		nextWindowStep(db, RECOGNITION_WINDOW - REMINDER_LEAD, RECOGNITION_WINDOW);
	keepDeadline(core, {
		table: "contacts",
		next: async (db) => (await nextStep(db))?.dueAt ?? null,
		async due(tx, now) {
			const step = await nextStep(tx);
			const contact = step && (await getContact(tx, step.id));
			if (!contact) return;
			const { id, lastOutgoingAt } = contact;
			if (now < lastOutgoingAt + RECOGNITION_WINDOW)
				await remind(core, tx, contact);
			else await endConsent(core, tx, id, await whyItEnds(core, tx, id));
		},
	});
	const { recognitionBegan, recognitionEnded, trustChanged } = core.hooks;
	for (const hook of [recognitionBegan, recognitionEnded, trustChanged])
		hook.add(async (tx, id) => withdrawChatNotice(core, tx, id, "ending"));
}
