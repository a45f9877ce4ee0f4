import { bytesToHex } from "@noble/ciphers/utils.js";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import {
	type LinkListener,
	type LinkPreferences,
	MAX_LINKS,
	type PeerId,
} from "@/src/transport/types";
import { shortfallOf } from "./effort";
import { hintOf } from "./gatt";
import { type Greeting, HandshakeStep, Need } from "./link-control";
import {
	CALL_BACK_TAKES,
	leastWanted,
	mayCallBack,
	nextTurn,
	placesFor,
	type Seat,
} from "./room";
import { openSession, ROLL_CALL_TAKES, type Verdict } from "./session";
import type { Candidate, Sightings } from "./sightings";
import type { BluetoothHost, Connection, Ending } from "./types";

/** Room for every link and as many again in greeting. */
const MOST_SEATS = 2 * MAX_LINKS;
const LAUNCH_BYTES = 6;

export interface RosterOwner extends LinkListener {
	id(): Uint8Array;
	preferences(): LinkPreferences;
	packet(peerId: PeerId, packet: Uint8Array): void;
}

/** Every session, and who gets a link. */
export interface Roster {
	seats: ReadonlyMap<PeerId, Seat>;
	/** `dialled` is whom this phone rang, if it did. */
	seat(
		connection: Connection,
		dialled?: Candidate,
		onEnd?: (ending: Ending) => void,
	): void;
	/** The hints of wanted phones that have no session. */
	missing(): string[];
	/** Links that are up, and that nobody has asked to keep. */
	strangers(): Seat[];
	/** When there will be a place for this phone. */
	roomAt(candidate: Candidate): number;
	/** Gives up a link although places are left. False unless that phone's turn has come. */
	makeRoom(candidate: Candidate): boolean;
	onChange(listener: () => void): Unsubscribe;
}

