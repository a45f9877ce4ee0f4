import { bytesToHex } from "@noble/ciphers/utils.js";
import { BoundedMap } from "@/src/lib/bounded-map";
import { TokenBucket } from "@/src/lib/token-bucket";
import {
	type BundleMessage,
	type BundleName,
	QUERY_ID_BYTES,
} from "@/src/protocol/wire/bundles";
import { MAX_HOPS } from "@/src/protocol/wire/packet";
import type { PieceSet } from "@/src/rules/transfers";
import { heldPieces, setOf } from "@/src/stores/mesh/pieces";
import type { Reader } from "@/src/stores/transaction";
import { BUNDLES } from "../limits";
import { type Link, perLink } from "../links/link";
import type { Wanted } from "../types";
import type { Relay } from ".";

type Heard<Type> = (
	db: Reader,
	link: Link,
	message: BundleMessage & { type: Type },
) => Promise<void>;

/** What one query has left at this phone, for its answer and its draw to follow. */
interface Trail {
	name: BundleName;
	/** The neighbour that it came from, or what this phone itself still wants. */
	asker: Link | (() => PieceSet);
	/** Links from the phone that began it. */
	distance: number;
	answered: boolean;
	/** The neighbour whose answer came first, and the pieces' hops here by that way. */
	supplier?: { link: Link; hops: number };
}

/** Finds the nearest phone that has, or is about to have, some pieces, and draws them from there. */
export interface Queries {
	/** `wanted` is read again when an answer comes. */
	ask(wanted: Wanted, reach: number, links: Link[]): void;
	hear: Heard<BundleMessage["type"]>;
}

export function createQueries({
	clock,
	crypto,
	flows,
	neighbourhood,
}: Relay): Queries {
	const trails = new BoundedMap<string, Trail>(BUNDLES.queriesRemembered);
	const allowanceOf = perLink(() => new TokenBucket(clock, BUNDLES.allowance));

	/** The most hops that any of these pieces has here. `MAX_HOPS` if one is neither held nor coming. */
	async function hopsHere(
		db: Reader,
		name: BundleName,
		pieces: PieceSet,
	): Promise<number> {
		const held = await heldPieces(db, name, pieces);
		const rest = pieces & ~setOf(held);
		if ((rest & ~flows.coming(name)) !== 0) return MAX_HOPS;
		return rest === 0
			? flows.fewestHops(name, Math.max(...held.map(({ hops }) => hops)))
			: flows.fewestHops(name);
	}

	/** Draws those that are neither held nor coming. Returns them if the way is gone. */
	async function drawOn(
		db: Reader,
		id: string,
		{ name, supplier }: Trail,
		pieces: PieceSet,
	): Promise<PieceSet> {
		const held = setOf(await heldPieces(db, name, pieces));
		const lacking = pieces & ~held & ~flows.coming(name);
		if (!supplier?.link.open) return lacking;
		flows.expect(supplier.link, name, lacking, supplier.hops);
		if (lacking !== 0)
			void supplier.link.say({ type: "draw", id, pieces: lacking });
		return 0;
	}

	const takeQuery: Heard<"query"> = async (db, link, query) => {
		const { id, name, pieces, reach } = query;
		const distance = query.hops + 1;
		const known = trails.get(id);
		if (known && (known.answered || known.distance <= distance)) return;
		if (!allowanceOf(link).take()) return;
		const hops = await hopsHere(db, name, pieces);
		const answered = hops + distance <= MAX_HOPS;
		trails.set(id, { name, asker: link, distance, answered });
		if (answered) void link.say({ type: "found", id, hops });
		else if (distance < reach)
			for (const other of neighbourhood.links())
				if (other !== link) void other.say({ ...query, hops: distance });
	};

	const takeFound: Heard<"found"> = async (db, link, found) => {
		const { id } = found;
		const trail = trails.get(id);
		const hops = found.hops + 1;
		if (!trail || trail.answered || hops + trail.distance > MAX_HOPS) return;
		const { asker } = trail;
		if (asker === link) return;
		trail.answered = true;
		trail.supplier = { link, hops };
		if (typeof asker === "function") await drawOn(db, id, trail, asker());
		else void asker.say({ type: "found", id, hops });
	};

	const takeDraw: Heard<"draw"> = async (db, link, { id, pieces }) => {
		const trail = trails.get(id);
		if (!trail?.answered || trail.asker !== link) return;
		const { name } = trail;
		const lost = await drawOn(db, id, trail, pieces);
		flows.owe(link, name, pieces & ~lost);
		if (lost !== 0) void link.say({ type: "lost", name, pieces: lost });
	};

	return {
		ask(wanted, reach, links) {
			const { name } = wanted;
			const id = bytesToHex(crypto.random(QUERY_ID_BYTES));
			const pieces = wanted.pieces & ~flows.coming(name);
			const asker = (): PieceSet => pieces & wanted.pieces;
			trails.set(id, { name, asker, distance: 0, answered: false });
			for (const link of links)
				void link.say({ type: "query", id, name, pieces, hops: 0, reach });
		},
		async hear(db, link, message) {
			switch (message.type) {
				case "query":
					return takeQuery(db, link, message);
				case "found":
					return takeFound(db, link, message);
				case "draw":
					return takeDraw(db, link, message);
				case "lost":
					return flows.lose(link, message.name, message.pieces);
			}
		},
	};
}
