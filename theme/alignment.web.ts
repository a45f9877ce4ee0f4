import { StyleSheet } from "react-native";

/** A browser never swaps "left" and "right". It has "start" and "end", which React Native's types lack. */
export const ALIGN = StyleSheet.create({
	start: { textAlign: "start" } as object,
	end: { textAlign: "end" } as object,
	center: { textAlign: "center" },
});
