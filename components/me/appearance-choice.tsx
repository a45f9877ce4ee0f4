import type { ReactElement } from "react";
import { ChoicePills } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { SectionLabel } from "@/components/ui/section";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { chooseAppearance } from "@/src/actions/settings";

const OPTIONS = [
	{ value: "system", label: "System" },
	{ value: "light", label: "Light" },
	{ value: "dark", label: "Dark" },
] as const;

export function AppearanceChoice(): ReactElement {
	const { appearance } = useWatch(usePhone().settings);
	const choose = useAction(chooseAppearance);
	return (
		<Column gap="sm">
			<SectionLabel>Appearance</SectionLabel>
			<ChoicePills
				label="Appearance"
				options={OPTIONS}
				value={appearance}
				onChange={choose.run}
			/>
		</Column>
	);
}
