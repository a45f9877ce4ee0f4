import type { Phone } from "@/src/services";
import { eraseMessage } from "@/src/services/messages/erasing";
import { erasePosts } from "@/src/services/posts";
import { expireStrayPieces, listPosts } from "@/src/stores/posts";
import {
	type ClearableKind,
	deleteSettledFiles,
	listMessagesWithFiles,
} from "@/src/stores/storage-use";

/** Deletes one kind of stored data. Texts, the user's own posts, every SOS and the evidence in reports are always kept. */
export function freeStorage(phone: Phone, kind: ClearableKind): Promise<void> {
	return phone.storage.transact(async (tx) => {
		tx.afterCommit(phone.storage.scrub);
		if (kind === "carried") return phone.mesh.clearCarried(tx);
		if (kind === "posts") {
			const others = (await listPosts(tx)).filter(({ mine }) => !mine);
			await erasePosts(phone, tx, others);
			return expireStrayPieces(tx);
		}
		await deleteSettledFiles(tx, kind);
		for (const { id } of await listMessagesWithFiles(tx, kind))
			await eraseMessage(phone, tx, id);
	});
}
