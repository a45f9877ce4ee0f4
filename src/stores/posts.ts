import type { SqlValue } from "@/src/platform/types";
import { capsFor, type PostType } from "@/src/rules/posts";
import { startOf } from "@/src/rules/text";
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
	/** Another phone has taken the user's own post or, once it is resolved, that news. */
	handedOver: boolean;
	/** Its position is that of its meeting point, and not just where it was written. */
	atPlace: boolean;
	resolved: boolean;
	/** The user has asked to be guided to it. */
	followed: boolean;
	expiresAt: number;
	transferId: string | null;
	durationMs: number;
}

export type PostContent = Pick<Post, "type" | "nickname"> &
	Partial<
		Pick<Post, "text" | "place" | "atPlace" | "transferId" | "durationMs">
	> & {
		point?: Uint8Array | null;
	};

type PostRow = PostContent &
	Pick<Post, "id" | "authorId" | "writtenAt"> & {
		source: string | null;
		expiresAt: number;
	};

const QUOTED_CHARACTERS = 80;
const SAME_KIND = "(type = 'walkie') = (? = 'walkie')";
const FROM_STRANGERS = `source IS NOT NULL AND authorId NOT IN (SELECT id FROM contacts) AND ${SAME_KIND}`;
const NEWEST_FIRST = "ORDER BY expiresAt DESC, rowid DESC";

async function selectPosts(
	db: Reader,
	clauses: string,
	...params: SqlValue[]
): Promise<Post[]> {
	const rows = await db.all<Stored<Post>>(
		`SELECT id, authorId, nickname, type, text, place, writtenAt, expiresAt, transferId, durationMs,
		handedOver, atPlace, resolved, followed,
		source IS NULL AS mine, point IS NOT NULL AS hasPoint FROM posts WHERE ${clauses}`,
		...params,
	);
	return rows.map((row) =>
		withFlags(
			row,
			"mine",
			"hasPoint",
			"handedOver",
			"atPlace",
			"resolved",
			"followed",
		),
	);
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

/** The start of a written post of the user's. Null for anyone else's. */
export async function quoteOwnPost(
	db: Reader,
	id: string,
): Promise<string | null> {
	const post = await getPost(db, id);
	return post?.mine && post.text ? startOf(post.text, QUOTED_CHARACTERS) : null;
}

export async function getPostRow(
	db: Reader,
	id: string,
): Promise<Required<PostRow> | undefined> {
	const row = await db.get<Stored<Required<PostRow>>>(
		"SELECT * FROM posts WHERE id = ?",
		id,
	);
	return row && withFlags(row, "atPlace");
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

export function markPostFollowed(tx: Transaction, id: string): Promise<void> {
	return updateRow(tx, "posts", id, { followed: true });
}

/** Its words stay until `expiresAt`. Its place and position go at once. */
export function markPostResolved(
	tx: Transaction,
	id: string,
	expiresAt: number,
): Promise<void> {
	return updateRow(tx, "posts", id, {
		resolved: true,
		handedOver: false,
		followed: false,
		place: "",
		point: null,
		expiresAt,
	});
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
