import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import type { ReactElement } from "react";
import {
	Platform,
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
import { useTapGuard } from "@/hooks/useTapGuard";

const MovingPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 140, dampingRatio: 0.7 };

/** The base of every button: it shrinks and fades while pressed, with a light haptic. */
export function PressableScale({
	style,
	onPress,
	disabled,
	...rest
}: Omit<PressableProps, "style" | "onPress"> & {
	style?: StyleProp<ViewStyle>;
	onPress(): void;
}): ReactElement {
	const guard = useTapGuard(rest["aria-label"]);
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
			onPress={() => {
				if (Platform.OS !== "web") void impactAsync(ImpactFeedbackStyle.Light);
				onPress();
			}}
			style={[style, guard, pressed]}
			{...rest}
		/>
	);
}
