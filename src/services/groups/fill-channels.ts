// A member who fills another's gaps does so on a channel of their own, which no other member can read.
import { hexToBytes } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { type FillChannel, fillSubjectOf } from "@/src/protocol/group-marks";
import { listKeysOf, updateKey } from "@/src/stores/channel-keys";
import { listFillChannels } from "@/src/stores/group-messages";
import type { SeatKey } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY } from "../sending";
import { isChannelOpen } from "../standing";

export interface FillSecret {
	secret: Uint8Array;
	/** The rank of the group key that the secret was made from. */
	rank: number;
}

/** The same for as long as the group's key is, so that packets already on their way stay readable. */
export function ownFillSecret(
	{ crypto, keyring, signing }: Core,
	{ groupId, mark }: SeatKey,
): FillSecret | null {
	const [groupKey] = keyring.liveKeysOf(channelOf("group", groupId));
	if (!groupKey) return null;
	const secret = crypto.hash(
		"fill secret",
		KEY_BYTES,
		groupKey.outbound,
		signing.privateKey,
		hexToBytes(mark),
	);
	return { secret, rank: groupKey.rank };
}

/** Opens the channel, or keeps it open, for as long as a packet lives. */
export async function openFillChannel(
	core: Core,
	tx: Transaction,
	fill: FillChannel,
	{ secret, rank }: FillSecret,
): Promise<string> {
	const subject = fillSubjectOf(fill);
	const channel = channelOf("fill", subject);
	const expiresAt = core.lifetime.now() + PATIENTLY.lifetime;
	const [key] = await listKeysOf(tx, channel);
	if (key && key.rank >= rank) await updateKey(tx, key.id, { expiresAt });
	else {
		await closeChannel(core, tx, channel);
		await core.keyring.add(tx, {
			kind: "fill",
			subject,
			secret,
			role: fill.role,
			rank,
			expiresAt,
		});
	}
	return channel;
}

async function closeChannel(
	core: Core,
	tx: Transaction,
	channel: string,
): Promise<void> {
	await core.keyring.remove(tx, channel);
	await core.mesh.cancel(tx, { channel });
}

/** Stops what is on its way to anyone who has gone or is blocked, and to everyone if the group is paused or has ended. */
export async function closeFillChannels(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	for (const { channel } of await listFillChannels(tx, groupId))
		if (!(await isChannelOpen(core, tx, channel)))
			await closeChannel(core, tx, channel);
}
