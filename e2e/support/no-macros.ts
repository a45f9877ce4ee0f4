// Playwright cannot expand Lingui's macros. This file takes their place, so that a
// test can import a limit from a file that also holds sentences.
export function t(): never {
	throw new Error("A browser test spells out the sentence that it expects");
}
