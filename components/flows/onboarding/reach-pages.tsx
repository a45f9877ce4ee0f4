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
			title={mayChoose ? "Choose your mode" : "You're in protected mode"}
			words={
				mayChoose
					? "You can switch later, in Me."
					: `Messages, photos, voice and Find all work. From ${NORMAL_MODE_AGE} you can switch modes.`
			}
			buttons={
				<Button
					label="Continue"
					onPress={() => next({ listed: false, sociable: false })}
				/>
			}
		>
			<ChoiceList
				label="Mode"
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
			title="Chat with people nearby?"
			words="People in range can wave at you. They see a made-up name that changes every 15 minutes."
			buttons={
				<>
					<Button label="Yes, list me" onPress={() => next({ listed: true })} />
					<Button
						label="No, stay unlisted"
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
			title="Turn on Sociable?"
			words="People nearby see your own avatar, and anything that you later make public. Strangers can recognise you by it."
			buttons={
				<>
					<Button
						label="Turn on Sociable"
						onPress={() => next({ sociable: true })}
					/>
					<Button
						label="Not now"
						variant="plain"
						onPress={() => next({ sociable: false })}
					/>
				</>
			}
		/>
	);
}
