import { t } from "@lingui/core/macro";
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
import { joinWithAnd } from "@/src/text/lists";

interface Named {
	label: string;
	icon: LucideIcon;
}

export const FIELDS: Record<ProfileField, () => Named> = {
	avatar: () => ({ label: t`Avatar`, icon: UserRound }),
	photo: () => ({ label: t`Photo`, icon: ImageIcon }),
	about: () => ({
		label: t({ message: "About", context: "profile field" }),
		icon: Quote,
	}),
	availability: () => ({ label: t`Availability`, icon: Clock }),
	interests: () => ({ label: t`Interests`, icon: Heart }),
};

export const AUDIENCES: Record<FieldAudience, () => Named> = {
	nobody: () => ({ label: t`Nobody`, icon: EyeOff }),
	verified: () => ({
		label: t({ message: "Verified", context: "audience: verified contacts" }),
		icon: Lock,
	}),
	contacts: () => ({ label: t`Contacts`, icon: UsersRound }),
	public: () => ({
		label: t({ message: "Public", comment: "Who can see a profile field" }),
		icon: Radar,
	}),
};

const NAMES_IN_A_LIST: Record<ProfileField, () => string> = {
	avatar: () =>
		t({ message: "avatar", context: "in a list of profile fields" }),
	photo: () => t({ message: "photo", context: "in a list of profile fields" }),
	about: () => t({ message: "About", context: "in a list of profile fields" }),
	availability: () =>
		t({ message: "availability", context: "in a list of profile fields" }),
	interests: () =>
		t({ message: "interests", context: "in a list of profile fields" }),
};

/** For a sentence: "avatar, photo and About". */
export function listFieldNames(card: Card): string {
	return joinWithAnd(
		filledFields(card).map((field) => NAMES_IN_A_LIST[field]()),
	);
}
