import { checkCatalog } from "../check-translations/catalog";
import { findFaults } from "../check-translations/message";

const DAYS = "{n, plural, one {A day} other {# days}}";

test.each([
	["fr", "Find {name}", "Retrouver l’ami {name}, c'est tout"],
	["es", DAYS, "{n, plural, one {Un día} other {# días}}"],
	["zh-Hans", DAYS, "{n, plural, other {# 天}}"],
	[
		"ar",
		DAYS,
		"{n, plural, zero {لا} one {يوم} two {يومان} few {# أيام} many {# يومًا} other {# يوم}}",
	],
])("%s: %s may be %s", (locale, message, translation) => {
	expect(findFaults(locale, message, translation)).toEqual([]);
});

test.each([
	["Not translated", "es", "Send", " "],
	["Lacks {name}", "es", "Find {name}", "Buscar"],
	["{nombre} is not in", "es", "Find {name}", "Buscar a {nombre}"],
	["apostrophe", "fr", "From {name}", "D'{name}"],
	["braces", "es", "Find {name}", "Buscar a {name}}"],
	["Not valid ICU", "es", DAYS, "{n, plural, one # día}"],
	["must be a plural", "id", DAYS, "{n} hari"],
	["no plural in English", "id", "{n} m", "{n, plural, other {# m}}"],
	['form "few"', "uk", DAYS, "{n, plural, one {# день} other {# дня}}"],
	['no plural form "one"', "id", DAYS, "{n, plural, one {#} other {#}}"],
	// In Ukrainian, "one" is also the form for 21.
	[
		'"one" lacks #',
		"uk",
		DAYS,
		"{n, plural, one {День} few {# дні} many {# днів} other {# дня}}",
	],
])("finds: %s", (fault, locale, message, translation) => {
	expect(findFaults(locale, message, translation).join()).toContain(fault);
});

test("finds a message that the catalogue lacks, and one that the source lacks", () => {
	const source = { new: { message: "Send" } };
	const catalog = { old: { message: "Post", translation: "Publicar" } };
	expect(checkCatalog("es", source, catalog)).toMatchObject([
		{ message: "Post", problem: "No longer in the source" },
		{ message: "Send", problem: "Not translated" },
	]);
});
