import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Call, Calls } from "./calls";
import { isPocketedIphone } from "./effort";
import type { LinkTable } from "./link-table";
import type { Addressed, Sightings } from "./sightings";
import type { BluetoothHost } from "./types";

/** iOS dials several phones at once, and completes a dial whenever that phone comes into range. */
const PATIENCE = { android: 4 * SECOND, ios: 12 * SECOND };
const REST = { lost: 200, otherwise: 2 * SECOND };
/** A scan finds a wanted advert within this long, if it can. */
const SCANNING_TAKES = { onScreen: 4 * SECOND, pocket: 6 * SECOND };
const GUESSES_AT_ONCE = 6;
const REST_AFTER_A_LOST_GUESS = 20 * SECOND;
/** By then a phone has changed its address, and has been heard of afresh. */
const ADDRESS_LASTS = 16 * MINUTE;

/** Dials the phones in `LinkPreferences.wanted`, ahead of all others and outside every allowance. */
export interface Homing {
	/** True while one of them is not linked. `hasCome` arranges another review for a time that is still ahead. */
	review(hasCome: (time: number) => boolean): boolean;
}

export function createHoming(
	host: BluetoothHost,
	{
		calls,
		linkTable,
		sightings,
	}: { calls: Calls; linkTable: LinkTable; sightings: Sightings },
): Homing {
	const { clock, os } = host;
	let placed: Call[] = [];
	let missing: string[] = [];
	let since = 0;

	/**
	 * Phones that may be the wanted one although no advert says so; their greeting tells. An iPhone sees no
	 * hint on a pocketed iPhone, and in a pocket it hears of an address once, perhaps under an earlier hint.
	 */
	function guesses(hasCome: (time: number) => boolean): Addressed[] {
		const pocketed = isPocketedIphone(host);
		if (
			os !== "ios" ||
			!hasCome(since + SCANNING_TAKES[pocketed ? "pocket" : "onScreen"])
		)
			return [];
		const linked = [...linkTable.slots.values()].map(({ hint }) => hint);
		const unsure = pocketed
			? sightings
					.remembered()
					.filter(
						({ seenAt }) =>
							seenAt < since && clock.monotonic() - seenAt < ADDRESS_LASTS,
					)
			: sightings
					.inRange()
					.filter(({ advertisesHint }) => !advertisesHint)
					.sort((a, b) => b.dBm - a.dBm);
		const untried = unsure.filter(
			({ address, hint, triedAt, lastEnding }) =>
				!calls.to(address) &&
				!(hint && linked.includes(hint)) &&
				(triedAt === null ||
					triedAt < since ||
					(lastEnding === "lost" &&
						hasCome(triedAt + REST_AFTER_A_LOST_GUESS))),
		);
		return untried.slice(0, Math.max(0, GUESSES_AT_ONCE - placed.length));
	}

	function place(candidate: Addressed): void {
		// Android connects to one phone at a time.
		if (os === "android")
			for (const { abandon } of calls.at("connecting")) abandon();
		placed.push(calls.place(candidate, clock.monotonic() + PATIENCE[os]));
	}

	return {
		review(hasCome) {
			const before = missing;
			missing = linkTable.missing();
			if (missing.length + placed.length === 0) return false;
			if (missing.some((hint) => !before.includes(hint)))
				since = clock.monotonic();
			const isMissing = ({ hint }: { hint: string | null }): boolean =>
				missing.includes(hint ?? "");
			const seen = (
				os === "ios" ? sightings.remembered() : sightings.inRange()
			).filter(isMissing);
			const guessing = missing.some(
				(hint) => !seen.some((each) => each.hint === hint),
			);

			const isUnderWay = (call: Call): boolean =>
				calls.to(call.address) === call && call.stage !== "seated";
			// After a Stop above all, this phone must not go on dialling the seeker.
			for (const call of placed.filter(isUnderWay))
				if (!guessing && !isMissing(call.candidate)) call.abandon();
			placed = placed.filter(isUnderWay);

			for (const candidate of seen) {
				const { address, triedAt, lastEnding } = candidate;
				const busy =
					os === "android" &&
					placed.some(({ stage }) => stage === "connecting");
				const rest = REST[lastEnding === "lost" ? "lost" : "otherwise"];
				if (!busy && !calls.to(address) && hasCome((triedAt ?? -rest) + rest))
					place(candidate);
			}
			if (guessing) guesses(hasCome).forEach(place);
			return missing.length > 0;
		},
	};
}
