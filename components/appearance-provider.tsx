import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Appearance, Platform } from "react-native";
import { useWatch } from "@/hooks/useWatch";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Settings } from "@/src/stores/settings";
import { usePalette, useScheme, useSystemScheme } from "@/theme/scheme";
import { SchemeContext } from "@/theme/scheme-context";

type Chosen = Pick<Settings, "appearance">;

const BEFORE_SET_UP = createWritable<Chosen>({ appearance: "system" });

export function AppearanceProvider({
	settings = BEFORE_SET_UP,
	children,
}: {
	settings?: Watchable<Chosen>;
	children: ReactNode;
}): ReactElement {
	const { appearance } = useWatch(settings);
	const system = useSystemScheme();
	useEffect(() => {
		// The system's own pickers and prompts follow the choice too.
		if (Platform.OS !== "web")
			Appearance.setColorScheme(
				appearance === "system" ? "unspecified" : appearance,
			);
	}, [appearance]);
	return (
		<SchemeContext value={appearance === "system" ? system : appearance}>
			<SystemColours>{children}</SystemColours>
		</SchemeContext>
	);
}

function SystemColours({ children }: { children: ReactNode }): ReactElement {
	const dark = useScheme() === "dark";
	const { background } = usePalette();
	const base = dark ? DarkTheme : DefaultTheme;
	useEffect(() => void setBackgroundColorAsync(background), [background]);
	return (
		<ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
			<StatusBar style={dark ? "light" : "dark"} />
			{children}
		</ThemeProvider>
	);
}
