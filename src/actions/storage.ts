import type { Phone } from "@/src/services";
import { erasePosts } from "@/src/services/posts";
import { expireStrayPieces, listPosts } from "@/src/stores/posts";
import {
	type ClearableKind,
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
		const messageIds = await listMessagesWithFiles(tx, kind);
		await phone.backlog.start(tx, "delete file", messageIds);
		await phone.backlog.defer(tx, "scrub", [kind]);
	});
}
