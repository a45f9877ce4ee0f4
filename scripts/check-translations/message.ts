import {
	type CompiledMessage,
	compileMessageOrThrow,
} from "@lingui/message-utils/compileMessage";

type Forms = Record<string, CompiledMessage>;

/** They reach every plural form of every language, except the optional one for millions. */
const COUNTS = [0, 1, 2, 3, 5, 11, 21, 100];

const ruleSets = new Map<string, Intl.PluralRules>();

function rulesOf(locale: string): Intl.PluralRules {
	const rules = ruleSets.get(locale) ?? new Intl.PluralRules(locale);
	ruleSets.set(locale, rules);
	return rules;
}

/** Every plural in a message, nested ones too. */
function pluralsIn(message: CompiledMessage): [name: string, forms: Forms][] {
	return message.flatMap((token) => {
		if (typeof token === "string" || !token[1]) return [];
		const [name, kind, cases] = token;
		if (kind !== "plural") throw new Error(`"${kind}" should be "plural"`);
		const { offset: _, ...forms } = cases as Forms;
		return [[name, forms], ...Object.values(forms).flatMap(pluralsIn)];
	});
}

/** The placeholders that a reader sees filled in, when each plural has this count. */
function shownAt(
	count: number,
	locale: string,
	message: CompiledMessage,
	counted?: string,
): string[] {
	return message.flatMap((token) => {
		if (typeof token === "string")
			return token === "#" && counted ? [counted] : [];
		const [name, kind, cases] = token;
		if (!kind) return [name];
		const forms = cases as Forms;
		const form =
			forms[count] ?? forms[rulesOf(locale).select(count)] ?? forms.other;
		return shownAt(count, locale, form ?? [], name);
	});
}

function pluralFaults(
	locale: string,
	english: CompiledMessage,
	translated: CompiledMessage,
): string[] {
	const rules = rulesOf(locale);
	const known: string[] = rules.resolvedOptions().pluralCategories;
	const needed = [...COUNTS.map((count) => rules.select(count)), "other"];
	const counted = pluralsIn(english).map(([name]) => name);
	const plurals = pluralsIn(translated);
	return [
		...counted
			.filter((name) => !plurals.some(([other]) => other === name))
			.map((name) => `{${name}} must be a plural`),
		...plurals.flatMap(([name, forms]) => [
			...(counted.includes(name) ? [] : [`{${name}} is no plural in English`]),
			...needed
				.filter((form) => !forms[form]?.length)
				.map((form) => `Lacks the plural form "${form}"`),
			...Object.keys(forms)
				.filter((form) => !known.includes(form) && !/^\d+$/.test(form))
				.map((form) => `This language has no plural form "${form}"`),
		]),
	];
}

function placeholderFaults(
	locale: string,
	english: CompiledMessage,
	translated: CompiledMessage,
): string[] {
	const counted = pluralsIn(english).map(([name]) => name);
	const counts = counted.length > 0 ? COUNTS : [1];
	const known = [
		...counted,
		...counts.flatMap((count) => shownAt(count, "en", english)),
	];
	return counts.flatMap((count) => {
		const shown = shownAt(count, locale, translated);
		// None, one and two can be said in words.
		const optional = count <= 2 ? counted : [];
		return [
			...shown
				.filter((name) => !known.includes(name))
				.map((name) => `{${name}} is not in the English`),
			...shownAt(count, "en", english)
				.filter((name) => !shown.includes(name) && !optional.includes(name))
				.map((name) =>
					counted.includes(name)
						? `The plural form "${rulesOf(locale).select(count)}" lacks #`
						: `Lacks {${name}}`,
				),
		];
	});
}

/** What is wrong with one translation. */
export function findFaults(
	locale: string,
	message: string,
	translation: string,
): string[] {
	if (!translation.trim()) return ["Not translated"];
	if (/'[{}#]/.test(translation))
		return ["A straight apostrophe hides the {, } or # after it. Write ’"];
	if (translation.split("{").length !== translation.split("}").length)
		return ["The braces do not pair up"];
	try {
		const english = compileMessageOrThrow(message);
		const translated = compileMessageOrThrow(translation);
		return [
			...new Set([
				...pluralFaults(locale, english, translated),
				...placeholderFaults(locale, english, translated),
			]),
		];
	} catch (error) {
		return [`Not valid ICU: ${(error as Error).message.split("\n")[0]}`];
	}
}
