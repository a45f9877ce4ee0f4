import asciiFolder from "fold-to-ascii";
import { withLatinDigits } from "./digits";

// Accents, the vowel points that Hebrew and Arabic writers mostly leave out, and Arabic's stretching stroke.
const OPTIONAL_MARKS =
	/[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\p{Default_Ignorable_Code_Point}/gu;

const APOSTROPHES = /[`´ʹʻʼ׳]/g;

/** Letters that keyboards write in two ways, which neither Unicode's normal forms nor the library join. */
const SPELLINGS: Record<string, string> = {
	// Arabic, Persian and Urdu
	"\u0671": "\u0627",
	"\u06a9": "\u0643",
	"\u06cc": "\u064a",
	"\u0649": "\u064a",
	"\u0629": "\u0647",
	"\u06be": "\u0647",
	"\u06c1": "\u0647",
	"\u06c3": "\u0647",
	"\u06d5": "\u0647",
	// Hebrew and Yiddish
	"\u05f0": "\u05d5\u05d5",
	"\u05f1": "\u05d5\u05d9",
	"\u05f2": "\u05d9\u05d9",
	"\u05f4": '"',
	// Bengali and Malayalam
	ৎ: "ত্",
	ൺ: "ണ്",
	ൻ: "ന്",
	ർ: "ര്",
	ൽ: "ല്",
	ൾ: "ള്",
	ൿ: "ക്",
};
const OTHER_SPELLING = new RegExp(Object.keys(SPELLINGS).join("|"), "g");

/**
 * The form in which text is searched: no case, accents or width, and one spelling of each letter and digit.
 * Messages are stored in this form too, so a change needs a migration that starts "refold messages".
 */
export function foldForSearch(text: string): string {
	const plain = withLatinDigits(text)
		.replace(APOSTROPHES, "'")
		.normalize("NFKD")
		.toUpperCase()
		.replace(OPTIONAL_MARKS, "")
		.replace(OTHER_SPELLING, (letter) => SPELLINGS[letter] ?? letter);
	return asciiFolder
		.foldMaintaining(plain)
		.toUpperCase()
		.replace(/\s+/g, " ")
		.trim();
}

export function withName<Named extends { name: string; nickname: string }>(
	people: Named[],
	typed: string,
): Named[] {
	const wanted = foldForSearch(typed);
	return wanted
		? people.filter(({ name, nickname }) =>
				foldForSearch(`${name} ${nickname}`).includes(wanted),
			)
		: people;
}
