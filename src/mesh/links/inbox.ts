import { logFor } from "@/src/logger";
import { tagOf } from "@/src/protocol/wire/channel-packet";
import { decodeMessage, type LinkMessage } from "@/src/protocol/wire/messages";
import { handlingOf } from "@/src/protocol/wire/packet";
import type { Transaction } from "@/src/stores/transaction";
import { pause } from "@/src/timing";
import { Allowance } from "../allowance";
import type { Context } from "../context";
import { INBOX } from "../limits";
import type { Link } from "./link";

const log = logFor("mesh");
const COSTS: Partial<Record<LinkMessage["type"], number>> = INBOX.costs;

/**
 * Reads one link's messages in order, in short transactions, so that links take
 * turns. A link that runs far ahead of its allowance is dropped.
 */
export function createInbox(
	{ clock, keyring, scope, storage }: Context,
	link: Link,
	handle: (tx: Transaction, message: LinkMessage) => Promise<void>,
): (bytes: Uint8Array) => void {
	const work = new Allowance(clock, INBOX.work);
	const waiting: Uint8Array[] = [];
	let waitingBytes = 0;

	function finishFirst(): void {
		waitingBytes -= waiting.shift()?.length ?? 0;
	}

	/** Such a packet reaches no handler, so nothing after it depends on its commit. */
	function isStrangers(message: LinkMessage): boolean {
		if (message.type !== "packet") return false;
		const { content } = message.packet;
		const { kind, store } = handlingOf(content);
		return (
			kind === "channel" &&
			store &&
			keyring.fitting(tagOf(content)).length === 0
		);
	}

	async function handleRun(
		tx: Transaction,
		message: LinkMessage,
		room: number,
	): Promise<void> {
		await handle(tx, message);
		const next =
			room > 1 &&
			waiting[1] &&
			isStrangers(message) &&
			decodeMessage(waiting[1]);
		if (!next || !isStrangers(next) || !work.take(1)) return;
		finishFirst();
		await handleRun(tx, next, room - 1);
	}

	async function read(bytes: Uint8Array): Promise<void> {
		const message = decodeMessage(bytes);
		if (!message) return;
		const cost = COSTS[message.type] ?? 1;
		while (!work.take(cost)) {
			if (!link.open) return;
			await pause(scope, work.wait(cost));
		}
		try {
			await storage.transact(
				async (tx) =>
					scope.open && handleRun(tx, message, INBOX.carriedTogether),
			);
		} catch (error) {
			if (scope.open) log.failure("reading a message", error);
			link.missed.emit();
		}
	}

	async function drain(): Promise<void> {
		for (let bytes = waiting[0]; bytes; bytes = waiting[0]) {
			await read(bytes);
			finishFirst();
		}
	}

	return (bytes) => {
		waitingBytes += bytes.length;
		if (waiting.length >= INBOX.messages || waitingBytes > INBOX.bytes)
			link.close();
		else if (waiting.push(bytes) === 1) void drain();
	};
}
