import type { Timers } from "@/src/lib/timing";
import { isPreferred, longestWaiting, planEviction } from "./eviction";
import {
	type AirLink,
	isAudible,
	isOpenAtBothEnds,
	type Pair,
	type Station,
} from "./stations";
import type { AirEvent, RadioModel } from "./types";

const READING_EVERY = 500;

/** Brings links up and down. */
export interface Switchboard {
	/** Dials whoever is in range and not linked. Call after any change to the station. */
	dialNeighbours(station: Station): void;
	/** One phone closes the link. The other is told once the frames already written have arrived, unless either has vanished. */
	hangUp(link: AirLink, station: Station): void;
	/** Disconnects both phones at once, and cancels any attempt to connect them. */
	sever(pair: Pair): void;
	/** Reports the link's signal for as long as either end asks. */
	measure(link: AirLink): void;
}

function canLink(pair: Pair): boolean {
	return (
		!pair.link &&
		isAudible(pair) &&
		pair.ends.some(({ advertising }) => advertising) &&
		pair.ends.every(
			(end) =>
				end.inRange.has(pair) &&
				end.scanning &&
				end.state.bluetooth === "on" &&
				!end.rejecting,
		)
	);
}

export function createSwitchboard(
	timers: Timers,
	radio: RadioModel,
	report: (event: AirEvent) => void,
): Switchboard {
	let linksMade = 0;

	function reportLink(kind: "up" | "down", { id, pair }: AirLink): void {
		report({ kind, link: id, from: pair.ends[0].name, to: pair.ends[1].name });
	}

	function dial(pair: Pair, notBefore: number): void {
		const wait = Math.max(0, notBefore - timers.monotonic()) + radio.connectMs;
		pair.cancelDial = timers.after(wait, () => {
			const eviction = canLink(pair) && planEviction(pair);
			if (eviction && eviction.at > Math.max(notBefore, timers.monotonic()))
				return dial(pair, eviction.at);
			if (eviction) connect(pair, eviction.evict);
			pair.cancelDial = null;
		});
	}

	function connect(pair: Pair, evict: AirLink[]): void {
		for (const evicted of evict) sever(evicted.pair);
		const id = `link-${++linksMade}`;
		const link: AirLink = { id, pair, quietAt: 0, cancelReading: null };
		pair.link = link;
		pair.linkedAt = timers.monotonic();
		for (const end of pair.ends) end.links.set(id, link);
		reportLink("up", link);
		for (const { antenna } of pair.ends)
			antenna?.post({ kind: "up", link: id, frameBytes: radio.frameBytes });
	}

	function dialNeighbours(station: Station): void {
		const waiting = [...station.inRange].filter(
			(pair) => !pair.cancelDial && canLink(pair),
		);
		for (const pair of waiting.sort(longestWaiting))
			dial(pair, pair.blockedUntil);
	}

	function sever(pair: Pair): void {
		const { link } = pair;
		pair.cancelDial?.();
		pair.cancelDial = null;
		if (!link) return;
		pair.link = null;
		link.cancelReading?.();
		reportLink("down", link);
		const holders = pair.ends.filter(({ links }) => links.delete(link.id));
		for (const { antenna } of holders)
			antenna?.post({ kind: "down", link: link.id });
		for (const end of pair.ends) dialNeighbours(end);
	}

	function measure(link: AirLink): void {
		if (link.cancelReading || !isPreferred(link, "measure")) return;
		link.cancelReading = timers.after(READING_EVERY, () => {
			const { id, pair } = link;
			link.cancelReading = null;
			measure(link);
			if (!isAudible(pair) || !isOpenAtBothEnds(link)) return;
			const dBm = pair.signal();
			for (const { antenna, preferences } of pair.ends)
				if (preferences.measure.includes(id))
					antenna?.post({ kind: "signal", link: id, dBm });
		});
	}

	return {
		dialNeighbours,
		sever,
		measure,
		hangUp(link, station) {
			const { id, pair } = link;
			station.links.delete(id);
			if (!pair.ends.some(({ links }) => links.has(id))) return sever(pair);
			dialNeighbours(station);
			const drained = Math.max(0, link.quietAt - timers.monotonic());
			timers.after(drained + radio.hopMs, () => {
				if (pair.link === link && isAudible(pair)) sever(pair);
			});
		},
	};
}
