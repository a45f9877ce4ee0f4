import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { CheckName, Outcome } from "@/src/api/self-check";
import { CHECK_WORDS, OBSTACLE_ADVICE } from "./words";

interface CheckRowProps {
	name: CheckName;
	outcome: Outcome | undefined;
	children?: ReactNode;
}

export function CheckRow({
	name,
	outcome,
	children,
}: CheckRowProps): ReactElement {
	const { title, advice } = CHECK_WORDS[name]();
	return (
		<ListRow
			title={title}
			testID={`check-${name}`}
			detail={
				<Column gap="xs">
					{outcome && <Verdict outcome={outcome} advice={advice} />}
					{children}
				</Column>
			}
		/>
	);
}

function Verdict({
	outcome,
	advice,
}: {
	outcome: Outcome;
	advice: string;
}): ReactElement {
	switch (outcome.status) {
		case "running":
			return <Badge label={t`Checking…`} />;
		case "passed":
			return (
				<Badge
					tone="verified"
					label={t({ message: "Works", comment: "A check has passed" })}
				/>
			);
		case "failed":
			return (
				<>
					<Badge tone="danger" label={t`Doesn't work`} />
					<Text variant="detail">{advice}</Text>
					<Text variant="caption" ink="muted" numberOfLines={4}>
						{outcome.detail}
					</Text>
				</>
			);
		default:
			return (
				<>
					<Badge tone="caution" label={t`Couldn't check`} />
					<Text variant="detail">{OBSTACLE_ADVICE[outcome.status]()}</Text>
				</>
			);
	}
}
