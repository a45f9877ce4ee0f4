const RIGHT_TO_LEFT_LETTER =
	/[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

const ISOLATED = /\u2068[^\u2068\u2069]*\u2069/g;

/** A text's direction is that of its first letter or right-to-left mark, ignoring names wrapped by `isolated`. */
export function directionOf(text: string): "ltr" | "rtl" {
	const firstLetter =
		/[\p{L}\u200F]/u.exec(text.replace(ISOLATED, ""))?.[0] ?? "";
	return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? "rtl" : "ltr";
}
