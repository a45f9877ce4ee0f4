import { HOUR, MINUTE } from "@/src/lib/durations";
import { Refusal } from "@/src/text/refusal";
import { fitsLimit, type TextLimit } from "./text";

export const WRITTEN_TYPES = ["message", "alert", "need", "offer"] as const;
export type WrittenType = (typeof WRITTEN_TYPES)[number];
export type PostType = WrittenType | "walkie";

export const POST_ENDINGS = ["resolved", "withdrawn"] as const;
export type PostEnding = (typeof POST_ENDINGS)[number];
/** The highest that a phone has heard stands, in whatever order they came. */
export const POST_REVISIONS = { open: 0, resolved: 1, withdrawn: 2 };

export const POST_LASTS = 72 * HOUR;
/** A resolved post stays this long, so that those who were about to help see why it goes. */
export const RESOLVED_POST_STAYS = HOUR;
export const POST_LIMIT: TextLimit = { characters: 500, bytes: 7500 };
export const PLACE_LIMIT: TextLimit = { characters: 60, bytes: 360 };

/** How many posts a phone keeps from one author, and from all strangers together. */
export const POST_CAPS = {
	written: { perAuthor: 20, strangers: 600 },
	clips: { perAuthor: 5, strangers: 20 },
};

export function capsFor(type: PostType): {
	perAuthor: number;
	strangers: number;
} {
	return type === "walkie" ? POST_CAPS.clips : POST_CAPS.written;
}

/** Notifications that unverified people can cause, for each link and in all. Alerts and SOS are counted apart. */
export const ALERT_QUOTA = { within: 10 * MINUTE, perSource: 2, inAll: 6 };

/** How many IDs of posts and SOS statuses are remembered, so that a removed one is not accepted again. */
export const HEARD_KEPT = 50_000;

/** The meeting point's name, checked and trimmed. Null, for no meeting point, gives an empty string. */
export function requirePlace(typed: string | null): string {
	if (typed === null) return "";
	const place = typed.trim();
	if (place === "") throw new Refusal("placeBlank");
	if (!fitsLimit(place, PLACE_LIMIT))
		throw new Refusal("placeTooLong", { limit: PLACE_LIMIT.characters });
	return place;
}

/** Later line breaks become spaces, so that one text cannot fill screen after screen. */
export function withFewBreaks(text: string, most = 12): string {
	let breaks = 0;
	return text.replace(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/g, () =>
		breaks++ < most ? "\n" : " ",
	);
}
