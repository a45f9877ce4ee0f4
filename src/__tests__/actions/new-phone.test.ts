import { databaseOf } from "@/sim/inspection";
import { addInPerson, befriend, chatOf, idOf, meet } from "@/sim/people";
import { pickFile } from "@/sim/picked-files";
import { sendAttachment } from "@/src/actions/attachments";
import {
	blockPerson,
	setFindAllowed,
	setLabel,
	setRevoked,
} from "@/src/actions/contacts";
import { startSearch } from "@/src/actions/find";
import { createGroup, joinGroup } from "@/src/actions/groups";
import {
	discardConversation,
	markRead,
	sendText,
} from "@/src/actions/messages";
import { replacePhone, tellApart } from "@/src/actions/new-phone";
import { sendPosition } from "@/src/actions/points";
import { retryUndelivered } from "@/src/actions/undelivered";
import { findTwins } from "@/src/rules/new-phone";
import { listChats } from "@/src/stores/chat-list";
import { listContacts, listPhoneOwners } from "@/src/stores/contacts";
import { getGroup } from "@/src/stores/groups";
import { listMessages } from "@/src/stores/messages";
import { getLastPointId } from "@/src/stores/points";
import { summaryOfMessage } from "@/src/text/messages";
import {
	contactOf,
	read,
	say,
	statesOf,
	textsOf,
	verifiedPair,
} from "../support/scene";

const linesOf = async (who, chatId) =>
	(await read(who, listMessages, chatId, -1))
		.map(({ type, body }) => summaryOfMessage(type, body))
		.reverse();

async function newPhoneOfB({ world, a, b }) {
	world.part(a, b);
	const fresh = await world.addPhone("B2", { nickname: "B" });
	await addInPerson(world, a, fresh);
	return fresh;
}

test("field case 19: after a reinstall there is one B and one history, and the old key has no trust", async () => {
	const scene = await verifiedPair();
	const { world, a, b } = scene;
	await setLabel(a.phone, idOf(b), "Brother");
	await setFindAllowed(a.phone, idOf(b), true);
	const groupId = await createGroup(a.phone, "Camp", [idOf(b)]);
	await say(b, a, "from the old phone");
	await world.settle();
	await joinGroup(b.phone, groupId);
	await world.settle();
	const fresh = await newPhoneOfB(scene);
	await say(fresh, a, "from the new phone");
	await world.settle();

	expect(await replacePhone(a.phone, idOf(b), idOf(fresh))).toEqual([groupId]);
	expect(await read(a, listContacts)).toMatchObject([
		{ id: idOf(fresh), name: "Brother", verified: true, findAllowed: false },
	]);
	expect((await read(a, listChats, 9)).map(({ id }) => id).sort()).toEqual(
		[groupId, idOf(fresh)].sort(),
	);
	const history = [
		"from the old phone",
		expect.stringContaining("new phone."),
		"from the new phone",
	];
	expect(await linesOf(a, idOf(fresh))).toEqual(history);
	expect((await read(a, getGroup, groupId)).members).toHaveLength(1);

	const notices = a.device.noticeHistory.length;
	await say(b, a, "from a thief");
	await startSearch(b.phone, idOf(a));
	await sendText(a.phone, groupId, "secret");
	await meet(world, a, b);
	await world.settle();
	expect(await linesOf(a, idOf(fresh))).toEqual(history);
	expect(a.device.noticeHistory).toHaveLength(notices);
	expect(await linesOf(b, groupId)).not.toContain("secret");
	expect(await read(fresh, getGroup, groupId)).toBeNull();
});

