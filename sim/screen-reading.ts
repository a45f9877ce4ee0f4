import assert from "node:assert/strict";
import { base64 } from "@scure/base";
import { readCard } from "@/src/protocol/payloads/profile";
import { excerptOf } from "@/src/rules/excerpt";
import { courseTo } from "@/src/rules/guidance";
import type { Phone } from "@/src/services";
import { getAttachment } from "@/src/stores/attachments";
import { getAudience } from "@/src/stores/audience";
import { isBlocked, listBlocked } from "@/src/stores/blocks";
import {
	countUnread,
	type FoundMessage,
	getChatActivity,
	getChatHeading,
	listChats,
	searchChats,
	searchMessages,
} from "@/src/stores/chat-list";
import {
	getContact,
	listContacts,
	listContactsAmong,
	listPhoneOwners,
	listVerifiedNames,
	searchContacts,
} from "@/src/stores/contacts";
import {
	getSearch,
	isFindAllowedToAnyone,
	listEarlyGrants,
	listRunningSearches,
	listRunningSeekers,
} from "@/src/stores/find";
import { getFindAsk, listFindAskers } from "@/src/stores/find-asks";
import { listGroupRecipients } from "@/src/stores/group-receipts";
import {
	getGroup,
	listGroupInvitations,
	listGroupsWith,
} from "@/src/stores/groups";
import { listHiddenCards } from "@/src/stores/hidden-cards";
import { LIVE_END, readWindow } from "@/src/stores/history-window";
import { getLastInRange } from "@/src/stores/last-in-range";
import { listPastAndPresent } from "@/src/stores/members";
import { carriedUsage, outboxUsage } from "@/src/stores/mesh/usage";
import {
	countNewMoments,
	listMoments,
	listRecipients,
} from "@/src/stores/moments";
import { getOwnSosSummary } from "@/src/stores/own-sos";
import { getLastPointId, getPoint, getPointState } from "@/src/stores/points";
import { getPost, listFeed } from "@/src/stores/posts";
import { getContactCard } from "@/src/stores/profile";
import { listMutedAuthors } from "@/src/stores/public-area";
import { getReplyTarget } from "@/src/stores/quotes";
import { listEvidence, listReports, listWrittenBy } from "@/src/stores/reports";
import { isAcceptOnItsWay } from "@/src/stores/sent-accepts";
import {
	countEmergencies,
	getSos,
	listSos,
	listVerifiedEmergencies,
} from "@/src/stores/sos";
import { getStorageUse } from "@/src/stores/storage-use";
import { getTransfer } from "@/src/stores/transfers";
import { countUndelivered, getWaitingSince } from "@/src/stores/undelivered";
import { listUnfinishedPeople } from "@/src/stores/unfinished-pairs";
import { isInvitedToVerify } from "@/src/stores/verify-invitations";
import type { Query, QueryArgument } from "@/src/stores/view";
import { listSentWaves, listWaves } from "@/src/stores/waves";
import { getWifiChoice } from "@/src/stores/wifi";
import {
	formatAgo,
	formatDay,
	formatDuration,
	formatSize,
	formatTime,
	formatTimer,
} from "@/src/text/format";
import { formatAccuracy, formatDistance } from "@/src/text/guidance";

const ALL = 100_000;
const HERE = { lat: 48.85, lon: 2.35, accuracy: 5 };
const WITHOUT_ARGUMENTS: Query<[], unknown>[] = [
	carriedUsage,
	countEmergencies,
	countNewMoments,
	countUnread,
	getChatActivity,
	getOwnSosSummary,
	getStorageUse,
	isFindAllowedToAnyone,
	listBlocked,
	listFindAskers,
	listUnfinishedPeople,
	listGroupInvitations,
	listHiddenCards,
	listMutedAuthors,
	listEarlyGrants,
	listRunningSearches,
	listRunningSeekers,
	listSentWaves,
	listPhoneOwners,
	listVerifiedEmergencies,
	listVerifiedNames,
	listWaves,
	outboxUsage,
];

const searchForA: Query<[], FoundMessage[]> = (db) =>
	searchMessages(db, "a", 20);

type Ask = <Args extends QueryArgument[], Result>(
	query: Query<Args, Result>,
	...args: Args
) => Promise<Result>;

/** Asks every query that a screen watches, about all that the phone holds. A new screen adds its queries here. */
export async function* screenAnswers(ask: Ask): AsyncGenerator<unknown> {
	async function guidance(source: string, id: string): Promise<unknown> {
		const point = await ask(getPoint, source, id);
		return point && [point, courseTo(HERE, point), formatAccuracy(point)];
	}

	async function* about(
		id: string,
		queries: Query<[string], unknown>[],
	): AsyncGenerator<unknown> {
		for (const query of queries) yield ask(query, id);
	}

	for (const query of WITHOUT_ARGUMENTS) yield ask(query);
	yield ask(searchChats, "a", ALL);
	yield ask(searchContacts, "a", ALL);
	for (const found of await ask(searchForA))
		yield [found, excerptOf(found.body, "a")];
	for (const chat of await ask(listChats, ALL)) {
		yield chat;
		yield ask(getReplyTarget, chat.id);
		yield* about(chat.id, [
			countUndelivered,
			getWaitingSince,
			getAudience,
			getChatHeading,
			getGroup,
			listPastAndPresent,
		]);
		yield ask(listGroupRecipients, chat.id, 1);
		const { messages } = await ask(readWindow, chat.id, ALL, ...LIVE_END);
		for (const message of messages) {
			const file = await ask(getAttachment, message.id);
			yield [message, file, await guidance("message", message.id)];
			yield* about(message.id, [getPointState, getWifiChoice]);
			if (file) yield ask(getTransfer, file.transferId);
		}
	}
	for (const contact of await ask(listContacts)) {
		const card = readCard(base64.decode(await ask(getContactCard, contact.id)));
		yield [contact, card.about, await ask(listWrittenBy, contact.id, 20)];
		yield ask(getFindAsk, contact.id, "me");
		yield* about(contact.id, [
			getContact,
			getLastPointId,
			getSearch,
			getLastInRange,
			isAcceptOnItsWay,
			isBlocked,
			isInvitedToVerify,
			listContactsAmong,
			listGroupsWith,
		]);
	}
	for (const moment of await ask(listMoments))
		yield [moment, await ask(listRecipients, moment.id)];
	for (const post of await ask(listFeed, "all", ALL))
		yield [post, await ask(getPost, post.id), await guidance("post", post.id)];
	for (const sos of await ask(listSos))
		yield [sos, await ask(getSos, sos.id), await guidance("sos", sos.id)];
	for (const report of await ask(listReports))
		yield [report, await ask(listEvidence, report.id)];
}

/** Runs the screens' queries over all that a phone holds, and formats each figure as a screen would. Throws on what could not be shown. */
export function readScreens({
	storage,
	platform,
	lifetime,
}: Phone): Promise<void> {
	const { clock } = platform;
	const [locale = "en"] = platform.locales.get();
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
		for await (const answer of screenAnswers((query, ...args) =>
			query(db, ...args),
		))
			JSON.stringify(answer, check);
	});
}
