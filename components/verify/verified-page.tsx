import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FindPermission } from "@/components/find/find-permission";
import { NewPhoneOffer } from "@/components/people/new-phone-offer";
import { StandingBadge } from "@/components/people/standing";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { Instruction } from "./instruction";

interface VerifiedPageProps {
	title: string;
	contact: Contact;
	children?: ReactNode;
}

/** The last page of both Verify and Add in person. */
export function VerifiedPage({
	title,
	contact,
	children,
}: VerifiedPageProps): ReactElement {
	return (
		<Screen
			title={title}
			glow={0.6}
			footer={
				<Row wrap>
					<Button
						grow
						label={t({ message: "Message", context: "verb" })}
						variant="secondary"
						onPress={() => router.dismissTo(`/chat/${contact.id}`)}
					/>
					<Button grow label={t`Done`} onPress={goBack} />
				</Row>
			}
		>
			<Column centered style={styles.head}>
				{/* A tick and not their avatar, which would change a moment later when their profile arrives. */}
				{contact.verifiedByThem && (
					<Emblem icon={Check} tone="verified" size={72} />
				)}
				<StandingBadge contact={contact} />
				<Instruction
					title={t`${{ name: isolated(contact.name) }} is verified`}
					words={
						contact.verifiedByThem
							? t`They have verified you too. The lock shows that it's really them, even if someone copies their name.`
							: t`Now it's their turn. Show them this so that they can verify you too.`
					}
				/>
			</Column>
			{children}
			<NewPhoneOffer contactId={contact.id} />
			<FindPermission contact={contact} />
		</Screen>
	);
}

const styles = StyleSheet.create({ head: { flexGrow: 1 } });
