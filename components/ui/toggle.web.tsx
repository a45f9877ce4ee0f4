import type { ReactElement } from "react";
import { StyleSheet, Switch, type SwitchProps, View } from "react-native";
import { RADIUS, SIZE, usePalette } from "@/theme";

/** A browser has no system switch, so one like a phone's is drawn under the real input. */
export function Toggle(props: SwitchProps): ReactElement {
	const palette = usePalette();
	const { value, disabled } = props;
	return (
		<View style={[styles.target, disabled && styles.disabled]}>
			<View
				style={[
					styles.track,
					{ backgroundColor: value ? palette.primary : palette.switchOff },
				]}
			>
				<View
					style={[
						styles.thumb,
						value && {
							alignSelf: "flex-end",
							backgroundColor: palette.onPrimary,
						},
					]}
				/>
			</View>
			<Switch {...props} style={styles.input} />
		</View>
	);
}

const styles = StyleSheet.create({
	target: { height: SIZE.target, justifyContent: "center", overflow: "hidden" },
	track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
	thumb: {
		width: 24,
		height: 24,
		borderRadius: RADIUS.pill,
		backgroundColor: "white",
	},
	input: {
		position: "absolute",
		height: SIZE.target,
		maxWidth: "100%",
		overflow: "hidden",
		opacity: 0,
	},
	disabled: { opacity: 0.4 },
});
