import { bytesToHex } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { isClaimBy } from "@/src/protocol/group-proofs";
import { storedUncheckedJoins } from "@/src/protocol/payloads/groups";
import { hasEnded } from "@/src/rules/groups";
import type { Core } from "@/src/services/core";
import { getGroupRow } from "@/src/stores/groups";
import { getSeat } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import { endGroup } from "./belonging";

/**
 * A former owner could pose as a member whom the new owner does not know, and so get the
 * group's key. Whoever does know that member can tell, and leaves. Call it after each
 * roster, and when a member becomes a contact.
 */
export async function leaveIfInfiltrated(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const group = await getGroupRow(tx, groupId);
	if (!group?.uncheckedJoins || hasEnded(group.state)) return;
	const joins =
		storedUncheckedJoins.decode(group.uncheckedJoins)?.uncheckedJoins ?? [];
	for (const [membershipId, mark, signedKey] of joins) {
		const seat = await getSeat(tx, { groupId, mark: bytesToHex(mark) });
		const claim = {
			claim: signedKey.slice(0, KEY_BYTES),
			proof: signedKey.slice(KEY_BYTES),
		};
		if (
			seat?.id &&
			!isClaimBy(core.crypto, bytesToHex(membershipId), claim, seat.id)
		)
			return endGroup(core, tx, group, "impostor");
	}
}
