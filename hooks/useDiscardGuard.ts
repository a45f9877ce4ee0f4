import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { askToConfirm } from "@/contexts/confirm";

/**
 * Asks before a screen with unsaved typing is left. Call the function that it
 * returns after a save, to leave with no question.
 */
export function useDiscardGuard(
	unsaved: boolean,
	wording?: { title: string; cancel: string },
): () => void {
	const navigation = useNavigation();
	const saved = useRef(false);
	usePreventRemove(unsaved, async ({ data }) => {
		const leave =
			saved.current ||
			(await askToConfirm({
				title: t`Discard what you wrote?`,
				cancel: t`Keep writing`,
				...wording,
				action: t`Discard`,
				danger: true,
			}));
		if (leave) navigation.dispatch(data.action);
	});
	return () => {
		saved.current = true;
	};
}
