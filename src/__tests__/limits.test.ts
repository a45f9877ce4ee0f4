import { readFileSync } from "node:fs";
import { waysOf } from "@/sim/forging";
import { databaseOf, valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import { pickFile, pickPhoto } from "@/sim/picked-files";
import { formHousehold } from "@/sim/week/households";
import { createGroup, leaveGroup } from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { publishPost } from "@/src/actions/posts";
import { savePhoto } from "@/src/actions/profile";
import { fileReport } from "@/src/actions/reports";
import { raiseSos } from "@/src/actions/sos";
import { requestConsent } from "@/src/actions/waves";
import { admit } from "@/src/inbound/admission";
import { DAY, HOUR } from "@/src/lib/durations";
import {
	attachmentDetail,
	fileAnswerPayload,
} from "@/src/protocol/payloads/attachments";
import { wavePayload } from "@/src/protocol/payloads/consent";
import { clipPiecePayload } from "@/src/protocol/payloads/help";
import { renewalOfferPayload } from "@/src/protocol/payloads/pair";
import { changeGroupKey } from "@/src/services/groups/owning";
import { insertHiddenCard } from "@/src/stores/hidden-cards";
import { hearOnce, rememberPermanently } from "@/src/stores/public-area";
import { attachmentOn, sendFile } from "./attachments/files";
import { read, strangers, verifiedPair } from "./support/scene";

const rows = (who, table) => valuesOn(who, `SELECT count(*) FROM ${table}`)[0];
const freshKeys = ({ phone: { crypto } }) =>
	crypto.signingKeys(crypto.random(32));
const underFreshKey = (who) => ({
	phone: { ...who.phone, signing: freshKeys(who) },
});

async function times(count, act) {
	const results = [];
	for (let at = 0; at < count; at++) results.push(await act(at));
	return results;
}

/** Straight to admission, past the mesh's own limits. */
function hand(author, reader, source, payload, link = "link") {
	const [{ origin, enclose }] = waysOf(source, author, reader);
	const arrival = {
		origin,
		payload: enclose(payload),
		link,
		hops: 1,
		remaining: DAY,
	};
	return read(reader, (tx) => admit(reader.phone, tx, arrival));
}

test("each row of docs/limits.md names a test that exists", () => {
	const [, , ...limits] = readFileSync("docs/limits.md", "utf8").match(
		/^\|(?! \*\*).*/gm,
	);
	for (const limit of limits) {
		const tests = [...limit.matchAll(/\[([^\]]+)\]\(\.\.\/([^)]+)\)/g)];
		expect([limit, tests.length > 0]).toEqual([limit, true]);
		for (const [link, title, file] of tests)
			expect([link, readFileSync(file, "utf8").includes(title)]).toEqual([
				link,
				true,
			]);
	}
});

test("a place, an SOS note and a report have their lengths", async () => {
	const { phone } = (await strangers()).a;
	const person = { id: "someone", name: "B", avatar: 0 };
	for (const [most, write] of [
		[60, (place) => publishPost(phone, { type: "need", text: "Water", place })],
		[
			280,
			(text) => raiseSos(phone, { status: "help", audience: "everyone", text }),
		],
		[450, (note) => fileReport(phone, person, { kind: "other", note }, [])],
	]) {
		await write("é".repeat(most));
		await expect(write("é".repeat(most + 1))).rejects.toThrow(`${most}`);
	}
});

test("a profile photo past its budget is refused", async () => {
	const { a } = await strangers();
	const save = (size) =>
		savePhoto(
			a.phone,
			{ ...pickPhoto(a), uri: pickFile(a, new Uint8Array(size)) },
			"contacts",
		);
	await save(48 * 1024);
	await expect(save(48 * 1024 + 1)).rejects.toThrow("too large");
});

test("a voice note lasts 90 s at most", async () => {
	const { a, b } = await verifiedPair();
	await sendFile(a, b, 9, { type: "voice", durationMs: 95_000 });
	const [detail] = valuesOn(
		a,
		"SELECT detail FROM messages WHERE type = 'voice'",
	);
	const sent = attachmentDetail.decode(Uint8Array.from(detail));
	expect(sent.durationMs).toBe(90_000);
	expect(
		attachmentDetail.decode(
			attachmentDetail.encode({ ...sent, durationMs: 90_001 }),
		),
	).toBeNull();
});

