import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { createSodium } from "@/src/platform/node/sodium";
import { createCrypto } from "@/src/protocol/crypto";
import {
	keysFitting,
	makeTag,
	openFromChannel,
	receiptSecret,
	sealForChannel,
	tagOf,
	unlocks,
} from "@/src/protocol/wire/channel-packet";
import { packetId, withoutMark } from "@/src/protocol/wire/packet";
import { makeProofs } from "@/src/protocol/wire/proofs";
import { openPublic, signPublic } from "@/src/protocol/wire/public-packet";
import { openSealed } from "@/src/protocol/wire/sealed-packet";

// Made outside this code: with Python's hashlib and cryptography, and the sealed box with libsodium.
const RELAYED =
	"130707070707f8bd42070707070707070707070707ee7c0caa2cd8206f4c79c1cd4934bcc1a1d983db9d2dac4019a400e58df8ec8ac84b0b96f57b5f2a0707070707";
const MARK = "61b877e173";
const RELAYED_ID = "1e748b080d108935";
const SECRET = "4efaf492a0722bf36fd757e7";
const DIRECT =
	"100707070707f8bd42070707070707070707070707ca024f1632a57c2abc11dd069c23a16fe2bbe752dd5cb81bda035b58157cb241";
const POST =
	"1b8a88e3dd7409f195fd52db2d3cba5d72ca6709bf1d94121bf3748801b40f6f5c07070707070707070707070768656c6c6f610eb88e15c59182630f99041122742e90fcf10a6a13298a99890fe083e8ed0e3bb9b64a6047829e43f5e5f91c072b4c89d975792a3430acc8b5708f81ddf90c";
const HINT = "460703";
const PROOF = "b891e457521fc400";
const SEALED =
	"17d3a581b3966f74059ab565b29d5f60e662b5de435fcc9c634180caec0e400670e2210efaccdf229f032c12edb489db298dc9afd27aa791d29d5b12ab22d174b3";

const filled = (length, value) => new Uint8Array(length).fill(value);
const randomBytes = (length) => filled(length, 7);
const crypto = createCrypto({ sodium: createSodium(randomBytes), randomBytes });
const key = filled(32, 1);
const challenges = { prover: filled(16, 2), verifier: filled(16, 3) };
const hello = utf8ToBytes("hello");
const sealing = {
	key,
	tag: makeTag(crypto, key),
	store: true,
	challenge: null,
};

test("fixed vector: a stored channel packet, its ID and its receipt", () => {
	const content = sealForChannel(crypto, hello, sealing);
	expect(bytesToHex(content)).toBe(RELAYED);
	expect(packetId(crypto, content)).toBe(RELAYED_ID);
	expect(bytesToHex(receiptSecret(crypto, content, key))).toBe(SECRET);
	expect(unlocks(crypto, content, hexToBytes(SECRET))).toBe(true);
	const keys = [{ inbound: filled(32, 9) }, { inbound: key }];
	expect(keysFitting(crypto, tagOf(content), keys)).toEqual([{ inbound: key }]);
});

test("fixed vector: a mark, which leaves the ID as it is", () => {
	const content = sealForChannel(crypto, hello, { ...sealing, marked: true });
	expect(bytesToHex(content)).toBe(RELAYED.slice(0, -MARK.length) + MARK);
	expect(packetId(crypto, content)).toBe(RELAYED_ID);
});

test("no member can give a receipt for a group's packet", () => {
	const content = sealForChannel(crypto, hello, {
		...sealing,
		endingKey: filled(32, 9),
	});
	expect(unlocks(crypto, content, receiptSecret(crypto, content, key))).toBe(
		false,
	);
});

test("fixed vector: a datagram for one link", () => {
	const content = sealForChannel(crypto, hello, {
		...sealing,
		store: false,
		challenge: challenges.verifier,
	});
	expect(bytesToHex(content)).toBe(DIRECT);
	expect(openFromChannel(crypto, content, key, challenges.prover)).toBeNull();
});

test("fixed vector: a public packet", () => {
	const content = signPublic(crypto, hello, crypto.signingKeys(key), {
		store: true,
		relay: true,
	});
	expect(bytesToHex(content)).toBe(POST);
});

test("fixed vector: a hint and a proof, in lists whose lengths say little", () => {
	const listFor = (count, kind) =>
		makeProofs(crypto, challenges, new Array(count).fill(key), kind).entries;
	expect(bytesToHex(listFor(1, "hints"))).toContain(HINT);
	expect(bytesToHex(listFor(1, "proofs"))).toContain(PROOF);
	expect(
		[0, 32, 33, 100, 500, 2000].map(
			(count) => listFor(count, "hints").length / 3,
		),
	).toEqual([32, 32, 128, 128, 512, 1024]);
	expect(listFor(0, "proofs")).toHaveLength(listFor(4, "proofs").length);
});

const BUNDLED = bytesToHex(
	sealForChannel(crypto, hello, {
		...sealing,
		bundle: { name: "ab".repeat(8), index: 5 },
	}),
);

test.each([
	[
		"relayed",
		RELAYED,
		(content) => openFromChannel(crypto, content, key, challenges.verifier),
	],
	[
		"bundled",
		BUNDLED,
		(content) => openFromChannel(crypto, content, key, null),
	],
	[
		"direct",
		DIRECT,
		(content) => openFromChannel(crypto, content, key, challenges.verifier),
	],
	[
		"sealed",
		SEALED,
		(content) => openSealed(crypto, content, crypto.sealingKeys(key)),
	],
	["public", POST, (content) => openPublic(crypto, content)?.payload],
])(
	"a %s packet opens, and not with any one bit changed, but for its mark",
	(_, hex, open) => {
		expect(open(hexToBytes(hex))).toEqual(hello);
		for (let bit = 0; bit < withoutMark(hexToBytes(hex)).length * 8; bit++) {
			const content = hexToBytes(hex);
			content[bit >> 3] ^= 1 << (bit & 7);
			expect(open(content)).toBeFalsy();
		}
	},
);
