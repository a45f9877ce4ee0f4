import { createBaseline } from "@/sim/baseline";
import { type AppNetwork, createApp } from "@/sim/networks/app";
import type { PostingNetwork } from "@/sim/networks/types";
import { type Cue, type Outcome, play } from "@/sim/script";
import { deliveredShare, percentile, sum } from "@/sim/statistics";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { type CrowdPlan, planCrowd, type TalkPlan } from "./crowd-plan";
import { playMeeting, playText, THE_TWO } from "./pair";
import type { Scenario } from "./types";

const SETTLING = 2 * MINUTE;
const COUNTED = 10 * MINUTE;
const IDLE = 30 * MINUTE;

export async function gather(
	network: PostingNetwork,
	{ links }: CrowdPlan,
): Promise<void> {
	for (const link of links) network.setInRange(link, true);
	await play(network, { title: "settling", duration: SETTLING });
}

export function talk(
	network: PostingNetwork,
	{ texts, posts }: TalkPlan,
	title: string,
	besides: readonly Cue[] = [],
): Promise<Outcome> {
	const cues = posts.map(({ at, from }) => ({
		at,
		act: () => network.post(from),
	}));
	return play(network, {
		title,
		duration: COUNTED,
		texts,
		cues: [...cues, ...besides],
	});
}

async function measureAfterTalk(
	network: PostingNetwork,
	{ phones }: CrowdPlan,
	{ bytes, delays }: Outcome,
): Promise<object> {
	const idle = await play(network, { title: "idle", duration: IDLE });
	return {
		delivered: deliveredShare(delays),
		p95Ms: percentile(delays, 0.95),
		bytes,
		idleRate: idle.bytes / phones / (IDLE / SECOND),
	};
}

async function withPacketBytes<Result>(
	app: AppNetwork,
	work: () => Promise<Result>,
): Promise<Result & { packetBytes: number }> {
	const before = app.packetBytes();
	return { ...(await work()), packetBytes: app.packetBytes() - before };
}

async function costOfOneHop(
	seed: number,
): Promise<{ packetBytes: number; delay: number }> {
	const app = await createApp({ seed, phones: 2, friends: [THE_TWO] });
	await playMeeting(app);
	return withPacketBytes(app, () => playText(app)).finally(app.world.stop);
}

// Packets are sealed, so the late texts' cost is found by living the same minutes without them.
async function costWithoutLateTexts(
	seed: number,
	plan: CrowdPlan,
): Promise<number> {
	const app = await createApp({ seed, ...plan });
	const texts = plan.texts.filter(({ late }) => !late);
	await gather(app, plan);
	const { packetBytes } = await withPacketBytes(app, () =>
		talk(app, { ...plan, texts }, "app without the last texts"),
	).finally(app.world.stop);
	return packetBytes;
}

async function measureApp(seed: number, plan: CrowdPlan): Promise<object> {
	const app = await createApp({ seed, ...plan });
	await gather(app, plan);
	const outcome = await withPacketBytes(app, () => talk(app, plan, "app"));
	const figures = await measureAfterTalk(app, plan, outcome).finally(
		app.world.stop,
	);

	const lateBytes =
		outcome.packetBytes - (await costWithoutLateTexts(seed, plan));
	const oneHop = await costOfOneHop(seed);
	const late = plan.texts
		.map((text, index) => ({
			...text,
			delay: outcome.delays[index] ?? COUNTED - text.at,
		}))
		.filter(({ late }) => late);
	const hops = sum(late.map((text) => text.hops));
	return {
		...figures,
		stretch: lateBytes / (hops * oneHop.packetBytes),
		delayStretch: sum(late.map(({ delay }) => delay)) / (hops * oneHop.delay),
	};
}

async function measureBaseline(seed: number, plan: CrowdPlan): Promise<object> {
	const baseline = createBaseline(seed);
	await gather(baseline, plan);
	return measureAfterTalk(
		baseline,
		plan,
		await talk(baseline, plan, "baseline"),
	);
}

export const crowd: Scenario = {
	usage: "crowd [--phones N]",
	summary: "Pairs talk across a still crowd, of 100 phones unless told",
	files: { least: 0, most: 0 },
	options: ["phones"],
	async run({ seed, phones = 100 }) {
		const plan = planCrowd(phones, createRandom(seed, "crowd"));
		const figures = {
			app: await measureApp(seed, plan),
			baseline: await measureBaseline(seed, plan),
		};
		return { json: { phones, ...figures }, table: figures };
	},
};
