import { addInPerson, befriend, chatOf, idOf } from "@/sim/people";
import { createWorld } from "@/sim/world";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { SECOND } from "@/src/lib/durations";
import { getContact } from "@/src/stores/contacts";

export const AGED_13 = { birthDate: "2012-01-01", mode: "protected" };

const worlds = [];
afterEach(() => Promise.all(worlds.splice(0).map((world) => world.stop())));

/** A world that stops with its test. */
export function openWorld(options) {
	const world = createWorld(options);
	worlds.push(world);
	return { ...world, settle: () => world.run(20 * SECOND) };
}

export async function strangers(options) {
	const world = openWorld(options);
	return { world, a: await world.addPhone("A"), b: await world.addPhone("B") };
}

export async function unverifiedPair(options) {
	const scene = await strangers(options);
	await befriend(scene.world, scene.a, scene.b);
	return scene;
}

export async function verifiedPair(options) {
	const scene = await strangers(options);
	await addInPerson(scene.world, scene.a, scene.b);
	return scene;
}

/** A and C are each the owner's contact, strangers to each other, and in range of the owner only. */
export async function groupOfThree() {
	const world = openWorld();
	const [owner, a, c] = [
		await world.addPhone("O"),
		await world.addPhone("A"),
		await world.addPhone("C"),
	];
	for (const member of [a, c]) await befriend(world, owner, member);
	const id = await createGroup(owner.phone, "Camp", [a, c].map(idOf));
	await world.settle();
	for (const member of [a, c]) await joinGroup(member.phone, id);
	await world.settle();
	return { world, owner, a, c, id };
}

export const read = (who, query, ...args) =>
	who.phone.storage.transact((tx) => query(tx, ...args));
export const contactOf = (who, other) => read(who, getContact, idOf(other));
export const say = (from, to, text) => sendText(from.phone, idOf(to), text);
export const textsOf = async (who, other) =>
	(await chatOf(who, other)).map(({ body }) => body);
export const statesOf = async (who, other) =>
	(await chatOf(who, other))
		.filter(({ mine }) => mine)
		.map(({ state }) => state);

export async function expectTalking(world, a, b) {
	const words = `at ${world.timeline.monotonic()}`;
	await say(a, b, `A ${words}`);
	await say(b, a, `B ${words}`);
	await world.settle();
	expect(await textsOf(b, a)).toContain(`A ${words}`);
	expect(await textsOf(a, b)).toContain(`B ${words}`);
}

/** The frames that a phone puts on the air from now on. */
export function recordAir(world, who) {
	const frames = [];
	world.air.tap((event) => {
		if (event.from !== who.name) return;
		if (event.kind === "frame") frames.push(Buffer.from(event.frame));
		if (event.kind === "advert") frames.push(Buffer.from(event.id));
	});
	return frames;
}
