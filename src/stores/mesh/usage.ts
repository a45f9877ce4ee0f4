import type { Reader } from "@/src/stores/transaction";

export interface Usage {
	count: number;
	bytes: number;
}

const NOTHING: Usage = { count: 0, bytes: 0 };

/** This phone's own packets that still wait for a relay or a receipt. */
export async function outboxUsage(db: Reader): Promise<Usage> {
	const usage = await db.get<Usage>(
		`SELECT count(*) AS count, coalesce(sum(length(payload)), 0) AS bytes
		FROM outbox WHERE confirm OR NOT relayed`,
	);
	return usage ?? NOTHING;
}

/** The packets carried for others. */
export async function carriedUsage(db: Reader): Promise<Usage> {
	const usage = await db.get<Usage>(
		`SELECT coalesce(sum(count), 0) AS count, coalesce(sum(bytes), 0) AS bytes
		FROM carried_totals`,
	);
	return usage ?? NOTHING;
}
