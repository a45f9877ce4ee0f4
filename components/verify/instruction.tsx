import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Emblem } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACE, type Tone } from "@/theme";

export function Instruction({
	title,
	words,
}: {
	title: string;
	words: string;
}): ReactElement {
	useAnnouncement(title);
	return (
		<Column gap="xs" style={styles.block}>
			<Text role="heading" aria-level={2} variant="title" centered>
				{title}
			</Text>
			<Text variant="detail" ink="muted" centered>
				{words}
			</Text>
		</Column>
	);
}

/** The result of a step, centred on the screen. */
export function Verdict({
	icon,
	tone,
	...instruction
}: {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	words: string;
}): ReactElement {
	return (
		<Column gap="lg" centered style={styles.verdict}>
			<Emblem icon={icon} tone={tone} />
			<Instruction {...instruction} />
		</Column>
	);
}

const styles = StyleSheet.create({
	block: { alignSelf: "stretch", paddingHorizontal: SPACE.sm },
	verdict: { flexGrow: 1 },
});
