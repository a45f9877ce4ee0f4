import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { ChoiceList } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { SectionLabel, SectionNote } from "@/components/ui/section";
import { ADULT_AGE } from "@/src/rules/age";
import {
	type FieldAudience,
	obstacleToPublic,
	type ProfileField,
} from "@/src/rules/profile";
import { refusalText } from "@/src/text/refusal";
import { AUDIENCES } from "../fields";
import { useCircumstances } from "../useCircumstances";

const PRIVATE: FieldAudience[] = ["nobody", "verified", "contacts"];

interface AudienceChoiceProps {
	field: ProfileField;
	value: FieldAudience;
	onChange(audience: FieldAudience): void;
}

export function AudienceChoice({
	field,
	...choice
}: AudienceChoiceProps): ReactElement {
	const circumstances = useCircumstances();
	const obstacle = obstacleToPublic(field, circumstances);
	const details: Record<FieldAudience, string> = {
		nobody: t`It stays on this phone`,
		verified: t`Contacts you have verified`,
		contacts: t`Verified or not`,
		public: circumstances.sociable
			? t`Anyone in range`
			: t`Anyone in range, once Sociable is on`,
	};
	const offered: FieldAudience[] = obstacle ? PRIVATE : [...PRIVATE, "public"];
	return (
		<Column gap="sm">
			<SectionLabel>{t`Who can see it`}</SectionLabel>
			<ChoiceList
				label={t`Who can see it`}
				options={offered.map((value) => ({
					value,
					...AUDIENCES[value](),
					detail: details[value],
				}))}
				{...choice}
			/>
			{obstacle ? (
				<SectionNote>
					{refusalText("cannotBePublic", { obstacle, age: ADULT_AGE })}
				</SectionNote>
			) : null}
		</Column>
	);
}
