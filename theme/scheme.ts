import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import type { Settings } from "@/src/stores/settings";
import { PALETTES, type Palette, type Scheme } from "./colors";

export const AppearanceContext =
	createContext<Settings["appearance"]>("system");

export function useScheme(): Scheme {
	const chosen = use(AppearanceContext);
	const system = useColorScheme() === "dark" ? "dark" : "light";
	return chosen === "system" ? system : chosen;
}

export function usePalette(): Palette {
	return PALETTES[useScheme()];
}
