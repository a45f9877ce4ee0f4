import { DAY } from "@/src/lib/durations";
import type { Transaction } from "./transaction";

/** If the jump was true after all, an SOS then still reads as days old. */
export const LONGEST_REPRIEVE = DAY;

/** A stretch of the lifetime counter for which there is only the wall clock's word. */
export interface Jump {
	from: number;
	to: number;
}

/** The rows that a wrong clock must not end, by table. */
const SPARED = {
	resends: "id LIKE 'message:%' OR id LIKE 'sos:%'",
	transfers: "authorId IS NULL",
	awaited_messages: "TRUE",
	own_sos: "TRUE",
	channel_keys: "channel LIKE 'contact:%' OR channel LIKE 'group:%'",
};

const UNSENT = `FROM outbox WHERE expires_at > ? AND expires_at <= ?
	AND (ref LIKE 'sos:%' OR (ref LIKE 'message:%' AND (confirm OR NOT relayed)))`;
/** A file's pieces are written again with their message. */
const REF_WITHOUT_PIECE = "substr(ref, 1, instr(ref || '/', '/') - 1)";

/**
 * Unsent messages, the user's own SOS and keys whose time ran out inside
 * the jump get back the time that they had left before it, up to a day.
 */
export async function reprieve(
	tx: Transaction,
	{ from, to }: Jump,
): Promise<void> {
	await tx.run(
		`INSERT OR IGNORE INTO resends (id, pinnedKey, expiresAt)
		SELECT ${REF_WITHOUT_PIECE}, pinned_key, expires_at ${UNSENT} ORDER BY id`,
		from,
		to,
	);
	await tx.run(`DELETE ${UNSENT}`, from, to);
	for (const [table, spared] of Object.entries(SPARED))
		await tx.run(
			`UPDATE ${table} SET expiresAt = min(expiresAt + ?, ?) WHERE expiresAt > ? AND expiresAt <= ? AND (${spared})`,
			to - from,
			to + LONGEST_REPRIEVE,
			from,
			to,
		);
}
