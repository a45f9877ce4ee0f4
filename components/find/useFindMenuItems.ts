import { t } from "@lingui/core/macro";
import MapPin from "lucide-react-native/icons/map-pin";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useRecognition } from "@/components/people/standing";
import type { MenuItem } from "@/components/ui/menu";
import { askToConfirm } from "@/contexts/confirm";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { useOpenFind } from "./useOpenFind";

/** Find's rows in a private chat's menu. */
export function useFindMenuItems(
	contact: Contact,
	sendPosition: () => Promise<void>,
): MenuItem[] {
	const recognition = useRecognition(contact);
	const find = {
		label: t`Find`,
		icon: UserRoundSearch,
		onPress: useOpenFind(contact.id),
	};
	const send = {
		label: t`Send my position`,
		icon: MapPin,
		onPress: sendPosition,
	};

	async function askFirst(): Promise<void> {
		const sure = await askToConfirm({
			title: t`Send your position to ${{ name: isolated(contact.name) }}?`,
			message: t`You have not verified who this is. They will know where you are now, and can keep it.`,
			action: t`Send position`,
		});
		if (sure) await sendPosition();
	}

	if (recognition === "verified") return [find, send];
	return recognition === "window" ? [{ ...send, onPress: askFirst }] : [];
}
