import {
	bytesToHex,
	concatBytes,
	equalBytes,
	hexToBytes,
} from "@noble/ciphers/utils.js";
import { base32nopad } from "@scure/base";
import type { Platform } from "@/src/platform/types";
import { type Crypto, KEY_BYTES } from "./crypto";
import { ADVERT_HINT_BYTES } from "./ids";
import { hashToWords } from "./six-words";

const FINGERPRINT_BYTES = 8;
// Capitals and digits alone let the QR code use its compact mode.
const CODE_PREFIX = "NEARBYCHAT:1:";

/** The same on both phones exactly when each holds the other's real key. */
export function sixWords(
	sha256: Platform["sha256"],
	oneId: string,
	otherId: string,
): Promise<string[]> {
	const keys = [oneId, otherId].sort().map((id) => hexToBytes(id));
	return hashToWords(sha256, "six words", keys);
}

export interface Invitation {
	throwAwayKey: Uint8Array;
	secret: Uint8Array;
	/** Picks out the host's advert in a crowd. */
	hint: Uint8Array;
}

export interface PersonalCode {
	id: string;
	/** Only in the code that Add in person shows. */
	invitation: Invitation | null;
}

function fingerprintOf(crypto: Crypto, key: Uint8Array): Uint8Array {
	return crypto.hash("fingerprint", FINGERPRINT_BYTES, null, key);
}

export function writePersonalCode(
	crypto: Crypto,
	{ id, invitation }: PersonalCode,
): string {
	const key = hexToBytes(id);
	const extra = invitation
		? [invitation.throwAwayKey, invitation.secret, invitation.hint]
		: [];
	return (
		CODE_PREFIX +
		base32nopad.encode(concatBytes(key, fingerprintOf(crypto, key), ...extra))
	);
}

function bytesOfCode(text: string): Uint8Array | null {
	try {
		return text.startsWith(CODE_PREFIX)
			? base32nopad.decode(text.slice(CODE_PREFIX.length))
			: null;
	} catch {
		return null;
	}
}

export function readPersonalCode(
	crypto: Crypto,
	text: string,
): PersonalCode | null {
	const bytes = bytesOfCode(text);
	if (!bytes) return null;
	const key = bytes.slice(0, KEY_BYTES);
	if (
		!equalBytes(
			bytes.subarray(KEY_BYTES, KEY_BYTES + FINGERPRINT_BYTES),
			fingerprintOf(crypto, key),
		)
	)
		return null;
	const id = bytesToHex(key);
	const extra = bytes.subarray(KEY_BYTES + FINGERPRINT_BYTES);
	// A later release may add bytes to either kind of code.
	const end = 2 * KEY_BYTES + ADVERT_HINT_BYTES;
	if (extra.length < end) return { id, invitation: null };
	return {
		id,
		invitation: {
			throwAwayKey: extra.slice(0, KEY_BYTES),
			secret: extra.slice(KEY_BYTES, 2 * KEY_BYTES),
			hint: extra.slice(2 * KEY_BYTES, end),
		},
	};
}
