import {
	deleteExpired,
	deleteRow,
	hasRow,
	insertRow,
	type Stored,
	updateRow,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface WaveRow {
	id: string;
	authorId: string;
	nickname: string;
	/** Null for a request that was sent to this user's key, not to their card in Nearby. */
	discoveryId: string | null;
	link: string;
	/** The start of the user's post that it answers. */
	quote: string | null;
	throwAwayKey: Uint8Array;
	wrappedReplySecret: Uint8Array;
	receivedOn: number;
	expiresAt: number;
}

export type Wave = Omit<WaveRow, "throwAwayKey" | "wrappedReplySecret">;

export interface SentWaveRow {
	id: string;
	/** Whom it was for: a card in Nearby, or a known key. */
	discoveryId: string | null;
	personId: string | null;
	sealingKey: Uint8Array;
	wrappedSeed: Uint8Array;
	/** Both people waved, and this wave has already served as consent to theirs. It can serve only once. */
	crossed: number;
	sentAt: number;
	expiresAt: number;
}

export interface SentWave
	extends Pick<SentWaveRow, "id" | "discoveryId" | "personId" | "sentAt"> {
	/** Another phone has taken it. Nothing more is ever known, unless it is accepted. */
	handedOver: boolean;
	/** The other person waved too, so this wave no longer waits for an answer. */
	crossed: boolean;
}

/** The waves that wait for an answer, newest first. */
export function listWaves(db: Reader): Promise<Wave[]> {
	return db.all(
		"SELECT id, authorId, nickname, discoveryId, link, quote, receivedOn, expiresAt FROM waves ORDER BY rowid DESC",
	);
}

export function getWave(db: Reader, id: string): Promise<WaveRow | undefined> {
	return db.get("SELECT * FROM waves WHERE id = ?", id);
}

/** Replaces the author's earlier wave and keeps its place in the list, so waving again does not move anyone to the top. */
export async function saveWave(tx: Transaction, wave: WaveRow): Promise<void> {
	const earlier = await tx.get<{ rowid: number }>(
		"SELECT rowid FROM waves WHERE authorId = ?",
		wave.authorId,
	);
	await insertRow(
		tx,
		"waves",
		{ ...wave, rowid: earlier?.rowid ?? null },
		"REPLACE",
	);
}

export async function deleteWaveFrom(
	tx: Transaction,
	authorId: string,
): Promise<boolean> {
	return (
		(await tx.runNow("DELETE FROM waves WHERE authorId = ?", authorId))
			.changes > 0
	);
}

export function wasWaveSeen(db: Reader, id: string): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM seen_waves WHERE id = ?", id);
}

export async function rememberWave(
	tx: Transaction,
	id: string,
	most: number,
): Promise<void> {
	await insertRow(tx, "seen_waves", { id }, "IGNORE");
	await tx.run(
		"DELETE FROM seen_waves WHERE rowid <= (SELECT max(rowid) FROM seen_waves) - ?",
		most,
	);
}

export async function ignoreWaver(
	tx: Transaction,
	id: string,
	expiresAt: number,
): Promise<void> {
	await insertRow(tx, "ignored_wavers", { id, expiresAt }, "REPLACE");
}

export function isWaverIgnored(
	db: Reader,
	id: string,
	now: number,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM ignored_wavers WHERE id = ? AND expiresAt > ?",
		id,
		now,
	);
}

/** Those less than a day old, newest first. */
export async function listSentWaves(db: Reader): Promise<SentWave[]> {
	const rows = await db.all<Stored<SentWave>>(
		"SELECT id, discoveryId, personId, sentAt, handedOver, crossed FROM sent_waves WHERE overdue = 0 ORDER BY rowid DESC",
	);
	return rows.map((row) => withFlags(row, "handedOver", "crossed"));
}

/** Every wave that can still be answered. */
export function listAnswerableWaves(
	db: Reader,
): Promise<Pick<SentWaveRow, "id" | "personId">[]> {
	return db.all("SELECT id, personId FROM sent_waves");
}

/** A wave whose time is up becomes overdue, and is kept for `listening` more only to open a late Accept. */
export async function ageSentWaves(
	tx: Transaction,
	now: number,
	listening: number,
): Promise<void> {
	await tx.run(
		"UPDATE sent_waves SET overdue = 1, expiresAt = expiresAt + ? WHERE overdue = 0 AND expiresAt <= ?",
		listening,
		now,
	);
	await deleteExpired(tx, "sent_waves", now);
}

export function getSentWave(
	db: Reader,
	id: string,
): Promise<SentWaveRow | undefined> {
	return db.get("SELECT * FROM sent_waves WHERE id = ?", id);
}

/** `target` is a discovery ID or a person's id. */
export function latestWaveSentTo(
	db: Reader,
	target: string,
): Promise<SentWaveRow | undefined> {
	return db.get(
		"SELECT * FROM sent_waves WHERE ? IN (discoveryId, personId) AND crossed = 0 AND overdue = 0 ORDER BY rowid DESC LIMIT 1",
		target,
	);
}

export async function insertSentWave(
	tx: Transaction,
	wave: SentWaveRow,
): Promise<void> {
	await insertRow(tx, "sent_waves", wave);
}

export function markWaveHandedOver(tx: Transaction, id: string): Promise<void> {
	return updateRow(tx, "sent_waves", id, { handedOver: true });
}

/** The wave is kept, as their acceptance of it may already be on its way. */
export function markWaveCrossed(
	tx: Transaction,
	id: string,
	personId: string,
): Promise<void> {
	return updateRow(tx, "sent_waves", id, { crossed: true, personId });
}

export function deleteSentWave(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "sent_waves", id);
}
