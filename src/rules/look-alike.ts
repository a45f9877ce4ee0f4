import { BoundedMap } from "@/src/lib/bounded-map";
import { foldForSearch } from "./search";

// Each character in the first string can pass for the Latin capital below it.
const CONFUSABLES = "АВЕКМНОРСТУХІЈЅԀӀΑΒΕΖΗΙΚΜΝΟΡΤΥΧ01L|";
const LATIN_EQUALS = "ABEKMHOPCTYXIJSDIABEZHIKMNOPTYXOIII";
const ANY_CONFUSABLE = new RegExp(`[${CONFUSABLES}]`, "g");

function skeleton(name: string): string {
	const whole = foldForSearch(name)
		.replace(ANY_CONFUSABLE, (letter) =>
			LATIN_EQUALS.charAt(CONFUSABLES.indexOf(letter)),
		)
		.replace(/[\s\p{P}]/gu, "")
		.replace(/RN/g, "M");
	// Symbols are ignored, so "Ana ✓" counts as a look-alike of "Ana".
	return whole.replace(/\p{S}/gu, "") || whole;
}

const MAX_CACHED = 4096;
/** Cached, as every card is compared with the same contacts. Bounded, as contacts can keep changing their nicknames. */
const skeletons = new BoundedMap<string, string>(MAX_CACHED);

function cachedSkeleton(name: string): string {
	const known = skeletons.get(name);
	if (known !== undefined) return known;
	const fresh = skeleton(name);
	skeletons.set(name, fresh);
	return fresh;
}

/** Finds someone whose name looks like `claimed`. Use it only to warn: identity rests on keys, never on names. */
export function findNamesake<Named extends { name: string; nickname: string }>(
	people: readonly Named[],
	claimed: string,
): Named | undefined {
	const wanted = skeleton(claimed);
	return people.find(
		({ name, nickname }) =>
			cachedSkeleton(name) === wanted || cachedSkeleton(nickname) === wanted,
	);
}
