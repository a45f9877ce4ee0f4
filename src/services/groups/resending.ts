import { getGroupRow, updateGroup } from "@/src/stores/groups";
import { getMembership, type Membership } from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { onProgress } from "../sending";
import { sendJoin } from "./belonging";
import { dropMembership, sendFarewell } from "./membership";
import { expel, sendRosters, takeRosterPosition } from "./owning";
import { PAUSE_TOPIC } from "./review";

/** Joins, rosters and farewells must arrive however long two phones are apart, so they are sent again when they expire. */
export function resendWhatExpired(core: Core): void {
	function onExpiry(
		topic: string,
		resend: (
			tx: Transaction,
			membership: Membership,
			rank: number,
		) => Promise<unknown>,
	): void {
		onProgress(core, topic, async (tx, name, progress) => {
			const [id = "", rank] = name.split("/");
			const membership =
				progress === "expired" && (await getMembership(tx, id));
			if (membership && membership.expiresAt === null)
				await resend(tx, membership, Number(rank));
		});
	}

	onExpiry("group join", (tx, membership) => sendJoin(core, tx, membership));
	onExpiry("group roster", async (tx, { id, groupId, sealingKey }, rank) => {
		// A repeat leaves the conversation's clock alone, or the group would never count as silent.
		if (!sealingKey || (await getGroupRow(tx, groupId))?.rank === rank)
			await sendRosters(
				core,
				tx,
				groupId,
				(other) => other.id === id,
				takeRosterPosition,
			);
	});
	onExpiry("group invitation", async (tx, { groupId, mark, sealingKey }) => {
		if (mark && !sealingKey)
			await expel(core, tx, { groupId, mark }, "inviteeNotReached");
	});
	onProgress(core, "group farewell", async (tx, id, progress) => {
		const membership = progress !== "relayed" && (await getMembership(tx, id));
		if (!membership) return;
		const triesAgain =
			progress === "expired" &&
			core.lifetime.now() < (membership.expiresAt ?? 0);
		await (triesAgain ? sendFarewell : dropMembership)(core, tx, membership);
	});
	onProgress(core, PAUSE_TOPIC, async (tx, groupId, progress) => {
		if (progress === "expired")
			await updateGroup(tx, groupId, { pauseTold: null });
	});
}
