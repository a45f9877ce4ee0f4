/** Each language's name for itself, by its BCP 47 tag. */
// untranslated: people look for the name that they know
export const LANGUAGE_NAMES = {
	en: "English",
	es: "Español",
	fr: "Français",
	pt: "Português",
	uk: "Українська",
	ar: "العربية",
	hi: "हिन्दी",
	id: "Bahasa Indonesia",
	"zh-Hans": "简体中文",
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export interface LanguageInUse {
	/** Null while the app follows the phone. */
	chosen: Language | null;
	/** The one that following the phone gives. */
	ofPhone: Language;
	language: Language;
	direction: "ltr" | "rtl";
	/** BCP 47 tags. */
	dateLocale: string;
	numberLocale: string;
}

const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)\b/;
const REGION = /-([A-Z]{2}|\d{3})\b/;

function languageOf(tag: string): Language | undefined {
	const [code] = tag.split("-");
	return LANGUAGES.find((language) => language.split("-")[0] === code);
}

/** A reader of Traditional Chinese gets Simplified only if their phone lists no other language of ours. */
function bestFor(phoneLocales: readonly string[]): Language {
	const readable = phoneLocales.filter((tag) => !TRADITIONAL_CHINESE.test(tag));
	return [...readable, ...phoneLocales].map(languageOf).find(Boolean) ?? "en";
}

export function resolveLanguage(
	chosen: Language | null,
	phoneLocales: readonly string[],
): LanguageInUse {
	const ofPhone = bestFor(phoneLocales);
	const language = chosen ?? ofPhone;
	const [phoneLocale = language] = phoneLocales;
	const region = REGION.exec(phoneLocale)?.[0] ?? "";
	// Timers, badges and the six words' numbers use 0 to 9, and one screen should not mix two sets of digits.
	const digits = language === "ar" ? "-u-nu-latn" : "";
	const locale = language + region + digits;
	// Someone whose language the app lacks still reads dates best as their phone writes them.
	const lacksTheirs = !chosen && !languageOf(phoneLocale);
	return {
		chosen,
		ofPhone,
		language,
		direction: language === "ar" ? "rtl" : "ltr",
		dateLocale: lacksTheirs ? phoneLocale : locale,
		numberLocale: locale,
	};
}
