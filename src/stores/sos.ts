import type { SqlValue } from "@/src/platform/types";
import type { SosFields } from "@/src/protocol/payloads/help";
import { STRANGERS_SOS_KEPT } from "@/src/rules/sos";
import type { Statement } from "./posts";
import {
	countRows,
	deleteRow,
	insertRow,
	type Stored,
	updateRow,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Someone else's newest SOS status. Its id is its author's id. */
export interface Sos
	extends Statement,
		Pick<SosFields, "status" | "audience" | "revision"> {
	fromContact: boolean;
	/** Null unless the author is a verified contact who is not revoked. */
	verifiedName: string | null;
	pointTakenAt: number;
	expiresAt: number;
}

/** What has passed between the user and this author's SOS. */
interface Attention {
	/** The user was notified of it or has acted on it, so each change updates their notification. */
	noticed: boolean;
	/** The user has asked to be guided to it. */
	followed: boolean;
	hidden: boolean;
}

type SosStatusRow = SosFields &
	Pick<Sos, "id" | "writtenAt" | "expiresAt"> & { source: string };
export type SosRow = SosStatusRow & Attention;

const ENDED = "status IN ('safe', 'withdrawn')";
const FROM_CONTACT = "id IN (SELECT id FROM contacts)";
const SOURCE_SHARE = "count(*) OVER (PARTITION BY source)";
const DEPTH_IN_SOURCE = `min(row_number() OVER (PARTITION BY source ORDER BY rowid),
	row_number() OVER (PARTITION BY source ORDER BY rowid DESC))`;
const VERIFIED =
	"contacts WHERE verifiedOn IS NOT NULL AND NOT revoked AND NOT lapsed";

async function selectSos(
	db: Reader,
	clauses: string,
	...params: SqlValue[]
): Promise<Sos[]> {
	const rows = await db.all<Stored<Sos>>(
		`SELECT id, id AS authorId, nickname, revision, status, audience, text, place, writtenAt, expiresAt,
		point IS NOT NULL AS hasPoint, writtenAt - coalesce(pointAge, 0) AS pointTakenAt, ${FROM_CONTACT} AS fromContact,
		(SELECT coalesce(label, contacts.nickname) FROM ${VERIFIED} AND contacts.id = sos_statuses.id) AS verifiedName
		FROM sos_statuses WHERE NOT hidden ${clauses}`,
		...params,
	);
	return rows.map((row) => withFlags(row, "hasPoint", "fromContact"));
}

/** Emergencies first, contacts before strangers, and sources that brought few statuses before those that brought many. */
export function listSos(db: Reader): Promise<Sos[]> {
	return selectSos(
		db,
		`ORDER BY ${ENDED}, fromContact DESC, ${SOURCE_SHARE}, writtenAt DESC`,
	);
}

/** Verified contacts' SOS that have not ended, newest first. */
export function listVerifiedEmergencies(db: Reader): Promise<Sos[]> {
	return selectSos(
		db,
		`AND NOT ${ENDED} AND id IN (SELECT id FROM ${VERIFIED}) ORDER BY writtenAt DESC`,
	);
}

export function countEmergencies(db: Reader): Promise<number> {
	return countRows(db, `FROM sos_statuses WHERE NOT ${ENDED} AND NOT hidden`);
}

export async function getSos(db: Reader, id: string): Promise<Sos | null> {
	return (await selectSos(db, "AND id = ?", id))[0] ?? null;
}

export async function getSosRow(
	db: Reader,
	id: string,
): Promise<SosRow | undefined> {
	const row = await db.get<Stored<SosRow>>(
		"SELECT * FROM sos_statuses WHERE id = ?",
		id,
	);
	return row && withFlags(row, "noticed", "followed", "hidden");
}

export function listSosEndingBy(
	db: Reader,
	time: number,
): Promise<Pick<Sos, "id">[]> {
	return db.all("SELECT id FROM sos_statuses WHERE expiresAt <= ?", time);
}

/**
 * The statuses to drop when over the cap: ended and hidden ones first, then the middle one from the source that
 * brought most. That keeps those from before a flood, and lets in those that come after it.
 */
export function listSurplusSos(db: Reader): Promise<Pick<Sos, "id">[]> {
	return db.all(
		`SELECT id FROM sos_statuses WHERE NOT ${FROM_CONTACT}
		ORDER BY ${ENDED}, hidden, ${DEPTH_IN_SOURCE}, rowid LIMIT -1 OFFSET ?`,
		STRANGERS_SOS_KEPT,
	);
}

export async function saveSos(
	tx: Transaction,
	sos: SosStatusRow & Partial<Attention>,
): Promise<void> {
	await insertRow(tx, "sos_statuses", sos, "REPLACE");
}

export function updateSos(
	tx: Transaction,
	id: string,
	change: Partial<SosRow>,
): Promise<void> {
	return updateRow(tx, "sos_statuses", id, change);
}

export function deleteSos(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "sos_statuses", id);
}
