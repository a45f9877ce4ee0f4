import type { Offer } from "@/src/protocol/wire/messages";
import { PARTS, SUM_MODULUS } from "@/src/protocol/wire/ranges";
import type { Reader } from "@/src/stores/transaction";
import type { Shelf } from "./shelves";
import { AFTER_DIGITS, LIMIT, selectJson } from "./sql";

/** `packet_ranges` has a row for each prefix of this length. */
const TALLIED_DIGITS = 3;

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

export interface Tally {
	count: number;
	sum: number;
	/** By next digit. */
	sums: number[];
}

/** Counts the spread packets whose IDs start with `prefix`. */
export async function tallyRange(db: Reader, prefix: string): Promise<Tally> {
	const parts = await selectJson<[string, number, number]>(
		db,
		prefix.length < TALLIED_DIGITS ? FROM_TALLIES : FROM_PACKETS,
		prefix.length + 1,
		prefix,
		prefix + AFTER_DIGITS,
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
	return selectJson(
		db,
		`SELECT json_group_array(json_object('id', id, 'hops', hops)) AS json
		FROM (SELECT id, hops FROM relay_packets INDEXED BY relay_packets_spread
		WHERE spread = 1 AND id >= ? AND id < ? ORDER BY seq ${LIMIT})`,
		prefix,
		prefix + AFTER_DIGITS,
		limit,
	);
}

/** A shelf's spread packets, those with the longest to live first. */
export function newestOffers(
	db: Reader,
	shelf: Shelf,
	limit: number,
	skipped: number,
): Promise<Offer[]> {
	return db.all(
		`SELECT id, hops FROM relay_packets INDEXED BY relay_packets_by_age
		WHERE spread = 1 AND shelf = ? ORDER BY expires_at DESC, seq DESC ${LIMIT} OFFSET ? + 0`,
		shelf,
		limit,
		skipped,
	);
}
