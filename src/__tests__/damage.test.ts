import BetterSqlite from "better-sqlite3";
import { addInPerson, idOf } from "@/sim/people";
import { sendText } from "@/src/actions/messages";
import { listMessages } from "@/src/stores/messages";
import { listReports } from "@/src/stores/reports";
import { encodeEvent } from "@/src/text/events";
import { sendFile } from "./attachments/files";
import {
	expectTalking,
	read,
	say,
	textsOf,
	verifiedPair,
} from "./support/scene";

const DAMAGED = { kind: "broken", cause: "damaged" };
const PAGE = 4096;

async function afterAChat() {
	const scene = await verifiedPair();
	await say(scene.a, scene.b, "keep me");
	await sendFile(scene.a, scene.b, 100);
	await scene.world.settle();
	return scene;
}

/** Closes the app and changes the bytes of its database file. */
function spoil({ device }, change) {
	device.kill();
	const { disk } = device;
	const rootOf = (table) =>
		PAGE *
		(disk.database
			.prepare("SELECT rootpage FROM sqlite_schema WHERE name = ?")
			.pluck()
			.get(table) -
			1);
	const bytes = change(disk.database.serialize(), rootOf);
	disk.database.close();
	disk.database = new BetterSqlite(bytes);
}

const overwriting = (table) => (bytes, rootOf) =>
	bytes.fill(0xaa, rootOf(table), rootOf(table) + PAGE);

test.each([
	["its header overwritten", (bytes) => bytes.fill(0xaa, 0, 100)],
	["its schema overwritten", (bytes) => bytes.fill(0xaa, 100, PAGE)],
	["its end cut off", (bytes) => bytes.subarray(0, 20 * PAGE)],
	["no bytes left", (bytes) => bytes.subarray(0, 0)],
	["the identity's page overwritten", overwriting("identity")],
	[
		"the identity's count of rows zeroed",
		(bytes, rootOf) =>
			bytes.fill(0, rootOf("identity") + 3, rootOf("identity") + 5),
	],
	["the keys' page overwritten", overwriting("channel_keys")],
])(
	"a database with %s is called damaged, and nothing is removed until the user erases it",
	async (_, change) => {
		const { world, a } = await afterAChat();
		world.expectFailures();
		spoil(a, change);
		const { disk } = a.device;
		const { database } = disk;
		await a.restart();
		await a.install.retry();
		await world.settle();
		expect(a.install.stage.get()).toEqual(DAMAGED);
		expect([database.open, disk.files.size, disk.secrets.size]).toEqual([
			true,
			1,
			1,
		]);

		await a.install.erase();
		expect(a.install.stage.get().kind).toBe("setup");
	},
);

test("damage that only a later query meets stops the app too, and the rest opens on another try", async () => {
	const { world, a, b } = await afterAChat();
	world.expectFailures();
	const id = idOf(a);
	spoil(a, overwriting("reports"));
	await a.restart();
	await world.settle();
	a.phone.view.watch(listReports, []);
	await world.settle();
	expect(a.install.stage.get()).toEqual(DAMAGED);
	expect(b.phone.nearby.get()).toEqual([]);

	await sendText(b.phone, id, "meanwhile");
	await a.install.retry();
	await world.settle();
	expect(await textsOf(a, b)).toEqual(["keep me", "", "meanwhile"]);
	expect(a.device.disk.files.size).toBe(1);
});

test("one damaged key ends only its own chat, which says why once and keeps its history", async () => {
	const { world, a, b } = await afterAChat();
	const c = await world.addPhone("C");
	await addInPerson(world, a, c);
	a.device.disk.database.exec(
		`UPDATE channel_keys SET wrapped = zeroblob(104) WHERE channel = 'contact:${idOf(b)}'`,
	);
	for (let starts = 0; starts < 2; starts++) {
		await a.restart();
		await expectTalking(world, a, c);
	}
	const history = await read(a, listMessages, idOf(b), 10);
	expect(history.map(({ body }) => body)).toEqual([
		encodeEvent("contactKeyDamaged"),
		"",
		"keep me",
	]);
	await expect(say(a, b, "Hello?")).rejects.toThrow("has ended");
	await addInPerson(world, a, b);
	await expectTalking(world, a, b);
});
