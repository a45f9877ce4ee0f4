import { type BundleName, reachOf } from "@/src/protocol/wire/bundles";
import { bundleOf, HEAD_BYTES } from "@/src/protocol/wire/channel-packet";
import { gradeOf, MAX_HOPS, type PacketId } from "@/src/protocol/wire/packet";
import { editionOf } from "@/src/protocol/wire/public-packet";
import { weightOf } from "@/src/protocol/wire/ranges";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import { chargeFor } from "./charge";
import { SHELF_OF } from "./shelves";
import { LIMIT } from "./sql";

interface Holding {
	id: PacketId;
	hops: number;
	/** Offered to everyone, and counted in reconciliation. */
	spread: 0 | 1;
	/** The link that brought it; null for the copy of an outbox row. */
	source: PeerId | null;
	expiresAt: number;
}

export interface HeldPacket extends Holding {
	/** It is offered only while its hops are fewer. */
	reach: number;
	bundle: BundleName | null;
}

interface NewPacket extends Holding {
	content: Uint8Array;
	/** For a packet that only passes through: when this phone drops it. */
	keptUntil?: number;
}

interface RelayPacket extends HeldPacket {
	content: Uint8Array;
}

interface PacketHead extends HeldPacket {
	/** Rises with each packet stored. */
	seq: number;
	head: Uint8Array;
}

const COLUMNS =
	"id, hops, reach, spread, source, bundle, coalesce(lives_until, expires_at) AS expiresAt";
const HEADS = `SELECT ${COLUMNS}, seq, substr(content, 1, ${HEAD_BYTES}) AS head FROM relay_packets`;

export async function storePacket(
	tx: Transaction,
	packet: NewPacket,
	fromContact = false,
): Promise<void> {
	const { id, content, expiresAt, keptUntil = expiresAt } = packet;
	const bundle = bundleOf(content);
	const edition = editionOf(content);
	await tx.run(
		"INSERT INTO relay_packets VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
		id,
		weightOf(id),
		SHELF_OF[gradeOf(id)],
		packet.hops,
		reachOf(bundle),
		packet.spread,
		packet.source,
		Number(fromContact),
		chargeFor(content.length),
		bundle?.name ?? null,
		bundle?.index ?? null,
		Math.min(keptUntil, expiresAt),
		keptUntil < expiresAt ? expiresAt : null,
		content,
		edition?.series ?? null,
		edition?.revision ?? null,
	);
}

export function findPacket(
	db: Reader,
	id: PacketId,
): Promise<RelayPacket | undefined> {
	return db.get(
		`SELECT ${COLUMNS}, content FROM relay_packets WHERE id = ?`,
		id,
	);
}

export function findHead(
	db: Reader,
	id: PacketId,
): Promise<PacketHead | undefined> {
	return db.get(`${HEADS} WHERE id = ?`, id);
}

export function heldAmong(db: Reader, ids: PacketId[]): Promise<HeldPacket[]> {
	return db.all(
		`SELECT ${COLUMNS} FROM relay_packets WHERE id IN (SELECT value FROM json_each(?))`,
		JSON.stringify(ids),
	);
}

/** Newest first. */
export function headsBefore(
	db: Reader,
	seq: number,
	limit: number,
): Promise<PacketHead[]> {
	return db.all(
		`${HEADS} WHERE seq < ? ORDER BY seq DESC ${LIMIT}`,
		seq,
		limit,
	);
}

/** Keeps a packet that was only passing through for the rest of its lifetime. */
export async function keepToTheEnd(
	tx: Transaction,
	id: PacketId,
): Promise<void> {
	await tx.run(
		"UPDATE relay_packets SET expires_at = lives_until, lives_until = NULL WHERE id = ? AND lives_until IS NOT NULL",
		id,
	);
}

export async function markSpread(
	tx: Transaction,
	id: PacketId,
	hops: number,
): Promise<void> {
	await tx.run(
		"UPDATE relay_packets SET spread = 1, hops = ? WHERE id = ?",
		hops,
		id,
	);
}

/** Gives own packets that were sealed before then, and taken, the hops that their first relay shows. */
export async function passOffAsCarried(
	tx: Transaction,
	sealedBefore: number,
): Promise<void> {
	const own = `WHERE hops = 0 AND id IN (SELECT copy_id FROM outbox
		WHERE relayed AND copied_at < ?)`;
	// Usually there are none, and then a rotation writes nothing.
	if (await tx.get(`SELECT 1 FROM relay_packets ${own}`, sealedBefore))
		await tx.run(`UPDATE relay_packets SET hops = 1 ${own}`, sealedBefore);
}

/** The packets that were sent along a path, and could still be offered to everyone. */
export async function unspreadIds(db: Reader): Promise<PacketId[]> {
	const rows = await db.all<{ id: PacketId }>(
		`SELECT id FROM relay_packets WHERE spread = 0 AND bundle IS NULL AND hops < ${MAX_HOPS}`,
	);
	return rows.map((row) => row.id);
}

export async function removePacket(
	tx: Transaction,
	id: PacketId,
): Promise<void> {
	await tx.run("DELETE FROM relay_packets WHERE id = ?", id);
}

/**
 * SQLite empties a table at once only if it has no triggers, and deleting a full
 * store row by row takes many seconds. Putting own packets back restores the tallies.
 */
export async function removeAllCarried(tx: Transaction): Promise<void> {
	const triggers = await tx.all<{ name: string; sql: string }>(
		"SELECT name, sql FROM sqlite_schema WHERE type = 'trigger' AND tbl_name = 'relay_packets'",
	);
	// Overwriting 50 MB would hold the database for too long, and none of it is the user's secret.
	await tx.runNow("PRAGMA secure_delete = FAST");
	try {
		for (const statement of [
			"CREATE TABLE own_packets AS SELECT * FROM relay_packets WHERE source IS NULL",
			...triggers.map(({ name }) => `DROP TRIGGER ${name}`),
			"DELETE FROM relay_packets",
			"DELETE FROM packet_ranges",
			"DELETE FROM carried_sources",
			"UPDATE carried_totals SET count = 0, bytes = 0, from_contacts = 0",
			...triggers.map(({ sql }) => sql),
			"INSERT INTO relay_packets SELECT * FROM own_packets",
			"DROP TABLE own_packets",
		])
			await tx.runNow(statement);
	} finally {
		await tx.runNow("PRAGMA secure_delete = ON");
	}
}
