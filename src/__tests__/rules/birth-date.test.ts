import fc from "fast-check";
import {
	birthDateAsTyped,
	birthDatePattern,
	dateInWords,
	explainBirthDate,
	readBirthDate,
} from "@/src/rules/birth-date";

const TODAY = "2025-06-15";
const LOCALES =
	`en-GB en-US en-CA en-ZA de-DE fr-FR es-MX ca-ES pt-BR it-IT nl-NL sv-SE fi-FI
pl-PL cs-CZ hr-HR hu-HU lt-LT lv-LV ru-RU uk-UA bg-BG el-GR tr-TR he-IL ar-EG ar-SY ar-SA fa-IR
ur-PK hi-IN mr-IN bn-BD ta-IN ne-NP my-MM th-TH vi-VN id-ID sw-KE am-ET ja-JP ko-KR zh-CN zh-TW
ar-SA-u-ca-islamic-umalqura ja-JP-u-ca-japanese zh-TW-u-ca-roc en-US-u-ca-buddhist`.split(
		/\s+/,
	);

const read = (text, locale) => readBirthDate(text, locale, TODAY);

test.each([
	["en-GB", "12052009"],
	["en-GB", "12/05/2009"],
	["en-GB", " 12 5 2009 "],
	["en-GB", "12.5.09"],
	["en-GB", "12–05–2009"],
	["en-GB", "120509"],
	["en-GB", "1205 2009"],
	["en-GB", "12/052009"],
	["ja-JP", "2009 0512"],
	["en-GB", "1252009"],
	["en-GB", "2009-05-12"],
	["en-GB", "20090512"],
	["en-GB", "12th of MAY, 2009"],
	["en-GB", "May 12 2009"],
	["en-GB", "12may09"],
	["en-GB", "١٢٠٥٢٠٠٩"],
	["en-GB", "१२/०५/२००९"],
	["en-GB", "𞥑𞥒 𞥕 𞥒𞥐𞥐𞥙"],
	["en-US", "05122009"],
	["en-US", "5/12/09"],
	["en-US", "12 May 2009"],
	["es-ES", "12 de mayo de 2009"],
	["ru-RU", "12 мая 2009 г."],
	["tr-TR", "12 MAYIS 2009"],
	["pl-PL", "12 V 2009"],
	["hu-HU", "2009. maj. 12."],
	["ja-JP", "２００９０５１２"],
	["ja-JP", "平成21年5月12日"],
	["ja-JP", "H21.5.12"],
	["ko-KR", "090512"],
	["zh-CN", "二〇〇九年五月十二日"],
	["zh-TW", "098/05/12"],
	["th-TH", "12052552"],
	["th-TH", "12/05/2009"],
	["th-TH", "๑๒ พ.ค. ๒๕๕๒"],
	["fa-IR", "۱۳۸۸/۲/۲۲"],
	["ar-SA", "17/5/1430"],
])("in %s, %j is 12 May 2009", (locale, text) => {
	expect(read(text, locale)).toEqual({ ok: true, date: "2009-05-12", age: 16 });
});

test.each([
	["incomplete", "en-GB", ""],
	["incomplete", "en-GB", "1205"],
	["incomplete", "en-GB", "1205200"],
	["incomplete", "en-GB", "120520099"],
	["incomplete", "en-GB", "12/05/200"],
	["incomplete", "en-GB", "May 2009"],
	["incomplete", "en-GB", "12 Smarch 2009"],
	["incomplete", "en-GB", "1".repeat(1e6)],
	["impossible", "en-GB", "31042009"],
	["impossible", "en-GB", "29/02/2009"],
	["impossible", "en-GB", "00/05/2009"],
	["impossible", "en-US", "13/05/2009"],
	["future", "en-GB", "16062025"],
	["future", "th-TH", "12052570"],
	["future", "fa-IR", "1410/01/01"],
	["ambiguous", "en-GB", "1122009"],
	["ambiguous", "en-GB", "12/05/24"],
	["ambiguous", "fr-FR", "12 jui 2009"],
	["ambiguous", "ja-JP", "12/05/2009"],
	["ambiguous", "th-TH", "12/05/52"],
	["tooOld", "en-GB", "12051809"],
])("%s in %s, case %#", (reason, locale, text) => {
	expect(read(text, locale)).toEqual({ ok: false, reason });
});

