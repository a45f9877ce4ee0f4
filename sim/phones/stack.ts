import { EventEmitter } from "node:events";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Alarm, Timers } from "@/src/lib/timing";
import { createWritable, type Writable } from "@/src/lib/watchable";
import type { Conditions } from "@/src/transport/bluetooth/types";
import { Gauge, SHORTEST_WAKE, type Usage } from "./energy";
import { createProcessor, type Processor } from "./processor";
import { type Body, createBody } from "./space";

/** How a make of phone behaves. Tests may change these on a running stack. */
export interface Make {
	os: "android" | "ios";
	mtu: number;
	/** How long the app runs in a pocket after a Bluetooth event. */
	wakeMs: number;
	/** The share of dials that fail, as with status 133. */
	failedDials: number;
	/** The share of writes and notifications refused by a full queue. */
	queueFull: number;
	/** The share of frames that the stack accepts and then drops. */
	dropped: number;
	/** The share of frames that arrive twice. */
	repeated: number;
	/** Each frame is late by up to this much, which reorders them. */
	jitterMs: number;
	addressLasts: number;
	/** Never reports that the other end has gone. */
	silent: boolean;
	/** A write without response waits for ever. */
	writesStick: boolean;
	advertises: boolean;
	mostConnections: number;
}

export const ANDROID: Make = {
	os: "android",
	mtu: 517,
	wakeMs: SHORTEST_WAKE,
	failedDials: 0.2,
	queueFull: 0,
	dropped: 0,
	repeated: 0,
	jitterMs: 0,
	addressLasts: 15 * MINUTE,
	silent: false,
	writesStick: false,
	advertises: true,
	mostConnections: 32,
};

export const IPHONE: Make = {
	...ANDROID,
	os: "ios",
	mtu: 185,
	wakeMs: 10 * SECOND,
	failedDials: 0,
};

/** An Android phone with every reported fault at once. */
export const TROUBLESOME: Make = {
	...ANDROID,
	mtu: 23,
	failedDials: 0.3,
	queueFull: 0.1,
	dropped: 0.02,
	addressLasts: 7 * SECOND,
	silent: true,
};

/** One Bluetooth connection. */
export interface Pipe {
	dialler: Stack;
	answerer: Stack;
	/** What the dialler calls the answerer. */
	address: string;
	/** What the answerer calls the dialler. */
	central: string;
	mtu: number;
	open: boolean;
	/** False from leaving range, seconds before either end is told. */
	inRange: boolean;
	subscribed: boolean;
	lowPower: boolean;
	/** When the last frame from each end arrives. */
	arrivals: [fromDialler: number, fromAnswerer: number];
	rangeCheck: Alarm;
	supervision: Alarm;
}

/** One phone's Bluetooth and processor, which outlive any run of the app. */
export interface Stack extends Make, Body {
	foreground: Writable<boolean>;
	powered: Writable<boolean>;
	conditions: Writable<Conditions>;
	processor: Processor;
	/** Set while iOS would start the app again for a Bluetooth event. */
	relaunch: (() => void) | null;
	/** Its frames stop both ways, and nobody is told. */
	vanished: boolean;
	/** The app is given no timer or alarm until this ends. */
	frozen: Writable<boolean>;
	/** How much louder than the usual phone it is heard, and hears. */
	gainDb: number;
	address: string;
	addressUntil: number;
	serving: boolean;
	/** The hint, in base64. */
	advert: string | null;
	/** Connections that it made, by address. */
	dialled: Map<string, Pipe>;
	/** Connections made to it, by central. */
	answered: Map<string, Pipe>;
	/** Addresses dialled and not yet closed, even if the dial failed. */
	clients: Set<string>;
	/** The app's listeners: our module's by event, and ble-plx's by address. */
	listeners: Record<"module" | "values" | "disconnections", EventEmitter>;
	sendsUntil: number;
	largestFrame: number;
	counts: Record<"scans" | "throttled" | "dials" | "bytes" | "frameMs", number>;
	gauges: Record<"scan" | "dial" | "advert" | "link" | "lowPowerLink", Gauge>;
}

export function createStack(
	timers: Timers,
	make: Make,
	foreground: Writable<boolean>,
): Stack {
	return {
		...make,
		...createBody(timers),
		beside: new Map(),
		foreground,
		powered: createWritable(true),
		conditions: createWritable<Conditions>({
			permission: "granted",
			paused: false,
			saving: false,
			limits: [],
		}),
		processor: createProcessor(timers, foreground, make.wakeMs),
		relaunch: null,
		vanished: false,
		frozen: createWritable(false),
		gainDb: 0,
		address: "",
		addressUntil: 0,
		serving: false,
		advert: null,
		dialled: new Map(),
		answered: new Map(),
		clients: new Set(),
		listeners: {
			module: new EventEmitter(),
			values: new EventEmitter(),
			disconnections: new EventEmitter(),
		},
		sendsUntil: 0,
		largestFrame: 0,
		counts: { scans: 0, throttled: 0, dials: 0, bytes: 0, frameMs: 0 },
		gauges: {
			scan: new Gauge(timers),
			dial: new Gauge(timers),
			advert: new Gauge(timers),
			link: new Gauge(timers),
			lowPowerLink: new Gauge(timers),
		},
	};
}

export function pipesOf({ dialled, answered }: Stack): Pipe[] {
	return [...dialled.values(), ...answered.values()];
}

export function setAdvert(stack: Stack, hint: string | null): void {
	stack.advert = hint;
	stack.gauges.advert.set(hint ? 1 : 0);
}

export function setConditions(
	{ conditions }: Stack,
	changed: Partial<Conditions>,
): void {
	conditions.set({ ...conditions.get(), ...changed });
}

export function isPocketedIphone({ os, foreground }: Stack): boolean {
	return os === "ios" && !foreground.get();
}

/** What any Bluetooth event does before the app hears of it. */
export function wake(stack: Stack, busyMs?: number): void {
	stack.processor.wake(busyMs);
	stack.relaunch?.();
}

export function emit(
	stack: Stack,
	source: keyof Stack["listeners"],
	name: string,
	event?: object,
): void {
	wake(stack);
	stack.listeners[source].emit(name, event);
}

export function usageOf({ processor, gauges, counts }: Stack): Usage {
	const { screenMs, awakeInPocketMs } = processor.times();
	return {
		processor: screenMs + awakeInPocketMs,
		radio: gauges.scan.total() + gauges.dial.total() + counts.frameMs,
		advert: gauges.advert.total(),
		link: gauges.link.total(),
		lowPowerLink: gauges.lowPowerLink.total(),
	};
}
