import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { openMenu } from "@/components/ui/menu";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { acknowledgeFindChanges } from "@/src/actions/find";
import { listEarlyGrants } from "@/src/stores/find";
import { findChangedNotice } from "@/src/text/find";

/** Tells someone who allowed Find in 0.1.0 what it now shows, until they accept it or turn Find off. */
export function FindChanges(): ReactElement | null {
	const people = useQuery(listEarlyGrants) ?? [];
	const acknowledge = useAction(acknowledgeFindChanges);
	if (people.length === 0) return null;
	const { title, body } = findChangedNotice();

	function explain(): void {
		openMenu({
			title,
			message: body,
			items: [
				{ label: t`Keep Find on`, icon: Check, onPress: acknowledge.run },
				...people.map(({ id, name }) => ({
					label: name,
					detail: t`May find you. Tap to change.`,
					icon: CircleUserRound,
					onPress: () => router.push(`/contact/${id}`),
				})),
			],
		});
	}

	return (
		<NoticeStrip
			icon={UserRoundSearch}
			text={title}
			action={t`See how`}
			onPress={explain}
		/>
	);
}
