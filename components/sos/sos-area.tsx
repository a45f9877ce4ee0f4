import { type ReactElement, useState } from "react";
import { AuthorLine } from "@/components/help/author-line";
import { PublicLabel } from "@/components/help/public-label";
import { StatementBody } from "@/components/help/statement-body";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { hideSos } from "@/src/actions/sos";
import { SOS_WORDS } from "@/src/rules/sos";
import { listSos, type Sos } from "@/src/stores/sos";
import { OwnSosCard } from "./own-sos-card";
import { StatusLine, toneOf } from "./status-line";

const FIRST_PAGE = 3;
const PAGE = 20;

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
					heading: `SOS: ${SOS_WORDS[status]}`,
				}}
				hide={{
					label: "Hide this status",
					detail: "A newer one will still show.",
					onPress: () => hiding.run(id),
				}}
			/>
			<StatusLine status={status} />
			{status === "withdrawn" && (
				<Text variant="detail">They may still need help. Ask them.</Text>
			)}
			<StatementBody statement={sos} source="sos" />
			{sos.audience === "everyone" ? (
				<PublicLabel />
			) : (
				<Text variant="caption" ink="muted">
					Sent privately to their verified contacts.
				</Text>
			)}
		</Card>
	);
}

export function SosArea(): ReactElement {
	const statuses = useFocusedQuery(listSos) ?? [];
	const [room, setRoom] = useState(FIRST_PAGE);
	const folded = statuses.filter(({ fromContact }) => !fromContact).slice(room);
	return (
		<Column gap="sm">
			<OwnSosCard />
			{statuses
				.filter((sos) => !folded.includes(sos))
				.map((sos) => (
					<SosCard key={sos.id} sos={sos} />
				))}
			{folded.length > 0 && (
				<Button
					compact
					variant="dangerSoft"
					label={`Show more SOS (${folded.length})`}
					onPress={() => setRoom(room + PAGE)}
				/>
			)}
		</Column>
	);
}
