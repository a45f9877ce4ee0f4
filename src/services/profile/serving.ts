import { equalBytes } from "@noble/ciphers/utils.js";
import type { Channel } from "@/src/mesh/types";
import { kindOfChannel, subjectOfChannel } from "@/src/protocol/channels";
import { photoPiecePayload } from "@/src/protocol/payloads/profile";
import {
	cardFor,
	type OwnProfile,
	PHOTO_QUOTAS,
	PROFILE_PHOTO_BUDGET,
	type Viewer,
} from "@/src/rules/profile";
import { type PieceSet, pieceIndexes } from "@/src/rules/transfers";
import { getContact } from "@/src/stores/contacts";
import { listServings, saveServing } from "@/src/stores/profile-photos";
import { takeQuota } from "@/src/stores/quotas";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Core } from "../core";
import { refOf, sendPayload } from "../sending";
import { readPieces } from "../transfers/sending";
import { circumstancesOf } from "./cards";
import { BRIEFLY, serialOf } from "./photo-packets";

// A contact is served on the pair's channel, and a stranger on one named after their link.
const isStrangers = (channel: Channel): boolean =>
	kindOfChannel(channel) === "photo";

const pieceRef = (channel: Channel, index: number): string =>
	refOf("photo piece", `${index}/${channel}`);

async function viewerOn(
	core: Core,
	db: Reader,
	channel: Channel,
): Promise<Viewer | null> {
	const subject = subjectOfChannel(channel);
	if (isStrangers(channel))
		return core.mesh.neighbours.get().some(({ link }) => link === subject)
			? "stranger"
			: null;
	return (await getContact(db, subject))?.verified ? "verified" : "contact";
}

/** Whether whoever is on the channel is offered this very photo now. */
export async function mayServe(
	core: Core,
	db: Reader,
	profile: OwnProfile,
	channel: Channel,
	sha256: Uint8Array,
): Promise<boolean> {
	const viewer = await viewerOn(core, db, channel);
	const offer = viewer && cardFor(viewer, profile, circumstancesOf(core)).photo;
	return offer !== null && equalBytes(offer.sha256, sha256);
}

/** Counts a request. False, with nothing written, past a cap. */
export async function allowRequest(
	core: Core,
	tx: Transaction,
	channel: Channel,
): Promise<boolean> {
	const from = isStrangers(channel) ? "stranger" : "contact";
	const quota = PHOTO_QUOTAS[from];
	const now = core.lifetime.now();
	const use = { kind: `${from}Photo`, source: channel };
	if (!(await takeQuota(tx, use, quota, now))) return false;
	await saveServing(tx, { id: channel, expiresAt: now + quota.within });
	return true;
}

export async function servePhoto(
	core: Core,
	tx: Transaction,
	{ photoFile, values: { photo } }: OwnProfile,
	channel: Channel,
	has: PieceSet,
): Promise<void> {
	if (!photoFile || !photo) return;
	const via = isStrangers(channel) ? subjectOfChannel(channel) : undefined;
	const file = { id: photoFile, sizeBytes: photo.sizeBytes };
	for (const piece of await readPieces(core, file, serialOf(photo), has))
		await sendPayload(
			core,
			tx,
			{ kind: "channel", channel, via },
			photoPiecePayload.make(piece),
			{
				...BRIEFLY,
				priority: Priority.media,
				// A stranger who withheld receipts would be sent every piece several times.
				...(via && { relay: false, confirm: false }),
				ref: pieceRef(channel, piece.index),
			},
		);
}

/** Cancels the unsent pieces of the `served` photo for everyone who is no longer allowed to see it. */
export async function reviewServings(
	core: Core,
	tx: Transaction,
	profile: OwnProfile,
	served = profile.values.photo,
): Promise<void> {
	for (const { id: channel } of await listServings(tx)) {
		if (served && (await mayServe(core, tx, profile, channel, served.sha256)))
			continue;
		for (const index of pieceIndexes(PROFILE_PHOTO_BUDGET.bytes))
			await core.mesh.cancel(tx, { ref: pieceRef(channel, index) });
	}
}
