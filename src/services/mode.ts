import { channelOf } from "@/src/protocol/channels";
import { listContactIds } from "@/src/stores/contacts";
import { getIdentity, updateIdentity } from "@/src/stores/identity";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { announceRecognition } from "./recognition";

/**
 * Brings the database in line with the mode. The mode is saved apart from it,
 * so this also runs at each start, in case a kill came between the two.
 */
export async function applyModeChange(
	core: Core,
	tx: Transaction,
): Promise<void> {
	const { mode } = core.settings.get();
	if ((await getIdentity(tx))?.settledMode === mode) return;
	await updateIdentity(tx, core.me.get().id, { settledMode: mode });
	const unverified = await listContactIds(tx, "unverified");
	await core.backlog.start(tx, "apply mode", unverified);
	await core.hooks.modeChanged.run(tx, mode);
	// Keys and links change for everyone with this commit. Only tidying up after each contact is left for later.
	await core.keyring.refresh(tx);
	if (mode === "normal") return;
	const closing = unverified
		.map((id) => channelOf("contact", id))
		.filter((channel) => core.keyring.liveKeysOf(channel).length > 0);
	if (closing.length > 0)
		tx.afterCommit(() => core.mesh.disconnect(...closing));
}

export function maintainMode(core: Core): void {
	core.backlog.define("apply mode", {
		perStep: 4,
		handle: (tx, contactId) => announceRecognition(core, tx, contactId),
	});
	core.storage.background("mode", (tx) => applyModeChange(core, tx));
}
