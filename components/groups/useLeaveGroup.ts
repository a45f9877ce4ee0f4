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
		const outcome = closes
			? "You own it, so it closes for everyone."
			: "Only its owner can invite you back.";
		const sure = await askToConfirm({
			title: `Leave ${isolated(group.title)}?`,
			message: `${outcome} Its messages stay on this phone, and any of yours that are still queued will not be sent.`,
			action: closes ? "Leave and close" : "Leave",
			danger: true,
		});
		if (sure) await run(group.id);
	};
}
