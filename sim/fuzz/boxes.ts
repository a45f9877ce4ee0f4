import assert from "node:assert/strict";
import { KEY_BYTES, SEAL_OVERHEAD } from "@/src/protocol/crypto";
import type { Opening } from "@/src/protocol/introduction";
import {
	openCard,
	openJoin,
	sealJoin,
	writeCard,
} from "@/src/protocol/introduction-boxes";
import { openSealed, sealToKey } from "@/src/protocol/wire/sealed-packet";
import { mutateBytes } from "./mutation";
import type { Round, Targets } from "./types";

/** Decoders that read the inside of a sealed box. A mutated box never opens, so its contents are mutated and sealed again. */
export function boxTargets({ friend, random }: Round): Targets {
	const { crypto, signing } = friend.phone;
	const key = random.bytes(KEY_BYTES);
	const reader = crypto.sealingKeys(key);
	const seal = (inside: Uint8Array | null): Uint8Array => {
		assert(inside);
		const changed = random.between(0, 3) ? mutateBytes(random, inside) : inside;
		return crypto.seal(changed, reader.publicKey) ?? new Uint8Array();
	};
	const unseal = (box?: Uint8Array | null): Uint8Array | null =>
		box ? crypto.unseal(box, reader) : null;

	const opening: Opening = [signing.publicKey, key, key];
	const join = unseal(
		sealJoin(
			crypto,
			key,
			{ opening, coinHash: key, secret: key },
			signing,
			reader.publicKey,
		),
	);
	const address = {
		roster: { codeHash: key, seats: [] },
		from: signing.publicKey,
		to: key,
	};
	const card = writeCard(
		crypto,
		address,
		{
			nickname: "Ana",
			rank: 1,
			sealedSecret: random.bytes(KEY_BYTES + SEAL_OVERHEAD),
		},
		signing,
	);
	const packet = sealToKey(crypto, key, reader.publicKey, {
		store: true,
		relay: true,
	});
	assert(packet);
	const inPacket = unseal(packet.subarray(1));

	return {
		"sealed join": () => openJoin(crypto, key, seal(join), key) !== null,
		"sealed card": () => openCard(crypto, address, seal(card), key) !== null,
		"sealed packet": () =>
			openSealed(
				crypto,
				Uint8Array.of(...packet.subarray(0, 1), ...seal(inPacket)),
				reader,
			) !== null,
	};
}
