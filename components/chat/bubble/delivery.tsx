import { t } from "@lingui/core/macro";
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
	/** The short form, shown under the bubble. */
	brief: string;
	meaning: string;
}

const STATES: Record<
	MessageState,
	() => Wording & { name: string; icon: LucideIcon }
> = {
	queued: () => ({
		name: t({ message: "Queued", context: "message state" }),
		icon: Clock,
		brief: t`Queued on your phone`,
		meaning: t`It is only on your phone. It leaves by itself when another phone comes in range. Delivery is not guaranteed.`,
	}),
	relayed: () => ({
		name: t({ message: "Relayed", context: "message state" }),
		icon: Forward,
		brief: t`Relayed, not yet confirmed`,
		meaning: t`Another phone has taken it. Phones that carry it cannot read it, and may never meet the person it is for. Delivery is not guaranteed.`,
	}),
	delivered: () => ({
		name: t({ message: "Delivered", context: "message state" }),
		icon: Check,
		brief: t({ message: "Delivered", context: "message state" }),
		meaning: t`Their phone confirmed that it arrived. They may not have seen it yet.`,
	}),
	read: () => ({
		name: t({ message: "Read", context: "message state" }),
		icon: CheckCheck,
		brief: t({ message: "Read", context: "message state" }),
		meaning: t`Their phone confirmed that they read it.`,
	}),
	failed: () => ({
		name: t({ message: "Failed", context: "message state" }),
		icon: CircleAlert,
		brief: t({ message: "Failed", context: "message state" }),
		meaning: t`Your phone has stopped trying to send it.`,
	}),
};

const FAILURES: Record<MessageFailure, () => Wording> = {
	permission: () => ({
		brief: t`Failed: Bluetooth was not allowed`,
		meaning: t`It never left your phone, because this app was not allowed to use Bluetooth. Once that is allowed, try again.`,
	}),
	expired: () => ({
		brief: t`Failed: not confirmed in 72 hours`,
		meaning: t`No confirmation came within 72 hours, so your phone stopped sending it. It may still have arrived; if you try again, they will not see it twice.`,
	}),
	recognition: () => ({
		brief: t`Failed: the chat closed first`,
		meaning: t`The chat closed before a confirmation came, so your phone stopped sending it. You can try again while the chat is open.`,
	}),
	withdrawn: () => ({
		brief: t`You cancelled it`,
		meaning: t`Your phone stopped sending it. If other phones had already taken all of it, it may still arrive.`,
	}),
	declined: () => ({
		brief: t`They cancelled it`,
		meaning: t`They stopped the file before it had arrived. If they ask for it again, your phone sends it by itself.`,
	}),
	diskFull: () => ({
		brief: t`Failed: their phone is full`,
		meaning: t`Their phone had no room for it. Try again once they have freed some space.`,
	}),
	damaged: () => ({
		brief: t`Failed: it arrived damaged`,
		meaning: t`What arrived was not the same as your file, so their phone erased it.`,
	}),
};

function unfinishedFile(): Wording {
	return {
		brief: t`Queued until all of it has left`,
		meaning: t`Some or all of the file is still only on your phone. It goes on from where it stopped whenever it can. Delivery is not guaranteed.`,
	};
}

/** A group has several recipients, so some states are explained differently there. */
const IN_A_GROUP: Partial<
	Record<MessageState | MessageFailure, () => Wording>
> = {
	relayed: () => ({
		brief: t`Relayed, not yet confirmed`,
		meaning: t`It has left your phone, but not everyone has confirmed it. Any member who has it passes it to the rest. Delivery is not guaranteed.`,
	}),
	delivered: () => ({
		brief: t({ message: "Delivered", context: "message state" }),
		meaning: t`Everyone's phone confirmed that it arrived. They may not have seen it yet.`,
	}),
	expired: () => ({
		brief: t`Failed: not confirmed in 72 hours`,
		meaning: t`Not everyone confirmed it within 72 hours. They can still get it from a member who has it. If you try again, nobody will see it twice.`,
	}),
	recognition: () => ({
		brief: t`Failed: the group closed or paused first`,
		meaning: t`The group closed or paused on your phone before another phone had taken it.`,
	}),
};

export function deliveryOf(
	{ type, state, failure }: Message,
	inGroup = false,
): Wording & { name: string } {
	const unfinished = state === "queued" && isAttachmentType(type);
	return {
		...STATES[state](),
		...(unfinished && unfinishedFile()),
		...(failure && FAILURES[failure]()),
		...(inGroup && IN_A_GROUP[failure ?? state]?.()),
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
	const { icon, name } = STATES[state]();
	return (
		<Icon
			icon={icon}
			label={name}
			size={size}
			ink={state === "failed" ? "danger" : ink}
		/>
	);
}
