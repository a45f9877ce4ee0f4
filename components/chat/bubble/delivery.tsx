import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Forward from "lucide-react-native/icons/forward";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { isAttachmentType } from "@/src/rules/attachments";
import type {
	Message,
	MessageFailure,
	MessageState,
} from "@/src/stores/messages";
import type { Ink } from "@/theme";

interface Wording {
	/** Stands under the bubble. */
	brief: string;
	meaning: string;
}

const STATES: Record<
	MessageState,
	Wording & { name: string; icon: LucideIcon }
> = {
	queued: {
		name: "Queued",
		icon: Clock,
		brief: "Queued on your phone",
		meaning:
			"It is only on your phone. It leaves by itself when another phone comes in range, and waits for up to 72 hours. Delivery is not guaranteed.",
	},
	relayed: {
		name: "Relayed",
		icon: Forward,
		brief: "Relayed, not yet confirmed",
		meaning:
			"Another phone has taken it. Phones that carry it cannot read it, and may never meet the person it is for. Delivery is not guaranteed.",
	},
	delivered: {
		name: "Delivered",
		icon: Check,
		brief: "Delivered",
		meaning:
			"Their phone confirmed that it arrived. They may not have seen it yet.",
	},
	read: {
		name: "Read",
		icon: CheckCheck,
		brief: "Read",
		meaning: "Their phone confirmed that they read it.",
	},
	failed: {
		name: "Failed",
		icon: CircleAlert,
		brief: "Failed",
		meaning: "Your phone has stopped trying to send it.",
	},
};

const FAILURES: Record<MessageFailure, Wording> = {
	permission: {
		brief: "Failed: Bluetooth was not allowed",
		meaning:
			"It never left your phone, because this app was not allowed to use Bluetooth. Once that is allowed, try again.",
	},
	expired: {
		brief: "Failed: not confirmed in 72 hours",
		meaning:
			"No confirmation came within 72 hours, so your phone stopped sending it. It may still have arrived; if you try again, they will not see it twice.",
	},
	recognition: {
		brief: "Failed: the chat closed first",
		meaning:
			"The chat closed before a confirmation came, so your phone stopped sending it. You can try again while the chat is open.",
	},
	withdrawn: {
		brief: "You cancelled it",
		meaning:
			"Your phone stopped sending it. If other phones had already taken all of it, it may still arrive.",
	},
	declined: {
		brief: "They cancelled it",
		meaning:
			"They stopped the file before it had arrived. If they ask for it again, your phone sends it by itself.",
	},
	diskFull: {
		brief: "Failed: their phone is full",
		meaning:
			"Their phone had no room for it. Try again once they have freed some space.",
	},
	damaged: {
		brief: "Failed: it arrived damaged",
		meaning:
			"What arrived was not the same as your file, so their phone erased it.",
	},
};

const UNFINISHED_FILE: Wording = {
	brief: "Queued until all of it has left",
	meaning:
		"Some or all of the file is still only on your phone. It goes on from where it stopped whenever it can. Delivery is not guaranteed.",
};

/** Nobody confirms a group's messages. */
const IN_A_GROUP: Partial<Record<MessageState | MessageFailure, Wording>> = {
	relayed: {
		brief: "Relayed",
		meaning:
			"Another phone has taken it. Groups send no confirmations, so it stays Relayed even after members have it. Delivery is not guaranteed.",
	},
	expired: {
		brief: "Failed: no phone took it in 72 hours",
		meaning:
			"No other phone took it within 72 hours, so your phone stopped sending it.",
	},
	recognition: {
		brief: "Failed: the group closed or paused first",
		meaning:
			"The group closed or paused on your phone before another phone had taken it.",
	},
};

export function deliveryOf(
	{ type, state, failure }: Message,
	inGroup = false,
): Wording & { name: string } {
	const unfinished = state === "queued" && isAttachmentType(type);
	return {
		...STATES[state],
		...(unfinished && UNFINISHED_FILE),
		...(failure && FAILURES[failure]),
		...(inGroup && IN_A_GROUP[failure ?? state]),
	};
}

export function DeliveryIcon({
	state,
	ink,
	size,
}: {
	state: MessageState;
	ink: Ink;
	size: number;
}): ReactElement {
	const { icon, name } = STATES[state];
	return (
		<Icon
			icon={icon}
			label={name}
			size={size}
			ink={state === "failed" ? "danger" : ink}
		/>
	);
}
