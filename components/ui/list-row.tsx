import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCramped } from "@/hooks/useRoom";
import { RADIUS, SPACE, usePalette } from "@/theme";
import { Icon } from "./icon";
import { Row } from "./layout";
import { GuardedPressable } from "./tap-guard";
import { Text } from "./text";

interface ListRowProps {
	title: string;
	/** Words, or elements of your own, under the title. */
	detail?: ReactNode;
	/** Cuts the title and the detail to this many lines each. */
	lines?: number;
	icon?: LucideIcon;
	leading?: ReactNode;
	/** Directly after the title: a lock, a badge. */
	mark?: ReactNode;
	/** Replaces the chevron. A row that holds a button takes no `onPress`. */
	trailing?: ReactNode;
	/** A card of its own, rather than a line of a Section. */
	card?: boolean;
	danger?: boolean;
	onPress?(): void;
	onLongPress?(): void;
	testID?: string;
}

/** Left out when large text needs its room, so that long words stay whole. */
function RowIcon(props: ComponentProps<typeof Icon>): ReactElement | null {
	return useCramped() ? null : <Icon {...props} />;
}

export function ListRow({
	title,
	detail,
	lines,
	icon,
	leading,
	mark,
	card,
	danger,
	onPress,
	onLongPress,
	trailing,
	testID,
}: ListRowProps): ReactElement {
	const palette = usePalette();
	const ink = danger ? "danger" : "text";
	const showsChevron = onPress && !card && !danger && trailing === undefined;
	const frame = [
		styles.row,
		card && [styles.card, { backgroundColor: palette.card }],
	];
	const content = (
		<>
			{icon ? <RowIcon icon={icon} ink={ink} /> : leading}
			<View style={styles.words}>
				<Row gap="xs">
					<Text
						variant={card ? "strong" : "body"}
						ink={ink}
						numberOfLines={lines}
						style={styles.title}
					>
						{title}
					</Text>
					{mark}
				</Row>
				{typeof detail === "string" ? (
					<Text variant="detail" ink="muted" numberOfLines={lines}>
						{detail}
					</Text>
				) : (
					detail
				)}
			</View>
			{showsChevron ? (
				<Icon icon={ChevronRight} size={18} ink="muted" />
			) : (
				trailing
			)}
		</>
	);
	if (!onPress)
		return (
			<View style={frame} testID={testID}>
				{content}
			</View>
		);
	return (
		<GuardedPressable
			role="button"
			meaning={title}
			style={({ pressed }) => [
				frame,
				pressed && { backgroundColor: palette.line },
			]}
			onPress={onPress}
			onLongPress={onLongPress}
			testID={testID}
		>
			{content}
		</GuardedPressable>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 54,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		paddingHorizontal: SPACE.card,
		paddingVertical: SPACE.md,
	},
	card: { borderRadius: RADIUS.card, paddingVertical: 14, paddingStart: 14 },
	words: { flex: 1, gap: 2 },
	title: { flexShrink: 1 },
});
