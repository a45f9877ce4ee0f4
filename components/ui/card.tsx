import type { ReactElement } from "react";
import {
	FlatList,
	type FlatListProps,
	StyleSheet,
	View,
	type ViewProps,
} from "react-native";
import { RADIUS, SPACE, TONES, type Tone, usePalette } from "@/theme";

export function Card({
	tone,
	style,
	...rest
}: ViewProps & { tone?: Tone }): ReactElement {
	const palette = usePalette();
	const backgroundColor = palette[tone ? TONES[tone].ground : "card"];
	return <View style={[styles.card, { backgroundColor }, style]} {...rest} />;
}

// Used in place of `gap`: when FlatList's window ends inside a gap, it takes that
// for the list's end and draws every row.
function Spacer(): ReactElement {
	return <View style={styles.spaced} />;
}

/** A long list of cards that draws only those in view. Goes in `<Screen scroll={false}>`. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
	return (
		<FlatList
			contentContainerStyle={styles.list}
			keyboardShouldPersistTaps="handled"
			windowSize={5}
			ItemSeparatorComponent={Spacer}
			ListHeaderComponentStyle={styles.spaced}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: RADIUS.card, padding: SPACE.card, gap: SPACE.md },
	spaced: { paddingBottom: SPACE.sm },
	list: { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.xs },
});
