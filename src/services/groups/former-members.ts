// A former member's last messages may have reached nobody. They can read no status any more, so they are asked directly.
import { hexToBytes } from "@noble/ciphers/utils.js";
import { SECOND } from "@/src/lib/durations";
import type { Audience } from "@/src/mesh/types";
import { lateRequestPayload } from "@/src/protocol/payloads/group-sync";
import { tickClock } from "@/src/rules/conversation-clock";
import {
	FAREWELL_LIFETIME,
	FILL,
	GAP_SHOWN_AFTER,
	isFormerAuthor,
} from "@/src/rules/groups";
import { getConversation } from "@/src/stores/conversations";
import { scheduleTask } from "@/src/stores/group-tasks";
import { nextGroupRevision } from "@/src/stores/groups";
import { takeQuota } from "@/src/stores/quotas";
import { listSeats, type Seat } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload, toContact } from "../sending";
import { isFillOpen, recognisedContact } from "../standing";
import { openFillChannel, ownFillSecret } from "./fill-channels";
import { readHoldings } from "./status";

/** Null for a stranger who never shared a group key with the user, as the request would show them the user's key. */
async function addressOf(
	core: Core,
	db: Reader,
	{ id, heardAt }: Seat,
): Promise<Audience | null> {
	if (!id) return null;
	if (await recognisedContact(core, db, id)) return toContact(id);
	const publicKey =
		heardAt !== null && core.crypto.sealingKeyOf(hexToBytes(id));
	return publicKey ? { kind: "sealed", publicKey } : null;
}

async function ask(core: Core, tx: Transaction, author: Seat): Promise<void> {
	const { groupId, mark } = author;
	const fromAuthor = { groupId, mark, role: "taker", late: true } as const;
	const { lacks, lacksFiles } = await readHoldings(tx, groupId, [author]);
	if (lacks.length + lacksFiles.length === 0) return;
	const address = await addressOf(core, tx, author);
	const secret = ownFillSecret(core, author);
	if (!address || !secret || !(await isFillOpen(core, tx, fromAuthor))) return;

	const now = core.lifetime.now();
	await scheduleTask(tx, { groupId, kind: "show gaps" }, now + GAP_SHOWN_AFTER);
	await scheduleTask(
		tx,
		{ groupId, kind: "ask former members" },
		now + FILL.sameRequest.within,
	);
	const wanted = [...lacks, ...lacksFiles].map(([, which]) => which);
	const use = { kind: "late request", source: JSON.stringify([mark, wanted]) };
	if (!(await takeQuota(tx, use, FILL.sameRequest, now))) return;

	await openFillChannel(core, tx, fromAuthor, secret);
	const request = lateRequestPayload.make({
		...secret,
		groupId: hexToBytes(groupId),
		revision: await nextGroupRevision(tx, groupId),
		lacks,
		lacksFiles,
	});
	await sendPayload(core, tx, address, request, {
		...PATIENTLY,
		ref: refOf("late request", mark),
	});
}

export async function askFormerMembers(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const clock = await getConversation(tx, groupId);
	if (!clock) return;
	const goneSince =
		tickClock(clock, core.lifetime.now()).position - FAREWELL_LIFETIME / SECOND;
	for (const seat of await listSeats(tx, groupId))
		if (isFormerAuthor(seat) && seat.position > goneSince)
			await ask(core, tx, seat);
}
