import { t } from "@lingui/core/macro";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Emblem, Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useCramped } from "@/hooks/useRoom";
import { Page } from "../page";
import type { StepProps } from "./steps";

export function WelcomePage({ next }: StepProps): ReactElement {
	const cramped = useCramped();
	const purpose = t`Message, find and help the people around you. It goes from phone to phone, with no account.`;
	const warning = {
		title: t`Not an emergency service`,
		words: t`Messages can come late, or not at all. In danger, call your local emergency number first.`,
	};
	const button = <Button label={t`I understand`} onPress={next} />;
	// With room for only one of the two, the warning is the one in view.
	if (cramped)
		return (
			<Page {...warning} buttons={button}>
				<Text centered>{purpose}</Text>
			</Page>
		);
	return (
		<Page
			picture={<Emblem icon={MessagesSquare} />}
			tall
			title={t`Chat with no internet`}
			words={purpose}
			buttons={button}
		>
			<Card tone="caution">
				<Row>
					<Icon icon={Siren} ink="caution" />
					<Column grow>
						<Text role="heading" aria-level={2} variant="strong" ink="caution">
							{warning.title}
						</Text>
					</Column>
				</Row>
				<Text variant="detail">{warning.words}</Text>
			</Card>
		</Page>
	);
}
