import { befriend, idOf, meet } from "@/sim/people";
import { cancelAttachment, requestAttachment } from "@/src/actions/attachments";
import { inviteToGroup, joinGroup } from "@/src/actions/groups";
import { HOUR, MINUTE } from "@/src/lib/durations";
import {
	groupFileRequestPayload,
	groupPiecePayload,
} from "@/src/protocol/payloads/attachments";
import { getMessage } from "@/src/stores/messages";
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
	const author = a.phone.signing.publicKey;
	await tellGroup(
		newcomer,
		groupFileRequestPayload.make({ author, sequence: 1, pieces: 0 }),
	);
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
