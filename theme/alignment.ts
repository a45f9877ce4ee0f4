import { StyleSheet } from "react-native";

/** Text alignment. React Native swaps "left" and "right" in a right-to-left layout. */
export const ALIGN = StyleSheet.create({
	start: { textAlign: "left" },
	end: { textAlign: "right" },
	center: { textAlign: "center" },
});
