import { base64 } from "@scure/base";
import type { ReactElement } from "react";
import { useRecognition } from "@/components/people/standing";
import { useQuery } from "@/hooks/useQuery";
import { readCard } from "@/src/protocol/payloads/profile";
import { isRecognised } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { getContactCard } from "@/src/stores/profile";
import { TheirPhoto } from "./profile-photo";
import { WrittenFields } from "./written-fields";

/**
 * Shown only while the contact is recognised, as after that they could no longer
 * withdraw any of it.
 */
export function ContactProfile({
	contact,
}: {
	contact: Contact;
}): ReactElement | null {
	const card = readCard(
		base64.decode(useQuery(getContactCard, contact.id) ?? ""),
	);
	if (!isRecognised(useRecognition(contact))) return null;
	return (
		<>
			<TheirPhoto
				name={contact.name}
				owner={{ contactId: contact.id }}
				offer={card.photo}
			/>
			<WrittenFields card={card} />
		</>
	);
}
