import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";

/** Dates are YYYY-MM-DD. */
export interface DatePickerProps {
	label: string;
	date: string;
	latest: string;
	onPick(date: string): void;
}

/** The button that opens a platform's picker, which is the child. */
export function DatePickerFrame({
	label,
	onOpen,
	children,
}: {
	label: string;
	onOpen(): void;
	children: ReactNode;
}): ReactElement {
	return (
		<Column centered>
			<Button
				label={label}
				icon={CalendarDays}
				variant="plain"
				compact
				onPress={onOpen}
			/>
			{children}
		</Column>
	);
}
