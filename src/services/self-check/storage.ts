import { storeAndReadBack } from "@/src/stores/round-trip";
import { createStorage } from "@/src/stores/transaction";
import { type Check, expectStep, SCRATCH, step } from "./steps";

/** Each kind of value that a native binding is known to damage. */
const AWKWARD_VALUES = [
	Uint8Array.of(0, 255, 0),
	Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
	"a\0b 🙂 مرحبا",
	Number.MAX_SAFE_INTEGER,
	0.5,
	null,
];
/** A million of the letter a, as in NIST's example for SHA-256. */
const FILE_BYTES = 1_000_000;
const FILE_SHA256 =
	"cdc76e5c9914fb9281a1c7e284d73e67f1809a48a497200e046d39ccc7112cd0";

export const checkKeyStore: Check = async ({ platform: { secrets } }) => {
	await step("write", () => secrets.set(SCRATCH, "sample"));
	try {
		await expectStep("read", "sample", () => secrets.get(SCRATCH));
	} finally {
		await step("remove", () => secrets.remove(SCRATCH));
	}
	return "passed";
};

export const checkDatabase: Check = async ({ platform, storage: inUse }) => {
	const storage =
		inUse ??
		createStorage(await step("open", platform.openDatabase), platform.clock);
	try {
		await expectStep("write and read", AWKWARD_VALUES, () =>
			storage.transact((tx) => storeAndReadBack(tx, AWKWARD_VALUES)),
		);
	} finally {
		if (!inUse) await storage.close();
	}
	return "passed";
};

export const checkFiles: Check = async ({ platform: { files } }) => {
	const half = new Uint8Array(FILE_BYTES / 2).fill(0x61);
	try {
		for (const offset of [0, half.length])
			await step("write", () => files.write(SCRATCH, offset, half));
		await expectStep("size", FILE_BYTES, () => files.size(SCRATCH));
		await expectStep("read", "6161", () =>
			files.read(SCRATCH, half.length - 1, 2),
		);
		await expectStep("sha256", FILE_SHA256, () => files.sha256(SCRATCH));
	} finally {
		await step("remove", () => files.remove(SCRATCH));
	}
	return "passed";
};
