import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { useDates } from "@/hooks/useDates";
import { useQuery } from "@/hooks/useQuery";
import { listReports } from "@/src/stores/reports";
import { reportKindText } from "@/src/text/reports";

export function SavedReports(): ReactElement {
	const reports = useQuery(listReports);
	const { day } = useDates();
	return (
		<Screen
			title={t`Reports`}
			subtitle={t`Kept only on this phone`}
			scroll={false}
		>
			{reports && (
				<CardList
					data={reports}
					keyExtractor={({ id }) => String(id)}
					renderItem={({ item }) => (
						<ListRow
							card
							title={item.label ?? item.name}
							leading={<Avatar avatar={item.avatar} />}
							detail={`${reportKindText(item.kind)} · ${day(item.createdOn)}`}
							onPress={() => router.push(`/me/reports/${item.id}`)}
						/>
					)}
					ListEmptyComponent={
						<EmptyState
							icon={Flag}
							title={t`No reports`}
							detail={t`If someone treats you badly, choose Report in their chat to keep a record of it here.`}
						/>
					}
				/>
			)}
		</Screen>
	);
}
