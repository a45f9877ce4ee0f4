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
