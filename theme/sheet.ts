import { StyleSheet, type TextStyle } from "react-native";

/** A style for each entry of a table. Made ahead, they cost a row far less than styles made as it is drawn. */
export function sheetOf<Key extends string, Value, Style extends TextStyle>(
	table: Record<Key, Value>,
	styleOf: (value: Value) => Style,
): Record<Key, Style>;
export function sheetOf<Value>(
	table: Record<string, Value>,
	styleOf: (value: Value) => TextStyle,
): Record<string, TextStyle> {
	return StyleSheet.create(
		Object.fromEntries(
			Object.entries(table).map(([key, value]) => [key, styleOf(value)]),
		),
	);
}
