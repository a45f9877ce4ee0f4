import { idOf } from "@/sim/people";
import { switchMode } from "@/src/actions/settings";
import { DAY } from "@/src/lib/durations";
import {
	AGED_13,
	openWorld,
	say,
	textsOf,
	verifiedPair,
} from "./support/scene";

const stageOf = ({ install }) => install.stage.get();

test("under 13 is refused, and nothing is stored", async () => {
	const child = await openWorld().addPhone("C", null);
	await expect(
		child.install.setUp({
			birthDate: "2015-01-01",
			mode: "protected",
			nickname: "C",
		}),
	).rejects.toThrow("13 and over");
	expect([
		child.device.disk.secrets.size,
		child.device.disk.settings.size,
	]).toEqual([0, 0]);
	await child.restart();
	expect(stageOf(child).kind).toBe("setup");
});

test("under 16 is protected, whatever was asked for or put in the settings", async () => {
	const child = await openWorld().addPhone("C", {
		...AGED_13,
		mode: "normal",
		sociable: true,
	});
	expect(child.phone.settings.get()).toMatchObject({
		mode: "protected",
		listed: false,
		sociable: false,
	});
	await expect(switchMode(child.phone, "normal")).rejects.toThrow(
		"from age 16",
	);
	child.device.disk.settings.set("settings", '{"mode":"normal","listed":true}');
	await child.restart();
	expect(child.phone.settings.get().mode).toBe("protected");
});

test("a missing mode means protected", async () => {
	const adult = await openWorld().addPhone("A");
	adult.device.disk.settings.clear();
	await adult.restart();
	expect(adult.phone.settings.get().mode).toBe("protected");
});

test("turning 16 allows normal mode without switching, and a clock gone back lowers no age", async () => {
	const world = openWorld();
	const teen = await world.addPhone("T", {
		birthDate: "2009-06-20",
		mode: "protected",
	});
	expect(teen.phone.me.get().age).toBe(15);
	teen.device.shiftWallClock(10 * DAY);
	await teen.restart();
	await world.settle();
	expect(teen.phone.settings.get().mode).toBe("protected");
	teen.device.shiftWallClock(-4000 * DAY);
	await teen.restart();
	expect(teen.phone.me.get()).toMatchObject({ age: 16, dateLooksWrong: true });
	await switchMode(teen.phone, "normal");
	expect(teen.phone.settings.get().mode).toBe("normal");
});

test("a missing key or a later release's database stops the app and wipes nothing", async () => {
	const { a, b } = await verifiedPair();
	await say(a, b, "keep me");
	const { secrets, database } = a.device.disk;
	const saved = [...secrets];
	secrets.clear();
	await a.restart();
	expect(stageOf(a)).toEqual({ kind: "broken", cause: "keyMissing" });

	for (const [name, value] of saved) secrets.set(name, value);
	const version = database.pragma("user_version", { simple: true });
	database.pragma("user_version = 999");
	await a.install.retry();
	expect(stageOf(a)).toEqual({ kind: "broken", cause: "newerRelease" });

	database.pragma(`user_version = ${version}`);
	await a.install.retry();
	expect(await textsOf(a, b)).toEqual(["keep me"]);
});

test("the database holds no key in the clear", async () => {
	const { a } = await verifiedPair();
	const stored = a.device.disk.database.serialize();
	const secrets = a.phone.keyring.live
		.get()
		.flatMap((key) => [key.inbound, key.outbound]);
	expect(secrets.length).toBeGreaterThan(0);
	for (const secret of [...secrets, a.phone.signing.privateKey.slice(0, 32)])
		expect(stored.includes(Buffer.from(secret))).toBe(false);
});

test("erasing leaves nothing, and set-up makes a new identity", async () => {
	const { a, b } = await verifiedPair();
	const before = idOf(a);
	await say(a, b, "forget me");
	await a.install.erase();
	const { secrets, settings, database } = a.device.disk;
	expect([stageOf(a).kind, secrets.size, settings.size]).toEqual([
		"setup",
		0,
		0,
	]);
	expect(database.serialize().includes("forget me")).toBe(false);
	await a.install.setUp({
		birthDate: "1990-01-01",
		mode: "normal",
		listed: false,
		sociable: false,
		nickname: "New",
	});
	expect(idOf(a)).not.toBe(before);
});
