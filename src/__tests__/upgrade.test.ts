import { readdirSync } from "node:fs";
import { base64 } from "@scure/base";
import { RELEASES, thawFamily } from "@/sim/freeze/release";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { chatOf, idOf } from "@/sim/people";
import { readScreens } from "@/sim/screen-reading";
import { createWorld } from "@/sim/world";
import { startSearch } from "@/src/actions/find";
import { joinGroup, leaveGroup, removeFromGroup } from "@/src/actions/groups";
import { replyTo, sendText } from "@/src/actions/messages";
import { endPost } from "@/src/actions/posts";
import { markSafe } from "@/src/actions/sos";
import { acceptWave } from "@/src/actions/waves";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { readCard } from "@/src/protocol/payloads/profile";
import { selectAttachments } from "@/src/stores/attachments";
import { listEarlyGrants } from "@/src/stores/find";
import { listGroupInvitations } from "@/src/stores/groups";
import { listMessages } from "@/src/stores/messages";
import { listMoments } from "@/src/stores/moments";
import { getPoint } from "@/src/stores/points";
import { getContactCard } from "@/src/stores/profile";
import { getTransfer } from "@/src/stores/transfers";
import { listWaves } from "@/src/stores/waves";
import { namesIn, stateIn } from "./groups/camp";
import { feedOf, sosOn } from "./help/square";
import {
	contactOf,
	expectTalking,
	read,
	statesOf,
	textsOf,
} from "./support/scene";

