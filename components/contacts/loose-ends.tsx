import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { removeUnfinished } from "@/src/actions/introduction";
import { standInAvatar } from "@/src/rules/alias";
import { listFindAskers } from "@/src/stores/find-asks";
import { listUnfinishedPeople } from "@/src/stores/unfinished-pairs";
import { isolated } from "@/src/text/people";

/** Above the contacts: who asks to be allowed Find, and whom Add in person did not finish adding. */
export function LooseEnds(): ReactElement {
	const askers = useFocusedQuery(listFindAskers);
	const unfinished = useFocusedQuery(listUnfinishedPeople);
	return (
		<Column gap="sm">
			{askers?.map(({ id, name }) => (
				<NoticeStrip
					key={id}
					icon={UserRoundSearch}
					text={t`${{ name: isolated(name) }} asks you to allow Find.`}
					onPress={() => router.push(`/contact/${id}`)}
				/>
			))}
			{unfinished?.map((person) => (
				<UnfinishedRow key={person.id} {...person} />
			))}
		</Column>
	);
}

function UnfinishedRow({
	id,
	nickname,
}: {
	id: string;
	nickname: string;
}): ReactElement {
	const name = isolated(nickname);
	const removing = useAction(removeUnfinished);

	async function remove(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Remove ${name}?`,
			message: t`Their phone may still list you, but nothing that they send will reach you.`,
			action: t`Remove`,
			danger: true,
		});
		if (agreed) await removing.run(id);
	}

	return (
		<ListRow
			card
			title={nickname}
			leading={<Avatar avatar={standInAvatar(id)} />}
			detail={t`Not finished. If this stays when you meet, add each other again.`}
			trailing={
				<IconButton icon={Trash} label={t`Remove ${name}`} onPress={remove} />
			}
		/>
	);
}
