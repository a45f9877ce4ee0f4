import type { Core } from "@/src/services/core";
import { keepDeadline } from "@/src/services/deadlines";
import { withdrawNotice } from "@/src/services/notices";
import type { Transaction } from "@/src/stores/transaction";
import { deleteWaveFrom, listWaves } from "@/src/stores/waves";

export function waveNoticeId(authorId: string): string {
	return `wave-${authorId}`;
}

export async function discardWaveFrom(
	core: Core,
	tx: Transaction,
	authorId: string,
): Promise<void> {
	if (await deleteWaveFrom(tx, authorId))
		withdrawNotice(core, tx, waveNoticeId(authorId));
}

export function maintainWaveInbox(core: Core): void {
	keepDeadline(core, {
		table: "waves",
		async due(tx, now) {
			for (const wave of await listWaves(tx))
				if (wave.expiresAt <= now)
					await discardWaveFrom(core, tx, wave.authorId);
		},
	});
	keepDeadline(core, { table: "ignored_wavers" });
	for (const hook of [core.hooks.recognitionBegan, core.hooks.blocked])
		hook.add((tx, id) => discardWaveFrom(core, tx, id));
	core.hooks.modeChanged.add(async (tx) => {
		for (const wave of await listWaves(tx))
			await discardWaveFrom(core, tx, wave.authorId);
	});
}
