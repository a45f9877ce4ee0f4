import { t } from "@lingui/core/macro";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SosList } from "@/components/sos/sos-list";
import { ChoicePills } from "@/components/ui/choice";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { usePaging } from "@/hooks/usePaging";
import { type PostType, WRITTEN_TYPES } from "@/src/rules/posts";
import { listFeed } from "@/src/stores/posts";
import { SPACE } from "@/theme";
import { PostCard } from "./post-card";
import { optionsFor } from "./post-types";

export function Feed(): ReactElement {
	const [filter, setFilter] = useState<PostType | "all">("all");
	const { limit, loadMore } = usePaging();
	const posts = useFocusedQuery(listFeed, filter, limit);
	const heading = (
		<Column key="heading">
			{(filter !== "all" || posts?.length !== 0) && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					style={styles.filters}
					contentContainerStyle={styles.pills}
				>
					<ChoicePills<PostType | "all">
						label={t({ message: "Show", context: "filter of posts" })}
						options={[
							{
								value: "all",
								label: t({ message: "All", comment: "All posts" }),
							},
							...optionsFor([...WRITTEN_TYPES, "walkie"]),
						]}
						value={filter}
						onChange={setFilter}
					/>
				</ScrollView>
			)}
			{posts?.length === 0 && (
				<EmptyState
					icon={LifeBuoy}
					title={
						filter === "all" ? t`No posts nearby` : t`No posts of this type`
					}
					detail={t`Ask for what you need, or offer what you have.`}
				/>
			)}
		</Column>
	);
	const cards = posts?.map((post) => <PostCard key={post.id} post={post} />);
	return (
		<SosList
			below={[heading, ...(cards ?? [])]}
			onEndReached={() => loadMore(posts)}
		/>
	);
}

const styles = StyleSheet.create({
	// Out to the screen's edges, where a pill that is cut off shows that the line scrolls.
	filters: { flexGrow: 0, marginHorizontal: -SPACE.lg },
	pills: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});
