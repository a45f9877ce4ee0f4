const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function valueOfDigit(digit: string): string {
	const code = digit.codePointAt(0) ?? 0;
	let before = 0;
	while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
	return String(before % 10);
}

export function withLatinDigits(text: string): string {
	return text.replace(/(?![0-9])\p{Nd}/gu, valueOfDigit);
}
