import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Platform } from "@/src/platform/types";
import {
	LANGUAGES,
	type Language,
	type LanguageInUse,
	resolveLanguage,
} from "@/src/text/languages";

const KEY = "language";

/** Kept apart from the other settings, as it is needed before set-up and when the database will not open. */
export interface LanguageSetting extends Watchable<LanguageInUse> {
	load(): Promise<void>;
	/** Null follows the phone. */
	choose(language: Language | null): Promise<void>;
}

export function createLanguageSetting({
	settings,
	locales,
}: Platform): LanguageSetting {
	const inUse = createWritable(resolveLanguage(null, locales.get()));
	const apply = (chosen: Language | null): void =>
		inUse.set(resolveLanguage(chosen, locales.get()));
	locales.watch(() => apply(inUse.get().chosen));
	return {
		get: inUse.get,
		watch: inUse.watch,
		async load() {
			const stored = await settings.get(KEY);
			apply(LANGUAGES.find((language) => language === stored) ?? null);
		},
		async choose(language) {
			await (language ? settings.set(KEY, language) : settings.remove(KEY));
			apply(language);
		},
	};
}
