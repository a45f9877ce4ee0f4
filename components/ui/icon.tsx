import type { LucideIcon } from "lucide-react-native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Forward from "lucide-react-native/icons/forward";
import LogOut from "lucide-react-native/icons/log-out";
import Reply from "lucide-react-native/icons/reply";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Ink, RADIUS, TONES, type Tone, usePalette } from "@/theme";
import { useDirection } from "@/theme/direction";

/** These point along the line of reading, so they turn round with it. */
const DIRECTIONAL = new Set([
	ChevronLeft,
	ChevronRight,
	Forward,
	LogOut,
	Reply,
]);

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
	const mirrored = useDirection() === "rtl" && DIRECTIONAL.has(Glyph);
	return (
		<View
			accessible={Boolean(label)}
			role={label ? "img" : undefined}
			aria-label={label}
			style={mirrored && styles.mirrored}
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
	mirrored: { transform: [{ scaleX: -1 }] },
	disc: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
});
