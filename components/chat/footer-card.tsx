import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { PinnedText, Text } from "@/components/ui/text";
import { CappedScroll } from "./capped-scroll";

interface FooterCardProps {
	icon: LucideIcon;
	title: string;
	detail: string;
	/** Buttons for what to do next. */
	children: ReactNode;
}

const MAX_HEIGHT_SHARE = 0.46;

/** A card under the history that says why messages cannot be sent, and what to do about it. */
export function FooterCard({
	icon,
	title,
	detail,
	children,
}: FooterCardProps): ReactElement {
	return (
		<CappedScroll share={MAX_HEIGHT_SHARE} style={styles.frame}>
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
