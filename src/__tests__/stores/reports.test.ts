import { idOf } from "@/sim/people";
import { blockPerson, removeContact, setLabel } from "@/src/actions/contacts";
import { discardConversation, sendText } from "@/src/actions/messages";
import { sendPosition } from "@/src/actions/points";
import { fileReport } from "@/src/actions/reports";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { listBlocked } from "@/src/stores/blocks";
import { getPoint } from "@/src/stores/points";
import { listEvidence, listReports, listWrittenBy } from "@/src/stores/reports";
import { evidenceText } from "@/src/text/reports";
import { FIX, feedOf, post } from "../help/square";
import { contactOf, groupOfThree, read, verifiedPair } from "../support/scene";

test("a report is offered that person's latest messages, from their chat and from groups", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const [who, chat, text] of [
		[a, idOf(owner), "too old"],
		[a, id, "first"],
		[a, idOf(owner), "second"],
		[a, id, "third"],
		...Array(3).fill([c, id, "someone else's"]),
		[owner, idOf(a), "mine"],
	]) {
		await sendText(who.phone, chat, text);
		await world.run(MINUTE);
	}
	const offered = await read(owner, listWrittenBy, idOf(a), 3);
	expect(offered.map(({ body }) => body)).toEqual(["third", "second", "first"]);
});

test("a report keeps their own nickname, and a position after its chat is deleted", async () => {
	const { world, a, b } = await verifiedPair();
	b.device.fix.set({ lat: -33.856784, lon: 151.215297, accuracy: 12 });
	await sendPosition(b.phone, idOf(a));
	await setLabel(a.phone, idOf(b), "From the queue");
	await world.settle();
	const offered = await read(a, listWrittenBy, idOf(b), 5);
	const id = await fileReport(
		a.phone,
		await contactOf(a, b),
		{ kind: "other" },
		offered,
	);
	await discardConversation(a.phone, idOf(b));
	expect(await read(a, listReports)).toMatchObject([
		{ name: "B", label: "From the queue" },
	]);
	const [kept] = await read(a, listEvidence, id);
	expect(evidenceText(kept)).toMatch(/-33.85678, 151.21530.*accurate to 12\sm/);
});

test("a report from the blocked list keeps the nickname of a removed contact", async () => {
	const { a, b } = await verifiedPair();
	await setLabel(a.phone, idOf(b), "Creep");
	await blockPerson(a.phone, await contactOf(a, b));
	await removeContact(a.phone, idOf(b));
	const [blocked] = await read(a, listBlocked);
	await fileReport(a.phone, blocked, { kind: "other" }, []);
	expect(await read(a, listReports)).toMatchObject([
		{ name: "B", label: "Creep" },
	]);
});

test("a reported post's coordinates outlive the post", async () => {
	const { world, a, b } = await verifiedPair();
	b.device.fix.set(FIX);
	await post(b, "Come alone", { withPosition: true });
	await world.settle();
	const [{ id, type, text }] = await feedOf(a);
	const point = await read(a, getPoint, "post", id);
	const reportId = await fileReport(
		a.phone,
		await contactOf(a, b),
		{ kind: "other" },
		[{ id, type, heading: type, body: text, sentOn: 0, point }],
	);
	world.part(a, b);
	await world.run(73 * HOUR);
	expect(await feedOf(a)).toEqual([]);
	const [kept] = await read(a, listEvidence, reportId);
	expect(evidenceText(kept)).toMatch(/Come alone.*51.50000, -0.12000/s);
});
