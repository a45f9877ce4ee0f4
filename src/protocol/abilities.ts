import { bytesField } from "./fields";

/**
 * What this release can do that 0.2.0 could not, and that a contact must know before relying on it.
 * Each travels as its place in this list, so add new ones at the end and remove none.
 */
export const ABILITIES = [] as const;
export type Ability = (typeof ABILITIES)[number];

/** Always this many, so that a packet's length does not show which release wrote it. */
const ABILITY_BYTES = 8;
export const abilitiesField = bytesField(ABILITY_BYTES);

/** One bit for each ability of this release. */
export function ownAbilities(): Uint8Array {
	const bits = new Uint8Array(ABILITY_BYTES);
	for (const place of ABILITIES.keys())
		bits[place >> 3] = (bits[place >> 3] ?? 0) | (1 << (place & 7));
	return bits;
}

export function includesAbility(bits: Uint8Array, ability: Ability): boolean {
	const place = ABILITIES.indexOf(ability);
	return ((bits[place >> 3] ?? 0) & (1 << (place & 7))) !== 0;
}
