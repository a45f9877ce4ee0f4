import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { usePermission } from "@/hooks/usePermission";
import { useQuery } from "@/hooks/useQuery";
import { isFindAllowedToAnyone } from "@/src/stores/find";

/**
 * Warns a user who has allowed Find that their phone declines searches while it
 * cannot notify them.
 */
export function UnfindableWarning(): ReactElement | null {
	const { status, ask, openSettings } = usePermission("notifications");
	const wanted = useQuery(isFindAllowedToAnyone);
	if (!wanted || status === "granted") return null;
	return (
		<NoticeStrip
			tone="caution"
			icon={BellOff}
			text={t`Notifications are off for searches, so you can be found only while this app is open.`}
			action={status === "denied" ? t`Open settings` : t`Allow notifications`}
			onPress={status === "denied" ? openSettings : ask}
		/>
	);
}
