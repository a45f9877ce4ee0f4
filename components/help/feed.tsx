import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { type ReactElement, useState } from "react";
import { SosArea } from "@/components/sos/sos-area";
import { CardList } from "@/components/ui/card";
import { ChoicePills } from "@/components/ui/choice";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { SectionLabel } from "@/components/ui/section";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { usePaging } from "@/hooks/usePaging";
import { type PostType, WRITTEN_TYPES } from "@/src/rules/posts";
import { listFeed } from "@/src/stores/posts";
import { PostCard } from "./post-card";
import { optionsFor } from "./post-types";

const FILTERS = [
	{ value: "all", label: "All" } as const,
	...optionsFor([...WRITTEN_TYPES, "walkie"]),
];

export function Feed(): ReactElement {
	const [filter, setFilter] = useState<PostType | "all">("all");
	const { limit, readPast } = usePaging();
	const posts = useFocusedQuery(listFeed, filter, limit);
	return (
		<CardList
			data={posts}
			renderItem={({ item }) => <PostCard post={item} />}
			onEndReached={() => readPast(posts)}
			ListHeaderComponent={
				<Column>
					<SosArea />
					<SectionLabel>Posts nearby</SectionLabel>
					{(filter !== "all" || posts?.length !== 0) && (
						<ChoicePills<PostType | "all">
							label="Show"
							perRow={3}
							options={FILTERS}
							value={filter}
							onChange={setFilter}
						/>
					)}
				</Column>
			}
			ListEmptyComponent={
				posts && (
					<EmptyState
						icon={LifeBuoy}
						title={
							filter === "all" ? "No posts nearby" : "No posts of this type"
						}
						detail="Ask for what you need, or offer what you have."
					/>
				)
			}
		/>
	);
}
