import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useRecognition } from "@/components/people/standing";
import { openReport } from "@/components/safety/open-report";
import { useBlocking } from "@/components/safety/useBlocking";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { askToConfirm } from "@/contexts/confirm";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { removeContact, setRevoked } from "@/src/actions/contacts";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

/** Report, revoke, block and remove, from the mildest to the most final. */
export function ContactSafetySection({
	contact,
}: {
	contact: Contact;
}): ReactElement {
	const { block, unblock } = useBlocking();
	const revoking = useAction(setRevoked);
	const removing = useAction(removeContact);
	const name = isolated(contact.name);
	const recognition = useRecognition(contact);

	async function revoke(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Revoke recognition of ${name}?`,
			message: t`${name} can no longer tell when you are near. Messages and Find stop at once. They aren't told, and you can restore it later.`,
			action: t`Revoke`,
			danger: true,
		});
		if (agreed && (await revoking.run(contact.id, true)).ok)
			showToast(t`Recognition revoked`);
	}

	async function restore(): Promise<void> {
		if ((await revoking.run(contact.id, false)).ok)
			showToast(t`Restored. Find stays off until you allow it.`);
	}

	async function remove(): Promise<void> {
		const agreed = await askToConfirm({
			title: t({ message: `Remove ${name}?`, context: "a contact" }),
			message: t`This deletes the contact and your whole chat from this phone, for good. They aren't told, and they keep their copy.`,
			action: t`Remove`,
			danger: true,
		});
		if (agreed && (await removing.run(contact.id)).ok)
			router.dismissTo("/contacts");
	}

	return (
		<Section label={t`Safety`}>
			{contact.revoked && (
				<ListRow
					icon={Eye}
					title={t`Restore recognition`}
					trailing={null}
					onPress={restore}
				/>
			)}
			{contact.blocked && (
				<ListRow
					icon={Ban}
					title={t`Unblock`}
					trailing={null}
					onPress={() => unblock(contact)}
				/>
			)}
			<ListRow
				icon={Flag}
				title={t`Report`}
				onPress={() => openReport(contact)}
			/>
			{recognition === "verified" && (
				<ListRow
					danger
					icon={EyeOff}
					title={t`Revoke recognition`}
					onPress={revoke}
				/>
			)}
			{!contact.blocked && (
				<ListRow
					danger
					icon={Ban}
					title={t`Block`}
					onPress={() => block(contact)}
				/>
			)}
			<ListRow danger icon={Trash} title={t`Remove contact`} onPress={remove} />
		</Section>
	);
}
