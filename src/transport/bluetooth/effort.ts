import { SECOND } from "@/src/lib/durations";
import type { Rate } from "@/src/lib/token-bucket";
import { MAX_LINKS } from "@/src/transport/types";
import type { BluetoothHost } from "./types";

export type Activity = "searching" | "onScreen" | "pocket";
/** How hard the radio works. A phone is `resting` in a pocket, with links enough. */
export type Pace = Activity | "resting";
export type DialRate = Pace | "lacking" | "crowded" | "searchingInCrowd";

const ENOUGH_LINKS = { usual: 3, idleIphone: 2, saving: 1 };
const LINKING_TAKES = 8 * SECOND;
/**
 * Only Android neighbours bring a pocketed iPhone news of other pockets, and wake it.
 * One is too few: if its app died, nothing would tell the iPhone to look again.
 */
const ANDROID_LINKS_FOR_AN_IPHONE = 2;

/** Constant reconnecting can wedge Android's Bluetooth, so even a phone that lacks links has a limit. */
export const DIAL_RATES: Record<DialRate, Rate> = {
	searching: { burst: 16, perSecond: 1 },
	// Relays carry a search through a crowd sooner than dialling everyone does.
	searchingInCrowd: { burst: 8, perSecond: 1 / 5 },
	lacking: { burst: 16, perSecond: 1 / 3 },
	onScreen: { burst: 8, perSecond: 1 / 10 },
	crowded: { burst: 1, perSecond: 1 / 40 },
	// Short of links, and the allowance for that is spent.
	pocket: { burst: 1, perSecond: 1 / 60 },
	resting: { burst: 2, perSecond: 1 / 1800 },
};

export function isCrowded(links: number, inRange: number): boolean {
	return links >= MAX_LINKS / 2 && inRange > MAX_LINKS;
}

/** In a crowd each new link costs somebody an old one, and wakes four phones. */
export function usualRate(
	pace: Pace,
	links: number,
	inRange: number,
): DialRate {
	const crowded = isCrowded(links, inRange);
	if (pace === "searching" && crowded) return "searchingInCrowd";
	return pace === "onScreen" && crowded ? "crowded" : pace;
}

/** A link that is up, or with no `upAt` still being set up. */
interface Held {
	android: boolean;
	upAt?: number | null;
}

/** With fewer, a phone dials without waiting, and others make room for it. */
function enoughLinks(host: BluetoothHost, links: Held[]): number {
	if (host.conditions.get()?.saving) return ENOUGH_LINKS.saving;
	// Each new link keeps a pocketed iPhone running for ten seconds, so it makes two at a time.
	const now = host.clock.monotonic();
	const linking = links.some(({ upAt }) => now - (upAt ?? now) < LINKING_TAKES);
	return ENOUGH_LINKS[
		isPocketedIphone(host) && !linking ? "idleIphone" : "usual"
	];
}

/** iOS may suspend it at any moment, and Android phones cannot see it. */
export function isPocketedIphone({ os, foreground }: BluetoothHost): boolean {
	return os === "ios" && !foreground.get();
}

export interface Shortfall {
	/** How many more links the phone needs at once. */
	lacking: number;
	/** Only a link to an Android phone will do. */
	androidOnly: boolean;
}

/** `links` includes those that are still being set up. */
export function shortfallOf(host: BluetoothHost, links: Held[]): Shortfall {
	const short = enoughLinks(host, links) - links.length;
	if (short > 0) return { lacking: short, androidOnly: false };
	const androids = links.filter(({ android }) => android).length;
	const androidOnly =
		isPocketedIphone(host) && androids < ANDROID_LINKS_FOR_AN_IPHONE;
	return { lacking: Number(androidOnly), androidOnly };
}
