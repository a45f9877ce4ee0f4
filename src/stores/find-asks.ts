import type { Person } from "./contacts";
import { insertRow, selectValue } from "./rows";
import type { Reader, Transaction } from "./transaction";

type Asker = "me" | "them";

/** `sending` is only for the user's own. `closed`: it was dismissed, or Find has been allowed at some time. */
export type FindAskState = "sending" | "waiting" | "closed";

/** Null while that side may still ask. */
export function getFindAsk(
	db: Reader,
	personId: string,
	asker: Asker,
): Promise<FindAskState | null> {
	return selectValue(
		db,
		"SELECT state FROM find_asks WHERE personId = ? AND asker = ?",
		personId,
		asker,
	);
}

export function setFindAsk(
	tx: Transaction,
	personId: string,
	asker: Asker,
	state: FindAskState,
): Promise<void> {
	return insertRow(tx, "find_asks", { personId, asker, state }, "REPLACE");
}

export function forgetUnsentFindAsk(
	tx: Transaction,
	personId: string,
): Promise<void> {
	return tx.run(
		"DELETE FROM find_asks WHERE personId = ? AND state = 'sending'",
		personId,
	);
}

/** The contacts who wait for the user to allow Find. */
export function listFindAskers(db: Reader): Promise<Person[]> {
	return db.all(
		`SELECT id, coalesce(label, nickname) AS name, avatar FROM find_asks JOIN contacts ON id = personId
		WHERE asker = 'them' AND state = 'waiting' ORDER BY name, id`,
	);
}
