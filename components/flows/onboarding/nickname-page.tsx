import { t } from "@lingui/core/macro";
import Shuffle from "lucide-react-native/icons/shuffle";
import { type ReactElement, useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { TextField } from "@/components/ui/text-field";
import {
	explainNickname,
	NICKNAME_LIMIT,
	readNickname,
} from "@/src/rules/nickname";
import { isolated } from "@/src/text/people";
import { Page } from "../page";
import { randomAvatar, type StepProps } from "./steps";

export function NicknamePage({
	answers,
	change,
	next,
}: StepProps): ReactElement {
	const [submitted, setSubmitted] = useState(false);
	const reading = readNickname(answers.nickname);
	const cleaned = reading.ok && reading.nickname !== answers.nickname.trim();
	const refused = !reading.ok && (submitted || reading.reason === "tooLong");

	function submit(): void {
		setSubmitted(true);
		if (reading.ok) next({ nickname: reading.nickname });
	}

	return (
		<Page
			title={t`Pick a nickname`}
			words={t`It's all the profile you need.`}
			buttons={<Button label={t`Continue`} onPress={submit} />}
		>
			{/* Next to the field, so that it stays in view above the keyboard. */}
			<Column centered gap="xs">
				<Avatar avatar={answers.avatar} size={88} />
				<Button
					compact
					variant="plain"
					icon={Shuffle}
					label={t({
						message: "Shuffle",
						comment: "Verb: draw another avatar",
					})}
					spokenLabel={t`Shuffle your avatar`}
					onPress={() => change({ avatar: randomAvatar() })}
				/>
			</Column>
			<TextField
				label={t`Nickname`}
				value={answers.nickname}
				onChangeText={(nickname) => change({ nickname })}
				onSubmitEditing={submit}
				submitBehavior="submit"
				limit={NICKNAME_LIMIT.characters}
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				autoFocus
				hint={
					cleaned
						? t`People will see “${{ nickname: isolated(reading.nickname) }}”.`
						: t`Any language or emoji.`
				}
				error={refused ? explainNickname(reading.reason) : null}
			/>
		</Page>
	);
}
