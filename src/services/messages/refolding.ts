import { getRowBefore } from "@/src/stores/chat-list";
import { refoldMessages } from "@/src/stores/refolding";
import type { Core } from "../core";

const ROWS_PER_STEP = 200;

/** After an update that changed `foldForSearch`: works back from the newest message. The subject is the next rowid. */
export function refoldHistory({ backlog }: Core): void {
	backlog.define("refold messages", {
		perStep: 1,
		async handle(tx, subject) {
			// A step that a power cut undoes is simply done again.
			tx.skipFlush();
			const last = Number(subject);
			const first = last - ROWS_PER_STEP + 1;
			await refoldMessages(tx, first, last);
			const next = await getRowBefore(tx, first);
			if (next !== null)
				await backlog.defer(tx, "refold messages", [String(next)]);
		},
	});
}
