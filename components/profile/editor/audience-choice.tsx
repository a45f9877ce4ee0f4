import type { ReactElement } from "react";
import { ChoiceList } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { SectionLabel, SectionNote } from "@/components/ui/section";
import {
	type FieldAudience,
	type ProfileField,
	whyNotPublic,
} from "@/src/rules/profile";
import { AUDIENCES } from "../fields";
import { useCircumstances } from "../useCircumstances";

const QUESTION = "Who can see it";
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
	const obstacle = whyNotPublic(field, circumstances);
	const details: Record<FieldAudience, string> = {
		nobody: "It stays on this phone",
		verified: "Contacts you have verified",
		contacts: "Verified or not",
		public: circumstances.sociable
			? "Anyone in range"
			: "Anyone in range, once Sociable is on",
	};
	const offered: FieldAudience[] = obstacle ? PRIVATE : [...PRIVATE, "public"];
	return (
		<Column gap="sm">
			<SectionLabel>{QUESTION}</SectionLabel>
			<ChoiceList
				label={QUESTION}
				options={offered.map((value) => ({
					value,
					...AUDIENCES[value],
					detail: details[value],
				}))}
				{...choice}
			/>
			{obstacle ? <SectionNote>{obstacle}</SectionNote> : null}
		</Column>
	);
}
