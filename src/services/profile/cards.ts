import { equalBytes } from "@noble/ciphers/utils.js";
import type { Watchable } from "@/src/lib/watchable";
import { derivedId } from "@/src/protocol/ids";
import { readCard } from "@/src/protocol/payloads/profile";
import { standInAvatar } from "@/src/rules/alias";
import type { Circumstances } from "@/src/rules/profile";
import {
	deleteHiddenCard,
	forgetHiddenLinks,
	type HiddenCard,
	insertHiddenCard,
	listHiddenCards,
} from "@/src/stores/hidden-cards";
import type { Core } from "../core";
import type { NearbyPhone } from "../nearby";

export function circumstancesOf({ settings, me }: Core): Circumstances {
	return { ...settings.get(), age: me.get().age };
}

export function avatarOfStranger({
	listing,
	discoveryId,
}: NearbyPhone): number {
	return readCard(listing?.card).avatar ?? standInAvatar(discoveryId);
}

/** The avatar on the waver's card in Nearby, so that the user can see which card a wave came from. */
export function avatarOfWaver(
	wave: { authorId: string; discoveryId: string | null; link: string },
	phones: readonly NearbyPhone[],
): number {
	const waver = phones.find(
		({ link, discoveryId }) =>
			link === wave.link && discoveryId === wave.discoveryId,
	);
	return waver
		? avatarOfStranger(waver)
		: standInAvatar(wave.discoveryId ?? wave.authorId);
}

/** Finds the same stranger again after their discovery ID, their link or both have changed. */
export function followStranger(
	last: NearbyPhone,
	phones: readonly NearbyPhone[],
): NearbyPhone | undefined {
	const card = last.listing?.card;
	return (
		phones.find(({ link }) => link === last.link) ??
		phones.find(({ discoveryId }) => discoveryId === last.discoveryId) ??
		phones.find(
			({ listing }) =>
				card?.length && listing && equalBytes(listing.card, card),
		)
	);
}

/** What identifies a hidden card: its content's hash or, as blank cards are all alike, its discovery ID and link. */
export function cardMarkOf(
	{ crypto }: Core,
	{ listing, discoveryId, link }: NearbyPhone,
): HiddenCard {
	if (!listing?.card.length) return { id: discoveryId, link };
	return {
		id: derivedId(crypto, "hidden card", null, listing.card),
		link: null,
	};
}

export function isHidden(
	core: Core,
	hidden: readonly HiddenCard[],
	stranger: NearbyPhone,
): boolean {
	const { id, link } = cardMarkOf(core, stranger);
	return hidden.some(
		(mark) => mark.id === id || (link !== null && mark.link === link),
	);
}

/** Keeps a blank card hidden by updating its mark whenever its discovery ID or its link changes. */
export function followHiddenCards(
	core: Core,
	nearby: Watchable<readonly NearbyPhone[]>,
): void {
	let idle = false;

	function follow(phones: readonly NearbyPhone[]): void {
		if (idle) return;
		core.storage.background("hidden cards", async (tx) => {
			const hidden = await listHiddenCards(tx);
			idle = hidden.length === 0;
			for (const phone of phones) {
				if (phone.listing?.card.length || !isHidden(core, hidden, phone))
					continue;
				const mark = cardMarkOf(core, phone);
				if (hidden.some(({ id, link }) => id === mark.id && link === mark.link))
					continue;
				await deleteHiddenCard(tx, mark);
				await insertHiddenCard(tx, mark);
			}
		});
	}

	core.storage.background("hidden cards", forgetHiddenLinks);
	core.onStop(nearby.watch(follow));
	core.onStop(
		core.storage.onCommit((written) => {
			if (written.has("hidden_cards")) idle = false;
		}),
	);
}
