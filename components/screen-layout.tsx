import type { ReactElement } from "react";
import { OnceUnlocked } from "@/components/app-lock/lock-gate";
import { Translated } from "@/components/language/language-layout";

/** Wraps each screen of a navigator. The tabs are a navigator themselves, and wrap their own. */
export function screenLayout({
	route,
	children,
}: {
	route: { name: string };
	children: ReactElement;
}): ReactElement {
	if (route.name === "(tabs)") return children;
	return (
		<OnceUnlocked>
			<Translated>{children}</Translated>
		</OnceUnlocked>
	);
}
