import { plural, t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { ContactPicker } from "@/components/people/contact-picker";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { SectionNote } from "@/components/ui/section";
import { Submit } from "@/components/ui/submit";
import { useAction } from "@/hooks/useAction";
import { inviteToGroup } from "@/src/actions/groups";
import { MAX_GROUP_SIZE } from "@/src/rules/groups";
import type { Group } from "@/src/stores/groups";
import { refusalText } from "@/src/text/refusal";
import { everyoneIn } from "./standing";

export function InviteForm({ group }: { group: Group }): ReactElement {
	const [chosen, setChosen] = useState<readonly string[]>([]);
	const inviting = useAction(inviteToGroup, { inline: true });
	const taken = group.members.map(({ id }) => id);
	const overfull =
		new Set([...taken, ...chosen]).size + group.unnamed.length > MAX_GROUP_SIZE;

	async function invite(): Promise<void> {
		if ((await inviting.run(group.id, chosen)).ok) goBack();
	}

	return (
		<Screen
			title={t`Invite contacts`}
			subtitle={plural(
				{ count: everyoneIn(group).length },
				{ other: `# of ${{ total: MAX_GROUP_SIZE }} places taken` },
			)}
			footer={
				<Submit
					label={t`Invite`}
					busy={inviting.busy}
					disabled={chosen.length === 0}
					problem={
						overfull
							? refusalText("groupFull", { limit: MAX_GROUP_SIZE })
							: inviting.problem
					}
					onPress={invite}
				/>
			}
		>
			<ContactPicker
				label={t`Contacts`}
				except={taken}
				chosen={chosen}
				onChange={(ids) => {
					inviting.clearProblem();
					setChosen(ids);
				}}
			/>
			<SectionNote>
				{t`They can't read what was written before you invited them.`}
			</SectionNote>
		</Screen>
	);
}
