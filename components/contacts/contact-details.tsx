import type { ReactElement } from "react";
import { FindPermission } from "@/components/find/find-permission";
import { NamesakeWarning } from "@/components/people/namesake-warning";
import { NewPhoneOffer } from "@/components/people/new-phone-offer";
import { ContactProfile } from "@/components/profile/contact-profile";
import type { Contact } from "@/src/stores/contacts";
import { ContactHead } from "./contact-head";
import { ContactSafetySection } from "./contact-safety-section";
import { LabelSection } from "./label-section";
import { TrustSection } from "./trust-section";

export function ContactDetails({
	contact,
}: {
	contact: Contact;
}): ReactElement {
	return (
		<>
			<ContactHead contact={contact} />
			{!contact.verified && <NamesakeWarning contact={contact} />}
			<NewPhoneOffer contactId={contact.id} namesakeOnly />
			<ContactProfile contact={contact} />
			{contact.verified && <FindPermission contact={contact} />}
			<TrustSection contact={contact} />
			{!contact.verified && <FindPermission contact={contact} />}
			<LabelSection contact={contact} />
			<ContactSafetySection contact={contact} />
		</>
	);
}
