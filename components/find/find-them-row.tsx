import { t } from "@lingui/core/macro";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useAction } from "@/hooks/useAction";
import { useInRange } from "@/hooks/useInRange";
import { useQuery } from "@/hooks/useQuery";
import { askToAllowFind } from "@/src/actions/find-asks";
import { type FindObstacle, findObstacle } from "@/src/rules/find";
import type { Contact } from "@/src/stores/contacts";
import { type FindAskState, getFindAsk } from "@/src/stores/find-asks";
import { isolated } from "@/src/text/people";

const REASONS: Record<FindObstacle | FindAskState, () => string> = {
	unrecognised: () => t`Your phones are strangers to each other.`,
	unverified: () => t`Verify each other first.`,
	unverifiedByThem: () => t`They need to verify you first.`,
	notAllowed: () =>
		t`They haven't allowed it. You can ask when you are together.`,
	sending: () => t`Asking…`,
	waiting: () => t`You asked. They can answer in Contacts.`,
	closed: () => t`They haven't allowed it.`,
};

/** Whether the user can find this contact, and the one chance to ask. A row of a Section. */
export function FindThemRow({ contact }: { contact: Contact }): ReactElement {
	const name = isolated(contact.name);
	const obstacle = findObstacle(contact);
	const ask = useQuery(getFindAsk, contact.id, "me");
	const inRange = useInRange(contact.id);
	const asking = useAction(askToAllowFind);
	if (!obstacle)
		return (
			<ListRow
				leading={<Icon icon={CircleCheck} ink="verified" />}
				title={t`You can find ${name}`}
			/>
		);
	const unfinished = <Icon icon={CircleDashed} ink="muted" />;
	if (obstacle === "notAllowed" && ask === null && inRange)
		return (
			<ListRow
				leading={unfinished}
				title={t`Ask to allow Find`}
				detail={t`You can't find ${name} yet`}
				onPress={() => asking.run(contact.id)}
			/>
		);
	return (
		<ListRow
			leading={unfinished}
			title={t`You can't find ${name}`}
			detail={REASONS[(obstacle === "notAllowed" && ask) || obstacle]()}
		/>
	);
}
