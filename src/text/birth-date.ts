import { plural, t } from "@lingui/core/macro";

type DateField = "day" | "month" | "year";

/** Such as "DD MM YYYY". */
export function datePattern(order: readonly DateField[]): string {
	const placeholders = {
		day: t({ message: "DD", comment: "Stands for the day in a typed date" }),
		month: t({
			message: "MM",
			comment: "Stands for the month in a typed date",
		}),
		year: t({
			message: "YYYY",
			comment: "Stands for the year in a typed date",
		}),
	};
	return order.map((field) => placeholders[field]).join(" ");
}

const FIELD_NAMES = {
	day: () => t({ message: "day", context: "part of a date" }),
	month: () => t({ message: "month", context: "part of a date" }),
	year: () => t({ message: "year", context: "part of a date" }),
};

interface DateFacts {
	order: readonly DateField[];
	/** Written out in words. */
	today: string;
	oldestAge: number;
}

const PROBLEMS = {
	incomplete: ({ order }: DateFacts) =>
		t`Type the whole date, as ${{ pattern: datePattern(order) }}.`,
	impossible({ order }: DateFacts): string {
		const [first = "", second = "", third = ""] = order.map((field) =>
			FIELD_NAMES[field](),
		);
		return t`There is no such date. Check the order: ${first}, ${second}, ${third}.`;
	},
	future: ({ today }: DateFacts) =>
		t`That date is in the future. This phone says that today is ${today}.`,
	ambiguous: ({ order }: DateFacts) =>
		t`That could be more than one date. Type every digit, as ${{ pattern: datePattern(order) }}.`,
	tooOld: ({ oldestAge }: DateFacts) =>
		plural(oldestAge, {
			one: "That is over # year ago. Check the year.",
			other: "That is over # years ago. Check the year.",
		}),
};

export function birthDateProblemText(
	problem: keyof typeof PROBLEMS,
	facts: DateFacts,
): string {
	return PROBLEMS[problem](facts);
}
