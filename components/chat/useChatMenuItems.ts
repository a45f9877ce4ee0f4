import { t } from "@lingui/core/macro";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import CheckCheck from "lucide-react-native/icons/check-check";
import Trash from "lucide-react-native/icons/trash";
import type { MenuItem } from "@/components/ui/menu";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import {
	discardConversation,
	markRead,
	setMuted,
} from "@/src/actions/messages";
import type { ChatSummary } from "@/src/stores/chat-list";
import { isolated } from "@/src/text/people";

/** The menu rows that every conversation has, in its own menu and in the list's. */
export function useChatMenuItems(
	{
		id,
		kind,
		name,
		muted,
	}: Pick<ChatSummary, "id" | "kind" | "name" | "muted">,
	afterDeleting?: () => void,
): Record<"read" | "mute" | "erase", MenuItem> {
	const read = useAction(markRead).run;
	const mute = useAction(setMuted).run;
	const discard = useAction(discardConversation).run;

	async function askToDelete(): Promise<void> {
		const sure = await askToConfirm({
			title:
				kind === "group"
					? t`Delete the messages in ${{ group: isolated(name) }}?`
					: t`Delete your chat with ${{ name: isolated(name) }}?`,
			message: t`Its messages are deleted from this phone only, and any that are waiting will not be sent. Your contacts and groups stay.`,
			action: t`Delete`,
			danger: true,
		});
		if (sure && (await discard(id)).ok) afterDeleting?.();
	}

	return {
		read: { label: t`Mark as read`, icon: CheckCheck, onPress: () => read(id) },
		mute: {
			label: muted
				? t({ message: "Unmute", context: "a chat" })
				: t({ message: "Mute", comment: "Verb: silence a chat" }),
			icon: muted ? Bell : BellOff,
			onPress: () => mute(id, !muted),
		},
		erase: {
			label: t`Delete chat`,
			icon: Trash,
			danger: true,
			onPress: askToDelete,
		},
	};
}
