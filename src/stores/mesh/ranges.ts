import type { Offer } from "@/src/protocol/wire/messages";
import { PARTS, SUM_MODULUS } from "@/src/protocol/wire/ranges";
import type { Reader } from "@/src/stores/transaction";

/** `packet_ranges` has a row for each prefix of this length. */
const TALLIED_DIGITS = 3;
/** Sorts after every hex digit. */
const END = "g";

const FROM_TALLIES = `SELECT substr(prefix, ?, 1) AS digit, sum(count) AS count,
	sum(weight) % ${SUM_MODULUS} AS sum FROM packet_ranges
	WHERE prefix >= ? AND prefix < ? AND count > 0 GROUP BY digit`;
const FROM_PACKETS = `SELECT substr(id, ?, 1) AS digit, count(*) AS count,
	sum(weight) % ${SUM_MODULUS} AS sum FROM relay_packets INDEXED BY relay_packets_spread
	WHERE spread = 1 AND id >= ? AND id < ? GROUP BY digit`;

interface Tally {
	count: number;
	sum: number;
	/** By next digit. */
	sums: number[];
}

/** Counts the spread packets whose IDs start with `prefix`. */
export async function tallyRange(db: Reader, prefix: string): Promise<Tally> {
	const parts = await db.all<{ digit: string; count: number; sum: number }>(
		prefix.length < TALLIED_DIGITS ? FROM_TALLIES : FROM_PACKETS,
		prefix.length + 1,
		prefix,
		prefix + END,
	);
	const tally: Tally = { count: 0, sum: 0, sums: new Array(PARTS).fill(0) };
	for (const { digit, count, sum } of parts) {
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
	return db.all(
		`SELECT id, hops FROM relay_packets INDEXED BY relay_packets_spread
		WHERE spread = 1 AND id >= ? AND id < ? ORDER BY seq LIMIT ?`,
		prefix,
		prefix + END,
		limit,
	);
}

/** The spread packets among the last `limit` stored, in the order they came. */
export function newestOffers(db: Reader, limit: number): Promise<Offer[]> {
	return db.all(
		`SELECT id, hops FROM (SELECT seq, id, hops, spread FROM relay_packets
		ORDER BY seq DESC LIMIT ?) WHERE spread = 1 ORDER BY seq`,
		limit,
	);
}
