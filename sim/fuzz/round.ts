import assert from "node:assert/strict";
import { createActivity } from "@/sim/activity";
import { tryAddingInPerson } from "@/sim/activity/introducing";
import { nameOf, overhear } from "@/sim/forging";
import { inspectDisk } from "@/sim/inspection";
import { addInPerson, chatOf, idOf } from "@/sim/people";
import { readScreens } from "@/sim/screen-reading";
import { tourFeatures } from "@/sim/tour";
import { createWorld, type Handset } from "@/sim/world";
import { sendText } from "@/src/actions/messages";
import { HANDLERS } from "@/src/inbound/handlers";
import { DAY, MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { boxTargets } from "./boxes";
import { decoderTargets } from "./decoders";
import { fuzzExchanges } from "./exchanges";
import { meshTargets } from "./mesh";
import { type Overheard, payloadTargets } from "./payloads";
import { streamTargets } from "./streams";
import { countInput, type Tally } from "./tally";
import { tamper } from "./tampering";
import type { Round, Targets } from "./types";

const SHARES = {
	payloads: 0.1,
	introductions: 0.02,
	mesh: 0.02,
	streams: 0.05,
	boxes: 0.02,
	decoders: 0.79,
};

async function expectUnharmed(
	{ world, user }: Round,
	everyone: Handset[],
): Promise<void> {
	for (const other of everyone) if (other !== user) other.device.kill();
	await world.run(SECOND);
	inspectDisk(user);
	await readScreens(user.phone);
	await user.restart();
	user.device.setSuspended(true);
	await world.run(4 * DAY);
	user.device.setSuspended(false);
	await world.run(SECOND);
	inspectDisk(user);
	const newcomer = await world.addPhone("Newcomer");
	await addInPerson(world, user, newcomer);
	await sendText(newcomer.phone, idOf(user), "Still there?");
	await world.run(MINUTE);
	assert.equal((await chatOf(user, newcomer)).length, 1);
	for (const { device } of [user, newcomer]) device.kill();
}

/** Gives a phone that is using every feature this many hostile inputs, and throws on the first fault. */
export async function fuzzRound(
	seed: number,
	inputs: number,
	tally: Tally,
): Promise<void> {
	const world = createWorld({ seed });
	const random = createRandom(seed, "fuzz");
	const tampering = { random, tally, unseen: new Set(HANDLERS.map(nameOf)) };
	const overheard: Overheard = [];
	let unresponsive: Handset[] = [];
	const stopOverhearing = overhear((fields, handler, phone) => {
		overheard.push([fields, handler]);
		return unresponsive.some((each) => each.phone === phone)
			? "ignore"
			: "handle";
	});

	async function feed(
		share: number,
		targets: Targets,
		between?: () => Promise<void>,
	): Promise<void> {
		const named = random.shuffled(Object.entries(targets));
		const count = Math.round(inputs * share);
		for (let done = 0; done < count; done++) {
			// Targets join one by one, or those that end a group or a search would always cut the others short.
			const [name, attempt] = random.pick(
				named.slice(0, 3 + (2 * named.length * done) / count),
			);
			try {
				countInput(tally, name, await attempt());
			} catch (cause) {
				throw new Error(`${name}: ${cause}`, { cause });
			}
			await between?.();
		}
	}

	try {
		const stopTampering = tamper(tampering);
		const cast = await tourFeatures(world).finally(stopTampering);
		const round = { ...cast, world, random };
		const everyone = Object.values(cast);
		const activity = createActivity({ world, random, everyone });
		const spared = seed % 4 ? everyone.map(idOf) : [];
		const mesh = await meshTargets(round);
		await feed(SHARES.decoders, decoderTargets(round, mesh.sample));
		await feed(SHARES.boxes, boxTargets(round));
		await feed(SHARES.streams, streamTargets(round));
		// Left unanswered, the user's exchanges stay open to hostile answers.
		if (seed % 2) unresponsive = [cast.friend, cast.stranger];
		const payloads = await payloadTargets(round, overheard);
		// The user goes on using the app, and so acts on whatever was stored.
		await feed(SHARES.payloads, payloads, async () => {
			if (random.between(0, 9) > 0) return;
			await activity.takeTurn(cast.user, spared);
			await world.run(random.pick([0, 50, SECOND]));
		});
		// Most hostile steps end an introduction, so each time another is begun and left at some step.
		await feed(
			SHARES.introductions,
			Object.fromEntries(
				Object.entries(payloads).filter(([name]) => /introduction/.test(name)),
			),
			async () => {
				const { step } = cast.user.phone.introduction.get();
				if (step !== "failed" && random.between(0, 9) > 0) return;
				const people = random.shuffled([cast.user, cast.waver]);
				await tryAddingInPerson(world, people, random.between(0, 2));
				await world.run(random.between(0, 200));
			},
		);
		await feed(SHARES.mesh, mesh.targets);
		await expectUnharmed(round, everyone);
		await fuzzExchanges(world, tampering);
		assert(
			tampering.unseen.size === 0,
			`No step of sim/tour.ts or sim/fuzz/exchanges.ts brings payload ${[...tampering.unseen]}`,
		);
	} finally {
		stopOverhearing();
		await world.stop();
	}
}
