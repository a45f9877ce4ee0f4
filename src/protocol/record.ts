import { equalBytes } from "@noble/ciphers/utils.js";
import { decode, encode } from "cborg";
import { z } from "zod";

export interface RecordFormat<Fields> {
	encode(fields: Fields): Uint8Array;
	/** Null unless the bytes are the one valid encoding of valid fields. */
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

/** A CBOR array of the fields in the order given, so that their names cost no airtime. */
export function defineRecord<Shape extends z.ZodRawShape>(
	shape: Shape,
): RecordFormat<FieldsOf<Shape>> {
	const names = Object.keys(shape);
	const schema = z.object(shape);
	return {
		encode: (fields: Record<string, unknown>) =>
			encode(names.map((name) => fields[name])),
		decode(bytes) {
			const values = decodeList(bytes);
			if (values?.length !== names.length) return null;
			return (
				schema.safeParse(
					Object.fromEntries(names.map((name, index) => [name, values[index]])),
				).data ?? null
			);
		},
	};
}
