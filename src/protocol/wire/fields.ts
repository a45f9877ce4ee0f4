import { bytesToHex } from "@noble/ciphers/utils.js";

/** Big-endian, for values below 2^53. */
export function uintBytes(value: number, length: number): Uint8Array {
	const bytes = new Uint8Array(length);
	let rest = value;
	for (let index = length - 1; index >= 0; index--) {
		bytes[index] = rest % 256;
		rest = Math.floor(rest / 256);
	}
	return bytes;
}

/** Reads fields in order, without copying. A fault is remembered rather than thrown. */
export class FieldReader {
	private offset = 0;
	private sound = true;

	constructor(private readonly source: Uint8Array) {}

	get left(): number {
		return this.source.length - this.offset;
	}

	/** Every field was there and valid, and nothing follows them. */
	get exact(): boolean {
		return this.sound && this.left === 0;
	}

	require(condition: boolean): void {
		if (!condition) this.sound = false;
	}

	bytes(length: number): Uint8Array {
		const field = this.source.subarray(this.offset, this.offset + length);
		this.require(field.length === length);
		this.offset += field.length;
		return field;
	}

	hex(length: number): string {
		return bytesToHex(this.bytes(length));
	}

	uint(length: number): number {
		let value = 0;
		for (const byte of this.bytes(length)) value = value * 256 + byte;
		return value;
	}

	/** Reads items up to the end. */
	list<Item>(
		least: number,
		most: number,
		item: (fields: FieldReader) => Item,
	): Item[] {
		const items: Item[] = [];
		while (this.sound && this.left > 0 && items.length < most)
			items.push(item(this));
		this.require(items.length >= least);
		return items;
	}
}

/** For each type of link message: its first byte, and how the rest is written and read. */
export type Formats<Message extends { type: string }> = {
	[Type in Message["type"]]: {
		code: number;
		write(message: Message & { type: Type }): Uint8Array[];
		read(fields: FieldReader): Omit<Message & { type: Type }, "type"> | null;
	};
};