test("a two-digit year is the latest such year that has come", () => {
	expect(read("1/2/85", "en-GB")).toMatchObject({ date: "1985-02-01" });
	expect(read("1/12/25", "en-GB")).toMatchObject({ date: "1925-12-01" });
});

test("age turns on the birthday, and on 1 March for 29 February", () => {
	expect(read("15062012", "en-GB")).toMatchObject({ age: 13 });
	expect(read("16062012", "en-GB")).toMatchObject({ age: 12 });
	expect(readBirthDate("29022012", "en-GB", "2025-02-28")).toMatchObject({
		age: 12,
	});
	expect(readBirthDate("29022012", "en-GB", "2025-03-01")).toMatchObject({
		age: 13,
	});
});

test("the pattern follows the locale", () => {
	expect(
		["en-GB", "en-US", "ja-JP", "fa-IR", "ja-JP-u-ca-japanese"].map(
			birthDatePattern,
		),
	).toEqual([
		"DD MM YYYY",
		"MM DD YYYY",
		"YYYY MM DD",
		"YYYY MM DD",
		"YYYY MM DD",
	]);
});

test.each(LOCALES)(
	"%s reads what the picker types and what is read back",
	(locale) => {
		for (let month = 1; month <= 12; month++) {
			const date = new Date(
				Date.UTC(1950 + month * 5, month - 1, month * 2 + 1),
			)
				.toISOString()
				.slice(0, 10);
			for (const text of [
				birthDateAsTyped(date, locale),
				dateInWords(date, locale),
			])
				expect({ text, ...read(text, locale) }).toMatchObject({ text, date });
		}
	},
);

test("it works on an engine that ignores the calendar option", () => {
	const Full = Intl.DateTimeFormat;
	const partial = jest
		.spyOn(Intl, "DateTimeFormat")
		.mockImplementation((locale, options) => ({
			format: new Full(locale, { ...options, calendar: undefined }).format,
		}));
	// A tag that no other test uses, so that none of its formatters exists yet.
	for (const text of ["20090512", "۲۲ اردیبهشت ۱۳۸۸", "12 May 2009"])
		expect(read(text, "fa-Arab-IR")).toMatchObject({ date: "2009-05-12" });
	partial.mockRestore();
});

test("each problem has its own message", () => {
	const problems = [
		"incomplete",
		"impossible",
		"future",
		"ambiguous",
		"tooOld",
	];
	const messages = problems.map((problem) =>
		explainBirthDate(problem, "en-GB", TODAY),
	);
	expect(new Set(messages).size).toBe(problems.length);
	expect(messages[2]).toContain("15 June 2025");
});

test("any text gives a living person's date or a reason", () => {
	const part = fc.oneof(
		fc.nat(40),
		fc.nat(9999),
		fc.bigInt(0n, 10n ** 25n),
		fc.string({ unit: "binary", maxLength: 2 }),
	);
	fc.assert(
		fc.property(
			fc.tuple(part, part, part),
			fc.constantFrom("", "/"),
			fc.constantFrom(...LOCALES),
			(parts, separator, locale) => {
				const reading = read(parts.join(separator), locale);
				if (reading.ok)
					expect(reading.date > "1904" && reading.date <= TODAY).toBe(true);
				else
					expect(explainBirthDate(reading.reason, locale, TODAY)).toBeTruthy();
			},
		),
		{ seed: 1, numRuns: 1500 },
	);
});
