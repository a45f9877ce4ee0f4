import { SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import { TokenBucket } from "@/src/lib/token-bucket";
import { createCallBacks } from "./call-backs";
import { createCalls } from "./calls";
import {
	androidFirst,
	inDiallingOrder,
	restEnds,
	type Situation,
} from "./choice";
import {
	type Activity,
	DIAL_RATES,
	type DialRate,
	isCrowded,
	isPocketedIphone,
	shortfallOf,
	usualRate,
} from "./effort";
import { createHoming } from "./homing";
import type { LinkTable } from "./link-table";
import { hasLasted } from "./room";
import { createScanner, type ScanPace } from "./scanner";
import type { Addressed, Sightings } from "./sightings";
import type { Advert, BluetoothHost, Central } from "./types";

/** Android connects to one phone at a time, so a second dial would only wait behind the first. */
const CONNECTING_AT_ONCE = { android: 1, ios: 2 };
const DISCOVERING_AT_ONCE = 3;
const CONNECT_PATIENCE = 5 * SECOND;
/** Dials left pending for each link that is lacking. Most of those phones are out of range. */
const PENDING_A_LINK = 12;
/** Of two phones that see only each other, the one with the higher hint holds back this long. */
const HEAD_START = 3 * SECOND;
/** A crowd brings hundreds of reports a second, so they are looked at together. */
const REPORTS_GATHERED_FOR = 100;

/** Looks for phones, and decides whom to dial and when. */
export interface Dialler {
	/** Null stops scanning, and abandons the dials under way. */
	setActivity(activity: Activity | null): void;
	/** Takes up a connection, made or pending, that iOS kept. */
	restore(address: string): void;
}

export function createDialler(
	central: Central,
	host: BluetoothHost,
	{ linkTable, sightings }: { linkTable: LinkTable; sightings: Sightings },
	ownHint: () => string,
): Dialler {
	const { clock, os } = host;
	// On Android, the next report of whoever is worth dialling wakes the phone anyway.
	const alarm = createAlarm(os === "android" ? clock.lazy : clock);
	const scanner = createScanner(central, host, notice);
	const calls = createCalls(
		central,
		host,
		{ linkTable, sightings },
		reviewNext,
	);
	const homing = createHoming(host, { calls, linkTable, sightings });
	const callBacks = createCallBacks(host, { calls, linkTable, sightings });
	const budgets = Object.fromEntries(
		Object.entries(DIAL_RATES).map(([name, rate]) => [
			name,
			new TokenBucket(clock, rate),
		]),
	) as Record<DialRate, TokenBucket>;
	let activity: Activity | null = null;
	let gathering = false;
	let reviewOwed = false;
	let nextReviewAt = Number.POSITIVE_INFINITY;

	function notice(advert: Advert): void {
		if (!sightings.saw(advert) || gathering) return;
		gathering = true;
		alarm.set(REPORTS_GATHERED_FOR, review);
	}

	/** If that time is still to come, there will be another review then. */
	function hasCome(time: number, { now }: Situation): boolean {
		if (time > now) nextReviewAt = Math.min(nextReviewAt, time);
		return time <= now;
	}

	function spend(name: DialRate, situation: Situation): boolean {
		const budget = budgets[name];
		return hasCome(situation.now + budget.wait(), situation) && budget.take();
	}

	function worthDialling(
		situation: Situation,
		holdBack = 0,
	): (candidate: Addressed) => boolean {
		const linked = new Set([
			...[...linkTable.slots.values()].map(({ hint }) => hint),
			...calls.at("discovering").map(({ candidate }) => candidate.hint),
		]);
		return (candidate) => {
			const { address, hint } = candidate;
			const stage = calls.to(address)?.stage ?? "connecting";
			return (
				stage === "connecting" &&
				!(hint && linked.has(hint)) &&
				hasCome(restEnds(candidate, situation) + holdBack, situation) &&
				hasCome(linkTable.roomAt(candidate), situation)
			);
		};
	}

	/** iOS completes a pending dial whenever that phone is in range, and wakes the app for it. */
	function keepPending(situation: Situation): void {
		const { pends, lacking, androidOnly } = situation;
		const isWorthIt = worthDialling(situation);
		const wanted: Addressed[] = [];
		const known = pends ? sightings.remembered() : [];
		for (const candidate of known.sort(androidFirst(situation))) {
			if (wanted.length === lacking * PENDING_A_LINK) break;
			if ((candidate.android || !androidOnly) && isWorthIt(candidate))
				wanted.push(candidate);
		}
		for (const { address, patientUntil, abandon } of calls.at("connecting"))
			if (
				!wanted.some((candidate) => candidate.address === address) &&
				hasCome(patientUntil ?? 0, situation)
			)
				abandon();
		for (const candidate of wanted)
			if (!calls.to(candidate.address)) calls.place(candidate, null);
	}

	function dialNext(situation: Situation): void {
		const { now, pace, lacking } = situation;
		const connecting = calls
			.at("connecting")
			.filter(({ patientUntil }) => patientUntil !== null);
		if (
			connecting.length >= CONNECTING_AT_ONCE[os] ||
			calls.at("discovering").length >= DISCOVERING_AT_ONCE
		)
			return;
		const inRange = inDiallingOrder(sightings.inRange(), situation);
		const onlyHint = inRange.length === 1 && inRange[0]?.hint;
		const defers = pace !== "searching" && onlyHint && onlyHint < ownHint();
		const isWorthIt = worthDialling(situation, defers ? HEAD_START : 0);
		const next = inRange.find(
			(candidate) =>
				isWorthIt(candidate) &&
				!calls.to(candidate.address) &&
				!connecting.some((call) => call.candidate === candidate),
		);
		if (!next) return;
		const urgent = lacking > connecting.length && spend("lacking", situation);
		const rate = usualRate(pace, linkTable.slots.size, inRange.length);
		if (!urgent && !spend(rate, situation)) return;
		calls.place(next, now + CONNECT_PATIENCE);
		reviewNext();
	}

	function scanPace({ now, pace }: Situation): ScanPace {
		if (pace !== "onScreen") return pace;
		const lasting = [...linkTable.slots.values()].filter((slot) =>
			hasLasted(slot, now),
		);
		return isCrowded(lasting.length, sightings.inRange().length)
			? "crowded"
			: pace;
	}

	function review(): void {
		gathering = reviewOwed = false;
		nextReviewAt = Number.POSITIVE_INFINITY;
		alarm.cancel();
		if (!activity) return;
		const { lacking, androidOnly } = shortfallOf(host, [
			...linkTable.slots.values(),
			...calls.at("discovering").map(({ candidate }) => candidate),
		]);
		const situation: Situation = {
			now: clock.monotonic(),
			pace: activity === "pocket" && lacking === 0 ? "resting" : activity,
			lacking,
			androidOnly,
			linkless: linkTable.slots.size === 0,
			pends: lacking > 0 && isPocketedIphone(host),
		};
		const hurrying = [homing, callBacks].map((errand) =>
			errand.review((time) => hasCome(time, situation)),
		);
		scanner.setPace(
			hurrying.includes(true) ? "searching" : scanPace(situation),
		);
		keepPending(situation);
		if (!situation.pends) dialNext(situation);
		if (Number.isFinite(nextReviewAt))
			alarm.set(Math.ceil(nextReviewAt - situation.now), review);
	}

	/** Once the event in hand has been dealt with. No timer is involved. */
	function reviewNext(): void {
		if (reviewOwed) return;
		reviewOwed = true;
		void Promise.resolve().then(review);
	}

	linkTable.onChange(reviewNext);
	return {
		restore: (id) =>
			notice({ id, rssi: null, serviceData: null, localName: null }),
		setActivity(next) {
			activity = next;
			review();
			if (activity) return;
			scanner.setPace(null);
			for (const stage of ["connecting", "discovering"] as const)
				for (const { abandon } of calls.at(stage)) abandon();
		},
	};
}
