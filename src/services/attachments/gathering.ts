import { hexToBytes } from "@noble/ciphers/utils.js";
import { groupFileRequestPayload } from "@/src/protocol/payloads/attachments";
import { pieceIndexes, withPiece } from "@/src/rules/transfers";
import { isConversationOpen } from "@/src/services/conversations/channel";
import { type Attachment, listAwaitedInGroups } from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import type { Core } from "../core";
import { bundleNameOf } from "./bundle";
import { fileStatusRef, sendFileStatus } from "./status";

/** The last resort, as the author answers by sending the pieces to every phone. */
async function askAuthor(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	for (const file of await listAwaitedInGroups(tx, messageId))
		await sendFileStatus(core, tx, file, ({ sequence }) =>
			groupFileRequestPayload.make({
				author: hexToBytes(file.senderId),
				sequence,
				pieces: file.pieces,
			}),
		);
}

/**
 * Draws what is missing of one group message's file, or of all, from the nearest phone
 * that has it. If none does, the author is asked, unless only the neighbour `via` was tried.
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
				askAuthor(core, later, file.id),
			);
		tx.afterCommit(() =>
			core.mesh.gather(
				{ name: bundleNameOf(core, file), pieces, via },
				via ? undefined : onEnd,
			),
		);
	}
}

export async function stopGathering(
	core: Core,
	tx: Transaction,
	file: Attachment,
): Promise<void> {
	tx.afterCommit(() => core.mesh.stopGathering(bundleNameOf(core, file)));
	await core.mesh.finish(tx, fileStatusRef(file));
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
