import { valuesOn } from "@/sim/inspection";
import { type AppNetwork, createApp } from "@/sim/networks/app";
import type { Pair } from "@/sim/networks/types";
import { shortestPaths } from "@/sim/paths";
import { idOf } from "@/sim/people";
import { pickFile } from "@/sim/picked-files";
import { type Cue, play } from "@/sim/script";
import { sum } from "@/sim/statistics";
import { sendAttachment } from "@/src/actions/attachments";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { createRandom, type Random } from "@/src/platform/node/random";
import { MAX_HOPS } from "@/src/protocol/wire/packet";
import { carriedUsage } from "@/src/stores/mesh/usage";
import { gather, talk } from "./crowd";
import { type CrowdPlan, planCrowd } from "./crowd-plan";
import type { Scenario } from "./types";

const PHONES = 100;
const GROUPS = 3;
const MEMBERS = 16;
const PHOTOS_A_GROUP = 2;
const PHOTO_BYTES = 128_000;
const TEXT = "A text to the group".padEnd(40, ".");
/** Like the crowd's own texts, everything is sent early enough to arrive in the counted minutes. */
const SENT_WITHIN = 8 * MINUTE;

interface Group {
	owner: number;
	/** All but the owner. */
	invited: number[];
	members: number[];
	photographers: number[];
}

function planGroups(random: Random): Group[] {
	const everyone = random.shuffled(Array(PHONES).keys());
	return Array.from({ length: GROUPS }, (_, group) => {
		const members = everyone.slice(group * MEMBERS, (group + 1) * MEMBERS);
		const [owner = 0, ...invited] = members;
		const photographers = random.shuffled(members).slice(0, PHOTOS_A_GROUP);
		return { owner, invited, members, photographers };
	});
}

/** Before the crowd gathers, with the members standing together. Resolves with the group's id. */
async function formGroup(
	app: AppNetwork,
	{ owner, invited, members }: Group,
): Promise<string> {
	const links = invited.map(
		(member, at): Pair => [member, members[Math.floor(at / 4)] ?? owner],
	);
	for (const link of links) app.setInRange(link, true);
	const contacts = invited.map((member) => idOf(app.handset(member)));
	const id = await createGroup(app.handset(owner).phone, "Group", contacts);
	await app.world.run(MINUTE);
	for (const member of invited) await joinGroup(app.handset(member).phone, id);
	await app.world.run(2 * MINUTE);
	for (const link of links) app.setInRange(link, false);
	return id;
}

function cuesOf(
	app: AppNetwork,
	id: string,
	{ members, photographers }: Group,
	random: Random,
): Cue[] {
	function sendPhoto(from: number): Promise<string> {
		const handset = app.handset(from);
		const uri = pickFile(handset, random.bytes(PHOTO_BYTES));
		return sendAttachment(handset.phone, id, { type: "photo", uri });
	}
	return [
		...members.map((from) => () => sendText(app.handset(from).phone, id, TEXT)),
		...photographers.map((from) => () => sendPhoto(from)),
	].map((act) => ({ act, at: random.between(0, SENT_WITHIN) }));
}

/** For each photo and each member within eight hops of its sender, whether they have all of it. */
function copiesOf(
	app: AppNetwork,
	{ links }: CrowdPlan,
	{ members, photographers }: Group,
): boolean[] {
	const neighbours = (phone: number): number[] =>
		links
			.filter((link) => link.includes(phone))
			.map(([a, b]) => (a === phone ? b : a));
	return photographers.flatMap((from) => {
		const reached = shortestPaths(from, MAX_HOPS, neighbours);
		return members
			.filter((member) => reached.has(member))
			.map((member) =>
				valuesOn(
					app.handset(member),
					"SELECT authorId FROM transfers WHERE status = 'done'",
				).includes(idOf(app.handset(from))),
			);
	});
}

async function heldByBystanders(
	app: AppNetwork,
	plans: Group[],
): Promise<number> {
	const bystanders = [...Array(PHONES).keys()].filter(
		(phone) => !plans.some(({ members }) => members.includes(phone)),
	);
	const held = await Promise.all(
		bystanders.map((phone) =>
			app.handset(phone).phone.storage.transact(carriedUsage),
		),
	);
	return sum(held.map(({ bytes }) => bytes)) / bystanders.length;
}

export const groups: Scenario = {
	usage: "groups",
	summary: "Three groups of 16 trade texts and photos in a still crowd of 100",
	files: { least: 0, most: 0 },
	options: [],
	async run({ seed }) {
		const crowd = planCrowd(PHONES, createRandom(seed, "crowd"));
		const random = createRandom(seed, "groups");
		const plans = planGroups(random);
		const isNew = (pair: Pair): boolean =>
			!crowd.friends.some((known) => pair.every((end) => known.includes(end)));
		const ownersFriends = plans
			.flatMap(({ owner, invited }) =>
				invited.map((member): Pair => [owner, member]),
			)
			.filter(isNew);
		const app = await createApp({
			seed,
			phones: PHONES,
			friends: [...crowd.friends, ...ownersFriends],
			radio: { frameBytes: 512 },
		});
		const cues: Cue[] = [];
		for (const plan of plans)
			cues.push(...cuesOf(app, await formGroup(app, plan), plan, random));

		await gather(app, crowd);
		const talking = await talk(app, crowd, "talking", cues);
		// Pieces go to carriers minutes after they are sent, so the hour counts too.
		const after = await play(app, { title: "an hour", duration: HOUR });
		const copies = plans.flatMap((plan) => copiesOf(app, crowd, plan));
		const figures = {
			app: {
				bytes: talking.bytes + after.bytes,
				whole: copies.filter(Boolean).length / copies.length,
				bystanderBytes: await heldByBystanders(app, plans),
			},
		};
		await app.world.stop();
		return { json: figures, table: figures };
	},
};
