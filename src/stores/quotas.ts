import { insertRow } from "./rows";
import type { Transaction } from "./transaction";

/** How many times something may happen in any period of `within` milliseconds. */
interface Quota {
	within: number;
	perSource: number;
	/** For all sources together. Unlimited if absent. */
	inAll?: number;
}

/** Counts one use by `source`. False, with nothing written, once the quota is used up. A restart does not reset it. */
export async function takeQuota(
	tx: Transaction,
	{ kind, source }: { kind: string; source: string },
	{ within, perSource, inAll = Number.POSITIVE_INFINITY }: Quota,
	now: number,
): Promise<boolean> {
	const uses = await tx.all<{ source: string }>(
		"SELECT source FROM quota_uses WHERE kind = ? AND expiresAt > ?",
		kind,
		now,
	);
	if (
		uses.length >= inAll ||
		uses.filter((use) => use.source === source).length >= perSource
	)
		return false;
	await insertRow(tx, "quota_uses", { kind, source, expiresAt: now + within });
	return true;
}
