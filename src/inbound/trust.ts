import { trustPayload } from "@/src/protocol/payloads/pair";
import { TRUST_TOPIC } from "@/src/services/trust";
import { updateContact } from "@/src/stores/contacts";
import { hearRevision } from "@/src/stores/updates";
import { fromContact, type PayloadHandler } from "./handler";

export const trustHandlers: PayloadHandler[] = [
	fromContact(
		trustPayload,
		async (_phone, tx, { revision, verified, findAllowed }, { contact }) => {
			if (await hearRevision(tx, contact.id, TRUST_TOPIC, revision)) {
				await updateContact(tx, contact.id, {
					verifiedByThem: verified,
					findAllowedByThem: findAllowed,
				});
			}
			return true;
		},
	),
];
