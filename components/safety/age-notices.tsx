import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Cake from "lucide-react-native/icons/cake";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { NORMAL_MODE_AGE } from "@/src/rules/age";

export function WrongDateNotice(): ReactElement | null {
	if (!useWatch(usePhone().me).dateLooksWrong) return null;
	return (
		<NoticeStrip
			tone="caution"
			icon={CalendarX}
			text={t`This phone's date looks wrong. Check it in the phone's settings. Your age and mode haven't changed.`}
		/>
	);
}

/** True from turning 16 until the user has chosen a mode. */
export function useNormalModeOffer(): boolean {
	const phone = usePhone();
	const { age } = useWatch(phone.me);
	const { modeSetByAge } = useWatch(phone.settings);
	return modeSetByAge && age >= NORMAL_MODE_AGE;
}

export function NormalModeOffer(): ReactElement | null {
	if (!useNormalModeOffer()) return null;
	return (
		<NoticeStrip
			icon={Cake}
			text={t`You're old enough for normal mode.`}
			action={t`See what changes`}
			onPress={() => router.push("/me/mode")}
		/>
	);
}
