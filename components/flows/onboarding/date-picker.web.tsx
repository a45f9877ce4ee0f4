import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useRef } from "react";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import type { DatePickerProps } from "./date-picker-props";

/** The browser's own calendar, opened from an input that is never seen. */
export function DatePicker({
	label,
	date,
	latest,
	onPick,
}: DatePickerProps): ReactElement {
	const input = useRef<HTMLInputElement>(null);
	return (
		<Column centered>
			<Button
				label={label}
				icon={CalendarDays}
				variant="plain"
				compact
				onPress={() => input.current?.showPicker()}
			/>
			<input
				ref={input}
				type="date"
				value={date}
				max={latest}
				onChange={({ target }) => target.value && onPick(target.value)}
				style={{ position: "absolute", visibility: "hidden" }}
			/>
		</Column>
	);
}
