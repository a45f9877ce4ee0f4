import { LocaleProvider } from "expo-router";
import {
	Fragment,
	type PropsWithChildren,
	type ReactElement,
	useLayoutEffect,
} from "react";
import { Platform, StyleSheet } from "react-native";
import { DirectedView } from "@/components/ui/directed-view";
import { useLanguage } from "@/hooks/useLanguage";

/** Lays the app out in its language's direction, which an iPhone's swipe to go back follows too. */
export function LanguageLayout({ children }: PropsWithChildren): ReactElement {
	const { language, direction } = useLanguage();
	useLayoutEffect(() => {
		// A browser draws modals outside the app's root.
		if (Platform.OS === "web")
			Object.assign(document.documentElement, {
				lang: language,
				dir: direction,
			});
	}, [language, direction]);
	return (
		<LocaleProvider direction={direction}>
			<DirectedView direction={direction} style={styles.fill}>
				{children}
			</DirectedView>
		</LocaleProvider>
	);
}

/**
 * Mounts its children anew in each language, as components remember the words that they drew.
 * Keep navigators outside it, or they forget their place.
 */
export function Translated({ children }: PropsWithChildren): ReactElement {
	return <Fragment key={useLanguage().language}>{children}</Fragment>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
