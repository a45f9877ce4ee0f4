import type { ReactElement } from "react";
import {
	Platform,
	// biome-ignore lint/style/noRestrictedImports: this is where it gets its guard
	Pressable,
	type PressableProps,
	StyleSheet,
	View,
	type ViewProps,
} from "react-native";
import { shieldedSpot } from "@/contexts/last-input";
import { useGuardedPress } from "@/hooks/useGuardedPress";
import { useTapGuard } from "@/hooks/useTapGuard";
import { useWatch } from "@/hooks/useWatch";

/** How far the second tap of a double tap may stray from the first. */
const STRAY = 32;

/** Use this in place of Pressable. `meaning` is any text that changes when the control's effect does. */
export function GuardedPressable({
	meaning,
	onPress,
	style,
	...rest
}: Omit<PressableProps, "onPress"> & {
	meaning?: string;
	onPress(): void;
}): ReactElement {
	const [guard, press] = useGuardedPress(meaning, onPress);
	return (
		<Pressable
			onPress={press}
			style={(state) => [
				typeof style === "function" ? style(state) : style,
				guard,
			]}
			{...rest}
		/>
	);
}

/** For rows that can slide under a finger. `order` is any text that changes when they move. */
export function GuardedRows({
	order,
	settleMs,
	style,
	...rest
}: ViewProps & { order: string; settleMs?: number }): ReactElement {
	return <View style={[style, useTapGuard(order, settleMs)]} {...rest} />;
}

/**
 * An unseen patch that takes the second tap of a double tap, when the first one changed the screen.
 * A Modal is a window of its own, so each draws one too.
 */
export function TapShield(): ReactElement | null {
	const spot = useWatch(shieldedSpot);
	return (
		spot && (
			<View style={styles.window}>
				<View
					testID="tap-shield"
					collapsable={false}
					onStartShouldSetResponder={() => true}
					style={[
						styles.patch,
						{ transform: [{ translateX: spot.x }, { translateY: spot.y }] },
					]}
				/>
			</View>
		)
	);
}

const styles = StyleSheet.create({
	// A touch's position counts from the left in every language.
	window: {
		position: "absolute",
		inset: 0,
		overflow: "hidden",
		pointerEvents: "box-none",
		...Platform.select<object>({
			web: { writingDirection: "ltr" },
			default: { direction: "ltr" },
		}),
	},
	patch: {
		width: 2 * STRAY,
		height: 2 * STRAY,
		margin: -STRAY,
		userSelect: "none",
	},
});
