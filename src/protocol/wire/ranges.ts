import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import { type FieldReader, uintBytes } from "./fields";
import type { PacketId } from "./packet";

const SUM_BYTES = 5;
export const SUM_MODULUS = 256 ** SUM_BYTES;
export const MAX_PREFIX_DIGITS = 10;
export const PARTS = 16;

/** The packets whose IDs start with `prefix`, and the sum of their weights. Zero means none. */
export interface Range {
	prefix: string;
	sum: number;
}

/** A range's sixteen parts, by next digit. */
export interface Split {
	prefix: string;
	sums: number[];
}

export function weightOf(id: PacketId): number {
	return Number.parseInt(id.slice(-2 * SUM_BYTES), 16);
}

function prefixFields(prefix: string): Uint8Array[] {
	return [
		Uint8Array.of(prefix.length),
		hexToBytes(prefix.length % 2 ? `${prefix}0` : prefix),
	];
}

function readPrefix(fields: FieldReader, mostDigits: number): string {
	const digits = fields.uint(1);
	const hex = bytesToHex(fields.bytes(Math.ceil(digits / 2)));
	fields.require(digits <= mostDigits);
	fields.require(digits % 2 === 0 || hex.endsWith("0"));
	return hex.slice(0, digits);
}

export function rangeFields({ prefix, sum }: Range): Uint8Array[] {
	return [...prefixFields(prefix), uintBytes(sum, SUM_BYTES)];
}

export function readRange(fields: FieldReader): Range {
	return {
		prefix: readPrefix(fields, MAX_PREFIX_DIGITS),
		sum: fields.uint(SUM_BYTES),
	};
}

export function splitFields({ prefix, sums }: Split): Uint8Array[] {
	const filled = sums.reduce(
		(bits, sum, digit) => (sum > 0 ? bits | (1 << digit) : bits),
		0,
	);
	return [
		...prefixFields(prefix),
		uintBytes(filled, PARTS / 8),
		...sums.filter((sum) => sum > 0).map((sum) => uintBytes(sum, SUM_BYTES)),
	];
}

export function readSplit(fields: FieldReader): Split {
	const prefix = readPrefix(fields, MAX_PREFIX_DIGITS - 1);
	const filled = fields.uint(PARTS / 8);
	const sums = Array.from({ length: PARTS }, (_, digit) => {
		if ((filled & (1 << digit)) === 0) return 0;
		const sum = fields.uint(SUM_BYTES);
		fields.require(sum > 0);
		return sum;
	});
	return { prefix, sums };
}
