// Accents, and the vowel points that Hebrew and Arabic writers mostly leave out.
const OPTIONAL_MARKS =
	/[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\p{Default_Ignorable_Code_Point}/gu;

/** The form in which text is searched: no case, accents, width or curly quotes. */
export function foldForSearch(text: string): string {
	return text
		.normalize("NFKD")
		.toUpperCase()
		.replace(OPTIONAL_MARKS, "")
		.replace(/[‘’]/g, "'")
		.replace(/[“”]/g, '"')
		.replace(/\s+/g, " ")
		.trim();
}
