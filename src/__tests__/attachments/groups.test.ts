import { befriend, idOf, meet } from "@/sim/people";
import { cancelAttachment, requestAttachment } from "@/src/actions/attachments";
import { inviteToGroup, joinGroup } from "@/src/actions/groups";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { groupPiecePayload } from "@/src/protocol/payloads/attachments";
import { fillGaps } from "@/src/services/groups/filling";
import { carriedUsage } from "@/src/stores/mesh/usage";
import { getMessage } from "@/src/stores/messages";
import { updateSeat } from "@/src/stores/seats";
import { askForEverything, markOf } from "../groups/camp";
import { sendAnyway } from "../support/modified-client";
import { groupOfThree, read } from "../support/scene";
import { attachmentOn, hashesOn, sendFile, untilPartly } from "./files";

/** A and C reach each other only through the owner. */
async function camp() {
	const { world, owner, a, c, id } = await groupOfThree();
	const newcomer = await world.addPhone("N");
	await befriend(world, owner, newcomer);
	const everyone = { kind: "channel", channel: `group:${id}` };
	const tellGroup = (who, payload) =>
		sendAnyway(who, everyone, payload, { confirm: false });
	return { world, owner, a, c, newcomer, id, tellGroup };
}

test("a file reaches every member, also one who comes by after the sender has gone", async () => {
	const { world, owner, a, c, newcomer, id } = await camp();
	world.part(owner, c);
	const sent = await sendFile(a, id, 150_000, { type: "walkie" });
	await world.run(MINUTE);
	expect((await read(a, getMessage, sent.id)).state).toBe("relayed");
	world.part(owner, a);
	await world.run(HOUR);
	await meet(world, owner, c);
	await world.run(MINUTE);
	for (const member of [owner, c])
		expect(hashesOn(member)).toEqual([sent.hash]);
	expect(hashesOn(newcomer)).toEqual([]);
	await expect(sendFile(a, id, 262_145, { type: "document" })).rejects.toThrow(
		/just over 256.KB.*in a private chat/,
	);
});

test("one member's cancel stops it for them alone, and they can ask again", async () => {
	const { world, owner, a, c, id } = await camp();
	const { hash } = await sendFile(a, id, 150_000);
	await untilPartly(world, c);
	const theirs = await attachmentOn(c);
	await cancelAttachment(c.phone, theirs.id);
	await world.run(MINUTE);
	expect([hashesOn(owner), hashesOn(c)]).toEqual([[hash], []]);
	await requestAttachment(c.phone, theirs.id);
	await world.run(MINUTE);
	expect(hashesOn(c)).toEqual([hash]);
});

test("a member cannot write into another's file, nor a newcomer fetch an earlier one", async () => {
	const { world, owner, a, c, newcomer, id, tellGroup } = await camp();
	await tellGroup(
		c,
		groupPiecePayload.make({
			serial: 1,
			index: 0,
			bytes: new Uint8Array(8192),
		}),
	);
	await world.settle();
	const { hash } = await sendFile(a, id, 20_000);
	await world.settle();
	expect(hashesOn(owner)).toContain(hash);

	await inviteToGroup(owner.phone, id, [idOf(newcomer)]);
	await world.settle();
	await joinGroup(newcomer.phone, id);
	await world.settle();
	await askForEverything(newcomer, id, [a]);
	const later = await sendFile(a, id, 20_000);
	await world.run(MINUTE);
	expect(hashesOn(newcomer)).toEqual([later.hash]);
});

test("a member can still ask for a file after someone has joined, and the newcomer gets none of it", async () => {
	const { world, owner, a, c, newcomer, id } = await camp();
	const { hash } = await sendFile(a, id, 150_000);
	await untilPartly(world, c);
	const theirs = await attachmentOn(c);
	await cancelAttachment(c.phone, theirs.id);
	await inviteToGroup(owner.phone, id, [idOf(newcomer)]);
	await world.run(MINUTE);
	await joinGroup(newcomer.phone, id);
	await world.run(HOUR);
	await requestAttachment(c.phone, theirs.id);
	await world.run(MINUTE);
	expect([hashesOn(c), hashesOn(newcomer)]).toEqual([[hash], []]);
});

/** The owner has gone, and A reaches C only through a line of strangers. */
async function apart(strangers) {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const member of [a, c]) world.part(owner, member);
	const between = [];
	while (between.length < strangers)
		between.push(await world.addPhone(`S${between.length}`));
	const line = [a, ...between, c];
	for (const [at, phone] of line.slice(1).entries())
		await meet(world, line[at], phone);
	return { world, owner, a, c, id, between };
}

/** In whole copies of a file of four pieces. */
const copiesOn = async (who) =>
	Math.floor((await read(who, carriedUsage)).bytes / 49_000);
const FOUR_PIECES = 4 * 8192;

test("a photo reaches a member seven hops away, passes a bystander by, and is dropped once all have it", async () => {
	const { world, owner, a, c, id, between } = await apart(6);
	const bystander = await world.addPhone("B");
	await meet(world, between[0], bystander);
	const sent = await sendFile(a, id, FOUR_PIECES);
	await world.settle();
	expect(hashesOn(c)).toEqual([sent.hash]);
	expect([await copiesOn(between[3]), await copiesOn(bystander)]).toEqual([
		1, 0,
	]);
	await meet(world, owner, a);
	await world.run(6 * MINUTE);
	for (const phone of [...between, bystander, c])
		expect(await copiesOn(phone)).toBe(0);
});

test("a member who restarts halfway draws the rest", async () => {
	const { world, a, c, id } = await apart(2);
	const { hash } = await sendFile(a, id, 100_000);
	await untilPartly(world, c);
	await c.restart();
	await world.settle();
	expect(hashesOn(c)).toEqual([hash]);
});

test("a member who can draw it from nobody gets it by pockets, which carry it once however often it is asked for", async () => {
	const { world, a, c, id, between } = await apart(3);
	const [, last, pocket] = between;
	world.part(pocket, c);
	const { hash } = await sendFile(a, id, FOUR_PIECES);
	async function carry(from, to) {
		await world.run(MINUTE);
		world.part(pocket, from);
		await meet(world, pocket, to);
		await world.run(MINUTE);
	}
	await carry(last, c);
	expect(hashesOn(c)).toEqual([]);
	await carry(c, last);
	await read(a, async (tx) => {
		const lacking = { messages: [], files: [[markOf(a, id), 1, 0]] };
		await updateSeat(tx, { groupId: id, mark: markOf(c, id) }, { lacking });
		await fillGaps(a.phone, tx, id, markOf(c, id));
	});
	await world.run(MINUTE);
	expect(await copiesOn(pocket)).toBe(1);
	await carry(last, c);
	expect([hashesOn(c), await copiesOn(pocket)]).toEqual([[hash], 0]);
});

test("a member who has only the message draws the file from a contact met later", async () => {
	const { world, owner, a, c, id, between } = await apart(3);
	const [, , far] = between;
	const pocket = await world.addPhone("P");
	world.part(far, c);
	for (const phone of [owner, pocket]) await meet(world, far, phone);
	const { hash } = await sendFile(a, id, FOUR_PIECES);
	await world.settle();
	for (const phone of [owner, pocket]) world.part(far, phone);
	await meet(world, pocket, c);
	await world.run(MINUTE);
	expect([(await attachmentOn(c)).status, hashesOn(c)]).toEqual([
		"pending",
		[],
	]);
	await meet(world, owner, c);
	await world.settle();
	expect(hashesOn(c)).toEqual([hash]);
});
