import {
	type Calendar,
	CalendarDate,
	parseDate,
	toCalendar,
} from "@internationalized/date";
import { birthDateProblemText, datePattern } from "@/src/text/birth-date";
import { ageOn } from "./age";
import {
	calendarsOf,
	type DateField,
	fieldOrder,
	GREGORIAN,
	monthsNamedIn,
	numbersIn,
	writeInWords,
} from "./date-locale";

const OLDEST_AGE = 120;
/** A two-digit year is also tried in the previous century, if that gives at most this age. */
const OLDEST_AGE_BY_SHORT_YEAR = 104;
const LONGEST_TEXT = 100;

type Problem = "incomplete" | "impossible" | "future" | "ambiguous" | "tooOld";

export type BirthDateReading =
	{ ok: true; date: string; age: number } | { ok: false; reason: Problem };

/** One possible reading of what was typed. */
type Guess = Record<DateField, string> & { calendar: Calendar };

const YEAR_FIRST: DateField[] = ["year", "month", "day"];
const WIDTHS = { day: [2, 1], month: [2, 1], year: [4] };

/** Each era's names, and the Gregorian year before its year 1. */
const ERAS: [RegExp, number][] = [
	[/令和|^R\.?\d/i, 2018],
	[/平成|^H\.?\d/i, 1988],
	[/昭和|^S\.?\d/i, 1925],
	[/大正|民[國国]/, 1911],
];

/** Every way to cut a run of digits into these fields, with the year in full. */
function cuts(digits: string, [field, ...rest]: DateField[]): string[][] {
	if (!field) return digits === "" ? [[]] : [];
	return WIDTHS[field]
		.filter((width) => width <= digits.length)
		.flatMap((width) =>
			cuts(digits.slice(width), rest).map((tail) => [
				digits.slice(0, width),
				...tail,
			]),
		);
}

function guessesIn(text: string, locale: string, calendar: Calendar): Guess[] {
	const order = fieldOrder(locale);
	const numbers = numbersIn(text);
	const [first = "", second = "", third = ""] = numbers;
	const guess = (parts: string[], fields: DateField[]): Guess => {
		const part = (field: DateField): string =>
			parts[fields.indexOf(field)] ?? "";
		return {
			calendar,
			day: part("day"),
			month: part("month"),
			year: part("year"),
		};
	};

	if (numbers.length === 1) {
		const pairs = first.length === 6 ? first.match(/../g) : null;
		const standard = first.length === 8 && order[0] !== "year";
		return [
			...cuts(first, order).map((parts) => guess(parts, order)),
			...(pairs ? [guess(pairs, order)] : []),
			...cuts(standard ? first : "", YEAR_FIRST).map((parts) =>
				guess(parts, YEAR_FIRST),
			),
		];
	}
	// One separator was left out.
	if (numbers.length === 2 && first.length + second.length === 8)
		return guessesIn(first + second, locale, calendar);
	if (numbers.length === 2) {
		const yearLeads =
			Number(first) > 31 || (order[0] === "year" && Number(second) <= 31);
		return monthsNamedIn(text, locale, calendar).map((month) =>
			guess(
				[first, `${month}`, second],
				yearLeads ? YEAR_FIRST : ["day", "month", "year"],
			),
		);
	}
	if (numbers.length !== 3) return [];
	if (order[0] !== "year")
		return [guess(numbers, first.length > 2 ? YEAR_FIRST : order)];
	// The locale puts the year first but it was typed last, so day and month could be in either order.
	if (third.length > 2)
		return [
			guess(numbers, ["day", "month", "year"]),
			guess(numbers, ["month", "day", "year"]),
		];
	return [guess(numbers, order)];
}

function readInYear(
	year: number,
	guess: Guess,
	today: string,
): BirthDateReading {
	const [month, day] = [Number(guess.month), Number(guess.day)];
	// CalendarDate moves a day that does not exist to the nearest that does.
	const nearest = new CalendarDate(guess.calendar, year, month, day);
	if (nearest.year !== year || nearest.month !== month || nearest.day !== day)
		return { ok: false, reason: "impossible" };
	if (nearest.compare(parseDate(today)) > 0)
		return { ok: false, reason: "future" };
	const date = nearest.toString();
	const age = ageOn(date, today);
	return age <= OLDEST_AGE
		? { ok: true, date, age }
		: { ok: false, reason: "tooOld" };
}

function currentYear({ calendar }: Guess, today: string): number {
	return toCalendar(parseDate(today), calendar).year;
}

function readingsOf(guess: Guess, today: string): BirthDateReading[] {
	const typedYear = Number(guess.year);
	const thisYear = currentYear(guess, today);
	if (guess.year.length >= String(thisYear).length)
		return [readInYear(typedYear, guess, today)];
	if (guess.year.length !== 2) return [];
	const latest = thisYear - ((thisYear - typedYear) % 100);
	return [latest, latest - 100]
		.map((year) => readInYear(year, guess, today))
		.filter(
			(reading) => !reading.ok || reading.age <= OLDEST_AGE_BY_SHORT_YEAR,
		);
}

/**
 * Reads a date typed in the locale's order, trying every way to take it: it
 * counts only if exactly one is a living person's birth date. `today` and the
 * result are YYYY-MM-DD. Whether the age is enough is the caller's to judge.
 */
export function readBirthDate(
	text: string,
	locale: string,
	today: string,
): BirthDateReading {
	if (text.length > LONGEST_TEXT) return { ok: false, reason: "incomplete" };
	const typed = text.normalize("NFKC").trim();
	const era = ERAS.find(([name]) => name.test(typed));
	const guesses = era
		? guessesIn(typed, "ja", GREGORIAN).map((guess) => ({
				...guess,
				year: `${era[1] + Number(guess.year)}`,
			}))
		: calendarsOf(locale).flatMap((calendar) =>
				guessesIn(typed, locale, calendar),
			);
	// If all fail, the guess with the likeliest year explains why.
	const remoteness = (guess: Guess): number =>
		Math.abs(currentYear(guess, today) - Number(guess.year));
	const readings = guesses
		.sort((a, b) => remoteness(a) - remoteness(b))
		.flatMap((guess) => readingsOf(guess, today));
	const [found, ...others] = readings.filter((reading) => reading.ok);
	if (found)
		return others.every(({ date }) => date === found.date)
			? found
			: { ok: false, reason: "ambiguous" };
	const [digits = "", more] = numbersIn(typed);
	const stoppedShort = !more && digits.length < 8;
	return (!stoppedShort && readings[0]) || { ok: false, reason: "incomplete" };
}

/** The order to type in, such as "DD MM YYYY". */
export function birthDatePattern(locale: string): string {
	return datePattern(fieldOrder(locale));
}

/** A date as it would be typed, for one that was picked. */
export function birthDateAsTyped(date: string, locale: string): string {
	const fields = parseDate(date);
	return fieldOrder(locale)
		.map((field) => String(fields[field]).padStart(2, "0"))
		.join(" ");
}

export function dateInWords(date: string, locale: string): string {
	return writeInWords(parseDate(date), locale);
}

export function explainBirthDate(
	problem: Problem,
	locale: string,
	today: string,
): string {
	return birthDateProblemText(problem, {
		order: fieldOrder(locale),
		today: dateInWords(today, locale),
		oldestAge: OLDEST_AGE,
	});
}
