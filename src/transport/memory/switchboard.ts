import type { Timers } from "@/src/lib/timing";
import { findRoom, isPreferred, longestWaiting } from "./room";
import {
	type AirLink,
	isAudible,
	isWhole,
	type Path,
	type Station,
} from "./stations";
import type { AirEvent, RadioModel } from "./types";

const READING_EVERY = 500;

/** Brings links up and down. */
export interface Switchboard {
	/** Dials whoever is in range and not linked. Call after any change to the station. */
	review(station: Station): void;
	/** One end lets go. The other learns of it after the frames already written, if it can hear. */
	hangUp(link: AirLink, station: Station): void;
	/** Ends the path's link for both at once, and any attempt at one. */
	sever(path: Path): void;
	/** Reports the link's signal for as long as either end asks. */
	measure(link: AirLink): void;
}

function canLink(path: Path): boolean {
	return (
		!path.link &&
		isAudible(path) &&
		path.ends.some(({ advertising }) => advertising) &&
		path.ends.every(
			(end) =>
				end.inRange.has(path) &&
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

	function reportLink(kind: "up" | "down", { id, path }: AirLink): void {
		report({ kind, link: id, from: path.ends[0].name, to: path.ends[1].name });
	}

	function dial(path: Path, notBefore: number): void {
		const wait = Math.max(0, notBefore - timers.monotonic()) + radio.connectMs;
		path.cancelDial = timers.after(wait, () => {
			const room = canLink(path) && findRoom(path);
			if (room && room.at > Math.max(notBefore, timers.monotonic()))
				return dial(path, room.at);
			if (room) connect(path, room.evict);
			path.cancelDial = null;
		});
	}

	function connect(path: Path, evict: AirLink[]): void {
		for (const evicted of evict) sever(evicted.path);
		const id = `link-${++linksMade}`;
		const link: AirLink = { id, path, quietAt: 0, cancelReading: null };
		path.link = link;
		path.linkedAt = timers.monotonic();
		for (const end of path.ends) end.links.set(id, link);
		reportLink("up", link);
		for (const { antenna } of path.ends)
			antenna?.post({ kind: "up", link: id, frameBytes: radio.frameBytes });
	}

	function review(station: Station): void {
		const waiting = [...station.inRange].filter(
			(path) => !path.cancelDial && canLink(path),
		);
		for (const path of waiting.sort(longestWaiting))
			dial(path, path.blockedUntil);
	}

	function sever(path: Path): void {
		const { link } = path;
		path.cancelDial?.();
		path.cancelDial = null;
		if (!link) return;
		path.link = null;
		link.cancelReading?.();
		reportLink("down", link);
		const holders = path.ends.filter(({ links }) => links.delete(link.id));
		for (const { antenna } of holders)
			antenna?.post({ kind: "down", link: link.id });
		for (const end of path.ends) review(end);
	}

	function measure(link: AirLink): void {
		if (link.cancelReading || !isPreferred(link, "measure")) return;
		link.cancelReading = timers.after(READING_EVERY, () => {
			const { id, path } = link;
			link.cancelReading = null;
			measure(link);
			if (!isAudible(path) || !isWhole(link)) return;
			const dBm = path.signal();
			for (const { antenna, preferences } of path.ends)
				if (preferences.measure.includes(id))
					antenna?.post({ kind: "signal", link: id, dBm });
		});
	}

	return {
		review,
		sever,
		measure,
		hangUp(link, station) {
			const { id, path } = link;
			station.links.delete(id);
			if (!path.ends.some(({ links }) => links.has(id))) return sever(path);
			review(station);
			const drained = Math.max(0, link.quietAt - timers.monotonic());
			timers.after(drained + radio.hopMs, () => {
				if (path.link === link && isAudible(path)) sever(path);
			});
		},
	};
}
