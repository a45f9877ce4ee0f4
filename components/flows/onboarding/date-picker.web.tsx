import { type ReactElement, useRef } from "react";
import { DatePickerFrame, type DatePickerProps } from "./date-picker-frame";

/** The browser's own calendar, opened from an input that is never seen. */
export function DatePicker({
	label,
	date,
	latest,
	onPick,
}: DatePickerProps): ReactElement {
	const input = useRef<HTMLInputElement>(null);
	return (
		<DatePickerFrame label={label} onOpen={() => input.current?.showPicker()}>
			<input
				ref={input}
				type="date"
				value={date}
				max={latest}
				onChange={({ target }) => target.value && onPick(target.value)}
				style={{ position: "absolute", visibility: "hidden" }}
			/>
		</DatePickerFrame>
	);
}
