import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import DoorClosed from "lucide-react-native/icons/door-closed";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import type { ReactElement } from "react";
import { FooterCard } from "@/components/chat/footer-card";
import { STANDINGS } from "@/components/people/standing";
import type { BadgeLook } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import type { MenuItem } from "@/components/ui/menu";
import { hasEnded } from "@/src/rules/groups";
import { type Shut, whyGroupIsShut } from "@/src/text/groups";

export const CLOSED_GROUP_BADGES: Record<Shut, () => BadgeLook> = {
	invited: () => ({ label: t`Invited again`, tone: "neutral", icon: Mail }),
	joining: () => ({ label: t`Joining`, tone: "neutral", icon: Clock }),
	paused: STANDINGS.paused,
	left: () => ({ label: t`Not a member`, tone: "neutral", icon: LogOut }),
	removed: () => ({
		label: t`Not a member`,
		tone: "neutral",
		icon: UserRoundMinus,
	}),
	ownerLeft: () => ({
		label: t({ message: "Closed", comment: "Said of a group" }),
		tone: "neutral",
		icon: DoorClosed,
	}),
	impostor: () => ({ label: t`Closed`, tone: "danger", icon: DoorClosed }),
	ownerBlocked: () => ({ label: t`Closed`, tone: "neutral", icon: DoorClosed }),
};

export function ClosedGroup({
	groupId,
	why,
	erase,
}: {
	groupId: string;
	why: Shut;
	erase: MenuItem;
}): ReactElement {
	const { label, icon } = CLOSED_GROUP_BADGES[why]();
	const nextStep: MenuItem =
		why !== "paused" && hasEnded(why)
			? erase
			: {
					label: why === "invited" ? t`See the invitation` : t`See the members`,
					onPress: () => router.push(`/group/${groupId}`),
				};
	return (
		<FooterCard icon={icon} title={label} detail={whyGroupIsShut(why)}>
			<Button
				compact
				variant="secondary"
				label={nextStep.label}
				onPress={nextStep.onPress}
			/>
		</FooterCard>
	);
}
