import { backOff } from "@/src/lib/back-off";
import type { Unsubscribe } from "@/src/lib/watchable";
import {
	type LinkMessage,
	MAX_PAGES,
	MAX_RANGES,
} from "@/src/protocol/wire/messages";
import { GRADES, type Grade, gradeOf } from "@/src/protocol/wire/packet";
import type { Range, Split } from "@/src/protocol/wire/ranges";
import type { Reader } from "@/src/stores/transaction";
import { RETRY, ROTATION_PERIOD, SURVEY } from "../limits";
import { type Link, perLink } from "../links/link";
import type { Relay } from ".";
import type { Inventory } from "./inventory";

const NEWEST_FIRST: readonly Grade[] = ["sos", "text", "post"];

/** With a `page`, the range is a whole grade, and is listed newest first. */
interface Step extends Range {
	page?: number;
}

/** One phone's walk through the ranges in which a neighbour's store differs from its own. */
interface Walk {
	/** In ID order, each with this phone's sum. */
	pending: Step[];
	asked: Step[];
	/** Packets that this phone lacks in the answer so far. */
	lacked: number;
	/** The grades in which it has been found far behind. */
	behindIn: Grade[];
	cancelPatience?: Unsubscribe;
	cancelRepeat: Unsubscribe | null;
	repeats: number;
}

interface Surveys {
	/** The neighbour has listed so many packets that this phone lacks. */
	noteLacked(link: Link, count: number): void;
	/** Takes the end of the neighbour's answer. */
	takeSplits(db: Reader, link: Link, splits: Split[]): Promise<void>;
}

/** Surveys each neighbour on meeting, at each rotation, and after missing something of theirs. */
export function startSurveys(
	relay: Relay,
	inventory: Inventory,
	lookForMail: (link: Link) => void,
): Surveys {
	const { fetcher, neighbourhood } = relay;
	const walkOf = perLink(
		(): Walk => ({
			pending: [],
			asked: [],
			lacked: 0,
			behindIn: [],
			cancelRepeat: null,
			repeats: 0,
		}),
	);

	function ask(link: Link, steps: Step[], question: LinkMessage): void {
		const walk = walkOf(link);
		walk.pending = walk.pending.filter((each) => !steps.includes(each));
		walk.asked = steps;
		walk.lacked = 0;
		void link.say(question);
		walk.cancelPatience = link.after(SURVEY.patience, () => {
			walk.asked = [];
			repeatSoon(link);
		});
	}

	function step(link: Link): void {
		const walk = walkOf(link);
		if (walk.asked.length > 0) return;
		const open = walk.pending.filter(
			({ prefix }) => !prefix || fetcher.hasRoom(link, gradeOf(prefix)),
		);
		const [first] = open;
		if (first?.page !== undefined) {
			const grade = GRADES.indexOf(gradeOf(first.prefix));
			ask(link, [first], { type: "newest", grade, page: first.page });
		} else if (first) {
			const ranges = open
				.filter(({ page }) => page === undefined)
				.slice(0, MAX_RANGES);
			ask(link, ranges, { type: "survey", ranges });
		}
	}

	function begin(link: Link): void {
		relay.later("surveying", async (db) => {
			const { sum } = await inventory.tally(db, "");
			const walk = walkOf(link);
			walk.cancelRepeat?.();
			walk.cancelRepeat = null;
			const pages = walk.pending.filter(({ page }) => page !== undefined);
			walk.pending = [{ prefix: "", sum }, ...pages];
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

	/** The next page, or else the walk through what the pages have left. */
	async function afterPage(
		db: Reader,
		link: Link,
		prefix: string,
		page: number,
	): Promise<Step[]> {
		const { sum } = await inventory.tally(db, prefix);
		const goOn =
			walkOf(link).lacked >= SURVEY.newOnAPage && page + 1 < MAX_PAGES;
		return [goOn ? { prefix, sum, page: page + 1 } : { prefix, sum }];
	}

	/** The parts that differ or, the first time that nearly all of a grade's do, its newest. */
	async function afterSplit(
		db: Reader,
		link: Link,
		{ prefix, sums: theirs }: Split,
	): Promise<Step[]> {
		const mine = await inventory.tally(db, prefix);
		const parts = mine.sums.flatMap((sum, digit) =>
			theirs[digit] === 0 || theirs[digit] === sum
				? []
				: { prefix: prefix + digit.toString(16), sum },
		);
		const grade = gradeOf(prefix);
		const { behindIn } = walkOf(link);
		const farBehind = prefix.length === 1 && parts.length >= SURVEY.farBehind;
		if (!farBehind || !NEWEST_FIRST.includes(grade) || behindIn.includes(grade))
			return parts;
		behindIn.push(grade);
		if (grade === "text") lookForMail(link);
		return [{ prefix, sum: mine.sum, page: 0 }];
	}

	fetcher.onRoom(step);
	neighbourhood.onMet((link) => {
		link.missed.on(() => repeatSoon(link));
		begin(link);
	});
	relay.rotation.discoveryId.watch(() => {
		for (const link of neighbourhood.links()) {
			walkOf(link).repeats = 0;
			begin(link);
		}
	});

	return {
		noteLacked(link, count) {
			walkOf(link).lacked += count;
		},
		async takeSplits(db, link, splits) {
			const walk = walkOf(link);
			const next: Step[] = [];
			for (const { prefix, page } of walk.asked) {
				const split = splits.find((each) => each.prefix === prefix);
				if (page !== undefined)
					next.push(...(await afterPage(db, link, prefix, page)));
				else if (split) next.push(...(await afterSplit(db, link, split)));
			}
			const waiting = new Set(walk.pending.map(({ prefix }) => prefix));
			walk.pending.push(...next.filter(({ prefix }) => !waiting.has(prefix)));
			walk.pending.sort((a, b) => (a.prefix < b.prefix ? -1 : 1));
			walk.asked = [];
			walk.cancelPatience?.();
			step(link);
		},
	};
}
