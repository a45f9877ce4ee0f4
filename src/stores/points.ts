import { decodePoint } from "@/src/protocol/point";
import type { Fix } from "@/src/rules/guidance";
import { notCleared } from "./cleared-chats";
import { getContact } from "./contacts";
import { getGroupSenderName } from "./members";
import { getMessage, type MessageState } from "./messages";
import { getPostRow } from "./posts";
import { selectValue } from "./rows";
import { getSos, getSosRow } from "./sos";
import type { Reader } from "./transaction";

/** A position that someone chose to share. */
export interface Point extends Fix {
	/** Whose it is, or what the place is called, if that is known. */
	name: string | null;
	kind: "own" | "received" | "post" | "sos";
	/** On the lifetime counter. */
	takenAt: number;
}

async function getMessagePoint(db: Reader, id: string): Promise<Point | null> {
	const message = await getMessage(db, id);
	const fix =
		message?.type === "point" && message.detail && decodePoint(message.detail);
	if (!fix) return null;
	const sender = await getContact(db, message.senderId);
	return {
		...fix,
		name:
			sender?.name ?? (message.mine ? null : await getGroupSenderName(db, id)),
		kind: message.mine ? "own" : "received",
		takenAt: message.writtenAt,
	};
}

/** It takes the meeting point's name only if the author said that they were standing there. */
async function getPostPoint(db: Reader, id: string): Promise<Point | null> {
	const post = await getPostRow(db, id);
	const fix = post?.point && decodePoint(post.point);
	if (!fix) return null;
	return {
		...fix,
		name: post.atPlace ? post.place : null,
		kind: "post",
		takenAt: post.writtenAt,
	};
}

/** It is where the author was, whatever meeting point they named. */
async function getSosPoint(db: Reader, id: string): Promise<Point | null> {
	const point = (await getSosRow(db, id))?.point;
	const fix = point && decodePoint(point);
	const sos = await getSos(db, id);
	if (!fix || !sos) return null;
	return {
		...fix,
		name: sos.verifiedName,
		kind: "sos",
		takenAt: sos.pointTakenAt,
	};
}

/** Whatever can carry a point. Guidance opens a stored one by its id, so a link cannot plant one. */
const POINT_SOURCES = {
	message: getMessagePoint,
	post: getPostPoint,
	sos: getSosPoint,
};
export type PointSource = keyof typeof POINT_SOURCES;

export async function getPoint(
	db: Reader,
	source: string,
	id: string,
): Promise<Point | null> {
	const read = new Map(Object.entries(POINT_SOURCES)).get(source);
	return read ? read(db, id) : null;
}

export async function getPointState(
	db: Reader,
	messageId: string,
): Promise<MessageState | null> {
	return (await getMessage(db, messageId))?.state ?? null;
}

/** The message with the last position that this contact sent. One from their old phone does not count. */
export function getLastPointId(
	db: Reader,
	contactId: string,
): Promise<string | null> {
	return selectValue(
		db,
		`SELECT id FROM messages INDEXED BY points_received WHERE conversationId = ? AND type = 'point' AND mine = 0
		AND senderId = conversationId AND ${notCleared()} ORDER BY position DESC LIMIT 1`,
		contactId,
	);
}
