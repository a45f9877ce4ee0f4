import type { Phone } from "@/src/services";
import { addEvent } from "@/src/services/conversations/history";
import { listMembers, type Member } from "@/src/stores/members";
import type { Transaction } from "@/src/stores/transaction";

export async function noteChanges(
	phone: Phone,
	tx: Transaction,
	groupId: string,
	before: Member[],
): Promise<void> {
	const after = await listMembers(tx, groupId);
	const onlyIn = (these: Member[], those: Member[]): Member[] =>
		these.filter(
			(one) =>
				!one.invited &&
				!those.some(({ id, invited }) => id === one.id && !invited),
		);
	for (const { name } of onlyIn(before, after))
		await addEvent(phone, tx, groupId, "memberGone", { name });
	for (const { name } of onlyIn(after, before))
		await addEvent(phone, tx, groupId, "memberJoined", { name });
	for (const { id, nickname, mine } of after) {
		const was = before.find((member) => member.id === id);
		if (was && !was.invited && !mine && was.nickname !== nickname)
			await addEvent(phone, tx, groupId, "renamed", {
				before: was.nickname,
				after: nickname,
			});
	}
}
