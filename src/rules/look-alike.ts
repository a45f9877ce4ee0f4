import unhomoglyph from "unhomoglyph";
import { BoundedMap } from "@/src/lib/bounded-map";
import { foldForSearch } from "./search";

/** Bounded, as contacts can keep changing their nicknames. */
const MAX_CACHED = 4096;

function cached<Result>(
	compute: (text: string) => Result,
): (text: string) => Result {
	const results = new BoundedMap<string, Result>(MAX_CACHED);
	return (text) => {
		const known = results.get(text);
		if (known !== undefined) return known;
		const fresh = compute(text);
		results.set(text, fresh);
		return fresh;
	};
}

// Cached, as the library tries thousands of patterns on each character.
const prototypeOf = cached(unhomoglyph);

/** Replaces each character with the one that it can pass for, by Unicode's list of confusables. */
function prototypes(text: string): string {
	return [...text.normalize("NFKD")].map(prototypeOf).join("");
}

function skeleton(name: string): string {
	// The second pass joins what only differs in case, such as i, I and l.
	const whole = prototypes(foldForSearch(prototypes(name)))
		.toUpperCase()
		.replace(/[\s\p{P}]/gu, "")
		.replace(/RN/g, "M");
	// Symbols are ignored, so "Ana ✓" counts as a look-alike of "Ana".
	return whole.replace(/\p{S}/gu, "") || whole;
}

// A letter can resemble one letter as written and another as a capital: Greek ν is like v, and Ν like N.
const skeletonsOf = cached((name) => [
	skeleton(name),
	skeleton(foldForSearch(name)),
]);

/** Finds someone whose name looks like `claimed`. Use it only to warn: identity rests on keys, never on names. */
export function findNamesake<Named extends { name: string; nickname: string }>(
	people: readonly Named[],
	claimed: string,
): Named | undefined {
	const wanted = skeletonsOf(claimed);
	const looksAlike = (name: string): boolean =>
		skeletonsOf(name).some((form) => wanted.includes(form));
	return people.find(
		({ name, nickname }) => looksAlike(name) || looksAlike(nickname),
	);
}
