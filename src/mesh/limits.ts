import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import type { Rate } from "@/src/lib/token-bucket";
import type { Grade } from "@/src/protocol/wire/packet";
import type { StoreLimits } from "@/src/stores/mesh/eviction";
import { Shelf } from "@/src/stores/mesh/shelves";

export const ROTATION_PERIOD = 15 * MINUTE;
/** A neighbour's rotation brings this phone's no further forward than this. */
export const SHORTEST_PERIOD = 6 * MINUTE;
/** Wave keys that still open, when rotations have come early. */
export const RETIRED_WAVE_KEYS = 5;
export const GREETING_PATIENCE = 40 * SECOND;

export const RELAY_STORE: StoreLimits = {
	bytes: 50_000_000,
	leftForFiles: 2_000_000,
	sos: 4_000_000,
	posts: 8_000_000,
	shares: {
		[Shelf.sos]: { link: 500_000, contacts: 1_000_000 },
		[Shelf.posts]: { link: 1_000_000, contacts: 2_000_000 },
		[Shelf.texts]: { link: 6_250_000, contacts: 12_500_000 },
		[Shelf.files]: { link: 6_250_000, contacts: 12_500_000 },
	},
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
	costs: {
		hints: 100,
		presence: 50,
		proofs: 20,
		survey: 20,
		newest: 20,
		browse: 50,
		claim: 20,
		draw: 5,
		pathRequest: 5,
	},
};

const PRIVATE = { burst: 2000, perSecond: 250 };
const FROM_ANYONE = {
	own: { burst: 20, perSecond: 0.2 },
	passed: { burst: 100, perSecond: 1 },
};

/** New packets taken from one link: those that it wrote itself, and those that it passes on. */
export const INTAKE: Record<Grade, { own: Rate; passed: Rate }> = {
	text: { own: PRIVATE, passed: PRIVATE },
	file: { own: PRIVATE, passed: PRIVATE },
	sos: FROM_ANYONE,
	post: FROM_ANYONE,
	sealed: FROM_ANYONE,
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
	/** One packet in so many is the longest waiting, whatever its worth, so that no flood stops the rest. */
	fairTurn: 5,
	/** Bytes handed to the transport ahead of time. The rest stay on disk. */
	textWindow: 1200,
	mediaWindow: 9000,
};

export const SURVEY = {
	/** A range this small is listed instead of split. */
	listed: 12,
	/** The same, when the asker has nothing in the range. */
	listedToEmpty: 32,
	/** With this many of a grade's sixteen parts differing, the phone is far behind in it. */
	farBehind: 15,
	/** Pages of the newest go on while each brings this many that the phone lacks. */
	newOnAPage: 8,
	patience: 30 * SECOND,
};

/** Looking through a neighbour's labels for this phone's own mail. */
export const MAIL = {
	firstPage: 128,
	/** With less of a page lacking, fetching it all is about as quick as looking on. */
	leastLacking: 1 / 32,
	/** The rest of that neighbour's backlog waits no longer than this. */
	lasts: 20 * SECOND,
	checksAStep: 1024,
};

export const BUNDLES = {
	/** A phone asks ever further away, and waits so long for each answer. */
	queries: [
		{ reach: 1, wait: 400 },
		{ reach: 2, wait: 600 },
		{ reach: 3, wait: 800 },
		{ reach: 5, wait: 1500 },
		{ reach: 8, wait: 5 * SECOND },
		{ reach: 8, wait: 15 * SECOND },
	],
	/** Added at random to each wait, so that members join each other's paths. */
	jitter: 500,
	gatheredAtOnce: 3,
	/** Drawn pieces count as lost once none has come for this long. */
	patience: 20 * SECOND,
	/** Queries taken from one link. */
	allowance: { burst: 100, perSecond: 4 },
	queriesRemembered: 1024,
	flowsRemembered: 256,
	/** The author turns to carriers this long after sealing: if nobody draws, and at the latest. */
	carriersAfter: { undrawn: 20 * SECOND, drawn: 5 * MINUTE },
	/** A phone that pieces only pass through keeps them this long. */
	passingKeptFor: 30 * MINUTE,
	/** The share of those phones that keep them to the end, so that keeping does not mark a member. */
	volunteers: 1 / 4,
};

/** Milliseconds. */
export const OFFERS_GATHERED_FOR = 40;

export const PATHS = {
	/** With fewer links a neighbour may be a rare carrier, so it is offered the packet at once. */
	crowdedAt: 3,
	/** A recipient that a path reached this lately is asked for even then. */
	likelyNearFor: 5 * MINUTE,
	replyPatience: 2 * SECOND,
	/** Added for each link still ahead of a text, so that the relay nearest to a break reports it first. */
	patienceALink: 400,
	/** A recipient that did not reply is not asked for again so soon. */
	restAfterSilence: MINUTE,
	/** A link this old seldom leads to someone walking past. */
	steadyAfter: MINUTE,
	/** A request crosses steady links this much sooner than others. */
	headStart: 150,
	/** After a path of this many links, a request asks for the fewest hops. */
	farFrom: 7,
	/** In hops. */
	shortCut: { from: 6, saves: 2 },
	/** A relay whose way on is broken leaves the packet to its author for this long. */
	repairTakes: 10 * SECOND,
	/** New requests taken from one link. */
	allowance: { burst: 100, perSecond: 10 },
	requestsRemembered: 1024,
};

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
	/** A copy that has brought no receipt for this long is sealed afresh, unless it is media. */
	copyLasts: 12 * HOUR,
	/** Media waits this long for a text to find the path. */
	scouting: 5 * SECOND,
};

/** Rows in one step of background work. */
export const BATCH = { attempts: 8, spread: 32, expiries: 32 };

/** How long a receipt may take over eight slow links. */
export function receiptPatience(bytes: number): number {
	return 2 * SECOND + 2 * bytes;
}

/** The same for a routed text on the last link of its path. */
export function lastLinkPatience(bytes: number): number {
	return 2 * PATHS.patienceALink + 2 * bytes;
}
