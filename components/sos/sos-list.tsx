import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { AnswerButton } from "@/components/posts/answer-button";
import { AuthorLine } from "@/components/posts/author-line";
import { PublicMark } from "@/components/posts/public-label";
import {
	StatementCard,
	WordsAndPlace,
} from "@/components/posts/statement-body";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { useTimeSince } from "@/hooks/useLifetime";
import { hideSos } from "@/src/actions/sos";
import { isEmergency } from "@/src/rules/sos";
import { listSos, type Sos } from "@/src/stores/sos";
import { formatAgo } from "@/src/text/format";
import { OwnSosCard } from "./own-sos-card";
import { SosButtons, useSosActions } from "./sos-actions";
import { PositionAge, StatusLine, toneOf } from "./status-line";

const FIRST_PAGE = 3;
const PAGE = 20;
const SCREENFUL = 5;

function SosCard({ sos }: { sos: Sos }): ReactElement {
	const { id, revision, status } = sos;
	const hiding = useAction(hideSos);
	const actions = useSosActions(sos);
	return (
		<StatementCard testID="sos" tone={toneOf(status)}>
			<AuthorLine
				statement={sos}
				ago={formatAgo(useTimeSince(sos.writtenAt))}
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
			<WordsAndPlace text={sos.text} place={sos.place} />
			{sos.hasPoint && <PositionAge takenAt={sos.pointTakenAt} />}
			{status !== "safe" && (
				<SosButtons actions={actions}>
					{sos.verifiedName === null && <AnswerButton statement={sos} />}
				</SosButtons>
			)}
			{sos.audience === "everyone" ? (
				<PublicMark />
			) : (
				<Text variant="caption" ink="muted">
					{t`Sent privately to their verified contacts.`}
				</Text>
			)}
		</StatementCard>
	);
}

interface SosListProps {
	/** Further rows, each with a key. */
	below?: ReactElement[];
	onEndReached?(): void;
}

/** Lists other people's SOS, then the user's own, then those that have ended. Strangers' are shown a page at a time. */
export function SosList({
	below = [],
	onEndReached,
}: SosListProps): ReactElement {
	const statuses = useFocusedQuery(listSos) ?? [];
	const [limit, setLimit] = useState(FIRST_PAGE);
	const folded = new Set(
		statuses.filter(({ fromContact }) => !fromContact).slice(limit),
	);
	const cards = (urgent: boolean): ReactElement[] =>
		statuses
			.filter((sos) => !folded.has(sos) && isEmergency(sos.status) === urgent)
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
			data={cards(true).concat(
				folded.size > 0 ? more : [],
				<OwnSosCard key="own" />,
				cards(false),
				below,
			)}
			renderItem={({ item }) => item}
			onEndReached={onEndReached}
			initialNumToRender={SCREENFUL}
		/>
	);
}
