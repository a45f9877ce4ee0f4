import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useLanguage } from "@/hooks/useLanguage";
import { calendarDayOf } from "@/src/lib/calendar";
import { useScheme } from "@/theme";
import { DatePickerFrame, type DatePickerProps } from "./date-picker-frame";

/** A dialog on Android; wheels under the button on iOS. */
export function DatePicker({
	label,
	date,
	latest,
	onPick,
}: DatePickerProps): ReactElement {
	const scheme = useScheme();
	const { dateLocale } = useLanguage();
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
		<DatePickerFrame label={label} onOpen={open}>
			{wheelsShown && (
				<DateTimePicker
					{...picker}
					display="spinner"
					locale={dateLocale}
					themeVariant={scheme}
				/>
			)}
		</DatePickerFrame>
	);
}
