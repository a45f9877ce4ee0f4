import { chatOf, idOf, meet } from "@/sim/people";
import { cancelAttachment, requestAttachment } from "@/src/actions/attachments";
import { removeContact, setRevoked } from "@/src/actions/contacts";
import {
	discardConversation,
	discardMessage,
	retryMessage,
} from "@/src/actions/messages";
import { discardReport, fileReport } from "@/src/actions/reports";
import { HOUR } from "@/src/lib/durations";
import { DISK_RESERVE, FILE_LIMIT } from "@/src/rules/transfers";
import { contactOf, statesOf, verifiedPair } from "../support/scene";
import {
	attachmentOn,
	attachmentsOn,
	hashesOn,
	lastMessage,
	sendFile,
	untilPartly,
} from "./files";

async function midway() {
	const { world, a, b } = await verifiedPair();
	const { id, hash } = await sendFile(a, b, 200_000);
	await untilPartly(world, b);
	const theirs = await attachmentOn(b);
	return {
		world,
		a,
		b,
		id,
		theirs,
		async expectFailed(failure) {
			await world.settle();
			expect(await lastMessage(a, b)).toMatchObject({
				state: "failed",
				failure,
			});
			expect(await attachmentOn(b)).toMatchObject({
				status: "failed",
				failure,
			});
		},
		async expectDelivered() {
			await world.settle();
			expect(hashesOn(b)).toEqual([hash]);
			expect(await statesOf(a, b)).toEqual(["delivered"]);
			expect(await chatOf(b, a)).toHaveLength(1);
		},
	};
}

const RETRIES = [
	["sender", ({ a, id }) => retryMessage(a.phone, id)],
	["receiver", ({ b, theirs }) => requestAttachment(b.phone, theirs.id)],
];

test("the sender's cancel erases what had come, and only the sender undoes it", async () => {
	const { a, b, id, theirs, expectFailed, expectDelivered } = await midway();
	await cancelAttachment(a.phone, id);
	await expectFailed("withdrawn");
	await requestAttachment(b.phone, theirs.id);
	await expectFailed("withdrawn");
	expect(hashesOn(b)).toEqual([]);
	await retryMessage(a.phone, id);
	await expectDelivered();
});

test("the receiver's cancel stops the sender, and only the receiver undoes it", async () => {
	const { a, b, id, theirs, expectFailed, expectDelivered } = await midway();
	await cancelAttachment(b.phone, theirs.id);
	await expectFailed("declined");
	await retryMessage(a.phone, id);
	await expectFailed("declined");
	expect(hashesOn(b)).toEqual([]);
	await requestAttachment(b.phone, theirs.id);
	await expectDelivered();
});

test("when two cancels cross, asking again does not bring the file", async () => {
	const { world, a, b, id, theirs, expectFailed } = await midway();
	await cancelAttachment(a.phone, id);
	await cancelAttachment(b.phone, theirs.id);
	await world.settle();
	await requestAttachment(b.phone, theirs.id);
	await expectFailed("withdrawn");
	expect(hashesOn(b)).toEqual([]);
});

test.each(RETRIES)(
	"a full disk is told to both, and the %s can go on",
	async (_who, retry) => {
		const scene = await midway();
		scene.b.device.disk.freeBytes = DISK_RESERVE + 20_000;
		await scene.expectFailed("diskFull");
		scene.b.device.disk.freeBytes = 1e9;
		await retry(scene);
		await scene.expectDelivered();
	},
);

test("a disk too full even for the database only delays it", async () => {
	const { world, a, b, expectDelivered } = await midway();
	b.device.disk.freeBytes = 0;
	await world.settle();
	expect(await statesOf(a, b)).toEqual(["queued"]);
	b.device.disk.freeBytes = 1e9;
	await world.run(HOUR / 10);
	await expectDelivered();
});

test.each(RETRIES)(
	"a file spoilt on the disk is erased, and the %s can start again",
	async (_who, retry) => {
		const scene = await midway();
		scene.b.device.disk.files.get(scene.theirs.transferId)[5] ^= 1;
		await scene.expectFailed("damaged");
		expect(hashesOn(scene.b)).toEqual([]);
		await retry(scene);
		await scene.expectDelivered();
	},
);

test.each(RETRIES)(
	"it fails on both after 72 hours apart, and the %s can go on",
	async (_who, retry) => {
		const scene = await midway();
		const { world, a, b } = scene;
		world.part(a, b);
		await world.run(73 * HOUR);
		await scene.expectFailed("expired");
		await meet(world, a, b);
		await retry(scene);
		await scene.expectDelivered();
	},
);

test("it fails when the chat closes, and can be sent once that is open again", async () => {
	const { world, a, b, id, expectDelivered } = await midway();
	await setRevoked(a.phone, idOf(b), true);
	expect(await lastMessage(a, b)).toMatchObject({
		state: "failed",
		failure: "recognition",
	});
	await setRevoked(a.phone, idOf(b), false);
	await retryMessage(a.phone, id);
	await world.run(HOUR / 10);
	await expectDelivered();
});

test("a file that cannot go is refused with its reason, and leaves nothing", async () => {
	const { a, b } = await verifiedPair();
	const document = { type: "document", name: "a" };
	await expect(sendFile(a, b, 0, document)).rejects.toThrow("empty");
	await expect(sendFile(a, b, 300_000)).rejects.toThrow("the limit is 256 KB");
	await expect(
		sendFile(a, b, 1, { ...document, sizeBytes: FILE_LIMIT * 2 }),
	).rejects.toThrow("the limit is 4 GB");
	a.device.disk.freeBytes = 1024;
	await expect(sendFile(a, b, 4096, { sizeBytes: 4096 })).rejects.toThrow(
		"3 KB more free space",
	);
	await expect(sendFile(a, b, 4096)).rejects.toThrow("free space");
	expect(hashesOn(a)).toEqual([]);
	expect(await chatOf(a, b)).toEqual([]);
});

test("deleting a message in mid-transfer stops it, and late pieces leave no file", async () => {
	const { world, a, b, id, theirs } = await midway();
	await discardMessage(b.phone, theirs.id);
	await world.settle();
	await retryMessage(a.phone, id);
	await world.settle();
	expect(hashesOn(b)).toEqual([]);
	expect((await lastMessage(a, b)).failure).toBe("declined");
});

test("files go with their message, chat or contact, unless a report holds them", async () => {
	const { world, a, b } = await verifiedPair();
	const sent = [];
	for (let count = 0; count < 3; count++) sent.push(await sendFile(a, b, 9000));
	await world.settle();
	await discardMessage(a.phone, sent[0].id);
	await world.settle();
	expect(hashesOn(a)).toEqual([sent[1].hash, sent[2].hash]);
	await discardConversation(a.phone, idOf(b));
	const evidence = await lastMessage(b, a);
	const report = await fileReport(
		b.phone,
		await contactOf(b, a),
		{ kind: "upsetting" },
		[evidence],
	);
	await removeContact(b.phone, idOf(a));
	b.device.disk.files.set("left by a kill", new Uint8Array(5));
	await b.restart();
	await world.settle();
	expect(hashesOn(a)).toEqual([]);
	expect(hashesOn(b)).toEqual([sent[2].hash]);
	expect(await attachmentsOn(b)).toMatchObject([
		{ id: evidence.id, status: "done" },
	]);
	await discardReport(b.phone, report);
	await world.settle();
	expect(hashesOn(b)).toEqual([]);
});
