import { SECOND } from "@/src/lib/durations";
import type { Clock, Platform } from "@/src/platform/types";
import { ACK, WINDOW_BYTES } from "./connection";
import { openFastLink } from "./fast-link";
import type { Network, WifiTransport } from "./types";

/** Both phones can work out each record's length, so no length is read from the network. */
const RECORD_BYTES = 65_536;
const LINGER = 2 * SECOND;
const LONGEST_STRETCH_MS = 8;

/** Pauses now and then so that the screen can draw. A phone's file calls are synchronous, so sending a megabyte would otherwise freeze it. */
function breather(clock: Clock): () => Promise<void> {
	let since = clock.monotonic();
	return async () => {
		if (clock.monotonic() - since < LONGEST_STRETCH_MS) return;
		await clock.breathe();
		since = clock.monotonic();
	};
}

export function createWifiTransport(
	network: Network,
	{ files, clock }: Pick<Platform, "files" | "clock">,
): WifiTransport {
	return {
		wifi: {
			needs: network.needs,
			survey: network.survey,
			open: () => openFastLink(network, clock),
		},
		async sendFile(connection, { name, sizeBytes, onProgress }, offset) {
			const breathe = breather(clock);
			let sent = offset;
			let written = offset;
			while (written < sizeBytes) {
				if (sent < sizeBytes && sent - written < WINDOW_BYTES) {
					const length = Math.min(RECORD_BYTES, sizeBytes - sent);
					connection.send(await files.read(name, sent, length));
					sent += length;
					await breathe();
				} else {
					await connection.receive(ACK.length);
					written = Math.min(written + RECORD_BYTES, sizeBytes);
					onProgress(written);
				}
			}
			connection.close();
		},
		async receiveFile(connection, { name, sizeBytes, onProgress }, offset) {
			const breathe = breather(clock);
			for (let written = offset; written < sizeBytes; ) {
				const record = await connection.receive(
					Math.min(RECORD_BYTES, sizeBytes - written),
				);
				try {
					await files.write(name, written, record);
				} catch {
					return false;
				}
				written += record.length;
				connection.send(ACK);
				onProgress(written);
				await breathe();
			}
			// Android drops unsent writes on closing, so the sender hangs up first.
			await connection.receive(ACK.length, LINGER).catch(() => {});
			return true;
		},
	};
}
