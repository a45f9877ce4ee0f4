import { plural } from "@lingui/core/macro";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { RADIUS, usePalette } from "@/theme";

const OVERLAP = 8;

/** How many phones take part. One too many is how people notice an onlooker who scanned the code. */
export function Headcount({ people }: { people: number }): ReactElement {
	const { primary, background } = usePalette();
	const words = plural(people, { other: "# people, counting you" });
	useAnnouncement(words);
	return (
		<Row wrap aria-live="polite" style={styles.row}>
			<View style={styles.heads}>
				{Array.from({ length: people }, (_, place) => place).map((place) => (
					<View
						key={place}
						style={[
							styles.head,
							{ backgroundColor: primary, borderColor: background },
						]}
					>
						<Icon icon={UserRound} size={16} ink="onPrimary" />
					</View>
				))}
			</View>
			<Text variant="strong" centered style={styles.words}>
				{words}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: "center", rowGap: 0 },
	heads: { flexDirection: "row", paddingStart: OVERLAP },
	head: {
		width: 32,
		height: 32,
		marginStart: -OVERLAP,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 2,
		borderRadius: RADIUS.pill,
	},
	words: { maxWidth: "100%" },
});
