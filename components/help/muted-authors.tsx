import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { setAuthorMuted } from "@/src/actions/posts";
import { listMutedAuthors } from "@/src/stores/public-area";

export function MutedAuthors(): ReactElement {
	const muted = useQuery(listMutedAuthors);
	const { run } = useAction(setAuthorMuted);
	return (
		<Screen title={t`Muted in Help`} scroll={false}>
			<CardList
				data={muted}
				renderItem={({ item }) => (
					<ListRow
						card
						title={item.name}
						leading={<Avatar avatar={item.avatar} />}
						detail={
							<Row>
								<Button
									compact
									variant="secondary"
									label={t({
										message: "Unmute",
										context: "an author of posts",
									})}
									spokenLabel={t`Unmute ${{ name: item.name }}`}
									onPress={() => run(item, false)}
								/>
							</Row>
						}
					/>
				)}
				ListEmptyComponent={
					muted && (
						<EmptyState
							icon={BellOff}
							title={t`Nobody is muted`}
							detail={t`You can mute someone from the menu on their post. They aren't told.`}
						/>
					)
				}
			/>
		</Screen>
	);
}
