import { Keyboard } from "react-native";
import { createWritable } from "@/src/lib/watchable";

interface Question {
	/** Names the person, chat or thing that it is about. */
	title: string;
	message?: string;
	/** The verb on the button that says yes. */
	action: string;
	cancel?: string;
	danger?: boolean;
}

/** What `ConfirmHost` draws. */
export const openQuestion = createWritable<
	(Question & { answer(yes: boolean): void }) | null
>(null);

/** Asks in a dialog; true if the person agrees. */
export function askToConfirm(question: Question): Promise<boolean> {
	Keyboard.dismiss();
	openQuestion.get()?.answer(false);
	return new Promise((resolve) =>
		openQuestion.set({
			...question,
			answer(yes) {
				openQuestion.set(null);
				resolve(yes);
			},
		}),
	);
}
