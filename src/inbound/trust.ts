import {
	trustPayload,
	verifyInvitationPayload,
} from "@/src/protocol/payloads/pair";
import {
	VERIFY_INVITATION_LASTS,
	VERIFY_NOTICE_QUOTA,
} from "@/src/rules/recognition";
import { phoneOfContact } from "@/src/services/nearby";
import { notifyOfChat } from "@/src/services/notices";
import { isNormalMode } from "@/src/services/standing";
import { TRUST_TOPIC } from "@/src/services/trust";
import { dropVerifyInvitation } from "@/src/services/verify-invitations";
import { saveAbilities } from "@/src/stores/abilities";
import { updateContact } from "@/src/stores/contacts";
import { getConversation } from "@/src/stores/conversations";
import { takeQuota } from "@/src/stores/quotas";
import { hearRevision } from "@/src/stores/updates";
import { saveVerifyInvitation } from "@/src/stores/verify-invitations";
import { verifyInvitationNotice } from "@/src/text/consent";
import { fromContact, type PayloadHandler } from "./handler";

export const trustHandlers: PayloadHandler[] = [
	fromContact(trustPayload, async ({ find }, tx, trust, { contact }) => {
		const { revision, verified, findAllowed, abilities } = trust;
		if (await hearRevision(tx, contact.id, TRUST_TOPIC, revision)) {
			await updateContact(tx, contact.id, {
				verifiedByThem: verified,
				findAllowedByThem: findAllowed,
			});
			if (!findAllowed) await find.seeking.forget(tx, contact.id, "withdrawn");
			if (abilities) await saveAbilities(tx, contact.id, abilities);
		}
		return true;
	}),

	fromContact(
		verifyInvitationPayload,
		async (phone, tx, { open }, { contact, arrival }) => {
			const { id, avatar } = contact;
			const direct =
				arrival.hops === 1 &&
				phoneOfContact(phone.nearby.get(), id)?.link === arrival.link;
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
