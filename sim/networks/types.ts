import type { Timeline } from "@/src/platform/node/timeline";

/** Phones are numbered from 0. */
export type Pair = readonly [number, number];

export interface LinkChange {
	at: number;
	pair: Pair;
	up: boolean;
}

/** One way of carrying texts, so that a scenario runs the same script on each. */
export interface Network {
	timeline: Timeline;
	setInRange(pair: Pair, inRange: boolean): void;
	/** Sends 40 characters, which are read as soon as they show. */
	text(from: number, to: number, onShown: () => void): Promise<void>;
	/** Frame bytes so far, summed over every link. */
	bytes(): number;
	/** Packets that phones hold for others at this moment. */
	carried(): Promise<number>;
}

export interface PostingNetwork extends Network {
	/** Publishes 100 characters. */
	post(from: number): Promise<void>;
}
