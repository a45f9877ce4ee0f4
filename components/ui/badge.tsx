import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, TONES, type Tone, usePalette } from "@/theme";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

interface BadgeProps {
	label: string;
	tone?: Tone;
	icon?: LucideIcon;
}

export type BadgeLook = Required<BadgeProps>;

export function Badge({
	label,
	tone = "neutral",
	icon,
}: BadgeProps): ReactElement {
	const palette = usePalette();
	const { ink, ground } = TONES[tone];
	// The outer row keeps the pill as narrow as its words inside a column.
	return (
		<Row style={styles.frame}>
			<Row
				gap="xs"
				style={[styles.badge, { backgroundColor: palette[ground] }]}
			>
				{icon && <Icon icon={icon} size={14} ink={ink} />}
				<Text variant="caption" ink={ink} style={styles.label}>
					{label}
				</Text>
			</Row>
		</Row>
	);
}

/** Hidden at zero. Screen readers say `label`: "3 unread". */
export function CountBadge({
	count,
	label,
}: {
	count: number;
	label: string;
}): ReactElement | null {
	const palette = usePalette();
	if (count === 0) return null;
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={[styles.count, { backgroundColor: palette.primary }]}
		>
			<Text variant="tiny" ink="onPrimary" centered>
				{count > 99 ? "99+" : count}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { maxWidth: "100%" },
	badge: {
		flexShrink: 1,
		paddingHorizontal: SPACE.sm,
		paddingVertical: 3,
		borderRadius: RADIUS.strip,
	},
	label: { flexShrink: 1, fontWeight: "600" },
	count: {
		minWidth: 20,
		height: 20,
		justifyContent: "center",
		paddingHorizontal: 5,
		borderRadius: RADIUS.pill,
	},
});
