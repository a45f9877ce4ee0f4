import { type Ability, includesAbility } from "@/src/protocol/abilities";
import { insertRow, selectValue } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Kept as they came, so that those which only a later release knows count after the update. */
export function saveAbilities(
	tx: Transaction,
	id: string,
	abilities: Uint8Array,
): Promise<void> {
	return insertRow(tx, "contact_abilities", { id, abilities }, "REPLACE");
}

/** False until their phone has said that it can. */
export async function contactCan(
	db: Reader,
	contactId: string,
	ability: Ability,
): Promise<boolean> {
	const abilities = await selectValue<Uint8Array>(
		db,
		"SELECT abilities FROM contact_abilities WHERE id = ?",
		contactId,
	);
	return abilities !== null && includesAbility(abilities, ability);
}
