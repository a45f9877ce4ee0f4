import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { calendarDayOf } from "@/src/rules/format";
import { useScheme } from "@/theme";
import type { DatePickerProps } from "./date-picker-props";

/** A dialog on Android; wheels under the button on iOS. */
export function DatePicker({
	label,
	date,
	latest,
	onPick,
}: DatePickerProps): ReactElement {
	const scheme = useScheme();
	const [wheelsShown, showWheels] = useState(false);
	const picker = {
		// Local noon is on that date in every time zone, clock changes included.
		value: new Date(`${date}T12:00:00`),
		maximumDate: new Date(`${latest}T23:59:00`),
		onValueChange: (_: unknown, picked: Date) =>
			onPick(calendarDayOf(picked).toString()),
	};

	function open(): void {
		Keyboard.dismiss();
		if (Platform.OS === "android")
			DateTimePickerAndroid.open({ ...picker, startOnYearSelection: true });
		else showWheels(!wheelsShown);
	}

	return (
		<Column centered>
			<Button
				label={label}
				icon={CalendarDays}
				variant="plain"
				compact
				onPress={open}
			/>
			{wheelsShown && (
				<DateTimePicker {...picker} display="spinner" themeVariant={scheme} />
			)}
		</Column>
	);
}
