import { SECOND } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";
import { createEmitter } from "@/src/lib/watchable";
import type { ToAir } from "./antenna";
import {
	type AirLink,
	createStations,
	isAudible,
	isOpenAtBothEnds,
	NO_PREFERENCES,
	otherEnd,
	type Pair,
	type Station,
} from "./stations";
import { createSwitchboard } from "./switchboard";
import {
	type Air,
	type AirEvent,
	type RadioModel,
	STANDARD_RADIO,
} from "./types";

interface AirOptions {
	clock: Timers;
	/** From 0 up to 1; decides which frames are dropped, doubled or late. */
	random(): number;
	radio?: Partial<RadioModel>;
}

export function createAir({ clock, random, radio: tuning }: AirOptions): Air {
	const radio = { ...STANDARD_RADIO, ...tuning };
	const events = createEmitter<[AirEvent]>();
	const { all, named, between } = createStations();
	const board = createSwitchboard(clock, radio, events.emit);
	const happens = (share: number): boolean => share > 0 && random() < share;

	function write(link: AirLink, from: Station, frame: Uint8Array): void {
		const now = clock.monotonic();
		const airtime = (frame.length / radio.bytesPerSecond) * SECOND;
		from.freeAt = Math.max(now, from.freeAt) + airtime;
		link.quietAt = Math.max(link.quietAt, from.freeAt + radio.hopMs);
		clock.after(from.freeAt - now, () => {
			if (link.pair.link !== link) return;
			transmit(link, from, frame);
			from.antenna?.post({ kind: "written", link: link.id });
		});
	}

	/** Whether this frame is lost to `cutAfter`: true from the frame that passes its byte count onwards. */
	function isCutOff(pair: Pair, from: Station, bytes: number): boolean {
		const { cut } = pair;
		if (cut?.from !== from) return false;
		if (cut.bytesLeft >= 0 && cut.bytesLeft < bytes)
			clock.after(radio.hopMs, () => {
				pair.cut = null;
				pair.blockedUntil = clock.monotonic() + cut.forMs;
				board.sever(pair);
			});
		cut.bytesLeft -= bytes;
		return cut.bytesLeft < 0;
	}

	function transmit(
		{ id: link, pair }: AirLink,
		from: Station,
		frame: Uint8Array,
	): void {
		const to = otherEnd(pair, from);
		const lost =
			isCutOff(pair, from, frame.length) ||
			!isAudible(pair) ||
			happens(radio.loss);
		events.emit({
			kind: "frame",
			link,
			from: from.name,
			to: to.name,
			frame,
			lost,
		});
		if (lost) return;
		for (let copies = happens(radio.duplication) ? 2 : 1; copies > 0; copies--)
			clock.after(radio.hopMs + radio.jitterMs * random(), () => {
				if (to.links.has(link) && !to.vanished)
					to.antenna?.post({ kind: "frame", link, frame });
			});
	}

	function goQuiet(station: Station): void {
		station.scanning = false;
		station.advertising = false;
		station.preferences = NO_PREFERENCES;
		for (const link of station.links.values()) board.hangUp(link, station);
	}

	function hear(station: Station, message: ToAir): void {
		if (message.kind === "write" || message.kind === "drop") {
			const link = station.links.get(message.link);
			if (!link) return;
			if (message.kind === "write") write(link, station, message.frame);
			else board.hangUp(link, station);
			return;
		}
		switch (message.kind) {
			case "start":
				goQuiet(station);
				station.antenna?.post({ kind: "state", state: station.state });
				break;
			case "stop":
				goQuiet(station);
				break;
			case "scan":
				station.scanning = true;
				break;
			case "advertise":
				station.advertising = true;
				events.emit({ kind: "advert", from: station.name, id: message.id });
				break;
			case "prefer": {
				const wasSearching = station.preferences.searching;
				station.preferences = message.preferences;
				for (const link of station.links.values()) board.measure(link);
				if (wasSearching === message.preferences.searching) return;
			}
		}
		board.dialNeighbours(station);
	}

	return {
		join(name, antenna) {
			const station = named(name);
			goQuiet(station);
			station.antenna = antenna;
			const stopHearing = antenna.onMessage((message) => {
				if (station.antenna === antenna) hear(station, message);
			});
			return () => {
				stopHearing();
				if (station.antenna !== antenna) return;
				station.antenna = null;
				goQuiet(station);
			};
		},
		setInRange(a, b, inRange) {
			const pair = between(a, b);
			if (inRange) {
				for (const end of pair.ends) end.inRange.add(pair);
				board.dialNeighbours(pair.ends[0]);
			} else {
				for (const end of pair.ends) end.inRange.delete(pair);
				pair.linkedAt = null;
				board.sever(pair);
			}
		},
		setSignal(a, b, dBm) {
			between(a, b).signal = typeof dBm === "number" ? () => dBm : dBm;
		},
		setState(name, change) {
			const station = named(name);
			station.state = { ...station.state, ...change };
			if (station.state.bluetooth === "on") board.dialNeighbours(station);
			else for (const pair of station.inRange) board.sever(pair);
			station.antenna?.post({ kind: "state", state: station.state });
		},
		setRejecting(name, rejecting) {
			named(name).rejecting = rejecting;
			board.dialNeighbours(named(name));
		},
		setVanished(name, vanished) {
			const station = named(name);
			station.vanished = vanished;
			for (const pair of station.inRange)
				if (pair.link && isAudible(pair) && !isOpenAtBothEnds(pair.link))
					board.sever(pair);
			board.dialNeighbours(station);
		},
		cutAfter(from, to, bytesLeft, forMs = 0) {
			between(from, to).cut = { from: named(from), bytesLeft, forMs };
		},
		tune(change) {
			Object.assign(radio, change);
			const { frameBytes } = change;
			if (frameBytes === undefined) return;
			for (const { antenna, links } of all())
				for (const link of links.keys())
					antenna?.post({ kind: "resize", link, frameBytes });
		},
		linked(a, b) {
			const { link } = between(a, b);
			return link !== null && isOpenAtBothEnds(link);
		},
		tap: events.on,
	};
}
