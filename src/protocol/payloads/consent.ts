import { hexToBytes } from "@noble/ciphers/utils.js";
import { DISCOVERY_ID_BYTES, derivedId, ID_BYTES } from "@/src/protocol/ids";
import type { Crypto } from "../crypto";
import {
	bytesField,
	keyField,
	nicknameField,
	sealedSecretFields,
} from "../fields";
import { definePayload } from "../payload";

export const wavePayload = definePayload(1, "signed", {
	nickname: nicknameField,
	/** How the waver says they appear in Nearby; null in a request sent to a known key. */
	discoveryId: bytesField(DISCOVERY_ID_BYTES).nullable(),
	throwAwayKey: keyField,
	replySecret: keyField,
	/** The ID of the recipient's own wave, which only the person they waved at can know. */
	crosses: bytesField(ID_BYTES).nullable(),
	/** The ID of the recipient's post that it answers. Their phone looks the words up, so a waver cannot make any up. */
	post: bytesField(ID_BYTES).nullable(),
});

export const acceptPayload = definePayload(2, "signed", {
	nickname: nicknameField,
	...sealedSecretFields,
});

export function waveIdOf(
	crypto: Crypto,
	authorId: string,
	wave: { throwAwayKey: Uint8Array; replySecret: Uint8Array },
): string {
	return derivedId(
		crypto,
		"wave id",
		wave.replySecret,
		hexToBytes(authorId),
		wave.throwAwayKey,
	);
}
