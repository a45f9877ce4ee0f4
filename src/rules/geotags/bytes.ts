const BYTES_PER_CALL = 8192;
/** No real picture has more parts of one kind, and reading them all would freeze the app. */
const MAX_OFFSETS = 256;

/** One character for each byte, so that an index in the text is an offset in the file. */
export function textOf(bytes: Uint8Array): string {
	let text = "";
	for (let at = 0; at < bytes.length; at += BYTES_PER_CALL)
		text += String.fromCharCode(...bytes.subarray(at, at + BYTES_PER_CALL));
	return text;
}

export function hasTextAt(bytes: Uint8Array, text: string, at = 0): boolean {
	for (let index = 0; index < text.length; index++)
		if (bytes[at + index] !== text.charCodeAt(index)) return false;
	return true;
}

export function offsetsOf(bytes: Uint8Array, text: string): number[] {
	const first = text.charCodeAt(0);
	const offsets: number[] = [];
	for (
		let at = bytes.indexOf(first);
		at >= 0;
		at = bytes.indexOf(first, at + 1)
	) {
		if (hasTextAt(bytes, text, at)) offsets.push(at);
		if (offsets.length > MAX_OFFSETS) throw new RangeError("Too many parts");
	}
	return offsets;
}
