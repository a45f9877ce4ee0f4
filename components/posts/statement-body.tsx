import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";
import { withFewBreaks } from "@/src/rules/posts";
import type { Statement } from "@/src/stores/posts";
import { SPACE } from "@/theme";

/** A tighter card for a post or an SOS, so that several fit a small screen. */
export function StatementCard(
	props: ComponentProps<typeof Card>,
): ReactElement {
	return <Card style={styles.card} {...props} />;
}

/** Names a place or a position. `children` is a button beside it. */
export function WhereRow({
	icon,
	label,
	text,
	children,
}: {
	icon: LucideIcon;
	/** What screen readers say for the icon. */
	label?: string;
	text: string;
	children?: ReactNode;
}): ReactElement {
	return (
		<Row wrap>
			<Row grow style={styles.where}>
				<Icon icon={icon} size={18} label={label} />
				<Column grow>
					<Text variant="detail">{text}</Text>
				</Column>
			</Row>
			{children}
		</Row>
	);
}

/** `children` is a button beside the meeting point. */
export function WordsAndPlace({
	text,
	place,
	children,
}: Pick<Statement, "text" | "place"> & { children?: ReactNode }): ReactElement {
	return (
		<>
			{text !== "" && <UserText selectable>{withFewBreaks(text)}</UserText>}
			{place !== "" && (
				<WhereRow
					icon={MapPin}
					label={t`Meeting point`}
					text={withFewBreaks(place, 0)}
				>
					{children}
				</WhereRow>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: 14, paddingVertical: 10, gap: SPACE.xs },
	where: { flexBasis: "45%" },
});
