import { AWAITING_WIFI } from "@/sim/activity/chatting";
import { rowCountsOn, valuesOn } from "@/sim/inspection";
import type { Handset } from "@/sim/world";

/** What the user wrote, received or chose, and what keeps it from showing twice. Only they delete it. */
const HISTORY = [
	"messages",
	"attachments",
	"wifi_choices",
	"seen_runs",
	"conversations",
	"chat_groups",
	"members",
	"group_messages",
	"awaited_messages",
	"reports",
	"evidence",
];
/** These forget their oldest rows at a stated limit. */
const CAPPED = ["heard", "seen_waves", "hidden_cards", "packet_ranges"];
/** Only a large file waits with no end, as it waits for both users. */
export const WAITING_FILES = `attachments JOIN transfers ON transfers.id = transferId WHERE ${AWAITING_WIFI}`;
const SIMULATED = /platform\/node|transport\/memory/;
const TIMERS = /platform\/phone\/clock\.ts/;
const CAPPED_IN_MEMORY = /src\/lib\/bounded-map\.ts/;

/** The most rows that a table may keep at rest. One that is not named here may keep none. */
function allowances(handset: Handset, people: number): Record<string, number> {
	const count = (rows: string): number =>
		Number(valuesOn(handset, `SELECT count(*) FROM ${rows}`));
	const memberships = count(
		"memberships m JOIN chat_groups g ON g.id = groupId WHERE state IN ('invited', 'joining', 'active') AND m.expiresAt IS NULL",
	);
	const unfinished = count("unfinished_pairs");
	// A pair's replaced key stays until the other is heard to use the next.
	const keys =
		unfinished +
		3 * count("contacts WHERE NOT lapsed") +
		count(
			"channel_keys JOIN chat_groups g ON channel = 'group:' || g.id WHERE g.state = 'active'",
		) +
		memberships;
	const each = (rows: number, ...tables: string[]): Record<string, number> =>
		Object.fromEntries(tables.map((table) => [table, rows]));
	return {
		...each(Number.POSITIVE_INFINITY, ...HISTORY, ...CAPPED),
		...each(
			5,
			"identity",
			"lifetime",
			"carried_totals",
			"own_sos",
			"profile_fields",
		),
		...each(people, "contacts", "blocks", "muted_authors", "key_ranks"),
		...each(
			count("contacts"),
			"contact_cards",
			"contact_abilities",
			"searches",
			"seekers",
			"last_in_range",
			"sos_recipients",
		),
		...each(keys, "channel_keys", "tried_keys"),
		memberships,
		// A join or roster is sent until it is confirmed.
		outbox:
			unfinished +
			count(
				"memberships WHERE expiresAt IS NULL AND 'membership:' || id IN (SELECT channel FROM outbox)",
			),
		unfinished_pairs: people,
		find_asks: 2 * people,
		...each(count("conversations"), "drafts", "reply_targets"),
		quotes: count("quotes JOIN messages USING (id)"),
		updates:
			6 * people + count("chat_groups") + memberships + count("attachments"),
		transfers:
			count("attachments") +
			count("profile_fields WHERE transferId IS NOT NULL"),
	};
}

interface Collection {
	madeAt: string;
	/** It holds something for each of the mesh's timers. */
	ofTimers: boolean;
	collection: { size: number };
}

/** Runs `start`, and gives every Map and Set that the engine made meanwhile. */
export async function collectionsMadeBy<Result>(
	start: () => Promise<Result>,
): Promise<[Result, Collection[]]> {
	const made: Collection[] = [];
	const plain = { Map, Set };
	const noting: ProxyHandler<MapConstructor | SetConstructor> = {
		construct(kind, values) {
			const collection = Reflect.construct(kind, values);
			const [, , maker = "", caller = ""] =
				new Error().stack?.split("\n") ?? [];
			const madeAt = /\bsrc\/[\w/-]+\.ts:\d+/.exec(maker)?.[0];
			const ofTimers = caller.includes("lib/scope.ts") || TIMERS.test(maker);
			if (madeAt && !SIMULATED.test(madeAt))
				made.push({ madeAt, ofTimers, collection });
			return collection;
		},
	};
	Object.assign(globalThis, {
		Map: new Proxy(Map, noting),
		Set: new Proxy(Set, noting),
	});
	try {
		return [await start(), made];
	} finally {
		Object.assign(globalThis, plain);
	}
}

/** Measures a new phone. The result names whatever it holds, once at rest again, that it has no more use for. */
export function watchLeftovers(
	handset: Handset,
	collections: Collection[],
): (people: number) => string[] {
	const timers = handset.device.pendingTimers();
	const atFirst = collections.map((each) => ({
		...each,
		size: each.collection.size,
	}));
	return (people) => {
		const allowed = allowances(handset, people);
		const keys = handset.phone.keyring.live.get().length;
		const files = valuesOn(handset, `SELECT 1 FROM ${WAITING_FILES}`).length;
		const outboxTimers = allowed.outbox ? 1 : 0;
		const gauges = [
			{
				what: "timers",
				now: handset.device.pendingTimers(),
				most: timers + outboxTimers,
			},
			...rowCountsOn(handset).map(([what, now]) => ({
				what,
				now,
				most: allowed[what] ?? 0,
			})),
			...atFirst
				.filter(({ madeAt }) => !CAPPED_IN_MEMORY.test(madeAt))
				.map(({ madeAt, ofTimers, collection, size }) => ({
					what: madeAt,
					now: collection.size,
					most:
						size +
						(ofTimers ? outboxTimers : 0) +
						(/key/.test(madeAt) ? keys : 0) +
						(/wifi/.test(madeAt) ? files : 0),
				})),
		];
		return gauges
			.filter(({ now, most }) => now > most)
			.map(
				({ what, now, most }) =>
					`${handset.name}: ${what} holds ${now}, not ${most}`,
			);
	};
}
