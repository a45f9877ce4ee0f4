import type { PacketId } from "@/src/protocol/wire/packet";
import { hasRow, selectValue } from "@/src/stores/rows";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { PeerId, Priority } from "@/src/transport/types";
import { LIMIT } from "./sql";

/** With neither a channel nor a public key, it is public. */
interface Addressing {
	ref: string | null;
	channel: string | null;
	/** The shared key that it was written under, which later members never get. */
	pinnedKey: number | null;
	publicKey: Uint8Array | null;
	via: PeerId | null;
	priority: Priority;
	worth: "emergency" | "mail" | null;
	/** Its place in a bundle, as the packet will carry it. */
	bundle: Uint8Array | null;
	/** Its topic and revision, as a public packet will carry them. */
	edition: Uint8Array | null;
	expiresAt: number;
}

export interface OutboxRow extends Addressing {
	id: number;
	relay: 0 | 1;
	confirm: 0 | 1;
	bytes: number;
	attempts: number;
	relayed: 0 | 1;
	/** Its sealed copy in the relay store, the key that sealed it, and when. */
	copyId: PacketId | null;
	copyKey: number | null;
	copiedAt: number;
	/** How many copies have been sealed so far. */
	copies: number;
}

const ROWS = `SELECT id, ref, channel, pinned_key AS pinnedKey, public_key AS publicKey, via, priority, worth, bundle, edition,
	expires_at AS expiresAt, relay, confirm, length(payload) AS bytes, attempts, relayed,
	copy_id AS copyId, copy_key AS copyKey, copied_at AS copiedAt, copies FROM outbox`;

/** Rows that are due at once share this time, and so go by priority, then by age. */
const AT_ONCE = 0;

export async function addToOutbox(
	tx: Transaction,
	row: Addressing & { relay: boolean; confirm: boolean; payload: Uint8Array },
): Promise<void> {
	await tx.run(
		`INSERT INTO outbox
		(ref, channel, pinned_key, public_key, via, priority, worth, bundle, edition, relay, confirm, expires_at, due_at, payload)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ${AT_ONCE}, ?)`,
		row.ref,
		row.channel,
		row.pinnedKey,
		row.publicKey,
		row.via,
		row.priority,
		row.worth,
		row.bundle,
		row.edition,
		Number(row.relay),
		Number(row.confirm),
		row.expiresAt,
		row.payload,
	);
}

export function outboxRows(
	db: Reader,
	column: "id" | "ref" | "channel" | "copy_id",
	value: string | number,
): Promise<OutboxRow[]> {
	return db.all(`${ROWS} WHERE ${column} = ? ORDER BY id`, value);
}

export function dueRows(
	db: Reader,
	now: number,
	limit: number,
): Promise<OutboxRow[]> {
	return db.all(
		`${ROWS} WHERE due_at <= ? ORDER BY due_at, priority, id ${LIMIT}`,
		now,
		limit,
	);
}

export function expiredRows(
	db: Reader,
	now: number,
	limit: number,
): Promise<OutboxRow[]> {
	return db.all(`${ROWS} WHERE expires_at <= ? ${LIMIT}`, now, limit);
}

export function nextDue(db: Reader): Promise<number | null> {
	return selectValue(
		db,
		"SELECT min(due_at) FROM outbox WHERE due_at IS NOT NULL",
	);
}

/** Whether a public packet of this phone's still waits for another phone to take it. */
export function hasUntakenPublic(db: Reader): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM outbox WHERE channel IS NULL AND public_key IS NULL AND NOT relayed",
	);
}

export async function payloadOf(
	db: Reader,
	id: number,
): Promise<Uint8Array | undefined> {
	const row = await db.get<{ payload: Uint8Array }>(
		"SELECT payload FROM outbox WHERE id = ?",
		id,
	);
	return row?.payload;
}

/** With no `dueAt`, the row rests until something wakes it. */
export async function scheduleRow(
	tx: Transaction,
	id: number,
	dueAt: number | null,
	attempts: number,
): Promise<void> {
	await tx.run(
		"UPDATE outbox SET due_at = ?, attempts = ? WHERE id = ?",
		dueAt,
		attempts,
		id,
	);
}

export async function wakeRow(tx: Transaction, id: number): Promise<void> {
	await tx.run(`UPDATE outbox SET due_at = ${AT_ONCE} WHERE id = ?`, id);
}

/** Wakes the rows that any new neighbour could help. */
export async function wakeWaiting(tx: Transaction): Promise<void> {
	await tx.run(
		`UPDATE outbox SET due_at = ${AT_ONCE}
		WHERE NOT relayed OR (confirm AND due_at IS NULL)`,
	);
}

/** Starts a channel's rows over, as if they had just been written. */
export async function wakeChannel(
	tx: Transaction,
	channel: string,
): Promise<void> {
	await tx.run(
		`UPDATE outbox SET due_at = ${AT_ONCE}, attempts = 0 WHERE channel = ?`,
		channel,
	);
}

/**
 * Brings the retries of a channel's copies forward to `dueAt`, and wakes its rows
 * that have no copy yet. True if any were later.
 */
export async function hastenChannel(
	tx: Transaction,
	channel: string,
	dueAt: number,
): Promise<boolean> {
	const sooner = `iif(copy_id IS NULL, ${AT_ONCE}, ?)`;
	const { changes } = await tx.runNow(
		`UPDATE outbox SET due_at = ${sooner} WHERE channel = ? AND relay AND due_at > ${sooner}`,
		dueAt,
		channel,
		dueAt,
	);
	return changes > 0;
}

/** Each channel that has copies in the relay store, with each key that they are under. */
export function copiedChannels(
	db: Reader,
): Promise<{ channel: string; copyKey: number }[]> {
	return db.all(
		"SELECT DISTINCT channel, copy_key AS copyKey FROM outbox WHERE copy_key IS NOT NULL",
	);
}

export async function noteCopy(
	tx: Transaction,
	id: number,
	copy: { id: PacketId; key: number | null; at: number } | null,
): Promise<void> {
	await tx.run(
		`UPDATE outbox SET copy_id = ?, copy_key = ?, copied_at = ?, copies = copies + ?
		WHERE id = ?`,
		copy?.id ?? null,
		copy?.key ?? null,
		copy?.at ?? 0,
		copy ? 1 : 0,
		id,
	);
}

export async function markRelayed(tx: Transaction, id: number): Promise<void> {
	await tx.run("UPDATE outbox SET relayed = 1 WHERE id = ?", id);
}

export async function removeFromOutbox(
	tx: Transaction,
	id: number,
): Promise<void> {
	await tx.run("DELETE FROM outbox WHERE id = ?", id);
}
