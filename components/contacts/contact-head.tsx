import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useLastInRange } from "@/components/find/useLastInRange";
import { useOpenFind } from "@/components/find/useOpenFind";
import { useRecognition } from "@/components/people/standing";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";
import { findObstacle } from "@/src/rules/find";
import { isRecognised } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { ContactStatus } from "./contact-status";

export function ContactHead({ contact }: { contact: Contact }): ReactElement {
	const recognition = useRecognition(contact);
	const toVerify = recognition === "window" || recognition === "paused";
	const openFind = useOpenFind(contact.id);
	const lastInRange = useLastInRange(contact.id);
	const findable = findObstacle(contact) === null;
	return (
		<Column gap="lg">
			<Column gap="sm" centered>
				<Avatar avatar={contact.avatar} size={96} />
				<UserText
					role="heading"
					aria-level={2}
					variant="title"
					centered
					style={styles.name}
				>
					{contact.name}
				</UserText>
				{contact.label !== null && (
					<Text variant="detail" ink="muted" centered style={styles.name}>
						{t`Their nickname is ${{ nickname: isolated(contact.nickname) }}`}
					</Text>
				)}
				<ContactStatus contact={contact} centered />
				{lastInRange && (
					<Text variant="caption" ink="muted" centered>
						{lastInRange}
					</Text>
				)}
			</Column>
			<Row wrap>
				{toVerify && (
					<Button
						grow
						label={t`Verify`}
						icon={ShieldCheck}
						onPress={() => router.push(`/verify/${contact.id}`)}
					/>
				)}
				<Button
					grow
					label={
						isRecognised(recognition)
							? t({ message: "Message", context: "verb" })
							: t`Open chat`
					}
					icon={MessageCircle}
					variant="secondary"
					onPress={() => router.dismissTo(`/chat/${contact.id}`)}
				/>
				<Button
					grow
					label={t`Find`}
					icon={UserRoundSearch}
					variant={findable ? "primary" : "secondary"}
					onPress={openFind}
				/>
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({ name: { alignSelf: "stretch" } });
