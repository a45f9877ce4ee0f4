import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { SectionLabel, SectionNote } from "@/components/ui/section";
import { useQuery } from "@/hooks/useQuery";
import { listContacts } from "@/src/stores/contacts";
import { listWaves, type Wave } from "@/src/stores/waves";
import { WaveCard } from "./wave-card";

const PAGE = 4;

export function WaveInbox(): ReactElement | null {
	const waves = useQuery(listWaves);
	return waves?.length ? <WaveList waves={waves} /> : null;
}

function WaveList({ waves }: { waves: Wave[] }): ReactElement | null {
	const contacts = useQuery(listContacts);
	const [shown, setShown] = useState(PAGE);
	if (!contacts) return null;
	// Oldest first, so that a new wave never slides under a finger about to accept another.
	const inOrder = [...waves].reverse();
	return (
		<Column gap="sm">
			<SectionLabel>Waving at you</SectionLabel>
			{inOrder.slice(0, shown).map((wave) => (
				<WaveCard key={wave.id} wave={wave} contacts={contacts} />
			))}
			{waves.length > shown && (
				<Button
					label={`Show more (${waves.length - shown})`}
					variant="secondary"
					compact
					onPress={() => setShown(shown * 3)}
				/>
			)}
			<SectionNote>
				Accepting shares your nickname. Nobody is told when you ignore or block.
			</SectionNote>
		</Column>
	);
}
