import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useInstall } from "./useInstall";

/** Opens the route of a tapped notification, also the one that launched the app. */
export function useNoticeTaps(): void {
	const { notifications } = useInstall().platform;
	useEffect(
		() =>
			notifications.onResponse(({ action, route }) => {
				// The engine knows routes only as text.
				if (action === "open") router.navigate(route as Href);
			}),
		[notifications],
	);
}
