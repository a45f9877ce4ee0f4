import { equalBytes } from "@noble/ciphers/utils.js";
import { CHALLENGE_BYTES } from "@/src/protocol/payloads/find";
import { CHALLENGE_LASTS } from "@/src/rules/find";
import type { Core } from "../core";

interface Challenge {
	search: number;
	bytes: Uint8Array;
	expiresAt: number;
}

export interface Challenges {
	/** Returns the same challenge until it is used or expires, so that overlapping requests do not invalidate each other. */
	issue(seekerId: string, search: number): Uint8Array;
	/** True at most once for each challenge. */
	spend(seekerId: string, search: number, echo: Uint8Array): boolean;
	cancel(seekerId: string): void;
}

/** To ring, a seeker must echo a random challenge, so a request that was held back cannot ring later. Challenges are kept in memory only. */
export function createChallenges({ crypto, lifetime }: Core): Challenges {
	const issued = new Map<string, Challenge>();

	function current(seekerId: string, search: number): Challenge | null {
		const challenge = issued.get(seekerId);
		return challenge?.search === search && lifetime.now() < challenge.expiresAt
			? challenge
			: null;
	}

	return {
		issue(seekerId, search) {
			const challenge = current(seekerId, search) ?? {
				search,
				bytes: crypto.random(CHALLENGE_BYTES),
				expiresAt: lifetime.now() + CHALLENGE_LASTS,
			};
			issued.set(seekerId, challenge);
			return challenge.bytes;
		},
		spend(seekerId, search, echo) {
			const challenge = current(seekerId, search);
			return (
				challenge !== null &&
				equalBytes(challenge.bytes, echo) &&
				issued.delete(seekerId)
			);
		},
		cancel: (seekerId) => void issued.delete(seekerId),
	};
}
