import { base64 } from "@scure/base";
import { readCard } from "@/src/protocol/payloads/profile";
import type { Phone } from "@/src/services";
import type { NearbyPhone } from "@/src/services/nearby";
import { cardMarkOf } from "@/src/services/profile/cards";
import {
	fetchFromContact,
	fetchFromStranger,
	photoRequestRef,
} from "@/src/services/profile/fetching";
import { requireNormalMode, requireRecognised } from "@/src/services/standing";
import { deleteHiddenCard, insertHiddenCard } from "@/src/stores/hidden-cards";
import { getContactCard } from "@/src/stores/profile";
import type { PeerId } from "@/src/transport/types";

/** Whose photo to fetch: a contact, or the stranger on a link. The link is null once they have left range. */
export type PhotoOwner = { contactId: string } | { link: PeerId | null };

/** Starts or resumes the fetch. Resolves with the transfer's id, or null when no photo is on offer. */
export function requestPhoto(
	phone: Phone,
	owner: PhotoOwner,
): Promise<string | null> {
	return phone.storage.transact(async (tx) => {
		if ("contactId" in owner) {
			const { id } = await requireRecognised(phone, tx, owner.contactId);
			const { photo } = readCard(base64.decode(await getContactCard(tx, id)));
			return photo && fetchFromContact(phone, tx, photo, id);
		}
		requireNormalMode(phone);
		const stranger = phone.nearby.get().find(({ link }) => link === owner.link);
		if (!stranger?.listing) return null;
		const { photo } = readCard(stranger.listing.card);
		return (
			photo &&
			fetchFromStranger(phone, tx, photo, stranger, stranger.listing.waveKey)
		);
	});
}

/** Cancels a request that has not been sent yet. Pieces that have arrived are kept for the next try. */
export async function withdrawPhotoRequest(
	phone: Phone,
	owner: PhotoOwner,
): Promise<void> {
	if ("contactId" in owner)
		await phone.storage.transact((tx) =>
			phone.mesh.cancel(tx, { ref: photoRequestRef(owner.contactId) }),
		);
}

/** Hides or shows a stranger's card on this phone. Their waves still arrive. */
export function setCardHidden(
	phone: Phone,
	stranger: NearbyPhone,
	hidden: boolean,
): Promise<void> {
	return phone.storage.transact((tx) =>
		(hidden ? insertHiddenCard : deleteHiddenCard)(
			tx,
			cardMarkOf(phone, stranger),
		),
	);
}
