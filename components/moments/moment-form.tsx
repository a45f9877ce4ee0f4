import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { ContactPicker } from "@/components/people/contact-picker";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { Submit } from "@/components/ui/submit";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { shareMoment } from "@/src/actions/moments";
import { MOMENT_LIMIT } from "@/src/rules/moments";

export function MomentForm(): ReactElement {
	const [text, setText] = useState("");
	const [chosen, setChosen] = useState<readonly string[]>([]);
	const { run, busy, problem, clearProblem } = useAction(shareMoment, {
		inline: true,
	});
	const allowLeaving = useDiscardGuard(text.trim() !== "");

	async function share(): Promise<void> {
		if (!(await run(text, chosen)).ok) return;
		allowLeaving();
		goBack();
	}

	return (
		<Screen
			title={t`New moment`}
			footer={
				<Submit
					label={t({ message: "Share", comment: "Verb" })}
					busy={busy}
					problem={problem}
					onPress={share}
				/>
			}
		>
			<TextField
				multiline
				label={t`Your moment`}
				hint={t`Encrypted for each person you choose, and gone after 24 hours. They could still copy it.`}
				limit={MOMENT_LIMIT.characters}
				value={text}
				onChangeText={(typed) => {
					setText(typed);
					clearProblem();
				}}
			/>
			<ContactPicker
				label={t`Share with`}
				chosen={chosen}
				onChange={(ids) => {
					setChosen(ids);
					clearProblem();
				}}
			/>
		</Screen>
	);
}
