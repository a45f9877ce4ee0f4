import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import { Icon } from "./icon";
import { Row } from "./layout";
import { ListRow } from "./list-row";
import { PressableScale } from "./pressable-scale";
import { Section } from "./section";
import { GuardedPressable } from "./tap-guard";
import { Text } from "./text";

interface Option<Value> {
	value: Value;
	label: string;
	/** ChoiceList shows these two; ChoicePills has no room. */
	detail?: string;
	icon?: LucideIcon;
}

interface ChoiceProps<Value> {
	/** Names the question for screen readers. */
	label: string;
	options: readonly Option<Value>[];
	value: Value | null;
	onChange(value: Value): void;
}

/** One of a few short answers, side by side. */
export function ChoicePills<Value extends string>({
	label,
	options,
	value,
	onChange,
	perRow,
}: ChoiceProps<Value> & {
	/** Wraps at this many a row, so that no answer is left alone on the last row. */
	perRow?: 2 | 3;
}): ReactElement {
	const palette = usePalette();
	return (
		<Row wrap role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const chosen = option.value === value;
				return (
					<PressableScale
						key={option.value}
						role="radio"
						aria-checked={chosen}
						onPress={() => onChange(option.value)}
						style={[
							styles.pill,
							perRow && { minWidth: `${90 / perRow}%` },
							{ backgroundColor: chosen ? palette.primary : palette.fill },
						]}
					>
						<Text
							variant="detail"
							ink={chosen ? "onPrimary" : "text"}
							centered
							style={styles.pillLabel}
						>
							{option.label}
						</Text>
					</PressableScale>
				);
			})}
		</Row>
	);
}

/** One of a few answers that each need a line of explanation. */
export function ChoiceList<Value extends string>({
	label,
	options,
	value,
	onChange,
}: ChoiceProps<Value>): ReactElement {
	return (
		<View role="radiogroup" aria-label={label}>
			<Section>
				{options.map(({ value: answer, label: title, ...rest }) => (
					<CheckRow
						key={answer}
						kind="radio"
						title={title}
						checked={answer === value}
						onChange={() => onChange(answer)}
						{...rest}
					/>
				))}
			</Section>
		</View>
	);
}

const MARKS = {
	radio: { on: CircleCheck, off: Circle },
	checkbox: { on: SquareCheck, off: Square },
};

interface CheckRowProps {
	title: string;
	detail?: string;
	icon?: LucideIcon;
	leading?: ReactNode;
	kind?: keyof typeof MARKS;
	checked: boolean;
	onChange(checked: boolean): void;
}

/** A line of a Section, for picking several: contacts, messages. */
export function CheckRow({
	kind = "checkbox",
	checked,
	onChange,
	...row
}: CheckRowProps): ReactElement {
	const palette = usePalette();
	return (
		<GuardedPressable
			meaning={row.title}
			role={kind}
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			style={({ pressed }) =>
				(pressed || checked) && { backgroundColor: palette.fill }
			}
		>
			<ListRow
				{...row}
				trailing={
					<Icon
						icon={MARKS[kind][checked ? "on" : "off"]}
						size={24}
						ink={checked ? "text" : "muted"}
					/>
				}
			/>
		</GuardedPressable>
	);
}

const styles = StyleSheet.create({
	pill: {
		flexGrow: 1,
		minHeight: SIZE.target,
		minWidth: SIZE.target,
		maxWidth: "100%",
		justifyContent: "center",
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.card,
	},
	pillLabel: { fontWeight: "600" },
});
