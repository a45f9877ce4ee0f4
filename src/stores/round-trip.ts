import type { SqlValue } from "@/src/platform/types";
import type { Transaction } from "./transaction";

/** Passes values through a temporary table, which leaves the user's data untouched. */
export async function storeAndReadBack(
	tx: Transaction,
	values: SqlValue[],
): Promise<SqlValue[]> {
	await tx.runNow("CREATE TEMP TABLE IF NOT EXISTS round_trip (value)");
	for (const value of values)
		await tx.run("INSERT INTO round_trip VALUES (?)", value);
	const rows = await tx.all<{ value: SqlValue }>(
		"SELECT value FROM round_trip ORDER BY rowid",
	);
	await tx.run("DELETE FROM round_trip");
	return rows.map(({ value }) => value);
}
