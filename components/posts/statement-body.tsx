import { t } from "@lingui/core/macro";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { openGuidance } from "@/components/guidance/open-guidance";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { UserText } from "@/components/ui/text";
import { withFewBreaks } from "@/src/rules/posts";
import type { PointSource } from "@/src/stores/points";
import type { Statement } from "@/src/stores/posts";

export function WordsAndPlace({
	text,
	place,
}: Pick<Statement, "text" | "place">): ReactElement {
	return (
		<>
			{text !== "" && <UserText selectable>{withFewBreaks(text)}</UserText>}
			{place !== "" && (
				<Row>
					<Icon icon={MapPin} size={18} label={t`Meeting point`} />
					<Column grow>
						<UserText variant="detail">{withFewBreaks(place, 0)}</UserText>
					</Column>
				</Row>
			)}
		</>
	);
}

/**
 * The text, place and guidance button of a post or an SOS. It uses no GPS until
 * guidance is opened.
 */
export function StatementBody({
	statement,
	source,
}: {
	statement: Statement;
	source: PointSource;
}): ReactElement {
	return (
		<>
			<WordsAndPlace text={statement.text} place={statement.place} />
			{statement.hasPoint && (
				<Button
					compact
					variant="secondary"
					icon={Navigation}
					label={t`Guide me there`}
					onPress={() => openGuidance(source, statement.id)}
				/>
			)}
		</>
	);
}
