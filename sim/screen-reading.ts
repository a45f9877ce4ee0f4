import assert from "node:assert/strict";
import { base64 } from "@scure/base";
import { readCard } from "@/src/protocol/payloads/profile";
import { excerptOf } from "@/src/rules/excerpt";
import { courseTo, formatAccuracy, formatDistance } from "@/src/rules/guidance";
import type { Phone } from "@/src/services";
import { getAttachment } from "@/src/stores/attachments";
import { listBlocked } from "@/src/stores/blocks";
import {
	countUnread,
	listChats,
	searchChats,
	searchMessages,
} from "@/src/stores/chat-list";
import { listContacts } from "@/src/stores/contacts";
import { getSearch, listRunningSeekers } from "@/src/stores/find";
import { getGroup, listGroupInvitations } from "@/src/stores/groups";
import { LIVE_END, readWindow } from "@/src/stores/history-window";
import { listMoments } from "@/src/stores/moments";
import { getOwnSosSummary } from "@/src/stores/own-sos";
import { getPoint } from "@/src/stores/points";
import { listFeed } from "@/src/stores/posts";
import { getContactCard } from "@/src/stores/profile";
import { listEvidence, listReports } from "@/src/stores/reports";
import { listSos } from "@/src/stores/sos";
import { getStorageUse } from "@/src/stores/storage-use";
import type { Reader } from "@/src/stores/transaction";
import { listSentWaves, listWaves } from "@/src/stores/waves";
import {
	formatAgo,
	formatDay,
	formatDuration,
	formatSize,
	formatTime,
	formatTimer,
} from "@/src/text/format";

const ALL = 100_000;
const HERE = { lat: 48.85, lon: 2.35, accuracy: 5 };
const LISTS = [
	countUnread,
	getOwnSosSummary,
	getStorageUse,
	listBlocked,
	listGroupInvitations,
	listMoments,
	listRunningSeekers,
	listSentWaves,
	listWaves,
];

async function* answers(db: Reader): AsyncGenerator<unknown> {
	async function guidance(source: string, id: string): Promise<unknown> {
		const point = await getPoint(db, source, id);
		return point && [point, courseTo(HERE, point), formatAccuracy(point)];
	}

	for (const query of LISTS) yield query(db);
	yield searchChats(db, "a", ALL);
	for (const found of await searchMessages(db, "a", 20))
		yield [found, excerptOf(found.body, "a")];
	for (const chat of await listChats(db, ALL)) {
		yield [chat, await getGroup(db, chat.id)];
		for (const message of (await readWindow(db, chat.id, ALL, ...LIVE_END))
			.messages)
			yield [
				message,
				await getAttachment(db, message.id),
				await guidance("message", message.id),
			];
	}
	for (const contact of await listContacts(db)) {
		const card = readCard(base64.decode(await getContactCard(db, contact.id)));
		yield [contact, card.about, await getSearch(db, contact.id)];
	}
	for (const post of await listFeed(db, "all", ALL))
		yield [post, await guidance("post", post.id)];
	for (const sos of await listSos(db))
		yield [sos, await guidance("sos", sos.id)];
	for (const report of await listReports(db))
		yield [report, await listEvidence(db, report.id)];
}

/** Runs the screens' queries over all that a phone holds, and formats each figure as a screen would. Throws on what could not be shown. */
export function readScreens({
	storage,
	platform,
	lifetime,
}: Phone): Promise<void> {
	const { locale, clock } = platform;
	const formats: [field: RegExp, format: (value: number) => string][] = [
		[
			/On$/,
			(wall) =>
				formatDay(wall, locale, clock.today()) + formatTime(wall, locale),
		],
		[
			/(At|Until)$/,
			(at) =>
				formatAgo(lifetime.now() - at) + formatDuration(at - lifetime.now()),
		],
		[/bytes/i, formatSize],
		[/Ms$/, formatTimer],
		[/metres/, formatDistance],
		[/^/, String],
	];

	function check(field: string, value: unknown): unknown {
		assert(!(value instanceof Uint8Array), `"${field}" is not plain JSON`);
		if (typeof value === "number")
			for (const [fields, format] of formats)
				if (fields.test(field))
					assert.doesNotMatch(
						`${field}: ${format(value)}`,
						/NaN|Infinity|Invalid|e\+/,
					);
		return value;
	}

	return storage.transact(async (db) => {
		for await (const answer of answers(db)) JSON.stringify(answer, check);
	});
}
