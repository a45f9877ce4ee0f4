const RIGHT_TO_LEFT_LETTER =
	/[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** A passage runs the way of its first letter. */
export function directionOf(text: string): "ltr" | "rtl" {
	const firstLetter = /\p{L}/u.exec(text)?.[0] ?? "";
	return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? "rtl" : "ltr";
}
