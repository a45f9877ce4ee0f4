import type { SqlValue } from "@/src/platform/types";
import type { Offer } from "@/src/protocol/wire/messages";
import { PARTS, SUM_MODULUS } from "@/src/protocol/wire/ranges";
import type { Reader } from "@/src/stores/transaction";
import { LIMIT } from "./sql";

/** `packet_ranges` has a row for each prefix of this length. */
const TALLIED_DIGITS = 3;
/** Sorts after every hex digit. */
const END = "g";

// These run at every meeting, and one row of JSON costs far less to fetch than sixteen rows.
const tallyOf = (parts: string): string =>
	`SELECT json_group_array(json_array(digit, count, weight % ${SUM_MODULUS})) AS json
	FROM (${parts} GROUP BY digit)`;
const FROM_TALLIES = tallyOf(
	`SELECT substr(prefix, ?, 1) AS digit, sum(count) AS count, sum(weight) AS weight
	FROM packet_ranges WHERE prefix >= ? AND prefix < ? AND count > 0`,
);
const FROM_PACKETS = tallyOf(
	`SELECT substr(id, ?, 1) AS digit, count(*) AS count, sum(weight) AS weight
	FROM relay_packets INDEXED BY relay_packets_spread WHERE spread = 1 AND id >= ? AND id < ?`,
);

async function listed<Item>(
	db: Reader,
	sql: string,
	...params: SqlValue[]
): Promise<Item[]> {
	const row = await db.get<{ json: string }>(sql, ...params);
	return JSON.parse(row?.json ?? "[]");
}

export interface Tally {
	count: number;
	sum: number;
	/** By next digit. */
	sums: number[];
}

/** Counts the spread packets whose IDs start with `prefix`. */
export async function tallyRange(db: Reader, prefix: string): Promise<Tally> {
	const parts = await listed<[string, number, number]>(
		db,
		prefix.length < TALLIED_DIGITS ? FROM_TALLIES : FROM_PACKETS,
		prefix.length + 1,
		prefix,
		prefix + END,
	);
	const tally: Tally = { count: 0, sum: 0, sums: new Array(PARTS).fill(0) };
	for (const [digit, count, sum] of parts) {
		tally.count += count;
		tally.sum = (tally.sum + sum) % SUM_MODULUS;
		tally.sums[Number.parseInt(digit, 16)] = sum;
	}
	return tally;
}

export function offersInRange(
	db: Reader,
	prefix: string,
	limit: number,
): Promise<Offer[]> {
	return listed(
		db,
		`SELECT json_group_array(json_object('id', id, 'hops', hops)) AS json
		FROM (SELECT id, hops FROM relay_packets INDEXED BY relay_packets_spread
		WHERE spread = 1 AND id >= ? AND id < ? ORDER BY seq ${LIMIT})`,
		prefix,
		prefix + END,
		limit,
	);
}

/** The spread packets among the last `limit` stored, in the order they came. */
export function newestOffers(db: Reader, limit: number): Promise<Offer[]> {
	return db.all(
		`SELECT id, hops FROM (SELECT seq, id, hops, spread FROM relay_packets
		ORDER BY seq DESC ${LIMIT}) WHERE spread = 1 ORDER BY seq`,
		limit,
	);
}
