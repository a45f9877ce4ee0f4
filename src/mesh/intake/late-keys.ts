import { createJob } from "@/src/lib/scheduler";
import { keysFitting, tagOf } from "@/src/protocol/wire/channel-packet";
import { handlingOf, type PacketId } from "@/src/protocol/wire/packet";
import { headsBefore } from "@/src/stores/mesh/relay-packets";
import {
	forgetTried,
	markTried,
	triedKeys,
} from "@/src/stores/mesh/tried-keys";
import type { Transaction } from "@/src/stores/transaction";
import { LATE_KEYS } from "../limits";
import type { Relay } from "../relay";
import type { ChannelKey } from "../types";
import { reopen } from "./reopening";

/** Opens the carried packets that came before their key did. */
export function watchForLateKeys(relay: Relay): void {
	const { crypto, keyIndex, scope, storage } = relay;

	async function untried(tx: Transaction): Promise<ChannelKey[]> {
		const tried = await triedKeys(tx);
		const gone = [...tried].filter((id) => !keyIndex.byId(id));
		if (gone.length > 0) await forgetTried(tx, gone);
		return keyIndex.all().filter((key) => !tried.has(key.id));
	}

	/** Oldest first. */
	async function carriedUnder(keys: ChannelKey[]): Promise<PacketId[]> {
		const { checks, leastPackets, checksAStep } = LATE_KEYS;
		const depth = Math.max(leastPackets, checks / keys.length);
		const step = Math.ceil(checksAStep / keys.length);
		const found: PacketId[] = [];
		let before = Number.MAX_SAFE_INTEGER;
		for (let seen = 0; seen < depth && scope.open; seen += step) {
			const heads = await storage.transact((db) =>
				headsBefore(db, before, step),
			);
			for (const { id, seq, head } of heads) {
				before = seq;
				if (handlingOf(head).kind !== "channel") continue;
				if (keysFitting(crypto, tagOf(head), keys).length > 0) found.push(id);
			}
			if (heads.length < step) break;
		}
		return found.reverse();
	}

	// Keys count as tried only at the end, so a kill or a failure repeats the search.
	const tryKeys = createJob(relay, "trying new keys", async () => {
		const keys = await storage.transact(untried);
		if (keys.length === 0) return null;
		const failures: unknown[] = [];
		for (const id of await carriedUnder(keys))
			await storage
				.transact((tx) => reopen(relay, tx, id))
				.catch((error) => failures.push(error));
		if (failures.length > 0) throw failures[0];
		const ids = keys.map((key) => key.id);
		await storage.transact(async (tx) => scope.open && markTried(tx, ids));
		return null;
	});

	keyIndex.onChange(() => tryKeys());
	tryKeys();
}
