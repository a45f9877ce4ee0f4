import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { removeFromGroup } from "@/src/actions/groups";
import type { Member } from "@/src/stores/members";
import { isolated } from "@/src/text/people";

type Removable = Pick<Member, "mark" | "name" | "invited">;

function confirmRemoval(member: Removable): Promise<boolean> {
	const name = isolated(member.name);
	const question = member.invited
		? {
				title: t`Uninvite ${name}?`,
				message: t`This frees their place. You can invite them again.`,
				action: t({ message: "Uninvite", comment: "Take back an invitation" }),
			}
		: {
				title: t({ message: `Remove ${name}?`, context: "a group member" }),
				message: t`They are told, and keep what they already have. Each member stops writing to them once the news reaches their phone.`,
				action: t({ message: "Remove", context: "a group member" }),
			};
	return askToConfirm({ ...question, danger: true });
}

/** Asks first. Resolves with whether they were removed. */
export function useRemoveMember(
	groupId: string,
): (member: Removable) => Promise<boolean> {
	const { run } = useAction(removeFromGroup);
	return async (member) =>
		(await confirmRemoval(member)) && (await run(groupId, member.mark)).ok;
}
