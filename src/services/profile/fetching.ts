import { bytesToHex } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import {
	photoRequestPayload,
	readCard,
	strangerPhotoRequestPayload,
} from "@/src/protocol/payloads/profile";
import {
	PHOTO_COPY_LASTS,
	PHOTO_PACKET_LIFETIME,
	type PhotoOffer,
} from "@/src/rules/profile";
import type { PieceSet } from "@/src/rules/transfers";
import {
	deleteCopy,
	listCopies,
	type PhotoCopy,
	saveCopy,
} from "@/src/stores/profile-photos";
import type { Transaction } from "@/src/stores/transaction";
import { getTransfer } from "@/src/stores/transfers";
import type { Core } from "../core";
import type { NearbyPhone } from "../nearby";
import { DIRECTLY, refOf, sendPayload, toContact } from "../sending";
import { expectFile } from "../transfers/receiving";
import { BRIEFLY, serialOf } from "./photo-packets";

/** A stranger's key is unknown, so their photo is filed under its own hash in place of an author's id. */
export const PHOTO_SCOPES = {
	contact: "contact's photo",
	stranger: "stranger's photo",
};

export const photoRequestRef = (contactId: string): string =>
	refOf("photo request", contactId);

interface Fetch {
	from: keyof typeof PHOTO_SCOPES;
	authorId: string;
	owner: Partial<PhotoCopy>;
	ask(pieces: PieceSet): Promise<void>;
}

/** Asks for whatever is missing, and resolves with the transfer's id. */
async function fetchPhoto(
	core: Core,
	tx: Transaction,
	offer: PhotoOffer,
	{ from, authorId, owner, ask }: Fetch,
): Promise<string> {
	const expiresAt = core.lifetime.now() + PHOTO_COPY_LASTS[from];
	let transferId = "";
	await expectFile(
		core,
		tx,
		{ scope: PHOTO_SCOPES[from], authorId },
		{ ...offer, serial: serialOf(offer) },
		(id) => {
			transferId = id;
			return saveCopy(tx, { ...owner, id, expiresAt });
		},
	);
	const transfer = await getTransfer(tx, transferId);
	if (transfer && transfer.status !== "done") await ask(transfer.pieces);
	return transferId;
}

export function fetchFromContact(
	core: Core,
	tx: Transaction,
	offer: PhotoOffer,
	contactId: string,
): Promise<string> {
	return fetchPhoto(core, tx, offer, {
		from: "contact",
		authorId: contactId,
		owner: { contactId },
		ask: (pieces) =>
			sendPayload(
				core,
				tx,
				toContact(contactId),
				photoRequestPayload.make({ ...offer, pieces }),
				{
					...BRIEFLY,
					ref: photoRequestRef(contactId),
				},
			),
	});
}

export function fetchFromStranger(
	core: Core,
	tx: Transaction,
	offer: PhotoOffer,
	{ link, discoveryId }: NearbyPhone,
	waveKey: Uint8Array,
): Promise<string> {
	const subject = bytesToHex(offer.sha256);
	return fetchPhoto(core, tx, offer, {
		from: "stranger",
		authorId: subject,
		owner: { link, discoveryId },
		async ask(pieces) {
			const replySecret = core.crypto.random(KEY_BYTES);
			await openPhotoChannel(core, tx, subject, replySecret, "maker");
			await sendPayload(
				core,
				tx,
				{ kind: "sealed", publicKey: waveKey, via: link },
				strangerPhotoRequestPayload.make({ ...offer, pieces, replySecret }),
				DIRECTLY,
			);
		},
	});
}

/** Each request between strangers brings a new secret, which replaces the last. */
export async function openPhotoChannel(
	{ keyring, lifetime }: Core,
	tx: Transaction,
	subject: string,
	secret: Uint8Array,
	role: "maker" | "taker",
): Promise<void> {
	await keyring.remove(tx, channelOf("photo", subject));
	await keyring.add(tx, {
		kind: "photo",
		subject,
		secret,
		role,
		expiresAt: lifetime.now() + PHOTO_PACKET_LIFETIME,
	});
}

function isOffered(sha256: string, offer: PhotoOffer | null): boolean {
	return offer !== null && bytesToHex(offer.sha256) === sha256;
}

/** Deletes the photos fetched from a contact (from strangers, if `contactId` is null), except the one still offered. */
export async function dropCopies(
	tx: Transaction,
	contactId: string | null,
	offer: PhotoOffer | null = null,
): Promise<void> {
	for (const { id, sha256 } of await listCopies(tx, contactId))
		if (!isOffered(sha256, offer)) await deleteCopy(tx, id);
}

/** Deletes a stranger's photo once their card no longer offers it. */
export async function reviewStrangersCopies(
	core: Core,
	tx: Transaction,
): Promise<void> {
	for (const copy of await listCopies(tx, null)) {
		const owner = core.mesh.neighbours
			.get()
			.find(
				({ link, discoveryId }) =>
					link === copy.link || bytesToHex(discoveryId) === copy.discoveryId,
			);
		if (owner && !isOffered(copy.sha256, readCard(owner.listing?.card).photo))
			await deleteCopy(tx, copy.id);
	}
}
