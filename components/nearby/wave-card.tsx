import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Reply from "lucide-react-native/icons/reply";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { PersonCard } from "@/components/people/person-card";
import { useBlocking } from "@/components/safety/useBlocking";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useDates } from "@/hooks/useDates";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { acceptWave, ignoreWave } from "@/src/actions/waves";
import { avatarOfWaver } from "@/src/api/people";
import { findNamesake } from "@/src/rules/look-alike";
import type { Contact, Person } from "@/src/stores/contacts";
import type { Wave } from "@/src/stores/waves";
import { isolated } from "@/src/text/people";

export function WaveCard({
	wave,
	contacts,
}: {
	wave: Wave;
	contacts: Contact[];
}): ReactElement {
	const phones = useWatch(usePhone().nearby);
	const time = useDates().stamp(wave.receivedOn);
	const accept = useAction(acceptWave);
	const ignore = useAction(ignoreWave);
	const { block } = useBlocking();
	const known = contacts.find(({ id }) => id === wave.authorId);
	const person: Person = known ?? {
		id: wave.authorId,
		name: wave.nickname,
		avatar: avatarOfWaver(wave, phones),
	};
	const namesake = known ? undefined : findNamesake(contacts, wave.nickname);

	async function openChat(): Promise<void> {
		const accepted = await accept.run(wave.id);
		if (accepted.ok) router.push(`/chat/${accepted.value}`);
	}

	const answers = [
		{
			label: t`Accept`,
			spokenLabel: t`Accept ${{ name: person.name }}`,
			variant: "primary",
			onPress: openChat,
		},
		{
			label: t`Ignore`,
			spokenLabel: t`Ignore ${{ name: person.name }}`,
			variant: "secondary",
			onPress: () => ignore.run(wave.id),
		},
		{
			label: t`Block`,
			spokenLabel: t`Block ${{ name: person.name }}`,
			variant: "dangerSoft",
			onPress: () => block(person),
		},
	] as const;

	return (
		<PersonCard
			avatar={person.avatar}
			name={person.name}
			detail={known ? t`Your contact · ${time}` : t`Someone new · ${time}`}
		>
			{wave.quote !== null && (
				<NoticeStrip
					icon={Reply}
					text={t`Answers your post “${{ words: isolated(wave.quote) }}”`}
				/>
			)}
			{namesake && (
				<NoticeStrip
					tone="caution"
					icon={TriangleAlert}
					text={t`This is not your contact ${{ name: isolated(namesake.name) }}. Anyone can pick that name.`}
				/>
			)}
			<Row wrap>
				{answers.map((answer) => (
					<Button
						key={answer.label}
						{...answer}
						disabled={accept.busy}
						compact
						grow
					/>
				))}
			</Row>
		</PersonCard>
	);
}
