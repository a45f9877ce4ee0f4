import { bytesToHex } from "@noble/ciphers/utils.js";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createAlarm, pause } from "@/src/lib/timing";
import { type Link, openLink } from "@/src/transport/framing/link";
import {
	decodeLinkControl,
	encodeLinkControl,
	type Greeting,
	HandshakeStep,
	type LinkControl,
	type Need,
} from "./link-control";
import { createSignalMeter, type SignalMeter } from "./signal-meter";
import type { BluetoothHost, Connection, Ending } from "./types";

const REPEAT_EVERY = SECOND;
const GREETINGS = 8;
const ROLL_CALLS = 4;
export const ROLL_CALL_TAKES = ROLL_CALLS * REPEAT_EVERY;
const GOODBYE_PATIENCE = 500;
const FULL_QUEUE_REST = 40;
/** Both phones stay awake until the ack. */
const ACK_DELAY = 40;
/**
 * The system reports a lost connection by itself. A probe finds only an app that died
 * behind a live one, and it wakes both phones, so it is for a user who is looking.
 */
const IDLE_PATIENCE = { onScreen: 50 * SECOND, pocket: 30 * MINUTE };

export type Verdict = "ready" | "doubting" | Ending;

export interface SessionOwner {
	/** `ready` holds a place for the other phone. After `doubting`, it is asked again at each greeting. */
	admit(greeting: Greeting): Verdict;
	/** The other phone's discovery ID, at first and after each rotation. */
	named(id: Uint8Array): void;
	up(): void;
	packet(packet: Uint8Array): void;
	signal(dBm: number): void;
	callBackWanted(): void;
	ended(ending: Ending): void;
	/** Follows `ended`, once nothing more will be written. */
	released(connection: Connection, ending: Ending): void;
}

export interface Session extends Pick<Link, "send"> {
	meter: SignalMeter;
	rename(id: Uint8Array): void;
	/** Ends the session within seconds unless the other phone answers. */
	rollCall(): void;
	askForCallBack(): void;
	/** Goes on over another connection to the same phone. */
	moveTo(connection: Connection): void;
	end(ending: Ending): void;
}

/**
 * One connection, from greeting to goodbye. The phone with the lower ID says
 * "ready" first, and on one connection only, so that crossed dials leave one link.
 */
export function openSession(
	first: Connection,
	{ clock: timers, foreground }: BluetoothHost,
	self: { id: Uint8Array; need: Need },
	owner: SessionOwner,
): Session {
	let connection = first;
	const repeater = createAlarm(timers);
	const meter = createSignalMeter(() => connection, timers, say, owner.signal);
	const link = openLink(
		{
			frameBytes: () => connection.frameBytes(),
			ackDelay: ACK_DELAY,
			write,
			onLinkControl,
			closed() {
				finish("lost");
				owner.released(connection, over ?? "lost");
			},
		},
		timers,
		onPacket,
	);
	const stopWatching = foreground.watch(setIdlePatience);
	let step: HandshakeStep = HandshakeStep.greeting;
	let currentId = self.id;
	let greeted = false;
	let calling = false;
	let over: Ending | null = null;
	let movedAt = Number.NEGATIVE_INFINITY;

	function setIdlePatience(): void {
		link.setIdlePatience(
			IDLE_PATIENCE[foreground.get() ? "onScreen" : "pocket"],
		);
	}

	async function write(frame: Uint8Array): Promise<void> {
		try {
			await connection.write(frame);
		} catch {
			await pause(timers, FULL_QUEUE_REST);
			await connection.write(frame);
		}
	}

	function say(linkControl: LinkControl): Promise<boolean> {
		return link.linkControl(encodeLinkControl(linkControl));
	}

	const greet = (): unknown => say({ kind: "greeting", step, ...self });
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
		over = ending;
		stopWatching();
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
		step = HandshakeStep.up;
		repeater.cancel();
		if (currentId !== self.id) sayPresent(false);
		owner.up();
	}

	function follow(verdict: Verdict): void {
		if (verdict !== "ready" && verdict !== "doubting") end(verdict);
		else if (step !== HandshakeStep[verdict]) {
			step = HandshakeStep[verdict];
			greet();
		}
	}

	function onGreeting(theirs: Greeting): void {
		const theyAreReady = theirs.step >= HandshakeStep.ready;
		// These are the last words of the session that the connection had before.
		if (timers.monotonic() - movedAt < ROLL_CALL_TAKES) return;
		if (step === HandshakeStep.up) {
			// It has missed our last greeting, or has restarted on the same connection.
			if (theirs.step === HandshakeStep.ready) greet();
			else if (!theyAreReady) end("closed");
			return;
		}
		const hasTurn =
			theirs.step !== HandshakeStep.greeting ||
			bytesToHex(self.id) < bytesToHex(theirs.id);
		owner.named(theirs.id);
		if (!over && step < HandshakeStep.ready && hasTurn)
			follow(owner.admit(theirs));
		// A dialler's first greeting may have arrived before the other end was listening.
		else if (!over && !greeted) greet();
		greeted = true;
		if (!over && step === HandshakeStep.ready && theyAreReady) goUp();
	}

	function onLinkControl(bytes: Uint8Array): void {
		const linkControl = over ? null : decodeLinkControl(bytes);
		if (linkControl?.kind === "greeting") onGreeting(linkControl);
		else if (linkControl?.kind === "goodbye") {
			finish(linkControl.ending);
			link.close();
		} else if (step !== HandshakeStep.up) return;
		else if (linkControl?.kind === "callBack") owner.callBackWanted();
		else if (linkControl?.kind === "measuring") meter.asked();
		else if (linkControl?.kind === "signal") meter.told(linkControl.dBm);
		else if (linkControl?.kind === "present") {
			calling = false;
			repeater.cancel();
			if (linkControl.asks) sayPresent(false);
			owner.named(linkControl.id);
		}
	}

	function onPacket(packet: Uint8Array): void {
		// A packet stands in for a lost "ready". Before that, it belongs to an earlier link.
		if (step < HandshakeStep.ready) end("closed");
		if (!over && step === HandshakeStep.ready) goUp();
		if (!over) owner.packet(packet);
	}

	connection.listener = { frame: link.receive, lost: link.close };
	setIdlePatience();
	insist(greet, GREETINGS);
	return {
		send: link.send,
		meter,
		end,
		askForCallBack: () => say({ kind: "callBack" }),
		moveTo(next) {
			connection.listener = { frame: link.receive, lost() {} };
			connection.hangUp();
			connection = next;
			connection.listener = { frame: link.receive, lost: link.close };
			movedAt = timers.monotonic();
		},
		rename(id) {
			currentId = id;
			if (step === HandshakeStep.up) sayPresent(false);
		},
		rollCall() {
			if (step !== HandshakeStep.up || calling) return;
			calling = true;
			insist(() => sayPresent(true), ROLL_CALLS);
		},
	};
}
