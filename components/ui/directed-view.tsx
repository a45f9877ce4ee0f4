import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { DirectionContext, type LayoutDirection } from "@/theme/direction";

/** Lays out everything inside it in one direction. Unlike `I18nManager`, it needs no restart. */
export function DirectedView({
	direction,
	style,
	...rest
}: ViewProps & { direction: LayoutDirection }): ReactElement {
	const directed =
		Platform.OS === "web"
			? { style, dir: direction }
			: { style: [style, { direction }] };
	return (
		<DirectionContext value={direction}>
			<View {...rest} {...directed} />
		</DirectionContext>
	);
}
