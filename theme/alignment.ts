import { I18nManager, StyleSheet } from "react-native";

/**
 * Text alignment. `start` and `end` follow the layout; `ltr` and `rtl` are the
 * side on which a script of that direction starts, whatever the layout.
 * React Native swaps "left" and "right" in a right-to-left layout.
 */
export const ALIGN = StyleSheet.create({
	start: { textAlign: "left" },
	end: { textAlign: "right" },
	center: { textAlign: "center" },
	ltr: { textAlign: I18nManager.isRTL ? "right" : "left" },
	rtl: { textAlign: I18nManager.isRTL ? "left" : "right" },
});
