import { listContacts } from "@/src/stores/contacts";
import { getIdentity, updateIdentity } from "@/src/stores/identity";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { applyRecognitionChange } from "./recognition";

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
	for (const contact of await listContacts(tx)) {
		if (!contact.verified && !contact.lapsed)
			await applyRecognitionChange(core, tx, contact.id);
	}
	await core.hooks.modeChanged.run(tx, mode);
	await core.keyring.refresh(tx);
}