// sim/freeze/family.ts has the story. A failure here means that a feature no longer
// writes again what was waiting: see its `onResend`.
describe.each(readdirSync(RELEASES))(
	"a family that parts on release %s, updates and meets again",
	(version) => {
		let world, a, b, c, d, group;
		let overWifi = 0;
		const bodiesIn = async (who, id) =>
			(await read(who, listMessages, id, -1))
				.filter(({ type }) => type !== "event")
				.map(({ type, body }) => body || type)
				.reverse();
		const groupCalled = (title) =>
			valuesOn(a, `SELECT id FROM chat_groups WHERE title = '${title}'`)[0];
		const hoursAgo = (who, at) =>
			Math.round((who.phone.lifetime.now() - at) / HOUR);

		beforeAll(async () => {
			// Another seed, or the phones would draw the random values that they drew before.
			world = createWorld({ seed: 2 });
			world.settle = () => world.run(20 * SECOND);
			({ a, b, c, d } = await thawFamily(world, version));
			group = groupCalled("Family");
			world.wifi.meddle((bytes) => {
				overWifi += bytes.length;
				return bytes;
			});
			for (const other of [b, c, d]) world.link(a, other);
			await world.run(5 * MINUTE);
		});
		afterAll(() => world.stop());

		test("its history is whole, and what waited arrives once, in order and with its age", async () => {
			const chat = [
				"Delivered text",
				"Large.zip",
				"Carried text",
				"Waiting text",
				"Small.pdf",
			];
			for (const [who, other] of [
				[a, b],
				[b, a],
			])
				expect((await textsOf(who, other)).filter(Boolean)).toEqual(chat);
			expect(await statesOf(a, b)).toEqual([
				"read",
				"delivered",
				"delivered",
				"delivered",
				"delivered",
			]);
			const [sent, got] = [await chatOf(a, b), await chatOf(b, a)];
			for (const [index, { sentOn }] of got.entries())
				expect(Math.abs(sentOn - sent[index].sentOn)).toBeLessThan(5 * SECOND);
			const point = sent.find(({ type }) => type === "point");
			expect(await read(a, getPoint, "message", point.id)).toMatchObject({
				lat: 48.858_37,
			});
		});

		test("its files arrive, and the large one goes on from where it stopped", async () => {
			expect(
				await read(b, selectAttachments, "name <> '' ORDER BY name"),
			).toMatchObject([
				{ name: "Large.zip", status: "done", sizeBytes: 6_000_000 },
				{ name: "Small.pdf", status: "done" },
			]);
			expect(overWifi).toBeLessThan(3_100_000);
		});

		test("its group gets what waited, and goes on", async () => {
			await sendText(c.phone, group, "After the update");
			await world.settle();
			for (const member of [a, b, c]) {
				expect(await bodiesIn(member, group)).toEqual([
					"Delivered group text",
					"Waiting group text",
					"photo",
					"After the update",
				]);
				expect(
					await read(member, selectAttachments, "conversationId = ?", group),
				).toMatchObject([{ status: "done" }]);
			}
		});

		test("a group's new key, a join and a file's cancelling arrive", async () => {
			expect(await bodiesIn(b, groupCalled("Growing"))).toEqual([
				"Under a key that B lacks",
			]);
			await sendText(b.phone, groupCalled("Waiting join"), "Joined");
			await world.settle();
			expect(await bodiesIn(a, groupCalled("Waiting join"))).toEqual([
				"Joined",
			]);
			expect(
				await read(c, selectAttachments, "name = 'Cancelled.zip'"),
			).toMatchObject([{ failure: "withdrawn" }]);
		});

		test("its group confirms what waited, and outlives its owner", async () => {
			const written = (await read(b, listMessages, group, -1)).filter(
				({ mine }) => mine,
			);
			expect(written.map(({ state }) => state)).toEqual([
				"delivered",
				"delivered",
			]);
			await leaveGroup(a.phone, group);
			await world.settle();
			await sendText(b.phone, group, "Without A");
			await world.settle();
			expect((await bodiesIn(c, group)).at(-1)).toBe("Without A");
			expect(await bodiesIn(a, group)).not.toContain("Without A");
		});

		test("its moments, SOS, posts and profile arrive, and are no younger for it", async () => {
			const moments = await read(b, listMoments);
			expect(moments.map(({ text }) => text)).toEqual([
				"Waiting moment",
				"Delivered moment",
			]);
			expect(hoursAgo(b, moments[0].expiresAt)).toBe(-23);
			const statuses = await sosOn(b);
			expect(statuses.map(({ text }) => text).sort()).toEqual([
				"Private SOS",
				"Public SOS",
			]);
			expect(await sosOn(d)).toMatchObject([{ text: "Public SOS" }]);
			const [[need], [clip]] = [
				await feedOf(b, "need"),
				await feedOf(b, "walkie"),
			];
			expect(need.text).toBe("Waiting post");
			expect(await feedOf(c)).toHaveLength(2);
			expect(await read(b, getTransfer, clip.transferId)).toMatchObject({
				status: "done",
			});
			for (const { writtenAt } of [...statuses, need, clip])
				expect(hoursAgo(b, writtenAt)).toBe(1);
			const card = await read(a, getContactCard, idOf(b));
			expect(readCard(base64.decode(card)).about).toBe("Waiting profile");
		});

		test("its contacts stay verified, and Find works as it was allowed", async () => {
			for (const other of [b, c]) {
				expect(await contactOf(a, other)).toMatchObject({
					verified: true,
					verifiedByThem: true,
					findAllowed: false,
					findAllowedByThem: true,
				});
				expect(await contactOf(other, a)).toMatchObject({
					verified: true,
					findAllowed: true,
					findAllowedByThem: false,
				});
			}
			const isToldOfChanges = ({ device }) =>
				device.notices.has("changed-find");
			const hasFindChanged = version === "0.1.0";
			expect([a, b].map(isToldOfChanges)).toEqual([false, hasFindChanged]);
			expect(await read(b, listEarlyGrants)).toMatchObject(
				hasFindChanged ? [{ id: idOf(a) }] : [],
			);
			await startSearch(a.phone, idOf(b));
			await world.settle();
			expect(b.device.notices.has(`find-${idOf(a)}`)).toBe(true);
		});

		test("a wave, a yes to a wave and an invitation that waited all lead to a chat", async () => {
			await expectTalking(world, a, d);
			const [wave] = await read(c, listWaves);
			await acceptWave(c.phone, wave.id);
			const [invitation] = await read(c, listGroupInvitations);
			await joinGroup(c.phone, invitation.id);
			await world.settle();
			await sendText(c.phone, invitation.id, "Joined");
			await expectTalking(world, b, c);
			expect(await bodiesIn(a, invitation.id)).toEqual(["Joined"]);
		});

		test("what it wrote can be answered and ended in today's ways", async () => {
			const [old] = await chatOf(b, a);
			await replyTo(b.phone, idOf(a), old.id);
			await sendText(b.phone, idOf(a), "A reply");
			const [need] = await feedOf(c, "need");
			await endPost(c.phone, need.id, "withdrawn");
			for (const { phone } of [a, c]) await markSafe(phone);
			await world.settle();
			expect(await textsOf(a, b)).toContain("A reply");
			expect(await feedOf(b, "need")).toEqual([]);
			expect(await sosOn(b)).toMatchObject([
				{ status: "safe" },
				{ status: "safe" },
			]);
			expect(await sosOn(d)).toMatchObject([{ status: "safe" }]);
		});

		test("its groups can lose members", async () => {
			const [growing, joined] = ["Growing", "Waiting join"].map(groupCalled);
			await removeFromGroup(a.phone, growing, idOf(c));
			await leaveGroup(b.phone, joined);
			await world.run(MINUTE);
			await sendText(b.phone, growing, "Without C");
			await world.settle();
			expect(await stateIn(c, growing)).toBe("removed");
			expect(await namesIn(a, joined)).not.toContain("B");
			expect(await bodiesIn(a, growing)).toContain("Without C");
			expect(await bodiesIn(c, growing)).not.toContain("Without C");
		});

		test("every phone's screens and disk are sound", async () => {
			for (const who of [a, b, c, d]) {
				await readScreens(who.phone);
				inspectDisk(who);
				expect(valuesOn(who, "SELECT id FROM resends")).toEqual([]);
			}
		});
	},
);
