import { compileMessage } from "@lingui/message-utils/compileMessage";
import readCatalog from "@/scripts/read-catalog";

/** The phones' language. Only the tour of every route runs in one other than English. */
export const TOUR_LANGUAGE = process.env.TOUR_LANGUAGE;

const ENTRIES = TOUR_LANGUAGE ? Object.values(readCatalog(TOUR_LANGUAGE)) : [];

const literally = (text: string) =>
	text
		.replace(/[^\p{L}\p{M}\d\s\u0080-\uffff]/gu, "\\$&")
		.replace(/\s/g, "\\s");

const patternOfParts = (parts) => parts.map(patternOfPart).join("");

function patternOfPart(part) {
	if (typeof part === "string") return part === "#" ? ".+" : literally(part);
	const forms = Object.values(part[2] ?? {}).filter(Array.isArray);
	return forms.length > 0 ? `(?:${forms.map(patternOfParts).join("|")})` : ".+";
}

const patternOf = (message: string) => patternOfParts(compileMessage(message));

/** Matches the words themselves, or the translation of any message that holds them. */
export function translated(words: string | RegExp, { whole = false } = {}) {
	if (!TOUR_LANGUAGE) return words;
	const source = typeof words === "string" ? literally(words) : words.source;
	const english = new RegExp(
		whole && typeof words === "string" ? `^${source}$` : source,
	);
	const translations = ENTRIES.filter(
		({ message, translation }) => translation && english.test(message),
	).map(({ translation }) =>
		whole ? `^\u200f?${patternOf(translation)}$` : patternOf(translation),
	);
	return new RegExp([english.source, ...translations].join("|"));
}
