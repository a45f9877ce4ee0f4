import { MINUTE, SECOND } from "@/src/lib/durations";
import {
	createEmitter,
	createWritable,
	type Writable,
} from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import type { Timeline } from "@/src/platform/node/timeline";
import type { Conditions } from "@/src/transport/bluetooth/types";

/** A sound Android phone. */
const NO_QUIRKS = {
	os: "android" as "android" | "ios",
	mtu: 517,
	/** How loud its advert is to others. */
	dBm: -65,
	/** How often its scan reports each phone. */
	reportsEvery: SECOND,
	/** The share of dials that end in status 133. */
	status133: 0,
	/** The share of writes and notifications refused by a full queue. */
	queueFull: 0,
	/** The share of frames that the stack accepts and then drops. */
	dropped: 0,
	addressLasts: 15 * MINUTE,
	/** Never reports that the other end has gone. */
	silent: false,
	advertises: true,
	mostConnections: 32,
};
export type Quirks = Partial<typeof NO_QUIRKS>;

const SUPERVISION_TIMEOUT = 5 * SECOND;

function createHandset(quirks: Quirks, foreground: Writable<boolean>) {
	return {
		...NO_QUIRKS,
		...quirks,
		foreground,
		powered: createWritable(true),
		conditions: createWritable<Conditions>({
			permission: "granted",
			paused: false,
			saving: false,
			limits: [],
		}),
		vanished: false,
		address: "",
		addressUntil: 0,
		serving: false,
		advert: null as Uint8Array | null,
		/** Our module's events, and ble-plx's. */
		events: createEmitter<[string, Record<string, unknown>]>(),
		counts: { scans: 0, scanMs: 0, throttled: 0, dials: 0, bytes: 0 },
		/** Addresses dialled and not yet closed, even if the dial failed. */
		clients: new Set<string>(),
		largestFrame: 0,
	};
}
export type Handset = ReturnType<typeof createHandset>;

export interface Pipe {
	dialler: Handset;
	answerer: Handset;
	/** What each end calls the other. */
	address: string;
	central: string;
	mtu: number;
	subscribed: boolean;
}

/** The radio between simulated Bluetooth stacks. */
export function createEther(timeline: Timeline, random: Random) {
	const ranges = new Map<Handset, Set<Handset>>();
	const pipes = new Set<Pipe>();
	/** Calls that a real stack would punish. */
	const misuses: string[] = [];
	let addresses = 0;

	const chance = (share: number) => share > 0 && random.fraction() < share;
	const wait = (ms: number) =>
		new Promise<void>((resolve) => timeline.after(ms, resolve));
	const audible = (a: Handset, b: Handset) =>
		ranges.get(a).has(b) &&
		[a, b].every(({ powered, vanished }) => powered.get() && !vanished);
	const pipesOf = (handset: Handset) =>
		[...pipes].filter(
			({ dialler, answerer }) => dialler === handset || answerer === handset,
		);

	function sever(pipe: Pipe, noticedAfter: number) {
		const { dialler, answerer, address, central, subscribed } = pipe;
		if (!pipes.delete(pipe) || dialler.vanished || answerer.vanished) return;
		timeline.after(noticedAfter, () => {
			const renewed = [...pipes].some(
				(other) => other.dialler === dialler && other.address === address,
			);
			if (renewed) return;
			if (!dialler.silent) dialler.events.emit("disconnected", { address });
			if (!answerer.silent && subscribed)
				answerer.events.emit("onGone", { central });
		});
	}

	return {
		timeline,
		random,
		pipes,
		misuses,
		chance,
		wait,
		sever,
		pipesOf,
		heardBy: (handset: Handset) =>
			[...ranges.get(handset)].filter((other) => audible(handset, other)),
		addressOf(handset: Handset) {
			if (timeline.monotonic() >= handset.addressUntil) {
				handset.address = `address-${++addresses}`;
				handset.addressUntil = timeline.monotonic() + handset.addressLasts;
			}
			return handset.address;
		},
		add(quirks: Quirks, foreground = createWritable(true)) {
			const handset = createHandset(quirks, foreground);
			ranges.set(handset, new Set());
			handset.powered.watch(() => {
				handset.serving = false;
				handset.advert = null;
				for (const pipe of pipesOf(handset)) sever(pipe, SECOND);
			});
			return handset;
		},
		setInRange(a: Handset, b: Handset, inRange: boolean) {
			ranges.get(a)[inRange ? "add" : "delete"](b);
			ranges.get(b)[inRange ? "add" : "delete"](a);
			for (const pipe of inRange ? [] : pipesOf(a))
				if (pipesOf(b).includes(pipe)) sever(pipe, SUPERVISION_TIMEOUT);
		},
		async transmit(
			pipe: Pipe | undefined,
			from: Handset,
			{ length }: Uint8Array,
			arrive: () => void,
		) {
			if (!pipe) throw new Error("Not connected");
			if (chance(from.queueFull)) throw new Error("Busy");
			if (length > Math.min(pipe.mtu - 3, 512))
				return void misuses.push(`${length} bytes at MTU ${pipe.mtu}`);
			from.counts.bytes += length;
			from.largestFrame = Math.max(from.largestFrame, length);
			await wait(8 + length / 30);
			const heard = pipes.has(pipe) && audible(pipe.dialler, pipe.answerer);
			if (heard && !chance(from.dropped)) arrive();
		},
	};
}
export type Ether = ReturnType<typeof createEther>;
