import type { Offer } from "@/src/protocol/wire/messages";
import type { Reader } from "@/src/stores/transaction";
import type { Settled } from "./settled-packets";

/** What this phone knows of an offered packet. Fields of a table that lacks it are null or 0. */
interface Knowledge extends Offer, Settled {
	heldHops: number | null;
	reach: number;
	spread: 0 | 1 | null;
	/** Held, but not for all of its lifetime. */
	passing: 0 | 1;
	settled: 0 | 1;
}

/** Leaves out the usual case: a packet that both phones carry, and that came here no less directly. */
export function offersOfNote(
	db: Reader,
	offers: Offer[],
): Promise<Knowledge[]> {
	return db.all(
		`SELECT offer.id, offer.hops, held.hops AS heldHops, held.spread,
			coalesce(held.reach, 0) AS reach, held.lives_until IS NOT NULL AS passing,
			done.id IS NOT NULL AS settled, done.secret, done.channel
		FROM (SELECT key AS id, value AS hops FROM json_each(?)) AS offer
		LEFT JOIN relay_packets AS held ON held.id = offer.id
		LEFT JOIN settled_packets AS done ON done.id = offer.id
		WHERE held.id IS NULL OR NOT held.spread OR offer.hops = 0
			OR held.hops NOT BETWEEN 1 AND offer.hops + 1`,
		`{${offers.map(({ id, hops }) => `"${id}":${hops}`).join()}}`,
	);
}
