import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { setFindAllowed } from "@/src/actions/contacts";
import { isFindAllowedToAnyone } from "@/src/stores/find";

/**
 * Turns "Allow to find me" on or off for a contact. Turning it on asks for notifications and,
 * the first time, offers location, so that nobody meets a system prompt while they are lost.
 */
export function useAllowFind(): (
	contactId: string,
	on: boolean,
) => Promise<void> {
	const phone = usePhone();
	const allow = useAction(setFindAllowed);
	const notifications = usePermission("notifications");
	const location = usePermission("location");

	return async (contactId, on) => {
		const isFirst = !(await phone.read(isFindAllowedToAnyone));
		if (!(await allow.run(contactId, on)).ok || !on) return;
		await notifications.ask();
		if (!isFirst || location.status !== "unasked") return;
		const agreed = await askToConfirm({
			title: t`Be ready to send your position?`,
			message: t`If you get lost, one tap can then send where you are. Nobody gets it unless you send it.`,
			action: t`Allow location`,
			cancel: t`Not now`,
		});
		if (agreed) await phone.platform.permissions.request("location");
	};
}
