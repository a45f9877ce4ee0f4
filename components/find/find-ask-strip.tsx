import { t } from "@lingui/core/macro";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { dismissFindAsk } from "@/src/actions/find-asks";
import type { Person } from "@/src/stores/contacts";
import { getFindAsk } from "@/src/stores/find-asks";
import { isolated } from "@/src/text/people";

/** Says that this contact asked to be allowed Find. Only the switch beside it can allow that. */
export function FindAskStrip({
	person,
}: {
	person: Person;
}): ReactElement | null {
	const ask = useQuery(getFindAsk, person.id, "them");
	const dismissing = useAction(dismissFindAsk);
	if (ask !== "waiting") return null;
	return (
		<NoticeStrip
			icon={UserRoundSearch}
			text={t`${{ name: isolated(person.name) }} asks you to allow Find. It's your choice, and they can't ask again.`}
			action={t`Dismiss`}
			onPress={() => dismissing.run(person.id)}
		/>
	);
}
