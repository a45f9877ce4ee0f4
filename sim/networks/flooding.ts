import { HOUR } from "@/src/lib/durations";
import { createLinkGraph } from "./link-graph";
import type { Network } from "./types";

const MAX_HOPS = 8;
const LIFETIME = 72 * HOUR;

interface Flood {
	to: number;
	expiresAt: number;
	/** The fewest hops by which each phone has it. */
	hops: Map<number, number>;
	onShown(): void;
}

/** The best that any rules could do: every text crosses every link at once and at no cost. */
export function createPerfectFlooding(): Network {
	const { timeline, setInRange, neighbours, onMeeting } = createLinkGraph();
	const floods: Flood[] = [];

	function reach(flood: Flood, phone: number, hops: number): void {
		const known = flood.hops.get(phone);
		if (hops >= (known ?? MAX_HOPS + 1)) return;
		flood.hops.set(phone, hops);
		if (phone === flood.to && known === undefined) flood.onShown();
		for (const next of neighbours(phone)) reach(flood, next, hops + 1);
	}

	onMeeting((phone, other) => {
		for (const flood of floods) {
			const hops = flood.hops.get(phone);
			if (hops !== undefined && timeline.monotonic() < flood.expiresAt)
				reach(flood, other, hops + 1);
		}
	});

	return {
		timeline,
		setInRange,
		async text(from, to, onShown) {
			const expiresAt = timeline.monotonic() + LIFETIME;
			const flood: Flood = { to, expiresAt, hops: new Map(), onShown };
			floods.push(flood);
			reach(flood, from, 0);
		},
		bytes: () => 0,
		carried: async () => 0,
	};
}
