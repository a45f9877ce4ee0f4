import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { leaveGroup } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { isolated } from "@/src/text/people";
import { mayManage } from "./standing";

export function useLeaveGroup(): (group: Group) => Promise<void> {
	const { run } = useAction(leaveGroup);
	return async (group) => {
		const closes = mayManage(group);

		const sure = await askToConfirm({
			title: t`Leave ${{ group: isolated(group.title) }}?`,
			message: closes
				? t`You own it, so it closes for everyone. Its messages stay on this phone, and any of yours that are still queued will not be sent.`
				: t`Only its owner can invite you back. Its messages stay on this phone, and any of yours that are still queued will not be sent.`,
			action: closes ? t`Leave and close` : t`Leave`,
			danger: true,
		});
		if (sure) await run(group.id);
	};
}
