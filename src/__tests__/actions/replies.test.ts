import { valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import { pickPhoto } from "@/sim/picked-files";
import { sendAttachment } from "@/src/actions/attachments";
import { blockPerson } from "@/src/actions/contacts";
import {
	discardConversation,
	discardMessage,
	replyTo,
	retryMessage,
	sendText,
} from "@/src/actions/messages";
import { sendPosition } from "@/src/actions/points";
import { channelOf } from "@/src/protocol/channels";
import { quoteRecord, quoteTag } from "@/src/protocol/quote";
import { failMessage } from "@/src/services/messages/states";
import { toContact } from "@/src/services/sending";
import { LIVE_END, readWindow } from "@/src/stores/history-window";
import { getReplyTarget } from "@/src/stores/quotes";
import { FIX, isOnDisk } from "../help/square";
import { sendAnyway, textPayload } from "../support/modified-client";
import { groupOfThree, read, say, verifiedPair } from "../support/scene";

/** The message with these words as the chat screen gets it, with its quote. */
async function shown(who, chat, words) {
	const { messages, quotes } = await read(
		who,
		readWindow,
		chat,
		50,
		...LIVE_END,
	);
	const message = messages.find(({ body }) => body === words);
	return { ...message, quote: quotes[message.id] };
}

async function reply(who, chat, to, words) {
	await replyTo(who.phone, chat, (await shown(who, chat, to)).id);
	return sendText(who.phone, chat, words);
}

async function expectQuoting(who, chat, words, quoted, author) {
	expect((await shown(who, chat, words)).quote).toEqual({
		quotedId: (await shown(who, chat, quoted)).id,
		quotedSenderId: idOf(author),
		quotedType: "text",
		quotedText: quoted,
	});
}

test("a reply leads to its message on both phones, and outlives that message but not the chat", async () => {
	const { world, a, b } = await verifiedPair();
	await say(a, b, "Which gate?");
	await world.settle();
	await reply(b, idOf(a), "Which gate?", "North");
	await say(b, a, "Hurry");
	await world.settle();
	await expectQuoting(a, idOf(b), "North", "Which gate?", a);
	await expectQuoting(b, idOf(a), "North", "Which gate?", a);
	expect((await shown(a, idOf(b), "Hurry")).quote).toBeUndefined();

	await discardMessage(a.phone, (await shown(a, idOf(b), "Which gate?")).id);
	expect((await shown(a, idOf(b), "North")).quote).toMatchObject({
		quotedId: null,
		quotedSenderId: idOf(a),
	});
	expect(isOnDisk(a, "Which gate?")).toBe(false);
	await discardConversation(a.phone, idOf(b));
	expect(valuesOn(a, "SELECT id FROM quotes")).toEqual([]);
});

test("a waiting reply does not send the words of a message that was deleted unsent", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	const id = await say(a, b, "Door code 4821");
	await reply(a, idOf(b), "Door code 4821", "Wrong chat");
	await discardMessage(a.phone, id);
	world.link(a, b);
	await world.settle();
	expect((await shown(b, idOf(a), "Wrong chat")).quote.quotedText).toBeNull();
	expect([a, b].filter((who) => isOnDisk(who, "Door code"))).toHaveLength(0);
});

test("a position can be a reply", async () => {
	const { world, a, b } = await verifiedPair();
	await say(a, b, "Where?");
	await world.settle();
	await replyTo(b.phone, idOf(a), (await shown(b, idOf(a), "Where?")).id);
	b.device.fix.set(FIX);
	await sendPosition(b.phone, idOf(a));
	await world.settle();
	expect((await shown(a, idOf(b), "")).type).toBe("point");
	await expectQuoting(a, idOf(b), "", "Where?", a);
});

test("the chosen message is kept through a restart and a refusal, and only for its own chat", async () => {
	const { owner, a, c } = await groupOfThree();
	const id = await say(owner, a, "Private");
	await replyTo(owner.phone, idOf(a), id);
	await replyTo(owner.phone, idOf(c), id);
	await owner.restart();
	await expect(say(owner, a, "x".repeat(2001))).rejects.toThrow("Too long");
	expect(await read(owner, getReplyTarget, idOf(a))).toMatchObject({ id });
	expect(await read(owner, getReplyTarget, idOf(c))).toBeNull();
	await discardMessage(owner.phone, id);
	expect(await read(owner, getReplyTarget, idOf(a))).toBeNull();
});

