import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import HandHeart from "lucide-react-native/icons/hand-heart";
import HandHelping from "lucide-react-native/icons/hand-helping";
import MessageSquare from "lucide-react-native/icons/message-square";
import Mic from "lucide-react-native/icons/mic";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PostType } from "@/src/rules/posts";
import type { Tone } from "@/theme";

export const POST_TYPES: Record<
	PostType,
	() => { label: string; icon: LucideIcon; tone?: Tone }
> = {
	message: () => ({ label: t`Message`, icon: MessageSquare }),
	alert: () => ({
		label: t({ message: "Alert", context: "type of post" }),
		icon: TriangleAlert,
		tone: "danger",
	}),
	need: () => ({
		label: t({ message: "Need", context: "type of post" }),
		icon: HandHelping,
	}),
	offer: () => ({
		label: t({ message: "Offer", context: "type of post" }),
		icon: HandHeart,
	}),
	walkie: () => ({
		label: t({ message: "Walkie", context: "type of post" }),
		icon: Mic,
	}),
};

export function optionsFor<Type extends PostType>(
	types: readonly Type[],
): { value: Type; label: string }[] {
	return types.map((value) => ({ value, label: POST_TYPES[value]().label }));
}
