import type { Unsubscribe } from "@/src/lib/watchable";
import type {
	LinkPreferences,
	PeerId,
	RadioState,
} from "@/src/transport/types";
import type { AirAntenna } from "./antenna";

const USUAL_DBM = -70;

export const NO_PREFERENCES: LinkPreferences = {
	keep: [],
	measure: [],
	searching: false,
};

/** One phone's simulated radio. */
export interface Station {
	name: string;
	antenna: AirAntenna | null;
	state: RadioState;
	scanning: boolean;
	advertising: boolean;
	rejecting: boolean;
	vanished: boolean;
	preferences: LinkPreferences;
	/** When its radio has sent all that it was given. */
	freeAt: number;
	pairs: Map<Station, Pair>;
	inRange: Set<Pair>;
	links: Map<PeerId, AirLink>;
}

/** Two phones, and the state of the radio between them. */
export interface Pair {
	ends: readonly [Station, Station];
	link: AirLink | null;
	/** When they last linked; null if they have not since coming into range. */
	linkedAt: number | null;
	blockedUntil: number;
	cancelDial: Unsubscribe | null;
	signal(): number;
	cut: { from: Station; bytesLeft: number; forMs: number } | null;
}

export interface AirLink {
	id: PeerId;
	pair: Pair;
	/** When the last frame written so far arrives. */
	quietAt: number;
	cancelReading: Unsubscribe | null;
}

export interface Stations {
	all(): Iterable<Station>;
	named(name: string): Station;
	between(a: string, b: string): Pair;
}

export function otherEnd({ ends }: Pair, station: Station): Station {
	return ends[0] === station ? ends[1] : ends[0];
}

/** False while either phone has vanished (see `Air.setVanished`). */
export function isAudible({ ends }: Pair): boolean {
	return !ends[0].vanished && !ends[1].vanished;
}

/** False once either phone has closed the link. */
export function isOpenAtBothEnds({ id, pair }: AirLink): boolean {
	return pair.ends.every(({ links }) => links.has(id));
}

export function createStations(): Stations {
	const stations = new Map<string, Station>();

	function named(name: string): Station {
		const station: Station = stations.get(name) ?? {
			name,
			antenna: null,
			state: { bluetooth: "on", limits: [] },
			scanning: false,
			advertising: false,
			rejecting: false,
			vanished: false,
			preferences: NO_PREFERENCES,
			freeAt: 0,
			pairs: new Map(),
			inRange: new Set(),
			links: new Map(),
		};
		stations.set(name, station);
		return station;
	}

	function between(first: string, second: string): Pair {
		const [a, b] = [named(first), named(second)];
		const pair: Pair = a.pairs.get(b) ?? {
			ends: [a, b],
			link: null,
			linkedAt: null,
			blockedUntil: 0,
			cancelDial: null,
			signal: () => USUAL_DBM,
			cut: null,
		};
		a.pairs.set(b, pair);
		b.pairs.set(a, pair);
		return pair;
	}

	return { all: () => stations.values(), named, between };
}
