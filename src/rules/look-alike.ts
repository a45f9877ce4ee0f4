import { BoundedMap } from "@/src/lib/bounded-map";
import { foldForSearch } from "./search";

// Cyrillic and Greek capitals, and marks, over the Latin capitals that they pass for.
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
	// A lock or tick beside a name makes it more convincing, not someone else's.
	return whole.replace(/\p{S}/gu, "") || whole;
}

const MOST_OUTLINES = 4096;
/** Every card on a screen is compared with the same contacts, who can change their nicknames without end. */
const knownOutlines = new BoundedMap<string, string>(MOST_OUTLINES);

function knownOutline(name: string): string {
	const known = knownOutlines.get(name);
	if (known !== undefined) return known;
	const fresh = outline(name);
	knownOutlines.set(name, fresh);
	return fresh;
}

/** Adds a warning, and proves nothing: who someone is rests on their key alone. */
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
