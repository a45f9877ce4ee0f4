import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { SectionLabel, SectionNote } from "@/components/ui/section";
import { GuardedRows } from "@/components/ui/tap-guard";
import { useQuery } from "@/hooks/useQuery";
import { listContacts } from "@/src/stores/contacts";
import { listWaves, type Wave } from "@/src/stores/waves";
import { SPACE } from "@/theme";
import { WaveCard } from "./wave-card";

const PAGE = 4;
/** How long taps are ignored after the layout shifts. */
const STEADY_AFTER_MS = 800;

/**
 * A wave that arrives or leaves shifts the buttons, so taps are briefly ignored: a
 * slip must not give consent.
 */
export function WaveInbox({ children }: { children: ReactNode }): ReactElement {
	const waves = useQuery(listWaves) ?? [];
	// Waves past the first page shift nothing and are left out, so a flood of them
	// cannot keep taps disabled.
	const order = waves
		.slice(-PAGE - 1)
		.map(({ authorId }) => authorId)
		.join();
	return (
		<GuardedRows order={order} settleMs={STEADY_AFTER_MS} style={styles.page}>
			{waves.length > 0 && <WaveList waves={waves} />}
			{children}
		</GuardedRows>
	);
}

function WaveList({ waves }: { waves: Wave[] }): ReactElement | null {
	const contacts = useQuery(listContacts);
	const [shown, setShown] = useState(PAGE);
	if (!contacts) return null;
	// Oldest first, so that a new wave never slides under a finger about to accept another.
	const inOrder = [...waves].reverse();
	return (
		<Column gap="sm">
			<SectionLabel>{t`Waving at you`}</SectionLabel>
			{inOrder.slice(0, shown).map((wave) => (
				<WaveCard key={wave.authorId} wave={wave} contacts={contacts} />
			))}
			{waves.length > shown && (
				<Button
					label={t`Show more (${{ count: waves.length - shown }})`}
					variant="secondary"
					compact
					onPress={() => setShown(shown * 3)}
				/>
			)}
			<SectionNote>
				{t`Accepting shares your nickname. Nobody is told when you ignore or block.`}
			</SectionNote>
		</Column>
	);
}

const styles = StyleSheet.create({
	page: { flexGrow: 1, gap: SPACE.lg },
});
