import type { PacketId } from "@/src/protocol/wire/packet";
import { findPacket } from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import type { Relay } from "../relay";
import { present } from "./opening";

/** Puts a packet that this phone already carries to the host again. */
export async function reopen(
	relay: Relay,
	tx: Transaction,
	id: PacketId,
): Promise<void> {
	const { lifetime, scope, tombstones } = relay;
	const packet = await findPacket(tx, id);
	const remaining = (packet?.expiresAt ?? 0) - lifetime.now();
	if (!scope.open || !packet?.source || remaining <= 0) return;
	const link = { id: packet.source, challenge: null };
	const verdict = await present(relay, tx, { ...packet, remaining }, link);
	if (verdict.fate === "home") await tombstones.end(tx, packet, verdict);
}
