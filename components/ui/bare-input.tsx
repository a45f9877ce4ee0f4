import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { noteInput } from "@/contexts/last-input";
import { useMaxScale, useTypeStyle } from "@/hooks/useTypeStyle";
import { RADIUS, SIZE, SPACE, usePalette, useScheme } from "@/theme";
import { useDirection } from "@/theme/direction";

/** A text input with no visible label. Give it an `aria-label`. */
export function BareInput({
	style,
	onChangeText,
	...rest
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
	const palette = usePalette();
	const scheme = useScheme();
	const rightToLeft = useDirection() === "rtl";
	// A line height pushes one-line text off centre on iOS.
	const { fontSize } = useTypeStyle("body");
	const maxScale = useMaxScale("body");
	return (
		<TextInput
			placeholderTextColor={palette.muted}
			cursorColor={palette.text}
			keyboardAppearance={scheme}
			maxFontSizeMultiplier={maxScale}
			onChangeText={(text) => {
				noteInput();
				onChangeText?.(text);
			}}
			style={[
				styles.pill,
				rightToLeft && styles.rightToLeft,
				{ fontSize, color: palette.text, backgroundColor: palette.fill },
				style,
			]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({
	// Unlike a Text, an input does not take its side from the layout.
	rightToLeft: { textAlign: "right" },
	pill: {
		minHeight: SIZE.control,
		minWidth: 0,
		paddingHorizontal: SPACE.card,
		paddingVertical: SPACE.md,
		borderRadius: RADIUS.bubble,
	},
});
