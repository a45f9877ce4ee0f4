import { trustPayload } from "@/src/protocol/payloads/pair";
import { TRUST_TOPIC } from "@/src/services/trust";
import { saveAbilities } from "@/src/stores/abilities";
import { updateContact } from "@/src/stores/contacts";
import { hearRevision } from "@/src/stores/updates";
import { fromContact, type PayloadHandler } from "./handler";

export const trustHandlers: PayloadHandler[] = [
	fromContact(trustPayload, async (_phone, tx, trust, { contact }) => {
		const { revision, verified, findAllowed, abilities } = trust;
		if (await hearRevision(tx, contact.id, TRUST_TOPIC, revision)) {
			await updateContact(tx, contact.id, {
				verifiedByThem: verified,
				findAllowedByThem: findAllowed,
			});
			if (abilities) await saveAbilities(tx, contact.id, abilities);
		}
		return true;
	}),
];
