import { valuesOn } from "@/sim/inspection";
import { addInPerson, idOf, meet } from "@/sim/people";
import { endPost, followPost, quotePostInDraft } from "@/src/actions/posts";
import { switchMode } from "@/src/actions/settings";
import { freeStorage } from "@/src/actions/storage";
import { acceptWave, requestConsent } from "@/src/actions/waves";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { postEndPayload } from "@/src/protocol/payloads/help";
import {
	POST_CAPS,
	POST_ENDINGS,
	RESOLVED_POST_STAYS,
} from "@/src/rules/posts";
import { getDraft, setDraft } from "@/src/stores/conversations";
import { listWaves } from "@/src/stores/waves";
import { sendAnyway } from "../support/modified-client";
import { AGED_13, expectTalking, read, strangers } from "../support/scene";
import {
	carries,
	EVERYONE,
	FIX,
	feedOf,
	madePost,
	noticesOn,
	post,
	postsOn,
	talk,
} from "./square";

const NEED = "Insulin, please";

/** B has A's need. */
async function posted(draft) {
	const scene = await strangers();
	await meet(scene.world, scene.a, scene.b);
	scene.a.device.fix.set(FIX);
	await post(scene.a, NEED, { type: "need", ...draft });
	await scene.world.settle();
	return { ...scene, id: (await feedOf(scene.b))[0].id };
}

async function pass(world, one, other) {
	await meet(world, one, other);
	await world.settle();
	world.part(one, other);
	await world.run(2 * MINUTE);
}

test("an answer reaches an author who has left, and quotes their post", async () => {
	const { world, a, b, id } = await posted();
	world.part(a, b);
	await world.run(2 * MINUTE);
	await requestConsent(b.phone, idOf(a), id);
	await b.restart();
	for (const who of [a, b]) who.device.foreground.set(false);
	await meet(world, a, b);
	await world.settle();
	const [wave] = await read(a, listWaves);
	expect(wave.quote).toBe(NEED);
	expect(noticesOn(a)).toMatchObject([
		{
			title: "Someone answered your post",
			body: expect.stringContaining(NEED),
		},
	]);
	await acceptWave(a.phone, wave.id);
	await world.settle();
	await expectTalking(world, a, b);
});

test("answering a contact quotes their post once, and keeps what was typed", async () => {
	const { world, a, b, id } = await posted();
	await addInPerson(world, a, b);
	await read(b, setDraft, idOf(a), "Hello");
	await quotePostInDraft(b.phone, id);
	await quotePostInDraft(b.phone, id);
	expect(await read(b, getDraft, idOf(a))).toBe(
		`Hello\nAbout your post “${NEED}”: `,
	);
});

test("erasing everything withdraws the user's posts", async () => {
	const { world, a, b } = await posted();
	for (let more = 1; more < 10; more++) await post(a, `More ${more}`);
	await world.run(2 * MINUTE);
	expect(await postsOn(b)).toHaveLength(10);
	const erasing = a.install.erase();
	await world.run(MINUTE);
	await erasing;
	expect([await postsOn(b), carries(b, NEED)]).toEqual([[], false]);
});

test("a wave cannot quote someone else's post, or one that does not exist", async () => {
	const { world, b, id } = await posted();
	const meddler = await world.addPhone("M");
	await meet(world, meddler, b);
	for (const postId of [id, "00".repeat(16)]) {
		await requestConsent(meddler.phone, idOf(b), postId);
		await world.settle();
		expect(await read(b, listWaves)).toMatchObject([{ quote: null }]);
	}
	expect(noticesOn(b)).toMatchObject([{ title: "Someone new waved" }]);
});

