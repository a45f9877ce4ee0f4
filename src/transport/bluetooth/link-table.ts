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
	type LinkSlot,
	leastWanted,
	mayCallBack,
	nextTurn,
	placesFor,
} from "./room";
import { openSession, ROLL_CALL_TAKES, type Verdict } from "./session";
import type { Candidate, Sightings } from "./sightings";
import type { BluetoothHost, Connection, Ending } from "./types";

/** Room for every link and as many again in greeting. */
const MOST_SLOTS = 2 * MAX_LINKS;
const LAUNCH_BYTES = 6;

export interface LinkTableOwner extends LinkListener {
	id(): Uint8Array;
	preferences(): LinkPreferences;
	packet(peerId: PeerId, packet: Uint8Array): void;
}

/** Every session, and who gets a link. */
export interface LinkTable {
	slots: ReadonlyMap<PeerId, LinkSlot>;
	/** `dialled` is whom this phone rang, if it did. */
	open(
		connection: Connection,
		dialled?: Candidate,
		onEnd?: (ending: Ending) => void,
	): void;
	/** The hints of wanted phones that have no session. */
	missing(): string[];
	/** Links that are up, and that nobody has asked to keep. */
	strangers(): LinkSlot[];
	/** When there will be a place for this phone. */
	roomAt(candidate: Candidate): number;
	/** Gives up a link although places are left. False unless that phone's turn has come. */
	makeRoom(candidate: Candidate): boolean;
	onChange(listener: () => void): Unsubscribe;
}

export function createLinkTable(
	host: BluetoothHost,
	sightings: Sightings,
	owner: LinkTableOwner,
): LinkTable {
	const { clock: timers, foreground, randomBytes } = host;
	const slots = new Map<PeerId, LinkSlot>();
	const changes = createEmitter();
	// Link names are stored, so a count alone would give a new neighbour an old one's rows.
	const launch = bytesToHex(randomBytes(LAUNCH_BYTES));
	let opened = 0;
	let freedAt = Number.NEGATIVE_INFINITY;

	const admitted = (): LinkSlot[] =>
		[...slots.values()].filter((slot) => slot.admitted);
	const linked = (): LinkSlot[] =>
		admitted().filter(({ upAt }) => upAt !== null);
	const wanted = (): string[] => owner.preferences().wanted?.map(hintOf) ?? [];
	const isWanted = (hint?: string | null): boolean =>
		wanted().includes(hint ?? "");
	const leaver = (): LinkSlot | undefined =>
		leastWanted(
			linked().filter(({ hint }) => !isWanted(hint)),
			owner.preferences(),
		);
	const strangers = (): LinkSlot[] =>
		linked().filter(({ peerId }) => !owner.preferences().keep.includes(peerId));
	// Nothing proves who is on the second connection, so it may never inherit a contact's link.
	const mayMove = (slot: LinkSlot): boolean =>
		timers.monotonic() < slot.callBackAt + CALL_BACK_TAKES &&
		strangers().includes(slot);
	const twinOf = (slot: LinkSlot): LinkSlot | undefined =>
		admitted().find((other) => other !== slot && other.hint === slot.hint);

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

	function displace(slot: LinkSlot | undefined): void {
		freedAt = timers.monotonic();
		slot?.session.end("full");
	}

	/** Anyone can claim an ID, so neither claim ends the other unless both phones see a double link. */
	function contest(
		slot: LinkSlot,
		twin: LinkSlot,
		theirs: HandshakeStep,
	): Verdict | null {
		const now = timers.monotonic();
		if (slot.doubtedAt === null) twin.session.rollCall();
		slot.doubtedAt ??= now;
		if (twin.upAt === null || theirs === HandshakeStep.doubting)
			return mayMove(twin) ? "moved" : "duplicate";
		// A twin that outlasts its roll call is some other phone.
		const outlasted = now - slot.doubtedAt > ROLL_CALL_TAKES;
		return outlasted && theirs >= HandshakeStep.ready ? null : "doubting";
	}

	function admit(slot: LinkSlot, { id, need, step }: Greeting): Verdict {
		const twin = twinOf(slot);
		const objection = twin && contest(slot, twin, step);
		if (objection) return objection;
		const candidate = sightings.named(hintOf(id));
		slot.need = need > slot.need ? need : slot.need;
		if (isWanted(candidate.hint)) slot.need = Need.searching;
		else if (roomAt(candidate, slot.need) > timers.monotonic()) return "full";
		slot.android = candidate.android;
		slot.admitted = true;
		return "ready";
	}

	function bringUp(slot: LinkSlot): void {
		if (linked().length >= placesFor(slot.need, foreground.get()))
			displace(leaver() ?? slot);
		if (!slots.has(slot.peerId)) return;
		slot.upAt = timers.monotonic();
		owner.up(slot.peerId);
		changes.emit();
	}

	function vacate(slot: LinkSlot, ending: Ending, dialled?: Candidate): void {
		const { peerId, hint, upAt } = slot;
		const lasted = upAt === null ? null : timers.monotonic() - upAt;
		slots.delete(peerId);
		for (const candidate of new Set([dialled, hint && sightings.named(hint)]))
			if (candidate) {
				sightings.ended(candidate, ending, lasted);
				candidate.mayHaveSpare = upAt === null && slot.need === Need.ordinary;
			}
		if (upAt === null) return;
		// While passers-by keep freeing places, no lasting link need be given up.
		if (ending === "lost") freedAt = timers.monotonic();
		owner.down(peerId);
	}

	function release(
		slot: LinkSlot,
		connection: Connection,
		ending: Ending,
	): void {
		const twin = ending === "moved" && twinOf(slot);
		if (twin && mayMove(twin)) {
			twin.outgoing = slot.outgoing;
			twin.session.moveTo(connection);
			changes.emit();
		} else connection.hangUp();
	}

	return {
		slots,
		strangers,
		missing: () =>
			wanted().filter(
				(hint) => ![...slots.values()].some((slot) => slot.hint === hint),
			),
		roomAt,
		onChange: changes.on,
		makeRoom(candidate) {
			if (turnAt(candidate, ownNeed()) > timers.monotonic()) return false;
			displace(leaver());
			return true;
		},
		open(connection, dialled, onEnd) {
			if (!dialled && slots.size >= MOST_SLOTS) return connection.hangUp();
			const peerId = `${launch}-${++opened}`;
			const need = isWanted(dialled?.hint) ? Need.searching : ownNeed();
			const self = { id: owner.id(), need };
			const slot: LinkSlot = {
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
					admit: (greeting) => admit(slot, greeting),
					named(id) {
						const hint = hintOf(id);
						if (hint === slot.hint) return;
						if (slot.hint) sightings.renamed(slot.hint, hint);
						slot.hint = hint;
						if (dialled) dialled.hint = hint;
						if (slot.admitted && twinOf(slot)) slot.session.end("duplicate");
					},
					up: () => bringUp(slot),
					packet: (packet) => owner.packet(peerId, packet),
					signal: (dBm) => owner.signal(peerId, dBm),
					callBackWanted() {
						if (!mayCallBack(slot, timers.monotonic())) return;
						slot.callBackAt = timers.monotonic();
						changes.emit();
					},
					released: (used, ending) => release(slot, used, ending),
					ended(ending) {
						vacate(slot, ending, dialled);
						onEnd?.(ending);
						changes.emit();
					},
				}),
			};
			slots.set(peerId, slot);
		},
	};
}
