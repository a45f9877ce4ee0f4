import { readPayload } from "@/src/protocol/payloads/messages";
import type { Core } from "@/src/services/core";
import { PATIENTLY, sendPayload, toContact } from "@/src/services/sending";
import { recognisedContact } from "@/src/services/standing";
import { listUnfinished } from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";

function runsOf(
	ascending: readonly number[],
): { first: number; last: number }[] {
	const runs: { first: number; last: number }[] = [];
	for (const number of ascending) {
		const run = runs.at(-1);
		if (run?.last === number - 1) run.last = number;
		else runs.push({ first: number, last: number });
	}
	return runs;
}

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
	for (const run of runsOf(read))
		await sendPayload(
			core,
			tx,
			toContact(contactId),
			readPayload.make(run),
			PATIENTLY,
		);
}
