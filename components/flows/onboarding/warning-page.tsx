import { t } from "@lingui/core/macro";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Page } from "../page";
import type { StepProps } from "./steps";

export function WarningPage({ next }: StepProps): ReactElement {
	return (
		<Page
			picture={<Emblem icon={Siren} tone="caution" />}
			title={t`Not an emergency service`}
			words={t`Messages hop between nearby phones, with no internet or account. They can come late, or not at all.`}
			buttons={<Button label={t`I understand`} onPress={next} />}
		>
			<Text variant="strong" centered>
				{t`In danger, call your local emergency number first.`}
			</Text>
		</Page>
	);
}
