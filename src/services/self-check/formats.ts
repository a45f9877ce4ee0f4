import {
	birthDateAsTyped,
	dateInWords,
	readBirthDate,
} from "@/src/rules/birth-date";
import { fieldOrder, numbersIn } from "@/src/rules/date-locale";
import { formatSize, formatTime } from "@/src/text/format";
import { resolveLanguage } from "@/src/text/languages";
import { type Check, expectStep, step } from "./steps";

const GREY_64_BY_32 =
	"data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAEAAAAAgCAIAAAAt/+nTAAAAM0lEQVR42u3PMQ0AAAwDoEqv9GrYuQQckD4XAQEBAQEBAQEBAQEBAQEBAQEBAQEBAYGrAZPYALXzoaBFAAAAAElFTkSuQmCC";
const BORN = "1985-03-13";

export const checkPhotos: Check = async ({ preparePhoto }) => {
	const photo = await step("shrink and encode", () =>
		preparePhoto(GREY_64_BY_32, { edge: 32, bytes: 2000 }),
	);
	photo.discard();
	await expectStep("size", [32, 16], () => [photo.width, photo.height]);
	return "passed";
};

/** On a phone, `Intl` is the system's own, and differs from a computer's. */
export const checkDates: Check = async ({ platform }) => {
	const locale = resolveLanguage(null, platform.locales.get()).dateLocale;
	const read = (text: string, tag: string): unknown =>
		readBirthDate(text, tag, "2025-03-13");
	const forty = { ok: true, date: BORN, age: 40 };

	await expectStep("local time", ["14", "05"], () =>
		numbersIn(formatTime(new Date(2025, 2, 13, 14, 5).getTime(), "en-GB")),
	);
	await expectStep("field order", ["month", "day", "year"], () =>
		fieldOrder("en-US"),
	);
	// untranslated: a known answer
	await expectStep("date in words", "13 March 1985", () =>
		dateInWords(BORN, "en-GB"),
	);
	// untranslated: a known answer
	await expectStep("month name", forty, () => read("13 März 1985", "de-DE"));
	await expectStep("own date format", forty, () =>
		read(birthDateAsTyped(BORN, locale), locale),
	);
	await expectStep("number", ["1", "5"], () => numbersIn(formatSize(1536)));
	return "passed";
};
