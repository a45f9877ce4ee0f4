export const MINIMUM_AGE = 13;
export const NORMAL_MODE_AGE = 16;
export const ADULT_AGE = 18;

/** Whole years between two YYYY-MM-DD dates. Born on 29 February: a year older on 1 March. */
export function ageOn(birthDate: string, today: string): number {
	const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
	return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
