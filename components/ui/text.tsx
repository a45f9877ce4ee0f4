import type { ReactElement, ReactNode } from "react";
import {
	Text as NativeText,
	type TextProps as NativeTextProps,
	StyleSheet,
} from "react-native";
import {
	MaxScaleContext,
	useMaxScale,
	useTypeStyle,
} from "@/hooks/useTypeStyle";
import { directionOf } from "@/src/text/direction";
import { type Ink, useInk } from "@/theme";
import { ALIGN } from "@/theme/alignment";
import { useDirection } from "@/theme/direction";
import type { TypeVariant } from "@/theme/typography";

interface TextProps extends NativeTextProps {
	variant?: TypeVariant;
	ink?: Ink;
	centered?: boolean;
}

const PINNED_SCALE = 1.3;

/** Limits text scaling in headers and footers, which would otherwise crowd out the content. */
export function PinnedText({
	children,
}: {
	children: ReactNode;
}): ReactElement {
	return <MaxScaleContext value={PINNED_SCALE}>{children}</MaxScaleContext>;
}

export function Text({
	variant = "body",
	ink = "text",
	centered,
	style,
	...rest
}: TextProps): ReactElement {
	const color = useInk(ink);
	const direction = directionOf(
		[rest.children]
			.flat()
			.filter((child) => typeof child === "string")
			.join(""),
	);
	const maxScale = useMaxScale(variant);
	const type = useTypeStyle(variant);
	return (
		<NativeText
			maxFontSizeMultiplier={maxScale}
			style={[
				type,
				color,
				directions[direction],
				centered ? ALIGN.center : ALIGN.start,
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
	const side = directionOf(children) === useDirection() ? "start" : "end";
	return (
		<Text style={[!rest.centered && ALIGN[side], style]} {...rest}>
			{children}
		</Text>
	);
}

const directions = StyleSheet.create({
	ltr: { writingDirection: "ltr" },
	rtl: { writingDirection: "rtl" },
});
