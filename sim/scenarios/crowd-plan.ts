import type { Pair } from "@/sim/networks/types";
import { shortestPaths } from "@/sim/paths";
import type { PlannedText } from "@/sim/script";
import { SECOND } from "@/src/lib/durations";
import type { Random } from "@/src/platform/node/random";
import { MAX_LINKS } from "@/src/transport/types";

const MEAN_IN_RANGE = 12;
const MAX_HOPS_APART = 7;
const TEXTS_A_PAIR = 20;
const TEXT_EVERY = 25 * SECOND;

interface CrowdText extends PlannedText {
	/** The length of the shortest path. */
	hops: number;
	/** Among its pair's last ten. */
	late: boolean;
}

export interface TalkPlan {
	phones: number;
	friends: Pair[];
	texts: CrowdText[];
	posts: { at: number; from: number }[];
}

export interface CrowdPlan extends TalkPlan {
	links: Pair[];
}

// Taking the closest pairs is the same as sizing the square for that mean.
function pairsInRange(phones: number, random: Random): Pair[] {
	const places = Array.from({ length: phones }, () => ({
		x: random.fraction(),
		y: random.fraction(),
	}));
	return places
		.flatMap((here, a) =>
			places.slice(0, a).map((there, b) => ({
				pair: [a, b] as const,
				distance: Math.hypot(here.x - there.x, here.y - there.y),
			})),
		)
		.sort((a, b) => a.distance - b.distance)
		.slice(0, (phones * MEAN_IN_RANGE) / 2)
		.map(({ pair }) => pair);
}

function conversation([a, b]: Pair, hops: number, start: number): CrowdText[] {
	return Array.from({ length: TEXTS_A_PAIR }, (_, turn) => ({
		at: start + turn * TEXT_EVERY,
		pair: turn % 2 === 0 ? [a, b] : [b, a],
		hops,
		late: turn >= TEXTS_A_PAIR / 2,
	}));
}

/** Chooses pairs that `neighbours` joins in few enough hops, and what everyone sends. */
export function planTalk(
	phones: number,
	neighbours: (phone: number) => number[],
	random: Random,
): TalkPlan {
	const plan: TalkPlan = { phones, friends: [], texts: [], posts: [] };
	const unpaired = new Set(random.shuffled(Array(phones).keys()));
	for (const a of unpaired) {
		if (plan.friends.length === Math.floor(phones / 5)) break;
		const paths = shortestPaths(a, MAX_HOPS_APART, neighbours);
		const choices = [...paths].filter(([b]) => unpaired.has(b));
		if (choices.length === 0) continue;
		const [b, path] = random.pick(choices);
		for (const end of [a, b]) unpaired.delete(end);
		plan.friends.push([a, b]);
		plan.texts.push(
			...conversation([a, b], path.length, random.between(0, TEXT_EVERY)),
		);
	}

	plan.posts = Array.from({ length: Math.floor(phones / 10) }, () => ({
		at: random.between(0, TEXTS_A_PAIR * TEXT_EVERY),
		from: random.between(0, phones - 1),
	}));
	return plan;
}

export function planCrowd(phones: number, random: Random): CrowdPlan {
	const links: Pair[] = [];
	const linked = Array.from({ length: phones }, (): number[] => []);
	const neighbours = (phone: number): number[] => linked[phone] ?? [];

	for (const [a, b] of random.shuffled(pairsInRange(phones, random))) {
		if ([a, b].some((end) => neighbours(end).length === MAX_LINKS)) continue;
		neighbours(a).push(b);
		neighbours(b).push(a);
		links.push([a, b]);
	}
	return { ...planTalk(phones, neighbours, random), links };
}
