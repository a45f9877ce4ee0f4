import { MAX_PACKET_BYTES, Priority } from "@/src/transport/types";
import {
	type Ack,
	distance,
	encodeFrame,
	HEADER_BYTES,
	WINDOW,
} from "./frames";

/** Caps for each priority of each link, so that media cannot shut out a text. */
const MAX_QUEUED_BYTES = 512 * 1024;
const MAX_QUEUED_PACKETS = 1024;

type Settle = (written: boolean) => void;

interface Lane {
	packets: { bytes: Uint8Array; cut: number; settle: Settle }[];
	queuedBytes: number;
}

interface Flight {
	frame: Uint8Array;
	/** Its place among all writes, resends included. */
	turn: number;
	state: "sent" | "lost" | "held";
}

export interface Outgoing {
	frame: Uint8Array;
	/** Present on the first write of a packet's last frame. */
	settle?: Settle;
}

/** The sending half of a link: cuts packets into frames and keeps each until it is acknowledged. */
export interface Sender {
	queue(packet: Uint8Array, priority: Priority): Promise<boolean>;
	/** The frame to write now: a lost one, or else the most urgent new one. */
	next(frameBytes: number): Outgoing | null;
	/** Call as a probe is written. */
	probed(): void;
	/** True if the ack told of a frame not known to have arrived. */
	acknowledge(ack: Ack): boolean;
	awaitsAck(): boolean;
	abandon(): void;
}

export function createSender(): Sender {
	const lanes = Object.values(Priority).map(
		(): Lane => ({ packets: [], queuedBytes: 0 }),
	);
	const flights: Flight[] = [];
	let base = 0;
	let turns = 0;
	let probeTurn = 0;

	function cut(frameBytes: number): Outgoing | null {
		const priority = lanes.findIndex(({ packets }) => packets.length > 0);
		const lane = lanes[priority];
		const packet = lane?.packets[0];
		if (!lane || !packet) return null;
		const end = packet.cut + frameBytes - HEADER_BYTES;
		const bytes = packet.bytes.subarray(packet.cut, end);
		const last = end >= packet.bytes.length;
		packet.cut = end;
		lane.queuedBytes -= bytes.length;
		const frame = encodeFrame({
			kind: "data",
			sequence: base + flights.length,
			piece: { lane: priority, last, bytes },
		});
		flights.push({ frame, turn: ++turns, state: "sent" });
		return { frame, settle: last ? lane.packets.shift()?.settle : undefined };
	}

	return {
		queue(bytes, priority) {
			const lane = lanes[priority];
			const fits =
				lane &&
				bytes.length > 0 &&
				bytes.length <= MAX_PACKET_BYTES &&
				lane.packets.length < MAX_QUEUED_PACKETS &&
				lane.queuedBytes + bytes.length <= MAX_QUEUED_BYTES;
			if (!fits) return Promise.resolve(false);
			lane.queuedBytes += bytes.length;
			return new Promise((settle) => {
				lane.packets.push({ bytes, cut: 0, settle });
			});
		},
		next(frameBytes) {
			const lost = flights.find(({ state }) => state === "lost");
			if (!lost) return flights.length < WINDOW ? cut(frameBytes) : null;
			lost.state = "sent";
			lost.turn = ++turns;
			return { frame: lost.frame };
		},
		probed() {
			probeTurn = ++turns;
		},
		acknowledge({ sequence, held, answers }) {
			const passed = distance(base, sequence);
			if (passed > flights.length) return false;
			base += passed;
			let newest = 0;
			const arrived = flights.splice(0, passed);
			for (const flight of [...arrived, ...held.map((at) => flights[at])]) {
				if (!flight || flight.state === "held") continue;
				flight.state = "held";
				newest = Math.max(newest, flight.turn);
			}
			// A radio keeps frames in order, so one that was overtaken is lost.
			const overtaken = answers ? Math.max(newest, probeTurn) : newest;
			for (const flight of flights)
				if (flight.state === "sent" && flight.turn < overtaken)
					flight.state = "lost";
			return newest > 0 || passed > 0;
		},
		awaitsAck: () => flights.length > 0,
		abandon() {
			flights.length = 0;
			for (const { packets } of lanes)
				for (const { settle } of packets.splice(0)) settle(false);
		},
	};
}
