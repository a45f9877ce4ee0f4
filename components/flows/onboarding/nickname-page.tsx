import { t } from "@lingui/core/macro";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { TextField } from "@/components/ui/text-field";
import {
	explainNickname,
	NICKNAME_LIMIT,
	readNickname,
} from "@/src/rules/nickname";
import { isolated } from "@/src/text/people";
import { Page } from "../page";
import type { StepProps } from "./steps";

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
			picture={<Emblem icon={UserRound} />}
			title={t`Pick a nickname`}
			words={t`It's all the profile you need. An avatar is drawn for you.`}
			buttons={<Button label={t`Continue`} onPress={submit} />}
		>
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
