import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { type Ink, RADIUS, SIZE, usePalette } from "@/theme";

interface InkDiscProps {
	icon: LucideIcon;
	ink: Ink;
}

/** An icon on a faint disc of the same colour, which is visible on any bubble. */
export function InkDisc({ icon, ink }: InkDiscProps): ReactElement {
	const backgroundColor = usePalette()[ink];
	return (
		<View style={styles.disc}>
			<View
				style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor }]}
			/>
			<Icon icon={icon} ink={ink} size={20} />
		</View>
	);
}

export function InkButton({
	label,
	disabled,
	onPress,
	...disc
}: InkDiscProps & {
	label: string;
	disabled?: boolean;
	onPress(): void;
}): ReactElement {
	return (
		<PressableScale aria-label={label} disabled={disabled} onPress={onPress}>
			<InkDisc {...disc} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	disc: {
		width: SIZE.target,
		height: SIZE.target,
		alignItems: "center",
		justifyContent: "center",
	},
	wash: { borderRadius: RADIUS.pill, opacity: 0.12 },
});
