import type { Handset, World } from "@/sim/world";
import type { Random } from "@/src/platform/node/random";
import type { Phone } from "@/src/services";
import type { Reader } from "@/src/stores/transaction";

/** One person's go at their phone. */
export interface Turn {
	world: World;
	random: Random;
	actor: Handset;
	phone: Phone;
	everyone: readonly Handset[];
	/** Contacts and groups that this person never falls out with or changes. */
	spared: readonly string[];
	/** Never the same twice. */
	words: string;
	/** With nothing to choose from, the turn ends. */
	oneOf<Item>(items: readonly Item[]): Item;
	/** `oneOf` the rows that a query finds and that suit. */
	find<Item>(
		query: (db: Reader) => Promise<Item[]>,
		suits?: (item: Item) => unknown,
	): Promise<Item>;
}

export type Deeds = Record<
	string,
	[weight: number, act: (turn: Turn) => Promise<unknown>]
>;
