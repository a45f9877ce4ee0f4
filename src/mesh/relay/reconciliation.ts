import { backOff } from "@/src/lib/back-off";
import type { Unsubscribe } from "@/src/lib/watchable";
import { MAX_RANGES } from "@/src/protocol/wire/messages";
import { gradeOf } from "@/src/protocol/wire/packet";
import type { Range, Split } from "@/src/protocol/wire/ranges";
import type { Reader } from "@/src/stores/transaction";
import type { Context } from "../context";
import { RETRY, ROTATION_PERIOD, SURVEY } from "../limits";
import { type Link, perLink } from "../links/link";
import type { Neighbourhood } from "../links/neighbourhood";
import type { Fetcher } from "./fetcher";
import type { Inventory } from "./inventory";

/** One phone's walk through the ranges in which a neighbour's store differs from its own. */
interface Walk {
	/** In ID order, each with this phone's sum. */
	pending: Range[];
	asked: string[];
	cancelPatience?: Unsubscribe;
	cancelRepeat: Unsubscribe | null;
	repeats: number;
}

/**
 * Surveys each neighbour on meeting, at each rotation, and after missing
 * something of theirs. Returns what takes their answers.
 */
export function startSurveys(
	context: Context,
	neighbourhood: Neighbourhood,
	fetcher: Fetcher,
	inventory: Inventory,
): (db: Reader, link: Link, splits: Split[]) => Promise<void> {
	const walkOf = perLink(
		(): Walk => ({ pending: [], asked: [], cancelRepeat: null, repeats: 0 }),
	);

	function step(link: Link): void {
		const walk = walkOf(link);
		if (walk.asked.length > 0) return;
		const ranges = walk.pending
			.filter(({ prefix }) => !prefix || fetcher.hasRoom(link, gradeOf(prefix)))
			.slice(0, MAX_RANGES);
		if (ranges.length === 0) return;
		walk.pending = walk.pending.filter((range) => !ranges.includes(range));
		walk.asked = ranges.map((range) => range.prefix);
		void link.say({ type: "survey", ranges });
		walk.cancelPatience = link.after(SURVEY.patience, () => {
			walk.asked = [];
			repeatSoon(link);
		});
	}

	function begin(link: Link): void {
		context.later("surveying", async (db) => {
			const { sum } = await inventory.tally(db, "");
			const walk = walkOf(link);
			walk.cancelRepeat?.();
			walk.cancelRepeat = null;
			walk.pending = [{ prefix: "", sum }];
			step(link);
		});
	}

	function repeatSoon(link: Link): void {
		const walk = walkOf(link);
		walk.cancelRepeat ??= link.after(
			backOff(++walk.repeats, { ...RETRY, longest: ROTATION_PERIOD }),
			() => begin(link),
		);
	}

	fetcher.onRoom(step);
	neighbourhood.onMet((link) => {
		link.missed.on(() => repeatSoon(link));
		begin(link);
	});
	context.rotation.discoveryId.watch(() => {
		for (const link of neighbourhood.links()) {
			walkOf(link).repeats = 0;
			begin(link);
		}
	});

	return async (db, link, splits) => {
		const walk = walkOf(link);
		for (const prefix of walk.asked) {
			const theirs = splits.find((split) => split.prefix === prefix)?.sums;
			if (!theirs) continue;
			const { sums } = await inventory.tally(db, prefix);
			sums.forEach((sum, digit) => {
				if (theirs[digit] !== 0 && theirs[digit] !== sum)
					walk.pending.push({ prefix: prefix + digit.toString(16), sum });
			});
		}
		walk.pending.sort((a, b) => (a.prefix < b.prefix ? -1 : 1));
		walk.asked = [];
		walk.cancelPatience?.();
		step(link);
	};
}
