import { CalendarDate, parseDate } from "@internationalized/date";
import { HOUR, MINUTE, SECOND } from "./durations";

/** "45 s", "12 min", "23 h 5 min", "3 days". */
export function formatDuration(ms: number): string {
	const seconds = Math.max(0, Math.round(ms / SECOND));
	if (seconds < 60) return `${seconds} s`;
	const minutes = Math.round(ms / MINUTE);
	if (minutes < 60) return `${minutes} min`;
	const hours = Math.floor((minutes * MINUTE) / HOUR);
	if (hours >= 48) return `${Math.round(hours / 24)} days`;
	return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** "just now", "12 min ago", "5 h ago". */
export function formatAgo(ms: number): string {
	if (ms < MINUTE) return "just now";
	return `${formatDuration(ms - (ms % (ms < HOUR ? MINUTE : HOUR)))} ago`;
}

/** "0:07", as a recorder or a countdown shows it. */
export function formatTimer(ms: number): string {
	const seconds = Math.max(0, Math.round(ms / SECOND));
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** In steps of 1,024, as the app's limits are stated. */
export function formatSize(bytes: number): string {
	let size = bytes;
	let unit = "B";
	for (const larger of ["KB", "MB", "GB"]) {
		if (size < 999.5) break;
		size /= 1024;
		unit = larger;
	}
	return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`;
}

/** "1 wave", "3 waves". */
export function formatCount(
	count: number,
	one: string,
	many = `${one}s`,
): string {
	return `${count} ${count === 1 ? one : many}`;
}

const DATE_STYLES = {
	time: { hour: "numeric", minute: "2-digit" },
	weekday: { weekday: "long" },
	thisYear: { day: "numeric", month: "short" },
	anyYear: { day: "numeric", month: "short", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one, and lists use many.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatAs(
	style: keyof typeof DATE_STYLES,
	wall: number,
	locale: string,
): string {
	const key = `${locale} ${style}`;
	const formatter =
		formatters.get(key) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
	formatters.set(key, formatter);
	return formatter.format(wall);
}

export function formatTime(wall: number, locale: string): string {
	return formatAs("time", wall, locale);
}

/** "Today", "Yesterday", a weekday within the week, then a date. */
export function formatDay(wall: number, locale: string, today: string): string {
	const day = calendarDayOf(new Date(wall));
	const now = parseDate(today);
	const daysAgo = now.compare(day);
	if (daysAgo === 0) return "Today";
	if (daysAgo === 1) return "Yesterday";
	if (daysAgo > 1 && daysAgo < 7) return formatAs("weekday", wall, locale);
	return formatAs(day.year === now.year ? "thisYear" : "anyYear", wall, locale);
}

/** The day on which an instant falls where the user is. */
export function calendarDayOf(instant: Date): CalendarDate {
	return new CalendarDate(
		instant.getFullYear(),
		instant.getMonth() + 1,
		instant.getDate(),
	);
}
