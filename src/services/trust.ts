import { ABILITIES, ownAbilities } from "@/src/protocol/abilities";
import { trustPayload } from "@/src/protocol/payloads/pair";
import { resendToContacts } from "@/src/stores/resends";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision } from "@/src/stores/updates";
import type { Core } from "./core";
import { PATIENTLY, refOf } from "./sending";
import { keepContactsTold } from "./updates";

export const TRUST_TOPIC = "trust";

/** Abilities are only ever added, so a higher count than at the last start means new ones. */
async function announceNewAbilities(
	core: Core,
	tx: Transaction,
): Promise<void> {
	const count: number = ABILITIES.length;
	if (
		count > 0 &&
		(await hearRevision(tx, core.me.get().id, "abilities", count))
	)
		await resendToContacts(
			tx,
			refOf(TRUST_TOPIC, ""),
			core.lifetime.now() + PATIENTLY.lifetime,
		);
}

export function shareTrust(core: Core): void {
	core.storage.background("abilities", (tx) => announceNewAbilities(core, tx));
	keepContactsTold(
		core,
		TRUST_TOPIC,
		async (_tx, { verified, findAllowed }, revision) =>
			trustPayload.make({
				revision,
				verified,
				findAllowed,
				abilities: ownAbilities(),
			}),
	);
}
