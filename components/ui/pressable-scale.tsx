import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import type { ReactElement } from "react";
import {
	Platform,
	// biome-ignore lint/style/noRestrictedImports: this is where it gets its guard
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated";
import { useGuardedPress } from "@/hooks/useGuardedPress";

const MovingPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 140, dampingRatio: 0.7 };

/** The base of every button: it shrinks and fades while pressed, with a light haptic. */
export function PressableScale({
	style,
	meaning,
	onPress,
	disabled,
	...rest
}: Omit<PressableProps, "style" | "onPress"> & {
	style?: StyleProp<ViewStyle>;
	/** For the tap guard, where the label does not say what a press does. */
	meaning?: string;
	onPress(): void;
}): ReactElement {
	const [guard, press] = useGuardedPress(meaning ?? rest["aria-label"], () => {
		if (Platform.OS !== "web") void impactAsync(ImpactFeedbackStyle.Light);
		onPress();
	});
	const depth = useSharedValue(0);
	const pressed = useAnimatedStyle(() => ({
		opacity: disabled ? 0.4 : 1 - depth.get() * 0.2,
		transform: [{ scale: 1 - depth.get() * 0.03 }],
	}));
	return (
		<MovingPressable
			role="button"
			disabled={disabled}
			onPressIn={() => depth.set(withSpring(1, SPRING))}
			onPressOut={() => depth.set(withSpring(0, SPRING))}
			onPress={press}
			style={[style, guard, pressed]}
			{...rest}
		/>
	);
}
