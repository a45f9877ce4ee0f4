import { bareRadioBeside, greetingOf } from "@/sim/bare-radio";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { addInPerson, chatOf, idOf, meet } from "@/sim/people";
import { readScreens } from "@/sim/screen-reading";
import { setFindAllowed } from "@/src/actions/contacts";
import { markRead } from "@/src/actions/messages";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { countField } from "@/src/protocol/fields";
import { defineRecord } from "@/src/protocol/record";
import { decodeMessage } from "@/src/protocol/wire/messages";
import { encodePacket } from "@/src/protocol/wire/packet";
import { MESSAGE_LIMIT } from "@/src/rules/text";
import { searchMessages } from "@/src/stores/chat-list";
import { hashesOn, hashOf, placeFile } from "./attachments/files";
import { camp, textsIn } from "./groups/camp";
import { postsOn } from "./help/square";
import { makeUpRelease, updateTo } from "./support/later-release";
import { sendAnyway } from "./support/modified-client";
import {
	expectTalking,
	read,
	statesOf,
	strangers,
	textsOf,
	verifiedPair,
} from "./support/scene";

const later = makeUpRelease({ newest: 3 });
const typesOf = async (who, other) =>
	(await chatOf(who, other)).map(({ type }) => type);

test("a record's added field is skipped by older releases, null from them, and unseen while unused", () => {
	const today = defineRecord({ first: countField });
	const grown = defineRecord({
		first: countField,
		added: countField.nullable(),
	});
	expect(today.decode(grown.encode({ first: 1, added: 2 }))).toEqual({
		first: 1,
	});
	expect(grown.decode(today.encode({ first: 1 }))).toEqual({
		first: 1,
		added: null,
	});
	expect(grown.encode({ first: 1, added: null })).toEqual(
		today.encode({ first: 1 }),
	);
	expect(today.decode(defineRecord({}).encode({}))).toBeNull();
});

test("a later release is added in person, chats and posts, with one more field in its payloads", async () => {
	const { world, a, b } = await strangers();
	const newer = await updateTo(later, b);
	await addInPerson(world, a, newer);
	await later.sendText(newer.phone, idOf(a), "one more field");
	await later.publishPost(newer.phone, { type: "need", text: "water" });
	await world.settle();
	expect(await textsOf(a, newer)).toEqual(["one more field"]);
	expect(await statesOf(newer, a)).toEqual(["delivered"]);
	expect(await postsOn(a)).toEqual(["water"]);
	await expectTalking(world, a, newer);
});

test("the longest reply to the longest quote arrives, and has room for one more field", async () => {
	const { world, a, b } = await verifiedPair();
	const newer = await updateTo(later, b);
	const longest = "🙂".repeat(MESSAGE_LIMIT.characters);
	const quoted = await later.sendText(newer.phone, idOf(a), longest);
	await later.replyTo(newer.phone, idOf(a), quoted);
	await later.sendText(newer.phone, idOf(a), longest);
	await world.run(MINUTE);
	expect(await textsOf(a, newer)).toEqual([longest, longest]);
});

test("an older member passes a later release's group messages on whole, to one who missed them", async () => {
	const { world, id, o, a, b } = await camp("ab");
	const newer = await updateTo(later, a);
	const { phone } = newer;
	world.part(o, b);
	await later.sendText(phone, id, "one more field");
	const poll = { type: "poll", body: "Which gate?", detail: Uint8Array.of(2) };
	await phone.storage.transact((tx) =>
		later.composeMessage(phone, tx, id, poll),
	);
	await world.run(MINUTE);
	world.part(o, newer);
	await world.run(MINUTE);
	const updated = await updateTo(later, b);
	await o.phone.storage.transact(o.phone.mesh.clearCarried);
	await meet(world, o, updated);
	await world.run(20 * MINUTE);
	expect(await textsIn(updated, id)).toEqual(["one more field"]);
	expect(
		valuesOn(updated, "SELECT body FROM messages WHERE type = 'poll'"),
	).toEqual(["Which gate?"]);
});

