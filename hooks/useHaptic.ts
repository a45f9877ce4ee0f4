import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";
import { useEffect } from "react";
import { Platform } from "react-native";

const HAPTICS = {
	light: () => impactAsync(ImpactFeedbackStyle.Light),
	heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
};
export type Haptic = keyof typeof HAPTICS;

/** Plays `haptic` whenever it changes. */
export function useHaptic(haptic: Haptic | null): void {
	useEffect(() => {
		if (haptic && Platform.OS !== "web") void HAPTICS[haptic]();
	}, [haptic]);
}
