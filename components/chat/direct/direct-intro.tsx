import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { SPACE } from "@/theme";

export function DirectIntro({
	name,
	avatar,
	verified,
}: Pick<Contact, "name" | "avatar" | "verified">): ReactElement {
	return (
		<Column centered style={styles.intro}>
			<Avatar avatar={avatar} size={72} />
			<Text variant="detail" ink="muted" centered>
				{verified
					? t`You verified ${{ name: isolated(name) }} in person. Messages are encrypted on their way.`
					: t`You and ${{ name: isolated(name) }} both agreed to chat. Messages are encrypted on their way.`}
			</Text>
		</Column>
	);
}

const styles = StyleSheet.create({
	intro: { padding: SPACE.lg },
});
