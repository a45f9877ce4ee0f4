import {
	type Attachment,
	attachmentOfTransfer,
} from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { endTransfer } from "../transfers/outcome";
import { keepGathering } from "./gathering";
import { afterReceiving } from "./incoming";
import { afterSending } from "./outgoing";

/** Stops an unfinished file, and tells the other end. */
export async function stopAttachment(
	core: Core,
	tx: Transaction,
	{ transferId, mine, failure }: Attachment,
): Promise<void> {
	if (failure !== "withdrawn" && failure !== "declined")
		await endTransfer(core, tx, transferId, mine ? "withdrawn" : "declined");
}

export function followAttachments(core: Core): void {
	keepGathering(core);
	core.hooks.transferEnded.add(async (tx, transferId) => {
		const attachment = await attachmentOfTransfer(tx, transferId);
		if (attachment)
			await (attachment.mine ? afterSending : afterReceiving)(
				core,
				tx,
				attachment,
			);
	});
}
