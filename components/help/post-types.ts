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
	{ label: string; icon: LucideIcon; tone?: Tone }
> = {
	message: { label: "Message", icon: MessageSquare },
	alert: { label: "Alert", icon: TriangleAlert, tone: "danger" },
	need: { label: "Need", icon: HandHelping },
	offer: { label: "Offer", icon: HandHeart },
	walkie: { label: "Walkie", icon: Mic },
};

export function optionsFor<Type extends PostType>(
	types: readonly Type[],
): { value: Type; label: string }[] {
	return types.map((value) => ({ value, label: POST_TYPES[value].label }));
}
