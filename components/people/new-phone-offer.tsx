import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useMemo } from "react";
import { ListRow } from "@/components/ui/list-row";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Section } from "@/components/ui/section";
import { useQuery } from "@/hooks/useQuery";
import { findTwins, mayReplace } from "@/src/rules/new-phone";
import { listPhoneOwners } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

/** Points out two verified contacts with one name. Otherwise it asks whether this is an earlier contact's new phone. */
export function NewPhoneOffer({
	contactId,
	namesakeOnly,
}: {
	contactId: string;
	namesakeOnly?: boolean;
}): ReactElement | null {
	const owners = useQuery(listPhoneOwners);
	const contact = owners?.find(({ id }) => id === contactId);
	const twins = useMemo(
		() => owners && contact && findTwins(contact, owners),
		[owners, contact],
	);
	if (twins)
		return (
			<NoticeStrip
				tone="caution"
				icon={Smartphone}
				text={t`You have two verified contacts called ${{ name: isolated(twins.newer.name) }}.`}
				action={t`Is one a new phone?`}
				onPress={() => router.push(`/new-phone/${twins.newer.id}`)}
			/>
		);
	if (
		namesakeOnly ||
		!contact ||
		!owners?.some((older) => mayReplace(contact, older))
	)
		return null;
	return (
		<Section>
			<ListRow
				icon={Smartphone}
				title={t`Is this a contact's new phone?`}
				detail={t`Keep one chat, and stop trusting the old phone.`}
				onPress={() => router.push(`/new-phone/${contactId}`)}
			/>
		</Section>
	);
}
