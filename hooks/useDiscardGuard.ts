import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { askToConfirm } from "@/contexts/confirm";

const TYPING = { title: "Discard what you wrote?", cancel: "Keep writing" };

/**
 * Asks before a screen with unsaved typing is left. Call the function that it
 * returns after a save, to leave with no question.
 */
export function useDiscardGuard(
	unsaved: boolean,
	wording = TYPING,
): () => void {
	const navigation = useNavigation();
	const saved = useRef(false);
	usePreventRemove(unsaved, async ({ data }) => {
		const leave =
			saved.current ||
			(await askToConfirm({
				...wording,
				action: "Discard",
				danger: true,
			}));
		if (leave) navigation.dispatch(data.action);
	});
	return () => {
		saved.current = true;
	};
}
