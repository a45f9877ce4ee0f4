import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Ink, RADIUS, usePalette } from "@/theme";

interface ProgressBarProps {
	/** From 0 to 1. */
	value: number;
	/** Spoken, not shown. */
	label: string;
	ink?: Ink;
}

export function ProgressBar({
	value,
	label,
	ink = "text",
}: ProgressBarProps): ReactElement {
	const backgroundColor = usePalette()[ink];
	const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.bar}
		>
			<View
				style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]}
			/>
			<View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { height: 6, borderRadius: RADIUS.pill, overflow: "hidden" },
	track: { opacity: 0.16 },
});
