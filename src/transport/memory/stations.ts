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

/** A phone, as the air knows it. */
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
	paths: Map<Station, Path>;
	inRange: Set<Path>;
	links: Map<PeerId, AirLink>;
}

/** The space between two phones. */
export interface Path {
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
	path: Path;
	/** When the last frame written so far arrives. */
	quietAt: number;
	cancelReading: Unsubscribe | null;
}

export interface Stations {
	all(): Iterable<Station>;
	named(name: string): Station;
	between(a: string, b: string): Path;
}

export function otherEnd({ ends }: Path, station: Station): Station {
	return ends[0] === station ? ends[1] : ends[0];
}

/** Whether frames can cross, as far as vanishing goes. */
export function isAudible({ ends }: Path): boolean {
	return !ends[0].vanished && !ends[1].vanished;
}

/** False once either end has let go of it. */
export function isWhole({ id, path }: AirLink): boolean {
	return path.ends.every(({ links }) => links.has(id));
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
			paths: new Map(),
			inRange: new Set(),
			links: new Map(),
		};
		stations.set(name, station);
		return station;
	}

	function between(first: string, second: string): Path {
		const [a, b] = [named(first), named(second)];
		const path: Path = a.paths.get(b) ?? {
			ends: [a, b],
			link: null,
			linkedAt: null,
			blockedUntil: 0,
			cancelDial: null,
			signal: () => USUAL_DBM,
			cut: null,
		};
		a.paths.set(b, path);
		b.paths.set(a, path);
		return path;
	}

	return { all: () => stations.values(), named, between };
}
