import { logFor } from "@/src/lib/logger";
import { pause } from "@/src/lib/timing";
import { TokenBucket } from "@/src/lib/token-bucket";
import { decodeMessage, type LinkMessage } from "@/src/protocol/wire/messages";
import type { Transaction } from "@/src/stores/transaction";
import type { Context } from "../context";
import { INBOX } from "../limits";
import type { Link } from "./link";

const log = logFor("mesh");
const COSTS: Partial<Record<LinkMessage["type"], number>> = INBOX.costs;

/**
 * Reads one link's messages in order, one transaction each, so that links take
 * turns. A link that runs far ahead of its allowance is dropped.
 */
export function createInbox(
	{ clock, scope, storage }: Context,
	link: Link,
	handle: (tx: Transaction, message: LinkMessage) => Promise<void>,
): (bytes: Uint8Array) => void {
	const work = new TokenBucket(clock, INBOX.work);
	const waiting: Uint8Array[] = [];
	let waitingBytes = 0;

	async function read(bytes: Uint8Array): Promise<void> {
		const message = decodeMessage(bytes);
		if (!message) return;
		const cost = COSTS[message.type] ?? 1;
		while (!work.take(cost)) {
			if (!link.open) return;
			await pause(scope, work.wait(cost));
		}
		try {
			await storage.transact(async (tx) => scope.open && handle(tx, message));
		} catch (error) {
			if (scope.open) log.failure("reading a message", error);
			link.missed.emit();
		}
	}

	async function drain(): Promise<void> {
		for (let bytes = waiting[0]; bytes; bytes = waiting[0]) {
			await read(bytes);
			waiting.shift();
			waitingBytes -= bytes.length;
		}
	}

	return (bytes) => {
		waitingBytes += bytes.length;
		if (waiting.length >= INBOX.messages || waitingBytes > INBOX.bytes)
			link.close();
		else if (waiting.push(bytes) === 1) void drain();
	};
}
