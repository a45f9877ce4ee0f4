import { channelOf } from "@/src/protocol/channels";
import {
	cardRequestPayload,
	decodeCard,
	photoPiecePayload,
	photoRequestPayload,
	profilePayload,
	strangerPhotoRequestPayload,
} from "@/src/protocol/payloads/profile";
import { standInAvatar } from "@/src/rules/alias";
import { hasMoreThanAvatar } from "@/src/rules/profile";
import { noteNickname } from "@/src/services/consent";
import { PROFILE_TOPIC } from "@/src/services/profile";
import {
	dropCopies,
	openPhotoChannel,
	PHOTO_SCOPES,
} from "@/src/services/profile/fetching";
import { cardLifetime } from "@/src/services/profile/held-cards";
import {
	allowRequest,
	mayServe,
	servePhoto,
} from "@/src/services/profile/serving";
import { takePiece } from "@/src/services/transfers/receiving";
import { updateContact } from "@/src/stores/contacts";
import { getOwnProfile, saveContactCard } from "@/src/stores/profile";
import { hearRevision } from "@/src/stores/updates";
import { fromAnyone, fromContact, type PayloadHandler } from "./handler";
import { sealedTo } from "./sealed-to";

export const profileHandlers: PayloadHandler[] = [
	fromContact(profilePayload, async (phone, tx, update, { contact }) => {
		const card = decodeCard(update.card);
		if (!card) return false;
		if (!(await hearRevision(tx, contact.id, PROFILE_TOPIC, update.revision)))
			return true;
		const avatar = card.avatar ?? standInAvatar(contact.id);
		if (avatar !== contact.avatar)
			await updateContact(tx, contact.id, { avatar });
		await noteNickname(phone, tx, contact, update.nickname);
		const expiresAt = hasMoreThanAvatar(card)
			? phone.lifetime.now() + cardLifetime(contact)
			: null;
		await saveContactCard(tx, contact.id, update.card, expiresAt);
		await dropCopies(tx, contact.id, card.photo);
		return true;
	}),

	fromContact(cardRequestPayload, async (phone, tx, _request, { contact }) => {
		const allowed = await allowRequest(
			phone,
			tx,
			channelOf("contact", contact.id),
		);
		if (allowed) await phone.profile.tell(tx, contact.id);
		return allowed;
	}),

	fromContact(
		photoRequestPayload,
		async (phone, tx, { sha256, pieces }, { contact }) => {
			const channel = channelOf("contact", contact.id);
			if (!(await allowRequest(phone, tx, channel))) return false;
			const profile = await getOwnProfile(tx);
			// Whether the photo was removed, replaced or hidden from them, they just get the current card, and cannot tell which.
			await ((await mayServe(phone, tx, profile, channel, sha256))
				? servePhoto(phone, tx, profile, channel, pieces)
				: phone.profile.tell(tx, contact.id));
			return true;
		},
	),

	fromAnyone(
		"sealed",
		strangerPhotoRequestPayload,
		async (phone, tx, { sha256, pieces, replySecret }, { arrival }) => {
			// Answering a request sealed to the identity key would reveal whose card this is.
			if (arrival.hops !== 1 || sealedTo(phone, arrival) !== "waveKey")
				return false;
			const channel = channelOf("photo", arrival.link);
			const profile = await getOwnProfile(tx);
			const allowed =
				(await mayServe(phone, tx, profile, channel, sha256)) &&
				(await allowRequest(phone, tx, channel));
			if (!allowed) return false;
			await openPhotoChannel(phone, tx, arrival.link, replySecret, "taker");
			await servePhoto(phone, tx, profile, channel, pieces);
			return true;
		},
	),

	fromContact(photoPiecePayload, (phone, tx, piece, { authorId }) =>
		takePiece(phone, tx, { scope: PHOTO_SCOPES.contact, authorId }, piece),
	),

	fromAnyone("photo", photoPiecePayload, (phone, tx, piece, { subject }) =>
		takePiece(
			phone,
			tx,
			{ scope: PHOTO_SCOPES.stranger, authorId: subject },
			piece,
		),
	),
];
