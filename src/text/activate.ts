import type { Messages } from "@lingui/core";
import { i18n } from "./i18n";
import type { Language, LanguageInUse } from "./languages";

// All are in the bundle, but each is parsed only when it is first required.
const CATALOGS: Record<Language, () => { messages: Messages }> = {
	en: () => ({ messages: {} }),
	es: () => require("./catalogs/es.po"),
	fr: () => require("./catalogs/fr.po"),
	pt: () => require("./catalogs/pt.po"),
	uk: () => require("./catalogs/uk.po"),
	ar: () => require("./catalogs/ar.po"),
	hi: () => require("./catalogs/hi.po"),
	id: () => require("./catalogs/id.po"),
	"zh-Hans": () => require("./catalogs/zh-Hans.po"),
};

/** Makes `t` and `plural` answer in this language. */
export function activateLanguage({
	language,
	numberLocale,
}: LanguageInUse): void {
	i18n.loadAndActivate({
		locale: language,
		// Lingui adds English to this list, which must not win over a rare pair of language and region.
		locales: [numberLocale, language],
		messages: CATALOGS[language]().messages,
	});
}
