import { pruneAttachments } from "./attachments";
import { carriedUsage, outboxUsage, type Usage } from "./mesh/usage";
import type { Reader, Transaction } from "./transaction";

const FILE_TYPES = {
	photos: "'photo'",
	documents: "'document'",
	audio: "'voice', 'walkie'",
};

type FileKind = keyof typeof FILE_TYPES;
export type ClearableKind = FileKind | "posts" | "carried";
export type StorageKind = ClearableKind | "waiting" | "rest";

const ON_DISK = "iif(transfers.authorId IS NULL, sizeBytes, bytesTransferred)";

// CROSS JOIN has SQLite start from the attachments, not from every message.
function chatFiles(kind: FileKind): string {
	return `FROM attachments CROSS JOIN messages ON messages.id = attachments.id
	JOIN transfers ON transfers.id = transferId WHERE type IN (${FILE_TYPES[kind]})`;
}

async function measure(
	db: Reader,
	bytes: string,
	rows: string,
): Promise<Usage> {
	const usage = await db.get<Usage>(
		`SELECT count(*) AS count, total(${bytes}) AS bytes ${rows}`,
	);
	return usage ?? { count: 0, bytes: 0 };
}

export async function getStorageUse(
	db: Reader,
): Promise<{ total: number; kinds: Record<StorageKind, Usage> }> {
	const named = {
		photos: await measure(db, ON_DISK, chatFiles("photos")),
		documents: await measure(db, ON_DISK, chatFiles("documents")),
		audio: await measure(db, ON_DISK, chatFiles("audio")),
		posts: await measure(
			db,
			`length(CAST(text AS BLOB)) + coalesce(${ON_DISK}, 0)`,
			"FROM posts LEFT JOIN transfers ON transfers.id = transferId WHERE source IS NOT NULL",
		),
		carried: await carriedUsage(db),
		waiting: await outboxUsage(db),
	};
	const files = await measure(db, ON_DISK, "FROM transfers");
	const database = await measure(
		db,
		"page_count * page_size",
		"FROM pragma_page_count, pragma_page_size",
	);
	const spare = await measure(
		db,
		"freelist_count * page_size",
		"FROM pragma_freelist_count, pragma_page_size",
	);
	const total = files.bytes + database.bytes - spare.bytes;
	const bytes = Object.values(named).reduce(
		(left, usage) => left - usage.bytes,
		total,
	);
	return {
		total,
		kinds: { ...named, rest: { count: 0, bytes: Math.max(0, bytes) } },
	};
}

export function listMessagesWithFiles(
	db: Reader,
	kind: FileKind,
): Promise<{ id: string }[]> {
	return db.all(`SELECT messages.id ${chatFiles(kind)}`);
}

/** Files that have fully arrived can be deleted in bulk, as nothing of them is still being sent. */
export async function deleteSettledFiles(
	tx: Transaction,
	kind: FileKind,
): Promise<void> {
	await tx.run(`DELETE FROM messages WHERE id IN (SELECT messages.id ${chatFiles(kind)}
		AND status = 'done' AND state IN ('delivered', 'read'))`);
	await pruneAttachments(tx);
}
