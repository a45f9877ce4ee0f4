import { t } from "@lingui/core/macro";
import Hand from "lucide-react-native/icons/hand";
import MessageCircle from "lucide-react-native/icons/message-circle";
import QrCode from "lucide-react-native/icons/qr-code";
import SquarePen from "lucide-react-native/icons/square-pen";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/button";
import { openMenu } from "@/components/ui/menu";
import { openRoute } from "@/contexts/open-route";
import { usePhone } from "@/hooks/usePhone";

export function NewChatButton(): ReactElement {
	const { settings } = usePhone();

	function showWays(): void {
		openMenu({
			title: t`New chat`,
			items: [
				{
					label: t`Choose a contact`,
					icon: MessageCircle,
					onPress: () => openRoute("/contacts"),
				},
				{
					label: t`Add someone in person`,
					icon: QrCode,
					onPress: () => openRoute("/add-in-person"),
				},
				settings.get().mode === "normal" && {
					label: t`Wave at someone nearby`,
					icon: Hand,
					onPress: () => openRoute("/nearby"),
				},
				{
					label: t`New group`,
					icon: UsersRound,
					onPress: () => openRoute("/group/new"),
				},
			],
		});
	}

	return (
		<IconButton
			icon={SquarePen}
			label={t`New chat`}
			variant="secondary"
			onPress={showWays}
		/>
	);
}
