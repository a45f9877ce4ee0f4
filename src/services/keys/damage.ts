import { kindOfChannel, subjectOfChannel } from "@/src/protocol/channels";
import { addEvent } from "@/src/services/conversations/history";
import type { Core } from "@/src/services/core";
import { endConsent } from "@/src/services/recognition";
import { type KeyRow, listKeysOf } from "@/src/stores/channel-keys";
import { raiseConversation } from "@/src/stores/conversations";
import { deleteRow } from "@/src/stores/rows";
import type { Transaction } from "@/src/stores/transaction";

async function giveUpKey(
	core: Core,
	tx: Transaction,
	{ id, channel, rank }: KeyRow,
): Promise<void> {
	const keys = await listKeysOf(tx, channel);
	if (!keys.some((key) => key.id === id)) return;
	await deleteRow(tx, "channel_keys", id);
	const kind = kindOfChannel(channel);
	const replaced = keys.some((key) => key.rank > rank);
	if (replaced || (kind !== "contact" && kind !== "group")) return;
	const chatId = subjectOfChannel(channel);
	if (kind === "contact") await endConsent(core, tx, chatId, "damaged");
	await addEvent(
		core,
		tx,
		chatId,
		kind === "contact" ? "contactKeyDamaged" : "groupKeyDamaged",
	);
	await raiseConversation(tx, chatId);
}

/** A key that cannot be decrypted stops only its own chat, and a line in that chat says why. */
export function explainDamagedKeys(core: Core): void {
	const { damaged } = core.keyring;
	function explain(keys: readonly KeyRow[]): void {
		for (const key of keys)
			core.storage.background("damaged key", (tx) => giveUpKey(core, tx, key));
	}
	explain(damaged.get());
	core.onStop(damaged.watch(explain));
}
