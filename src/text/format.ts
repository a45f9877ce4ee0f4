import { parseDate } from "@internationalized/date";
import { plural, t } from "@lingui/core/macro";
import { calendarDayOf } from "@/src/lib/calendar";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { i18n } from "./i18n";

/** "45 s", "12 min", "23 h 5 min", "3 days". */
export function formatDuration(ms: number): string {
	const seconds = Math.max(0, Math.round(ms / SECOND));
	if (seconds < 60) return t`${seconds} s`;
	const wholeMinutes = Math.round(ms / MINUTE);
	const hours = Math.floor(wholeMinutes / 60);
	const minutes = wholeMinutes % 60;
	const days = Math.round(hours / 24);
	if (hours === 0) return t`${minutes} min`;
	if (hours >= 48) return plural(days, { one: "# day", other: "# days" });
	return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** "just now", "12 min ago", "5 h ago". */
export function formatAgo(ms: number): string {
	if (ms < MINUTE) return t`just now`;
	const duration = formatDuration(ms - (ms % (ms < HOUR ? MINUTE : HOUR)));
	return t`${duration} ago`;
}

/** "0:07", as a recorder or a countdown shows it. */
export function formatTimer(ms: number): string {
	const seconds = Math.max(0, Math.round(ms / SECOND));
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** In steps of 1,024, as the app's limits are stated. */
export function formatSize(bytes: number): string {
	let step = 0;
	while (step < 3 && bytes / 1024 ** step >= 999.5) step++;
	const amount = bytes / 1024 ** step;
	const size = i18n.number(amount, {
		maximumFractionDigits: amount < 10 ? 1 : 0,
	});
	if (step === 0) return t`${size} B`;
	if (step === 1) return t`${size} KB`;
	return step === 2 ? t`${size} MB` : t`${size} GB`;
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
	// A formatter keeps the time zone that it was made in, and the app can run through a journey.
	const key = `${locale} ${style} ${new Date(wall).getTimezoneOffset()}`;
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
	if (daysAgo === 0) return t`Today`;
	if (daysAgo === 1) return t`Yesterday`;
	if (daysAgo > 1 && daysAgo < 7) return formatAs("weekday", wall, locale);
	return formatAs(day.year === now.year ? "thisYear" : "anyYear", wall, locale);
}
