import { Scope } from "@/src/lib/scope";
import { createEmitter } from "@/src/lib/watchable";
import { CHALLENGE_BYTES } from "@/src/protocol/wire/hello";
import {
	encodeMessage,
	type LinkMessage,
	MAX_ENTRIES,
	type Offer,
	type Presence,
} from "@/src/protocol/wire/messages";
import { type PeerId, Priority } from "@/src/transport/types";
import type { Context } from "../context";
import { OFFERS_GATHERED_FOR } from "../limits";
import type { Channel } from "../types";

/** One neighbour, for as long as its link is up. Closing it drops the link. */
export class Link extends Scope {
	readonly challenge: Uint8Array;
	readonly openedAt: number;
	theirChallenge: Uint8Array | null = null;
	/** The wire version agreed in the hellos. */
	version: number | null = null;
	presence: Presence | null = null;
	/** Its hello, presence and first proofs have come. */
	met = false;
	/** What paths call it: random, and different from this phone's other links. */
	turn = 0;
	/** Proved now. */
	channels: readonly Channel[] = [];
	/** Every channel whose other end has shown itself here, keys or no keys. */
	readonly everShown = new Set<Channel>();
	/** It carries a last packet, which must be written before the radio drops the link. */
	lingers = false;
	/** Fires when something that this neighbour has was not taken. */
	readonly missed = createEmitter();
	private gathered: Offer[] | null = null;

	constructor(
		private readonly context: Context,
		readonly id: PeerId,
	) {
		super(context.clock);
		this.openedAt = context.lifetime.now();
		this.challenge = context.crypto.random(CHALLENGE_BYTES);
	}

	/** A link that takes no more is dropped: meeting again puts both ends right. */
	async say(
		message: LinkMessage,
		priority: Priority = Priority.control,
	): Promise<void> {
		if (!this.open) return;
		const { transport } = this.context;
		if (!(await transport.send(this.id, encodeMessage(message), priority)))
			this.close();
	}

	offerAll(type: "offer" | "stock", offers: Offer[]): void {
		const priority = type === "stock" ? Priority.text : Priority.control;
		for (let from = 0; from < offers.length; from += MAX_ENTRIES) {
			const some = offers.slice(from, from + MAX_ENTRIES);
			void this.say({ type, offers: some }, priority);
		}
	}

	/** A lone offer leaves at once; those close behind it share a message. */
	offer(offer: Offer): void {
		if (this.gathered) this.gathered.push(offer);
		else this.release([offer]);
	}

	private release(offers: Offer[]): void {
		this.gathered = null;
		if (offers.length === 0) return;
		this.offerAll("offer", offers);
		const next: Offer[] = [];
		this.gathered = next;
		this.after(OFFERS_GATHERED_FOR, () => this.release(next));
	}
}

/** Gives each link its own state, made on first use and gone with the link. */
export function perLink<State>(
	create: (link: Link) => State,
): (link: Link) => State {
	const states = new WeakMap<Link, State>();
	return (link) => {
		let state = states.get(link);
		if (state === undefined) {
			state = create(link);
			states.set(link, state);
		}
		return state;
	};
}
