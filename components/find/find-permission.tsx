import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { setFindAllowed } from "@/src/actions/contacts";
import { setTestRing } from "@/src/actions/find";
import { mayFindMe } from "@/src/rules/find";
import type { Contact } from "@/src/stores/contacts";
import { UnfindableWarning } from "./unfindable-warning";

export function FindPermission({
	contact,
}: {
	contact: Contact;
}): ReactElement {
	const phone = usePhone();
	const allow = useAction(setFindAllowed);
	const notifications = usePermission("notifications");
	const testing = useWatch(phone.testRing);
	const allowed = mayFindMe(contact);
	const possible = mayFindMe({ ...contact, findAllowed: true });

	async function change(on: boolean): Promise<void> {
		if ((await allow.run(contact.id, on)).ok && on) await notifications.ask();
	}

	return (
		<Column gap="sm">
			<Section
				label={t`Find`}
				note={t`They can see roughly how near you are and ring your phone, but get your position only if you send it. You are told each time, and can stop it.`}
			>
				<SwitchRow
					icon={UserRoundSearch}
					title={t`Allow to find me`}
					detail={
						possible
							? undefined
							: t`Only for a verified contact who isn't blocked or revoked`
					}
					value={allowed}
					disabled={!possible}
					onChange={change}
				/>
				{allowed && (
					<ListRow
						icon={testing ? BellOff : BellRing}
						title={testing ? t`End the test ring` : t`Test the ring`}
						trailing={null}
						onPress={() => phone.call(setTestRing, !testing)}
					/>
				)}
			</Section>
			{allowed && <UnfindableWarning />}
		</Column>
	);
}
