import { plural, t } from "@lingui/core/macro";
import Cake from "lucide-react-native/icons/cake";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { TextField } from "@/components/ui/text-field";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToday } from "@/hooks/useDates";
import { useLanguage } from "@/hooks/useLanguage";
import { MINIMUM_AGE, NORMAL_MODE_AGE } from "@/src/rules/age";
import {
	birthDateAsTyped,
	birthDatePattern,
	dateInWords,
	explainBirthDate,
	readBirthDate,
} from "@/src/rules/birth-date";
import { isolated } from "@/src/text/people";
import { Page } from "../page";
import { DatePicker } from "./date-picker";
import type { StepProps } from "./steps";

/** The date in words, so that a swapped day and month is noticed. */
function ReadBack({ date }: { date: string }): ReactElement {
	useAnnouncement(date);
	return (
		<ListRow
			card
			icon={CalendarCheck}
			title={date}
			detail={t`You can't change it later.`}
		/>
	);
}

export function BirthDatePage({
	answers,
	change,
	next,
}: StepProps): ReactElement {
	const locale = useLanguage().dateLocale;
	const today = useToday();
	const [submitted, setSubmitted] = useState(false);
	const reading = readBirthDate(answers.typedBirthDate, locale, today);
	const pattern = birthDatePattern(locale);

	function type(typedBirthDate: string): void {
		setSubmitted(false);
		change({ typedBirthDate });
	}

	function submit(): void {
		setSubmitted(true);
		if (!reading.ok) return;
		const { date, age } = reading;
		const mode = age >= NORMAL_MODE_AGE ? "normal" : "protected";
		// Coming back with the same date keeps the mode that was chosen.
		next(date === answers.birthDate ? {} : { birthDate: date, age, mode });
	}

	return (
		<Page
			picture={<Emblem icon={Cake} />}
			tall
			title={t`When were you born?`}
			words={t`It sets who can reach you. It stays on this phone and is never sent.`}
			buttons={
				<Button
					label={
						reading.ok
							? plural(
									{ age: reading.age },
									{ one: "Yes, I'm # year old", other: "Yes, I'm # years old" },
								)
							: t`Continue`
					}
					onPress={submit}
				/>
			}
		>
			<Column>
				<TextField
					label={t`Birth date`}
					placeholder={pattern}
					value={answers.typedBirthDate}
					onChangeText={type}
					onSubmitEditing={submit}
					submitBehavior="submit"
					// iOS's digit pad has no separators; Android's phone pad has them.
					keyboardType={Platform.select({
						ios: "numbers-and-punctuation",
						android: "phone-pad",
					})}
					autoComplete="off"
					autoCorrect={false}
					autoFocus
					hint={reading.ok ? undefined : t`${pattern}, separators optional`}
					error={
						submitted && !reading.ok
							? explainBirthDate(reading.reason, locale, today)
							: null
					}
				/>
				{reading.ok && <ReadBack date={dateInWords(reading.date, locale)} />}
				<DatePicker
					label={t`Pick from a calendar`}
					date={reading.ok ? reading.date : today}
					latest={today}
					onPick={(date) => type(birthDateAsTyped(date, locale))}
				/>
			</Column>
		</Page>
	);
}

export function TooYoungPage({ retype }: { retype(): void }): ReactElement {
	const locale = useLanguage().dateLocale;
	const today = isolated(dateInWords(useToday(), locale));
	return (
		<Page
			picture={<Emblem icon={Hourglass} />}
			title={plural(
				{ age: MINIMUM_AGE },
				{ other: "You need to be # or older" },
			)}
			words={t`Nearby Chat can't be set up for you yet. Nothing that you typed was saved.`}
			buttons={
				<Button
					label={t`Change the date`}
					variant="secondary"
					onPress={retype}
				/>
			}
		>
			<NoticeStrip text={t`This phone says that today is ${today}.`} />
		</Page>
	);
}
