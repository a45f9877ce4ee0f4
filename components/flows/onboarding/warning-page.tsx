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
			title="Not an emergency service"
			words="Messages hop between nearby phones, with no internet or account. They can come late, or not at all."
			buttons={<Button label="I understand" onPress={next} />}
		>
			<Text variant="strong" centered>
				In danger, call your local emergency number first.
			</Text>
		</Page>
	);
}
