import { type SosFields, sosPayload } from "@/src/protocol/payloads/help";
import { isEmergency, NO_DETAILS, VERIFIED_SOS_STAYS } from "@/src/rules/sos";
import type { Phone } from "@/src/services";
import { addEvent } from "@/src/services/conversations/history";
import { lifespanOf, sourceOf } from "@/src/services/posts";
import { eraseSos, trustedContact } from "@/src/services/sos/others";
import type { Contact } from "@/src/stores/contacts";
import { hearOnce, rememberPermanently } from "@/src/stores/public-area";
import {
	getSosRow,
	listSurplusSos,
	type SosRow,
	saveSos,
	updateSos,
} from "@/src/stores/sos";
import type { Transaction } from "@/src/stores/transaction";
import { announceSos } from "./alerting";
import {
	type Authored,
	fromAuthor,
	fromContact,
	type PayloadHandler,
} from "./handler";

interface Update {
	sos: SosFields;
	last: SosRow | undefined;
	from: Authored;
	/** The author, if they are a verified contact. */
	trusted: Contact | null;
}

/** The words are compared too, so that a modified client cannot leave a notification saying something else. */
function isNews({ sos, last }: Update): boolean {
	return (
		last?.since !== sos.since ||
		last.status !== sos.status ||
		(!last.hidden && last.text !== sos.text)
	);
}

async function storeStatus(
	phone: Phone,
	tx: Transaction,
	update: Update,
): Promise<void> {
	const { sos, last, from, trusted } = update;
	const { authorId: id, arrival } = from;
	const { writtenAt, expiresAt } = lifespanOf(phone, arrival);
	const soonest = phone.lifetime.now() + (trusted ? VERIFIED_SOS_STAYS : 0);
	await saveSos(tx, {
		...sos,
		id,
		writtenAt,
		expiresAt: Math.max(expiresAt, soonest),
		source: last?.source ?? sourceOf(arrival),
		noticed: last?.noticed === true,
		followed: last?.followed === true && isEmergency(sos.status),
	});
	for (const surplus of await listSurplusSos(tx))
		await eraseSos(phone, tx, surplus.id);
	if (trusted && last?.status !== sos.status)
		await addEvent(phone, tx, id, "sosStatus", {
			name: trusted.name,
			status: sos.status,
		});
	if (isNews(update) && (await getSosRow(tx, id)))
		await announceSos(phone, tx, sos, last, from);
}

async function takeWithdrawal(
	phone: Phone,
	tx: Transaction,
	update: Update,
): Promise<void> {
	const { sos, last, trusted } = update;
	if (!last) return;
	// The SOS still stands for those whom its author verified, and their private copy may be far behind.
	if (trusted?.verifiedByThem)
		return updateSos(tx, last.id, { audience: "verified" });
	if (isEmergency(last.status) && (trusted || last.followed))
		return storeStatus(phone, tx, {
			...update,
			sos: { ...sos, nickname: last.nickname },
		});
	await eraseSos(phone, tx, last.id);
}

async function takeSos(
	phone: Phone,
	tx: Transaction,
	sent: SosFields,
	from: Authored,
): Promise<boolean> {
	const id = from.authorId;
	if (!(await hearOnce(tx, id, sent.revision))) return true;
	const trusted = await trustedContact(phone, tx, id);
	if (trusted) await rememberPermanently(tx, id);
	const last = await getSosRow(tx, id);
	const urgent = isEmergency(sent.status);
	const update = {
		sos: urgent ? sent : { ...sent, ...NO_DETAILS },
		last,
		from,
		trusted,
	};
	if (sent.status === "withdrawn") await takeWithdrawal(phone, tx, update);
	else if (urgent || trusted || last) await storeStatus(phone, tx, update);
	return true;
}

export const sosHandlers: readonly PayloadHandler[] = [
	fromContact(sosPayload, takeSos),
	fromAuthor(
		"public",
		sosPayload,
		async (phone, tx, sos, from) =>
			sos.audience === "everyone" && takeSos(phone, tx, sos, from),
	),
];
