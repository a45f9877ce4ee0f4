import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTapGuard } from "@/hooks/useTapGuard";
import { SPACE } from "@/theme";
import { ListRow } from "./list-row";
import { GuardedPressable } from "./tap-guard";
import { Toggle } from "./toggle";

interface SwitchRowProps {
	title: string;
	detail?: string;
	icon?: LucideIcon;
	leading?: ReactNode;
	value: boolean;
	onChange(value: boolean): void;
	disabled?: boolean;
}

/** A row of a Section. Tapping its text toggles the switch too. */
export function SwitchRow({
	value,
	onChange,
	disabled,
	...words
}: SwitchRowProps): ReactElement {
	return (
		<View style={[styles.row, useTapGuard(words.title)]}>
			<GuardedPressable
				accessible={false}
				tabIndex={-1}
				disabled={disabled}
				onPress={() => onChange(!value)}
				style={styles.words}
			>
				<ListRow {...words} />
			</GuardedPressable>
			<Toggle
				aria-label={words.title}
				value={value}
				onValueChange={onChange}
				disabled={disabled}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingEnd: SPACE.card },
	words: { flex: 1 },
});
