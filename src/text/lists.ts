import { t } from "@lingui/core/macro";

/** "a, b, c". */
export function joinWithCommas([
	first = "",
	...rest
]: readonly string[]): string {
	return rest.reduce(
		(list, item) =>
			t({ message: `${list}, ${item}`, comment: "Continues a list" }),
		first,
	);
}

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinWithAnd(items: readonly string[]): string {
	const list = joinWithCommas(items.slice(0, -1));
	const item = items.at(-1) ?? "";
	return list
		? t({ message: `${list} and ${item}`, comment: "Ends a list" })
		: item;
}

/** Makes a paragraph of whole sentences, skipping the absent ones. */
export function joinSentences(
	opening: string,
	...rest: (string | false | null)[]
): string {
	return rest
		.filter((sentence) => typeof sentence === "string")
		.reduce(
			(first, second) =>
				t({
					message: `${first} ${second}`,
					comment:
						"Two whole sentences. Drop the space if your script has none.",
				}),
			opening,
		);
}
