import { foldForSearch } from "./search";

// Cyrillic and Greek capitals, and marks, over the Latin capitals that they pass for.
const DISGUISES = "АВЕКМНОРСТУХІЈЅԀӀΑΒΕΖΗΙΚΜΝΟΡΤΥΧ01L|";
const DISGUISED = "ABEKMHOPCTYXIJSDIABEZHIKMNOPTYXOIII";

function outline(name: string): string {
	return [...foldForSearch(name)]
		.map((letter) => DISGUISED[DISGUISES.indexOf(letter)] ?? letter)
		.join("")
		.replace(/[\s\p{P}]/gu, "")
		.replace(/RN/g, "M");
}

/** Adds a warning, and proves nothing: who someone is rests on their key alone. */
export function namesLookAlike(one: string, other: string): boolean {
	return outline(one) === outline(other);
}
