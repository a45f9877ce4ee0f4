import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { ChoicePills } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { SectionLabel } from "@/components/ui/section";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { chooseAppearance } from "@/src/actions/settings";

export function AppearanceChoice(): ReactElement {
	const { appearance } = useWatch(usePhone().settings);
	const choose = useAction(chooseAppearance);
	return (
		<Column gap="sm">
			<SectionLabel>{t`Appearance`}</SectionLabel>
			<ChoicePills
				label={t`Appearance`}
				options={[
					{
						value: "system",
						label: t({ message: "System", context: "appearance" }),
					},
					{
						value: "light",
						label: t({ message: "Light", context: "appearance" }),
					},
					{
						value: "dark",
						label: t({ message: "Dark", context: "appearance" }),
					},
				]}
				value={appearance}
				onChange={choose.run}
			/>
		</Column>
	);
}
