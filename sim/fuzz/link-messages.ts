import { bytesToHex } from "@noble/ciphers/utils.js";
import { valuesOn } from "@/sim/inspection";
import { RECEIPT_SECRET_BYTES } from "@/src/protocol/wire/channel-packet";
import {
	encodeMessage,
	type LinkMessage,
	MAX_ENTRIES,
	MAX_RANGES,
	STUB_BYTES,
} from "@/src/protocol/wire/messages";
import {
	MAX_HOPS,
	MAX_LIFETIME,
	PACKET_ID_BYTES,
	type Packet,
} from "@/src/protocol/wire/packet";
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
	const prefix = (): string => id().slice(0, between(0, MAX_PREFIX_DIGITS - 1));
	const sum = (): number => pick([0, 1, SUM_MODULUS - 1]);
	const packet = (): Packet => ({
		content: contentOf(),
		hops: hops(),
		remaining: pick([1, 5000, MAX_LIFETIME]),
	});

	const makers: {
		[Type in Exclude<
			LinkMessage["type"],
			"hello" | "presence" | "proofs"
		>]: () => LinkMessage & { type: Type };
	} = {
		offer: () => ({
			type: "offer",
			offers: some(MAX_ENTRIES, () => ({ id: id(), hops: hops() })),
		}),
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
			path: [between(0, 8)],
			packet: { ...packet(), hops: 0 },
		}),
		packet: () => ({ type: "packet", packet: packet() }),
	};
	const weighted = [...Object.values(makers), makers.packet, makers.packet];
	return () =>
		between(0, 9) ? encodeMessage(pick(weighted)()) : pick(greeting);
}
