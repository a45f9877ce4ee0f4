import { BoundedMap } from "@/src/lib/bounded-map";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Arrival } from "@/src/mesh/types";
import { kindOfChannel } from "@/src/protocol/channels";
import { liftRevocation, wasBlockedBetween } from "@/src/stores/blocks";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { PATIENTLY } from "./sending";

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
			const confirmed =
				known !== undefined && Math.abs(sentAt - known) <= AGREEMENT;
			return !confirmed || wasBlockedBetween(db, senderId, latest, latest);
		},
	};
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
