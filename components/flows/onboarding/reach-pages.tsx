import { plural, t } from "@lingui/core/macro";
import Radar from "lucide-react-native/icons/radar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { modesOpenAt } from "@/components/safety/modes";
import { Button } from "@/components/ui/button";
import { ChoiceList } from "@/components/ui/choice";
import { Emblem } from "@/components/ui/icon";
import { NORMAL_MODE_AGE } from "@/src/rules/age";
import { Page } from "../page";
import type { StepProps } from "./steps";

export function ModePage({ answers, change, next }: StepProps): ReactElement {
	const mayChoose = answers.age >= NORMAL_MODE_AGE;
	return (
		<Page
			picture={<Emblem icon={ShieldCheck} />}
			title={mayChoose ? t`Choose your mode` : t`You're in protected mode`}
			words={
				mayChoose
					? t`You can switch later, in Me.`
					: plural(
							{ age: NORMAL_MODE_AGE },
							{
								other:
									"Messages, photos, voice and Find all work. From # you can switch modes.",
							},
						)
			}
			buttons={
				<Button
					label={t`Continue`}
					onPress={() => next({ listed: false, sociable: false })}
				/>
			}
		>
			<ChoiceList
				label={t`Mode`}
				options={modesOpenAt(answers.age)}
				value={answers.mode}
				onChange={(mode) => change({ mode })}
			/>
		</Page>
	);
}

export function NearbyPage({ next }: StepProps): ReactElement {
	return (
		<Page
			picture={<Emblem icon={Radar} />}
			title={t`Chat with people nearby?`}
			words={t`People in range can wave at you. They see a made-up name that changes every 15 minutes.`}
			buttons={
				<>
					<Button
						label={t`Yes, list me`}
						onPress={() => next({ listed: true })}
					/>
					<Button
						label={t`No, stay unlisted`}
						variant="plain"
						onPress={() => next({ listed: false, sociable: false })}
					/>
				</>
			}
		/>
	);
}

export function SociablePage({ next }: StepProps): ReactElement {
	return (
		<Page
			picture={<Emblem icon={Sparkles} />}
			title={t`Turn on Sociable?`}
			words={t`People nearby see your own avatar, and anything that you later make public. Strangers can recognise you by it.`}
			buttons={
				<>
					<Button
						label={t`Turn on Sociable`}
						onPress={() => next({ sociable: true })}
					/>
					<Button
						label={t`Not now`}
						variant="plain"
						onPress={() => next({ sociable: false })}
					/>
				</>
			}
		/>
	);
}
