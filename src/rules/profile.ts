import { DAY, MINUTE } from "@/src/lib/durations";
import { Refusal } from "@/src/text/refusal";
import { ADULT_AGE } from "./age";
import { tidyLine } from "./nickname";
import { countCharacters, fitsLimit, type TextLimit } from "./text";
import { PIECE_BYTES } from "./transfers";

export const WRITTEN_FIELDS = ["about", "availability", "interests"] as const;
export const PROFILE_FIELDS = ["avatar", "photo", ...WRITTEN_FIELDS] as const;
export type WrittenField = (typeof WRITTEN_FIELDS)[number];
export type ProfileField = (typeof PROFILE_FIELDS)[number];

export type FieldAudience = "nobody" | "verified" | "contacts" | "public";
/** `contact` is one whom the owner has not verified. */
export type Viewer = "stranger" | "contact" | "verified";

const VIEWERS_IN: Record<FieldAudience, readonly Viewer[]> = {
	nobody: [],
	verified: ["verified"],
	contacts: ["verified", "contact"],
	public: ["verified", "contact", "stranger"],
};

/** Chosen so that the longest profile, with its blurred photo, still fits a public card. */
export const WRITTEN_LIMITS: Record<WrittenField, TextLimit> = {
	about: { characters: 160, bytes: 700 },
	availability: { characters: 40, bytes: 240 },
	interests: { characters: 80, bytes: 380 },
};

export const PROFILE_PHOTO_BUDGET = { edge: 800, bytes: 6 * PIECE_BYTES };

/** How long a request for a photo, and its pieces, stay on the mesh. */
export const PHOTO_PACKET_LIFETIME = 2 * MINUTE;
/** How many requests for the photo are answered. A stranger can always make a new link, hence a cap on them all. */
export const PHOTO_QUOTAS = {
	contact: { within: 5 * MINUTE, perSource: 12 },
	stranger: { within: 5 * MINUTE, perSource: 4, inAll: 20 },
};
/** How long a fetched photo is kept. Copies expire because an owner who is out of reach cannot ask for their removal. */
export const PHOTO_COPY_LASTS = { contact: DAY, stranger: 15 * MINUTE };
/** How long a contact's card is kept after the last sign of them, by whether this user has verified them. */
export const CARD_LASTS = { unverified: DAY, verified: 7 * DAY };
export const MAX_HIDDEN_CARDS = 500;

/** All that a viewer has of a photo before asking for it. */
export interface PhotoOffer {
	blur: Uint8Array;
	width: number;
	height: number;
	sizeBytes: number;
	sha256: Uint8Array;
}

/** A profile as one viewer has it. A field kept from them looks exactly like one never filled in. */
export interface Card extends Record<WrittenField, string> {
	avatar: number | null;
	photo: PhotoOffer | null;
}

export const BLANK_CARD: Card = {
	avatar: null,
	photo: null,
	about: "",
	availability: "",
	interests: "",
};

export interface OwnProfile {
	nickname: string;
	values: Card;
	audiences: Record<ProfileField, FieldAudience>;
	/** The photo's name in the phone's files. */
	photoFile: string | null;
}

export interface Circumstances {
	mode: "protected" | "normal";
	listed: boolean;
	sociable: boolean;
	age: number;
}

/** What stops this field from being public, or null if nothing does. */
export function obstacleToPublic(
	field: ProfileField,
	{ mode, age }: Circumstances,
): "mode" | "age" | null {
	if (mode === "protected") return "mode";
	return field === "photo" && age < ADULT_AGE ? "age" : null;
}

/** Whether this kind of viewer sees anything of the user, even just a name. */
export function isSeenBy(
	viewer: Viewer,
	{ mode, listed }: Circumstances,
): boolean {
	if (viewer === "verified") return true;
	return mode === "normal" && (viewer === "contact" || listed);
}

/** The profile as this viewer may see it. Cards, updates, photo requests and previews all go through here. */
export function cardFor(
	viewer: Viewer,
	{ values, audiences }: OwnProfile,
	circumstances: Circumstances,
): Card {
	const stranger = viewer === "stranger";
	if (!isSeenBy(viewer, circumstances) || (stranger && !circumstances.sociable))
		return BLANK_CARD;

	function shown<Field extends ProfileField>(field: Field): Card[Field] {
		const allowed =
			VIEWERS_IN[audiences[field]].includes(viewer) &&
			!(stranger && obstacleToPublic(field, circumstances));
		return (allowed ? values : BLANK_CARD)[field];
	}

	return {
		avatar: shown("avatar"),
		photo: shown("photo"),
		about: shown("about"),
		availability: shown("availability"),
		interests: shown("interests"),
	};
}

export function filledFields(card: Card): ProfileField[] {
	return PROFILE_FIELDS.filter((field) => card[field] !== BLANK_CARD[field]);
}

/** Whether there is anything to withdraw. The avatar stays, as it marks the old chat. */
export function hasMoreThanAvatar(card: Card): boolean {
	return filledFields(card).some((field) => field !== "avatar");
}

/** One tidy paragraph, which may be empty. */
export function requireWritten(field: WrittenField, typed: string): string {
	const text = tidyLine(typed);
	const limit = WRITTEN_LIMITS[field];
	if (fitsLimit(text, limit)) return text;
	throw countCharacters(text) > limit.characters
		? new Refusal("fieldTooLong", { limit: limit.characters })
		: new Refusal("fieldTooManyBytes");
}
