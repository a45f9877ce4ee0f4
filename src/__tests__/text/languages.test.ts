import "@/src/platform/phone/plural-rules";
import { plural, t } from "@lingui/core/macro";
import { bytesToHex } from "@noble/ciphers/utils.js";
import { locales } from "@/lingui.config";
import { idOf } from "@/sim/people";
import { wordsWith } from "@/src/actions/verification";
import { waveAt } from "@/src/actions/waves";
import { numberOfWord } from "@/src/api/introduction";
import { aliasOf } from "@/src/rules/alias";
import { birthDateAsTyped, readBirthDate } from "@/src/rules/birth-date";
import { activateLanguage } from "@/src/text/activate";
import { directionOf } from "@/src/text/direction";
import { formatDay, formatDuration, formatSize } from "@/src/text/format";
import { labelled } from "@/src/text/labelled";
import { LANGUAGES, resolveLanguage } from "@/src/text/languages";
import { strangers, unverifiedPair } from "../support/scene";

function speak(language, phoneLocale = "en-US") {
	const inUse = resolveLanguage(language, [phoneLocale]);
	activateLanguage(inUse);
	return inUse;
}
afterEach(() => void speak("en"));

test("every language but English has a catalogue", () => {
	expect(["en", ...locales]).toEqual(LANGUAGES);
});

test.each([
	["es-419", "es"],
	["pt-PT", "pt"],
	["fr-CA en-CA", "fr"],
	["ar-Arab-EG", "ar"],
	["ca-ES es-ES", "es"],
	["ru-UA", "en"],
	["fil-PH", "en"],
	["zh", "zh-Hans"],
	["zh-SG en-SG", "zh-Hans"],
	["zh-Hans-TW en-TW", "zh-Hans"],
	["zh-Hant-US en-US", "en"],
	["zh-HK en-HK", "en"],
	["zh-TW", "zh-Hans"],
])("a phone set to %s gets %s", (tags, language) => {
	expect(resolveLanguage(null, tags.split(" ")).language).toBe(language);
});

test.each([
	["fr", "en-GB", "13 mars", "1,5"],
	["es", "en-MX", "13 mar", "1.5"],
	["zh-Hans", "en-US", "3月13日", "1.5"],
	[null, "ar-EG", "13 مارس", "1.5"],
	[null, "de-DE", "13. März", "1,5"],
])("%s on a phone in %s writes %s and %s", (chosen, phone, day, number) => {
	const { dateLocale } = speak(chosen, phone);
	const noon = new Date(2025, 2, 13, 12).getTime();
	expect(formatDay(noon, dateLocale, "2025-06-01")).toBe(day);
	expect(formatSize(1536)).toContain(number);
});

test.each(LANGUAGES)("a birth date can be typed in %s", (language) => {
	const { dateLocale } = speak(language, "en-SA");
	const typed = birthDateAsTyped("1985-03-04", dateLocale);
	expect(readBirthDate(typed, dateLocale, "2025-06-01").date).toBe(
		"1985-03-04",
	);
});

test.each([
	["en", "other one other other other"],
	["es", "other one other other other"],
	["fr", "one one other other other"],
	["pt", "one one other other other"],
	["uk", "many one few many one"],
	["ar", "zero one two few many"],
	["hi", "one one other other other"],
	["id", "other other other other other"],
	["zh-Hans", "other other other other other"],
])("a phone has the plural rules of %s, in any region", (language, forms) => {
	speak(language);
	const formOf = (count) =>
		plural(count, {
			zero: "zero",
			one: "one",
			two: "two",
			few: "few",
			many: "many",
			other: "other",
		});
	expect([0, 1, 2, 5, 21].map(formOf).join(" ")).toBe(forms);
});

test("an Arabic sentence runs right to left, whatever it starts with", () => {
	speak("ar");
	expect(directionOf(t`${{ name: "Ben" }} هنا`)).toBe("rtl");
	expect(directionOf(formatDuration(3 * 86_400_000))).toBe("rtl");
});

test("a text keeps its punctuation after a label that runs the other way", () => {
	expect(labelled("Ben", "Dinner at 7?")).toBe("Ben: Dinner at 7?");
	expect(labelled("Ben", "مرحبا!")).toBe("Ben: \u2068مرحبا!\u2069");
	speak("ar");
	expect(labelled("ليلى", "Dinner at 7?")).toContain(
		"\u2068Dinner at 7?\u2069",
	);
});

test("phones in any two languages agree on the six words, their numbers and the Nearby label", async () => {
	const { a, b } = await unverifiedPair();
	async function shownOn(who, other, language) {
		speak(language, `${language}-EG`);
		const words = await wordsWith(who.phone, idOf(other));
		const label = aliasOf(bytesToHex(a.phone.mesh.discoveryId.get()));
		return [...words, ...words.map(numberOfWord), label].join(" ");
	}
	const english = await shownOn(a, b, "en");
	expect(english).toMatch(/^([a-z]+ ){6}(\d{4} ){6}\w+ \w+$/);
	for (const language of LANGUAGES)
		expect(await shownOn(b, a, language)).toBe(english);
});

test("the app follows the phone until a choice, which lasts until everything is erased", async () => {
	const { a } = await strangers();
	const language = () => a.install.language.get().language;
	a.device.locales.set(["uk-UA"]);
	expect(language()).toBe("uk");
	await a.install.language.choose("hi");
	a.device.locales.set(["fr-FR"]);
	await a.restart();
	expect(language()).toBe("hi");
	await a.install.erase();
	expect(language()).toBe("fr");
});

test("restarted in a pocket, the phone notifies in the chosen language", async () => {
	const { world, a, b } = await strangers();
	await b.install.language.choose("es");
	b.device.foreground.set(false);
	await b.restart();
	activateLanguage(b.install.language.get());
	world.link(a, b);
	await world.settle();
	await waveAt(a.phone, bytesToHex(b.phone.mesh.discoveryId.get()));
	await world.settle();
	const [{ title }] = b.device.noticeHistory;
	expect(title).toBe(t`Someone new waved`);
	expect(title).not.toBe("Someone new waved");
});
