import { bytesToHex } from "@noble/ciphers/utils.js";
import { valuesOn } from "@/sim/inspection";
import { BUNDLE_NAME_BYTES, QUERY_ID_BYTES } from "@/src/protocol/wire/bundles";
import { RECEIPT_SECRET_BYTES } from "@/src/protocol/wire/channel-packet";
import { MAX_CLAIMS, MAX_LABELS, startOf } from "@/src/protocol/wire/labels";
import {
	encodeMessage,
	type LinkMessage,
	MAX_ENTRIES,
	MAX_PAGES,
	MAX_RANGES,
	type Offer,
	STUB_BYTES,
} from "@/src/protocol/wire/messages";
import {
	MARK_BYTES,
	MAX_HOPS,
	MAX_LIFETIME,
	PACKET_ID_BYTES,
	type Packet,
} from "@/src/protocol/wire/packet";
import { MAX_ROUNDS } from "@/src/protocol/wire/path";
import {
	MAX_PREFIX_DIGITS,
	PARTS,
	SUM_MODULUS,
} from "@/src/protocol/wire/ranges";
import type { Round } from "./types";

/** Valid link messages of every type, half of them about packets that the user's phone knows. */
export function linkMessages(
	{ user, random }: Round,
	greeting: Uint8Array[],
	contentOf: () => Uint8Array,
): () => Uint8Array {
	const { pick, between, bytes } = random;
	const ids = valuesOn(
		user,
		"SELECT id FROM relay_packets UNION SELECT id FROM settled_packets UNION SELECT id FROM awaited_receipts",
	);
	const some = <Item>(most: number, item: () => Item): Item[] =>
		Array.from({ length: pick([1, 1, 2, 3, most]) }, item);
	const id = (): string =>
		pick([pick(ids), bytesToHex(bytes(PACKET_ID_BYTES))]);
	const hops = (): number => pick([0, between(0, MAX_HOPS - 1)]);
	const path = (): number[] =>
		Array.from({ length: hops() }, () => between(0, 8));
	const label = (): string => startOf(id()) + bytesToHex(bytes(MARK_BYTES));
	const round = (): number => between(0, MAX_ROUNDS - 1);
	const prefix = (): string => id().slice(0, between(0, MAX_PREFIX_DIGITS - 1));
	const sum = (): number => pick([0, 1, SUM_MODULUS - 1]);
	const offers = (): Offer[] =>
		some(MAX_ENTRIES, () => ({ id: id(), hops: hops() }));
	const bundles = valuesOn(
		user,
		"SELECT bundle FROM relay_packets WHERE bundle IS NOT NULL",
	);
	const name = (): string => pick([...bundles, "00".repeat(BUNDLE_NAME_BYTES)]);
	// So few, that answers and draws often follow a query.
	const queryId = (): string => `0${between(0, 7)}`.repeat(QUERY_ID_BYTES);
	const pieces = (): number => pick([1, 2 ** 31, 2 ** 32 - 1]);
	const packet = (): Packet => ({
		content: contentOf(),
		hops: hops(),
		remaining: pick([1, 5000, MAX_LIFETIME]),
	});

	const makers: {
		[Type in Exclude<
			LinkMessage["type"],
			"hello" | "presence" | "hints" | "proofs"
		>]: () => LinkMessage & { type: Type };
	} = {
		offer: () => ({ type: "offer", offers: offers() }),
		stock: () => ({ type: "stock", offers: offers() }),
		newest: () => ({
			type: "newest",
			grade: between(0, PARTS),
			page: pick([0, MAX_PAGES - 1]),
		}),
		browse: () => ({
			type: "browse",
			after: startOf(id()),
			count: pick([1, MAX_LABELS]),
		}),
		labels: () => ({
			type: "labels",
			labels: some(MAX_LABELS, label),
		}),
		claim: () => ({
			type: "claim",
			starts: some(MAX_CLAIMS, () => startOf(id())),
		}),
		query: () => ({
			type: "query",
			id: queryId(),
			name: name(),
			pieces: pieces(),
			hops: hops(),
			reach: MAX_HOPS,
		}),
		found: () => ({ type: "found", id: queryId(), hops: hops() }),
		draw: () => ({ type: "draw", id: queryId(), pieces: pieces() }),
		lost: () => ({ type: "lost", name: name(), pieces: pieces() }),
		want: () => ({ type: "want", ids: some(MAX_ENTRIES, id) }),
		gone: () => ({ type: "gone", ids: some(MAX_ENTRIES, id) }),
		taken: () => ({ type: "taken", ids: some(MAX_ENTRIES, id) }),
		receipt: () => ({
			type: "receipt",
			receipts: some(MAX_ENTRIES, () => ({
				id: id(),
				secret: bytes(RECEIPT_SECRET_BYTES),
				path: path(),
			})),
		}),
		owed: () => ({
			type: "owed",
			stubs: some(MAX_ENTRIES, () => bytesToHex(bytes(STUB_BYTES))),
		}),
		survey: () => ({
			type: "survey",
			ranges: some(MAX_RANGES, () => ({ prefix: prefix(), sum: sum() })),
		}),
		split: () => ({
			type: "split",
			splits: some(MAX_RANGES, () => ({
				prefix: prefix(),
				sums: Array.from({ length: PARTS }, sum),
			})),
		}),
		routed: () => ({
			type: "routed",
			path: path(),
			back: [],
			packet: { ...packet(), hops: 0 },
		}),
		pathRequest: () => ({
			type: "pathRequest",
			far: pick([true, false]),
			label: label(),
			round: round(),
			hops: hops(),
		}),
		pathReply: () => ({
			type: "pathReply",
			start: startOf(id()),
			round: round(),
			path: path(),
		}),
		pathBroken: () => ({ type: "pathBroken", id: id() }),
		packet: () => ({ type: "packet", packet: packet() }),
	};
	const weighted = [...Object.values(makers), makers.packet, makers.packet];
	return () =>
		between(0, 9) ? encodeMessage(pick(weighted)()) : pick(greeting);
}
