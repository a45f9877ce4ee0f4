import type { SqlValue } from "@/src/platform/types";
import type { Reader, Transaction } from "./transaction";

/** A record as SQLite returns it, flags as 0 or 1. */
export type Stored<Row> = {
	[Column in keyof Row]: Row[Column] extends boolean ? number : Row[Column];
};

type Columns<Row> = { [Column in keyof Row]: SqlValue | boolean };

function valuesOf(row: Record<string, SqlValue | boolean>): SqlValue[] {
	return Object.values(row).map((value) =>
		typeof value === "boolean" ? Number(value) : value,
	);
}

/** Table and column names come from code, never from input. Returns the new rowid. */
export async function insertRow<Row extends Columns<Row>>(
	tx: Transaction,
	table: string,
	row: Row,
	onConflict: "ABORT" | "IGNORE" | "REPLACE" = "ABORT",
): Promise<number> {
	const columns = Object.keys(row);
	const result = await tx.run(
		`INSERT OR ${onConflict} INTO ${table} (${columns}) VALUES (${columns.map(() => "?")})`,
		...valuesOf(row),
	);
	return result.lastInsertRowId;
}

export async function updateRow<Row extends Columns<Row>>(
	tx: Transaction,
	table: string,
	id: string | number,
	change: Row,
): Promise<void> {
	await tx.run(
		`UPDATE ${table} SET ${Object.keys(change).map((column) => `${column} = ?`)} WHERE id = ?`,
		...valuesOf(change),
		id,
	);
}

export async function deleteRow(
	tx: Transaction,
	table: string,
	id: string | number,
): Promise<void> {
	await tx.run(`DELETE FROM ${table} WHERE id = ?`, id);
}

export async function nextExpiry(
	db: Reader,
	table: string,
): Promise<number | null> {
	const row = await db.get<{ at: number | null }>(
		`SELECT min(expiresAt) AS at FROM ${table}`,
	);
	return row?.at ?? null;
}

export async function deleteExpired(
	tx: Transaction,
	table: string,
	now: number,
): Promise<void> {
	await tx.run(`DELETE FROM ${table} WHERE expiresAt <= ?`, now);
}
