import { type Alarm, createAlarm } from "@/src/lib/timing";
import type { BundleName } from "@/src/protocol/wire/bundles";
import { hasPiece, withPiece } from "@/src/rules/transfers";
import { heldPieces } from "@/src/stores/mesh/pieces";
import { keepToTheEnd } from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import { BUNDLES } from "../limits";
import type { Link } from "../links/link";
import type { Relay } from "../relay";
import type { Queries } from "../relay/queries";
import type { Mesh, Wanted } from "../types";
import { reopen } from "./reopening";

/** A lone neighbour is asked once, and passes the query to nobody. */
const ONE_NEIGHBOUR = [{ reach: 1, wait: BUNDLES.patience / 4 }];

/** Its `pieces` are those that have not come yet. */
interface Gathering extends Wanted {
	/** `opening` goes through the pieces that were carried here before they were wanted. */
	stage: "opening" | "waiting" | "asking";
	/** Queries since the last piece came. */
	tries: number;
	hasAsked: boolean;
	/** After a rotation, the links that were up before it. A new one would know the phone by the bundle's name. */
	confinedTo?: Link[];
	alarm: Alarm;
	onEnd?(): void;
}

/** Asks for the bundles that this phone wants, a few at a time, until they have come or cannot be found. */
export function createGatherings(
	relay: Relay,
	queries: Queries,
): Pick<Mesh, "gather" | "stopGathering"> {
	const { chance, flows, neighbourhood, rotation, scope } = relay;
	const gatherings = new Map<BundleName, Gathering>();
	const at = (stage: Gathering["stage"]): Gathering[] =>
		[...gatherings.values()].filter((each) => each.stage === stage);

	function askAfter(ms: number, gathering: Gathering): void {
		gathering.alarm.set(ms + Math.round(chance() * BUNDLES.jitter), () =>
			ask(gathering),
		);
	}

	/** The latest first, as a clip just spoken matters more than yesterday's photos. */
	function startNext(): void {
		const next = at("waiting").at(-1);
		if (!next || at("asking").length >= BUNDLES.gatheredAtOnce) return;
		next.stage = "asking";
		askAfter(0, next);
	}

	function stop(name: BundleName): void {
		const gathering = gatherings.get(name);
		if (!gathering) return;
		gathering.alarm.cancel();
		gathering.pieces = 0;
		gatherings.delete(name);
		startNext();
	}

	function end(gathering: Gathering): void {
		stop(gathering.name);
		gathering.onEnd?.();
	}

	function ask(gathering: Gathering): void {
		// On waking, an overdue rotation must come first.
		rotation.period();
		const { name, pieces, via, confinedTo } = gathering;
		const links = (confinedTo ?? neighbourhood.links()).filter(
			({ id, open }) => open && id === (via ?? id),
		);
		const query = (via ? ONE_NEIGHBOUR : BUNDLES.queries)[gathering.tries];
		const canWaitForMeeting = !via && !confinedTo;
		if ((pieces & ~flows.coming(name)) === 0)
			askAfter(BUNDLES.patience / 4, gathering);
		else if (!query || (links.length === 0 && !canWaitForMeeting))
			end(gathering);
		else if (links.length > 0) {
			gathering.tries++;
			gathering.hasAsked = true;
			queries.ask(gathering, query.reach, links);
			askAfter(query.wait, gathering);
		}
	}

	async function openHeld(
		tx: Transaction,
		gathering: Gathering,
	): Promise<void> {
		const [piece] = await heldPieces(tx, gathering.name, gathering.pieces);
		if (gatherings.get(gathering.name) !== gathering) return;
		if (gathering.pieces === 0) return end(gathering);
		if (!piece) {
			gathering.stage = "waiting";
			return startNext();
		}
		gathering.pieces &= ~withPiece(0, piece.index);
		relay.later("opening a piece", (next) => openHeld(next, gathering));
		await keepToTheEnd(tx, piece.id);
		await reopen(relay, tx, piece.id);
	}

	flows.onArrived(({ name, index }) => {
		const gathering = gatherings.get(name);
		if (!gathering || !hasPiece(gathering.pieces, index)) return;
		gathering.pieces &= ~withPiece(0, index);
		gathering.tries = 0;
		if (gathering.pieces === 0) end(gathering);
	});
	flows.onLost((name) => {
		const gathering = gatherings.get(name);
		if (gathering?.stage === "asking") askAfter(0, gathering);
	});
	neighbourhood.onMet(() => {
		if (neighbourhood.links().length > 1) return;
		for (const gathering of at("asking")) askAfter(0, gathering);
	});
	rotation.discoveryId.watch(() => {
		for (const gathering of at("asking").filter(({ hasAsked }) => hasAsked)) {
			gathering.confinedTo ??= neighbourhood.links();
			if (neighbourhood.links().length === 0) askAfter(0, gathering);
		}
	});

	return {
		gather(wanted, onEnd) {
			if (wanted.via && gatherings.has(wanted.name)) return;
			stop(wanted.name);
			const gathering: Gathering = {
				...wanted,
				onEnd,
				stage: "opening",
				tries: 0,
				hasAsked: false,
				alarm: createAlarm(scope),
			};
			gatherings.set(wanted.name, gathering);
			// For members who come later.
			flows.keep(wanted.name);
			relay.later("opening a piece", (tx) => openHeld(tx, gathering));
		},
		stopGathering: stop,
	};
}
