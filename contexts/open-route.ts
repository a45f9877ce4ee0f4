import { type Href, router } from "expo-router";

const TAB_ROUTES = ["/", "/nearby", "/help", "/contacts", "/me"];

/** Opens a route from anywhere. A tab is returned to, since pushing it would stack a second set of tabs. */
export function openRoute(route: string): void {
	// The engine knows routes only as text.
	const href = route as Href;
	if (TAB_ROUTES.includes(route) && router.canDismiss()) router.dismissTo(href);
	else router.navigate(href);
}
