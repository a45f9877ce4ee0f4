import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import MapPin from "lucide-react-native/icons/map-pin";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { setTestRing } from "@/src/actions/find";
import { dismissFindAsk } from "@/src/actions/find-asks";
import { mayFindMe } from "@/src/rules/find";
import type { Contact } from "@/src/stores/contacts";
import { getFindAsk } from "@/src/stores/find-asks";
import { whatFindAllows } from "@/src/text/find-asks";
import { FindThemRow } from "./find-them-row";
import { UnfindableWarning } from "./unfindable-warning";
import { useAllowFind } from "./useAllowFind";

/** Find in both directions: whether the user can find this contact, and whether they may find the user. */
export function FindPermission({
	contact,
}: {
	contact: Contact;
}): ReactElement {
	const phone = usePhone();
	const allow = useAllowFind();
	const location = usePermission("location");
	const testing = useWatch(phone.testRing);
	const allowed = mayFindMe(contact);
	const asked = useQuery(getFindAsk, contact.id, "them") === "waiting";
	const dismissing = useAction(dismissFindAsk);
	const possible = mayFindMe({ ...contact, findAllowed: true });
	const request = asked ? t`They asked for this. It's your choice.` : undefined;

	return (
		<Column gap="sm">
			<Section label={t`Find`} note={whatFindAllows()}>
				<FindThemRow contact={contact} />
				<SwitchRow
					icon={UserRoundSearch}
					title={t`Allow to find me`}
					detail={
						possible
							? request
							: t`Only for a verified contact who isn't blocked or revoked`
					}
					value={allowed}
					disabled={!possible}
					onChange={(on) => allow(contact.id, on)}
				/>
				{asked && (
					<ListRow
						icon={X}
						title={t`Dismiss their request`}
						detail={t`They aren't told, and can't ask again.`}
						trailing={null}
						onPress={() => dismissing.run(contact.id)}
					/>
				)}
				{allowed && (
					<ListRow
						icon={testing ? BellOff : BellRing}
						title={testing ? t`End the test ring` : t`Test the ring`}
						trailing={null}
						onPress={() => phone.call(setTestRing, !testing)}
					/>
				)}
				{allowed && location.status !== "granted" && (
					<ListRow
						icon={MapPin}
						title={t`Allow location`}
						detail={t`So that you can send your position in one tap`}
						onPress={location.ask}
					/>
				)}
			</Section>
			{allowed && <UnfindableWarning />}
		</Column>
	);
}
