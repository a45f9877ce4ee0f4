/** Dates are YYYY-MM-DD. */
export interface DatePickerProps {
	label: string;
	date: string;
	latest: string;
	onPick(date: string): void;
}
