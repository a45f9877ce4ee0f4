import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Row } from "@/components/ui/layout";
import { PressableScale } from "@/components/ui/pressable-scale";
import { GuardedRows } from "@/components/ui/tap-guard";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/hooks/useRoom";
import { SIZE, SPACE } from "@/theme";

/** With less room than this for the person, at normal text size, the button moves under them. */
const LEAST_WIDTH = 140;

interface PersonRowProps {
	avatar: number;
	name: string;
	mark?: ReactNode;
	detail?: string;
	/** Text that changes when a row above this one comes or goes. */
	above: string;
	onOpen(): void;
	/** At the end of the row. */
	children?: ReactNode;
}

export function PersonRow({
	avatar,
	name,
	mark,
	detail,
	above,
	onOpen,
	children,
}: PersonRowProps): ReactElement {
	const flexBasis = LEAST_WIDTH * useTextScale();
	return (
		<GuardedRows
			role="group"
			aria-label={name}
			order={above}
			style={styles.row}
		>
			<PressableScale onPress={onOpen} style={[styles.person, { flexBasis }]}>
				<Avatar avatar={avatar} size={40} />
				<View style={styles.words}>
					<Row gap="xs">
						<Text variant="strong" numberOfLines={2} style={styles.name}>
							{name}
						</Text>
						{mark}
					</Row>
					{detail ? (
						<Text variant="caption" ink="muted" numberOfLines={2}>
							{detail}
						</Text>
					) : null}
				</View>
			</PressableScale>
			{children}
		</GuardedRows>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: SPACE.sm,
		paddingHorizontal: SPACE.md,
		paddingVertical: 10,
	},
	person: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: SIZE.target,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
	},
	words: { flex: 1 },
	name: { flexShrink: 1 },
});
