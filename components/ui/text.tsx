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
	const writingDirection =
		typeof rest.children === "string" ? directionOf(rest.children) : "ltr";
	const type = useTypeStyle(variant, rest.maxFontSizeMultiplier);
	return (
		<NativeText
			maxFontSizeMultiplier={TYPE[variant].maxScale}
			style={[
				type,
				{ color: palette[ink], writingDirection },
				centered ? styles.centered : styles.ltr,
				style,
			]}
			{...rest}
		/>
	);
}

/** A passage that a person wrote, aligned to the side that its script starts from. */
export function UserText({
	children,
	style,
	...rest
}: TextProps & { children: string }): ReactElement {
	return (
		<Text
			style={[!rest.centered && styles[directionOf(children)], style]}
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
