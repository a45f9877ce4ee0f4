import { inspectDisk } from "@/sim/inspection";
import { addInPerson, idOf } from "@/sim/people";
import {
	createGroup,
	inviteToGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { hasEnded } from "@/src/rules/groups";
import { openWorld } from "../support/scene";
import {
	groupOn,
	linesIn,
	namesIn,
	passAsleep,
	receiptsOf,
	stateIn,
	textsIn,
} from "./camp";

const STEPS = 70;
/** Set GROUP_SEEDS to try more. */
const SEEDS = Array.from(
	{ length: Number(process.env.GROUP_SEEDS ?? 3) },
	(_, at) => at + 1,
);

test.each(SEEDS)(
	"after joins, leaves, removals, handovers and partings, everyone has exactly the messages meant for them (seed %i)",
	async (seed) => {
		const { pick, shuffled } = createRandom(seed, "group history");
		const world = openWorld({ seed });
		const people = [];
		for (const name of "ABCDE") people.push(await world.addPhone(name));
		const pairs = people.flatMap((one, at) =>
			people.slice(0, at).map((other) => [one, other]),
		);
		for (const pair of pairs) await addInPerson(world, ...pair);

		const [founder, ...first] = people.slice(0, 4);
		const id = await createGroup(founder.phone, "Camp", first.map(idOf));
		/** The step at which each present member or invitee was invited. */
		const since = new Map([founder, ...first].map((who) => [who, -1]));
		const messages = [];
		const away = new Set();
		let step = 0;
		let longAbsences = 2;

		async function those(state) {
			const states = await Promise.all(people.map((who) => stateIn(who, id)));
			return shuffled(people.filter((_, at) => states[at] === state));
		}
		async function findOwner() {
			for (const who of await those("active"))
				if ((await groupOn(who, id)).ownerId === idOf(who)) return who;
		}
		async function listedBy(owner) {
			const { members } = await groupOn(owner, id);
			return people.filter((who) => members.some(({ id }) => id === idOf(who)));
		}
		/** Two must stay, or the group would rightly close. */
		async function canSpare(who) {
			const staying = (await those("active")).filter(
				(one) => one !== who && since.has(one),
			);
			return who && staying.length >= 2;
		}
		function arrange() {
			for (const pair of pairs)
				(away.has(pair[0]) === away.has(pair[1]) ? world.link : world.part)(
					...pair,
				);
		}
		async function leave(who) {
			const state = await (who && stateIn(who, id));
			if (!state || hasEnded(state) || !(await canSpare(who))) return;
			await leaveGroup(who.phone, id);
			since.delete(who);
		}

		async function write() {
			const members = await those("active");
			const [author] = members;
			if (!author) return;
			const text = `${author.name} at ${step}`;
			const messageId = await sendText(author.phone, id, text);
			// Someone who has not heard of their removal may still read, and be read by, others who have not.
			const mayRead = new Set([
				...since.keys(),
				...members,
				...(await those("joining")),
			]);
			messages.push({
				text,
				messageId,
				author,
				step,
				mayRead,
				mayBeLost: !since.has(author),
			});
		}
		async function join() {
			const [who] = await those("invited");
			if (who) await joinGroup(who.phone, id);
		}
		async function invite() {
			const owner = await findOwner();
			const listed = owner ? await listedBy(owner) : people;
			const unaware = [...(await those("active")), ...(await those("invited"))];
			const [who] = shuffled(
				people.filter((one) => ![...listed, ...unaware].includes(one)),
			);
			if (!who) return;
			await inviteToGroup(owner.phone, id, [idOf(who)]);
			since.set(who, step);
		}
		async function remove() {
			const owner = await findOwner();
			const who = owner && pick(await listedBy(owner));
			if (who === owner || !(await canSpare(who))) return;
			const seen = await textsIn(owner, id);
			for (const message of messages)
				message.mayBeLost ||=
					message.author === who && !seen.includes(message.text);
			await removeFromGroup(owner.phone, id, idOf(who));
			since.delete(who);
		}
		function move() {
			const who = pick(people);
			if (!away.delete(who)) away.add(who);
			arrange();
		}
		const acts = [
			...Array(6).fill(write),
			...Array(3).fill(join),
			...Array(3).fill(move),
			...Array(2).fill(invite),
			remove,
			() => leave(pick(people)),
			async () => leave(await findOwner()),
			() => pick(people).restart(),
			() => longAbsences-- > 0 && passAsleep(world, people, 80 * HOUR),
		];
		for (; step < STEPS; step++) {
			await world.run(MINUTE);
			await pick(acts)();
		}
		away.clear();
		arrange();
		await world.run(5 * MINUTE);
		for (const { phone } of await those("invited")) await joinGroup(phone, id);
		await world.run(10 * MINUTE);

		const members = await those("active");
		expect(await those("joining")).toHaveLength(0);
		expect((await findOwner())?.name).toBeDefined();
		for (const who of people) {
			const { name } = who;
			const texts = await textsIn(who, id);
			const isMember = members.includes(who);
			const leaked = messages.filter(
				({ text, mayRead }) => texts.includes(text) && !mayRead.has(who),
			);
			const lost = messages.filter(
				({ text, step, mayBeLost }) =>
					isMember &&
					!mayBeLost &&
					step > since.get(who) &&
					!texts.includes(text),
			);
			expect({
				name,
				leaked: leaked.map(({ text }) => text),
				lost: lost.map(({ text }) => text),
				doubled: texts.length - new Set(texts).size,
			}).toEqual({ name, leaked: [], lost: [], doubled: 0 });
			inspectDisk(who);
			if (!isMember) continue;
			expect(await namesIn(who, id)).toEqual(
				members.map(({ name }) => name).sort(),
			);
			if (!messages.some(({ mayBeLost }) => mayBeLost))
				expect((await linesIn(who, id)).join()).not.toContain("not arrived");
			for (const { author, messageId, step } of messages) {
				if (author !== who || step < since.get(who)) continue;
				const { state, ...recipients } = await receiptsOf(who, messageId);
				if (Object.keys(recipients).length > 0)
					expect({ name, step, state }).toEqual({
						name,
						step,
						state: "delivered",
					});
			}
		}
	},
	60_000,
);
