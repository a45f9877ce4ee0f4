import { equalBytes } from "@noble/ciphers/utils.js";
import { bundleField } from "@/src/protocol/wire/bundles";
import type { Receipt } from "@/src/protocol/wire/messages";
import type { PacketId } from "@/src/protocol/wire/packet";
import { editionField } from "@/src/protocol/wire/public-packet";
import {
	type AwaitedReceipt,
	awaitedAmong,
	findAwaited,
	stopAwaiting,
} from "@/src/stores/mesh/awaited-receipts";
import {
	addToOutbox,
	expiredRows,
	hastenChannel,
	markRelayed,
	type OutboxRow,
	outboxRows,
	removeFromOutbox,
} from "@/src/stores/mesh/outbox";
import { findHead } from "@/src/stores/mesh/relay-packets";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { sendingKey } from "../addressing";
import { BATCH, RETRY } from "../limits";
import type { Link } from "../links/link";
import type { Relay } from "../relay";
import type { Way } from "../relay/forwarding";
import type { Mesh, Progress } from "../types";
import { hideAuthorship } from "./authorship";
import { dropCopy, endSharedCopy } from "./copies";
import { startDispatch } from "./dispatch";

/** This phone's own stored packets, from their writing to their end. */
export interface Outbox extends Pick<Mesh, "send" | "cancel" | "finish"> {
	/** Another phone holds this packet. */
	taken(tx: Transaction, id: PacketId): Promise<void>;
	receipt(tx: Transaction, way: Way, receipt: Receipt): Promise<void>;
	owed(tx: Transaction, stubs: string[]): Promise<void>;
	/** Whether the link is already being handed what this copy holds. */
	goesDirectly(db: Reader, copyId: PacketId, link: Link): Promise<boolean>;
	/** Ends some of the rows whose lifetime is over. */
	expire(tx: Transaction): Promise<void>;
}

export function createOutbox(relay: Relay): Outbox {
	const { lifetime, tombstones } = relay;
	const { dispatch, direct } = startDispatch(relay);
	hideAuthorship(relay);

	async function report(
		tx: Transaction,
		ref: string | null,
		progress: Progress,
	): Promise<void> {
		if (ref !== null) await relay.progress(tx, ref, progress);
	}

	async function withdraw(tx: Transaction, row: OutboxRow): Promise<void> {
		await dropCopy(relay, tx, row);
		await removeFromOutbox(tx, row.id);
	}

	function closeAccount(
		tx: Transaction,
		rowId: number,
	): Promise<AwaitedReceipt[]> {
		tx.afterCommit(() => direct.forget(rowId));
		return stopAwaiting(tx, rowId);
	}

	async function conclude(
		tx: Transaction,
		{ id, outboxId, ref }: AwaitedReceipt,
		way?: Way,
	): Promise<void> {
		await removeFromOutbox(tx, outboxId);
		// The author knows every copy's receipt, so relays can drop the others too.
		for (const copy of await closeAccount(tx, outboxId)) {
			const held = await findHead(tx, copy.id);
			const from = copy.id === id ? way : undefined;
			if (held) await tombstones.end(tx, held, { ...copy, from });
			else await tombstones.remember(tx, copy);
		}
		await report(tx, ref, "delivered");
	}

	return {
		async send(
			tx,
			{ audience, ref = null, worth = null, bundle, edition, ...sending },
		) {
			for (const old of ref === null ? [] : await outboxRows(tx, "ref", ref)) {
				if (bundle && old.bundle) return;
				await withdraw(tx, old);
				// Its receipt would say nothing about the new one.
				await closeAccount(tx, old.id);
			}
			const expiresAt = lifetime.now() + sending.lifetime;
			const channel = audience.kind === "channel" ? audience.channel : null;
			const key = sendingKey(relay, audience);
			await addToOutbox(tx, {
				...sending,
				ref,
				worth,
				bundle: bundle ? bundleField(bundle) : null,
				edition: edition ? editionField(relay.crypto, edition) : null,
				expiresAt,
				channel,
				pinnedKey: key?.shared ? key.id : null,
				publicKey: audience.kind === "sealed" ? audience.publicKey : null,
				via: audience.kind === "public" ? null : (audience.via ?? null),
				confirm: sending.confirm && audience.kind === "channel",
			});
			tx.afterCommit(() => {
				dispatch();
				relay.sweep(expiresAt);
			});
		},

		async cancel(tx, which) {
			const rows = await ("ref" in which
				? outboxRows(tx, "ref", which.ref)
				: outboxRows(tx, "channel", which.channel));
			for (const row of rows) await withdraw(tx, row);
			return rows.flatMap((row) => row.ref ?? []);
		},

		async finish(tx, ref) {
			for (const row of await outboxRows(tx, "ref", ref)) {
				await (row.pinnedKey === null ? dropCopy : endSharedCopy)(
					relay,
					tx,
					row,
				);
				await removeFromOutbox(tx, row.id);
			}
		},

		async taken(tx, id) {
			const [row] = await outboxRows(tx, "copy_id", id);
			if (!row || row.relayed) return;
			await markRelayed(tx, row.id);
			await report(tx, row.ref, "relayed");
		},

		async receipt(tx, way, { id, secret }) {
			const handed = direct.awaited(id);
			const awaited = handed ?? (await findAwaited(tx, id));
			if (!awaited || !equalBytes(awaited.secret, secret)) return;
			await conclude(tx, awaited, way);
			if (handed) return;
			relay.routes.confirm(awaited.channel, way);
			const soon = lifetime.now() + RETRY.first;
			if (await hastenChannel(tx, awaited.channel, soon))
				tx.afterCommit(() => dispatch());
		},

		async owed(tx, stubs) {
			for (const awaited of await awaitedAmong(tx, stubs))
				await conclude(tx, awaited);
		},

		async goesDirectly(db, copyId, link) {
			const [row] = await outboxRows(db, "copy_id", copyId);
			return row !== undefined && direct.isUnderWay(row.id, link);
		},

		async expire(tx) {
			for (const row of await expiredRows(tx, lifetime.now(), BATCH.expiries)) {
				await withdraw(tx, row);
				if (row.confirm || !row.relayed) await report(tx, row.ref, "expired");
			}
		},
	};
}
