import { DAY, HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import {
	formatAgo,
	formatDay,
	formatDuration,
	formatSize,
	formatTime,
	formatTimer,
} from "@/src/text/format";

test("durations roll over into the next unit", () => {
	expect(
		[-5, 45 * SECOND, MINUTE - 1, HOUR - 1, DAY - MINUTE, 3 * DAY].map(
			formatDuration,
		),
	).toEqual(["0 s", "45 s", "1 min", "1 h", "23 h 59 min", "3 days"]);
	expect([59 * SECOND, 119 * SECOND, 119 * MINUTE].map(formatAgo)).toEqual([
		"just now",
		"1 min ago",
		"1 h ago",
	]);
	expect([7 * SECOND, MINUTE - 1].map(formatTimer)).toEqual(["0:07", "1:00"]);
});

test("sizes read as the limits are stated", () => {
	expect([0, 1536, 262_144, 60 * 2 ** 20].map(formatSize)).toEqual([
		"0 B",
		"1.5 KB",
		"256 KB",
		"60 MB",
	]);
});

test("days are named while recent, and dated when older or ahead of the clock", () => {
	const days = [
		"2025-01-10T00:00",
		"2025-01-09T23:59",
		"2025-01-06T12:00",
		"2025-01-03T12:00",
		"2024-12-31T12:00",
		"2025-01-11T12:00",
	];
	expect(
		days.map((day) => formatDay(Date.parse(day), "en-GB", "2025-01-10")),
	).toEqual(["Today", "Yesterday", "Monday", "3 Jan", "31 Dec 2024", "11 Jan"]);
});

test("times follow the phone into another time zone", () => {
	const noon = Date.parse("2025-01-15T12:00Z");
	const { DateTimeFormat } = Intl;
	function timeIn(timeZone, offset) {
		jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offset);
		jest
			.spyOn(Intl, "DateTimeFormat")
			.mockImplementation(
				(locale, options) =>
					new DateTimeFormat(locale, { ...options, timeZone }),
			);
		const time = formatTime(noon, "fr-BE");
		jest.restoreAllMocks();
		return time;
	}
	expect([timeIn("Europe/Kyiv", -120), timeIn("Europe/Warsaw", -60)]).toEqual([
		"14:00",
		"13:00",
	]);
});
