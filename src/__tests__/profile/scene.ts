import { base64 } from "@scure/base";
import { idOf, sighting } from "@/sim/people";
import { requestPhoto } from "@/src/actions/cards";
import { savePhoto } from "@/src/actions/profile";
import { readCard } from "@/src/protocol/payloads/profile";
import { getContactCard } from "@/src/stores/profile";
import { hashOf, placeFile } from "../attachments/files";
import { read } from "../support/scene";
import { LOSSY_16_BY_12 } from "./pictures";

export const PHOTO_BYTES = 48_000;

/** Resolves with the photo's hash. */
export async function givePhoto(owner, audience, uri = "picked:portrait") {
	const bytes = placeFile(owner, uri, PHOTO_BYTES);
	await savePhoto(
		owner.phone,
		{ uri, blur: LOSSY_16_BY_12, width: 800, height: 600 },
		audience,
		true,
	);
	return hashOf(bytes);
}

export const offerOf = (owner) => owner.phone.profile.own.get().values.photo;
export const contactCard = async (viewer, owner) =>
	readCard(base64.decode(await read(viewer, getContactCard, idOf(owner))));
export const publicCard = (viewer, owner) =>
	readCard(sighting(viewer, owner).listing?.card);
export const askContact = (viewer, owner) =>
	requestPhoto(viewer.phone, { contactId: idOf(owner) });
export const askStranger = (viewer, owner) =>
	requestPhoto(viewer.phone, { link: sighting(viewer, owner).link });
export const sizeOf = (frames) => Buffer.concat(frames).length;
