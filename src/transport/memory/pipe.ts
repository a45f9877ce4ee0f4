import { SECOND } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";
import { createEmitter } from "@/src/lib/watchable";
import type { Socket } from "@/src/transport/wifi/types";

const LATENCY_MS = 3;
const BYTES_PER_SECOND = 10_000_000;

export interface PipeEnd extends Socket {
	/** Delivers bytes from the other end. Null means that it has closed. */
	hear(bytes: Uint8Array | null): void;
}

/** One end of a simulated TCP connection. As on Android, closing it drops the writes not yet sent. */
export function createPipeEnd(timers: Timers, carry: PipeEnd["hear"]): PipeEnd {
	const data = createEmitter<[Uint8Array]>();
	const closing = createEmitter();
	const leaving: Uint8Array[] = [];
	let freeAt = 0;
	let closed = false;

	function close(): void {
		if (closed) return;
		closed = true;
		leaving.length = 0;
		closing.emit();
		timers.after(LATENCY_MS, () => carry(null));
	}

	return {
		close,
		hear: (bytes) => (bytes && !closed ? data.emit(bytes) : close()),
		read(onData, onClose) {
			data.on(onData);
			closing.on(onClose);
		},
		write(bytes) {
			if (closed) return;
			const now = timers.monotonic();
			freeAt =
				Math.max(now, freeAt) + (bytes.length / BYTES_PER_SECOND) * SECOND;
			// Queued, so that the bytes stay in order even if a browser fires the timers out of order.
			leaving.push(bytes);
			timers.after(freeAt - now + LATENCY_MS, () => {
				const next = leaving.shift();
				if (next) carry(next);
			});
		},
	};
}
