import { concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import type { KeyPair } from "@/src/platform/sodium";
import { type Crypto, KEY_BYTES, SIGNATURE_BYTES } from "./crypto";
import type { Payload } from "./payload";

/** A signature covers whom it is for, so that its reader cannot pass it off as sent to another. */
export type Addressee =
	/** The pair's key already names the author, so the envelope does not. */
	| { kind: "pair"; author: Uint8Array; recipient: Uint8Array }
	| { kind: "channel"; channel: string }
	| { kind: "sealed"; publicKey: Uint8Array };

export interface SignedBody {
	body: Uint8Array;
	author: Uint8Array;
	signature: Uint8Array;
}

function addressOf(crypto: Crypto, to: Addressee): Uint8Array {
	if (to.kind === "channel")
		return crypto.hash(
			"channel name",
			KEY_BYTES,
			null,
			utf8ToBytes(to.channel),
		);
	return to.kind === "pair" ? to.recipient : to.publicKey;
}

export function plainEnvelope({ code, body }: Payload): Uint8Array {
	return concatBytes(Uint8Array.of(code), body);
}

/** Code, body, the author's key unless between a pair, signature. */
export function signedEnvelope(
	crypto: Crypto,
	payload: Payload,
	to: Addressee,
	author: KeyPair,
): Uint8Array {
	const content =
		to.kind === "pair"
			? plainEnvelope(payload)
			: concatBytes(plainEnvelope(payload), author.publicKey);
	return concatBytes(
		content,
		crypto.sign(
			`payload to ${to.kind}`,
			concatBytes(addressOf(crypto, to), content),
			author.privateKey,
		),
	);
}

export function openSignedEnvelope(
	crypto: Crypto,
	envelope: Uint8Array,
	to: Addressee,
): SignedBody | null {
	const signatureAt = envelope.length - SIGNATURE_BYTES;
	const bodyEnd = to.kind === "pair" ? signatureAt : signatureAt - KEY_BYTES;
	if (bodyEnd < 1) return null;
	const author =
		to.kind === "pair" ? to.author : envelope.slice(bodyEnd, signatureAt);
	const signature = envelope.slice(signatureAt);
	const covered = concatBytes(
		addressOf(crypto, to),
		envelope.subarray(0, signatureAt),
	);
	return crypto.verify(`payload to ${to.kind}`, covered, signature, author)
		? { body: envelope.subarray(1, bodyEnd), author, signature }
		: null;
}
