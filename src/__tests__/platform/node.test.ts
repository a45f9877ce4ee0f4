import { createField } from "@/sim/field";
import { HOUR } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { DiskFull, Killed } from "@/src/platform/node/machine";
import { createCrypto } from "@/src/protocol/crypto";
import { createStorage } from "@/src/stores/transaction";

async function launchWithTable(device) {
	const { platform } = device.launch();
	const database = await platform.openDatabase();
	await database.exec("CREATE TABLE IF NOT EXISTS notes (body BLOB)");
	const storage = createStorage(database, platform.clock);
	return {
		platform,
		rows: () => storage.transact((tx) => tx.all("SELECT * FROM notes")),
		addTwo: () =>
			storage.transact(async (tx) => {
				for (const byte of [1, 2])
					await tx.run("INSERT INTO notes VALUES (?)", Uint8Array.of(byte));
			}),
	};
}

test.each([
	[2, []],
	[3, [{ body: Uint8Array.of(1) }, { body: Uint8Array.of(2) }]],
])("a kill at write %i keeps only what was committed", async (write, kept) => {
	const device = createField().addDevice("a");
	const first = await launchWithTable(device);
	device.killAtWrite(write);
	await expect(first.addTwo()).rejects.toThrow(Killed);
	expect(await (await launchWithTable(device)).rows()).toEqual(kept);
});

test("a full disk refuses writes and still reads", async () => {
	const device = createField().addDevice("a");
	const { platform, rows, addTwo } = await launchWithTable(device);
	device.setDiskFull(true);
	await expect(addTwo()).rejects.toThrow(DiskFull);
	await expect(platform.files.write("f", 0, Uint8Array.of(1))).rejects.toThrow(
		DiskFull,
	);
	expect(await rows()).toEqual([]);
	device.setDiskFull(false);
	await addTwo();
	expect(await rows()).toHaveLength(2);
});

test("timers wait through a suspension and die with a reboot", async () => {
	const field = createField();
	const device = field.addDevice("a");
	const { clock } = device.launch().platform;
	const fired: number[] = [];
	for (const wait of [HOUR, 3 * HOUR])
		clock.after(wait, () => fired.push(clock.monotonic()));
	device.setSuspended(true);
	await field.run(2 * HOUR);
	device.setSuspended(false);
	await field.run(0);
	device.reboot();
	await field.run(2 * HOUR);
	expect(fired).toEqual([2 * HOUR]);
	expect(device.launch().platform.clock.monotonic()).toBe(2 * HOUR);
});

test("cryptography repeats from a seed, and refuses what was altered", () => {
	const [crypto, twin] = [1, 1].map((seed) =>
		createCrypto(createField({ seed }).addDevice("a").launch().platform),
	);
	const [text, key, nonce] = [5, 32, 24].map((length) =>
		new Uint8Array(length).fill(7),
	);
	const altered = (bytes: Uint8Array) => bytes.map((byte) => byte ^ 1);
	const signing = crypto.signingKeys(key);
	const signature = crypto.sign("test", text, signing.privateKey);
	const sealed = crypto.seal(text, crypto.sealingKeyOf(signing.publicKey));
	const encrypted = crypto.encrypt("test", text, nonce, key);

	expect(twin.seal(text, twin.sealingKeys(key).publicKey)).toEqual(sealed);
	expect(crypto.unseal(sealed, crypto.sealingKeys(key))).toEqual(text);
	expect(crypto.unseal(altered(sealed), crypto.sealingKeys(key))).toBeNull();
	expect(crypto.decrypt("test", encrypted, nonce, key)).toEqual(text);
	expect(crypto.decrypt("other", encrypted, nonce, key)).toBeNull();
	expect(crypto.verify("test", text, signature, signing.publicKey)).toBe(true);
	expect(
		crypto.verify("test", altered(text), signature, signing.publicKey),
	).toBe(false);
	expect(crypto.hash("test", 16, key, text)).not.toEqual(
		crypto.hash("test", 16, null, text),
	);
});

test("a logged failure fails the test unless it is expected", async () => {
	const field = createField();
	logFor("test").failure("sums", new Error("wrong"));
	await expect(field.run(0)).rejects.toThrow("[test] sums: Error: wrong");
	const failures = field.expectFailures();
	logFor("test").failure("sums", new Error("wrong"));
	await field.stop();
	expect(failures).toHaveLength(1);
});
