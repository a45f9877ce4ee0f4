import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { carriedUsage, outboxUsage, type Usage } from "./mesh/usage";
import type { Reader } from "./transaction";

const FILE_TYPES = {
	photos: "'photo'",
	documents: "'document'",
	audio: "'voice', 'walkie'",
};

type FileKind = keyof typeof FILE_TYPES;
export type ClearableKind = FileKind | "posts" | "carried";
export type StorageKind = ClearableKind | "evidence" | "waiting" | "rest";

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
		// A file that is still in its chat is counted there.
		evidence: await measure(
			db,
			ON_DISK,
			`FROM attachments JOIN transfers ON transfers.id = transferId
			WHERE attachments.id IN (SELECT id FROM evidence)
			AND NOT EXISTS (SELECT 1 FROM messages WHERE messages.id = attachments.id)`,
		),
		carried: await carriedUsage(db),
		waiting: await outboxUsage(db),
	};
	// The outbox holds a small file's pieces, but only the message of a large one.
	const awaitingWifi = await measure(
		db,
		"sizeBytes",
		`FROM transfers WHERE status <> 'done' AND failure IS NULL
		AND authorId IS NULL AND sizeBytes > ${MESH_FILE_LIMIT}`,
	);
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
		kinds: {
			...named,
			waiting: {
				count: named.waiting.count + awaitingWifi.count,
				bytes: named.waiting.bytes + awaitingWifi.bytes,
			},
			rest: { count: 0, bytes: Math.max(0, bytes) },
		},
	};
}

/** Files that are still on their way come first, then unread ones, which may have a notification. */
export async function listMessagesWithFiles(
	db: Reader,
	kind: FileKind,
): Promise<string[]> {
	const rows = await db.all<{ id: string }>(
		`SELECT messages.id ${chatFiles(kind)} ORDER BY status = 'done', unread DESC`,
	);
	return rows.map(({ id }) => id);
}
