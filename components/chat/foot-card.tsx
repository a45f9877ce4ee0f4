import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { PinnedText, Text } from "@/components/ui/text";
import { CappedScroll } from "./capped-scroll";

interface FootCardProps {
	icon: LucideIcon;
	title: string;
	detail: string;
	/** The way on. */
	children: ReactNode;
}

const MOST_SHARE = 0.46;

/** Under the history: why messages may not pass, and what to do about it. */
export function FootCard({
	icon,
	title,
	detail,
	children,
}: FootCardProps): ReactElement {
	return (
		<CappedScroll share={MOST_SHARE} style={styles.frame}>
			<PinnedText>
				<Card>
					<Column gap="xs" role="status">
						<Row>
							<Icon icon={icon} size={18} />
							<Text variant="strong" style={styles.title}>
								{title}
							</Text>
						</Row>
						<Text variant="detail" ink="muted">
							{detail}
						</Text>
					</Column>
					{children}
				</Card>
			</PinnedText>
		</CappedScroll>
	);
}

const styles = StyleSheet.create({
	frame: { flexGrow: 0 },
	title: { flexShrink: 1 },
});
