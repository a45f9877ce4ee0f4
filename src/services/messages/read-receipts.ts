import { readPayload } from "@/src/protocol/payloads/messages";
import { runsOf } from "@/src/rules/runs";
import type { Core } from "@/src/services/core";
import { PATIENTLY, sendPayload, toContact } from "@/src/services/sending";
import { recognisedContact } from "@/src/services/standing";
import { listUnfinished } from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";

/** `seen` are sequence numbers, in order. A file that is still coming has not been read. */
export async function sendReadReceipts(
	core: Core,
	tx: Transaction,
	contactId: string,
	seen: readonly number[],
): Promise<void> {
	if (seen.length === 0 || !(await recognisedContact(core, tx, contactId)))
		return;
	const unfinished = (await listUnfinished(tx, contactId)).flatMap(
		({ mine, sequence }) => (mine ? [] : sequence),
	);
	const read = seen.filter((sequence) => !unfinished.includes(sequence));
	for (const [first, last] of runsOf(read))
		await sendPayload(
			core,
			tx,
			toContact(contactId),
			readPayload.make({ first, last }),
			{ ...PATIENTLY, worth: "mail" },
		);
}
