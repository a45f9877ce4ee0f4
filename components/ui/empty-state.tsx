import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useCramped } from "@/hooks/useRoom";
import { SPACE, type Tone } from "@/theme";
import { Emblem } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

interface EmptyStateProps {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	detail?: string;
	/** Buttons for what to do next. */
	children?: ReactNode;
}

/** Fills the room where a list or a result would be. */
export function EmptyState({
	icon,
	tone,
	title,
	detail,
	children,
}: EmptyStateProps): ReactElement {
	const cramped = useCramped();
	return (
		<Column gap="lg" centered style={styles.room}>
			{!cramped && <Emblem icon={icon} tone={tone} size={72} />}
			<Column gap="sm" style={styles.block}>
				<TitleAndDetail title={title} detail={detail} />
			</Column>
			{children ? (
				<Column gap="sm" style={styles.block}>
					{children}
				</Column>
			) : null}
		</Column>
	);
}

export function TitleAndDetail({
	title,
	detail,
}: Pick<EmptyStateProps, "title" | "detail">): ReactElement {
	return (
		<>
			<Text variant="strong" centered>
				{title}
			</Text>
			{detail ? (
				<Text variant="detail" ink="muted" centered>
					{detail}
				</Text>
			) : null}
		</>
	);
}

const styles = StyleSheet.create({
	room: { flexGrow: 1, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
	block: { maxWidth: "100%" },
});
