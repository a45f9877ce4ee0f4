import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import type { Ink } from "@/theme";
import { InkDisc } from "./ink-button";

interface FileLabelProps {
	icon: LucideIcon;
	/** Never truncated, as the extension tells what kind of file it is. */
	name: string;
	detail: string;
	ink: Ink;
}

export function FileLabel({
	icon,
	name,
	detail,
	ink,
}: FileLabelProps): ReactElement {
	return (
		<Row gap="md">
			<InkDisc icon={icon} ink={ink} />
			<View style={styles.words}>
				<Text variant="detail" ink={ink} style={styles.name}>
					{name}
				</Text>
				<Text variant="caption" ink={ink}>
					{detail}
				</Text>
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({
	words: { flex: 1 },
	name: { fontWeight: "600" },
});
