import {
	Children,
	isValidElement,
	type ReactElement,
	type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, usePalette } from "@/theme";
import { Column } from "./layout";
import { Text } from "./text";

export function SectionLabel({ children }: { children: string }): ReactElement {
	return (
		<Text
			role="heading"
			aria-level={2}
			variant="label"
			ink="muted"
			style={styles.label}
		>
			{children}
		</Text>
	);
}

export function SectionNote({ children }: { children: string }): ReactElement {
	return (
		<Text variant="caption" ink="muted" style={styles.note}>
			{children}
		</Text>
	);
}

interface SectionProps {
	label?: string;
	/** Small print under the card. */
	note?: string;
	children: ReactNode;
}

/** Rows on one card, with a line between them. */
export function Section({ label, note, children }: SectionProps): ReactElement {
	const palette = usePalette();
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<Column gap="sm">
			{label ? <SectionLabel>{label}</SectionLabel> : null}
			<View style={[styles.card, { backgroundColor: palette.card }]}>
				{rows.map((row, index) => (
					<View key={row.key}>
						{row}
						{index > 0 && (
							<View style={[styles.line, { backgroundColor: palette.line }]} />
						)}
					</View>
				))}
			</View>
			{note ? <SectionNote>{note}</SectionNote> : null}
		</Column>
	);
}

const styles = StyleSheet.create({
	label: { paddingHorizontal: SPACE.card, paddingTop: SPACE.sm },
	card: { borderRadius: RADIUS.card, overflow: "hidden" },
	line: {
		position: "absolute",
		top: 0,
		left: SPACE.card,
		right: SPACE.card,
		height: StyleSheet.hairlineWidth,
	},
	note: { paddingHorizontal: SPACE.card },
});
