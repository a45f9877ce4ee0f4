import { concatBytes } from "@noble/ciphers/utils.js";
import { decode, encode } from "cborg";
import type { Random } from "@/src/platform/node/random";

const EDGE_BYTES = [0, 1, 0x1b, 0x5b, 0x7f, 0x80, 0x81, 0x9b, 0x9f, 0xbf, 0xff];
const POWERS = [0, 3, 4, 5, 8, 10, 11, 13, 16, 18, 28, 31, 32, 40, 53];
// biome-ignore format: one line a family
export const FRAGMENTS = [
	"", " ", "a", "Water", "\n", "\t", "\0", "\u007f", "\u00a0", "\u2800", "\u3164", "\ufeff", "\uffff", "\ud800",
	"\u200b", "\u200d", "\u202e", "\u2066", "\u2069", "\u0301", "\ufe0f", "\u{e0041}",
	"שלום", "İ", "ß", "\ufdfa", "\u{1d160}", "\u1100", "🇫", "👩‍👩‍👧‍👦",
	"'; DROP TABLE messages; --", "%", "_", "\\", '"', "<b>", "$&", "__proto__", "constructor",
	"../", ".", "/", "-", ".exe", "image/webp", "text/html", "10.0.0.1", "192.168.49.1", "0.0.0.0",
	"0", "1", "02", "12", "29", "31", "1990", "2009", "9999", "١٢", "𝟙", "十", "〇", "年", "May", "xii",
];

export function hostileNumber({ pick, between }: Random): number {
	return pick([
		between(0, 8),
		between(0, 100),
		between(0, 100_000),
		2 ** pick(POWERS) + between(-2, 1),
	]);
}

export function hostileText({ pick }: Random): string {
	return Array.from({ length: pick([1, 1, 2, 3, 5, 8]) }, () =>
		pick(FRAGMENTS).repeat(
			pick([1, 1, 1, 1, 1, 1, 1, 2, pick([24, 60, 255, 2000])]),
		),
	).join("");
}

export function mutateBytes(random: Random, bytes: Uint8Array): Uint8Array {
	const { between, pick } = random;
	const at = pick([
		between(0, bytes.length),
		Math.min(between(0, 32), bytes.length),
	]);
	const [before, after] = [bytes.subarray(0, at), bytes.subarray(at)];
	const replacing = (byte: number): Uint8Array[] => [
		Uint8Array.of(byte),
		after.subarray(1),
	];
	const rest = pick([
		() => replacing((after[0] ?? 0) ^ (1 << between(0, 7))),
		() => replacing(pick(EDGE_BYTES)),
		() => replacing(between(0, 24)),
		() => [],
		() => [after.subarray(between(1, 16))],
		() => [after, after].slice(0, after.length > 10_000 ? 1 : 2),
		() => [random.bytes(between(1, 16)), after],
		() => [
			new Uint8Array(pick([4, 8, 16, 512, 8192])).fill(pick(EDGE_BYTES)),
			after,
		],
	])();
	const mutant = concatBytes(before, ...rest);
	return between(0, 3) ? mutant : mutateBytes(random, mutant);
}

export function mutateText(random: Random, text: string): string {
	const at = random.between(0, text.length);
	const inserted = random.pick([random.pick(FRAGMENTS), hostileText(random)]);
	return text.slice(0, at) + inserted + text.slice(at + random.between(0, 2));
}

/** Something that a later release might put at the end of a record. */
export function addedField(random: Random): unknown {
	const value = random.pick([
		null,
		true,
		0.5,
		hostileNumber(random),
		random.pick(FRAGMENTS),
		random.bytes(random.between(0, 40)),
	]);
	return random.pick([value, value, [value, [value]], { value }]);
}

/** Changes, adds or cuts off values, and keeps the CBOR around them whole, however deep the records are nested. */
export function mutateRecord(random: Random, bytes: Uint8Array): Uint8Array {
	let values: unknown;
	try {
		values = decode(bytes);
	} catch {
		// Not a record, so only its bytes can change.
	}
	if (!Array.isArray(values) || values.length === 0)
		return mutateBytes(random, bytes);
	const at = random.between(0, values.length - 1);
	const old: unknown = values[at];
	const change = random.between(0, 7);
	if (change === 0) values.length = at;
	else if (change === 1) values.push(addedField(random));
	else if (old instanceof Uint8Array) values[at] = mutateRecord(random, old);
	else
		values[at] =
			typeof old === "string" ? hostileText(random) : hostileNumber(random);
	return encode(values);
}
