import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/useAction";
import { saveNickname, saveWritten } from "@/src/actions/profile";
import { NICKNAME_LIMIT } from "@/src/rules/nickname";
import {
	type OwnProfile,
	WRITTEN_LIMITS,
	type WrittenField,
} from "@/src/rules/profile";
import { FIELDS } from "../fields";
import { AudienceChoice } from "./audience-choice";
import { FormScreen } from "./form-screen";

const TITLES: Record<WrittenField, () => string> = {
	about: () => t`Edit About`,
	availability: () => t`Edit availability`,
	interests: () => t`Edit interests`,
};

const HINTS: Record<WrittenField, () => string> = {
	about: () => t`A few words about you.`,
	availability: () => t`Such as “Free to help until 8”.`,
	interests: () => t`Such as “First aid, chess, Spanish”.`,
};

export function NicknameForm({
	profile,
}: {
	profile: OwnProfile;
}): ReactElement {
	const [typed, setTyped] = useState(profile.nickname);
	const saving = useAction(saveNickname, { inline: true });
	return (
		<FormScreen
			title={t`Edit nickname`}
			changed={typed !== profile.nickname}
			busy={saving.busy}
			onSave={() => saving.run(typed)}
		>
			<TextField
				autoFocus
				label={t`Nickname`}
				hint={t`Your contacts will see that it changed, and what it was before.`}
				limit={NICKNAME_LIMIT.characters}
				value={typed}
				error={saving.problem}
				onChange={saving.clearProblem}
				onChangeText={setTyped}
				autoComplete="off"
				autoCorrect={false}
				autoCapitalize="words"
			/>
		</FormScreen>
	);
}

export function WrittenForm({
	field,
	profile: { values, audiences },
}: {
	field: WrittenField;
	profile: OwnProfile;
}): ReactElement {
	const [typed, setTyped] = useState(values[field]);
	const [audience, setAudience] = useState(audiences[field]);
	const saving = useAction(saveWritten, { inline: true });
	const { label } = FIELDS[field]();
	return (
		<FormScreen
			title={TITLES[field]()}
			changed={typed !== values[field] || audience !== audiences[field]}
			busy={saving.busy}
			onSave={() => saving.run(field, typed, audience)}
		>
			<TextField
				label={label}
				hint={values[field] ? t`Leave it empty to remove it.` : HINTS[field]()}
				limit={WRITTEN_LIMITS[field].characters}
				multiline={field !== "availability"}
				value={typed}
				error={saving.problem}
				onChange={saving.clearProblem}
				onChangeText={setTyped}
			/>
			<AudienceChoice field={field} value={audience} onChange={setAudience} />
		</FormScreen>
	);
}
