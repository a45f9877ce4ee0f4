import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Radar from "lucide-react-native/icons/radar";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel, SectionNote } from "@/components/ui/section";
import { useContactsInRange } from "@/hooks/useInRange";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { isHidden } from "@/src/api/people";
import type { Contact } from "@/src/stores/contacts";
import { listHiddenCards } from "@/src/stores/hidden-cards";
import { listSentWaves, listWaves } from "@/src/stores/waves";
import { HiddenCards } from "./hidden-cards";
import { StrangerCard } from "./stranger-card";

export function PeopleInRange(): ReactElement | null {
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
	const outOfSight = sent.filter(
		(wave) =>
			wave.handedOver &&
			wave.discoveryId &&
			!phones.some((phone) => phone.discoveryId === wave.discoveryId),
	);
	return (
		<>
			{strangers.length > 0 && (
				<Column gap="sm">
					<SectionLabel>{t`People in range`}</SectionLabel>
					{strangers.map((stranger) => (
						<StrangerCard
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
					<SectionNote>
						{t`A wave shares your nickname and offers a chat. It starts only if they accept.`}
					</SectionNote>
				</Column>
			)}
			{friends.length > 0 && (
				<Column gap="sm">
					<SectionLabel>{t`Contacts in range`}</SectionLabel>
					{friends.map((contact) => (
						<ContactInRange key={contact.id} contact={contact} />
					))}
				</Column>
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
		</>
	);
}

function ContactInRange({ contact }: { contact: Contact }): ReactElement {
	return (
		<ListRow
			card
			leading={<Avatar avatar={contact.avatar} />}
			title={contact.name}
			mark={contact.verified && <Icon icon={Lock} size={15} ink="verified" />}
			detail={contact.verified ? t`Verified` : t`Not verified`}
			trailing={<Icon icon={MessageCircle} ink="muted" />}
			onPress={() => router.push(`/chat/${contact.id}`)}
		/>
	);
}
