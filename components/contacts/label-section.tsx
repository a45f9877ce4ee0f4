import { t } from "@lingui/core/macro";
import Tag from "lucide-react-native/icons/tag";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { setLabel } from "@/src/actions/contacts";
import { NICKNAME_LIMIT } from "@/src/rules/nickname";
import type { Contact } from "@/src/stores/contacts";

export function LabelSection({ contact }: { contact: Contact }): ReactElement {
	const [editing, setEditing] = useState(false);
	if (editing)
		return <LabelForm contact={contact} onClose={() => setEditing(false)} />;
	return (
		<Section>
			<ListRow
				icon={Tag}
				title={t`Private label`}
				detail={contact.label ?? t`Your own name for them. Only you see it.`}
				onPress={() => setEditing(true)}
			/>
		</Section>
	);
}

function LabelForm({
	contact,
	onClose,
}: {
	contact: Contact;
	onClose(): void;
}): ReactElement {
	const saved = contact.label ?? "";
	const [typed, setTyped] = useState(saved);
	const saving = useAction(setLabel, { inline: true });
	useDiscardGuard(typed !== saved);

	async function save(): Promise<void> {
		if ((await saving.run(contact.id, typed)).ok) onClose();
	}

	return (
		<Column>
			<TextField
				autoFocus
				label={t`Private label`}
				hint={t`Your own name for them. Only you see it. Leave it empty to use their nickname.`}
				value={typed}
				onChangeText={(text) => {
					setTyped(text);
					saving.clearProblem();
				}}
				limit={NICKNAME_LIMIT.characters}
				error={saving.problem}
				autoCapitalize="words"
				autoCorrect={false}
				enterKeyHint="done"
				onSubmitEditing={save}
			/>
			<Row wrap>
				<Button grow label={t`Cancel`} variant="secondary" onPress={onClose} />
				<Button grow label={t`Save`} busy={saving.busy} onPress={save} />
			</Row>
		</Column>
	);
}
