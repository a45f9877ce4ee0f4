import { type ReactElement, use } from "react";
import { Modal } from "react-native";
import { ConcealedContext } from "@/contexts/concealed";
import { OVERLAYS_ARE_MODALS } from "./overlay";
import { TapShield } from "./tap-guard";

/** Puts a view that fills its parent over the whole app. `onBack` gets the Back key and Escape. */
export function OverlayWindow({
	label,
	onBack,
	children,
}: {
	label: string;
	onBack(): void;
	children: ReactElement;
}): ReactElement | null {
	if (use(ConcealedContext)) return null;
	if (!OVERLAYS_ARE_MODALS) return children;
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			onRequestClose={onBack}
		>
			{children}
			<TapShield />
		</Modal>
	);
}
