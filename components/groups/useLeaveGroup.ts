import { askToConfirm } from "@/components/ui/confirm";
import { useAction } from "@/hooks/useAction";
import { leaveGroup } from "@/src/actions/groups";
import { isolated } from "@/src/rules/wording";
import type { Group } from "@/src/stores/groups";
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