export function createRoster(
	host: BluetoothHost,
	sightings: Sightings,
	owner: RosterOwner,
): Roster {
	const { clock: timers, foreground, randomBytes } = host;
	const seats = new Map<PeerId, Seat>();
	const changes = createEmitter();
	// Link names are stored, so a count alone would give a new neighbour an old one's rows.
	const launch = bytesToHex(randomBytes(LAUNCH_BYTES));
	let seated = 0;
	let freedAt = Number.NEGATIVE_INFINITY;

	const admitted = (): Seat[] =>
		[...seats.values()].filter((seat) => seat.admitted);
	const linked = (): Seat[] => admitted().filter(({ upAt }) => upAt !== null);
	const wanted = (): string[] => owner.preferences().wanted?.map(hintOf) ?? [];
	const isWanted = (hint?: string | null): boolean =>
		wanted().includes(hint ?? "");
	const leaver = (): Seat | undefined =>
		leastWanted(
			linked().filter(({ hint }) => !isWanted(hint)),
			owner.preferences(),
		);
	const strangers = (): Seat[] =>
		linked().filter(({ peerId }) => !owner.preferences().keep.includes(peerId));
	// Nothing proves who is on the second connection, so it may never inherit a contact's link.
	const mayMove = (seat: Seat): boolean =>
		timers.monotonic() < seat.callBackAt + CALL_BACK_TAKES &&
		strangers().includes(seat);
	const twinOf = (seat: Seat): Seat | undefined =>
		admitted().find((other) => other !== seat && other.hint === seat.hint);

	function ownNeed(): Need {
		if (owner.preferences().searching) return Need.searching;
		const { lacking } = shortfallOf(host, admitted());
		return lacking > 0 ? Need.lonely : Need.ordinary;
	}

	function turnAt({ hadTurn }: Candidate, need: Need): number {
		// One that has had its turn displaces nobody without cause, so that a still crowd settles.
		if (hadTurn && need === Need.ordinary) return Number.POSITIVE_INFINITY;
		return nextTurn(leaver(), freedAt, need, foreground.get());
	}

	function roomAt(candidate: Candidate, need = ownNeed()): number {
		const taken = admitted().length;
		if (taken < placesFor(need, foreground.get()))
			return Number.NEGATIVE_INFINITY;
		return taken > MAX_LINKS
			? Number.POSITIVE_INFINITY
			: turnAt(candidate, need);
	}

	function displace(seat: Seat | undefined): void {
		freedAt = timers.monotonic();
		seat?.session.end("full");
	}

	/** Anyone can claim an ID, so neither claim ends the other unless both phones see a double link. */
	function contest(
		seat: Seat,
		twin: Seat,
		theirs: HandshakeStep,
	): Verdict | null {
		const now = timers.monotonic();
		if (seat.doubtedAt === null) twin.session.rollCall();
		seat.doubtedAt ??= now;
		if (twin.upAt === null || theirs === HandshakeStep.doubting)
			return mayMove(twin) ? "moved" : "duplicate";
		// A twin that outlasts its roll call is some other phone.
		const outlasted = now - seat.doubtedAt > ROLL_CALL_TAKES;
		return outlasted && theirs >= HandshakeStep.ready ? null : "doubting";
	}

	function admit(seat: Seat, { id, need, step }: Greeting): Verdict {
		const twin = twinOf(seat);
		const objection = twin && contest(seat, twin, step);
		if (objection) return objection;
		const candidate = sightings.named(hintOf(id));
		seat.need = need > seat.need ? need : seat.need;
		if (isWanted(candidate.hint)) seat.need = Need.searching;
		else if (roomAt(candidate, seat.need) > timers.monotonic()) return "full";
		seat.android = candidate.android;
		seat.admitted = true;
		return "ready";
	}

	function bringUp(seat: Seat): void {
		if (linked().length >= placesFor(seat.need, foreground.get()))
			displace(leaver() ?? seat);
		if (!seats.has(seat.peerId)) return;
		seat.upAt = timers.monotonic();
		owner.up(seat.peerId);
		changes.emit();
	}

	function vacate(seat: Seat, ending: Ending, dialled?: Candidate): void {
		const { peerId, hint, upAt } = seat;
		const lasted = upAt === null ? null : timers.monotonic() - upAt;
		seats.delete(peerId);
		for (const candidate of new Set([dialled, hint && sightings.named(hint)]))
			if (candidate) {
				sightings.ended(candidate, ending, lasted);
				candidate.mayHaveSpare = upAt === null && seat.need === Need.ordinary;
			}
		if (upAt === null) return;
		// While passers-by keep freeing places, no lasting link need be given up.
		if (ending === "lost") freedAt = timers.monotonic();
		owner.down(peerId);
	}

	function release(seat: Seat, connection: Connection, ending: Ending): void {
		const twin = ending === "moved" && twinOf(seat);
		if (twin && mayMove(twin)) {
			twin.outgoing = seat.outgoing;
			twin.session.moveTo(connection);
			changes.emit();
		} else connection.hangUp();
	}

	return {
		seats,
		strangers,
		missing: () =>
			wanted().filter(
				(hint) => ![...seats.values()].some((seat) => seat.hint === hint),
			),
		roomAt,
		onChange: changes.on,
		makeRoom(candidate) {
			if (turnAt(candidate, ownNeed()) > timers.monotonic()) return false;
			displace(leaver());
			return true;
		},
		seat(connection, dialled, onEnd) {
			if (!dialled && seats.size >= MOST_SEATS) return connection.hangUp();
			const peerId = `${launch}-${++seated}`;
			const need = isWanted(dialled?.hint) ? Need.searching : ownNeed();
			const self = { id: owner.id(), need };
			const seat: Seat = {
				peerId,
				hint: dialled?.hint ?? null,
				doubtedAt: null,
				android: false,
				outgoing: dialled !== undefined,
				callBackAt: Number.NEGATIVE_INFINITY,
				need: self.need,
				admitted: false,
				upAt: null,
				session: openSession(connection, host, self, {
					admit: (greeting) => admit(seat, greeting),
					named(id) {
						const hint = hintOf(id);
						if (hint === seat.hint) return;
						if (seat.hint) sightings.renamed(seat.hint, hint);
						seat.hint = hint;
						if (dialled) dialled.hint = hint;
						if (seat.admitted && twinOf(seat)) seat.session.end("duplicate");
					},
					up: () => bringUp(seat),
					packet: (packet) => owner.packet(peerId, packet),
					signal: (dBm) => owner.signal(peerId, dBm),
					callBackWanted() {
						if (!mayCallBack(seat, timers.monotonic())) return;
						seat.callBackAt = timers.monotonic();
						changes.emit();
					},
					released: (used, ending) => release(seat, used, ending),
					ended(ending) {
						vacate(seat, ending, dialled);
						onEnd?.(ending);
						changes.emit();
					},
				}),
			};
			seats.set(peerId, seat);
		},
	};
}
