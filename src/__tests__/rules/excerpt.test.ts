import { excerptOf } from "@/src/rules/excerpt";

test.each([
	["Meet at the Café Noir", "cafe", "Café"],
	["Die Straße ist zu", "STRASSE", "Straße"],
	["it’s\n  here", "it's here", "it’s here"],
	["נפגש בשער הצפוני", "בשער", "בשער"],
	["100% sure_ok", "% sure_", "% sure_"],
])("in %j, %j marks the words as they were written", (text, typed, match) => {
	const excerpt = excerptOf(text, typed);
	expect(excerpt.match).toBe(match);
	expect(excerpt.before + excerpt.match + excerpt.after).toBe(
		text.replace(/\s+/g, " "),
	);
});

test("a match deep in a long message comes near the excerpt's start", () => {
	expect(excerptOf(`${"crowd ".repeat(300)}north gate`, "north")).toEqual({
		before: "…crowd crowd crowd ",
		match: "north",
		after: " gate",
	});
});
