import { type SosFields, sosPayload } from "@/src/protocol/payloads/help";
import { isEmergency, VERIFIED_SOS_STAYS } from "@/src/rules/sos";
import type { Phone } from "@/src/services";
import { withdrawNotice } from "@/src/services/notices";
import { lifespanOf, sourceOf } from "@/src/services/posts";
import { eraseSos, isTrusted, sosNoticeId } from "@/src/services/sos/others";
import { hearOnce, rememberPermanently } from "@/src/stores/public-area";
import { getSos, listSurplusSos, saveSos } from "@/src/stores/sos";
import type { Transaction } from "@/src/stores/transaction";
import { sosNotice } from "@/src/text/help";
import { raiseAlert } from "./alerting";
import {
	type Authored,
	fromAuthor,
	fromContact,
	type PayloadHandler,
} from "./handler";

async function takeSos(
	phone: Phone,
	tx: Transaction,
	sos: SosFields,
	from: Authored,
): Promise<boolean> {
	const { authorId: id, arrival } = from;
	if (!(await hearOnce(tx, id, sos.revision))) return true;
	const trusted = await isTrusted(phone, tx, id);
	if (trusted) await rememberPermanently(tx, id);
	const last = await getSos(tx, id);
	const { writtenAt, expiresAt } = lifespanOf(phone, arrival);
	const soonest = phone.lifetime.now() + (trusted ? VERIFIED_SOS_STAYS : 0);
	const row = {
		...sos,
		writtenAt,
		expiresAt: Math.max(expiresAt, soonest),
		id,
		source: last?.source ?? sourceOf(arrival),
	};
	const urgent = isEmergency(sos.status);

	if (sos.status === "withdrawn") {
		// A verified contact's private SOS may still be on its way, so their card stays.
		if (trusted && last) await saveSos(tx, { ...row, since: last.since });
		else await eraseSos(phone, tx, id);
	} else if (urgent || trusted) {
		await saveSos(tx, row);
		for (const surplus of await listSurplusSos(tx))
			await eraseSos(phone, tx, surplus.id);
		if (last?.since !== sos.since && (await getSos(tx, id)))
			await raiseAlert(phone, tx, from, {
				kind: "sos",
				id: sosNoticeId(id),
				text: (name) => sosNotice(name, sos),
			});
	} else if (last) {
		await saveSos(tx, row);
		withdrawNotice(phone, tx, sosNoticeId(id));
	}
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
