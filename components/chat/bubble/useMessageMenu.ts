import { t } from "@lingui/core/macro";
import Copy from "lucide-react-native/icons/copy";
import Reply from "lucide-react-native/icons/reply";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Settings from "lucide-react-native/icons/settings";
import Trash from "lucide-react-native/icons/trash";
import { createElement } from "react";
import { RecipientList } from "@/components/groups/recipients";
import { copyText } from "@/components/ui/copy-text";
import { type MenuItem, openMenu } from "@/components/ui/menu";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { readRecipients } from "@/src/actions/groups";
import { discardMessage, replyTo, retryMessage } from "@/src/actions/messages";
import { howLongItWaits } from "@/src/actions/undelivered";
import { startOf } from "@/src/rules/text";
import type { Message, MessageState } from "@/src/stores/messages";
import { formatTimeLeft } from "@/src/text/consent";
import { labelled } from "@/src/text/labelled";
import { joinSentences } from "@/src/text/lists";
import { summaryOfMessage } from "@/src/text/messages";
import { isolated } from "@/src/text/people";
import { useInGroup } from "../group/sender-name";
import { deliveryOf } from "./delivery";

export interface MessageMenu {
	open(message: Message): void;
	/** What the user can do about a failed message, if anything. */
	remedyFor(message: Message): MenuItem | null;
}

const AFTER_DELETING: Record<MessageState, () => string> = {
	queued: () => t`Your phone will stop trying to send it.`,
	relayed: () =>
		t`It is deleted from this phone only. A copy is on its way and may still arrive.`,
	delivered: () => t`It is deleted from this phone only.`,
	read: () => t`It is deleted from this phone only.`,
	failed: () => t`It is deleted from this phone only.`,
};

export function useMessageMenu(writable: boolean): MessageMenu {
	const { call } = usePhone();
	const reply = useAction(replyTo).run;
	const retry = useAction(retryMessage).run;
	const discard = useAction(discardMessage).run;
	const inGroup = useInGroup();
	const bluetooth = usePermission("bluetooth");

	function remedyFor({ id, state, failure }: Message): MenuItem | null {
		if (state !== "failed" || failure === "declined" || !writable) return null;
		return bluetooth.status === "denied"
			? {
					label: t`Open settings`,
					icon: Settings,
					onPress: bluetooth.openSettings,
				}
			: { label: t`Try again`, icon: RotateCw, onPress: () => retry(id) };
	}

	async function askToDelete({
		id,
		state,
		type,
		body,
	}: Message): Promise<void> {
		const words = isolated(startOf(summaryOfMessage(type, body), 30));
		const question = {
			title: t`Delete “${words}”?`,
			message: AFTER_DELETING[state](),
			action: t`Delete`,
			danger: true,
		};
		if (await askToConfirm(question)) await discard(id);
	}

	async function describeWait({ id }: Message): Promise<string | null> {
		const wait = await call(howLongItWaits, id);
		if (!wait) return null;
		const time = formatTimeLeft(wait.left);
		return wait.untilChatEnds
			? t`Your phone keeps trying until this chat ends, in ${time}. Writing again or verifying them gives it longer.`
			: t`Your phone keeps trying for another ${time}.`;
	}

	async function open(message: Message): Promise<void> {
		const wait = await describeWait(message);
		const delivery = message.mine ? deliveryOf(message, inGroup) : null;
		const recipients =
			inGroup && message.mine && (await call(readRecipients, message));
		openMenu({
			title: startOf(summaryOfMessage(message.type, message.body), 80),
			message: delivery
				? labelled(delivery.name, joinSentences(delivery.meaning, wait))
				: undefined,
			content: recipients && createElement(RecipientList, { recipients }),
			items: [
				remedyFor(message),
				writable &&
					message.type !== "unknown" && {
						label: t({ message: "Reply", comment: "Verb" }),
						icon: Reply,
						onPress: () => reply(message.conversationId, message.id),
					},
				message.body !== "" && {
					label: t({ message: "Copy", comment: "Verb" }),
					icon: Copy,
					onPress: () => copyText(message.body),
				},
				{
					label: t`Delete`,
					icon: Trash,
					danger: true,
					onPress: () => askToDelete(message),
				},
			],
		});
	}

	return { open, remedyFor };
}
