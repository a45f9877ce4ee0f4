import { concatBytes } from "@noble/ciphers/utils.js";
import { SECOND } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";
import { MAC_BYTES } from "@/src/protocol/crypto";
import { SALT_BYTES, type StreamCipher } from "@/src/protocol/wifi-cipher";
import type { Closable, Connection, Socket } from "./types";

/** The most that a sender may have unacknowledged. */
export const WINDOW_BYTES = 2 ** 20;
/** The first one on a connection is the greeting, and later ones acknowledge data. */
export const ACK = Uint8Array.of(1);
const SILENCE = 15 * SECOND;

interface Inbox extends Closable {
	/** Waits for the next `length` bytes. The result is valid only until the next call. */
	take(length: number, patienceMs?: number): Promise<Uint8Array>;
}

function openInbox(socket: Socket, timers: Timers): Inbox {
	const parts: Uint8Array[] = [];
	let held = 0;
	let closed = false;
	let taken = new Uint8Array();
	let onChange = (): void => {};

	function close(): void {
		if (closed) return;
		closed = true;
		parts.length = 0;
		socket.close();
		onChange();
	}

	function arrival(length: number, patienceMs: number): Promise<void> {
		const cancel = timers.after(patienceMs, close);
		return new Promise<void>((resolve) => {
			onChange = () => void ((closed || held >= length) && resolve());
		}).finally(cancel);
	}

	socket.read((bytes) => {
		held += bytes.length;
		if (closed || held > 2 * WINDOW_BYTES) return close();
		parts.push(bytes);
		onChange();
	}, close);

	return {
		close,
		async take(length, patienceMs = SILENCE) {
			if (!closed && held < length) await arrival(length, patienceMs);
			if (taken.length !== length) taken = new Uint8Array(length);
			for (let filled = 0; filled < length; ) {
				const part = parts.shift();
				if (!part) throw new Error("The connection is closed");
				const used = Math.min(part.length, length - filled);
				taken.set(part.subarray(0, used), filled);
				if (used < part.length) parts.unshift(part.subarray(used));
				filled += used;
			}
			held -= length;
			return taken;
		},
	};
}

/** The dialler greets first, so a caller without the key is sent nothing. */
export function greet(
	socket: Socket,
	cipher: StreamCipher,
	timers: Timers,
	end: "listener" | "dialler",
): Closable & { proved: Promise<Connection> } {
	const { take, close } = openInbox(socket, timers);
	const sayHello = (): void =>
		socket.write(concatBytes(cipher.salt, cipher.seal(ACK)));

	async function prove(): Promise<Connection> {
		if (end === "dialler") sayHello();
		const theirSalt = (await take(SALT_BYTES)).slice();
		const connection: Connection = {
			close,
			send: (record) => socket.write(cipher.seal(record)),
			async receive(length, patienceMs) {
				const record = cipher.open(
					await take(length + MAC_BYTES, patienceMs),
					theirSalt,
				);
				if (record) return record;
				close();
				throw new Error("A record was forged");
			},
		};
		await connection.receive(ACK.length);
		if (end === "listener") sayHello();
		return connection;
	}

	return { close, proved: prove() };
}
