import { countCharacters, requireText } from "@/src/rules/text";
import { directionOf } from "@/src/text/direction";

const LIMIT = { characters: 3, bytes: 20 };

test("a flag, a family and an accented letter each count as one", () => {
	expect(countCharacters("🇧🇷👨‍👩‍👧e\u0301")).toBe(3);
});

test("a text is trimmed, and a refusal names its cause", () => {
	expect(requireText(" abc\n", LIMIT)).toBe("abc");
	expect(() => requireText(" \n", LIMIT)).toThrow("Write something");
	expect(() => requireText("abcde", LIMIT)).toThrow("Too long by 2");
	expect(() => requireText("🇧🇷🇧🇷🇧🇷", LIMIT)).toThrow("take more room");
});

test("a passage runs the way of its first letter", () => {
	expect(
		["12 שלום hi", "🙂 مرحبا", "hi שלום", "123", "\u2068نور\u2069 waved"].map(
			directionOf,
		),
	).toEqual(["rtl", "rtl", "ltr", "ltr", "ltr"]);
});
