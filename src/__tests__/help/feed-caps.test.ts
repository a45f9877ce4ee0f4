import { meet } from "@/sim/people";
import { admit } from "@/src/inbound/admission";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { plainEnvelope } from "@/src/protocol/envelope";
import { POST_CAPS, POST_LASTS } from "@/src/rules/posts";
import { strangers } from "../support/scene";
import { madePost, post, postsOn } from "./square";

const CAP = POST_CAPS.written.strangers;

/** Each under a fresh key, and `perLink` of them from each meeting. */
function receivePosts({ phone }, text, count, { perLink, age }) {
	return phone.storage.transact(async (tx) => {
		for (let index = 0; index < count; index++)
			await admit(phone, tx, {
				origin: { kind: "public", author: phone.crypto.random(32) },
				payload: plainEnvelope(madePost({ type: "message", text })),
				remaining: POST_LASTS - age,
				link: `${text} ${Math.floor(index / perLink)}`,
				hops: 2,
			});
	});
}

const countOn = async (who, text) =>
	(await postsOn(who)).filter((each) => each === text).length;

test.each([
	[300, DAY],
	[CAP, DAY],
	[CAP, 10 * MINUTE],
])(
	"30 fresh posts from one neighbour all show, in a feed with %i from many meetings that are %i ms old",
	async (count, age) => {
		const { world, a: reader, b: neighbour } = await strangers();
		await receivePosts(reader, "old", count, { perLink: 1, age });
		for (const type of ["alert", "need"]) {
			const author = await world.addPhone(type);
			for (let index = 0; index < 15; index++)
				await post(author, "fresh", { type });
			await meet(world, author, neighbour);
		}
		await world.settle();
		await meet(world, neighbour, reader);
		await world.settle();
		expect(await countOn(reader, "fresh")).toBe(30);
		expect(await countOn(reader, "old")).toBe(Math.min(count, CAP - 30));
	},
);

test("a flood of fresh posts leaves half the feed to quiet sources, though the flooder reconnects", async () => {
	const { a: reader } = await strangers();
	const quiet = CAP / 2 - 20;
	await receivePosts(reader, "quiet", quiet, { perLink: 2, age: HOUR });
	await receivePosts(reader, "flood", CAP, { perLink: CAP / 10, age: 0 });
	expect(await countOn(reader, "quiet")).toBe(quiet);
	expect(await postsOn(reader)).toHaveLength(CAP);
});
