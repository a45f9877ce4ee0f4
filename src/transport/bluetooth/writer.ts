import { base64 } from "@scure/base";
import { SECOND } from "@/src/lib/durations";
import { INBOX, SERVICE } from "./gatt";
import type { BluetoothHost, Central, Connection } from "./types";

const STUCK_AFTER = SECOND;
/** Writes with response are far slower, so the quick kind is tried again after this many. */
const SLOW_WRITES = 256;

/**
 * Writes to a phone that was dialled. An iPhone's write without response waits
 * for a ready signal that may never come, and then goes with response instead.
 */
export function createWriter(
	central: Central,
	{ os, clock }: BluetoothHost,
	address: string,
): Connection["write"] {
	const target = [address, SERVICE, INBOX] as const;
	let slowWritesLeft = 0;
	let writes = 0;

	function writeQuickly(value: string, transaction?: string): Promise<unknown> {
		return central.writeCharacteristicWithoutResponseForDevice(
			...target,
			value,
			transaction,
		);
	}

	function writeSlowly(value: string): Promise<unknown> {
		slowWritesLeft--;
		return central.writeCharacteristicWithResponseForDevice(...target, value);
	}

	function writeWithFallback(value: string): Promise<unknown> {
		const transaction = `write ${++writes} to ${address}`;
		return new Promise((resolve, reject) => {
			const cancel = clock.after(STUCK_AFTER, () => {
				central.cancelTransaction(transaction).catch(() => {});
				slowWritesLeft = SLOW_WRITES;
				resolve(writeSlowly(value));
			});
			writeQuickly(value, transaction).finally(cancel).then(resolve, reject);
		});
	}

	return (frame) => {
		const value = base64.encode(frame);
		if (os === "android") return writeQuickly(value);
		return slowWritesLeft > 0 ? writeSlowly(value) : writeWithFallback(value);
	};
}
