import type { Arrival } from "@/src/mesh/types";
import { findAskPayload } from "@/src/protocol/payloads/find-ask";
import {
	trustPayload,
	verifyInvitationPayload,
} from "@/src/protocol/payloads/pair";
import {
	VERIFY_INVITATION_LASTS,
	VERIFY_NOTICE_QUOTA,
} from "@/src/rules/recognition";
import type { Phone } from "@/src/services";
import { hastenUnconfirmed } from "@/src/services/lifted-blocks";
import { phoneOfContact } from "@/src/services/nearby";
import { notifyOfChat } from "@/src/services/notices";
import { isNormalMode } from "@/src/services/standing";
import { TRUST_TOPIC } from "@/src/services/trust";
import { dropVerifyInvitation } from "@/src/services/verify-invitations";
import { saveAbilities } from "@/src/stores/abilities";
import { updateContact } from "@/src/stores/contacts";
import { getConversation } from "@/src/stores/conversations";
import { getFindAsk, setFindAsk } from "@/src/stores/find-asks";
import { takeQuota } from "@/src/stores/quotas";
import { hearRevision } from "@/src/stores/updates";
import { saveVerifyInvitation } from "@/src/stores/verify-invitations";
import { verifyInvitationNotice } from "@/src/text/consent";
import { fromContact, type PayloadHandler } from "./handler";

/** A relay can lie about the hops, so the link itself must be the contact's. */
function cameOverTheirLink(
	{ nearby }: Phone,
	contactId: string,
	{ hops, link }: Arrival,
): boolean {
	return hops === 1 && phoneOfContact(nearby.get(), contactId)?.link === link;
}

export const trustHandlers: PayloadHandler[] = [
	fromContact(trustPayload, async (phone, tx, trust, { contact, arrival }) => {
		const { revision, verified, findAllowed, abilities } = trust;
		if (await hearRevision(tx, contact.id, TRUST_TOPIC, revision)) {
			await updateContact(tx, contact.id, {
				verifiedByThem: verified,
				findAllowedByThem: findAllowed,
			});
			if (findAllowed) await setFindAsk(tx, contact.id, "me", "closed");
			else await phone.find.seeking.forget(tx, contact.id, "withdrawn");
			if (abilities) await saveAbilities(tx, contact.id, abilities);
			if (arrival.hops > 1) await hastenUnconfirmed(phone, tx, contact.id);
		}
		return true;
	}),

	fromContact(
		findAskPayload,
		async (phone, tx, _fields, { contact: { id, verified }, arrival }) => {
			if (!verified || !cameOverTheirLink(phone, id, arrival)) return false;
			// A later ask is confirmed like the first, so the asker cannot tell what became of either.
			if (!(await getFindAsk(tx, id, "them")))
				await setFindAsk(tx, id, "them", "waiting");
			return true;
		},
	),

	fromContact(
		verifyInvitationPayload,
		async (phone, tx, { open }, { contact, arrival }) => {
			const { id, avatar } = contact;
			const direct = cameOverTheirLink(phone, id, arrival);
			if (!direct || contact.verified || !isNormalMode(phone)) return false;
			if (!open || phone.verifying.get() === id) {
				await dropVerifyInvitation(phone, tx, id);
				return true;
			}
			const now = phone.lifetime.now();
			await saveVerifyInvitation(tx, id, now + VERIFY_INVITATION_LASTS);
			if (
				!(await getConversation(tx, id))?.muted &&
				(await takeQuota(
					tx,
					{ kind: "verify", source: id },
					VERIFY_NOTICE_QUOTA,
					now,
				))
			)
				notifyOfChat(
					phone,
					tx,
					id,
					{
						...verifyInvitationNotice(contact),
						avatar,
						route: `/verify/${id}`,
					},
					"verify",
				);
			return true;
		},
	),
];
