import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import RadioTower from "lucide-react-native/icons/radio-tower";
import type { ReactElement } from "react";
import { noticesFor } from "@/components/connection/notices";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { usePhone } from "@/hooks/usePhone";
import { useRadioRemedy } from "@/hooks/useRadioRemedy";
import { useWatch } from "@/hooks/useWatch";

/** Says why nothing can be sent right now. Hidden while all is well. */
export function RadioBanner(): ReactElement | null {
	const phone = usePhone();
	const state = useWatch(phone.radio);
	const alone = useWatch(phone.nearby).length === 0;
	const mismatches = useWatch(phone.mismatches);
	const apply = useRadioRemedy();
	const notice = noticesFor(state).find(({ minor }) => alone || !minor);

	if (notice) {
		const { icon, text, fix } = notice;
		return (
			<NoticeStrip
				tone="caution"
				icon={icon}
				text={text}
				action={fix?.saidInText ? undefined : fix?.label}
				onPress={() =>
					fix ? apply(fix.remedy) : router.push("/me/connection")
				}
			/>
		);
	}
	if (!alone || state.bluetooth !== "on") return null;
	if (mismatches.length > 0)
		return (
			<NoticeStrip
				tone="caution"
				icon={CircleArrowUp}
				text={
					mismatches.some(({ outdated }) => outdated === "ours")
						? t`Update this app to reach a phone nearby`
						: t`A phone nearby needs to update this app`
				}
				onPress={() => router.push("/me/connection")}
			/>
		);
	return (
		<NoticeStrip
			icon={RadioTower}
			text={t`No one in range; messages will wait`}
		/>
	);
}
