import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { openMenu } from "@/components/ui/menu";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useDates } from "@/hooks/useDates";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { blockPerson } from "@/src/actions/contacts";
import { setListed } from "@/src/actions/settings";
import { acceptWave, ignoreWave } from "@/src/actions/waves";
import { standInAvatar } from "@/src/rules/alias";
import { namesLookAlike } from "@/src/rules/look-alike";
import { isolated } from "@/src/rules/wording";
import type { Contact, Person } from "@/src/stores/contacts";
import type { Wave } from "@/src/stores/waves";
import { PersonCard } from "./person-card";

export function WaveCard({
	wave,
	contacts,
}: {
	wave: Wave;
	contacts: Contact[];
}): ReactElement {
	const { listed } = useWatch(usePhone().settings);
	const dates = useDates();
	const accept = useAction(acceptWave);
	const ignore = useAction(ignoreWave);
	const block = useAction(blockPerson);
	const list = useAction(setListed);
	const known = contacts.find(({ id }) => id === wave.authorId);
	const person: Person = known ?? {
		id: wave.authorId,
		name: wave.nickname,
		avatar: standInAvatar(wave.discoveryId ?? wave.authorId),
	};
	const namesake = known
		? undefined
		: contacts.find(({ name, nickname }) =>
				[name, nickname].some((theirs) =>
					namesLookAlike(theirs, wave.nickname),
				),
			);

	async function openChat(): Promise<void> {
		const accepted = await accept.run(wave.id);
		if (accepted.ok) router.push(`/chat/${accepted.value}`);
	}

	function offerBlock(): void {
		openMenu({
			title: `Block ${isolated(person.name)}?`,
			message: `Nothing more from them will reach you, and they aren't told.${listed ? " Like any stranger, they can still see you in Nearby." : ""}`,
			items: [
				{
					label: "Block",
					icon: Ban,
					danger: true,
					onPress: () => block.run(person),
				},
				listed && {
					label: "Block and unlist me",
					icon: EyeOff,
					danger: true,
					onPress: () => Promise.all([block.run(person), list.run(false)]),
				},
			],
		});
	}

	const answers = [
		{ label: "Accept", variant: "primary", onPress: openChat },
		{
			label: "Ignore",
			variant: "secondary",
			onPress: () => ignore.run(wave.id),
		},
		{ label: "Block", variant: "dangerSoft", onPress: offerBlock },
	] as const;

	return (
		<PersonCard
			avatar={person.avatar}
			name={person.name}
			detail={`${known ? "Your contact" : "Someone new"} · ${dates.stamp(wave.receivedOn)}`}
		>
			{namesake && (
				<NoticeStrip
					tone="caution"
					icon={TriangleAlert}
					text={`This is not your contact ${isolated(namesake.name)}. Anyone can pick that name.`}
				/>
			)}
			<Row wrap>
				{answers.map((answer) => (
					<Button
						key={answer.label}
						{...answer}
						spokenLabel={`${answer.label} ${person.name}`}
						disabled={accept.busy}
						compact
						grow
					/>
				))}
			</Row>
		</PersonCard>
	);
}
