import ipaddr from "ipaddr.js";
import { fitsMesh } from "./transfers";

export interface LocalAddress {
	/** Dotted IPv4. */
	address: string;
	prefixLength: number;
}

/** The state of a phone's Wi-Fi. */
export interface Survey {
	switchedOn: boolean;
	canHost: boolean;
	addresses: LocalAddress[];
}

/** Ways to connect, best first. The hotspot's host listens for the connection; on a shared network, the sender does. */
export const ROUTES = ["shared", "senderHosts", "receiverHosts"] as const;
export type Route = (typeof ROUTES)[number];

/** A user's answer for one file. `declined` is Not now, and `paused` is a no after a yes. */
export type WifiAnswer = "approved" | "declined" | "paused";

/** An answer as it is stored and sent. */
export function flagsOf(answer: WifiAnswer): {
	approved: boolean;
	paused: boolean;
} {
	return { approved: answer === "approved", paused: answer === "paused" };
}

export function answerOf(flags: {
	approved: unknown;
	paused: unknown;
}): WifiAnswer {
	if (flags.approved) return "approved";
	return flags.paused ? "paused" : "declined";
}

/** Why a large file is not moving. */
export const OBSTACLES = [
	"undecided",
	"declined",
	"paused",
	"permission",
	"busy",
	"apart",
	"wifiOff",
	"noNetwork",
	"noHotspot",
	"cut",
] as const;
export type Obstacle = (typeof OBSTACLES)[number];

export function awaitsWifi(file: {
	sizeBytes: number;
	status: string;
}): boolean {
	return (
		!fitsMesh(file.sizeBytes) &&
		file.status !== "done" &&
		file.status !== "failed"
	);
}

const { IPv4 } = ipaddr;

/** Which of this phone's addresses may dial `target`. Null unless the target is private and on the same subnet. */
export function addressFacing(
	target: string,
	own: readonly LocalAddress[],
): string | null {
	if (!IPv4.isValidFourPartDecimal(target)) return null;
	const parsed = IPv4.parse(target);
	const range = parsed.range();
	if (range !== "private" && range !== "linkLocal" && range !== "loopback")
		return null;
	const facing = own.find(({ address, prefixLength }) => {
		const mine = IPv4.parse(address);
		// Two phones with one address are on two networks.
		const distinct = address !== target || range === "loopback";
		return (
			distinct && mine.range() === range && parsed.match(mine, prefixLength)
		);
	});
	return facing?.address ?? null;
}

/** The address of `own` that `other` can dial. */
export function sharedAddress(own: Survey, other: Survey): string | null {
	return (
		own.addresses.find(({ address }) => addressFacing(address, other.addresses))
			?.address ?? null
	);
}

/** Both phones run this on the same inputs, so they agree on the route. */
export function chooseRoute(
	sender: Survey,
	receiver: Survey,
	failed: readonly Route[],
): Route | null {
	const bothOn = sender.switchedOn && receiver.switchedOn;
	const possible: Record<Route, boolean> = {
		shared: sharedAddress(sender, receiver) !== null,
		senderHosts: bothOn && sender.canHost,
		receiverHosts: bothOn && receiver.canHost,
	};
	return (
		ROUTES.find((route) => possible[route] && !failed.includes(route)) ?? null
	);
}
