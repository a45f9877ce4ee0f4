import { t } from "@lingui/core/macro";
import Ban from "lucide-react-native/icons/ban";
import CirclePause from "lucide-react-native/icons/circle-pause";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldX from "lucide-react-native/icons/shield-x";
import TimerOff from "lucide-react-native/icons/timer-off";
import type { ReactElement } from "react";
import { Badge, type BadgeLook } from "@/components/ui/badge";
import { useTimeLeft } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import {
	RECOGNITION_WINDOW,
	type Recognition,
	type RecognitionFacts,
	recognitionOf,
} from "@/src/rules/recognition";

export const STANDINGS: Record<Recognition, () => BadgeLook> = {
	verified: () => ({ label: t`Verified`, tone: "verified", icon: Lock }),
	window: () => ({
		label: t`Not verified`,
		tone: "caution",
		icon: ShieldAlert,
	}),
	lapsed: () => ({ label: t`Chat ended`, tone: "neutral", icon: TimerOff }),
	mismatched: () => ({
		label: t`Words differed`,
		tone: "danger",
		icon: ShieldX,
	}),
	paused: () => ({
		label: t({ message: "Paused", comment: "Said of a chat" }),
		tone: "caution",
		icon: CirclePause,
	}),
	revoked: () => ({
		label: t({
			message: "Revoked",
			comment: "Said of a contact's recognition",
		}),
		tone: "neutral",
		icon: EyeOff,
	}),
	blocked: () => ({
		label: t({ message: "Blocked", comment: "Said of a person" }),
		tone: "danger",
		icon: Ban,
	}),
};

/** What is left of an unverified contact's 24 hours; 0 when none are running. */
export function useWindowLeft({
	verified,
	lapsed,
	lastOutgoingAt,
}: RecognitionFacts): number {
	return useTimeLeft(
		verified || lapsed ? null : lastOutgoingAt + RECOGNITION_WINDOW,
	);
}

export function useRecognition(contact: RecognitionFacts): Recognition {
	const { mode } = useWatch(usePhone().settings);
	const now =
		contact.lastOutgoingAt + RECOGNITION_WINDOW - useWindowLeft(contact);
	return recognitionOf(contact, mode, now);
}

export function StandingBadge({
	contact,
}: {
	contact: RecognitionFacts;
}): ReactElement {
	return <Badge {...STANDINGS[useRecognition(contact)]()} />;
}
