import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ContactPicker } from "@/components/people/contact-picker";
import { Screen } from "@/components/ui/screen";
import { SectionNote } from "@/components/ui/section";
import { Submit } from "@/components/ui/submit";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { createGroup } from "@/src/actions/groups";
import { MAX_GROUP_SIZE } from "@/src/rules/groups";
import {
	explainNickname,
	NICKNAME_LIMIT,
	readNickname,
} from "@/src/rules/nickname";
import { refusalText } from "@/src/text/refusal";

interface NewGroupFormProps {
	suggested?: { title: string; contactIds: readonly string[] };
}

export function NewGroupForm({
	suggested = { title: "", contactIds: [] },
}: NewGroupFormProps): ReactElement {
	const [title, setTitle] = useState(suggested.title);
	const [titleProblem, setTitleProblem] = useState<string | null>(null);
	const [chosen, setChosen] = useState(suggested.contactIds);
	const { run, busy, problem, clearProblem } = useAction(createGroup, {
		inline: true,
	});
	const allowLeaving = useDiscardGuard(title.trim() !== suggested.title);

	async function create(): Promise<void> {
		const reading = readNickname(title);
		if (!reading.ok) return setTitleProblem(explainNickname(reading.reason));
		const created = await run(title, chosen);
		if (!created.ok) return;
		allowLeaving();
		router.replace(`/chat/${created.value}`);
	}

	return (
		<Screen
			title={t`New group`}
			pinned={
				<TextField
					label={t`Group name`}
					limit={NICKNAME_LIMIT.characters}
					error={titleProblem}
					value={title}
					onChangeText={(typed) => {
						setTitle(typed);
						setTitleProblem(null);
					}}
				/>
			}
			footer={
				<Submit
					label={t`Create group`}
					busy={busy}
					problem={
						chosen.length >= MAX_GROUP_SIZE
							? refusalText("groupFull", { limit: MAX_GROUP_SIZE })
							: problem
					}
					onPress={create}
				/>
			}
		>
			<ContactPicker
				label={t({ message: "Invite", context: "heading of a list of people" })}
				chosen={chosen}
				onChange={(ids) => {
					setChosen(ids);
					clearProblem();
				}}
			/>
			<SectionNote>
				{plural(
					{ count: MAX_GROUP_SIZE },
					{
						other:
							"Up to # people, counting you. Each joins only by accepting, and then sees the others' nicknames.",
					},
				)}
			</SectionNote>
		</Screen>
	);
}
