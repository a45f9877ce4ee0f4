import assert from "node:assert/strict";
import { concatBytes } from "@noble/ciphers/utils.js";
import { createEmitter } from "@/src/lib/watchable";
import { createTimeline } from "@/src/platform/node/timeline";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { createStreamCipher } from "@/src/protocol/wifi-cipher";
import {
	encodeFrame,
	MIN_FRAME_BYTES,
	WINDOW,
} from "@/src/transport/framing/frames";
import { type Link, openLink } from "@/src/transport/framing/link";
import { MAX_PACKET_BYTES, Priority } from "@/src/transport/types";
import { ACK, greet } from "@/src/transport/wifi/connection";
import { mutateBytes } from "./mutation";
import type { Round, Targets } from "./types";

/** The two readers that keep state between inputs: a framed link and a Wi-Fi connection. */
export function streamTargets({ user, random }: Round): Targets {
	const { pick, between } = random;
	const { crypto } = user.phone;
	const timers = createTimeline();
	let link: Link | null = null;
	let sequence = 0;

	const wire = {
		frameBytes: () => MIN_FRAME_BYTES,
		write: async () => {},
		closed() {
			link = null;
			sequence = 0;
		},
	};

	return {
		async "frame on a link"() {
			link ??= openLink(wire, timers, (packet) =>
				assert(packet.length <= MAX_PACKET_BYTES),
			);
			if (between(0, 9) === 0)
				void link.send(new Uint8Array(between(1, 300)), Priority.text);
			const frame = encodeFrame(
				between(0, 2)
					? {
							kind: "data",
							sequence: Math.max(
								0,
								Math.floor(sequence++ / 3) + between(-2, 2),
							),
							piece: {
								lane: between(0, 3),
								last: between(0, 40) === 0,
								bytes: new Uint8Array(pick([1, 510])),
							},
						}
					: {
							kind: "ack",
							answers: pick([true, false]),
							sequence: between(0, sequence),
							held: [between(0, WINDOW - 1)],
						},
			);
			link.receive(between(0, 3) ? frame : mutateBytes(random, frame));
			await timers.run(pick([0, 0, 10, 500]));
			return link !== null;
		},

		async "Wi-Fi stream"() {
			const key = random.bytes(KEY_BYTES);
			const record = random.bytes(between(1, 40));
			const { salt, seal } = createStreamCipher(crypto, key, "dialler");
			const stream = mutateBytes(
				random,
				concatBytes(salt, seal(ACK), seal(record), seal(record)),
			);
			const data = createEmitter<[Uint8Array]>();
			const { proved, close } = greet(
				{ read: data.on, write() {}, close() {} },
				createStreamCipher(crypto, key, "listener"),
				timers,
				"listener",
			);
			const reading = proved
				.then((connection) => connection.receive(record.length))
				.catch((error) => assert.match(error.message, /is closed|was forged/));
			const cut = between(0, stream.length);
			for (const part of [stream.subarray(0, cut), stream.subarray(cut)]) {
				data.emit(part);
				await timers.run(0);
			}
			close();
			const read = await reading;
			if (read) assert.deepEqual([...read], [...record]);
			return Boolean(read);
		},
	};
}
