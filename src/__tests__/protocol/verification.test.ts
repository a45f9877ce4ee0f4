import { hashOpening, wordsOfSeveral } from "@/src/protocol/introduction";
import { LEFT_OUT_WORDS } from "@/src/protocol/left-out-words";
import { numberOfWord, WORDS } from "@/src/protocol/six-words";
import {
	readPersonalCode,
	sixWords,
	writePersonalCode,
} from "@/src/protocol/verification";
import { openWorld } from "../support/scene";

const [LOWER, HIGHER] = ["01", "02"].map((byte) => byte.repeat(32));

// Worked out from docs/keys.md with Python's hashlib, apart from this code.
const PAIR = "algorithm overfeed divinity iciness stipend upwind";
const THREE = "custody asparagus bogged dairy stratus stuffy";
const CODE =
	"NEARBYCHAT:1:AEAQCAIBAEAQCAIBAEAQCAIBAEAQCAIBAEAQCAIBAEAQCAIBAEA5ISOJUR4SAN4Q";

test("the six words match their fixed vector, from either side", async () => {
	const { sha256 } = (await openWorld().addPhone("A")).phone.platform;
	expect((await sixWords(sha256, LOWER, HIGHER)).join(" ")).toBe(PAIR);
	expect((await sixWords(sha256, HIGHER, LOWER)).join(" ")).toBe(PAIR);
});

test("three people's words match their fixed vector", async () => {
	const { crypto, platform } = (await openWorld().addPhone("A")).phone;
	const filled = (byte) => new Uint8Array(32).fill(byte);
	const codeHash = filled(9);
	const coins = [31, 32, 33].map(filled);
	const seats = coins.map((coin, place) => {
		const opening = [1, 11, 21].map((byte) => filled(byte + place));
		const hash = hashOpening(crypto, codeHash, opening);
		return [hash, crypto.hash("seat coin", 32, codeHash, hash, coin)];
	});
	const roster = { codeHash, seats };
	const words = await wordsOfSeveral(crypto, platform.sha256, roster, coins);
	expect(words.join(" ")).toBe(THREE);
});

test("the word list is the EFF's 7,776 less those left out, and each word has a number of its own", () => {
	expect([WORDS.length, LEFT_OUT_WORDS.size]).toEqual([7281, 7776 - 7281]);
	for (const word of ["imbecile", "defile"]) expect(WORDS).not.toContain(word);
	expect(["abacus", "algorithm", "upwind", "zoom"].map(numberOfWord)).toEqual([
		"0001",
		"0114",
		"7415",
		"7776",
	]);
});

test("the QR code matches its fixed vector", async () => {
	const { crypto } = (await openWorld().addPhone("A")).phone;
	expect(writePersonalCode(crypto, { id: LOWER, invitation: null })).toBe(CODE);
	const fromLaterRelease = `${CODE}AAAAAAAA`;
	for (const text of [CODE, fromLaterRelease])
		expect(readPersonalCode(crypto, text)).toEqual({
			id: LOWER,
			invitation: null,
		});
});
