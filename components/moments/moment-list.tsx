import { t } from "@lingui/core/macro";
import Hourglass from "lucide-react-native/icons/hourglass";
import { type ReactElement, useEffect } from "react";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { markMomentsRead } from "@/src/actions/moments";
import { countNewMoments, listMoments } from "@/src/stores/moments";
import { MomentCard } from "./moment-card";

export function MomentList(): ReactElement {
	const phone = usePhone();
	const moments = useQuery(listMoments);
	const unread = useQuery(countNewMoments);
	const looking = useScreenVisible();
	useEffect(() => {
		if (looking && unread) phone.call(markMomentsRead);
	}, [looking, unread, phone]);
	return (
		<CardList
			data={moments}
			renderItem={({ item }) => <MomentCard moment={item} />}
			ListEmptyComponent={
				moments && (
					<EmptyState
						icon={Hourglass}
						title={t`No moments`}
						detail={t`A moment is a few words for the contacts you choose. It's gone after 24 hours.`}
					/>
				)
			}
		/>
	);
}
