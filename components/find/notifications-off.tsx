import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { usePermission } from "@/hooks/usePermission";

/** Shows `text`, with the way to turn notifications on, while they are off. */
export function NotificationsOff({
	text,
}: {
	text: string;
}): ReactElement | null {
	const { status, ask, openSettings } = usePermission("notifications");
	if (status === "granted") return null;
	return (
		<NoticeStrip
			tone="caution"
			icon={BellOff}
			text={text}
			action={status === "denied" ? t`Open settings` : t`Allow notifications`}
			onPress={status === "denied" ? openSettings : ask}
		/>
	);
}
