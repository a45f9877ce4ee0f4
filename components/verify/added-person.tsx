import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ShieldQuestion from "lucide-react-native/icons/shield-question-mark";
import type { ReactElement } from "react";
import { FindThemRow } from "@/components/find/find-them-row";
import { useAllowFind } from "@/components/find/useAllowFind";
import { useNamesake } from "@/components/people/namesake-warning";
import { NewPhoneOffer } from "@/components/people/new-phone-offer";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useQuery } from "@/hooks/useQuery";
import { mayFindMe } from "@/src/rules/find";
import { findNamesake } from "@/src/rules/look-alike";
import type { Contact } from "@/src/stores/contacts";
import { getFindAsk } from "@/src/stores/find-asks";

/** One of several people who were added at once, with Find in both directions. */
export function AddedPerson({
	contact,
	others,
	someoneMissing,
}: {
	contact: Contact;
	others: readonly Contact[];
	someoneMissing: boolean;
}): ReactElement {
	const allow = useAllowFind();
	const allowed = mayFindMe(contact);
	const asks = useQuery(getFindAsk, contact.id, "them") === "waiting";
	const namesake = useNamesake(contact);
	const whileOff = asks ? t`Asks you to allow Find` : t`Can't find you`;
	return (
		<>
			<Section>
				<SwitchRow
					leading={<Avatar avatar={contact.avatar} size={40} />}
					title={contact.name}
					detail={allowed ? t`Can find you` : whileOff}
					value={allowed}
					onChange={(on) => allow(contact.id, on)}
				/>
				{/* The shared words prove who was there, but not which of them sent which name. */}
				{(namesake !== undefined || someoneMissing) && (
					<ListRow
						leading={<Icon icon={ShieldQuestion} ink="caution" />}
						title={
							namesake ? t`Someone else has this name` : t`Check who this is`
						}
						detail={t`Compare your own six words before you allow Find.`}
						onPress={() => router.push(`/verify/${contact.id}`)}
					/>
				)}
				<FindThemRow contact={contact} />
			</Section>
			{/* Someone could have taken the name of the person who is missing. */}
			{!someoneMissing && !findNamesake(others, contact.nickname) && (
				<NewPhoneOffer contactId={contact.id} namesakeOnly />
			)}
		</>
	);
}
