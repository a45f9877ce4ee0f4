import { pieceIndexes, withPiece } from "@/src/rules/transfers";
import { isConversationOpen } from "@/src/services/conversations/channel";
import { scheduleStatus } from "@/src/services/conversations/group-status";
import { type Attachment, listAwaitedInGroups } from "@/src/stores/attachments";
import { markFileWanted } from "@/src/stores/group-messages";
import type { Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import type { Core } from "../core";
import { bundleNameOf } from "./bundle";

/** For a file that cannot be drawn. Some member who has it then sends it to this phone alone. */
export async function askMembersFor(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	for (const file of await listAwaitedInGroups(tx, messageId)) {
		stopGathering(core, tx, file);
		await markFileWanted(tx, messageId);
		await scheduleStatus(core, tx, file.conversationId, "promptly");
	}
}

/**
 * Draws what is missing of one group message's file, or of all, from the nearest phone
 * that has it. If none does, the members are asked, unless only the neighbour `via` was tried.
 */
export async function gatherGroupFiles(
	core: Core,
	tx: Transaction,
	{ messageId, via }: { messageId?: string; via?: PeerId },
): Promise<void> {
	for (const file of await listAwaitedInGroups(tx, messageId)) {
		if (!(await isConversationOpen(core, tx, file.conversationId))) continue;
		const pieces =
			pieceIndexes(file.sizeBytes).reduce(withPiece, 0) & ~file.pieces;
		const onEnd = (): void =>
			core.storage.background("asking for a file", (later) =>
				askMembersFor(core, later, file.id),
			);
		tx.afterCommit(() =>
			core.mesh.gather(
				{ name: bundleNameOf(core, file), pieces, via },
				via ? undefined : onEnd,
			),
		);
	}
}

export function stopGathering(
	core: Core,
	tx: Transaction,
	file: Attachment,
): void {
	tx.afterCommit(() => core.mesh.stopGathering(bundleNameOf(core, file)));
}

/**
 * Tries again after a restart, and with each contact who comes into range. Strangers are
 * not asked again, as they could follow the phone by what it asks for.
 */
export function keepGathering(core: Core): void {
	const gather = (via?: PeerId): void =>
		core.storage.background("gathering files", (tx) =>
			gatherGroupFiles(core, tx, { via }),
		);
	let asked: PeerId[] = [];
	gather();
	core.onStop(
		core.mesh.neighbours.watch((neighbours) => {
			const contacts = neighbours
				.filter(({ channels }) => channels.length > 0)
				.map(({ link }) => link);
			for (const link of contacts) if (!asked.includes(link)) gather(link);
			asked = contacts;
		}),
	);
}
