import { t } from "@lingui/core/macro";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/button";
import { ChoiceList } from "@/components/ui/choice";
import { Screen } from "@/components/ui/screen";
import { SectionNote } from "@/components/ui/section";
import { useInstall } from "@/hooks/useInstall";
import { useLanguage } from "@/hooks/useLanguage";
import { useTask } from "@/hooks/useTask";
import { LANGUAGE_NAMES, LANGUAGES, type Language } from "@/src/text/languages";

/** Only an icon, so that it can be found by someone who cannot read the page. */
export function LanguageButton({ onPress }: { onPress(): void }): ReactElement {
	return (
		<IconButton
			icon={Languages}
			label={t`Language`}
			variant="secondary"
			onPress={onPress}
		/>
	);
}

export function LanguageScreen({ onBack }: { onBack?(): void }): ReactElement {
	const { chosen, ofPhone } = useLanguage();
	const choose = useTask(useInstall().language.choose);
	return (
		<Screen title={t`Language`} onBack={onBack}>
			<SectionNote>
				{t`The translations from English were made by a machine, and no person has reviewed them.`}
			</SectionNote>
			<ChoiceList<Language | "phone">
				label={t`Language`}
				options={[
					{
						value: "phone",
						label: t({ message: "Same as the phone", comment: "A language" }),
						detail: LANGUAGE_NAMES[ofPhone],
					},
					...LANGUAGES.map((value) => ({
						value,
						label: LANGUAGE_NAMES[value],
					})),
				]}
				value={chosen ?? "phone"}
				onChange={(value) => choose.run(value === "phone" ? null : value)}
			/>
		</Screen>
	);
}
