import { SECOND } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Priority } from "@/src/transport/types";
import {
	decodeFrame,
	encodeFrame,
	type Frame,
	MAX_FRAME_BYTES,
	MIN_FRAME_BYTES,
} from "./frames";
import { createReceiver } from "./receiver";
import { createSender, type Outgoing } from "./sender";

const ACK_DELAY = 400;
const ACK_PATIENCE = SECOND;
const IDLE_PATIENCE = 36 * SECOND;
const PROBE_EVERY = 500;
// Probes are counted, not timed, so a phone that slept asks before it gives up.
const MAX_PROBES = 14;
const MAX_QUEUED_LINK_CONTROLS = 8;
const NEVER = Number.POSITIVE_INFINITY;

/** One connection of a radio, which carries frames and may lose some. */
export interface Wire {
	/** Read before each frame, and held to 20 to 512. */
	frameBytes(): number;
	/** Resolves when the radio can take another; one at a time. A rejection counts as a lost frame. */
	write(frame: Uint8Array): Promise<unknown>;
	/** Called once when the link ends, whatever ended it. */
	closed(): void;
	onLinkControl?(bytes: Uint8Array): void;
	/** How long an ack waits for more frames to cover. */
	ackDelay?: number;
}

export interface Link {
	send(packet: Uint8Array, priority: Priority): Promise<boolean>;
	/** Takes each frame that the wire brings. */
	receive(frame: Uint8Array): void;
	/** 1 to 19 bytes for the transport at the other end, ahead of packets and never resent. True once written. */
	linkControl(bytes: Uint8Array): Promise<boolean>;
	/** How long a silence may last before a probe, counted from now. */
	setIdlePatience(ms: number): void;
	close(): void;
}

/** Makes a wire reliable: each packet arrives whole and once, or the link closes. */
export function openLink(
	wire: Wire,
	timers: Timers,
	deliver: (packet: Uint8Array) => void,
): Link {
	const { ackDelay = ACK_DELAY } = wire;
	const sender = createSender();
	const receiver = createReceiver((packet) => open && deliver(packet));
	const linkControls: Outgoing[] = [];
	let open = true;
	let writing: Outgoing | null = null;
	let owed: "ack" | "answer" | null = null;
	let probeOwed = false;
	let probes = 0;
	let ackAt = NEVER;
	let idlePatience = IDLE_PATIENCE;
	let probeAt = timers.monotonic() + idlePatience;
	let alarmAt = NEVER;
	let cancelAlarm: Unsubscribe | undefined;

	function close(): void {
		if (!open) return;
		open = false;
		cancelAlarm?.();
		for (const unwritten of [writing, ...linkControls])
			unwritten?.settle?.(false);
		sender.abandon();
		wire.closed();
	}

	// One timer serves both deadlines, and is left alone when they move a little later.
	// Left any longer, it would keep a pocketed phone awake for nothing.
	function setAlarm(): void {
		const due = Math.min(ackAt, probeAt);
		if (!open || (due >= alarmAt && due <= alarmAt + ACK_PATIENCE)) return;
		cancelAlarm?.();
		alarmAt = due;
		cancelAlarm = timers.after(due - timers.monotonic(), onAlarm);
	}

	function onAlarm(): void {
		const now = Math.max(timers.monotonic(), alarmAt);
		alarmAt = NEVER;
		if (now >= ackAt) {
			ackAt = NEVER;
			owed ??= "ack";
		}
		if (now >= probeAt) {
			if (++probes > MAX_PROBES) close();
			probeOwed = true;
			probeAt = now + PROBE_EVERY;
		}
		proceed();
	}

	function nextOutgoing(): Outgoing | null {
		if (owed) {
			const frame = receiver.ack(owed === "answer");
			owed = null;
			ackAt = NEVER;
			return { frame };
		}
		if (probeOwed) {
			probeOwed = false;
			sender.probed();
			return { frame: encodeFrame({ kind: "probe" }) };
		}
		return linkControls.shift() ?? nextData();
	}

	function nextData(): Outgoing | null {
		const room = Math.max(
			MIN_FRAME_BYTES,
			Math.min(wire.frameBytes(), MAX_FRAME_BYTES),
		);
		const outgoing = sender.next(room);
		if (!outgoing) return null;
		// A lost frame cannot be cut again if the wire has narrowed since.
		if (outgoing.frame.length > room) close();
		probeAt = Math.min(probeAt, timers.monotonic() + ACK_PATIENCE);
		return outgoing;
	}

	function proceed(): void {
		if (open && !writing) {
			writing = nextOutgoing();
			if (open && writing) void write(writing);
		}
		setAlarm();
	}

	async function write({ frame, settle }: Outgoing): Promise<void> {
		try {
			await wire.write(frame);
		} catch {
			// The same as a frame lost on the air: it is resent, or the link times out.
		}
		settle?.(true);
		writing = null;
		proceed();
	}

	/** True if the frame shows that what this end sent is getting through. */
	function handle(frame: Frame): boolean {
		if (frame.kind === "ack") return sender.acknowledge(frame);
		if (frame.kind === "probe") owed = "answer";
		else if (frame.kind === "linkControl") wire.onLinkControl?.(frame.bytes);
		else {
			const verdict = receiver.take(frame.sequence, frame.piece);
			if (verdict === "oversize") close();
			else if (verdict === "ackNow") owed ??= "ack";
			else ackAt = Math.min(ackAt, timers.monotonic() + ackDelay);
		}
		return false;
	}

	setAlarm();
	return {
		close,
		setIdlePatience(ms) {
			idlePatience = ms;
			if (probes > 0 || sender.awaitsAck()) return;
			probeAt = timers.monotonic() + ms;
			setAlarm();
		},
		send(packet, priority) {
			if (!open) return Promise.resolve(false);
			const written = sender.queue(packet, priority);
			proceed();
			return written;
		},
		linkControl(bytes) {
			const fits =
				bytes.length < MIN_FRAME_BYTES &&
				linkControls.length < MAX_QUEUED_LINK_CONTROLS;
			if (!open || !fits) return Promise.resolve(false);
			return new Promise((settle) => {
				linkControls.push({
					frame: encodeFrame({ kind: "linkControl", bytes }),
					settle,
				});
				proceed();
			});
		},
		receive(bytes) {
			const frame = open && decodeFrame(bytes);
			if (!frame) return;
			const idle = !sender.awaitsAck();
			if (handle(frame) || idle) {
				const patience = sender.awaitsAck() ? ACK_PATIENCE : idlePatience;
				probes = 0;
				probeAt = timers.monotonic() + patience;
			}
			proceed();
		},
	};
}
