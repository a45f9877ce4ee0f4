import { t } from "@lingui/core/macro";
import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";
import { BlockedCard } from "@/components/safety/blocked-card";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { listBlocked } from "@/src/stores/blocks";

export default function BlockedRoute(): ReactElement {
	const blocked = useQuery(listBlocked);
	return (
		<Screen title={t`Blocked people`} scroll={false}>
			{blocked && (
				<CardList
					data={blocked}
					renderItem={({ item }) => <BlockedCard person={item} />}
					ListEmptyComponent={
						<EmptyState
							icon={Ban}
							title={t`Nobody is blocked`}
							detail={t`You can block someone from their chat or their contact page. They aren't told.`}
						/>
					}
				/>
			)}
		</Screen>
	);
}
