import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { HeaderButton } from "@/components/ui/tab-heading";
import { useQuery } from "@/hooks/useQuery";
import { countNewMoments } from "@/src/stores/moments";

const openMoments = (): void => router.push("/moments");

export function MomentsButton(): ReactElement {
	return (
		<HeaderButton
			icon={Hourglass}
			variant="secondary"
			label={t`Moments`}
			onPress={openMoments}
		/>
	);
}

/**
 * New moments get this strip and no notification, which could stay after the
 * moment has expired.
 */
export function NewMomentsStrip(): ReactElement | null {
	const count = useQuery(countNewMoments);
	return count ? (
		<NoticeStrip
			icon={Hourglass}
			text={plural(count, { one: "# new moment", other: "# new moments" })}
			onPress={openMoments}
		/>
	) : null;
}
