import { useEffect, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

/** A little longer than the gap in a double tap, and shorter than reading a label takes. */
const SETTLES_IN = 350;

/**
 * A style under which a control takes no touch just after it appears or its `label` changes.
 * Such a touch was aimed at whatever was there before. Keyboards and screen readers are not held up.
 */
export function useTapGuard(label = ""): StyleProp<ViewStyle> {
	// A count or a timer in a label does not change what the control does.
	const meaning = label.replace(/\p{Nd}/gu, "");
	const [settled, setSettled] = useState<string | null>(null);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(meaning), SETTLES_IN);
		return () => clearTimeout(timer);
	}, [meaning]);
	return settled === meaning ? null : styles.inert;
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
