import { t } from "@lingui/core/macro";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { listCredits } from "@/components/me/credits";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Wordmark } from "@/components/wordmark";

export default function CreditsPage(): ReactElement {
	return (
		<Screen title={t`Credits`}>
			<Column centered gap="xs">
				<Wordmark />
				<Text variant="detail" ink="muted">
					{t`Version ${{ version: Constants.expoConfig?.version ?? "" }}`}
				</Text>
			</Column>
			{listCredits().map(({ label, credits }) => (
				<Section key={label} label={label}>
					{credits.map(({ work, terms }) => (
						<ListRow key={work} title={work} detail={terms} />
					))}
				</Section>
			))}
		</Screen>
	);
}
