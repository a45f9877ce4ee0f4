import type { SqlValue } from "@/src/platform/types";
import { capsFor, type PostType } from "@/src/rules/posts";
import {
	countRows,
	deleteRow,
	insertRow,
	type Stored,
	updateRow,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";

/** The `scope` of a transfer that holds a public walkie clip. */
export const PUBLIC_SCOPE = "public";

/** What a post and an SOS both show. */
export interface Statement {
	id: string;
	authorId: string;
	nickname: string;
	text: string;
	place: string;
	hasPoint: boolean;
	writtenAt: number;
}

export interface Post extends Statement {
	type: PostType;
	mine: boolean;
	/** Another phone has taken the user's own post. */
	handedOver: boolean;
	transferId: string | null;
	durationMs: number;
}

export type PostContent = Pick<Post, "type" | "nickname"> &
	Partial<Pick<Post, "text" | "place" | "transferId" | "durationMs">> & {
		point?: Uint8Array | null;
	};

type PostRow = PostContent &
	Pick<Post, "id" | "authorId" | "writtenAt"> & {
		source: string | null;
		expiresAt: number;
	};

const SAME_KIND = "(type = 'walkie') = (? = 'walkie')";
const FROM_STRANGERS = `source IS NOT NULL AND authorId NOT IN (SELECT id FROM contacts) AND ${SAME_KIND}`;
const NEWEST_FIRST = "ORDER BY expiresAt DESC, rowid DESC";

async function selectPosts(
	db: Reader,
	clauses: string,
	...params: SqlValue[]
): Promise<Post[]> {
	const rows = await db.all<Stored<Post>>(
		`SELECT id, authorId, nickname, type, text, place, writtenAt, transferId, durationMs, handedOver,
		source IS NULL AS mine, point IS NOT NULL AS hasPoint FROM posts WHERE ${clauses}`,
		...params,
	);
	return rows.map((row) => withFlags(row, "mine", "hasPoint", "handedOver"));
}

export function listFeed(
	db: Reader,
	type: PostType | "all",
	limit: number,
): Promise<Post[]> {
	return selectPosts(
		db,
		`? IN (type, 'all') AND authorId NOT IN (SELECT id FROM muted_authors) ${NEWEST_FIRST} LIMIT ?`,
		type,
		limit,
	);
}

export async function getPost(db: Reader, id: string): Promise<Post | null> {
	return (await selectPosts(db, "id = ?", id))[0] ?? null;
}

export function getPostRow(
	db: Reader,
	id: string,
): Promise<Required<PostRow> | undefined> {
	return db.get("SELECT * FROM posts WHERE id = ?", id);
}

export function listPosts(db: Reader): Promise<Post[]> {
	return selectPosts(db, "1");
}

export function listPostsBy(db: Reader, authorId: string): Promise<Post[]> {
	return selectPosts(db, "authorId = ?", authorId);
}

export function listExpiredPosts(db: Reader, now: number): Promise<Post[]> {
	return selectPosts(db, "expiresAt <= ?", now);
}

export function listOverAuthorCap(
	db: Reader,
	authorId: string,
	type: PostType,
): Promise<Post[]> {
	return selectPosts(
		db,
		`authorId = ? AND ${SAME_KIND} ${NEWEST_FIRST} LIMIT -1 OFFSET ?`,
		authorId,
		type,
		capsFor(type).perAuthor,
	);
}

/**
 * Half the room is shared evenly among the sources, so that no flood pushes out a quiet one.
 * Of the other posts the oldest go, so that old ones never keep out fresh news.
 */
export async function listOverStrangerCap(
	db: Reader,
	type: PostType,
): Promise<Post[]> {
	const { strangers } = capsFor(type);
	const all = `FROM posts WHERE ${FROM_STRANGERS}`;
	const excess = (await countRows(db, all, type)) - strangers;
	if (excess <= 0) return [];
	const sharedEvenly = `SELECT rowid ${all}
		ORDER BY row_number() OVER (PARTITION BY source ${NEWEST_FIRST}), expiresAt DESC LIMIT ?`;
	return selectPosts(
		db,
		`${FROM_STRANGERS} AND rowid NOT IN (${sharedEvenly}) ORDER BY expiresAt, rowid LIMIT ?`,
		type,
		type,
		strangers / 2,
		excess,
	);
}

export async function insertPost(
	tx: Transaction,
	post: PostRow,
): Promise<void> {
	await insertRow(tx, "posts", post);
}

export function markPostHandedOver(tx: Transaction, id: string): Promise<void> {
	return updateRow(tx, "posts", id, { handedOver: true });
}

export function deletePost(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "posts", id);
}

/** Expires the pieces of public clips whose post never arrived. */
export async function expireStrayPieces(tx: Transaction): Promise<void> {
	await tx.run(
		"UPDATE transfers SET expiresAt = 0 WHERE scope = ? AND sizeBytes = 0",
		PUBLIC_SCOPE,
	);
}
