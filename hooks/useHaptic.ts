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
	medium: () => impactAsync(ImpactFeedbackStyle.Medium),
	heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
};
export type Haptic = keyof typeof HAPTICS;

const BETWEEN_BEATS_MS = 110;

export function playHaptic(haptic: Haptic, beats = 1): void {
	if (Platform.OS === "web") return;
	void HAPTICS[haptic]();
	if (beats > 1)
		setTimeout(() => playHaptic(haptic, beats - 1), BETWEEN_BEATS_MS);
}

/** Plays `haptic` whenever it changes. */
export function useHaptic(haptic: Haptic | null): void {
	useEffect(() => {
		if (haptic) playHaptic(haptic);
	}, [haptic]);
}
