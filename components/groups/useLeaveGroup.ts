import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { leaveGroup } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { joinSentences } from "@/src/text/lists";
import { isolated } from "@/src/text/people";
import { countJoined, mayManage } from "./standing";

export function useLeaveGroup(): (group: Group) => Promise<void> {
	const { run } = useAction(leaveGroup);
	return async (group) => {
		const owns = mayManage(group);
		const closes = owns && countJoined(group) === 1;
		const sure = await askToConfirm({
			title: t`Leave ${{ group: isolated(group.title) }}?`,
			message: joinSentences(
				t`Its messages stay on this phone.`,
				closes && t`Nobody else has joined, so it closes.`,
				owns && !closes && t`Another member becomes its owner.`,
				!closes && t`Only the owner can invite you back.`,
			),
			action: closes ? t`Leave and close` : t`Leave`,
			danger: true,
		});
		if (sure) await run(group.id);
	};
}
