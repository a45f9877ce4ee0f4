import { foldForSearch } from "./search";

// Cyrillic and Greek capitals, and marks, over the Latin capitals that they pass for.
const DISGUISES = "АВЕКМНОРСТУХІЈЅԀӀΑΒΕΖΗΙΚΜΝΟΡΤΥΧ01L|";
const DISGUISED = "ABEKMHOPCTYXIJSDIABEZHIKMNOPTYXOIII";
const ANY_DISGUISE = new RegExp(`[${DISGUISES}]`, "g");

function outline(name: string): string {
	return foldForSearch(name)
		.replace(ANY_DISGUISE, (letter) =>
			DISGUISED.charAt(DISGUISES.indexOf(letter)),
		)
		.replace(/[\s\p{P}]/gu, "")
		.replace(/RN/g, "M");
}

/** Adds a warning, and proves nothing: who someone is rests on their key alone. */
export function findNamesake<Named extends { name: string; nickname: string }>(
	people: readonly Named[],
	claimed: string,
): Named | undefined {
	const wanted = outline(claimed);
	return people.find(
		({ name, nickname }) =>
			outline(name) === wanted ||
			(nickname !== name && outline(nickname) === wanted),
	);
}
