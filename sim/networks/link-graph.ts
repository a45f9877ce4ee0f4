import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import { createTimeline, type Timeline } from "@/src/platform/node/timeline";
import { createAir } from "@/src/transport/memory/air";
import { createAntennaPair } from "@/src/transport/memory/antenna";
import type { LinkChange, Pair } from "./types";

/** The links that the app's air would make, for models that need no frames. */
export interface LinkGraph {
	timeline: Timeline;
	setInRange(pair: Pair, inRange: boolean): void;
	neighbours(phone: number): ReadonlySet<number>;
	/** Called for each end of a new link. */
	onMeeting(listener: (phone: number, other: number) => void): Unsubscribe;
}

export function createLinkGraph(): LinkGraph {
	const timeline = createTimeline();
	const air = createAir({ clock: timeline, random: () => 0 });
	const meetings = createEmitter<[number, number]>();
	const linked = new Map<number, Set<number>>();

	function switchOn(phone: number): Set<number> {
		const antennas = createAntennaPair();
		const nobody = new Set<number>();
		air.join(String(phone), antennas.air);
		antennas.phone.post({ kind: "advertise", id: new Uint8Array() });
		antennas.phone.post({ kind: "scan" });
		linked.set(phone, nobody);
		return nobody;
	}

	const neighbours = (phone: number): Set<number> =>
		linked.get(phone) ?? switchOn(phone);

	air.tap((event) => {
		if (event.kind !== "up" && event.kind !== "down") return;
		const [a, b] = [Number(event.from), Number(event.to)];
		if (event.kind === "down") {
			neighbours(a).delete(b);
			neighbours(b).delete(a);
			return;
		}
		neighbours(a).add(b);
		neighbours(b).add(a);
		meetings.emit(a, b);
		meetings.emit(b, a);
	});

	return {
		timeline,
		neighbours,
		onMeeting: meetings.on,
		setInRange([a, b], inRange) {
			for (const phone of [a, b]) if (!linked.has(phone)) switchOn(phone);
			air.setInRange(String(a), String(b), inRange);
		},
	};
}

/** The links of an earlier run, at the same times. Range has no say in them. */
export function replayLinks(
	changes: readonly LinkChange[],
	onChange?: (phone: number, links: number) => void,
): LinkGraph {
	const timeline = createTimeline();
	const meetings = createEmitter<[number, number]>();
	const linked: Set<number>[] = [];

	function neighbours(phone: number): Set<number> {
		linked[phone] ??= new Set();
		return linked[phone];
	}

	function apply({ pair: [a, b], up }: LinkChange): void {
		const ends = [
			[a, b],
			[b, a],
		] as const;
		for (const [phone, other] of ends) {
			neighbours(phone)[up ? "add" : "delete"](other);
			onChange?.(phone, neighbours(phone).size);
		}
		if (up) for (const end of ends) meetings.emit(...end);
	}

	for (const change of changes) timeline.after(change.at, () => apply(change));
	return { timeline, neighbours, onMeeting: meetings.on, setInRange() {} };
}
