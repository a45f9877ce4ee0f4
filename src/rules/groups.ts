import { DAY, HOUR } from "@/src/lib/durations";
import { clipToBytes } from "./text";

/** The owner and pending invitations count. */
export const MAX_GROUP_SIZE = 16;
export const GROUP_FULL = `Group full (${MAX_GROUP_SIZE})`;
export const MAX_INVITATIONS_PER_CONTACT = 10;
/** Sixteen names of this size fit one packet. */
const ROSTER_NAME_BYTES = 400;
/** How long a replaced group key still opens once every member has written under a later one. */
export const OLD_GROUP_KEY_LIFETIME = 7 * DAY;
/** How long a phone keeps trying to say that a membership has ended. */
export const FAREWELL_LIFETIME = 30 * DAY;

/** For each member, as each new nickname costs the owner a roster to everyone. */
export const RENAMES = { burst: 3, apart: HOUR };

export const GROUP_ENDINGS = {
	left: "You left this group.",
	removed: "The owner removed you from this group.",
	ownerLeft: "This group closed when its owner left.",
	ownerBlocked: "This group closed because you blocked its owner.",
};

export type GroupEnding = keyof typeof GROUP_ENDINGS;
export type GroupState = "invited" | "joining" | "active" | GroupEnding;
export type GroupStanding = GroupState | "paused";

export const ONLY_VERIFIED_GROUPS =
	"Protected mode allows only groups in which you have verified everyone in person.";

export const WHY_GROUP_IS_SHUT: Record<
	Exclude<GroupStanding, "active">,
	string
> = {
	...GROUP_ENDINGS,
	invited: "Accept the invitation first.",
	joining: "You are in once the owner's phone hears that you accepted.",
	paused: ONLY_VERIFIED_GROUPS,
};

export function hasEnded(state: GroupState): state is GroupEnding {
	return state in GROUP_ENDINGS;
}

export function standingInGroup(
	group: { state: GroupState; allVerified: boolean },
	mode: "protected" | "normal",
): GroupStanding {
	return group.state === "active" && mode === "protected" && !group.allVerified
		? "paused"
		: group.state;
}

export function rosterName(nickname: string): string {
	const clipped = clipToBytes(nickname, ROSTER_NAME_BYTES);
	return clipped === nickname ? nickname : `${clipped}…`;
}
