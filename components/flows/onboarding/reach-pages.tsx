import { plural, t } from "@lingui/core/macro";
import Radar from "lucide-react-native/icons/radar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactElement, useState } from "react";
import { modesOpenAt } from "@/components/safety/modes";
import { Button } from "@/components/ui/button";
import { ChoiceList } from "@/components/ui/choice";
import { Emblem } from "@/components/ui/icon";
import { Submit } from "@/components/ui/submit";
import { NORMAL_MODE_AGE } from "@/src/rules/age";
import { Page } from "../page";
import type { Reach, StepProps } from "./steps";

export function ModePage({ answers, change, next }: StepProps): ReactElement {
	const mayChoose = answers.age >= NORMAL_MODE_AGE;
	return (
		<Page
			picture={<Emblem icon={ShieldCheck} />}
			tall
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
			buttons={<Button label={t`Continue`} onPress={next} />}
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

/** Nothing is chosen at first, so that nobody is shown to strangers without asking for it. */
export function NearbyPage({ answers, change, next }: StepProps): ReactElement {
	const [submitted, setSubmitted] = useState(false);
	const { reach } = answers;
	return (
		<Page
			picture={<Emblem icon={Radar} />}
			tall
			title={t`Chat with people nearby?`}
			words={t`They can wave at you, and learn your nickname only if you accept.`}
			buttons={
				<Submit
					label={t`Continue`}
					problem={submitted && !reach ? t`Choose an answer first.` : null}
					onPress={() => (reach ? next() : setSubmitted(true))}
				/>
			}
		>
			<ChoiceList<Reach>
				label={t`Chat with people nearby?`}
				options={[
					{
						value: "sociable",
						label: t`Yes, with Sociable on`,
						detail: t`Suggested. They see your own avatar, and can recognise you by it.`,
					},
					{
						value: "listed",
						label: t`Yes, just list me`,
						detail: t`They see a made-up avatar.`,
					},
					{
						value: "unlisted",
						label: t`No, stay unlisted`,
						detail: t`You can still wave at them.`,
					},
				]}
				value={reach}
				onChange={(chosen) => change({ reach: chosen })}
			/>
		</Page>
	);
}