test("what never arrived goes to the new phone only when the user resends it", async () => {
	const scene = await verifiedPair();
	const { world, a, b } = scene;
	const fresh = await newPhoneOfB(scene);
	await say(a, b, "lost");
	await sendAttachment(a.phone, idOf(b), {
		type: "document",
		name: "Map.pdf",
		uri: pickFile(a, new Uint8Array(900)),
	});
	await say(a, fresh, "first to the new phone");
	await replacePhone(a.phone, idOf(b), idOf(fresh));
	await world.settle();
	await markRead(fresh.phone, idOf(a));
	await world.settle();
	expect(await statesOf(a, fresh)).toEqual(["failed", "failed", "read"]);

	await retryUndelivered(a.phone, idOf(fresh));
	await say(a, fresh, "last");
	await world.settle();
	expect(await textsOf(fresh, a)).toEqual(await textsOf(a, fresh));
	expect(await statesOf(a, fresh)).toEqual([
		"delivered",
		"delivered",
		"read",
		"delivered",
	]);
});

test("Find does not lead to the old phone's last position", async () => {
	const scene = await verifiedPair();
	const { world, a, b } = scene;
	b.device.fix.set({ lat: 48.85, lon: 2.35, accuracy: 8 });
	await sendPosition(b.phone, idOf(a));
	await world.settle();
	expect(await read(a, getLastPointId, idOf(b))).not.toBeNull();
	const fresh = await newPhoneOfB(scene);
	await replacePhone(a.phone, idOf(b), idOf(fresh));
	expect(await read(a, getLastPointId, idOf(fresh))).toBeNull();
});

test("a shared name is pointed out until the user answers, and decides nothing", async () => {
	const scene = await verifiedPair();
	const { a, b } = scene;
	const fresh = await newPhoneOfB(scene);
	const twinsOf = async (who) =>
		findTwins(await contactOf(a, who), await read(a, listPhoneOwners));
	for (const who of [b, fresh])
		expect(await twinsOf(who)).toMatchObject({
			older: { id: idOf(b) },
			newer: { id: idOf(fresh) },
		});
	await tellApart(a.phone, idOf(fresh));
	expect(await twinsOf(b)).toBeUndefined();
	expect(await read(a, listContacts)).toHaveLength(2);
});

test("only a verified phone replaces, and only an earlier contact who is not revoked or blocked", async () => {
	const scene = await verifiedPair();
	const { world, a, b } = scene;
	const fresh = await newPhoneOfB(scene);
	const impostor = await world.addPhone("C", { nickname: "B" });
	await befriend(world, a, impostor);
	const expectRefused = (older, newer, code) =>
		expect(
			replacePhone(a.phone, idOf(older), idOf(newer)),
		).rejects.toMatchObject({ code });

	await expectRefused(b, impostor, "notVerified");
	await expectRefused(fresh, b, "cannotReplacePhone");
	await expectRefused(fresh, fresh, "cannotReplacePhone");
	await setRevoked(a.phone, idOf(b), true);
	await expectRefused(b, fresh, "cannotReplacePhone");
	await setRevoked(a.phone, idOf(b), false);
	await blockPerson(a.phone, await contactOf(a, b));
	await expectRefused(b, fresh, "cannotReplacePhone");
});

test.each([
	["a kill", (a) => a.restart(), 1800],
	["deleting the chat", (a, id) => discardConversation(a.phone, id), 0],
])(
	"%s in the middle of moving a long history leaves nothing behind",
	async (_name, interrupt, left) => {
		const scene = await verifiedPair();
		const { world, a, b } = scene;
		const fresh = await newPhoneOfB(scene);
		databaseOf(a).exec(`
		WITH RECURSIVE counted(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counted WHERE n < 1800)
		INSERT INTO messages (id, conversationId, senderId, mine, sequence, position, type, state, unread, sentOn, writtenAt, folded, body)
		SELECT n, '${idOf(b)}', '${idOf(b)}', 0, n, -n, 'text', 'delivered', 0, 0, 0, '', 'Old' FROM counted`);
		await replacePhone(a.phone, idOf(b), idOf(fresh));
		await interrupt(a, idOf(fresh));
		await world.settle();
		expect(await chatOf(a, fresh)).toHaveLength(left);
		expect(await chatOf(a, b)).toEqual([]);
	},
);
