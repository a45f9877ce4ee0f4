import { CalendarDate } from "@internationalized/date";

/** The day on which an instant falls where the user is. */
export function calendarDayOf(instant: Date): CalendarDate {
	return new CalendarDate(
		instant.getFullYear(),
		instant.getMonth() + 1,
		instant.getDate(),
	);
}
