import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { Refusal } from "@/src/text/refusal";

/** One character can hold any number of marks, so each limit caps bytes too. */
export interface TextLimit {
	characters: number;
	bytes: number;
}

export const MESSAGE_LIMIT: TextLimit = { characters: 2000, bytes: 8000 };

/** Characters as people see them: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
	return countGraphemes(text);
}

export function fitsLimit(text: string, limit: TextLimit): boolean {
	return (
		text.length <= limit.bytes &&
		utf8ToBytes(text).length <= limit.bytes &&
		countCharacters(text) <= limit.characters
	);
}

/** The trimmed text, or a Refusal that names what is wrong with it. */
export function requireText(typed: string, limit: TextLimit): string {
	const text = typed.trim();
	if (text === "") throw new Refusal("textBlank");
	if (fitsLimit(text, limit)) return text;
	const over = countCharacters(text) - limit.characters;
	throw over > 0
		? new Refusal("textTooLong", { over, limit: limit.characters })
		: new Refusal("textTooManyBytes");
}

/** The longest start of the text that fits, with no character cut in half. */
export function clipToBytes(text: string, bytes: number): string {
	let clipped = "";
	for (const character of splitGraphemes(text)) {
		if (utf8ToBytes(clipped + character).length > bytes) break;
		clipped += character;
	}
	return clipped;
}

/** The text on one line, cut to this many characters with an ellipsis. */
export function startOf(text: string, characters: number): string {
	const all = [...splitGraphemes(text.trim().replace(/\s+/g, " "))];
	return all.length > characters
		? `${all
				.slice(0, characters - 1)
				.join("")
				.trimEnd()}…`
		: all.join("");
}
