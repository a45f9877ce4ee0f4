import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";

// Sizes and timing worked out from permissionlesstech/bitchat at 9b84b361 (iOS).

type Span = readonly [least: number, most: number];

export const BYTES = {
	text: 256,
	receipt: 256,
	envelope: 308,
	post: 186,
	handshake: 1792,
	syncPerMinute: 790,
	routeHop: 8,
};

export const FILE = { bytesPerFrame: 469, frameEvery: 25 };

export const TTL = 7;
export const SYNC_EVERY = 15 * SECOND;
/** How long routes are drawn from an announce. */
export const ANNOUNCE_LASTS = MINUTE;
export const DIRECTED_WAIT: Span = [20, 60];

/** From bitchat-android at 2d29e45a, with the app in the background. */
export const BACKGROUND = {
	announceEvery: MINUTE,
	scanFor: SECOND,
	scanEvery: 30 * SECOND,
	scanEveryAlone: MINUTE,
};

export const ROUTE = { relays: 4, patience: 10 * SECOND, floodFor: MINUTE };

export const MAIL = {
	lifetime: 24 * HOUR,
	attempts: 8,
	couriers: 3,
	copies: 4,
	remoteHandoverEvery: 10 * MINUTE,
};

export function announceBytes(neighbours: number): number {
	return 168 + 2 + 8 * Math.min(neighbours, 10);
}

export function announceWait(neighbours: number): Span {
	return neighbours <= 5
		? [11 * SECOND, 19 * SECOND]
		: [22 * SECOND, 38 * SECOND];
}

export function broadcastTtl(neighbours: number): number {
	if (neighbours <= 2) return TTL;
	return neighbours <= 5 ? 6 : 5;
}

export function broadcastWait(neighbours: number): Span {
	if (neighbours <= 2) return [10, 40];
	return neighbours <= 5 ? [60, 150] : [80, 180];
}

export function duplicateCancelsRelay(neighbours: number): boolean {
	return neighbours > 2;
}

export function postFanOut(links: number): number {
	return Math.ceil(Math.log2(links)) + 1;
}
