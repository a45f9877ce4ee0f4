import type { ReactElement } from "react";
import {
	Text as NativeText,
	type TextProps as NativeTextProps,
	StyleSheet,
} from "react-native";
import { useTypeStyle } from "@/hooks/useTypeStyle";
import { directionOf } from "@/src/rules/direction";
import { type Ink, usePalette } from "@/theme";
import { TYPE, type TypeVariant } from "@/theme/typography";

interface TextProps extends NativeTextProps {
	variant?: TypeVariant;
	ink?: Ink;
	centered?: boolean;
}

export function Text({
	variant = "body",
	ink = "text",
	centered,
	style,
	...rest
}: TextProps): ReactElement {
	const palette = usePalette();
	const type = useTypeStyle(variant, rest.maxFontSizeMultiplier);
	return (
		<NativeText
			maxFontSizeMultiplier={TYPE[variant].maxScale}
			style={[
				type,
				{ color: palette[ink] },
				centered ? styles.centered : styles.ltr,
				style,
			]}
			{...rest}
		/>
	);
}

/** A passage that a person wrote, set in the direction of its own script. */
export function UserText({
	children,
	style,
	...rest
}: TextProps & { children: string }): ReactElement {
	const writingDirection = directionOf(children);
	return (
		<Text
			style={[
				{ writingDirection },
				!rest.centered && styles[writingDirection],
				style,
			]}
			{...rest}
		>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	centered: { textAlign: "center" },
	ltr: { textAlign: "left" },
	rtl: { textAlign: "right" },
});
