import { DAY, HOUR, MINUTE, SECOND } from "@/src/lib/durations";

/** Includes the owner and those who are invited but have not joined. */
export const MAX_GROUP_SIZE = 16;
/** How many former members a roster lists, so that their last messages can still arrive. */
const MAX_FORMER_MEMBERS = 32;
export const MAX_ROSTER_ENTRIES = MAX_GROUP_SIZE + MAX_FORMER_MEMBERS;
/** How many changes of owner a member can miss and still follow. */
export const MAX_HANDOVERS = 16;
export const MAX_INVITATIONS_PER_CONTACT = 10;
export const INVITATION_LIFETIME = 14 * DAY;
/** How long a replaced group key can still decrypt. */
export const OLD_GROUP_KEY_LIFETIME = 7 * DAY;
/** How long a phone keeps trying to say that a membership has ended, or to get a former member's last messages. */
export const FAREWELL_LIFETIME = 30 * DAY;

/** When a member tells the group what they have and what they lack. */
export const STATUS = {
	/** The wait when something is missing, or the others need the member's name. */
	promptly: 2 * SECOND,
	promptQuota: { within: HOUR, perSource: 30 },
	/** Sooner than a packet expires, so that a member who comes back always has one waiting. */
	renewedAfter: 60 * HOUR,
	/** Renewing stops once the group has been silent for this long. */
	renewedFor: 30 * DAY,
	/** For each author, the newest runs of messages that it lists. */
	runs: 8,
	files: 16,
};

/** One member's answers to another who lacks messages. */
export const FILL = {
	messages: 100,
	files: 2,
	quota: { within: HOUR, perSource: 40 },
	/** How often a former member is asked for the same things. */
	sameRequest: { within: STATUS.renewedAfter, perSource: 1, inAll: 200 },
};

/** For each group, how often the user is notified that a message reached only some of its members. */
export const PARTIAL_FAILURE_NOTICES = { within: 7 * DAY, perSource: 1 };

/** A gap that is still open this long after asking gets a line in the chat. */
export const GAP_SHOWN_AFTER = MINUTE;

/** How long receipts are collected. Every member's receipt goes to all the others, so a large group waits much longer. */
export function receiptDelay(members: number): number {
	return Math.max(STATUS.promptly, ((members - 1) ** 2 * SECOND) / 2);
}

/** Members answer one after another, the nearest first, so that each can skip what another has sent. */
export function fillDelay(hops: number, turn: number): number {
	return (hops - 1) * 2 * SECOND + (turn * SECOND) / 2;
}

export const SEAT_STATES = ["invited", "joined", "gone"] as const;
export type SeatState = (typeof SEAT_STATES)[number];

/** What the owner tells the group about one person. */
export interface RosterEntry {
	/** Stands in for their key. See `memberMark`. */
	mark: string;
	state: SeatState;
	/** On the conversation's clock: when they were invited or, once gone, when they went. */
	position: number;
	/** The last message that they wrote before they went, or 0. */
	lastSequence: number;
}

/** The highest sequence number that the group accepts from them. */
export function lastAccepted({ state, lastSequence }: RosterEntry): number {
	return state === "joined" ? Number.MAX_SAFE_INTEGER : lastSequence;
}

/** They wrote something, and have gone since. */
export function isFormerAuthor({ state, lastSequence }: RosterEntry): boolean {
	return state !== "joined" && lastSequence > 0;
}

/** The roster for someone invited at `position`. It leaves out those who went before then, or never wrote. */
export function rosterSince<Entry extends RosterEntry>(
	entries: readonly Entry[],
	position: number,
): Entry[] {
	const former = entries
		.filter(({ state, lastSequence }) => state === "gone" && lastSequence > 0)
		.filter((entry) => entry.position >= position)
		.sort((a, b) => b.position - a.position);
	return [
		...entries.filter(({ state }) => state !== "gone"),
		...former.slice(0, MAX_FORMER_MEMBERS),
	];
}

/** Whether a roster fits a group, and has both its sender and its reader in it. */
export function isValidRoster(
	entries: readonly RosterEntry[],
	ownerMark: string,
	readerMark: string,
): boolean {
	const present = entries.filter(({ state }) => state !== "gone");
	return (
		new Set(entries.map(({ mark }) => mark)).size === entries.length &&
		present.length <= MAX_GROUP_SIZE &&
		present.some(({ mark }) => mark === readerMark) &&
		present.some(({ mark, state }) => mark === ownerMark && state === "joined")
	);
}

const GROUP_ENDINGS = [
	"left",
	"removed",
	"ownerLeft",
	"ownerBlocked",
	"impostor",
] as const;

export type GroupEnding = (typeof GROUP_ENDINGS)[number];
export type GroupState = "invited" | "joining" | "active" | GroupEnding;
export type GroupStanding = GroupState | "paused";

export function hasEnded(state: GroupState): state is GroupEnding {
	return GROUP_ENDINGS.some((ending) => ending === state);
}

export function standingInGroup(
	group: { state: GroupState; allVerified: boolean },
	mode: "protected" | "normal",
): GroupStanding {
	return group.state === "active" && mode === "protected" && !group.allVerified
		? "paused"
		: group.state;
}
