import { use } from "react";
import { type TextStyle, useColorScheme, type ViewStyle } from "react-native";
import { type Ink, PALETTES, type Palette, type Scheme } from "./colors";
import { SchemeContext } from "./scheme-context";
import { sheetOf } from "./sheet";

function inBothSchemes<Style extends TextStyle>(
	styleOf: (color: string) => Style,
): Record<Scheme, Record<keyof Palette, Style>> {
	return {
		light: sheetOf(PALETTES.light, styleOf),
		dark: sheetOf(PALETTES.dark, styleOf),
	};
}

const INKS = inBothSchemes((color) => ({ color }));
const GROUNDS = inBothSchemes((backgroundColor) => ({ backgroundColor }));

export function useSystemScheme(): Scheme {
	return useColorScheme() === "dark" ? "dark" : "light";
}

export function useScheme(): Scheme {
	return use(SchemeContext);
}

export function usePalette(): Palette {
	return PALETTES[useScheme()];
}

export function useInk(ink: Ink): TextStyle {
	return INKS[useScheme()][ink];
}

export function useGrounds(): Record<keyof Palette, ViewStyle> {
	return GROUNDS[useScheme()];
}
