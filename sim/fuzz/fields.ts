import { z } from "zod";
import type { Random } from "@/src/platform/node/random";
import { type Crypto, KEY_BYTES, SEAL_OVERHEAD } from "@/src/protocol/crypto";
import { PIECE_BYTES } from "@/src/rules/transfers";
import {
	FRAGMENTS,
	hostileNumber,
	hostileText,
	mutateRecord,
} from "./mutation";

type Schema = z.core.$ZodType;

const TRIES = 5000;
const SHORT_SEARCH = 12;
const REMEMBERED = 24;
const LENGTHS = [0, 1, 8, 12, 16, 24, 32, 64, 80, 600, 2000, PIECE_BYTES];
const fittingLengths = new Map<Schema, number[]>();

const fits = (schema: Schema, value: unknown): boolean =>
	z.safeParse(schema, value).success;

/** Invents fields that their schemas accept, partly from what real phones have said. */
export interface Inventor {
	learn(fields: object): void;
	/** With an example, only some of its fields change. */
	invent(shape: z.ZodRawShape, example?: object): Record<string, unknown>;
}

export function createInventor(random: Random, crypto: Crypto): Inventor {
	const { pick, between } = random;
	/** By a field's name and, for bytes, by their length too. */
	const known = new Map<string | number, unknown[]>();
	const countsUp = pick([true, false]);
	let count = 0;
	const lastFitting = new Map<Schema, unknown>();
	const recall = (key: string | number): unknown =>
		pick(known.get(key)?.slice(pick([0, -1])) ?? [null]);

	function bytesFor(schema: Schema, name: string): unknown {
		const lengths =
			fittingLengths.get(schema) ??
			LENGTHS.filter((length) => fits(schema, new Uint8Array(length)));
		fittingLengths.set(schema, lengths);
		const [example, key] = [
			name,
			pick(["offeredKey", "throwAwayKey", "sealingKey", KEY_BYTES]),
		].map(recall);
		if (example instanceof Uint8Array && between(0, 1))
			return mutateRecord(random, example);
		const length = lengths.length > 0 ? pick(lengths) : between(0, 100);
		if (length === KEY_BYTES + SEAL_OVERHEAD && key instanceof Uint8Array)
			return crypto.seal(random.bytes(KEY_BYTES), key);
		const filled = new Uint8Array(length).fill(pick([0, 1, 255]));
		return pick([
			recall(length),
			filled,
			length > 100 ? filled : random.bytes(length),
		]);
	}

	function candidate(schema: Schema, name: string): unknown {
		if (known.has(name) && between(0, 2) === 0) return recall(name);
		if (schema instanceof z.ZodNullable)
			return between(0, 2) ? candidate(schema.unwrap(), name) : null;
		if (schema instanceof z.ZodPipe) return candidate(schema.in, name);
		if (schema instanceof z.ZodObject) return invent(schema.shape);
		if (schema instanceof z.ZodTuple)
			return schema.def.items.map((item) => valueFor(item, ""));
		if (schema instanceof z.ZodArray) {
			const more = Array.from({ length: pick([0, 1, 2, 8, 14]) }, () =>
				valueFor(schema.element, ""),
			);
			return [pick([recall(name) ?? [], []]), more].flat();
		}
		if (schema instanceof z.ZodEnum) return pick(schema.options);
		if (schema instanceof z.ZodBoolean) return pick([true, false]);
		if (schema instanceof z.core.$ZodString)
			return between(0, 1) ? pick(FRAGMENTS) : hostileText(random);
		// One huge revision makes all later ones stale, so in half the rounds they only count up.
		if (countsUp && /revision|rank/.test(name)) return ++count;
		if (schema instanceof z.ZodNumber)
			return between(0, 50)
				? hostileNumber(random)
				: pick([schema.minValue, schema.maxValue]);
		return bytesFor(schema, name);
	}

	function valueFor(schema: Schema, name: string): unknown {
		for (let tries = 0; tries < TRIES; tries++) {
			const value = candidate(schema, name);
			// Once a narrow schema has been met, it is not worth a long search each time.
			if (fits(schema, value)) lastFitting.set(schema, value);
			else if (tries < SHORT_SEARCH || !lastFitting.has(schema)) continue;
			return lastFitting.get(schema);
		}
		throw new Error(`The fuzzer cannot yet invent a valid "${name}"`);
	}

	function invent(
		shape: z.ZodRawShape,
		example: object = {},
	): Record<string, unknown> {
		const kept = new Map(Object.entries(example).filter(() => between(0, 2)));
		return Object.fromEntries(
			Object.entries(shape).map(([name, schema]) => [
				name,
				kept.get(name) ?? valueFor(schema, name),
			]),
		);
	}

	return {
		invent,
		learn(fields) {
			for (const [name, value] of Object.entries(fields))
				for (const key of value instanceof Uint8Array
					? [name, value.length]
					: [name]) {
					const values = known.get(key) ?? [];
					// The first half stays, so that honest values are never crowded out.
					if (values.push(value) > 2 * REMEMBERED) values.splice(REMEMBERED, 1);
					known.set(key, values);
				}
		},
	};
}
