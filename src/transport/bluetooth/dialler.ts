import { SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import { MAX_LINKS } from "@/src/transport/types";
import { dial } from "./dial";
import { advertisedHint } from "./gatt";
import type { Roster } from "./roster";
import { createScanner, type Pace } from "./scanner";
import type { Candidate, Sightings } from "./sightings";
import type { BluetoothHost, Central, Ending } from "./types";

const DIALS_AT_ONCE = 2;
/** Of two phones that see each other, the one with the higher hint holds back this long. */
const HEAD_START = 3 * SECOND;
/** Constant reconnecting can wedge Android's Bluetooth, so after a burst dials are spaced. */
const BURST = 2 * MAX_LINKS;
const DIAL_EVERY: Record<Pace, number> = {
	searching: SECOND,
	onScreen: 10 * SECOND,
	idle: 60 * SECOND,
};
/** A phone with links enough dials this many times less often, and so keeps a burst in hand. */
const SLOWER_WHEN_CONTENT = 3;
/** Some phones hold fewer connections than we allow, and show it only by failing. */
const FEWEST_HELD = 5;
const FAILURES_WHEN_FULL = 3;
const LONGEST_REST_SEARCHING = 10 * SECOND;
/** iOS suspends the app some ten seconds after a sighting, and does not report it twice. */
const LONGEST_REST_SUSPENDING = 4 * SECOND;
const UNKNOWN_SIGNAL = -127;

/** Looks for phones, and decides whom to dial and when. */
export interface Dialler {
	/** Null stops scanning, and abandons the dials under way. */
	setPace(pace: Pace | null): void;
	/** Takes up a connection that iOS kept. */
	restore(address: string): void;
}

export function createDialler(
	central: Central,
	host: BluetoothHost,
	{ roster, sightings }: { roster: Roster; sightings: Sightings },
	ownHint: () => string,
): Dialler {
	const { clock } = host;
	const alarm = createAlarm(clock);
	const scanner = createScanner(central, host, (device) => {
		// Stacks give 0 or 127 for "unknown".
		const dBm = device.rssi && device.rssi < 0 ? device.rssi : UNKNOWN_SIGNAL;
		notice(device.id, advertisedHint(device), dBm);
	});
	/** By address, from the dial until the session ends. */
	const engaged = new Map<string, Candidate>();
	const dialling = new Map<string, Unsubscribe>();
	let pace: Pace | null = null;
	let credit = BURST;
	let creditAt = clock.monotonic();
	let dialledAt = Number.NEGATIVE_INFINITY;
	let failures = 0;
	let turnedAway = false;
	let reviewOwed = false;

	function notice(address: string, hint: string | null, dBm: number): void {
		// A crowd brings hundreds of reports a second, so only news is looked at.
		const isNews = sightings.saw(address, hint, dBm);
		if (!isNews || reviewOwed) return;
		reviewOwed = true;
		alarm.set(100, review);
	}

	function failed(candidate: Candidate): void {
		const seemsFull =
			failures >= FAILURES_WHEN_FULL && roster.seats.size >= FEWEST_HELD;
		const wanted = !candidate.hadTurn || pace === "searching";
		if (seemsFull && wanted && roster.makeRoom()) candidate.failures = 0;
		sightings.ended(candidate, "lost", null);
		scanner.lookAgain();
	}

	function call(candidate: Candidate, address: string): void {
		function release(ending?: Ending): void {
			turnedAway ||= ending === "full";
			engaged.delete(address);
		}
		credit--;
		turnedAway = false;
		dialledAt = clock.monotonic();
		engaged.set(address, candidate);
		const abandon = dial(central, clock, address, (connection) => {
			dialling.delete(address);
			failures = connection ? 0 : failures + 1;
			if (connection) roster.seat(connection, candidate, release);
			else {
				release();
				failed(candidate);
			}
			review();
		});
		dialling.set(address, abandon);
	}

	function restEnds(candidate: Candidate): number {
		const { restUntil, triedAt, lastEnding, hint } = candidate;
		const within = (longest: number): number =>
			Math.min(restUntil, (triedAt ?? restUntil) + longest);
		if (pace === "searching") return within(LONGEST_REST_SEARCHING);
		if (pace === "idle" && host.os === "ios" && lastEnding !== "full")
			return within(LONGEST_REST_SUSPENDING);
		return restUntil + (hint !== null && hint < ownHint() ? HEAD_START : 0);
	}

	function readyAt(candidate: Candidate, spacing: number): number {
		const enough = turnedAway ? MAX_LINKS / 2 : MAX_LINKS;
		const content = pace !== "searching" && roster.seats.size >= enough;
		return Math.max(
			creditAt + (1 - credit) * spacing,
			dialledAt + (content ? SLOWER_WHEN_CONTENT * spacing : 0),
			restEnds(candidate),
			roster.roomAt(candidate),
		);
	}

	function review(): void {
		reviewOwed = false;
		alarm.cancel();
		if (!pace) return;
		const now = clock.monotonic();
		const spacing = DIAL_EVERY[pace];
		credit = Math.min(BURST, credit + (now - creditAt) / spacing);
		creditAt = now;
		const taken = new Set(
			[...roster.seats.values(), ...engaged.values()].map(({ hint }) => hint),
		);
		let wait = Number.POSITIVE_INFINITY;
		for (const candidate of sightings.inRange()) {
			const { address, hint } = candidate;
			if (dialling.size >= DIALS_AT_ONCE) return;
			if (!address || engaged.has(address) || (hint && taken.has(hint)))
				continue;
			const left = readyAt(candidate, spacing) - now;
			if (left > 0) wait = Math.min(wait, left);
			else {
				taken.add(hint);
				call(candidate, address);
			}
		}
		if (Number.isFinite(wait)) alarm.set(Math.ceil(wait), review);
	}

	roster.onChange(() => {
		scanner.lookAgain();
		review();
	});

	return {
		restore: (address) => notice(address, null, UNKNOWN_SIGNAL),
		setPace(next) {
			pace = next;
			scanner.setPace(next);
			if (!next) {
				for (const abandon of dialling.values()) abandon();
				dialling.clear();
				engaged.clear();
			}
			review();
		},
	};
}
