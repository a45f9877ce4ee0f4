import { DAY, HOUR, SECOND } from "@/src/lib/durations";
import { clipToBytes } from "./text";

/** Includes the owner and those who are invited but have not joined. */
export const MAX_GROUP_SIZE = 16;
export const MAX_INVITATIONS_PER_CONTACT = 10;
/** Sixteen names of this size fit one packet. */
const ROSTER_NAME_BYTES = 400;
/** How long a replaced group key can still decrypt, once every member has used a newer one. */
export const OLD_GROUP_KEY_LIFETIME = 7 * DAY;
/** How long a phone keeps trying to say that a membership has ended. */
export const FAREWELL_LIFETIME = 30 * DAY;

/** How often one member may change their nickname, as each change makes the owner send everyone a roster. */
export const RENAME_RATE = { burst: 3, perSecond: SECOND / HOUR };

const GROUP_ENDINGS = ["left", "removed", "ownerLeft", "ownerBlocked"] as const;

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

export function rosterName(nickname: string): string {
	const clipped = clipToBytes(nickname, ROSTER_NAME_BYTES);
	return clipped === nickname ? nickname : `${clipped}…`;
}
