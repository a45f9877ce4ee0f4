import { createHash } from "node:crypto";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plusFromState } from "pure-rand/generator/xoroshiro128plus";

/** Seeded random numbers for simulations. They are predictable, so never use them for real keys. */
export interface Random {
	/** From 0 up to 1. */
	fraction(): number;
	/** A whole number; both ends included. */
	between(least: number, most: number): number;
	bytes(length: number): Uint8Array;
	pick<Item>(items: readonly Item[]): Item;
	shuffled<Item>(items: Iterable<Item>): Item[];
}

/** Each purpose gets its own sequence, so that drawing an extra number for one does not change the others. */
export function createRandom(seed: number, purpose: string): Random {
	const digest = createHash("sha256").update(`${seed}/${purpose}`).digest();
	const generator = xoroshiro128plusFromState(
		[0, 4, 8, 12].map((at) => digest.readInt32LE(at)),
	);
	const fraction = (): number => uniformFloat64(generator);
	return {
		fraction,
		between: (least, most) => uniformInt(generator, least, most),
		bytes: (length) =>
			new Uint8Array(length).map(() => generator.next() >>> 24),
		pick(items) {
			const item = items[Math.floor(fraction() * items.length)];
			if (item === undefined) throw new Error("Nothing to pick from");
			return item;
		},
		shuffled: (items) =>
			[...items]
				.map((item) => ({ item, rank: fraction() }))
				.sort((a, b) => a.rank - b.rank)
				.map(({ item }) => item),
	};
}
