import {
	type Calendar,
	CalendarDate,
	type CalendarIdentifier,
	createCalendar,
	toCalendar,
} from "@internationalized/date";

// How a locale writes dates, learnt from DateTimeFormat's `format` alone: the
// one call that Hermes has in full on both phones.
import { withLatinDigits } from "./digits";

export type DateField = "day" | "month" | "year";

const HAN_DIGITS = "〇一二三四五六七八九";

/** The numbers in a text, in Latin digits, leading zeros kept. */
export function numbersIn(text: string): string[] {
	const latin = withLatinDigits(text)
		.replace(/\p{Cf}/gu, "")
		.replace(/[〇零一二三四五六七八九]/g, (han) =>
			String(Math.max(0, HAN_DIGITS.indexOf(han))),
		)
		.replace(/(\d?)十(\d?)/g, (_, tens, ones) => `${tens || 1}${ones || 0}`)
		.replace("元年", "1年");
	return latin.match(/\d+/g) ?? [];
}

/** The words in a text, without case, accents or the dots of abbreviations. */
function wordsIn(text: string): string[] {
	const plain = text
		.toLowerCase()
		.normalize("NFKD")
		.replace(/[\u0300-\u036F]|\./g, "")
		.replace(/ı/g, "i");
	return plain.match(/[\p{L}\p{M}]+/gu) ?? [];
}

// Each keystroke needs several, and making one costs far more than using it.
const formatters = new Map<string, Intl.DateTimeFormat>();

function writerFor(
	locale: string,
	options: Intl.DateTimeFormatOptions,
): (date: CalendarDate) => string {
	const key = JSON.stringify([locale, options]);
	const formatter =
		formatters.get(key) ??
		new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
	formatters.set(key, formatter);
	return (date) => formatter.format(Date.parse(date.toString()));
}

export function writeInWords(date: CalendarDate, locale: string): string {
	return writerFor(locale, { day: "numeric", month: "long", year: "numeric" })(
		date,
	);
}

// Mid-month, with a year above 31, in every calendar that a phone can be set to.
const SAMPLE = new CalendarDate(1985, 3, 13);

export function fieldOrder(locale: string): DateField[] {
	const write = writerFor(locale, {
		day: "2-digit",
		month: "2-digit",
		year: "numeric",
	});
	const nextDay = numbersIn(write(SAMPLE.add({ days: 1 })));
	const order = numbersIn(write(SAMPLE)).map((number, index) => {
		if (Number(number) > 31) return "year";
		return number === nextDay[index] ? "month" : "day";
	});
	return new Set(order).size === 3 ? order : ["day", "month", "year"];
}

export const GREGORIAN = createCalendar("gregory");

const LOCAL_CALENDARS: [RegExp, CalendarIdentifier][] = [
	[/^th\b|-TH\b|-ca-buddhist/, "buddhist"],
	[/^(fa|ps)\b|-(IR|AF)\b|-ca-persian/, "persian"],
	[/^ar\b|-SA\b|-ca-islamic/, "islamic-umalqura"],
	[/-TW\b|-ca-roc/, "roc"],
];

/** The calendars in which people of this locale know their birth date. */
export function calendarsOf(locale: string): Calendar[] {
	const local = LOCAL_CALENDARS.filter(([tags]) => tags.test(locale));
	return [GREGORIAN, ...local.map(([, name]) => createCalendar(name))];
}

const ROMAN_MONTHS = wordsIn("i ii iii iv v vi vii viii ix x xi xii").map(
	(numeral) => [numeral],
);

/** For each month, the words of its name: long and short, alone and after a day. */
function monthWords(locale: string, calendar: Calendar): string[][] {
	const { year } = toCalendar(SAMPLE, calendar);
	const writers = (["long", "short"] as const).flatMap((month) => [
		writerFor(locale, { calendar: calendar.identifier, month }),
		writerFor(locale, { calendar: calendar.identifier, month, day: "numeric" }),
	]);
	const months = ROMAN_MONTHS.map((_, index) => {
		const date = new CalendarDate(calendar, year, index + 1, 15);
		const written = writers.map((write) => write(date)).join(" ");
		// An engine that lacks this calendar writes some other day.
		return numbersIn(written).includes("15") ? wordsIn(written) : [];
	});
	const isFiller = (word: string): boolean =>
		months.filter((words) => words.includes(word)).length > 2;
	return months.map((words) => words.filter((word) => !isFiller(word)));
}

function bestMatches(typed: string[], months: string[][]): number[] {
	const scores = months.map((words) =>
		typed.reduce((score, word) => {
			if (words.includes(word)) return score + 2;
			const begins =
				word.length >= 3 && words.some((name) => name.startsWith(word));
			return begins ? score + 1 : score;
		}, 0),
	);
	const best = Math.max(1, ...scores);
	return scores.flatMap((score, index) => (score === best ? [index + 1] : []));
}

/** The months, from 1, that a text could be naming in this locale or in English. */
export function monthsNamedIn(
	text: string,
	locale: string,
	calendar: Calendar,
): number[] {
	const typed = wordsIn(text);
	const named = [locale, "en"].flatMap((tag) =>
		bestMatches(typed, monthWords(tag, calendar)),
	);
	return named.length > 0 ? named : bestMatches(typed, ROMAN_MONTHS);
}
