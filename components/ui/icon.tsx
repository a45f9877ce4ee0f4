import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Ink, RADIUS, TONES, type Tone, usePalette } from "@/theme";

interface IconProps {
	icon: LucideIcon;
	size?: number;
}

/** Screen readers skip an icon that has no `label`. */
export function Icon({
	icon: Glyph,
	size = 22,
	ink = "text",
	label,
}: IconProps & {
	ink?: Ink;
	/** For an icon that stands alone, such as a lock or a delivery state. */
	label?: string;
}): ReactElement {
	const palette = usePalette();
	return (
		<View
			accessible={Boolean(label)}
			role={label ? "img" : undefined}
			aria-label={label}
		>
			<Glyph
				size={size}
				color={palette[ink]}
				strokeWidth={size > 30 ? 1.6 : 2}
			/>
		</View>
	);
}

/** A large icon on a tinted disc, to head a page or a card. */
export function Emblem({
	icon,
	size = 88,
	tone = "neutral",
}: IconProps & { tone?: Tone }): ReactElement {
	const palette = usePalette();
	const { ink, ground } = TONES[tone];
	return (
		<View
			style={[
				styles.disc,
				{ width: size, height: size, backgroundColor: palette[ground] },
			]}
		>
			<Icon icon={icon} size={Math.round(size * 0.46)} ink={ink} />
		</View>
	);
}

const styles = StyleSheet.create({
	disc: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
});
