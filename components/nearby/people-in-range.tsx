import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Radar from "lucide-react-native/icons/radar";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Section, SectionNote } from "@/components/ui/section";
import { GuardedRows } from "@/components/ui/tap-guard";
import { useContactsInRange } from "@/hooks/useInRange";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { isHidden } from "@/src/api/people";
import type { Contact } from "@/src/stores/contacts";
import { listHiddenCards } from "@/src/stores/hidden-cards";
import { listSentWaves, listWaves } from "@/src/stores/waves";
import { HiddenCards } from "./hidden-cards";
import { PersonRow } from "./person-row";
import { StrangerRow } from "./stranger-row";

/** `children` go under the people, and so move as they come and go. */
export function PeopleInRange({
	children,
}: {
	children: ReactNode;
}): ReactElement | null {
	const own = usePhone();
	const phones = useWatch(own.nearby);
	const marks = useQuery(listHiddenCards);
	const friends = useContactsInRange();
	const received = useQuery(listWaves);
	const sent = useQuery(listSentWaves)?.filter((wave) => !wave.crossed);
	if (!friends || !received || !sent || !marks) return null;

	const listed = phones.filter((phone) => phone.listing && !phone.contactId);
	const hidden = listed.filter((phone) => own.call(isHidden, marks, phone));
	const strangers = listed.filter((phone) => !hidden.includes(phone));
	const rows = [
		...strangers.map(({ link }) => link),
		...friends.map(({ id }) => id),
	];
	const outOfSight = sent.filter(
		(wave) =>
			wave.handedOver &&
			wave.discoveryId &&
			!phones.some((phone) => phone.discoveryId === wave.discoveryId),
	);
	return (
		<>
			{strangers.length > 0 && (
				<Section
					label={t`People in range`}
					note={t`A wave shares your nickname and offers a chat. It starts only if they accept.`}
				>
					{strangers.map((stranger, index) => (
						<StrangerRow
							above={rows.slice(0, index).join()}
							key={stranger.link}
							stranger={stranger}
							// Anyone can claim an ID, so the wave must have come over their link.
							wavedAtMe={received.some(
								(wave) =>
									wave.link === stranger.link &&
									wave.discoveryId === stranger.discoveryId,
							)}
						/>
					))}
				</Section>
			)}
			{friends.length > 0 && (
				<Section label={t`Contacts in range`}>
					{friends.map((contact, index) => (
						<ContactInRange
							key={contact.id}
							contact={contact}
							above={rows.slice(0, strangers.length + index).join()}
						/>
					))}
				</Section>
			)}
			{hidden.length > 0 && <HiddenCards strangers={hidden} />}
			{listed.length + friends.length === 0 && (
				<EmptyState
					icon={Radar}
					title={t`Nobody to wave at yet`}
					detail={t`People show up here when they are within Bluetooth range and have listed themselves.`}
				>
					<Button
						variant="secondary"
						label={t`Pass the app on`}
						onPress={() => router.push("/me/pass-on")}
					/>
				</EmptyState>
			)}
			{outOfSight.length > 0 && (
				<SectionNote>
					{plural(
						{ count: outOfSight.length },
						{
							one: "# earlier wave can still be accepted, for up to a day.",
							other: "# earlier waves can still be accepted, for up to a day.",
						},
					)}
				</SectionNote>
			)}
			<GuardedRows order={String(rows.length)}>{children}</GuardedRows>
		</>
	);
}

function ContactInRange({
	contact,
	above,
}: {
	contact: Contact;
	above: string;
}): ReactElement {
	return (
		<PersonRow
			avatar={contact.avatar}
			name={contact.name}
			mark={contact.verified && <Icon icon={Lock} size={15} ink="verified" />}
			detail={contact.verified ? t`Verified` : t`Not verified`}
			above={above}
			onOpen={() => router.push(`/chat/${contact.id}`)}
		/>
	);
}
