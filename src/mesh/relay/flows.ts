import { BoundedMap } from "@/src/lib/bounded-map";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import type { BundleName, BundlePlace } from "@/src/protocol/wire/bundles";
import { MAX_HOPS } from "@/src/protocol/wire/packet";
import { type PieceSet, withPiece } from "@/src/rules/transfers";
import { heldPieces } from "@/src/stores/mesh/pieces";
import { findPacket } from "@/src/stores/mesh/relay-packets";
import type { Context } from "../context";
import { BUNDLES } from "../limits";
import { type Link, perLink } from "../links/link";
import type { Neighbourhood } from "../links/neighbourhood";
import type { SendQueue } from "../links/send-queue";

const EVERY_PIECE: PieceSet = ~0;

/** What this phone and one neighbour have drawn from each other, and not yet had. */
interface Account {
	owed: PieceSet;
	/** The next of those has its place in the send queue. */
	queued: boolean;
	coming: PieceSet;
}

/** One bundle's way through this phone. */
interface Flow {
	accountWith(link: Link): Account;
	/** When a piece was last drawn or came. */
	movedAt: number;
	/** The fewest hops by which its pieces are known to reach this phone. */
	hops: number;
	/** Its pieces stay for their whole lifetime. */
	kept: boolean;
}

/** Passes the pieces of bundles on to the neighbours that drew them, as they come. */
export interface Flows {
	/** A neighbour has drawn these. */
	owe(link: Link, name: BundleName, pieces: PieceSet): void;
	/** This phone has drawn these, or none, from a neighbour by which they have so many hops. */
	expect(link: Link, name: BundleName, pieces: PieceSet, hops: number): void;
	coming(name: BundleName): PieceSet;
	/** Those of a piece at this phone, given its own. */
	fewestHops(name: BundleName, hops?: number): number;
	arrived(place: BundlePlace): void;
	/** These will not come from that neighbour. */
	lose(link: Link, name: BundleName, pieces: PieceSet): void;
	/** Whether any of its pieces have lately been drawn from or through this phone. */
	has(name: BundleName): boolean;
	keep(name: BundleName): void;
	isKept(name: BundleName): boolean;
	onArrived(listener: (place: BundlePlace) => void): Unsubscribe;
	onLost(listener: (name: BundleName) => void): Unsubscribe;
}

export function createFlows(
	{ chance, lifetime }: Context,
	neighbourhood: Neighbourhood,
	sendQueue: SendQueue,
): Flows {
	const flows = new BoundedMap<BundleName, Flow>(BUNDLES.flowsRemembered);
	const arrivals = createEmitter<[BundlePlace]>();
	const losses = createEmitter<[BundleName]>();

	function flowOf(name: BundleName): Flow {
		const flow = flows.get(name) ?? {
			accountWith: perLink(
				(): Account => ({ owed: 0, queued: false, coming: 0 }),
			),
			movedAt: lifetime.now(),
			hops: MAX_HOPS,
			kept: chance() < BUNDLES.volunteers,
		};
		flows.set(name, flow);
		return flow;
	}

	// One piece at a time, so that the files on a link take turns.
	function repay(link: Link, name: BundleName, flow: Flow): void {
		const account = flow.accountWith(link);
		if (account.queued || account.owed === 0) return;
		account.queued = sendQueue.serve(link, "drawn", async (db) => {
			account.queued = false;
			const [piece] = await heldPieces(db, name, account.owed);
			const packet = piece && (await findPacket(db, piece.id));
			if (!packet) return undefined;
			account.owed &= ~withPiece(0, piece.index);
			sendQueue.forget(link, piece.id);
			repay(link, name, flow);
			const hops = Math.min(packet.hops, flow.hops);
			return hops < MAX_HOPS ? { ...packet, hops } : undefined;
		});
	}

	const coming: Flows["coming"] = (name) => {
		const flow = flows.get(name);
		if (!flow) return 0;
		const accounts = neighbourhood.links().map(flow.accountWith);
		if (lifetime.now() - flow.movedAt >= BUNDLES.patience)
			for (const account of accounts) account.coming = 0;
		return accounts.reduce((all, account) => all | account.coming, 0);
	};

	const lose: Flows["lose"] = (from, name, pieces) => {
		const flow = flows.get(name);
		const lost = pieces & (flow?.accountWith(from).coming ?? 0);
		if (!flow || lost === 0) return;
		flow.accountWith(from).coming &= ~lost;
		for (const link of neighbourhood.links()) {
			const account = flow.accountWith(link);
			if ((account.owed & lost) !== 0)
				void link.say({ type: "lost", name, pieces: account.owed & lost });
			account.owed &= ~lost;
		}
		losses.emit(name);
	};

	neighbourhood.onMet((link) =>
		link.onClose(() => {
			for (const name of flows.keys()) lose(link, name, EVERY_PIECE);
		}),
	);

	return {
		owe(link, name, pieces) {
			const flow = flowOf(name);
			flow.accountWith(link).owed |= pieces;
			repay(link, name, flow);
		},
		expect(link, name, pieces, hops) {
			const flow = flowOf(name);
			flow.hops = Math.min(flow.hops, hops);
			if (pieces === 0) return;
			flow.accountWith(link).coming |= pieces;
			flow.movedAt = lifetime.now();
		},
		coming,
		fewestHops: (name, hops = MAX_HOPS) =>
			Math.min(hops, flows.get(name)?.hops ?? hops),
		arrived(place) {
			const flow = flows.get(place.name);
			if (flow) {
				flow.movedAt = lifetime.now();
				for (const link of neighbourhood.links()) {
					flow.accountWith(link).coming &= ~withPiece(0, place.index);
					repay(link, place.name, flow);
				}
			}
			arrivals.emit(place);
		},
		lose,
		has: (name) => flows.get(name) !== undefined,
		keep(name) {
			flowOf(name).kept = true;
		},
		isKept: (name) => flows.get(name)?.kept ?? false,
		onArrived: arrivals.on,
		onLost: losses.on,
	};
}
