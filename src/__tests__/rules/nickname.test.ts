import fc from "fast-check";
import { findNamesake } from "@/src/rules/look-alike";
import { readNickname } from "@/src/rules/nickname";

const namesLookAlike = (name: string, other: string) =>
	findNamesake([{ name, nickname: name }], other) !== undefined;

const FAMILY = "👨‍👩‍👧‍👦";
const SCOTLAND = "🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}";

test.each([
	"Zoë",
	"李",
	"نور",
	"علی\u200Cرضا",
	"ශ්\u200Dරී",
	"❤️",
	"1️⃣",
	"❤️‍🔥",
	"👩🏽‍🚀",
	SCOTLAND,
	FAMILY.repeat(24),
	"<b>'; --",
])("%j is kept as typed", (nickname) =>
	expect(readNickname(nickname)).toEqual({ ok: true, nickname }),
);

test.each([
	["  Ana \n  Lu ", "Ana Lu"],
	["Zoe\u0308", "Zoë"],
	["\u202EAna\u202C", "Ana"],
	["A\u200Bn\u00ADa\u2066\u0000", "Ana"],
	["A\uFEFFna", "Ana"],
	["\u200DA\u200Cna\u200D", "Ana"],
	["Ana\uFE0F\uFE0F", "Ana"],
	["Ana\u{E0067}\u{E0062}", "Ana"],
	["Ana\uD83D", "Ana"],
	[`x${"\u0336".repeat(200)}`, `x${"\u0336".repeat(5)}`],
])("cleaning, case %#", (typed, nickname) => {
	expect(readNickname(typed)).toEqual({ ok: true, nickname });
});

test.each([
	"",
	"   ",
	"\u3164",
	"\u2800",
	"\u200D",
	"\u202E",
	"\u0301",
	"\uFE0F",
	"\uFFFC",
	"\u{1D159}",
])("%j is blank", (typed) =>
	expect(readNickname(typed)).toEqual({ ok: false, reason: "blank" }),
);

test("a name past the limit is refused, never cut", () => {
	for (const typed of ["a".repeat(25), FAMILY.repeat(25), "a".repeat(1e6)])
		expect(readNickname(typed)).toEqual({ ok: false, reason: "tooLong" });
});

test("a name that one phone accepts is unchanged on the next", () => {
	const tricky = fc.constantFrom(
		..."a ن\u200D\u200C\uFE0F\u0301\u0336\u202E🏴❤\u{E0067}\u{E007F}",
	);
	const unit = fc.oneof(
		tricky,
		tricky,
		fc.string({ unit: "binary", maxLength: 1 }),
	);
	fc.assert(
		fc.property(fc.string({ unit }), (typed) => {
			const reading = readNickname(typed);
			if (reading.ok) expect(readNickname(reading.nickname)).toEqual(reading);
		}),
		{ seed: 1, numRuns: 5000 },
	);
});

test("a copied name is noticed through case, accents and look-alike letters", () => {
	for (const copy of ["MALIK", "Mаlіk", "Ma1ik.", "Μalík", "rnaIik", "Ｍalik"])
		expect(namesLookAlike(copy, "Malik")).toBe(true);
	for (const [copy, name] of [
		["Ꭺna", "Ana"],
		["Aոɑ", "Ana"],
		["Eνa", "Eva"],
		["ΑΝΑ", "Ana"],
		["T0m", "Tom"],
		["Łukasz", "Lukasz"],
		["ВЕРА", "Вера"],
		["علی", "علي"],
	])
		expect([copy, namesLookAlike(copy, name)]).toEqual([copy, true]);
	expect(namesLookAlike("Malik 🔒✔️", "Malik")).toBe(true);
	expect([
		namesLookAlike("Marek", "Malik"),
		namesLookAlike("🌊", "🔥"),
	]).toEqual([false, false]);
});
