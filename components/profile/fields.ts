import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import Heart from "lucide-react-native/icons/heart";
import ImageIcon from "lucide-react-native/icons/image";
import Lock from "lucide-react-native/icons/lock";
import Quote from "lucide-react-native/icons/quote";
import Radar from "lucide-react-native/icons/radar";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import {
	type Card,
	type FieldAudience,
	filledFields,
	type ProfileField,
} from "@/src/rules/profile";

interface Named {
	label: string;
	icon: LucideIcon;
}

export const FIELDS: Record<ProfileField, Named> = {
	avatar: { label: "Avatar", icon: UserRound },
	photo: { label: "Photo", icon: ImageIcon },
	about: { label: "About", icon: Quote },
	availability: { label: "Availability", icon: Clock },
	interests: { label: "Interests", icon: Heart },
};

export const AUDIENCES: Record<FieldAudience, Named> = {
	nobody: { label: "Nobody", icon: EyeOff },
	verified: { label: "Verified", icon: Lock },
	contacts: { label: "Contacts", icon: UsersRound },
	public: { label: "Public", icon: Radar },
};

/** For a sentence: "avatar, photo and About". */
export function nameFields(card: Card): string {
	return filledFields(card)
		.map((field) => (field === "about" ? FIELDS.about.label : field))
		.join(", ")
		.replace(/, (\w+)$/, " and $1");
}
