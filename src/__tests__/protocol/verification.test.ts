import {
	readPersonalCode,
	sixWords,
	writePersonalCode,
} from "@/src/protocol/verification";
import { openWorld } from "../support/scene";

const [LOWER, HIGHER] = ["01", "02"].map((byte) => byte.repeat(32));

// Worked out from docs/keys.md with Python's hashlib, apart from this code.
const WORDS = "cartel platter suffering cartoon implode laurel";
const CODE =
	"NEARBYCHAT:1:AEAQCAIBAEAQCAIBAEAQCAIBAEAQCAIBAEAQCAIBAEAQCAIBAEA5ISOJUR4SAN4Q";

test("the six words match their fixed vector, from either side", async () => {
	const { sha256 } = (await openWorld().addPhone("A")).phone.platform;
	expect((await sixWords(sha256, LOWER, HIGHER)).join(" ")).toBe(WORDS);
	expect((await sixWords(sha256, HIGHER, LOWER)).join(" ")).toBe(WORDS);
});

test("the QR code matches its fixed vector", async () => {
	const { crypto } = (await openWorld().addPhone("A")).phone;
	expect(writePersonalCode(crypto, { id: LOWER, invitation: null })).toBe(CODE);
	expect(readPersonalCode(crypto, CODE)).toEqual({
		id: LOWER,
		invitation: null,
	});
});
