import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import type BetterSqlite from "better-sqlite3";
import { MAX_PACKET_BYTES } from "@/src/transport/types";
import type { Handset } from "./world";

/** Straight from the disk, as the app may be dead. */
export function databaseOf({ name, device }: Handset): BetterSqlite.Database {
	assert(device.disk.database, `${name} has no database`);
	return device.disk.database;
}

/** The first column of each row. */
export function valuesOn<Value = string>(
	handset: Handset,
	sql: string,
): Value[] {
	return databaseOf(handset).prepare<[], Value>(sql).pluck().all();
}

export function rowCountsOn(handset: Handset): [table: string, rows: number][] {
	return valuesOn(
		handset,
		"SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
	).map((table) => [
		table,
		Number(valuesOn(handset, `SELECT count(*) FROM ${table}`)),
	]);
}

function isSound(value: unknown): boolean {
	if (typeof value === "number")
		return Math.abs(value) <= Number.MAX_SAFE_INTEGER;
	if (typeof value === "string")
		return Buffer.byteLength(value) <= 4 * MAX_PACKET_BYTES;
	return !(value instanceof Uint8Array) || value.length <= MAX_PACKET_BYTES;
}

/** Each finds rows that nothing should have left. */
const JUNK = {
	"a broken reference": 'SELECT "table" FROM pragma_foreign_key_check',
	"a message outside any chat":
		"SELECT id FROM messages WHERE conversationId NOT IN (SELECT id FROM conversations)",
	"a file's message without its file":
		"SELECT id FROM messages WHERE type IN ('photo', 'document', 'voice', 'walkie') AND id NOT IN (SELECT id FROM attachments)",
	"a file of no message or report":
		"SELECT id FROM attachments EXCEPT SELECT id FROM messages EXCEPT SELECT id FROM evidence",
	"a key of no contact":
		"SELECT channel FROM channel_keys WHERE channel LIKE 'contact:%' EXCEPT SELECT 'contact:' || id FROM contacts",
	"more bytes than a file has":
		"SELECT id FROM transfers WHERE bytesTransferred > sizeBytes",
	"a wrong tally of carried packets":
		"SELECT sum(count) FROM carried_totals EXCEPT SELECT count(source) FROM relay_packets",
};

/** Throws unless every row and file on a phone at rest is whole and belongs to something. */
export function inspectDisk(handset: Handset): void {
	const { name, device } = handset;
	const database = databaseOf(handset);
	for (const [junk, sql] of Object.entries(JUNK))
		assert.equal(valuesOn(handset, sql).join(), "", `${name} has ${junk}`);
	for (const [table] of rowCountsOn(handset))
		for (const row of database
			.prepare<[], object>(`SELECT * FROM ${table}`)
			.all())
			for (const [column, value] of Object.entries(row))
				assert(isSound(value), `${name} has too much in ${table}.${column}`);

	const known = valuesOn(handset, "SELECT id FROM transfers");
	const hashes = [...device.disk.files].map(([id, bytes]) => {
		assert(known.includes(id), `${name} has a stray file`);
		return id + createHash("sha256").update(bytes).digest("hex");
	});
	for (const whole of valuesOn(
		handset,
		"SELECT id || sha256 FROM transfers WHERE status = 'done'",
	))
		assert(hashes.includes(whole), `${name} has lost or damaged a file`);
}
