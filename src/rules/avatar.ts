import { createView } from "@noble/ciphers/utils.js";

/** An avatar is any 32-bit number. This makes one from the first four bytes. */
export function avatarFrom(bytes: Uint8Array): number {
	return createView(bytes).getUint32(0);
}

/** How many variants each part has. Never reorder them: an avatar's number has one mixed-radix digit for each part. */
export const AVATAR_PARTS = {
	colour: 12,
	shape: 6,
	top: 8,
	eyes: 8,
	mouth: 6,
} as const;

export type AvatarPart = keyof typeof AVATAR_PARTS;

const LOOKS = Object.values(AVATAR_PARTS).reduce(
	(all: number, count) => all * count,
	1,
);

function placeValue(part: AvatarPart): number {
	let place = 1;
	for (const [name, count] of Object.entries(AVATAR_PARTS)) {
		if (name === part) break;
		place *= count;
	}
	return place;
}

/** Which of its looks a part has, counted from 0. */
export function avatarPart(avatar: number, part: AvatarPart): number {
	return Math.floor(avatar / placeValue(part)) % AVATAR_PARTS[part];
}

/** The same avatar with one part changed. A look past the last wraps round. */
export function withAvatarPart(
	avatar: number,
	part: AvatarPart,
	look: number,
): number {
	const count = AVATAR_PARTS[part];
	const steps = (((look % count) + count) % count) - avatarPart(avatar, part);
	return (avatar % LOOKS) + steps * placeValue(part);
}
