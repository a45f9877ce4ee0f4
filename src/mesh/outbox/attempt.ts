import { backOff } from "@/src/lib/back-off";
import { isBulk } from "@/src/protocol/wire/packet";
import type { OutboxRow } from "@/src/stores/mesh/outbox";
import { findHead } from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import { directLinks } from "../addressing";
import { BUNDLES, RETRY, receiptPatience } from "../limits";
import type { Relay } from "../relay";
import { audienceOf, bundleOfRow, sendingKeyOf } from "./audience";
import { dropCopy, launchCopy } from "./copies";
import type { Direct } from "./direct";

interface Outcome {
	/** Null rests the row until a link or a key comes. */
	dueAt: number | null;
	/** Whether this counted as a try. */
	tried?: true;
}

const REST: Outcome = { dueAt: null };

function retryLater({ lifetime }: Relay, row: OutboxRow): Outcome {
	return {
		dueAt: lifetime.now() + backOff(row.attempts + 1, RETRY),
		tried: true,
	};
}

/**
 * Reconciliation recovers lost packets and receipts, so a second copy is only for
 * one that was refused or spoiled. Receipts for other packets make that likely.
 */
function nextCopyAt(row: OutboxRow, heardAt = -1): number {
	// Media costs every carrier too much to be sealed again on the off chance.
	const blindly =
		row.priority >= Priority.media
			? row.expiresAt
			: row.copiedAt + RETRY.copyLasts;
	if (heardAt < row.copiedAt) return blindly;
	const earliest =
		row.copiedAt + backOff(row.copies, { ...RETRY, longest: RETRY.copyLasts });
	const quiet = heardAt + receiptPatience(row.bytes);
	return Math.min(blindly, Math.max(earliest, quiet));
}

async function throughRelays(
	relay: Relay,
	tx: Transaction,
	row: OutboxRow,
): Promise<Outcome> {
	const { forwarding, lifetime, neighbourhood, rotation, routes } = relay;
	const now = lifetime.now();
	const key = sendingKeyOf(relay, row);
	const pairKey = key?.shared ? undefined : key;
	const route = pairKey && routes.to(pairKey.channel);
	const via = pairKey && neighbourhood.link(row.via);
	const way = route ?? (via && { link: via, path: [] });

	if (row.copyId) {
		if (forwarding.isRouted(row.copyId)) return { dueAt: now + RETRY.first };
		const current = row.copiedAt >= rotation.period().startedAt;
		// A tag that no other phone carries must not outlive the rotation.
		const outdated =
			key && (key.id !== row.copyKey || !(current || row.relayed));
		const copyAt = row.confirm
			? nextCopyAt(row, route?.heardAt)
			: row.expiresAt;
		if (!outdated && now < copyAt) {
			if (row.relayed && !current) return { dueAt: copyAt };
			const offer = { id: row.copyId, hops: 0 };
			tx.afterCommit(() => forwarding.offer(offer));
			const dueAt = Math.min(copyAt, now + backOff(row.attempts + 1, RETRY));
			return { dueAt, tried: true };
		}
	} else if (pairKey && !way && row.attempts === 0) {
		const media = row.priority >= Priority.media && isBulk(row.bytes);
		if (media) return { dueAt: now + RETRY.scouting, tried: true };
	}
	await launchCopy(relay, tx, row, way);
	return retryLater(relay, row);
}

/**
 * Keeps a bundle's piece for those who draw it, and then offers it to carriers for those
 * who have not. Null for any other row, and once this one is on offer.
 */
async function keepForDrawing(
	relay: Relay,
	tx: Transaction,
	row: OutboxRow,
): Promise<Outcome | null> {
	const { flows, forwarding, lifetime, neighbourhood } = relay;
	const bundle = bundleOfRow(row);
	if (!bundle || !sendingKeyOf(relay, row)) return null;
	const { drawn, undrawn } = BUNDLES.carriersAfter;
	const held = row.copyId && (await findHead(tx, row.copyId));
	if (!held) {
		if (neighbourhood.links().length === 0) return REST;
		await launchCopy(relay, tx, row, "kept");
		return { dueAt: lifetime.now() + undrawn };
	}
	if (held.spread) return null;
	const dueAt =
		row.copiedAt + (row.relayed || flows.has(bundle.name) ? drawn : undrawn);
	if (lifetime.now() < dueAt) return { dueAt };
	await forwarding.spread(tx, held);
	return retryLater(relay, row);
}

/** Does whatever would now bring an outbox row nearer to its audience. */
export async function attempt(
	relay: Relay,
	direct: Direct,
	tx: Transaction,
	row: OutboxRow,
): Promise<Outcome> {
	const { keyIndex, lifetime, neighbourhood } = relay;
	const now = lifetime.now();
	if (row.copyKey !== null && !keyIndex.byId(row.copyKey)) {
		await dropCopy(relay, tx, row);
		return { dueAt: 0 };
	}
	if (row.expiresAt <= now) return REST;
	const kept = await keepForDrawing(relay, tx, row);
	if (kept) return kept;
	const idle =
		(row.relayed && !row.confirm) ||
		(row.channel !== null && !sendingKeyOf(relay, row)) ||
		neighbourhood.links().length === 0;
	if (idle) return REST;

	const links = directLinks(relay, audienceOf(row), row.relay === 1);
	const handOver = (): void =>
		tx.afterCommit(() => {
			for (const link of links) direct.handOver(row, link);
		});
	if (!row.relay) {
		handOver();
		return row.confirm && links.length > 0 ? retryLater(relay, row) : REST;
	}
	if (direct.isUnderWay(row.id)) return { dueAt: now + RETRY.first };
	if (links.length === 0) return throughRelays(relay, tx, row);

	// The recipient's own link first. If that stays silent, it and the relays take turns.
	if (row.attempts % 2 === 0) handOver();
	else await throughRelays(relay, tx, row);
	return retryLater(relay, row);
}
