import type { LinkGraph } from "@/sim/networks/link-graph";
import type { Network } from "@/sim/networks/types";
import type { Presence } from "./presence";
import type { Relay } from "./relay";
import { BYTES, MAIL, ROUTE } from "./rules";

const NEVER = Number.NEGATIVE_INFINITY;

interface Text {
	from: number;
	to: number;
	expiresAt: number;
	attempts: number;
	triedAt: number;
	/** Envelopes that the author has handed out. */
	deposits: number;
	/** Every phone that has held it. No copy is wasted on one of them. */
	holders: Set<number>;
	onShown: (() => void) | null;
}

interface Envelope {
	text: Text;
	copies: number;
	floodedAt: number;
}

interface Mailbag {
	outbox: Set<Text>;
	envelopes: Set<Envelope>;
	/** By recipient, after a source route met silence. */
	floodUntil: Map<number, number>;
}

/** The baseline's private texts: its outbox and its couriers. */
export function createMail(
	{ timeline, neighbours }: LinkGraph,
	relay: Relay,
	presence: Presence,
): Pick<Network, "text" | "carried"> {
	const now = timeline.monotonic;
	const bags = new Map<number, Mailbag>();

	function bagOf(phone: number): Mailbag {
		const bag = bags.get(phone) ?? {
			outbox: new Set(),
			envelopes: new Set(),
			floodUntil: new Map(),
		};
		bags.set(phone, bag);
		return bag;
	}

	function keep<Item>(items: Set<Item>, item: Item, { expiresAt }: Text): void {
		items.add(item);
		timeline.after(expiresAt - now(), () => items.delete(item));
	}

	function direct(
		from: number,
		to: number,
		bytes: number,
		onArrival: () => void,
	): void {
		const flooding = now() < (bagOf(from).floodUntil.get(to) ?? 0);
		const relays = flooding ? [] : presence.route(from, to);
		relay.send(from, { kind: "directed", to, relays, bytes, onArrival });
	}

	function arrive(text: Text): void {
		const sendReceipt = (): void =>
			direct(text.to, text.from, BYTES.receipt, () =>
				bagOf(text.from).outbox.delete(text),
			);
		const first = text.onShown;
		text.onShown = null;
		first?.();
		if (!presence.reachable(text.to, text.from)) return;
		sendReceipt();
		if (first) sendReceipt();
	}

	function attempt(text: Text): void {
		if (text.attempts >= MAIL.attempts || now() < text.triedAt + ROUTE.patience)
			return;
		if (text.attempts++ > 0)
			bagOf(text.from).floodUntil.set(
				text.to,
				text.triedAt + ROUTE.patience + ROUTE.floodFor,
			);
		text.triedAt = now();
		direct(text.from, text.to, BYTES.text, () => arrive(text));
	}

	/** True if the courier is a neighbour new to this text. */
	function entrust(
		phone: number,
		courier: number,
		text: Text,
		copies: number,
	): boolean {
		if (!neighbours(phone).has(courier) || text.holders.has(courier))
			return false;
		text.holders.add(courier);
		direct(phone, courier, BYTES.envelope, () =>
			keep(bagOf(courier).envelopes, { text, copies, floodedAt: NEVER }, text),
		);
		return true;
	}

	function deposit(text: Text, courier: number): void {
		const due =
			text.deposits < MAIL.couriers && now() >= text.triedAt + ROUTE.patience;
		if (due && entrust(text.from, courier, text, MAIL.copies)) text.deposits++;
	}

	function spray(phone: number, envelope: Envelope, courier: number): void {
		const half = Math.floor(envelope.copies / 2);
		if (half > 0 && entrust(phone, courier, envelope.text, half))
			envelope.copies -= half;
	}

	function handOver(phone: number, envelope: Envelope): void {
		const { text } = envelope;
		if (neighbours(phone).has(text.to)) bagOf(phone).envelopes.delete(envelope);
		else if (now() < envelope.floodedAt + MAIL.remoteHandoverEvery) return;
		envelope.floodedAt = now();
		direct(phone, text.to, BYTES.envelope, () => arrive(text));
	}

	presence.onAnnounce((phone, author) => {
		const { outbox, envelopes } = bagOf(phone);
		for (const text of outbox)
			if (text.to === author) attempt(text);
			else deposit(text, author);
		for (const envelope of envelopes)
			if (envelope.text.to === author) handOver(phone, envelope);
			else spray(phone, envelope, author);
	});

	return {
		async text(from, to, onShown) {
			const text: Text = {
				from,
				to,
				expiresAt: now() + MAIL.lifetime,
				attempts: 0,
				triedAt: NEVER,
				deposits: 0,
				holders: new Set([from]),
				onShown,
			};
			keep(bagOf(from).outbox, text, text);
			if (presence.reachable(from, to)) attempt(text);
			else for (const courier of neighbours(from)) deposit(text, courier);
		},
		carried: async () =>
			[...bags.values()].reduce(
				(sum, { envelopes }) => sum + envelopes.size,
				0,
			),
	};
}
