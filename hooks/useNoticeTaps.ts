import { useEffect } from "react";
import { openRoute } from "@/contexts/open-route";
import { useInstall } from "./useInstall";

/** Opens the route of a tapped notification, also the one that launched the app. */
export function useNoticeTaps(): void {
	const { notifications } = useInstall().platform;
	useEffect(
		() =>
			notifications.onResponse(({ action, route }) => {
				if (action === "open") openRoute(route);
			}),
		[notifications],
	);
}
