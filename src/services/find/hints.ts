import type { Unsubscribe } from "@/src/lib/watchable";
import { channelOf } from "@/src/protocol/channels";
import { advertHint } from "@/src/protocol/ids";
import { ANSWER_WITHIN } from "@/src/rules/find";
import type { Core } from "../core";
import { isLinkedTo } from "./links";

/**
 * The two ends of a live search trade advert hints through relays, so that each
 * can pick the other out of a crowd. Callers do so only while the sought person is being told.
 */
export interface Hints {
	/** This phone's current hint, or null if the two are linked already. */
	give(contactId: string): Uint8Array | null;
	/** Hurries towards the contact's hint, for as long as it keeps coming. */
	follow(contactId: string, hint: Uint8Array | null): void;
	/** Stops following, and changes this phone's ID if the contact was given it. */
	end(contactId: string): void;
}

export function createHints(core: Core): Hints {
	const { mesh, platform } = core;
	const given = new Map<string, Uint8Array>();
	const following = new Map<string, Unsubscribe[]>();

	function unfollow(contactId: string): void {
		for (const stop of following.get(contactId) ?? []) stop();
		following.delete(contactId);
	}

	core.onStop(() => [...following.keys()].forEach(unfollow));

	return {
		give(contactId) {
			if (isLinkedTo(core, contactId)) return null;
			given.set(contactId, mesh.discoveryId.get());
			return advertHint(mesh.discoveryId.get());
		},
		follow(contactId, hint) {
			if (!hint) return;
			// The new approach starts before the old one stops, so that the radio sees no gap.
			const stops = [
				mesh.approach(channelOf("contact", contactId), hint),
				platform.clock.after(ANSWER_WITHIN, () => unfollow(contactId)),
			];
			unfollow(contactId);
			following.set(contactId, stops);
		},
		end(contactId) {
			unfollow(contactId);
			// For a contact who is being cut off, the ID changes anyway, once their link has gone.
			const isCutOff =
				core.keyring.liveKeysOf(channelOf("contact", contactId)).length === 0;
			if (given.get(contactId) === mesh.discoveryId.get() && !isCutOff)
				mesh.rotate();
			given.delete(contactId);
		},
	};
}
