import { equalBytes } from "@noble/ciphers/utils.js";
import { createAlarm } from "@/src/lib/timing";
import {
	createEmitter,
	createWritable,
	type Unsubscribe,
	type Watchable,
} from "@/src/lib/watchable";
import { agreeOnVersion, WIRE_VERSIONS } from "@/src/protocol/wire/hello";
import type { LinkMessage, Presence } from "@/src/protocol/wire/messages";
import type { PeerId } from "@/src/transport/types";
import type { Context } from "../context";
import { GREETING_PATIENCE } from "../limits";
import {
	type Channel,
	MAX_CARD_BYTES,
	type Mismatch,
	type Neighbour,
} from "../types";
import { type Link, perLink } from "./link";
import { createMismatches } from "./mismatches";
import { createRecognition } from "./recognition";

/** Greets each link, and knows who is on it. */
export interface Neighbourhood {
	neighbours: Watchable<readonly Neighbour[]>;
	mismatches: Watchable<readonly Mismatch[]>;
	/** The links that have finished their greeting. */
	links(): Link[];
	link(id: PeerId | null | undefined): Link | undefined;
	proving(channel: Channel): Link[];
	hintsAt(link: PeerId, key: Uint8Array): boolean;
	greet(link: Link): void;
	/** Ignores all but hello, presence, hints and proofs. */
	hear(link: Link, message: LinkMessage): void;
	onMet(listener: (link: Link) => void): Unsubscribe;
	onProved(listener: (channel: Channel) => void): Unsubscribe;
}

export function createNeighbourhood(context: Context): Neighbourhood {
	const { card, keyIndex, rotation, scope } = context;
	const greeted = new Set<Link>();
	const ready = new Map<PeerId, Link>();
	const greetingPatience = perLink(createAlarm);
	const owedProofs = new Set<Link>();
	const neighbours = createWritable<readonly Neighbour[]>([]);
	const mismatches = createMismatches(context);
	const met = createEmitter<[Link]>();
	const proved = createEmitter<[Channel]>();
	const links = (): Link[] => [...ready.values()];
	const recognition = createRecognition(context, (gained) => {
		publish();
		for (const channel of gained) proved.emit(channel);
	});

	function publish(): void {
		neighbours.set(
			links().flatMap(({ id, presence, channels }) =>
				presence ? { link: id, ...presence, channels } : [],
			),
		);
	}

	function presence(): LinkMessage {
		const { discoveryId, waveKeys } = rotation.period();
		const shown = card.get();
		const listing = shown && {
			waveKey: waveKeys.publicKey,
			// Neighbours would refuse the whole greeting over a card that is too long.
			card: shown.length > MAX_CARD_BYTES ? new Uint8Array() : shown,
		};
		return { type: "presence", presence: { discoveryId, listing } };
	}

	function takePresence(link: Link, theirs: Presence): void {
		const before = link.presence ?? theirs;
		link.presence = theirs;
		if (link.met) publish();
		if (!equalBytes(before.discoveryId, theirs.discoveryId)) rotation.joinIn();
	}

	function freeTurn(): number {
		const [turn = 0] = context.crypto.random(1);
		return links().some((link) => link.turn === turn) ? freeTurn() : turn;
	}

	function announce(): void {
		const message = presence();
		for (const link of greeted) void link.say(message);
	}

	// One step a link: with hundreds of contacts, eight lists at once would hold the thread.
	function proveAgain(link: Link): void {
		if (owedProofs.has(link)) return;
		owedProofs.add(link);
		context.later("proving", async () => {
			owedProofs.delete(link);
			recognition.prove(link);
		});
	}

	scope.onClose(card.watch(announce));
	rotation.discoveryId.watch(announce);
	keyIndex.onChange(({ added, proofsChanged }) => {
		for (const link of greeted) {
			if (proofsChanged && link.theirChallenge) proveAgain(link);
			recognition.review(link, added);
		}
	});

	return {
		neighbours,
		mismatches: mismatches.listed,
		links,
		link: (id) => (id ? ready.get(id) : undefined),
		proving: (channel) =>
			links().filter((link) => link.channels.includes(channel)),
		hintsAt: (id, key) =>
			links().some((link) => link.id === id && recognition.hintsAt(link, key)),
		greet(link) {
			void link.say({
				type: "hello",
				versions: WIRE_VERSIONS,
				challenge: link.challenge,
			});
			void link.say(presence());
			greeted.add(link);
			greetingPatience(link).set(GREETING_PATIENCE, () => link.close());
			link.onClose(() => {
				greeted.delete(link);
				if (ready.delete(link.id)) publish();
			});
		},
		hear(link, message) {
			if (!link.open) return;
			if (message.type === "hello")
				link.version ??= agreeOnVersion(message.versions);
			if (link.version === null) return mismatches.hear(link, message);
			if (message.type === "hello" && !link.theirChallenge) {
				link.theirChallenge = message.challenge;
				recognition.prove(link);
			} else if (message.type === "presence" && link.theirChallenge) {
				takePresence(link, message.presence);
			} else if (message.type === "hints") {
				recognition.hear(link, message.type, message.proofs);
			} else if (message.type === "proofs" && link.presence) {
				recognition.hear(link, message.type, message.proofs);
				if (link.met) return;
				link.met = true;
				greetingPatience(link).cancel();
				link.turn = freeTurn();
				ready.set(link.id, link);
				publish();
				met.emit(link);
			}
		},
		onMet: met.on,
		onProved: proved.on,
	};
}
