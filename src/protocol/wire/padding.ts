export const PADDING_STEP = 16;
const MARK = 0x80;

/** ISO/IEC 7816-4, as libsodium pads: one mark, then zeros. */
export function pad(
	payload: Uint8Array,
	step: number = PADDING_STEP,
): Uint8Array {
	const steps = Math.floor(payload.length / step) + 1;
	const padded = new Uint8Array(steps * step);
	padded.set(payload);
	padded[payload.length] = MARK;
	return padded;
}

export function unpad(
	padded: Uint8Array,
	step: number = PADDING_STEP,
): Uint8Array | null {
	let end = padded.length - 1;
	while (end > padded.length - step && padded[end] === 0) end--;
	return padded[end] === MARK ? padded.subarray(0, end) : null;
}
