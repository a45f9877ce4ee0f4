import { hexToBytes } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import { signedEnvelope } from "@/src/protocol/envelope";
import { memberMark } from "@/src/protocol/group-marks";
import type { Payload, PayloadFields } from "@/src/protocol/payload";
import { messagePayload } from "@/src/protocol/payloads/messages";
import { STATUS } from "@/src/rules/groups";
import type { Core } from "@/src/services/core";
import type { Terms } from "@/src/services/resending";
import { isNormalMode } from "@/src/services/standing";
import { saveSignedMessage } from "@/src/stores/group-messages";
import { awaitMessage } from "@/src/stores/group-receipts";
import { scheduleTask } from "@/src/stores/group-tasks";
import type { MessageRow } from "@/src/stores/messages";
import { listOthers, type Seat } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";

function isFor(seat: Seat, { sequence, position }: MessageRow): boolean {
	return seat.firstForThem <= sequence || seat.readsFrom <= position;
}

/** Whether anyone whom the user's group message was for is still in the group, or invited to it. */
export async function hasRecipients(
	db: Reader,
	message: MessageRow,
): Promise<boolean> {
	const others = await listOthers(db, message.conversationId);
	return others.some((seat) => isFor(seat, message));
}

/** Other members go by a message's position, so it lists its readers whenever that would give it to too many. */
function readersOf(
	core: Core,
	others: readonly Seat[],
	{ sequence, position }: MessageRow,
): string[] | null {
	const allowed = others.filter(
		({ firstForThem, verified }) =>
			firstForThem <= sequence && (verified || isNormalMode(core)),
	);
	const positionSuffices =
		isNormalMode(core) &&
		others.every((seat) => allowed.includes(seat) || seat.readsFrom > position);
	return positionSuffices ? null : allowed.map(({ mark }) => mark);
}

/**
 * Keeps the user's group message for members who will ask for it, and starts to wait for receipts.
 * Returns the payload to send under the group's key, or null if someone holds that key whom it is not for.
 */
export async function addressToGroup(
	core: Core,
	tx: Transaction,
	message: MessageRow,
	fields: PayloadFields<typeof messagePayload>,
	{ lifetime, pinnedKey }: Terms,
): Promise<Payload | null> {
	const { id, conversationId: groupId, sequence, position } = message;
	const now = core.lifetime.now();
	const others = await listOthers(tx, groupId);
	const readers = readersOf(core, others, message);
	const payload = messagePayload.make({
		...fields,
		readers: readers?.map((mark) => hexToBytes(mark)) ?? null,
	});
	const to = { kind: "channel", channel: channelOf("group", groupId) } as const;
	await saveSignedMessage(tx, {
		id,
		groupId,
		mark: memberMark(core.crypto, groupId, message.senderId),
		sequence,
		position,
		readers,
		envelope: signedEnvelope(core.crypto, payload, to, core.signing),
	});
	await awaitMessage(tx, { id, groupId, sequence, expiresAt: now + lifetime });
	// The status outlives the message's packet, and tells a member who missed it that it exists.
	const statusIn =
		message.state === "failed" ? STATUS.promptly : STATUS.renewedAfter;
	await scheduleTask(tx, { groupId, kind: "send status" }, now + statusIn);

	const joined = others.filter(({ state }) => state === "joined");
	return pinnedKey !== undefined || joined.every((seat) => isFor(seat, message))
		? payload
		: null;
}
