import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { PALETTES, type Palette, type Scheme } from "./colors";

/** Worked out once at the root, or every text and icon would listen to the system. */
export const SchemeContext = createContext<Scheme>("light");

export function useSystemScheme(): Scheme {
	return useColorScheme() === "dark" ? "dark" : "light";
}

export function useScheme(): Scheme {
	return use(SchemeContext);
}

export function usePalette(): Palette {
	return PALETTES[useScheme()];
}
