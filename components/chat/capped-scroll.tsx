import type { ReactElement } from "react";
import {
	ScrollView,
	type ScrollViewProps,
	useWindowDimensions,
} from "react-native";

/** Takes at most this share of the window's height, and scrolls past it. */
export function CappedScroll({
	share,
	style,
	...rest
}: ScrollViewProps & { share: number }): ReactElement {
	const maxHeight = useWindowDimensions().height * share;
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			alwaysBounceVertical={false}
			style={[style, { maxHeight }]}
			{...rest}
		/>
	);
}
