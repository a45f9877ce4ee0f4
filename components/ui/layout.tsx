import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE, sheetOf } from "@/theme";

const GAPS = sheetOf(SPACE, (gap) => ({ gap }));

interface LayoutProps extends ViewProps {
	gap?: keyof typeof SPACE;
	/** Takes the room that its neighbours leave. */
	grow?: boolean;
}

export function Row({
	gap = "sm",
	grow,
	wrap,
	style,
	...rest
}: LayoutProps & { wrap?: boolean }): ReactElement {
	return (
		<View
			style={[
				styles.row,
				GAPS[gap],
				grow && styles.grow,
				wrap && styles.wrap,
				style,
			]}
			{...rest}
		/>
	);
}

export function Column({
	gap = "md",
	grow,
	centered,
	style,
	...rest
}: LayoutProps & { centered?: boolean }): ReactElement {
	return (
		<View
			style={[
				GAPS[gap],
				grow && styles.grow,
				centered && styles.centered,
				style,
			]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	grow: { flexGrow: 1, flexShrink: 1 },
	centered: { alignItems: "center", justifyContent: "center" },
});
