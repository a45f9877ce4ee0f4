import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useQuery } from "@/hooks/useQuery";
import { isFindAllowedToAnyone } from "@/src/stores/find";
import { NotificationsOff } from "./notifications-off";

/**
 * Warns a user who has allowed Find that their phone declines searches while it
 * cannot notify them.
 */
export function UnfindableWarning(): ReactElement | null {
	return useQuery(isFindAllowedToAnyone) ? (
		<NotificationsOff
			text={t`Notifications are off for searches, so you can be found only while this app is open.`}
		/>
	) : null;
}
