import { databaseOf, valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import type { Handset } from "@/sim/world";
import type { Household } from "./households";

/** The same on the phone that wrote a message and on each that got it. */
const markOf = (row: string): string =>
	`concat_ws(' ', ${["senderId", "sequence", "position", "type", "body"].map((column) => `${row}.${column}`)})`;

/** From now on, notes each message that the phone stores, whether or not it is deleted later. */
export function keepLedger(handset: Handset): void {
	databaseOf(handset).exec(`
		CREATE TEMP TABLE ledger (mark TEXT);
		CREATE TEMP TRIGGER noting AFTER INSERT ON main.messages WHEN NOT NEW.mine AND NEW.type <> 'event'
		BEGIN INSERT INTO ledger VALUES (${markOf("NEW")}); END`);
}

interface Audit {
	received: number;
	lost: string[];
	doubled: string[];
}

/** Every message called delivered must have come, and so must every text and position sent within a household. */
export function audit(households: readonly Household[]): Audit {
	const everyone = households.flatMap(({ members }) => members);
	const result: Audit = { received: 0, lost: [], doubled: [] };
	for (const { members, groupId } of households)
		for (const reader of members) {
			const got = new Set<string>();
			for (const mark of valuesOn(reader, "SELECT mark FROM ledger")) {
				if (got.has(mark)) result.doubled.push(`${reader.name}: ${mark}`);
				got.add(mark);
			}
			result.received += got.size;
			for (const writer of everyone.filter((other) => other !== reader)) {
				const owed = valuesOn(
					writer,
					`SELECT ${markOf("m")} FROM messages m WHERE mine AND type <> 'event' AND (
						conversationId = '${idOf(reader)}' AND state IN ('delivered', 'read')
						OR ${members.includes(writer)} AND type IN ('text', 'point')
							AND conversationId IN ('${idOf(reader)}', '${groupId}'))`,
				);
				for (const mark of owed)
					if (!got.has(mark))
						result.lost.push(`${writer.name} to ${reader.name}: ${mark}`);
			}
		}
	return result;
}
