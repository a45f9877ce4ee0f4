import type { z } from "zod";
import { defineRecord, type FieldsOf } from "./record";

/** What one phone's engine says to another's, ready for its envelope. */
export interface Payload {
	code: number;
	signed: boolean;
	body: Uint8Array;
}

export interface PayloadType<Fields> {
	code: number;
	/** Signed with the author's identity key inside the encryption. */
	signed: boolean;
	shape: z.ZodRawShape;
	make(fields: Fields): Payload;
	decode(body: Uint8Array): Fields | null;
}

export type PayloadFields<Type> =
	Type extends PayloadType<infer Fields> ? Fields : never;

export function definePayload<Shape extends z.ZodRawShape>(
	code: number,
	signing: "signed" | "unsigned",
	shape: Shape,
): PayloadType<FieldsOf<Shape>> {
	const { encode, decode } = defineRecord(shape);
	const signed = signing === "signed";
	return {
		code,
		signed,
		shape,
		decode,
		make: (fields) => ({ code, signed, body: encode(fields) }),
	};
}
