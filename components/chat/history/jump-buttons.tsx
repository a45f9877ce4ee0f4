import { plural, t } from "@lingui/core/macro";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { SPACE, usePalette } from "@/theme";
import type { Unseen } from "./useMarkSeenAsRead";

export function UnreadButton({
	count,
	earlier,
	onPress,
}: Unseen & { onPress(): void }): ReactElement {
	const palette = usePalette();
	return (
		<Button
			compact
			label={plural(count, { other: "# unread" })}
			spokenLabel={
				earlier
					? plural(count, { other: "# unread, further up" })
					: plural(count, { other: "# unread, further down" })
			}
			icon={earlier ? ArrowUp : ArrowDown}
			onPress={onPress}
			style={[
				styles.unread,
				earlier ? styles.top : styles.bottom,
				{ borderColor: palette.background },
			]}
		/>
	);
}

export function LatestButton({ onPress }: { onPress(): void }): ReactElement {
	const palette = usePalette();
	return (
		<IconButton
			icon={ChevronsDown}
			label={t`Go to the latest message`}
			onPress={onPress}
			style={[
				styles.latest,
				styles.bottom,
				{ backgroundColor: palette.raised, borderColor: palette.line },
			]}
		/>
	);
}

const styles = StyleSheet.create({
	unread: { position: "absolute", alignSelf: "center", borderWidth: 2 },
	latest: { position: "absolute", end: SPACE.card, borderWidth: 1 },
	top: { top: SPACE.sm },
	bottom: { bottom: SPACE.sm },
});
