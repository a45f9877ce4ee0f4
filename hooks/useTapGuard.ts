import { useLayoutEffect, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import {
	isRightAfterInput,
	SETTLE_MS,
	shieldLastTap,
} from "@/contexts/last-input";

/**
 * Keeps a control from taking a tap that was aimed at whatever was there before.
 *
 * If it appears or its `meaning` changes by itself, the returned style makes it ignore touches for a moment.
 * If the user's own tap or typing caused that, it works at once, except under that tap (see `TapShield`).
 */
export function useTapGuard(
	meaning = "",
	settleMs = SETTLE_MS,
): StyleProp<ViewStyle> {
	const [unsettled, setUnsettled] = useState(() =>
		isRightAfterInput() ? null : meaning,
	);
	useLayoutEffect(() => {
		shieldLastTap();
		const expected = isRightAfterInput();
		setUnsettled(expected ? null : meaning);
		const timer = expected
			? undefined
			: setTimeout(() => setUnsettled(null), settleMs);
		return () => {
			clearTimeout(timer);
			shieldLastTap();
		};
	}, [meaning, settleMs]);
	return unsettled === null ? null : styles.inert;
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
