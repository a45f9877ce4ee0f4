import { getLocales } from "expo-localization";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { onReturn } from "./foreground";

/**
 * A language that the system's settings give this app comes first. An iPhone's Region setting
 * can differ from its language's, and Android's `languageCode` can be an outdated one.
 */
function readLocales(): string[] {
	return getLocales().map(({ languageTag, languageScriptCode, regionCode }) =>
		[languageTag.split("-")[0], languageScriptCode, regionCode]
			.filter(Boolean)
			.join("-"),
	);
}

/** iOS ends the app when the language changes. Android leaves it running. */
export function watchLocales(): Watchable<readonly string[]> {
	const locales = createWritable(readLocales());
	onReturn(() => {
		const latest = readLocales();
		if (latest.join() !== locales.get().join()) locales.set(latest);
	});
	return locales;
}
