import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import type { Rate } from "@/src/lib/token-bucket";
import type { Grade } from "@/src/protocol/wire/packet";

export const ROTATION_PERIOD = 15 * MINUTE;
/** Wave keys that still open, when blocks have brought rotations forward. */
export const RETIRED_WAVE_KEYS = 3;
export const GREETING_PATIENCE = 40 * SECOND;

export const RELAY_STORE = {
	bytes: 50_000_000,
	linkShare: 6_250_000,
	contactsShare: 12_500_000,
};

export const RECEIPTS = {
	kept: 50_000,
	keptFor: 72 * HOUR,
	/** Told to each new neighbour, in case it is the author. */
	owed: 32,
	/** For each outbox row. */
	awaited: 16,
	/** For each link: receipts that overtook their packet. */
	early: 64,
};

/** What one link may have waiting to be read, and how fast it is read. */
export const INBOX = {
	messages: 2048,
	bytes: 1_000_000,
	work: { burst: 2000, perSecond: 500 },
	/** Any other message costs 1. */
	costs: { proofs: 100, presence: 50, survey: 20 },
};

const PRIVATE = { burst: 2000, perSecond: 250 };

/** New packets taken from one link: those that it wrote itself, and those that it passes on. */
export const INTAKE: Record<Grade, { own: Rate; passed: Rate }> = {
	text: { own: PRIVATE, passed: PRIVATE },
	file: { own: PRIVATE, passed: PRIVATE },
	post: {
		own: { burst: 20, perSecond: 0.2 },
		passed: { burst: 100, perSecond: 1 },
	},
	sealed: {
		own: { burst: 20, perSecond: 0.2 },
		passed: { burst: 100, perSecond: 1 },
	},
	clip: {
		own: { burst: 64, perSecond: 0.5 },
		passed: { burst: 128, perSecond: 1 },
	},
};

/** Packets that are never stored. */
export const DATAGRAMS = {
	/** Bytes passed on. Each goes to up to seven links, ahead of text. */
	forOneLink: { burst: 9000, perSecond: 400 },
	forAllLinks: { burst: 18_000, perSecond: 1000 },
	remembered: 4096,
	takenWithin: 10 * SECOND,
};

/** For each link and grade. */
export const FETCH = {
	offers: 1024,
	/** Reconciliation pauses while this many offers wait. */
	enough: 64,
	small: { window: 32, patience: 4 * SECOND },
	bulk: { window: 4, patience: 30 * SECOND },
};

/** For each link and priority. */
export const FEED = {
	wanted: 256,
	/** Bytes handed to the transport ahead of time. The rest stay on disk. */
	textWindow: 1200,
	mediaWindow: 9000,
};

export const SURVEY = {
	/** A range this small is listed instead of split. */
	listed: 12,
	/** The same, when the asker has nothing in the range. */
	listedToEmpty: 32,
	/** A store larger than this offers its newest packets first. */
	newestFirstAbove: 512,
	newest: 32,
	patience: 30 * SECOND,
};

/** Milliseconds. */
export const OFFERS_GATHERED_FOR = 40;

/** Channels whose path is remembered. */
export const ROUTES = 1024;
/** Packets on a learned path at once. Any more are offered to everyone. */
export const ROUTED = 1024;
/** Receipts awaited for packets handed straight to their recipient. */
export const DIRECT_AWAITED = 1024;
/** Tags already tried against every key. */
export const KNOWN_TAGS = 2048;

/** Tag checks spent on carried packets when keys appear. */
export const LATE_KEYS = { checks: 8192, leastPackets: 64, checksAStep: 256 };

export const RETRY = {
	first: 5 * SECOND,
	longest: HOUR,
	factor: 3,
	/** A copy that has brought no receipt for this long is sealed afresh. */
	copyLasts: 12 * HOUR,
	/** Media waits this long for a text to find the path. */
	scouting: 1500,
};

/** Rows in one step of background work. */
export const BATCH = { attempts: 8, spread: 32, expiries: 32 };

/** How long a receipt may take over eight slow links. */
export function receiptPatience(bytes: number): number {
	return 2 * SECOND + 2 * bytes;
}
