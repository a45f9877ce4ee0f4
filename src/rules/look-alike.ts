import { BoundedMap } from "@/src/lib/bounded-map";
import { foldForSearch } from "./search";

// Each character in the first string can pass for the Latin capital below it.
const DISGUISES = "АВЕКМНОРСТУХІЈЅԀӀΑΒΕΖΗΙΚΜΝΟΡΤΥΧ01L|";
const DISGUISED = "ABEKMHOPCTYXIJSDIABEZHIKMNOPTYXOIII";
const ANY_DISGUISE = new RegExp(`[${DISGUISES}]`, "g");

function outline(name: string): string {
	const whole = foldForSearch(name)
		.replace(ANY_DISGUISE, (letter) =>
			DISGUISED.charAt(DISGUISES.indexOf(letter)),
		)
		.replace(/[\s\p{P}]/gu, "")
		.replace(/RN/g, "M");
	// Symbols are ignored, so "Ana ✓" counts as a look-alike of "Ana".
	return whole.replace(/\p{S}/gu, "") || whole;
}

const MOST_OUTLINES = 4096;
/** Cached, as every card is compared with the same contacts. Bounded, as contacts can keep changing their nicknames. */
const knownOutlines = new BoundedMap<string, string>(MOST_OUTLINES);

function knownOutline(name: string): string {
	const known = knownOutlines.get(name);
	if (known !== undefined) return known;
	const fresh = outline(name);
	knownOutlines.set(name, fresh);
	return fresh;
}

/** Finds someone whose name looks like `claimed`. Use it only to warn: identity rests on keys, never on names. */
export function findNamesake<Named extends { name: string; nickname: string }>(
	people: readonly Named[],
	claimed: string,
): Named | undefined {
	const wanted = outline(claimed);
	return people.find(
		({ name, nickname }) =>
			knownOutline(name) === wanted || knownOutline(nickname) === wanted,
	);
}
