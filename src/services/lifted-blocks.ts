import { BoundedMap } from "@/src/lib/bounded-map";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Arrival } from "@/src/mesh/types";
import { kindOfChannel } from "@/src/protocol/channels";
import { keyInUsePayload } from "@/src/protocol/payloads/pair";
import { liftRevocation, wasBlockedBetween } from "@/src/stores/blocks";
import { listStillSending } from "@/src/stores/messages";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { messageRef } from "./conversations/channel";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { PATIENTLY, refOf, sendPayload, toContact } from "./sending";

// A packet does not age while it crosses a link, so a stalled link makes it seem this much newer at most.
// The allowance is longer on a direct link, where a second copy follows in seconds.
const LONGEST_STALL = { direct: 10 * MINUTE, relayed: 45 * SECOND };
const AGREEMENT = SECOND;
const MAX_REMEMBERED = 512;

interface Copy {
	senderId: string;
	/** The same for every copy of one sending. */
	name: string;
	/** On the lifetime counter, going by this copy's age. */
	sentAt: number;
	arrival: Arrival;
}

/** A blocked or revoked phone gets no receipts and goes on retrying. This keeps what it sent meanwhile from arriving afterwards. */
export interface LiftedBlocks {
	/** Also refuses what seems to have been sent just afterwards, until a second copy gives the same time. */
	refuses(db: Reader, copy: Copy): Promise<boolean>;
}

/** Nobody sends a group's packet twice, so its one copy has to be believed. */
function stallAllowedFor({ origin, hops }: Arrival): number {
	const kind = origin.kind === "channel" && kindOfChannel(origin.key.channel);
	if (kind === "group" || kind === "fill") return 0;
	return hops === 1 ? LONGEST_STALL.direct : LONGEST_STALL.relayed;
}

export function keepLiftedBlocks(core: Core): LiftedBlocks {
	const earliestTimes = new BoundedMap<string, number>(MAX_REMEMBERED);
	keepDeadline(core, { table: "lifted_blocks" });
	return {
		async refuses(db, { senderId, name, sentAt, arrival }) {
			const sending = `${senderId}/${name}`;
			const known = earliestTimes.get(sending);
			const latest = Math.min(sentAt, known ?? sentAt);
			const earliest = latest - stallAllowedFor(arrival);
			if (!(await wasBlockedBetween(db, senderId, earliest, latest)))
				return false;
			earliestTimes.set(sending, latest);
			if (await wasBlockedBetween(db, senderId, latest, latest)) return true;
			if (known !== undefined && Math.abs(sentAt - known) <= AGREEMENT)
				return false;
			if (arrival.hops > 1) askForSecondCopy(core, senderId);
			return true;
		},
	};
}

/** It sends an ordinary trust update, which gives no block away. Their phone answers it with `hastenUnconfirmed`. */
function askForSecondCopy({ storage, hooks }: Core, contactId: string): void {
	storage.background("second copy", (tx) =>
		hooks.trustChanged.run(tx, contactId),
	);
}

/** Through relays, the mesh sends a message again soon only if a later packet is confirmed first. This sends such a packet. */
export async function hastenUnconfirmed(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	const waiting = await listStillSending(tx, contactId, messageRef(""));
	if (waiting.length === 0) return;
	await sendPayload(core, tx, toContact(contactId), keyInUsePayload.make({}), {
		...PATIENTLY,
		ref: refOf("hasten", contactId),
	});
}

/** Does nothing unless the contact is revoked. */
export function endRevocation(
	{ lifetime }: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	const now = lifetime.now();
	return liftRevocation(tx, contactId, now, now + PATIENTLY.lifetime);
}
