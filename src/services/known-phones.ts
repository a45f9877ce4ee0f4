import { BoundedMap } from "@/src/lib/bounded-map";
import type { Watchable } from "@/src/lib/watchable";
import { channelOf } from "@/src/protocol/channels";
import { listContactIds } from "@/src/stores/contacts";
import type { Reader } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import type { Core } from "./core";
import type { NearbyPhone } from "./nearby";
import { followStranger } from "./profile/cards";

const MAX_FOLLOWED = 128;

/** Who is behind a stranger's card, as far as this phone can tell. Used only to keep the user from waving at someone they blocked. */
export interface KnownPhones {
	/** This person has just shown that the phone on this link is theirs. */
	note(personId: string, link: PeerId): void;
	ownersOf(db: Reader, phone: NearbyPhone): Promise<string[]>;
}

export function followKnownPhones(
	core: Core,
	nearby: Watchable<readonly NearbyPhone[]>,
): KnownPhones {
	const lastSeen = new BoundedMap<string, NearbyPhone>(MAX_FOLLOWED);

	core.onStop(
		nearby.watch((phones) => {
			for (const personId of lastSeen.keys()) {
				const last = lastSeen.get(personId);
				const same = last && followStranger(last, phones);
				if (same) lastSeen.set(personId, same);
			}
			for (const phone of phones)
				if (phone.contactId) lastSeen.set(phone.contactId, phone);
		}),
	);

	return {
		note(personId, link) {
			const phone = nearby.get().find((each) => each.link === link);
			if (phone) lastSeen.set(personId, phone);
		},
		async ownersOf(db, { link }) {
			const owners = lastSeen
				.keys()
				.filter((personId) => lastSeen.get(personId)?.link === link);
			// A blocked or revoked contact was not told, so their phone still hints at the pair's keys.
			for (const id of await listContactIds(db, "blockedOrRevoked")) {
				const keys = await core.keyring.storedKeysOf(
					db,
					channelOf("contact", id),
				);
				if (keys.some(({ inbound }) => core.mesh.hintsAt(link, inbound)))
					owners.push(id);
			}
			return owners;
		},
	};
}
