import type { SqlValue } from "@/src/platform/types";
import type { Reader, Transaction } from "./transaction";

/** A record as SQLite returns it, flags as 0 or 1. */
export type Stored<Row> = {
	[Column in keyof Row]: Row[Column] extends boolean ? number : Row[Column];
};

/** The row with these columns of 0 or 1 as booleans. */
export function withFlags<
	Row extends Record<Flag, number>,
	Flag extends string,
>(row: Row, ...flags: Flag[]): Omit<Row, Flag> & Record<Flag, boolean>;
export function withFlags(
	row: Record<string, unknown>,
	...flags: string[]
): object {
	const read = { ...row };
	for (const flag of flags) read[flag] = row[flag] === 1;
	return read;
}

export async function hasRow(
	db: Reader,
	sql: string,
	...params: SqlValue[]
): Promise<boolean> {
	return (await db.get(sql, ...params)) !== undefined;
}

/** `rows` is the SQL after SELECT count(*), starting with FROM. */
export async function countRows(
	db: Reader,
	rows: string,
	...params: SqlValue[]
): Promise<number> {
	return (
		(await selectValue<number>(db, `SELECT count(*) ${rows}`, ...params)) ?? 0
	);
}

/** The first row of a query with one column, or null if there is none. */
export async function selectValue<Value extends SqlValue>(
	db: Reader,
	sql: string,
	...params: SqlValue[]
): Promise<Value | null> {
	const row = await db.get<Record<string, Value>>(sql, ...params);
	return Object.values(row ?? {})[0] ?? null;
}

type Columns<Row> = { [Column in keyof Row]: SqlValue | boolean };

function valuesOf(row: Record<string, SqlValue | boolean>): SqlValue[] {
	return Object.values(row).map((value) =>
		typeof value === "boolean" ? Number(value) : value,
	);
}

type OnConflict = "ABORT" | "IGNORE" | "REPLACE";

/** Table and column names come from code, never from input. */
function insertion<Row extends Columns<Row>>(
	table: string,
	row: Row,
	onConflict: OnConflict = "ABORT",
): [string, ...SqlValue[]] {
	const columns = Object.keys(row);
	return [
		`INSERT OR ${onConflict} INTO ${table} (${columns}) VALUES (${columns.map(() => "?")})`,
		...valuesOf(row),
	];
}

export async function insertRow<Row extends Columns<Row>>(
	tx: Transaction,
	table: string,
	row: Row,
	onConflict?: OnConflict,
): Promise<void> {
	await tx.run(...insertion(table, row, onConflict));
}

/** Resolves with the new rowid. */
export async function insertNumbered<Row extends Columns<Row>>(
	tx: Transaction,
	table: string,
	row: Row,
	onConflict?: OnConflict,
): Promise<number> {
	return (await tx.runNow(...insertion(table, row, onConflict)))
		.lastInsertRowId;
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

export function nextExpiry(db: Reader, table: string): Promise<number | null> {
	return selectValue(db, `SELECT min(expiresAt) FROM ${table}`);
}

export async function deleteExpired(
	tx: Transaction,
	table: string,
	now: number,
): Promise<void> {
	await tx.run(`DELETE FROM ${table} WHERE expiresAt <= ?`, now);
}