test("a retried reply that overtakes its message shows a copy, then leads to it; both are as long as can be", async () => {
	const { world, a, b } = await verifiedPair();
	const [first, second] = ["🌊", "🔥"].map((emoji) => emoji.repeat(2000));
	world.part(a, b);
	const ids = [await say(a, b, first), await reply(a, idOf(b), first, second)];
	for (const id of ids)
		await read(a, (tx) => failMessage(a.phone, tx, id, "expired"));
	world.link(a, b);
	await retryMessage(a.phone, ids[1]);
	await world.settle();
	expect((await shown(b, idOf(a), second)).quote).toEqual({
		quotedId: null,
		quotedSenderId: idOf(a),
		quotedType: "text",
		quotedText: `${"🌊".repeat(99)}…`,
	});
	await retryMessage(a.phone, ids[0]);
	await world.settle();
	expect((await shown(b, idOf(a), second)).quote.quotedId).toBe(
		(await shown(b, idOf(a), first)).id,
	);
});

test("a photo can reply and be quoted, and its quote holds no picture", async () => {
	const { world, a, b } = await verifiedPair();
	await replyTo(a.phone, idOf(b), await say(a, b, "Look"));
	await sendAttachment(a.phone, idOf(b), { type: "photo", ...pickPhoto(a) });
	await world.settle();
	await expectQuoting(b, idOf(a), "", "Look", a);
	await reply(b, idOf(a), "", "Nice");
	await world.settle();
	expect((await shown(a, idOf(b), "Nice")).quote).toEqual({
		quotedId: (await shown(a, idOf(b), "")).id,
		quotedSenderId: idOf(a),
		quotedType: "photo",
		quotedText: "",
	});
});

test("in a group, a quote tells a member nothing about a message that they lack", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	await sendText(a.phone, id, "Tent 4");
	await world.settle();
	await reply(owner, id, "Tent 4", "Coming");
	await world.settle();
	for (const member of [a, c])
		await expectQuoting(member, id, "Coming", "Tent 4", a);

	await blockPerson(c.phone, { id: idOf(a), name: "A", avatar: 0 });
	await world.settle();
	await sendText(a.phone, id, "Something rude");
	await world.settle();
	await reply(owner, id, "Something rude", "Stop that");
	await world.settle();
	expect(Object.values((await shown(c, id, "Stop that")).quote)).toEqual(
		Array(4).fill(null),
	);
	for (const record of valuesOn(c, "SELECT record FROM quotes"))
		expect(quoteRecord.decode(Uint8Array.from(record))).toMatchObject({
			ownMessage: null,
			type: null,
			text: null,
		});
});

test("a modified client cannot reword a message, plant a quote in a group or quote another chat", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	await say(owner, a, "I owe you 5");
	await say(owner, c, "For C only");
	await world.settle();
	let sequence = 1000;
	async function forge(audience, chat, quoted) {
		const body = `Forged ${sequence++}`;
		const quote = quoteRecord.encode({
			position: quoted.position,
			tag: quoteTag(a.phone.crypto, quoted),
			ownMessage: false,
			type: 0,
			text: "I owe you 500",
		});
		await sendAnyway(a, audience, textPayload({ sequence, body, quote }));
		await world.settle();
		return (await shown(owner, chat, body)).quote;
	}

	const debt = await shown(owner, idOf(a), "I owe you 5");
	const secret = await shown(owner, idOf(c), "For C only");
	const direct = toContact(idOf(owner));
	const group = { kind: "channel", channel: channelOf("group", id) };
	expect(await forge(direct, idOf(a), debt)).toMatchObject({
		quotedText: "I owe you 5",
	});
	expect(await forge(direct, idOf(a), secret)).toMatchObject({
		quotedId: null,
	});
	expect(await forge(group, id, debt)).toMatchObject({
		quotedId: null,
		quotedText: null,
	});
});
