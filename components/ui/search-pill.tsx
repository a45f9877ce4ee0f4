import { t } from "@lingui/core/macro";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, SPACE } from "@/theme";
import { BareInput } from "./bare-input";
import { IconButton } from "./button";
import { Icon } from "./icon";

interface SearchPillProps {
	/** Also its placeholder. */
	label: string;
	value: string;
	onChangeText(text: string): void;
}

export function SearchPill({ label, ...input }: SearchPillProps): ReactElement {
	const typed = input.value !== "";
	return (
		<View style={styles.frame}>
			<BareInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				enterKeyHint="search"
				autoCapitalize="none"
				autoCorrect={false}
				style={[styles.input, typed && styles.clearable]}
				{...input}
			/>
			<View style={styles.lens}>
				<Icon icon={Search} size={20} ink="muted" />
			</View>
			{typed && (
				<IconButton
					icon={X}
					label={t`Clear search`}
					onPress={() => input.onChangeText("")}
					style={styles.clear}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { justifyContent: "center" },
	input: { paddingStart: SIZE.target + 2 },
	clearable: { paddingEnd: SIZE.target + 2 },
	lens: { position: "absolute", start: SPACE.lg, pointerEvents: "none" },
	clear: { position: "absolute", end: 2 },
});