test("a message of an unknown type is kept and confirmed, and opens after the update, file and all", async () => {
	const { world, a, b } = await verifiedPair();
	const newer = await updateTo(later, b);
	const { phone } = newer;
	const poll = { type: "poll", body: "Which gate?", detail: Uint8Array.of(2) };
	await phone.storage.transact((tx) =>
		later.composeMessage(phone, tx, idOf(a), poll),
	);
	const video = placeFile(newer, "filmed", 20_000);
	await later.sendAttachment(phone, idOf(a), { type: "video", uri: "filmed" });
	await world.settle();
	await markRead(a.phone, idOf(newer));
	await a.restart();
	await world.run(MINUTE);
	expect(await typesOf(a, newer)).toEqual(["unknown", "unknown"]);
	expect(a.device.noticeHistory.at(-1).body).toMatch("Update the app");
	expect((await statesOf(newer, a))[0]).toBe("delivered");
	await readScreens(a.phone);

	const updated = await updateTo(later, a);
	await world.run(MINUTE);
	expect(await chatOf(updated, newer)).toMatchObject([
		{ type: "poll", body: "Which gate?", unread: true },
		{ type: "video", unread: true },
	]);
	expect(hashesOn(updated)).toEqual([hashOf(video)]);
	expect(await read(updated, searchMessages, "gate", 9)).toHaveLength(1);
	await later.markRead(updated.phone, idOf(newer));
	await world.run(5 * MINUTE);
	expect(await statesOf(newer, updated)).toEqual(["read", "read"]);
	inspectDisk(updated);
});

test("contacts learn each other's abilities through relays, whoever updates first", async () => {
	const { world, a, b } = await verifiedPair();
	const relay = await world.addPhone("R");
	world.part(a, b);
	for (const end of [a, b]) await meet(world, end, relay);
	const [aId, bId] = [a, b].map(idOf);
	const hasPolls = (who, id) => read(who, later.contactCan, id, "polls");

	const first = await updateTo(later, a);
	await world.run(MINUTE);
	expect(await hasPolls(first, bId)).toBe(false);
	const second = await updateTo(later, b);
	expect(await hasPolls(second, aId)).toBe(true);
	await world.run(MINUTE);
	expect(await hasPolls(first, bId)).toBe(true);

	world.part(first, relay);
	const restarted = await updateTo(later, first);
	await world.settle();
	expect(valuesOn(restarted, "SELECT ref FROM outbox")).toEqual([]);
});

test("a stranger cannot tell a phone with more abilities by its greeting or its packets' lengths", async () => {
	const abler = makeUpRelease({}, { addsFields: false });
	async function seenOf(release) {
		const { world, a, b } = await verifiedPair();
		const phone = release ? await updateTo(release, a) : a;
		await world.run(MINUTE);
		world.part(phone, b);
		await world.run(MINUTE);
		const greeting = await greetingOf(world, phone);
		const carrier = await world.addPhone("C");
		await setFindAllowed(phone.phone, idOf(b), true);
		await meet(world, phone, carrier);
		await world.settle();
		return {
			versions: decodeMessage(greeting[0]).versions,
			greeting: greeting.map(({ length }) => length),
			packets: valuesOn(
				carrier,
				"SELECT length(content) FROM relay_packets ORDER BY 1",
			),
		};
	}
	const seen = await seenOf(null);
	expect(seen.packets).not.toEqual([]);
	expect(await seenOf(abler)).toEqual(seen);
});

test("relays carry packets of unknown kinds and payloads, and ignore unknown link messages", async () => {
	const { world, a, b } = await strangers();
	const author = await world.addPhone("L");
	const radio = bareRadioBeside(world, a, await greetingOf(world, author));
	for (const other of [author, b]) await meet(world, a, other);
	const STORED_AND_RELAYED_KIND_11 = 63;
	const contents = [100, 5000].map((length) =>
		Buffer.alloc(length, STORED_AND_RELAYED_KIND_11),
	);
	await radio.say(Uint8Array.of(255, 1, 2, 3));
	for (const content of contents)
		await radio.say(encodePacket({ content, hops: 0, remaining: HOUR }));
	await sendAnyway(author, { kind: "public" }, Uint8Array.of(255, 0x80));
	await world.run(MINUTE);
	const carried = valuesOn(b, "SELECT content FROM relay_packets");
	expect(carried).toEqual(expect.arrayContaining(contents));
	expect(carried).toHaveLength(3);
});

test("phones with no version in common list each other once, until they part", async () => {
	const { world, a, b } = await verifiedPair();
	const newer = await updateTo(makeUpRelease({ oldest: 3, newest: 3 }), b);
	const listOn = ({ phone }) => phone.mesh.mismatches.get();
	await world.run(MINUTE);
	for (let look = 0; look < 10; look++) {
		await world.settle();
		expect([listOn(a), listOn(newer)]).toMatchObject([
			[{ outdated: "ours", discoveryId: newer.phone.mesh.discoveryId.get() }],
			[{ outdated: "theirs", discoveryId: a.phone.mesh.discoveryId.get() }],
		]);
		expect(a.phone.nearby.get()).toEqual([]);
	}
	world.part(a, newer);
	await world.run(3 * MINUTE);
	expect(listOn(a)).toEqual([]);
});
