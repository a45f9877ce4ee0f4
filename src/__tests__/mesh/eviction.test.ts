import { MINUTE } from "@/src/lib/durations";
import { RELAY_STORE } from "@/src/mesh/limits";
import { chargeFor } from "@/src/stores/mesh/charge";
import { chooseEvicted } from "@/src/stores/mesh/eviction";
import { settleEvicted } from "@/src/stores/mesh/settled-packets";
import { Priority } from "@/src/transport/types";
import {
	holds,
	many,
	plant,
	postUnderFreshKey,
	sosUnderFreshKey,
	strangersPacket,
} from "./packets";
import { createRig, PUBLIC } from "./rig";

test("a private SOS, and texts and posts of any length, outlast 270 photos of strangers on their carrier", async () => {
	const rig = createRig({
		radio: { bytesPerSecond: 200_000, frameBytes: 512 },
	});
	const [author, carrier, reader, stranger] = await rig.add("acrs");
	rig.pair(author, reader);
	await author.send("r", "SOS", { priority: Priority.control });
	await author.send("r", "text");
	await author.send("r", "long text", { bytes: 8100 });
	await author.send(null, "long post", { ...PUBLIC, bytes: 7500 });
	await rig.meet(author, carrier);

	const photo = () => many(16, () => strangersPacket(stranger.crypto, 8192));
	const fitting = Math.floor(RELAY_STORE.bytes / 16 / chargeFor(8300));
	for (let count = 0; count < 270; count++)
		await plant(count < fitting ? carrier : stranger, photo(), `link ${count}`);
	await rig.meet(stranger, carrier, MINUTE);
	expect(stranger.sent("packet")).toHaveLength((270 - fitting) * 16);
	expect((await carrier.carried()).bytes).toBeLessThanOrEqual(
		RELAY_STORE.bytes,
	);
	await rig.meet(carrier, reader, 3000);
	expect(reader.inbox().sort()).toEqual([
		"SOS",
		"long post",
		"long text",
		"text",
	]);
});

// The real limits at a five-hundredth, so that a few hundred packets fill the store.
const SMALL_STORE = JSON.parse(JSON.stringify(RELAY_STORE), (_, value) =>
	typeof value === "number" ? value / 500 : value,
);

const MAKERS = {
	sos: (crypto) => sosUnderFreshKey(crypto, "SOS"),
	text: (crypto) => strangersPacket(crypto),
	post: (crypto) => postUnderFreshKey(crypto, "post"),
	file: (crypto) => strangersPacket(crypto, 2600),
};

async function smallStore() {
	const [node] = await createRig().add("r");
	const limits = { ...SMALL_STORE, leftForFiles: chargeFor(2700) };
	let links = 0;
	/** Each comes by a link of its own, unless one is named. */
	async function bring(kind, count, { link, fromContact } = {}) {
		const ids = [];
		while (ids.length < count) {
			const source = link ?? `link ${links++}`;
			const [id] = await plant(
				node,
				[MAKERS[kind](node.crypto)],
				source,
				fromContact,
			);
			await node.storage.transact(async (tx) =>
				settleEvicted(tx, await chooseEvicted(tx, limits, { id, source }), 1),
			);
			ids.push(id);
		}
		expect((await node.carried()).bytes).toBeLessThanOrEqual(limits.bytes);
		return ids;
	}
	return { bring, left: (ids) => holds(node, ids) };
}

test.each([
	["file", ["sos", "text", "post"]],
	["post", ["sos", "text"]],
	["text", ["sos", "post"]],
	["sos", ["text", "post", "file"]],
])(
	"a flood of the grade %s, by many links, pushes out its own oldest and no %j",
	async (flood, spared) => {
		const { bring, left } = await smallStore();
		const before = [];
		for (const kind of spared) before.push(...(await bring(kind, 3)));
		const reserved = await bring(flood, 2, { fromContact: true });
		const ids = await bring(flood, flood === "file" ? 30 : 300);
		expect(await left([...before, ...reserved])).toBe(before.length + 2);
		expect([await left(ids.slice(0, 5)), await left(ids.slice(-5))]).toEqual([
			0, 5,
		]);
	},
);

test("a store full of texts still passes a file on, at no text's cost", async () => {
	const { bring, left } = await smallStore();
	const texts = await bring("text", 300);
	const kept = await left(texts);
	const files = await bring("file", 3);
	expect([await left(texts), await left(files.slice(-1))]).toEqual([kept, 1]);
});

test("texts push out strangers' files, but not those that contacts brought", async () => {
	const { bring, left } = await smallStore();
	const reserved = await bring("file", 4, { fromContact: true });
	const files = await bring("file", 10);
	await bring("text", 300);
	expect([await left(reserved), await left(files)]).toEqual([4, 0]);
});

test.each(Object.keys(MAKERS))(
	"one link's flood of the grade %s pushes out only itself",
	async (flood) => {
		const { bring, left } = await smallStore();
		const before = [];
		for (const kind of Object.keys(MAKERS))
			before.push(...(await bring(kind, 3)));
		await bring(flood, flood === "file" ? 30 : 300, { link: "flooder" });
		expect(await left(before)).toBe(before.length);
	},
);