test("a resolved post says so for an hour, tells whoever was on their way, and is passed on no more", async () => {
	const { world, a, b, id } = await posted({
		place: "Gate 3",
		withPosition: true,
	});
	const [child, latecomer] = [
		await world.addPhone("K", AGED_13),
		await world.addPhone("L"),
	];
	followPost(b.phone, id);
	world.part(a, b);
	await pass(world, a, child);
	expect(carries(child, NEED)).toBe(true);

	await Promise.all([
		endPost(a.phone, id, "resolved"),
		endPost(a.phone, id, "resolved"),
	]);
	expect(await feedOf(a)).toMatchObject([
		{ resolved: true, handedOver: false },
	]);
	await world.run(5 * HOUR);
	for (const who of [a, b]) {
		await who.restart();
		who.device.foreground.set(false);
	}
	await pass(world, a, child);
	await pass(world, child, b);
	expect(await feedOf(b)).toMatchObject([
		{ text: NEED, resolved: true, place: "", hasPoint: false },
	]);
	expect(noticesOn(b)).toMatchObject([
		{ title: "The post you were heading to is resolved" },
	]);
	await pass(world, b, latecomer);
	await world.run(RESOLVED_POST_STAYS);
	for (const who of [a, b, child, latecomer])
		expect([await feedOf(who), carries(who, NEED)]).toEqual([[], false]);
});

test.each(POST_ENDINGS)(
	"a post that comes after the news that it is %s is neither shown nor carried",
	async (ending) => {
		const { world, a, b, id } = await posted({ type: "alert" });
		const c = await world.addPhone("C");
		world.part(a, b);
		await world.run(2 * MINUTE);
		await endPost(a.phone, id, ending);
		await pass(world, a, c);
		await pass(world, b, c);
		for (const who of [b, c])
			expect([noticesOn(who), carries(who, NEED)]).toEqual([[], false]);

		await meet(world, a, c);
		await sendAnyway(a, EVERYONE, madePost({ text: NEED }), {
			edition: { topic: id, revision: 0 },
		});
		await world.settle();
		expect(carries(c, NEED)).toBe(false);
		await freeStorage(c.phone, "carried");
		await sendAnyway(a, EVERYONE, madePost({ text: NEED }));
		await world.settle();
		expect([await feedOf(c), c.device.noticeHistory]).toEqual([[], []]);
	},
);

test("nobody but its author can end a post, on a screen or in a relay's store", async () => {
	const { world, a, b, id } = await posted();
	const meddler = await world.addPhone("M");
	await meet(world, meddler, b);
	await world.settle();
	await endPost(meddler.phone, id, "withdrawn");
	await sendAnyway(
		meddler,
		EVERYONE,
		postEndPayload.make({ serial: 1, ending: "withdrawn" }),
		{ edition: { topic: id, revision: 2 } },
	);
	await world.settle();
	for (const who of [a, b])
		expect([await postsOn(who), carries(who, NEED)]).toEqual([[NEED], true]);
});

test("withdrawing a clip takes its pieces off other phones, and leaves the author's other posts", async () => {
	const { world, a, b } = await posted();
	await talk(a, 30_000);
	await world.run(MINUTE);
	await endPost(a.phone, (await feedOf(a, "walkie"))[0].id, "withdrawn");
	await world.settle();
	expect([await postsOn(b), b.device.disk.files.size]).toEqual([[NEED], 0]);
	expect(valuesOn(b, "SELECT id FROM relay_packets")).toHaveLength(2);
});

test("turning protected withdraws the posts that had left, when a phone comes in range", async () => {
	const { world, a, b } = await posted();
	world.part(a, b);
	await world.run(2 * MINUTE);
	await switchMode(a.phone, "protected");
	await pass(world, a, b);
	expect([await feedOf(b), carries(b, NEED)]).toEqual([[], false]);
});

test("a resolved post makes room for another", async () => {
	const { a, id } = await posted();
	for (let count = 1; count < POST_CAPS.written.perAuthor; count++)
		await post(a, "more");
	await endPost(a.phone, id, "resolved");
	await post(a, "more");
	expect(await postsOn(a)).toEqual(
		Array(POST_CAPS.written.perAuthor).fill("more"),
	);
});
