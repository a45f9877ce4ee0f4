import { MAX_ENTRIES, type Offer } from "@/src/protocol/wire/messages";
import { GRADES } from "@/src/protocol/wire/packet";
import {
	MAX_PREFIX_DIGITS,
	type Range,
	type Split,
	SUM_MODULUS,
	weightOf,
} from "@/src/protocol/wire/ranges";
import {
	newestOffers,
	offersInRange,
	type Tally,
	tallyRange,
} from "@/src/stores/mesh/ranges";
import { SHELF_OF } from "@/src/stores/mesh/shelves";
import type { Reader } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Context } from "../context";
import { SURVEY } from "../limits";
import type { Link } from "../links/link";

/** What this phone has spread, by ranges of IDs. */
export interface Inventory {
	tally(db: Reader, prefix: string): Promise<Tally>;
	/** Of the ranges that differ, offers the small ones and splits the large. */
	answer(db: Reader, link: Link, ranges: Range[]): Promise<void>;
	answerNewest(
		db: Reader,
		link: Link,
		asked: { grade: number; page: number },
	): Promise<void>;
}

/** The splits end the answer, so they are sent even if there are none. */
function reply(link: Link, offers: Offer[], splits: Split[]): void {
	link.offerAll("stock", offers);
	void link.say({ type: "split", splits }, Priority.text);
}

export function createInventory({ scope, storage }: Context): Inventory {
	/** The widest ranges, which every meeting asks for several times. */
	const remembered = new Map<string, Tally>();
	scope.onClose(
		storage.onCommit(
			(tables) => tables.has("relay_packets") && remembered.clear(),
		),
	);

	async function tally(db: Reader, prefix: string): Promise<Tally> {
		const counted = remembered.get(prefix) ?? (await tallyRange(db, prefix));
		if (prefix.length <= 1) remembered.set(prefix, counted);
		return counted;
	}

	return {
		tally,
		async answer(db, link, ranges) {
			const offers: Offer[] = [];
			const splits: Split[] = [];
			for (const { prefix, sum } of ranges) {
				const mine = await tally(db, prefix);
				if (mine.count === 0 || mine.sum === sum) continue;
				const most = sum === 0 ? SURVEY.listedToEmpty : SURVEY.listed;
				if (mine.count > most && prefix.length < MAX_PREFIX_DIGITS) {
					splits.push({ prefix, sums: mine.sums });
					continue;
				}
				const all = await offersInRange(db, prefix, most);
				const excess = (mine.sum - sum + SUM_MODULUS) % SUM_MODULUS;
				const onlyMissing = all.find(({ id }) => weightOf(id) === excess);
				offers.push(...(onlyMissing ? [onlyMissing] : all));
			}
			reply(link, offers, splits);
		},
		async answerNewest(db, link, asked) {
			const grade = GRADES[asked.grade];
			const skipped = asked.page * MAX_ENTRIES;
			const offers = grade
				? await newestOffers(db, SHELF_OF[grade], MAX_ENTRIES, skipped)
				: [];
			reply(link, offers, []);
		},
	};
}
