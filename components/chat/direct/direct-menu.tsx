import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useFindMenuItems } from "@/components/find/useFindMenuItems";
import { useBlocking } from "@/components/safety/useBlocking";
import { IconButton } from "@/components/ui/button";
import { openMenu } from "@/components/ui/menu";
import { goBack } from "@/components/ui/screen-header";
import type { ChatHeading } from "@/src/stores/chat-list";
import type { Contact } from "@/src/stores/contacts";
import { useChatMenuItems } from "../useChatMenuItems";

export function DirectMenu({
	contact,
	chat,
	onSendPosition,
}: {
	contact: Contact;
	chat: ChatHeading;
	onSendPosition(): Promise<void>;
}): ReactElement {
	const { id } = contact;
	const { mute, erase } = useChatMenuItems(
		{ ...chat, name: contact.name },
		goBack,
	);
	const { block, unblock } = useBlocking();
	const findItems = useFindMenuItems(contact, onSendPosition);

	function open(): void {
		openMenu({
			title: contact.name,
			items: [
				...findItems,
				{
					label: t`Contact details`,
					icon: CircleUserRound,
					onPress: () => router.navigate(`/contact/${id}`),
				},
				{
					label: t`Verify`,
					icon: ShieldCheck,
					onPress: () => router.push(`/verify/${id}`),
				},
				mute,
				{
					label: t`Report`,
					icon: Flag,
					onPress: () => router.push(`/report/${id}`),
				},
				contact.blocked
					? { label: t`Unblock`, icon: Ban, onPress: () => unblock(contact) }
					: {
							label: t({ message: "Block", comment: "Verb: block a person" }),
							icon: Ban,
							danger: true,
							onPress: () => block(contact),
						},
				erase,
			],
		});
	}

	return <IconButton icon={Ellipsis} label={t`Chat menu`} onPress={open} />;
}
