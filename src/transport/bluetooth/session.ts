import { bytesToHex } from "@noble/ciphers/utils.js";
import { SECOND } from "@/src/rules/durations";
import { createAlarm, pause, type Timers } from "@/src/timing";
import { type Link, openLink } from "@/src/transport/framing/link";
import {
	type Aside,
	decodeAside,
	encodeAside,
	type Greeting,
	type Need,
	Stage,
} from "./asides";
import { createSignalMeter, type SignalMeter } from "./signal-meter";
import type { Connection, Ending } from "./types";

const REPEAT_EVERY = SECOND;
const GREETINGS = 8;
const ROLL_CALLS = 4;
export const ROLL_CALL_TAKES = ROLL_CALLS * REPEAT_EVERY;
const GOODBYE_PATIENCE = 500;
const FULL_QUEUE_REST = 40;

export type Verdict = "ready" | "doubting" | Ending;

export interface SessionOwner {
	/** `ready` holds a place for the other phone. After `doubting`, it is asked again at each greeting. */
	admit(greeting: Greeting): Verdict;
	/** The other phone's discovery ID, at first and after each rotation. */
	named(id: Uint8Array): void;
	up(): void;
	packet(packet: Uint8Array): void;
	signal(dBm: number): void;
	ended(ending: Ending): void;
}

export interface Session extends Pick<Link, "send"> {
	meter: SignalMeter;
	rename(id: Uint8Array): void;
	/** Ends the session within seconds unless the other phone answers. */
	rollCall(): void;
	end(ending: Ending): void;
}

/**
 * One connection, from greeting to goodbye. The phone with the lower ID says
 * "ready" first, and on one connection only, so that crossed dials leave one link.
 */
export function openSession(
	connection: Connection,
	timers: Timers,
	self: { id: Uint8Array; need: Need },
	owner: SessionOwner,
): Session {
	const repeater = createAlarm(timers);
	const meter = createSignalMeter(connection, timers, say, owner.signal);
	const link = openLink(
		{
			frameBytes: connection.frameBytes,
			write,
			onAside,
			closed() {
				finish("lost");
				connection.hangUp();
			},
		},
		timers,
		onPacket,
	);
	let stage: Stage = Stage.greeting;
	let currentId = self.id;
	let calling = false;
	let over = false;

	async function write(frame: Uint8Array): Promise<void> {
		try {
			await connection.write(frame);
		} catch {
			await pause(timers, FULL_QUEUE_REST);
			await connection.write(frame);
		}
	}

	function say(aside: Aside): Promise<boolean> {
		return link.aside(encodeAside(aside));
	}

	const greet = (): unknown => say({ kind: "greeting", stage, ...self });
	const sayPresent = (asks: boolean): unknown =>
		say({ kind: "present", asks, id: currentId });

	// Counted rather than timed, so that a phone that slept asks before it gives up.
	function insist(speak: () => unknown, times: number): void {
		if (times === 0) {
			end("closed");
			return;
		}
		speak();
		repeater.set(REPEAT_EVERY, () => insist(speak, times - 1));
	}

	function finish(ending: Ending): void {
		if (over) return;
		over = true;
		repeater.cancel();
		meter.setMeasuring(false);
		owner.ended(ending);
	}

	function end(ending: Ending): void {
		if (over) return;
		finish(ending);
		repeater.set(GOODBYE_PATIENCE, link.close);
		void say({ kind: "goodbye", ending }).then(link.close);
	}

	function goUp(): void {
		stage = Stage.up;
		repeater.cancel();
		if (currentId !== self.id) sayPresent(false);
		owner.up();
	}

	function follow(verdict: Verdict): void {
		if (verdict !== "ready" && verdict !== "doubting") end(verdict);
		else if (stage !== Stage[verdict]) {
			stage = Stage[verdict];
			greet();
		}
	}

	function onGreeting(theirs: Greeting): void {
		const theyAreReady = theirs.stage >= Stage.ready;
		if (stage === Stage.up) {
			// It has missed our last greeting, or has restarted on the same connection.
			if (theirs.stage === Stage.ready) greet();
			else if (!theyAreReady) end("closed");
			return;
		}
		const hasTurn =
			theirs.stage !== Stage.greeting ||
			bytesToHex(self.id) < bytesToHex(theirs.id);
		owner.named(theirs.id);
		if (!over && stage < Stage.ready && hasTurn) follow(owner.admit(theirs));
		if (!over && stage === Stage.ready && theyAreReady) goUp();
	}

	function onAside(bytes: Uint8Array): void {
		const aside = over ? null : decodeAside(bytes);
		if (aside?.kind === "greeting") onGreeting(aside);
		else if (aside?.kind === "goodbye") {
			finish(aside.ending);
			link.close();
		} else if (stage !== Stage.up) return;
		else if (aside?.kind === "measuring") meter.asked();
		else if (aside?.kind === "signal") meter.told(aside.dBm);
		else if (aside?.kind === "present") {
			calling = false;
			repeater.cancel();
			if (aside.asks) sayPresent(false);
			owner.named(aside.id);
		}
	}

	function onPacket(packet: Uint8Array): void {
		// A packet stands in for a lost "ready". Before that, it belongs to an earlier link.
		if (stage < Stage.ready) end("closed");
		if (!over && stage === Stage.ready) goUp();
		if (!over) owner.packet(packet);
	}

	connection.listener = { frame: link.receive, lost: link.close };
	insist(greet, GREETINGS);
	return {
		send: link.send,
		meter,
		end,
		rename(id) {
			currentId = id;
			if (stage === Stage.up) sayPresent(false);
		},
		rollCall() {
			if (stage !== Stage.up || calling) return;
			calling = true;
			insist(() => sayPresent(true), ROLL_CALLS);
		},
	};
}
