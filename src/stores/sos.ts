import type { SosFields } from "@/src/protocol/payloads/help";
import { STRANGERS_SOS_KEPT } from "@/src/rules/sos";
import type { Statement } from "./posts";
import {
	countRows,
	deleteRow,
	insertRow,
	type Stored,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Someone else's newest SOS status. Its id is its author's id. */
export interface Sos
	extends Statement,
		Pick<SosFields, "status" | "audience" | "revision"> {
	fromContact: boolean;
	expiresAt: number;
}

type SosRow = SosFields &
	Pick<Sos, "id" | "writtenAt" | "expiresAt"> & { source: string };

const ENDED = "status IN ('safe', 'withdrawn')";
const FROM_CONTACT = "id IN (SELECT id FROM contacts)";
const SOURCE_SHARE = "count(*) OVER (PARTITION BY source)";
const DEPTH_IN_SOURCE = `min(row_number() OVER (PARTITION BY source ORDER BY rowid),
	row_number() OVER (PARTITION BY source ORDER BY rowid DESC))`;
const UNMUTED = `(id NOT IN (SELECT id FROM muted_authors)
	OR id IN (SELECT id FROM contacts WHERE verifiedOn IS NOT NULL AND NOT revoked))`;

/** Emergencies first, contacts before strangers, and sources that brought few statuses before those that brought many. */
export async function listSos(db: Reader): Promise<Sos[]> {
	const rows = await db.all<Stored<Sos>>(
		`SELECT id, id AS authorId, nickname, revision, status, audience, text, place, writtenAt, expiresAt,
		point IS NOT NULL AS hasPoint, ${FROM_CONTACT} AS fromContact FROM sos_statuses
		WHERE ${UNMUTED} ORDER BY ${ENDED}, fromContact DESC, ${SOURCE_SHARE}, writtenAt DESC`,
	);
	return rows.map((row) => withFlags(row, "hasPoint", "fromContact"));
}

export function countEmergencies(db: Reader): Promise<number> {
	return countRows(db, `FROM sos_statuses WHERE NOT ${ENDED} AND ${UNMUTED}`);
}

export function getSos(db: Reader, id: string): Promise<SosRow | undefined> {
	return db.get("SELECT * FROM sos_statuses WHERE id = ?", id);
}

export function listSosEndingBy(
	db: Reader,
	time: number,
): Promise<Pick<Sos, "id">[]> {
	return db.all("SELECT id FROM sos_statuses WHERE expiresAt <= ?", time);
}

/**
 * The statuses to drop when over the cap: ended ones first, then the middle one from the source that
 * brought most. That keeps those from before a flood, and lets in those that come after it.
 */
export function listSurplusSos(db: Reader): Promise<Pick<Sos, "id">[]> {
	return db.all(
		`SELECT id FROM sos_statuses WHERE NOT ${FROM_CONTACT}
		ORDER BY ${ENDED}, ${DEPTH_IN_SOURCE}, rowid LIMIT -1 OFFSET ?`,
		STRANGERS_SOS_KEPT,
	);
}

export async function saveSos(tx: Transaction, sos: SosRow): Promise<void> {
	await insertRow(tx, "sos_statuses", sos, "REPLACE");
}

export function deleteSos(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "sos_statuses", id);
}
