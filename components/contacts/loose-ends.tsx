import { t } from "@lingui/core/macro";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Trash from "lucide-react-native/icons/trash";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useAllowFind } from "@/components/find/useAllowFind";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { openMenu } from "@/components/ui/menu";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Text } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { dismissFindAsk } from "@/src/actions/find-asks";
import { removeUnfinished } from "@/src/actions/introduction";
import { standInAvatar } from "@/src/rules/alias";
import type { Person } from "@/src/stores/contacts";
import { listFindAskers } from "@/src/stores/find-asks";
import { listUnfinishedPeople } from "@/src/stores/unfinished-pairs";
import { whatFindAllows } from "@/src/text/find-asks";
import { isolated } from "@/src/text/people";

/** Above the contacts: who asks to be allowed Find, and whom Add in person did not finish adding. */
export function LooseEnds(): ReactElement {
	const askers = useFocusedQuery(listFindAskers);
	const unfinished = useFocusedQuery(listUnfinishedPeople);
	return (
		<Column gap="sm">
			{askers?.map((person) => (
				<FindAskStrip key={person.id} person={person} />
			))}
			{unfinished?.map((person) => (
				<UnfinishedRow key={person.id} {...person} />
			))}
		</Column>
	);
}

function FindAskStrip({ person }: { person: Person }): ReactElement {
	const allow = useAllowFind();
	const dismissing = useAction(dismissFindAsk);
	const title = t`${{ name: isolated(person.name) }} asks you to allow Find`;

	function answer(): void {
		openMenu({
			title,
			message: whatFindAllows(),
			items: [
				{
					label: t`Allow to find me`,
					icon: UserRoundSearch,
					onPress: () => allow(person.id, true),
				},
				{
					label: t`Dismiss their request`,
					detail: t`They aren't told, and can't ask again.`,
					icon: X,
					onPress: () => dismissing.run(person.id),
				},
			],
		});
	}

	return <NoticeStrip icon={UserRoundSearch} text={title} onPress={answer} />;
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
			title: t({ message: `Remove ${name}?`, context: "a contact" }),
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
			detail={
				<>
					<Row>
						<Badge label={t`Not finished`} tone="caution" icon={CircleDashed} />
					</Row>
					<Text
						variant="caption"
						ink="muted"
					>{t`If this stays when you meet, add each other again.`}</Text>
				</>
			}
			trailing={
				<IconButton icon={Trash} label={t`Remove ${name}`} onPress={remove} />
			}
		/>
	);
}