test("a file is sent again 32 times", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	await sendFile(a, b, 9);
	await times(40, (at) =>
		hand(
			b,
			a,
			"contact",
			fileAnswerPayload.make({
				sequence: 1,
				revision: at + 1,
				outcome: "wanted",
				pieces: 0,
			}),
		),
	);
	expect((await attachmentOn(a)).resends).toBe(32);
});

test("early pieces are kept for 48 files in one place", async () => {
	const { a, b } = await strangers();
	const piece = clipPiecePayload.make({
		serial: 1,
		index: 0,
		bytes: Uint8Array.of(1),
	});
	await times(50, () => hand(underFreshKey(a), b, "public", piece));
	expect(b.device.disk.files.size).toBe(48);
});

test("the inbox keeps the newest 48 waves, and knows 2,000 again", async () => {
	const { a, b } = await strangers();
	const { crypto } = a.phone;
	const remember = databaseOf(b).prepare(
		"INSERT INTO seen_waves (id) VALUES (?)",
	);
	await times(1990, (at) => remember.run(`earlier ${at}`));
	await times(50, (at) => {
		const wave = wavePayload.make({
			nickname: `${at}`,
			discoveryId: null,
			throwAwayKey: crypto.sealingKeys(crypto.random(32)).publicKey,
			replySecret: crypto.random(32),
			crosses: null,
		});
		return hand(underFreshKey(a), b, "sealed", wave, `link ${at}`);
	});
	const waiting = valuesOn(b, "SELECT nickname + 0 FROM waves");
	expect([waiting.length, Math.max(...waiting), rows(b, "seen_waves")]).toEqual(
		[48, 49, 2000],
	);
});

test("100 waves can be out at once", async () => {
	const { a } = await strangers();
	const ask = () =>
		requestConsent(
			a.phone,
			Buffer.from(freshKeys(a).publicKey).toString("hex"),
		);
	await times(100, ask);
	await expect(ask()).rejects.toThrow("100 waves are waiting");
});

test("a contact cannot pile up keys or invitations", async () => {
	const { world, a, b } = await verifiedPair();
	await times(12, (at) => createGroup(a.phone, `Group ${at}`, [idOf(b)]));
	await world.settle();
	expect(rows(b, "chat_groups")).toBe(10);
	await times(20, () =>
		hand(
			a,
			b,
			"contact",
			renewalOfferPayload.make({ throwAwayKey: a.phone.crypto.random(32) }),
		),
	);
	expect(rows(b, "channel_keys WHERE channel LIKE 'contact:%'")).toBe(12);
});

test("a group's old keys and a farewell do not last", async () => {
	const { world, a, b } = await strangers();
	const { groupId } = await formHousehold(world, a, [b]);
	const keys = () => rows(a, "channel_keys WHERE channel LIKE 'group:%'");
	world.part(a, b);
	b.device.kill();
	await times(60, () => read(a, (tx) => changeGroupKey(a.phone, tx, groupId)));
	await b.restart();
	world.link(a, b);
	await world.settle();
	await sendText(b.phone, groupId, "Under the latest key");
	await world.settle();
	b.device.kill();
	await world.run(7 * DAY - HOUR);
	expect(keys()).toBe(1 + 48);
	await world.run(2 * HOUR);
	expect(keys()).toBe(1);

	await leaveGroup(a.phone, groupId);
	await world.run(30 * DAY - HOUR);
	expect(rows(a, "outbox")).toBe(1);
	await world.run(2 * HOUR);
	expect([rows(a, "outbox"), rows(a, "memberships")]).toEqual([0, 0]);
});

test("500 hidden cards and 50,000 posts are known again", async () => {
	const { a } = await strangers();
	await read(a, async (tx) => {
		await times(501, (at) => insertHiddenCard(tx, { id: `${at}`, link: null }));
		for (const id of ["hidden", "oldest", "next"]) await hearOnce(tx, id);
		await rememberPermanently(tx, "hidden");
		await tx.run(
			"INSERT INTO heard (seq, id, revision) VALUES (50001, 'much later', 0)",
		);
		await hearOnce(tx, "newest");
	});
	expect([
		rows(a, "hidden_cards"),
		rows(a, "hidden_cards WHERE id = '0'"),
	]).toEqual([500, 0]);
	expect(valuesOn(a, "SELECT id FROM heard ORDER BY seq")).toEqual([
		"hidden",
		"next",
		"much later",
		"newest",
	]);
});
