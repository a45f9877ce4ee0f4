import { t } from "@lingui/core/macro";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import { PostCard } from "@/components/help/post-card";
import { WalkieButton } from "@/components/media/walkie-button";
import { PublicLabel, PublicReach } from "@/components/posts/public-label";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { publishClip } from "@/src/actions/posts";
import { listFeed } from "@/src/stores/posts";

const LATEST = 30;

export default function PublicWalkieRoute(): ReactElement {
	const phone = usePhone();
	const clips = useQuery(listFeed, "walkie", LATEST);
	return (
		<Screen
			title={t`Public walkie-talkie`}
			scroll={false}
			footer={
				<>
					<PublicLabel />
					<WalkieButton onClip={(clip) => phone.call(publishClip, clip)} />
				</>
			}
		>
			<CardList
				data={clips}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <PostCard post={item} />}
				ListHeaderComponent={PublicReach}
				ListEmptyComponent={
					clips && (
						<EmptyState
							icon={Mic}
							title={t`No clips nearby`}
							detail={t`A clip is recorded, not live, and lasts up to 60 seconds.`}
						/>
					)
				}
			/>
		</Screen>
	);
}
