import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { AuthorLine } from "@/components/posts/author-line";
import { PublicLabel } from "@/components/posts/public-label";
import { StatementBody } from "@/components/posts/statement-body";
import { Button } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { hideSos } from "@/src/actions/sos";
import { listSos, type Sos } from "@/src/stores/sos";
import { OwnSosCard } from "./own-sos-card";
import { StatusLine, toneOf } from "./status-line";

const FIRST_PAGE = 3;
const PAGE = 20;
const SCREENFUL = 5;

function SosCard({ sos }: { sos: Sos }): ReactElement {
	const { id, revision, status } = sos;
	const hiding = useAction(hideSos);
	return (
		<Card testID="sos" tone={toneOf(status)}>
			<AuthorLine
				statement={sos}
				evidence={{
					id: `${id}/${revision}`,
					type: "sos",
					heading: status,
				}}
				hide={{
					label: t`Hide this status`,
					detail: t`A newer one will still show.`,
					onPress: () => hiding.run(id),
				}}
			/>
			<StatusLine status={status} />
			{status === "withdrawn" && (
				<Text variant="detail">{t`They may still need help. Ask them.`}</Text>
			)}
			<StatementBody statement={sos} source="sos" />
			{sos.audience === "everyone" ? (
				<PublicLabel />
			) : (
				<Text variant="caption" ink="muted">
					{t`Sent privately to their verified contacts.`}
				</Text>
			)}
		</Card>
	);
}

interface SosListProps {
	/** Further rows, each with a key. */
	below?: ReactElement[];
	onEndReached?(): void;
}

/** Lists the user's own SOS and every contact's. Strangers' are shown a page at a time. */
export function SosList({
	below = [],
	onEndReached,
}: SosListProps): ReactElement {
	const statuses = useFocusedQuery(listSos) ?? [];
	const [limit, setLimit] = useState(FIRST_PAGE);
	const folded = new Set(
		statuses.filter(({ fromContact }) => !fromContact).slice(limit),
	);
	const cards = statuses
		.filter((sos) => !folded.has(sos))
		.map((sos) => <SosCard key={sos.id} sos={sos} />);
	const more = (
		<Button
			key="more"
			compact
			variant="dangerSoft"
			label={t`Show more SOS (${{ count: folded.size }})`}
			onPress={() => setLimit(limit + PAGE)}
		/>
	);
	return (
		<CardList
			data={cards.concat(folded.size > 0 ? more : [], below)}
			renderItem={({ item }) => item}
			onEndReached={onEndReached}
			initialNumToRender={SCREENFUL}
			ListHeaderComponent={OwnSosCard}
		/>
	);
}
