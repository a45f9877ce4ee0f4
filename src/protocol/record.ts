import { equalBytes } from "@noble/ciphers/utils.js";
import { decode, encode } from "cborg";
import { z } from "zod";

export interface RecordFormat<Fields> {
	encode(fields: Fields): Uint8Array;
	/** Null unless the bytes are canonical CBOR and every known field is valid. */
	decode(bytes: Uint8Array): Fields | null;
}

export type FieldsOf<Shape extends z.ZodRawShape> = z.output<
	z.ZodObject<Shape>
>;

const STRICT = {
	strict: true,
	allowIndefinite: false,
	allowUndefined: false,
	allowBigInt: false,
	allowNaN: false,
	allowInfinity: false,
};

function decodeList(bytes: Uint8Array): unknown[] | null {
	try {
		const values: unknown = decode(bytes, STRICT);
		return Array.isArray(values) && equalBytes(encode(values), bytes)
			? values
			: null;
	} catch {
		return null;
	}
}

/**
 * A CBOR array of the fields in the order given, so that their names cost no airtime.
 *
 * To add a field to a released record, put it last and make it `.nullable()`.
 * Older releases skip it, and it is null in whatever they wrote.
 */
export function defineRecord<Shape extends z.ZodRawShape>(
	shape: Shape,
): RecordFormat<FieldsOf<Shape>> {
	const names = Object.keys(shape);
	const schema = z.object(shape);
	return {
		encode(fields: Record<string, unknown>) {
			const values = names.map((name) => fields[name] ?? null);
			// An added field that is not in use must not show which release wrote the record.
			while (values.at(-1) === null) values.pop();
			return encode(values);
		},
		decode(bytes) {
			const values = decodeList(bytes);
			if (!values) return null;
			return (
				schema.safeParse(
					Object.fromEntries(
						names.map((name, index) => [name, values[index] ?? null]),
					),
				).data ?? null
			);
		},
	};
}
