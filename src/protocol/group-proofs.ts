import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import { encode } from "cborg";
import type { KeyPair } from "@/src/platform/sodium";
import type { Crypto } from "./crypto";
import { memberMark } from "./group-marks";
import type { Handover } from "./payloads/groups";

const MEMBER_PROOF = "member proof";
const HANDOVER = "group handover";

/** A join's sealing key, or a leaver's last sequence number. */
type Claim = Uint8Array | number;

/** A signature that travels without its key, so that only an owner who has the key can tell whose it is. */
export function proveClaim(
	crypto: Crypto,
	membershipId: string,
	claim: Claim,
	{ privateKey }: KeyPair,
): Uint8Array {
	return crypto.sign(MEMBER_PROOF, encode([membershipId, claim]), privateKey);
}

export function isClaimBy(
	crypto: Crypto,
	membershipId: string,
	{ claim, proof }: { claim: Claim; proof: Uint8Array },
	memberId: string,
): boolean {
	const signed = encode([membershipId, claim]);
	return crypto.verify(MEMBER_PROOF, signed, proof, hexToBytes(memberId));
}

interface Succession {
	groupId: string;
	position: number;
	successor: Uint8Array;
}

function signedPart({ groupId, position, successor }: Succession): Uint8Array {
	return encode([groupId, position, successor]);
}

export function signHandover(
	crypto: Crypto,
	succession: Succession,
	{ publicKey, privateKey }: KeyPair,
	showsKey: boolean,
): Handover {
	return [
		succession.position,
		showsKey ? publicKey : null,
		succession.successor,
		crypto.sign(HANDOVER, signedPart(succession), privateKey),
	];
}

/** The mark of whoever owns the group after these handovers. Null if one was not signed by the owner before it. */
export function followHandovers(
	crypto: Crypto,
	{ id: groupId, ownerId }: { id: string; ownerId: string },
	handovers: readonly Handover[],
	knownKeyOf: (mark: string) => string | null | undefined,
): string | null {
	let owner = memberMark(crypto, groupId, ownerId);
	for (const [position, shownKey, successor, signature] of handovers) {
		const key = shownKey
			? bytesToHex(shownKey)
			: (knownKeyOf(owner) ?? ownerId);
		if (memberMark(crypto, groupId, key) !== owner) return null;
		const signed = signedPart({ groupId, position, successor });
		if (!crypto.verify(HANDOVER, signed, signature, hexToBytes(key)))
			return null;
		owner = bytesToHex(successor);
	}
	return owner;
}
