import { splitGraphemes } from "unicode-segmenter/grapheme";
import { foldForSearch } from "./search";

const LEAD_IN = 20;
const LEAD_OUT = 160;

interface Excerpt {
	before: string;
	match: string;
	after: string;
}

/** Binary search for the smallest number up to `most` that passes. Every larger number must pass too. */
function smallestWhere(
	most: number,
	passes: (number: number) => boolean,
): number {
	let [low, high] = [0, most];
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		if (passes(middle)) high = middle;
		else low = middle + 1;
	}
	return low;
}

/** The words around a search's first match, as they were written. */
export function excerptOf(text: string, typed: string): Excerpt {
	const wanted = foldForSearch(typed);
	const characters = [...splitGraphemes(text.replace(/\s+/g, " "))];
	const cut = (from: number, to?: number): string =>
		characters.slice(from, to).join("");
	const holds = (from: number, to?: number): boolean =>
		foldForSearch(cut(from, to)).includes(wanted);
	if (!holds(0)) return { before: "", match: "", after: cut(0, LEAD_OUT) };

	// Folding changes lengths, so the match is narrowed down in the text itself.
	const end = smallestWhere(characters.length, (to) => holds(0, to));
	const start = end - smallestWhere(end, (length) => holds(end - length, end));
	const before =
		start > LEAD_IN
			? `…${cut(start - LEAD_IN, start).replace(/^\S* /, "")}`
			: cut(0, start);
	return { before, match: cut(start, end), after: cut(end, end + LEAD_OUT) };
}
